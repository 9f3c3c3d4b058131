use serde::Serialize;
use utoipa::ToSchema;

use super::fuel_details::FuelReceiptDetails;
use super::page::StatementDay;
use crate::domain::cents::Cents;
use crate::schemas::bills::Bill;
use crate::schemas::cards::overview::CardReceiptDetails;
use crate::schemas::transaction::{Counterparty, Transaction};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Receipt {
    #[serde(flatten)]
    pub transaction: Transaction,
    pub payer: Counterparty,
    pub payee: Counterparty,
    /// The cause of a `failed` status, in Portuguese.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub failure_reason: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub bill: Option<Bill>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub card: Option<CardReceiptDetails>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub fuel: Option<FuelReceiptDetails>,
    /// For a PIX, the total of its pending and completed refunds.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub refunded_cents: Option<Cents>,
    /// For a PIX, how much of it the driver can still refund.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub refundable_cents: Option<Cents>,
    /// Printed on the receipt and on its public page.
    pub verification_code: String,
    /// The public page that shows the current status.
    pub verification_url: String,
}

/// The first statement page, with a whole receipt for each item.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RecentReceipts {
    pub items: Vec<Receipt>,
    pub days: Vec<StatementDay>,
    pub has_older_items: bool,
}
