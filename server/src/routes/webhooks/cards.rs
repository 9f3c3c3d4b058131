use axum::extract::State;
use axum::response::NoContent;
use utoipa_axum::routes;

use crate::error::Result;
use crate::http::extract::Json;
use crate::http::webhook_auth::SignedJson;
use crate::routes::ApiRouter;
use crate::schemas::cards::webhooks::{
    CardAuthorisationRequest, CardCapture, CardDecision, CardOperation, CardRefund, CardShipment,
};
use crate::services::cards::{authorisation, clearing, holds, shipping};
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(receive_card_authorisation))
        .routes(routes!(receive_card_capture))
        .routes(routes!(receive_card_reversal))
        .routes(routes!(receive_card_refund))
        .routes(routes!(receive_card_shipment))
}

/// Ask to authorise a purchase or an ATM withdrawal
///
/// An approval holds the amount for up to 7 days. A repeated `authorisationId` gets the first
/// decision, whether it approved or declined.
#[utoipa::path(post, path = "/webhooks/card-authorisations", tag = "webhooks",
    request_body = CardAuthorisationRequest, responses((status = OK, body = CardDecision)))]
async fn receive_card_authorisation(
    State(state): State<AppState>,
    SignedJson(request): SignedJson<CardAuthorisationRequest>,
) -> Result<Json<CardDecision>> {
    Ok(Json(authorisation::authorise_operation(&state, &request).await?))
}

/// Report a capture
///
/// Each `captureId` is debited once. The amount may differ from the authorised one.
#[utoipa::path(post, path = "/webhooks/card-captures", tag = "webhooks",
    request_body = CardCapture, responses((status = NO_CONTENT)))]
async fn receive_card_capture(
    State(state): State<AppState>,
    SignedJson(capture): SignedJson<CardCapture>,
) -> Result<NoContent> {
    clearing::apply_capture(&state, &capture).await?;
    Ok(NoContent)
}

/// Report that an authorisation is void
///
/// It releases the whole hold. Captured money returns only by a refund.
#[utoipa::path(post, path = "/webhooks/card-reversals", tag = "webhooks",
    request_body = CardOperation, responses((status = NO_CONTENT)))]
async fn receive_card_reversal(
    State(state): State<AppState>,
    SignedJson(operation): SignedJson<CardOperation>,
) -> Result<NoContent> {
    holds::reverse_authorisation(&state, &operation).await?;
    Ok(NoContent)
}

/// Report a refund
///
/// Each `refundId` is credited once.
#[utoipa::path(post, path = "/webhooks/card-refunds", tag = "webhooks",
    request_body = CardRefund, responses((status = NO_CONTENT)))]
async fn receive_card_refund(
    State(state): State<AppState>,
    SignedJson(refund): SignedJson<CardRefund>,
) -> Result<NoContent> {
    clearing::apply_refund(&state, &refund).await?;
    Ok(NoContent)
}

/// Report the progress of a physical card's delivery
#[utoipa::path(post, path = "/webhooks/card-shipments", tag = "webhooks",
    request_body = CardShipment, responses((status = NO_CONTENT)))]
async fn receive_card_shipment(
    State(state): State<AppState>,
    SignedJson(shipment): SignedJson<CardShipment>,
) -> Result<NoContent> {
    shipping::apply_shipment(&state, &shipment).await?;
    Ok(NoContent)
}
