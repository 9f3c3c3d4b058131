use axum::extract::State;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::error::Result;
use crate::http::extract::{Json, Path};
use crate::http::staff_auth::{Admin, Staff};
use crate::routes::ApiRouter;
use crate::schemas::audit::AuditReason;
use crate::schemas::fuel::orders::{StaffFuelOrder, StaffFuelSettlement};
use crate::services::fuel::orders::{self, OrderCaller};
use crate::services::fuel::staff_change::StaffChange;
use crate::services::fuel::{reversal, settlement};
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(get_staff_fuel_order))
        .routes(routes!(settle_staff_fuel_order))
        .routes(routes!(cancel_staff_fuel_order))
        .routes(routes!(reverse_staff_fuel_order))
}

/// Get any fuel order
#[utoipa::path(get, path = "/staff/fuel-orders/{id}", tag = "staff",
    responses((status = OK, body = StaffFuelOrder)))]
async fn get_staff_fuel_order(
    State(state): State<AppState>,
    _staff: Staff,
    Path(id): Path<Uuid>,
) -> Result<Json<StaffFuelOrder>> {
    Ok(Json(orders::get_order(&state, &OrderCaller::System, id).await?.into()))
}

/// Settle an open order on behalf of its station
#[utoipa::path(post, path = "/staff/fuel-orders/{id}/settle", tag = "staff",
    request_body = StaffFuelSettlement, responses((status = OK, body = StaffFuelOrder)))]
async fn settle_staff_fuel_order(
    State(state): State<AppState>,
    staff: Staff,
    Path(id): Path<Uuid>,
    Json(body): Json<StaffFuelSettlement>,
) -> Result<Json<StaffFuelOrder>> {
    let caller = OrderCaller::Staff(StaffChange::with_required_reason(staff.id, &body.reason)?);
    Ok(Json(settlement::settle_order(&state, &caller, id, body.settlement).await?.into()))
}

/// Cancel an open order and release its hold
#[utoipa::path(post, path = "/staff/fuel-orders/{id}/cancel", tag = "staff",
    request_body = AuditReason, responses((status = OK, body = StaffFuelOrder)))]
async fn cancel_staff_fuel_order(
    State(state): State<AppState>,
    staff: Staff,
    Path(id): Path<Uuid>,
    Json(body): Json<AuditReason>,
) -> Result<Json<StaffFuelOrder>> {
    let change = StaffChange::with_required_reason(staff.id, &body.reason)?;
    let (reason, caller) = (change.reason.clone(), OrderCaller::Staff(change));
    Ok(Json(orders::cancel_order(&state, &caller, id, reason).await?.into()))
}

/// Refund a settled order and cancel its cashback
#[utoipa::path(post, path = "/staff/fuel-orders/{id}/reverse", tag = "staff",
    security(("staffCookie" = ["admin"])), request_body = AuditReason,
    responses((status = OK, body = StaffFuelOrder)))]
async fn reverse_staff_fuel_order(
    State(state): State<AppState>,
    Admin(staff): Admin,
    Path(id): Path<Uuid>,
    Json(body): Json<AuditReason>,
) -> Result<Json<StaffFuelOrder>> {
    let change = StaffChange::with_required_reason(staff.id, &body.reason)?;
    let (reason, caller) = (change.reason.clone(), OrderCaller::Staff(change));
    Ok(Json(reversal::reverse_order(&state, &caller, id, reason).await?.into()))
}
