use axum::extract::State;
use utoipa_axum::routes;

use crate::domain::formats::fuel_codes::PumpCode;
use crate::error::Result;
use crate::http::driver_auth::Driver;
use crate::http::extract::{Json, Path, Query};
use crate::routes::ApiRouter;
use crate::schemas::fuel::locations::{
    Atm, LocationQuery, PositionQuery, PumpLookup, StationList, StationSortQuery,
};
use crate::schemas::pagination::Page;
use crate::services::fuel::pumps;
use crate::services::fuel::search::{self, LocationSearch};
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(search_stations))
        .routes(routes!(search_atms))
        .routes(routes!(get_pump))
}

/// Search partner stations
///
/// A position alone gives the 30 nearest stations, in one page.
#[utoipa::path(get, path = "/stations", tag = "fuel",
    params(PositionQuery, LocationQuery, StationSortQuery),
    responses((status = OK, body = StationList)))]
async fn search_stations(
    State(state): State<AppState>,
    driver: Driver,
    Query(location_query): Query<LocationQuery>,
    Query(position_query): Query<PositionQuery>,
    Query(sort_query): Query<StationSortQuery>,
) -> Result<Json<StationList>> {
    let search = LocationSearch::new(location_query, position_query)?;
    let mut connection = state.pool.acquire().await?;
    search::search_stations(&mut connection, driver.account_id, &search, sort_query).await.map(Json)
}

/// Search 24-hour ATMs
///
/// A position alone gives the 30 nearest ATMs, in one page.
#[utoipa::path(get, path = "/atms", tag = "fuel", params(PositionQuery, LocationQuery),
    responses((status = OK, body = Page<Atm>)))]
async fn search_atms(
    State(state): State<AppState>,
    _driver: Driver,
    Query(location_query): Query<LocationQuery>,
    Query(position_query): Query<PositionQuery>,
) -> Result<Json<Page<Atm>>> {
    let search = LocationSearch::new(location_query, position_query)?;
    search::search_atms(&mut *state.pool.acquire().await?, &search).await.map(Json)
}

/// Look up a pump by its code, as typed or scanned
#[utoipa::path(get, path = "/fuel/pumps/{pumpCode}", tag = "fuel",
    params(("pumpCode" = String, Path)), responses((status = OK, body = PumpLookup)))]
async fn get_pump(
    State(state): State<AppState>,
    _driver: Driver,
    Path(pump_code): Path<String>,
) -> Result<Json<PumpLookup>> {
    let pump_code = PumpCode::parse(&pump_code)?;
    pumps::get_pump(&mut *state.pool.acquire().await?, &pump_code).await.map(Json)
}
