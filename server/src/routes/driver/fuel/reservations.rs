use axum::extract::State;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::error::Result;
use crate::http::driver_auth::Driver;
use crate::http::extract::{Json, Path};
use crate::http::payment_request::{IdempotencyKeyHeader, PaymentRequest};
use crate::routes::ApiRouter;
use crate::schemas::fuel::reservations::{FuelReservationRequest, FuelReservationWithCode};
use crate::services::fuel::reservations;
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(reserve_fuel))
        .routes(routes!(get_fuel_reservation))
        .routes(routes!(cancel_fuel_reservation))
}

/// Hold an amount and get a code that any partner station redeems within 12 hours
///
/// The outcome stored for the idempotency key has no `fuelCode`. After resolving the key, get the
/// reservation by its id.
#[utoipa::path(post, path = "/fuel/reservations", tag = "fuel", params(IdempotencyKeyHeader),
    request_body = FuelReservationRequest,
    responses((status = OK, body = FuelReservationWithCode)))]
async fn reserve_fuel(
    State(state): State<AppState>,
    payment: PaymentRequest<FuelReservationRequest>,
) -> Result<Json<FuelReservationWithCode>> {
    let PaymentRequest { driver, request, body } = payment;
    reservations::reserve_fuel(&state, &request, driver.session_id, body).await.map(Json)
}

/// Get a fuel reservation
#[utoipa::path(get, path = "/fuel/reservations/{id}", tag = "fuel",
    responses((status = OK, body = FuelReservationWithCode)))]
async fn get_fuel_reservation(
    State(state): State<AppState>,
    driver: Driver,
    Path(id): Path<Uuid>,
) -> Result<Json<FuelReservationWithCode>> {
    reservations::get_reservation(&state, driver.account_id, driver.session_id, id).await.map(Json)
}

/// Cancel a fuel reservation that no station has redeemed
#[utoipa::path(post, path = "/fuel/reservations/{id}/cancel", tag = "fuel",
    responses((status = OK, body = FuelReservationWithCode)))]
async fn cancel_fuel_reservation(
    State(state): State<AppState>,
    driver: Driver,
    Path(id): Path<Uuid>,
) -> Result<Json<FuelReservationWithCode>> {
    reservations::cancel_reservation(&state, driver.account_id, id).await?;
    reservations::get_reservation(&state, driver.account_id, driver.session_id, id).await.map(Json)
}
