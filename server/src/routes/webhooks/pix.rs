use axum::extract::State;
use utoipa_axum::routes;

use crate::error::Result;
use crate::http::extract::Json;
use crate::http::webhook_auth::SignedJson;
use crate::routes::ApiRouter;
use crate::schemas::pix::incoming::{IncomingPix, PixDecision};
use crate::services::pix::incoming;
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default().routes(routes!(receive_pix))
}

/// Offer a PIX to a driver
///
/// A repeated `endToEndId` gets the first decision, whether it accepted or refused.
#[utoipa::path(post, path = "/webhooks/pix", tag = "webhooks",
    request_body = IncomingPix, responses((status = OK, body = PixDecision)))]
async fn receive_pix(
    State(state): State<AppState>,
    SignedJson(transfer): SignedJson<IncomingPix>,
) -> Result<Json<PixDecision>> {
    Ok(Json(incoming::receive_transfer(&state, transfer).await?))
}
