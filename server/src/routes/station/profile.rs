use axum::extract::State;
use utoipa_axum::routes;

use crate::error::Result;
use crate::http::extract::Json;
use crate::http::station_auth::StationSystem;
use crate::routes::ApiRouter;
use crate::schemas::fuel::stations::{DieselPrices, StationProfile};
use crate::services::fuel::{pricing, stations};
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default().routes(routes!(get_station_profile)).routes(routes!(report_station_prices))
}

/// Get the station's own prices and pump codes
#[utoipa::path(get, path = "/station", tag = "station",
    responses((status = OK, body = StationProfile)))]
async fn get_station_profile(
    State(state): State<AppState>,
    system: StationSystem,
) -> Result<Json<StationProfile>> {
    let mut connection = state.pool.acquire().await?;
    stations::get_station_profile(&mut connection, system.station_id, state.clock.now())
        .await
        .map(Json)
}

/// Set or confirm the diesel prices
#[utoipa::path(put, path = "/station/prices", tag = "station", request_body = DieselPrices,
    responses((status = OK, body = StationProfile)))]
async fn report_station_prices(
    State(state): State<AppState>,
    system: StationSystem,
    Json(prices): Json<DieselPrices>,
) -> Result<Json<StationProfile>> {
    let mut work = UnitOfWork::begin(&state).await?;
    pricing::report_prices(&mut work, system.station_id, prices).await?;
    let profile =
        stations::get_station_profile(&mut work, system.station_id, state.clock.now()).await?;
    work.commit().await?;
    Ok(Json(profile))
}
