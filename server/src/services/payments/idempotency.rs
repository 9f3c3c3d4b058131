//! Runs each of a driver's payments at most once.
//!
//! The key is claimed in the transaction that moves the money, so the two commit or vanish
//! together. Business refusals are stored and replayed; incorrect PINs and faults are not.

use anyhow::Context;
use futures_util::future::BoxFuture;
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use sqlx::{Executor, PgConnection};
use uuid::Uuid;

use crate::db;
use crate::db::idempotency_keys::StoredKey;
use crate::error::{AppError, Problem, Refusal, Result, has_sql_state};
use crate::schemas::payments::KeyResolution;
use crate::schemas::secret::Secret;
use crate::services::pins::verify_pin;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const KEY_IN_FLIGHT: Refusal =
    Refusal::new(409, "idempotency_key_in_flight", "Este pagamento ainda está sendo processado.");
const KEY_VOIDED: Refusal =
    Refusal::new(409, "idempotency_key_voided", "Este pagamento foi cancelado. Nada foi cobrado.");
const KEY_REUSED: Refusal =
    Refusal::new(422, "idempotency_key_reused", "Este pedido já foi usado em outro pagamento.");

const SUCCESS_STATUS: u16 = 200;
const LOCK_TIMEOUT_SQL_STATE: &str = "55P03";

pub struct IdempotentRequest {
    pub account_id: Uuid,
    pub key: String,
    /// A hash of the path and of the body without its PIN.
    pub fingerprint: Vec<u8>,
    pub pin: Secret,
}

/// The body of an accepted request, as first stored. It stays JSON so that every later release can
/// replay it.
#[derive(Serialize)]
pub struct StoredResponse(Value);

impl StoredResponse {
    /// Returns the `id` of the resource that the request created.
    pub fn get_resource_id(&self) -> anyhow::Result<Uuid> {
        Uuid::deserialize(&self.0["id"]).context("stored response has no id")
    }
}

/// Replays the outcome stored for the request's key, or verifies the PIN and runs `operation`.
/// The operation's result is stored, so it must hold no secret.
pub async fn execute_idempotent_request<T: Serialize>(
    state: &AppState,
    request: &IdempotentRequest,
    operation: impl for<'a> FnOnce(&'a mut UnitOfWork) -> BoxFuture<'a, Result<T>>,
) -> Result<StoredResponse> {
    let IdempotentRequest { account_id, key, fingerprint, pin } = request;
    let stored_key =
        db::idempotency_keys::find_key(&mut *state.pool.acquire().await?, *account_id, key).await?;
    if let Some(stored_key) = stored_key {
        return replay_outcome(stored_key, fingerprint);
    }
    verify_pin(state, *account_id, pin).await?;

    let mut work = UnitOfWork::begin(state).await?;
    if let Some(stored_key) = claim_key(&mut work, state.clock.now(), *account_id, key).await? {
        return replay_outcome(stored_key, fingerprint);
    }
    work.execute("SAVEPOINT operation").await?;
    let result = operation(&mut work).await.map(|response| json!(response));
    let (status, body) = match &result {
        Ok(body) => (SUCCESS_STATUS, body.clone()),
        Err(AppError::Refusal(problem)) => {
            work.execute("ROLLBACK TO SAVEPOINT operation").await?;
            (problem.status, json!(problem))
        }
        Err(_) => return result.map(StoredResponse),
    };
    db::idempotency_keys::store_response(&mut work, *account_id, key, fingerprint, status, &body)
        .await?;
    work.commit().await?;
    result.map(StoredResponse)
}

/// Returns the key's outcome, or voids the key so that a delayed original can no longer pay.
pub async fn resolve_idempotency_key(
    state: &AppState,
    account_id: Uuid,
    key: &str,
) -> Result<KeyResolution> {
    let mut connection = state.pool.acquire().await?;
    let stored_key = claim_key(&mut connection, state.clock.now(), account_id, key).await?;
    Ok(stored_key.map_or(KeyResolution::Voided, |stored_key| stored_key.resolution))
}

/// Returns `None` if this call inserted the key, and otherwise the committed row.
async fn claim_key(
    connection: &mut PgConnection,
    current_time: jiff::Timestamp,
    account_id: Uuid,
    key: &str,
) -> Result<Option<StoredKey>> {
    match db::idempotency_keys::insert_key(connection, account_id, key, current_time).await {
        Ok(true) => Ok(None),
        Ok(false) => {
            let stored_key = db::idempotency_keys::find_key(connection, account_id, key).await?;
            Ok(Some(stored_key.context("conflicting idempotency key has no row")?))
        }
        Err(error) if has_sql_state(&error, LOCK_TIMEOUT_SQL_STATE) => Err(KEY_IN_FLIGHT
            .with_detail(format!("a request with key {key} is still running"))
            .into()),
        Err(error) => Err(error.into()),
    }
}

fn replay_outcome(stored_key: StoredKey, fingerprint: &[u8]) -> Result<StoredResponse> {
    let KeyResolution::Completed { response_status, response_body } = stored_key.resolution else {
        return Err(KEY_VOIDED.with_detail("the key was resolved before this request ran").into());
    };
    if stored_key.fingerprint.as_deref() != Some(fingerprint) {
        return Err(KEY_REUSED.with_detail("the key was used with another path or body").into());
    }
    if response_status == i32::from(SUCCESS_STATUS) {
        return Ok(StoredResponse(response_body));
    }
    Err(Problem::deserialize(response_body).context("stored refusal is not a problem")?.into())
}
