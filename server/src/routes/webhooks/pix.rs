use axum::extract::State;
use utoipa_axum::routes;

use crate::error::Result;
use crate::http::extract::Json;
use crate::http::webhook_auth::SignedJson;
use crate::routes::ApiRouter;
use crate::schemas::pix::incoming::{IncomingPix, IncomingPixRefund, PixDecision};
use crate::services::pix::incoming;
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default().routes(routes!(receive_pix)).routes(routes!(receive_pix_refund))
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

/// Offer a refund of a PIX that a driver sent
///
/// A repeated `endToEndId` gets the first decision, whether it accepted or refused.
#[utoipa::path(post, path = "/webhooks/pix-refunds", tag = "webhooks",
    request_body = IncomingPixRefund, responses((status = OK, body = PixDecision)))]
async fn receive_pix_refund(
    State(state): State<AppState>,
    SignedJson(refund): SignedJson<IncomingPixRefund>,
) -> Result<Json<PixDecision>> {
    Ok(Json(incoming::receive_refund(&state, refund).await?))
}
