use anyhow::Context;
use axum::extract::State;
use serde::Deserialize;
use serde_json::{Value, json};
use utoipa_axum::routes;
use uuid::Uuid;

use crate::db;
use crate::error::Result;
use crate::http::driver_auth::Driver;
use crate::http::extract::{Json, Path};
use crate::http::payment_request::validate_idempotency_key;
use crate::routes::ApiRouter;
use crate::schemas::payments::KeyResolution;
use crate::services::payments::idempotency;
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default().routes(routes!(resolve_idempotency_key))
}

/// Learn the outcome of a payment whose response was lost
///
/// A key with no outcome is voided, so that a delayed original can no longer pay. A payment that
/// went to the gateway has its current status.
#[utoipa::path(post, path = "/idempotency-keys/{key}/resolve", tag = "payments",
    responses((status = OK, body = KeyResolution)))]
async fn resolve_idempotency_key(
    State(state): State<AppState>,
    driver: Driver,
    Path(key): Path<String>,
) -> Result<Json<KeyResolution>> {
    validate_idempotency_key(&key)?;
    let mut resolution =
        idempotency::resolve_idempotency_key(&state, driver.account_id, &key).await?;
    // The response of a PIX or a bill is stored before the gateway is called.
    if let KeyResolution::Completed { response_body, .. } = &mut resolution
        && response_body["status"] == "pending"
    {
        *response_body = reload_payment(&state, driver.account_id, response_body).await?;
    }
    Ok(Json(resolution))
}

/// Returns the current state of the transaction or the bill in `stored_body`.
async fn reload_payment(state: &AppState, account_id: Uuid, stored_body: &Value) -> Result<Value> {
    let id = Uuid::deserialize(&stored_body["id"]).context("stored response has no id")?;
    let mut connection = state.pool.acquire().await?;
    if let Some(bill) = db::bills::records::find_bill(&mut connection, account_id, id).await? {
        return Ok(json!(bill));
    }
    let transaction = db::transactions::find_transaction(&mut connection, account_id, id).await?;
    Ok(json!(transaction.with_context(|| format!("{id} is neither a bill nor a transaction"))?))
}
