use reqwest::Method;
use serde::{Deserialize, Serialize};
use utoipa::{OpenApi, ToSchema};
use uuid::Uuid;

use super::bills::BillInstruction;
use super::client::{Gateway, fetch_json};
use super::pix::{PixInstruction, PixRefundInstruction};
use crate::domain::cents::Cents;
use crate::error::Result;
use crate::schemas::payments::PaymentResult;

#[derive(OpenApi)]
#[openapi(paths(send_payment))]
pub(super) struct Document;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentOrder {
    pub payment_id: Uuid,
    pub amount_cents: Cents,
    pub instruction: PaymentInstruction,
}

/// The outbox stores this as JSON, so a new field needs a default.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum PaymentInstruction {
    Pix(Box<PixInstruction>),
    PixRefund(PixRefundInstruction),
    Bill(BillInstruction),
}

/// Execute a payment
///
/// The gateway executes each `paymentId` once, and answers a repeat with its current status.
/// `rejected` must be final, because Trecho returns the money to the driver.
#[utoipa::path(post, path = "/payments", tag = "payments", request_body = PaymentOrder,
    responses((status = OK, body = PaymentResult)))]
pub async fn send_payment(gateway: &Gateway, order: &PaymentOrder) -> Result<PaymentResult> {
    fetch_json(gateway.build_request(Method::POST, "/payments").json(order)).await
}
