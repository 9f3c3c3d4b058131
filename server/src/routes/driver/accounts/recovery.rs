//! Routes that work before the PIN step.

use axum::extract::State;
use axum::response::NoContent;
use utoipa_axum::routes;

use crate::db::sessions::Session;
use crate::error::Result;
use crate::http::extract::Json;
use crate::http::photo_form::PhotoForm;
use crate::routes::ApiRouter;
use crate::schemas::accounts::identity::{PinRecovery, PinRecoveryCompletion, PinRecoveryForm};
use crate::schemas::accounts::sign_in::SessionToken;
use crate::services::accounts::{pin_recovery, stolen_phone};
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(request_pin_recovery, get_pin_recovery))
        .routes(routes!(complete_pin_recovery))
        .routes(routes!(report_stolen_phone))
}

/// Ask staff to allow a new PIN
#[utoipa::path(post, path = "/auth/pin-recovery", tag = "recovery",
    request_body(content = PinRecoveryForm, content_type = "multipart/form-data"),
    responses((status = OK, body = PinRecovery)))]
async fn request_pin_recovery(
    State(state): State<AppState>,
    session: Session,
    form: PhotoForm,
) -> Result<Json<PinRecovery>> {
    pin_recovery::request_recovery(&state, &session, form.photos).await?;
    get_pin_recovery(State(state), session).await
}

/// Get this session's PIN recovery
#[utoipa::path(get, path = "/auth/pin-recovery", tag = "recovery",
    responses((status = OK, body = PinRecovery)))]
async fn get_pin_recovery(
    State(state): State<AppState>,
    session: Session,
) -> Result<Json<PinRecovery>> {
    let mut connection = state.pool.acquire().await?;
    pin_recovery::get_recovery(&mut connection, &session, state.clock.now()).await.map(Json)
}

/// Set the new PIN of an approved recovery, and sign in
#[utoipa::path(post, path = "/auth/pin-recovery/complete", tag = "recovery",
    request_body = PinRecoveryCompletion, responses((status = OK, body = SessionToken)))]
async fn complete_pin_recovery(
    State(state): State<AppState>,
    session: Session,
    Json(body): Json<PinRecoveryCompletion>,
) -> Result<Json<SessionToken>> {
    pin_recovery::complete_recovery(&state, &session, &body.new_pin).await.map(Json)
}

/// Report a lost or stolen phone
///
/// Ends the other sessions, cancels an unredeemed fuel code and freezes the cards.
#[utoipa::path(post, path = "/auth/stolen-phone", tag = "recovery",
    responses((status = NO_CONTENT)))]
async fn report_stolen_phone(State(state): State<AppState>, session: Session) -> Result<NoContent> {
    stolen_phone::report_stolen_phone(&state, &session).await?;
    Ok(NoContent)
}
