use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use uuid::Uuid;

use crate::domain::staff::StaffRole;
use crate::error::{AppError, Refusal, Result};
use crate::schemas::staff::members::StaffMember;
use crate::services::staff::session::StaffSession;
use crate::state::AppState;

const ADMIN_REQUIRED: Refusal =
    Refusal::new(403, "admin_required", "Só administradores podem fazer isso.");
const PASSWORD_CHANGE_REQUIRED: Refusal =
    Refusal::new(403, "password_change_required", "Troque a senha temporária para continuar.");

impl FromRequestParts<AppState> for StaffSession {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self> {
        let session = tower_sessions::Session::from_request_parts(parts, state).await;
        Ok(Self::from(session.map_err(|(_, message)| anyhow::anyhow!(message))?))
    }
}

/// Any signed-in member, including one who has yet to replace a temporary password.
impl FromRequestParts<AppState> for StaffMember {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self> {
        let session = StaffSession::from_request_parts(parts, state).await?;
        let member = session.authenticate_member(state).await?;
        session.restart_idle_timeout();
        Ok(member)
    }
}

/// A signed-in staff member with no temporary password. The request restarts the idle timeout.
#[derive(Clone, Copy)]
pub struct Staff {
    pub id: Uuid,
    pub role: StaffRole,
}

impl FromRequestParts<AppState> for Staff {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self> {
        let PollingStaff(staff) = PollingStaff::from_request_parts(parts, state).await?;
        StaffSession::from_request_parts(parts, state).await?.restart_idle_timeout();
        Ok(staff)
    }
}

/// A signed-in staff member, on a route that the console polls. The idle timeout keeps running.
pub struct PollingStaff(pub Staff);

impl FromRequestParts<AppState> for PollingStaff {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self> {
        let session = StaffSession::from_request_parts(parts, state).await?;
        let member = session.authenticate_member(state).await?;
        if member.has_temporary_password {
            let detail = "the member has not passed PUT /staff/me/password";
            return Err(PASSWORD_CHANGE_REQUIRED.with_detail(detail).into());
        }
        Ok(Self(Staff { id: member.id, role: member.role }))
    }
}

/// A signed-in admin. A handler that takes it declares `security(("staffCookie" = ["admin"]))`.
#[derive(Clone, Copy)]
pub struct Admin(pub Staff);

impl FromRequestParts<AppState> for Admin {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self> {
        let staff = Staff::from_request_parts(parts, state).await?;
        if staff.role != StaffRole::Admin {
            let detail = format!("role is {:?}, expected Admin", staff.role);
            return Err(ADMIN_REQUIRED.with_detail(detail).into());
        }
        Ok(Self(staff))
    }
}
