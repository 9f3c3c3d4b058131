use reqwest::Method;
use serde::{Deserialize, Serialize};
use utoipa::{OpenApi, ToSchema};
use uuid::Uuid;

use super::client::{Gateway, fetch_json, send_request};
use crate::domain::cards::CardKind;
use crate::domain::formats::cpf::Cpf;
use crate::error::Result;
use crate::schemas::accounts::address::Address;
use crate::schemas::cards::overview::CardDetails;

#[derive(OpenApi)]
#[openapi(paths(issue_card, cancel_card, fetch_card_details, set_card_pin))]
pub(super) struct Document;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CardOrder {
    pub kind: CardKind,
    /// Up to 26 ASCII characters, as printed on the card.
    pub holder_name: String,
    pub cpf: Cpf,
    /// Null for a virtual card.
    pub delivery_address: Option<Address>,
}

#[derive(Deserialize, ToSchema)]
pub struct IssuedCard {
    #[schema(pattern = "^[0-9]{4}$")]
    pub last4: String,
}

/// Issue a card
///
/// The gateway issues each `cardId` once, and answers a repeat with the same card. It reports the
/// delivery of a physical card to `/webhooks/card-shipments`.
#[utoipa::path(put, path = "/cards/{cardId}", tag = "cards", params(("cardId" = Uuid, Path)),
    request_body = CardOrder, responses((status = OK, body = IssuedCard)))]
pub async fn issue_card(gateway: &Gateway, card_id: Uuid, order: &CardOrder) -> Result<IssuedCard> {
    fetch_json(gateway.build_request(Method::PUT, &format!("/cards/{card_id}")).json(order)).await
}

/// Cancel a card
///
/// The gateway accepts a repeat. It also accepts a `cardId` that it has not issued, and then never
/// issues it, because a cancellation can overtake its order.
#[utoipa::path(delete, path = "/cards/{cardId}", tag = "cards", params(("cardId" = Uuid, Path)),
    responses((status = NO_CONTENT)))]
pub async fn cancel_card(gateway: &Gateway, card_id: Uuid) -> Result<()> {
    send_request(gateway.build_request(Method::DELETE, &format!("/cards/{card_id}")))
        .await
        .map(drop)
}

/// Get the number, expiry date and security code of a virtual card
#[utoipa::path(get, path = "/cards/{cardId}/details", tag = "cards",
    params(("cardId" = Uuid, Path)), responses((status = OK, body = CardDetails)))]
pub async fn fetch_card_details(gateway: &Gateway, card_id: Uuid) -> Result<CardDetails> {
    fetch_json(gateway.build_request(Method::GET, &format!("/cards/{card_id}/details"))).await
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewCardPin<'a> {
    card_pin: &'a str,
}

/// Set the PIN of a physical card
#[utoipa::path(put, path = "/cards/{cardId}/pin", tag = "cards", params(("cardId" = Uuid, Path)),
    request_body = NewCardPin, responses((status = NO_CONTENT)))]
pub async fn set_card_pin(gateway: &Gateway, card_id: Uuid, card_pin: &str) -> Result<()> {
    let request = gateway.build_request(Method::PUT, &format!("/cards/{card_id}/pin"));
    send_request(request.json(&NewCardPin { card_pin })).await.map(drop)
}
