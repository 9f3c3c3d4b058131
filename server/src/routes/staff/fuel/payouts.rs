use axum::extract::State;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::db;
use crate::error::Result;
use crate::http::extract::{Json, Path, Query};
use crate::http::staff_auth::{Admin, Staff};
use crate::routes::ApiRouter;
use crate::schemas::fuel::payouts::{StationPayout, StationPayoutRequest};
use crate::schemas::pagination::{Page, PageQuery};
use crate::services::fuel::payouts;
use crate::services::fuel::staff_change::StaffChange;
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default().routes(routes!(list_station_payouts, record_station_payout))
}

/// List a station's payouts
#[utoipa::path(get, path = "/staff/stations/{id}/payouts", tag = "staff", params(PageQuery),
    responses((status = OK, body = Page<StationPayout>)))]
async fn list_station_payouts(
    State(state): State<AppState>,
    _staff: Staff,
    Path(id): Path<Uuid>,
    Query(query): Query<PageQuery>,
) -> Result<Json<Page<StationPayout>>> {
    let mut connection = state.pool.acquire().await?;
    let cursor = query.cursor.unwrap_or_default();
    Ok(Json(db::fuel::payouts::list_payouts(&mut connection, id, cursor).await?))
}

/// Record a bank transfer made to a station
#[utoipa::path(post, path = "/staff/stations/{id}/payouts", tag = "staff",
    security(("staffCookie" = ["admin"])), request_body = StationPayoutRequest,
    responses((status = OK, body = StationPayout)))]
async fn record_station_payout(
    State(state): State<AppState>,
    Admin(staff): Admin,
    Path(id): Path<Uuid>,
    Json(body): Json<StationPayoutRequest>,
) -> Result<Json<StationPayout>> {
    let change = StaffChange::with_optional_reason(staff.id, body.reason.as_deref())?;
    payouts::record_payout(&state, &change, id, &body).await.map(Json)
}
