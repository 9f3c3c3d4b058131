use axum::extract::State;
use axum::response::NoContent;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::db::accounts::drivers::find_driver;
use crate::db::accounts::timeline::list_timeline_entries;
use crate::error::{OrNotFound, Result};
use crate::http::extract::{Json, Path, Query};
use crate::http::staff_auth::{Admin, Staff};
use crate::routes::ApiRouter;
use crate::schemas::accounts::staff::{
    DriverSearch, RevealedPersonalData, StaffContactChange, StaffDriver, StaffDriverDetail,
    TimelineEntry,
};
use crate::schemas::audit::AuditReason;
use crate::schemas::pagination::{Page, PageQuery};
use crate::services::accounts::{staff_actions, staff_views};
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(search_drivers))
        .routes(routes!(get_driver))
        .routes(routes!(list_driver_timeline))
        .routes(routes!(reveal_personal_data))
        .routes(routes!(block_account))
        .routes(routes!(unblock_account))
        .routes(routes!(end_driver_sessions))
        .routes(routes!(change_lost_contact))
}

/// Search drivers, newest account first
#[utoipa::path(get, path = "/staff/drivers", tag = "staff", params(DriverSearch, PageQuery),
    responses((status = OK, body = Page<StaffDriver>)))]
async fn search_drivers(
    State(state): State<AppState>,
    _staff: Staff,
    Query(search): Query<DriverSearch>,
    Query(page): Query<PageQuery>,
) -> Result<Json<Page<StaffDriver>>> {
    let mut connection = state.pool.acquire().await?;
    let (query, cursor) = (search.query.unwrap_or_default(), page.cursor.unwrap_or_default());
    staff_views::search_drivers(&mut connection, &query, cursor).await.map(Json)
}

/// Get a driver by account id, with personal data masked
#[utoipa::path(get, path = "/staff/drivers/{id}", tag = "staff",
    responses((status = OK, body = StaffDriverDetail)))]
async fn get_driver(
    State(state): State<AppState>,
    _staff: Staff,
    Path(id): Path<Uuid>,
) -> Result<Json<StaffDriverDetail>> {
    let mut connection = state.pool.acquire().await?;
    staff_views::get_driver_detail(&mut connection, id, state.clock.now()).await.map(Json)
}

/// List a driver's transactions, reviews, tickets, security notices and staff actions
#[utoipa::path(get, path = "/staff/drivers/{id}/timeline", tag = "staff", params(PageQuery),
    responses((status = OK, body = Page<TimelineEntry>)))]
async fn list_driver_timeline(
    State(state): State<AppState>,
    _staff: Staff,
    Path(id): Path<Uuid>,
    Query(page): Query<PageQuery>,
) -> Result<Json<Page<TimelineEntry>>> {
    let mut connection = state.pool.acquire().await?;
    find_driver(&mut connection, id).await?.or_not_found("driver")?;
    Ok(Json(list_timeline_entries(&mut connection, id, page.cursor.unwrap_or_default()).await?))
}

/// Reveal a driver's CPF, contacts and address
#[utoipa::path(post, path = "/staff/drivers/{id}/reveal", tag = "staff",
    request_body = AuditReason, responses((status = OK, body = RevealedPersonalData)))]
async fn reveal_personal_data(
    State(state): State<AppState>,
    staff: Staff,
    Path(id): Path<Uuid>,
    Json(body): Json<AuditReason>,
) -> Result<Json<RevealedPersonalData>> {
    staff_views::reveal_personal_data(&state, staff.id, id, &body.reason).await.map(Json)
}

/// Stop an account from starting payments and holds
#[utoipa::path(post, path = "/staff/drivers/{id}/block", tag = "staff",
    request_body = AuditReason, responses((status = NO_CONTENT)))]
async fn block_account(
    State(state): State<AppState>,
    staff: Staff,
    Path(id): Path<Uuid>,
    Json(body): Json<AuditReason>,
) -> Result<NoContent> {
    staff_actions::set_account_blocked(&state, staff.id, id, true, &body.reason).await?;
    Ok(NoContent)
}

/// Unblock an account
#[utoipa::path(post, path = "/staff/drivers/{id}/unblock", tag = "staff",
    request_body = AuditReason, responses((status = NO_CONTENT)))]
async fn unblock_account(
    State(state): State<AppState>,
    staff: Staff,
    Path(id): Path<Uuid>,
    Json(body): Json<AuditReason>,
) -> Result<NoContent> {
    staff_actions::set_account_blocked(&state, staff.id, id, false, &body.reason).await?;
    Ok(NoContent)
}

/// End all of a driver's sessions
#[utoipa::path(post, path = "/staff/drivers/{id}/end-sessions", tag = "staff",
    request_body = AuditReason, responses((status = NO_CONTENT)))]
async fn end_driver_sessions(
    State(state): State<AppState>,
    staff: Staff,
    Path(id): Path<Uuid>,
    Json(body): Json<AuditReason>,
) -> Result<NoContent> {
    staff_actions::end_driver_sessions(&state, staff.id, id, &body.reason).await?;
    Ok(NoContent)
}

/// Replace a phone or e-mail that the driver lost
#[utoipa::path(put, path = "/staff/drivers/{id}/contact", tag = "staff",
    security(("staffCookie" = ["admin"])), request_body = StaffContactChange,
    responses((status = NO_CONTENT)))]
async fn change_lost_contact(
    State(state): State<AppState>,
    Admin(staff): Admin,
    Path(id): Path<Uuid>,
    Json(change): Json<StaffContactChange>,
) -> Result<NoContent> {
    staff_actions::change_lost_contact(&state, staff.id, id, &change).await?;
    Ok(NoContent)
}
