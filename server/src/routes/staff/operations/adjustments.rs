use axum::extract::State;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::db;
use crate::error::Result;
use crate::http::extract::{Json, Path, Query};
use crate::http::staff_auth::{Admin, Staff};
use crate::routes::ApiRouter;
use crate::schemas::adjustments::{Adjustment, AdjustmentFilter, NewAdjustment};
use crate::schemas::audit::AuditReason;
use crate::schemas::pagination::{Page, PageQuery};
use crate::services::adjustments;
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(list_adjustments, request_adjustment))
        .routes(routes!(approve_adjustment))
        .routes(routes!(reject_adjustment))
}

/// List adjustments, newest first
#[utoipa::path(get, path = "/staff/adjustments", tag = "staff",
    params(AdjustmentFilter, PageQuery), responses((status = OK, body = Page<Adjustment>)))]
async fn list_adjustments(
    State(state): State<AppState>,
    _staff: Staff,
    Query(filter): Query<AdjustmentFilter>,
    Query(page): Query<PageQuery>,
) -> Result<Json<Page<Adjustment>>> {
    let mut connection = state.pool.acquire().await?;
    let cursor = page.cursor.unwrap_or_default();
    Ok(Json(db::adjustments::list_adjustments(&mut connection, &filter, cursor).await?))
}

/// Request a manual credit or debit, for a second admin to approve
#[utoipa::path(post, path = "/staff/adjustments", tag = "staff",
    security(("staffCookie" = ["admin"])),
    request_body = NewAdjustment, responses((status = OK, body = Adjustment)))]
async fn request_adjustment(
    State(state): State<AppState>,
    Admin(admin): Admin,
    Json(request): Json<NewAdjustment>,
) -> Result<Json<Adjustment>> {
    adjustments::request_adjustment(&state, admin.id, request).await.map(Json)
}

/// Approve and post another admin's adjustment
#[utoipa::path(post, path = "/staff/adjustments/{id}/approve", tag = "staff",
    security(("staffCookie" = ["admin"])), responses((status = OK, body = Adjustment)))]
async fn approve_adjustment(
    State(state): State<AppState>,
    Admin(admin): Admin,
    Path(id): Path<Uuid>,
) -> Result<Json<Adjustment>> {
    adjustments::approve_adjustment(&state, admin.id, id).await.map(Json)
}

/// Reject or withdraw a pending adjustment
#[utoipa::path(post, path = "/staff/adjustments/{id}/reject", tag = "staff",
    security(("staffCookie" = ["admin"])),
    request_body = AuditReason, responses((status = OK, body = Adjustment)))]
async fn reject_adjustment(
    State(state): State<AppState>,
    Admin(admin): Admin,
    Path(id): Path<Uuid>,
    Json(body): Json<AuditReason>,
) -> Result<Json<Adjustment>> {
    adjustments::reject_adjustment(&state, admin.id, id, &body.reason).await.map(Json)
}
