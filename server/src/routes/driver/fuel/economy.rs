use axum::extract::State;
use axum::response::NoContent;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::db;
use crate::error::Result;
use crate::http::driver_auth::Driver;
use crate::http::extract::{Json, Path, Query};
use crate::routes::ApiRouter;
use crate::schemas::fuel::economy::{FillUp, FuelEconomy, OdometerReading};
use crate::schemas::pagination::PageQuery;
use crate::services::fuel::{economy, odometer};
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default().routes(routes!(get_fuel_economy)).routes(routes!(
        get_odometer_reading,
        save_odometer_reading,
        delete_odometer_reading
    ))
}

/// Get litres, spend and km/L for the last six months
#[utoipa::path(get, path = "/fuel/economy", tag = "fuel", params(PageQuery),
    responses((status = OK, body = FuelEconomy)))]
async fn get_fuel_economy(
    State(state): State<AppState>,
    driver: Driver,
    Query(query): Query<PageQuery>,
) -> Result<Json<FuelEconomy>> {
    let (cursor, current_time) = (query.cursor.unwrap_or_default(), state.clock.now());
    let mut snapshot = db::connection::begin_snapshot(&state.pool).await?;
    economy::get_fuel_economy(&mut snapshot, driver.account_id, cursor, current_time)
        .await
        .map(Json)
}

/// Get the odometer reading and the economy of a settled diesel order
#[utoipa::path(get, path = "/fuel/{id}/odometer", tag = "fuel",
    responses((status = OK, body = FillUp)))]
async fn get_odometer_reading(
    State(state): State<AppState>,
    driver: Driver,
    Path(id): Path<Uuid>,
) -> Result<Json<FillUp>> {
    odometer::get_fill_up(&state, driver.account_id, id).await.map(Json)
}

/// Add or correct an odometer reading
///
/// `odometer_out_of_order` and `implausible_fuel_economy` question the reading. Repeat the request
/// with `isConfirmed` to save it.
#[utoipa::path(put, path = "/fuel/{id}/odometer", tag = "fuel", request_body = OdometerReading,
    responses((status = OK, body = FillUp)))]
async fn save_odometer_reading(
    State(state): State<AppState>,
    driver: Driver,
    Path(id): Path<Uuid>,
    Json(reading): Json<OdometerReading>,
) -> Result<Json<FillUp>> {
    odometer::save_reading(&state, driver.account_id, id, reading).await.map(Json)
}

/// Delete an odometer reading
#[utoipa::path(delete, path = "/fuel/{id}/odometer", tag = "fuel",
    responses((status = NO_CONTENT)))]
async fn delete_odometer_reading(
    State(state): State<AppState>,
    driver: Driver,
    Path(id): Path<Uuid>,
) -> Result<NoContent> {
    odometer::delete_reading(&state, driver.account_id, id).await?;
    Ok(NoContent)
}
