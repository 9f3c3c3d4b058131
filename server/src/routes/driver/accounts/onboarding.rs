use axum::extract::State;
use utoipa_axum::routes;

use crate::db::connection::begin_snapshot;
use crate::db::sessions::Session;
use crate::error::Result;
use crate::http::driver_auth::Driver;
use crate::http::extract::Json;
use crate::http::photo_form::PhotoForm;
use crate::routes::ApiRouter;
use crate::schemas::accounts::onboarding::{ApplicationForm, ApplicationStatus, ResubmissionForm};
use crate::schemas::accounts::sign_in::SessionToken;
use crate::services::accounts::{onboarding, resubmission};
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(submit_application))
        .routes(routes!(get_application_status))
        .routes(routes!(resubmit_application))
}

/// Open an account
///
/// A repeat from the same session, with the same PIN, returns the same token.
#[utoipa::path(post, path = "/onboarding", tag = "onboarding",
    request_body(content = ApplicationForm, content_type = "multipart/form-data"),
    responses((status = OK, body = SessionToken)))]
async fn submit_application(
    State(state): State<AppState>,
    session: Session,
    form: PhotoForm,
) -> Result<Json<SessionToken>> {
    let application = form.parse_application()?;
    onboarding::submit_application(&state, &session, &application, form.photos).await?;
    Ok(Json(SessionToken { token: state.token_signer.sign_token(session.id)? }))
}

/// Get the status of the application
#[utoipa::path(get, path = "/onboarding/status", tag = "onboarding",
    responses((status = OK, body = ApplicationStatus)))]
async fn get_application_status(
    State(state): State<AppState>,
    driver: Driver,
) -> Result<Json<ApplicationStatus>> {
    let mut snapshot = begin_snapshot(&state.pool).await?;
    resubmission::get_application_status(&mut snapshot, driver.account_id).await.map(Json)
}

/// Correct a rejected application and submit it again
///
/// Changes nothing unless the application is rejected.
#[utoipa::path(post, path = "/onboarding/resubmission", tag = "onboarding",
    request_body(content = ResubmissionForm, content_type = "multipart/form-data"),
    responses((status = OK, body = ApplicationStatus)))]
async fn resubmit_application(
    State(state): State<AppState>,
    driver: Driver,
    form: PhotoForm,
) -> Result<Json<ApplicationStatus>> {
    let Driver { account_id, session_id } = driver;
    let input = form.parse_application()?;
    resubmission::resubmit_application(&state, account_id, session_id, &input, form.photos).await?;
    get_application_status(State(state), driver).await
}
