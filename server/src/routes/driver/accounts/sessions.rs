use axum::extract::State;
use axum::response::NoContent;
use utoipa_axum::routes;

use crate::db::sessions::Session;
use crate::error::Result;
use crate::http::client_address::ClientAddress;
use crate::http::extract::Json;
use crate::routes::ApiRouter;
use crate::schemas::accounts::sign_in::{
    ContactCodeRequest, ContactVerification, PinEntry, SessionToken,
};
use crate::services::accounts::{contacts, sign_in};
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(complete_sign_in))
        .routes(routes!(delete_driver_session))
        .routes(routes!(send_contact_code))
        .routes(routes!(verify_contact))
}

/// Complete a sign-in with the PIN
///
/// Ends the account's other sessions. The limited token can repeat this call for 10 minutes.
#[utoipa::path(post, path = "/auth/pin", tag = "sign-in", request_body = PinEntry,
    responses((status = OK, body = SessionToken)))]
async fn complete_sign_in(
    State(state): State<AppState>,
    session: Session,
    Json(body): Json<PinEntry>,
) -> Result<Json<SessionToken>> {
    sign_in::complete_sign_in(&state, &session, &body.pin).await.map(Json)
}

/// Sign out
#[utoipa::path(delete, path = "/auth/session", tag = "sign-in", responses((status = NO_CONTENT)))]
async fn delete_driver_session(
    State(state): State<AppState>,
    session: Session,
) -> Result<NoContent> {
    sign_in::sign_out(&state, &session).await?;
    Ok(NoContent)
}

/// Send a code to a further contact
#[utoipa::path(post, path = "/contacts/code", tag = "sign-in", request_body = ContactCodeRequest,
    responses((status = NO_CONTENT)))]
async fn send_contact_code(
    State(state): State<AppState>,
    session: Session,
    Json(body): Json<ContactCodeRequest>,
) -> Result<NoContent> {
    contacts::send_contact_code(&state, &session, &body.contact).await?;
    Ok(NoContent)
}

/// Prove a further contact for this session
#[utoipa::path(post, path = "/contacts/verify", tag = "sign-in",
    request_body = ContactVerification, responses((status = NO_CONTENT)))]
async fn verify_contact(
    State(state): State<AppState>,
    session: Session,
    ClientAddress(requester): ClientAddress,
    Json(body): Json<ContactVerification>,
) -> Result<NoContent> {
    contacts::verify_contact(&state, &session, &body, requester).await?;
    Ok(NoContent)
}
