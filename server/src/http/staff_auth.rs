use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use uuid::Uuid;

use crate::domain::staff::StaffRole;
use crate::error::{AppError, Refusal, Result};
use crate::services::staff::session::StaffSession;
use crate::state::AppState;

const ADMIN_REQUIRED: Refusal =
    Refusal::new(403, "admin_required", "Só administradores podem fazer isso.");

impl FromRequestParts<AppState> for StaffSession {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self> {
        let session = tower_sessions::Session::from_request_parts(parts, state).await;
        Ok(Self::from(session.map_err(|(_, message)| anyhow::anyhow!(message))?))
    }
}

/// A signed-in staff member. The request restarts the idle timeout.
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
