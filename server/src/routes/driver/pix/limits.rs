use axum::extract::State;
use utoipa_axum::routes;

use crate::domain::pix::limits::LimitPeriod;
use crate::error::Result;
use crate::http::driver_auth::Driver;
use crate::http::extract::{Json, Path};
use crate::routes::ApiRouter;
use crate::schemas::pix::limits::{PixLimitChange, PixLimits};
use crate::services::pix::limits;
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default().routes(routes!(get_pix_limits)).routes(routes!(change_pix_limit))
}

/// Get both limits and their usage
#[utoipa::path(get, path = "/pix/limits", tag = "pix", responses((status = OK, body = PixLimits)))]
async fn get_pix_limits(State(state): State<AppState>, driver: Driver) -> Result<Json<PixLimits>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(limits::get_limits(&mut connection, driver.account_id, state.clock.now()).await?))
}

/// Change a limit
///
/// A reduction is immediate. An increase takes 24 hours.
#[utoipa::path(put, path = "/pix/limits/{period}", tag = "pix",
    params(("period" = LimitPeriod, Path)), request_body = PixLimitChange,
    responses((status = OK, body = PixLimits)))]
async fn change_pix_limit(
    State(state): State<AppState>,
    driver: Driver,
    Path(period): Path<LimitPeriod>,
    Json(change): Json<PixLimitChange>,
) -> Result<Json<PixLimits>> {
    Ok(Json(limits::change_limit(&state, driver.account_id, period, change).await?))
}
