use aws_lc_rs::digest::{SHA256, digest};
use axum::body::Bytes;
use axum::extract::{FromRequest, Request};
use axum::{Json, RequestExt};
use serde::Deserialize;
use serde::de::DeserializeOwned;
use serde_json::Value;
use utoipa::IntoParams;

use super::driver_auth::Driver;
use crate::error::{AppError, MALFORMED_REQUEST, Refusal, Result};
use crate::schemas::secret::Secret;
use crate::services::payments::idempotency::IdempotentRequest;
use crate::state::AppState;

const MAX_KEY_LENGTH: usize = 128;
const MISSING_KEY: Refusal = Refusal::new(
    400,
    "missing_idempotency_key",
    "Não foi possível enviar o pagamento. Atualize o aplicativo.",
);

/// Documents the header that `PaymentRequest` reads.
#[derive(IntoParams)]
#[into_params(names("Idempotency-Key"), parameter_in = Header)]
pub struct IdempotencyKeyHeader(
    /// A new value, such as a UUID, for each payment, and the same value for its retries.
    #[param(min_length = 1, max_length = 128)]
    pub String,
);

/// A driver's call that moves or holds money: a JSON body with a `pin`, and an idempotency key.
pub struct PaymentRequest<T> {
    pub driver: Driver,
    pub request: IdempotentRequest,
    pub body: T,
}

#[derive(Deserialize)]
struct PinAndFields {
    pin: Secret,
    #[serde(flatten)]
    fields: Value,
}

impl<T: DeserializeOwned> FromRequest<AppState> for PaymentRequest<T> {
    type Rejection = AppError;

    async fn from_request(mut request: Request, state: &AppState) -> Result<Self> {
        let driver: Driver = request.extract_parts_with_state(state).await?;
        let Some(header) =
            request.headers().get("idempotency-key").filter(|header| !header.is_empty())
        else {
            return Err(MISSING_KEY.with_detail("the Idempotency-Key header is required").into());
        };
        let key = String::from_utf8_lossy(header.as_bytes()).into_owned();
        validate_idempotency_key(&key)?;
        let path = request.uri().path().to_owned();
        let bytes = Bytes::from_request(request, state).await?;

        let Json(PinAndFields { pin, mut fields }) = Json::from_bytes(&bytes)?;
        fields.sort_all_objects();
        let fingerprint = digest(&SHA256, format!("{path} {fields}").as_bytes()).as_ref().to_vec();
        let request = IdempotentRequest { account_id: driver.account_id, key, fingerprint, pin };
        Ok(Self { driver, request, body: Json::from_bytes(&bytes)?.0 })
    }
}

pub fn validate_idempotency_key(key: &str) -> Result<()> {
    if key.len() > MAX_KEY_LENGTH || !key.bytes().all(|byte| byte.is_ascii_graphic()) {
        let detail =
            format!("an idempotency key has at most {MAX_KEY_LENGTH} visible ASCII characters");
        return Err(MALFORMED_REQUEST.with_detail(detail).into());
    }
    Ok(())
}
