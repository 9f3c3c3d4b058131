use axum::Router;
use axum::extract::State;
use axum::response::{IntoResponse, NoContent};
use tower_http::csrf::{CsrfLayer, ProtectionError};
use tower_sessions::cookie::SameSite;
use tower_sessions::cookie::time::Duration;
use tower_sessions::{Expiry, SessionManagerLayer};
use utoipa_axum::routes;

use crate::error::{Refusal, Result};
use crate::http::extract::Json;
use crate::routes::ApiRouter;
use crate::schemas::staff::members::{StaffCredentials, StaffMember, StaffVerification};
use crate::services::staff::session::{StaffSession, create_session_store};
use crate::services::staff::sign_in;
use crate::state::AppState;

pub const COOKIE_NAME: &str = "trecho_staff";
const IDLE_TIMEOUT: Duration = Duration::minutes(30);
const CROSS_ORIGIN_REQUEST: Refusal =
    Refusal::new(403, "cross_origin_request", "Este pedido veio de outro site e foi recusado.");

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(start_staff_sign_in))
        .routes(routes!(complete_staff_sign_in))
        .routes(routes!(end_staff_sessions))
}

/// Adds the session cookie, and refuses any change that a browser sends from another origin.
pub fn apply_staff_sessions(router: Router<AppState>, state: &AppState) -> Router<AppState> {
    let session_layer = SessionManagerLayer::new(create_session_store(state))
        .with_name(COOKIE_NAME)
        .with_same_site(SameSite::Strict)
        .with_secure(state.config.public_url.scheme() == "https")
        .with_expiry(Expiry::OnInactivity(IDLE_TIMEOUT));
    let csrf_layer = CsrfLayer::new().with_rejection_response(|error: ProtectionError| {
        CROSS_ORIGIN_REQUEST.with_detail(error.to_string()).into_response()
    });
    router.route_layer(session_layer).route_layer(csrf_layer)
}

/// Check a staff member's password and e-mail a code
///
/// The response sets the cookie that `/staff/auth/verify` requires.
#[utoipa::path(post, path = "/staff/auth/password", tag = "staff",
    request_body = StaffCredentials, responses((status = NO_CONTENT)))]
async fn start_staff_sign_in(
    State(state): State<AppState>,
    session: StaffSession,
    Json(credentials): Json<StaffCredentials>,
) -> Result<NoContent> {
    sign_in::start_sign_in(&state, &session, &credentials).await?;
    Ok(NoContent)
}

/// Complete the sign-in with the e-mailed code
#[utoipa::path(post, path = "/staff/auth/verify", tag = "staff",
    request_body = StaffVerification, responses((status = OK, body = StaffMember)))]
async fn complete_staff_sign_in(
    State(state): State<AppState>,
    session: StaffSession,
    Json(body): Json<StaffVerification>,
) -> Result<Json<StaffMember>> {
    sign_in::complete_sign_in(&state, &session, &body.verification_code).await.map(Json)
}

/// Sign out of every browser
#[utoipa::path(delete, path = "/staff/auth/session", tag = "staff",
    responses((status = NO_CONTENT)))]
async fn end_staff_sessions(
    State(state): State<AppState>,
    session: StaffSession,
) -> Result<NoContent> {
    sign_in::sign_out(&state, &session).await?;
    Ok(NoContent)
}
