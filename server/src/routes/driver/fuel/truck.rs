use axum::extract::State;
use axum::response::NoContent;
use utoipa_axum::routes;

use crate::db;
use crate::error::Result;
use crate::http::driver_auth::Driver;
use crate::http::extract::Json;
use crate::routes::ApiRouter;
use crate::schemas::fuel::economy::Truck;
use crate::services::fuel::trucks;
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default().routes(routes!(get_truck, save_truck, delete_truck))
}

/// Get the driver's truck, or null
#[utoipa::path(get, path = "/truck", tag = "fuel", responses((status = OK, body = Option<Truck>)))]
async fn get_truck(State(state): State<AppState>, driver: Driver) -> Result<Json<Option<Truck>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(db::fuel::trucks::find_truck(&mut connection, driver.account_id).await?))
}

/// Save the driver's truck
#[utoipa::path(put, path = "/truck", tag = "fuel", request_body = Truck,
    responses((status = OK, body = Truck)))]
async fn save_truck(
    State(state): State<AppState>,
    driver: Driver,
    Json(truck): Json<Truck>,
) -> Result<Json<Truck>> {
    trucks::save_truck(&state, driver.account_id, truck).await.map(Json)
}

/// Delete the driver's truck
#[utoipa::path(delete, path = "/truck", tag = "fuel", responses((status = NO_CONTENT)))]
async fn delete_truck(State(state): State<AppState>, driver: Driver) -> Result<NoContent> {
    db::fuel::trucks::delete_truck(&mut *state.pool.acquire().await?, driver.account_id).await?;
    Ok(NoContent)
}
