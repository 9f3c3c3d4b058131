//! A station's pricing, pumps and API key.

use axum::extract::State;
use utoipa_axum::routes;
use uuid::Uuid;

use super::stations::commit_station_change;
use crate::db;
use crate::error::Result;
use crate::http::extract::{Json, Path, Query};
use crate::http::staff_auth::{Admin, Staff};
use crate::routes::ApiRouter;
use crate::schemas::audit::AuditReason;
use crate::schemas::fuel::stations::{
    NewPumpRequest, StationApiKey, StationDetail, StationPriceChange, StationPricingRequest,
};
use crate::schemas::pagination::{Page, PageQuery};
use crate::services::fuel::staff_change::StaffChange;
use crate::services::fuel::{api_keys, pricing, pumps};
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(change_station_pricing))
        .routes(routes!(list_station_price_changes))
        .routes(routes!(add_pump))
        .routes(routes!(remove_pump))
        .routes(routes!(issue_station_api_key))
}

/// Change a station's prices or cashback rate
///
/// Open orders keep the price and the rate of their authorisation.
#[utoipa::path(put, path = "/staff/stations/{id}/prices", tag = "staff",
    request_body = StationPricingRequest, responses((status = OK, body = StationDetail)))]
async fn change_station_pricing(
    State(state): State<AppState>,
    staff: Staff,
    Path(id): Path<Uuid>,
    Json(body): Json<StationPricingRequest>,
) -> Result<Json<StationDetail>> {
    let change = StaffChange::with_optional_reason(staff.id, body.reason.as_deref())?;
    let mut work = UnitOfWork::begin(&state).await?;
    pricing::change_pricing(&mut work, &change, id, body.prices, body.cashback_cents_per_litre)
        .await?;
    commit_station_change(work, id).await
}

/// List a station's prices and cashback rate after each change
#[utoipa::path(get, path = "/staff/stations/{id}/price-history", tag = "staff", params(PageQuery),
    responses((status = OK, body = Page<StationPriceChange>)))]
async fn list_station_price_changes(
    State(state): State<AppState>,
    _staff: Staff,
    Path(id): Path<Uuid>,
    Query(query): Query<PageQuery>,
) -> Result<Json<Page<StationPriceChange>>> {
    let mut connection = state.pool.acquire().await?;
    let cursor = query.cursor.unwrap_or_default();
    Ok(Json(db::fuel::prices::list_price_changes(&mut connection, id, cursor).await?))
}

/// Add a pump with a new code
#[utoipa::path(post, path = "/staff/stations/{id}/pumps", tag = "staff",
    request_body = NewPumpRequest, responses((status = OK, body = StationDetail)))]
async fn add_pump(
    State(state): State<AppState>,
    staff: Staff,
    Path(id): Path<Uuid>,
    Json(body): Json<NewPumpRequest>,
) -> Result<Json<StationDetail>> {
    let change = StaffChange { staff_id: staff.id, reason: None };
    let mut work = UnitOfWork::begin(&state).await?;
    pumps::add_pump(&mut work, &change, id, body.number).await?;
    commit_station_change(work, id).await
}

/// Remove a pump. Its code is never issued again
#[utoipa::path(delete, path = "/staff/stations/{id}/pumps/{code}", tag = "staff",
    responses((status = OK, body = StationDetail)))]
async fn remove_pump(
    State(state): State<AppState>,
    staff: Staff,
    Path((id, code)): Path<(Uuid, String)>,
) -> Result<Json<StationDetail>> {
    let change = StaffChange { staff_id: staff.id, reason: None };
    let mut work = UnitOfWork::begin(&state).await?;
    pumps::remove_pump(&mut work, &change, id, &code).await?;
    commit_station_change(work, id).await
}

/// Issue a station's API key. The previous key stops working at once
#[utoipa::path(post, path = "/staff/stations/{id}/api-key", tag = "staff",
    security(("staffCookie" = ["admin"])), request_body = AuditReason,
    responses((status = OK, body = StationApiKey)))]
async fn issue_station_api_key(
    State(state): State<AppState>,
    Admin(staff): Admin,
    Path(id): Path<Uuid>,
    Json(body): Json<AuditReason>,
) -> Result<Json<StationApiKey>> {
    let change = StaffChange::with_required_reason(staff.id, &body.reason)?;
    let mut work = UnitOfWork::begin(&state).await?;
    let api_key = api_keys::issue_api_key(&state, &mut work, &change, id).await?;
    work.commit().await?;
    Ok(Json(StationApiKey { api_key }))
}
