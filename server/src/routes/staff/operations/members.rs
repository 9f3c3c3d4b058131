use axum::extract::State;
use axum::response::NoContent;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::db;
use crate::error::Result;
use crate::http::extract::{Json, Path};
use crate::http::staff_auth::Admin;
use crate::routes::ApiRouter;
use crate::schemas::audit::AuditReason;
use crate::schemas::pagination::Page;
use crate::schemas::staff::members::{
    IssuedStaffPassword, NewStaffMember, StaffAccessChange, StaffMember, StaffPasswordChange,
};
use crate::services::staff::members;
use crate::services::staff::session::StaffSession;
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(get_current_staff_member))
        .routes(routes!(change_staff_password))
        .routes(routes!(list_staff_members, add_staff_member))
        .routes(routes!(change_staff_access))
        .routes(routes!(reset_staff_password))
}

/// Get the signed-in staff member
#[utoipa::path(get, path = "/staff/me", tag = "staff", responses((status = OK, body = StaffMember)))]
async fn get_current_staff_member(member: StaffMember) -> Json<StaffMember> {
    Json(member)
}

/// Change one's own password and end one's other sessions
#[utoipa::path(put, path = "/staff/me/password", tag = "staff",
    request_body = StaffPasswordChange, responses((status = NO_CONTENT)))]
async fn change_staff_password(
    State(state): State<AppState>,
    member: StaffMember,
    session: StaffSession,
    Json(change): Json<StaffPasswordChange>,
) -> Result<NoContent> {
    members::change_own_password(&state, &session, member.id, &change).await?;
    Ok(NoContent)
}

/// List staff members by name, active ones first
#[utoipa::path(get, path = "/staff/members", tag = "staff", security(("staffCookie" = ["admin"])),
    responses((status = OK, body = Page<StaffMember>)))]
async fn list_staff_members(
    State(state): State<AppState>,
    _admin: Admin,
) -> Result<Json<Page<StaffMember>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(db::staff::members::list_members(&mut connection).await?.into()))
}

/// Add a staff member with a temporary password
#[utoipa::path(post, path = "/staff/members", tag = "staff", security(("staffCookie" = ["admin"])),
    request_body = NewStaffMember, responses((status = OK, body = IssuedStaffPassword)))]
async fn add_staff_member(
    State(state): State<AppState>,
    Admin(admin): Admin,
    Json(member): Json<NewStaffMember>,
) -> Result<Json<IssuedStaffPassword>> {
    members::add_member(&state, admin.id, &member).await.map(Json)
}

/// Disable or enable another staff member, or change the role
#[utoipa::path(put, path = "/staff/members/{id}/access", tag = "staff",
    security(("staffCookie" = ["admin"])),
    request_body = StaffAccessChange, responses((status = OK, body = StaffMember)))]
async fn change_staff_access(
    State(state): State<AppState>,
    Admin(admin): Admin,
    Path(id): Path<Uuid>,
    Json(change): Json<StaffAccessChange>,
) -> Result<Json<StaffMember>> {
    members::change_access(&state, admin.id, id, &change).await.map(Json)
}

/// Replace another staff member's password with a temporary one
#[utoipa::path(post, path = "/staff/members/{id}/password-reset", tag = "staff",
    security(("staffCookie" = ["admin"])),
    request_body = AuditReason, responses((status = OK, body = IssuedStaffPassword)))]
async fn reset_staff_password(
    State(state): State<AppState>,
    Admin(admin): Admin,
    Path(id): Path<Uuid>,
    Json(body): Json<AuditReason>,
) -> Result<Json<IssuedStaffPassword>> {
    members::reset_password(&state, admin.id, id, &body.reason).await.map(Json)
}
