use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::cards::{
    AuthorisationStatus, CardKind, CardOperationKind, CardStatus, DeclineReason, ShippingStatus,
};
use crate::domain::cents::Cents;
use crate::schemas::accounts::address::Address;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Card {
    pub id: Uuid,
    pub account_id: Uuid,
    pub kind: CardKind,
    pub status: CardStatus,
    pub holder_name: String,
    /// Null until activation, for which these digits prove that the driver has the card.
    pub last4: Option<String>,
    #[serde(skip)]
    pub issued_last4: Option<String>,
    #[schema(value_type = Option<Address>)]
    pub delivery_address: Option<Json<Address>>,
    pub shipping_status: Option<ShippingStatus>,
    pub carrier: Option<String>,
    pub tracking_code: Option<String>,
    pub created_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CardAuthorisation {
    /// The processor's `authorisationId`.
    pub id: String,
    pub card_id: Uuid,
    pub kind: CardOperationKind,
    pub status: AuthorisationStatus,
    pub decline_reason: Option<DeclineReason>,
    pub merchant_name: String,
    pub amount_cents: Cents,
    pub captured_cents: Cents,
    #[serde(skip)]
    pub hold_id: Option<Uuid>,
    /// When the hold is released, unless a capture arrives first.
    pub expires_at: Option<Timestamp>,
    /// The debit of the first capture.
    pub transaction_id: Option<Uuid>,
    pub created_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CardOverview {
    /// The cards that are not cancelled: the virtual one, then the physical one.
    pub items: Vec<Card>,
    /// Always null.
    #[schema(required)]
    pub next_cursor: Option<String>,
    /// Up to 30: those that hold money, then the others, each newest first.
    pub authorisations: Vec<CardAuthorisation>,
}

/// Passed from the gateway to the app, and never stored or logged.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CardDetails {
    /// Digits only.
    pub number: String,
    /// `MM/YY`.
    pub expiry: String,
    pub security_code: String,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CardReceiptDetails {
    pub kind: CardKind,
    pub last4: Option<String>,
    pub merchant_city: Option<String>,
    /// The total that the merchant has refunded of this debit.
    pub refunded_cents: Cents,
}
