use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use uuid::Uuid;

use super::extract::get_bearer_token;
use crate::db::sessions::Session;
use crate::domain::session::SessionAccess;
use crate::error::{AppError, INVALID_TOKEN, Result};
use crate::services::sessions::{PIN_REQUIRED, authenticate_session};
use crate::state::AppState;

/// Any valid session, including one that has not passed the PIN step.
impl FromRequestParts<AppState> for Session {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self> {
        let Some(session_id) =
            state.token_signer.read_session_id(get_bearer_token(&parts.headers)?)
        else {
            return Err(INVALID_TOKEN
                .with_detail("the bearer token is not a session token")
                .into());
        };
        authenticate_session(state, session_id).await
    }
}

/// A driver whose session has full access.
#[derive(Clone, Copy)]
pub struct Driver {
    pub account_id: Uuid,
    pub session_id: Uuid,
}

impl FromRequestParts<AppState> for Driver {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self> {
        let session = Session::from_request_parts(parts, state).await?;
        match (session.access, session.account_id) {
            (SessionAccess::Full, Some(account_id)) => {
                Ok(Self { account_id, session_id: session.id })
            }
            _ => Err(PIN_REQUIRED.with_detail("the session has not passed POST /auth/pin").into()),
        }
    }
}
