use axum::extract::State;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::error::Result;
use crate::http::driver_auth::Driver;
use crate::http::extract::{Json, Path};
use crate::http::payment_request::{IdempotencyKeyHeader, PaymentRequest};
use crate::routes::ApiRouter;
use crate::schemas::fuel::orders::{FuelAuthorisationRequest, FuelOrder};
use crate::services::fuel::authorisation;
use crate::services::fuel::orders::{self, OrderCaller};
use crate::services::payments::idempotency::StoredResponse;
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(authorise_fuel))
        .routes(routes!(get_fuel_order))
        .routes(routes!(cancel_fuel_order))
}

/// Hold an amount and release a pump for 30 minutes
#[utoipa::path(post, path = "/fuel/authorise", tag = "fuel", params(IdempotencyKeyHeader),
    request_body = FuelAuthorisationRequest, responses((status = OK, body = FuelOrder)))]
async fn authorise_fuel(
    State(state): State<AppState>,
    payment: PaymentRequest<FuelAuthorisationRequest>,
) -> Result<Json<StoredResponse>> {
    authorisation::authorise_fuel(&state, &payment.request, payment.body).await.map(Json)
}

/// Get a fuel order
#[utoipa::path(get, path = "/fuel/{id}", tag = "fuel", responses((status = OK, body = FuelOrder)))]
async fn get_fuel_order(
    State(state): State<AppState>,
    driver: Driver,
    Path(id): Path<Uuid>,
) -> Result<Json<FuelOrder>> {
    let caller = OrderCaller::Driver { account_id: driver.account_id };
    orders::get_order(&state, &caller, id).await.map(Json)
}

/// Cancel a fuel order before dispensing starts
#[utoipa::path(post, path = "/fuel/{id}/cancel", tag = "fuel",
    responses((status = OK, body = FuelOrder)))]
async fn cancel_fuel_order(
    State(state): State<AppState>,
    driver: Driver,
    Path(id): Path<Uuid>,
) -> Result<Json<FuelOrder>> {
    let caller = OrderCaller::Driver { account_id: driver.account_id };
    orders::cancel_order(&state, &caller, id, None).await.map(Json)
}
