use axum::body::Bytes;
use axum::extract::{FromRequest, Request};
use serde::de::DeserializeOwned;

use crate::error::{AppError, INVALID_TOKEN, Result};
use crate::state::AppState;

/// A JSON body with a valid Standard Webhooks signature.
pub struct SignedJson<T>(pub T);

impl<T: DeserializeOwned> FromRequest<AppState> for SignedJson<T> {
    type Rejection = AppError;

    async fn from_request(mut request: Request, state: &AppState) -> Result<Self> {
        let headers = std::mem::take(request.headers_mut());
        let payload = Bytes::from_request(request, state).await?;
        if let Err(error) = state.webhook_verifier.verify(&payload, &headers) {
            return Err(INVALID_TOKEN
                .with_detail(format!("webhook verification failed: {error}"))
                .into());
        }
        Ok(Self(axum::Json::from_bytes(&payload)?.0))
    }
}
