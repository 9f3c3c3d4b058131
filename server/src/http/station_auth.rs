use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use uuid::Uuid;

use super::extract::get_bearer_token;
use crate::error::{AppError, Result};
use crate::services::fuel::api_keys::authenticate_station;
use crate::state::AppState;

/// A station's system with its current API key. An inactive station is accepted, so that it can
/// send its first prices and settle its open orders.
#[derive(Clone, Copy)]
pub struct StationSystem {
    pub station_id: Uuid,
}

impl FromRequestParts<AppState> for StationSystem {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self> {
        let station_id = authenticate_station(state, get_bearer_token(&parts.headers)?).await?;
        Ok(Self { station_id })
    }
}
