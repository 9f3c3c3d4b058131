use axum::extract::State;
use utoipa_axum::routes;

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
/// A key with no outcome is voided, so that a delayed original can no longer pay.
#[utoipa::path(post, path = "/idempotency-keys/{key}/resolve", tag = "payments",
    responses((status = OK, body = KeyResolution)))]
async fn resolve_idempotency_key(
    State(state): State<AppState>,
    driver: Driver,
    Path(key): Path<String>,
) -> Result<Json<KeyResolution>> {
    validate_idempotency_key(&key)?;
    idempotency::resolve_idempotency_key(&state, driver.account_id, &key).await.map(Json)
}
