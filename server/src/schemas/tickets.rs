use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::transaction::Transaction;
use crate::domain::cents::Cents;
use crate::domain::ledger::TransactionType;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "ticket_kind", rename_all = "snake_case")]
pub enum TicketKind {
    DriverReport,
    LateSettlement,
    PriceDeviation,
    LongFillUp,
    UnknownPayment,
    CardShortfall,
    ClosedAccountCredit,
    ConflictingPaymentResult,
}

pub struct NewTicket {
    pub kind: TicketKind,
    pub account_id: Uuid,
    pub transaction_id: Option<Uuid>,
    pub fuel_order_id: Option<Uuid>,
    /// Portuguese text for staff.
    pub description: String,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "ticket_status", rename_all = "snake_case")]
pub enum TicketStatus {
    /// Waiting for staff.
    Open,
    /// Staff wrote last. A message from the driver reopens it.
    Answered,
    Closed,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProblemReport {
    pub transaction_id: Uuid,
    pub message: String,
}

#[derive(Deserialize, ToSchema)]
pub struct NewTicketMessage {
    pub message: String,
}

/// A ticket as its driver sees it. One that the system opened shows once staff answer it, and may
/// have no transaction.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TicketSummary {
    pub id: Uuid,
    pub protocol_number: String,
    pub status: TicketStatus,
    pub is_driver_report: bool,
    /// The driver's report, or a fixed sentence in a ticket that the system opened.
    pub description: String,
    pub transaction_id: Option<Uuid>,
    pub transaction_type: Option<TransactionType>,
    pub amount_cents: Option<Cents>,
    pub counterparty_name: Option<String>,
    pub created_at: Timestamp,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct Ticket {
    #[serde(flatten)]
    pub summary: TicketSummary,
    /// The messages after `description`, oldest first.
    pub messages: Vec<TicketMessage>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum TicketAuthor {
    Driver,
    Staff,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TicketMessage {
    pub id: Uuid,
    pub author: TicketAuthor,
    /// Sent only to staff.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub staff_name: Option<String>,
    pub text: String,
    pub created_at: Timestamp,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffTicketSummary {
    pub id: Uuid,
    pub protocol_number: String,
    pub kind: TicketKind,
    pub status: TicketStatus,
    pub account_id: Uuid,
    pub driver_name: String,
    pub transaction_id: Option<Uuid>,
    pub fuel_order_id: Option<Uuid>,
    pub description: String,
    pub has_answer: bool,
    pub closing_reason: Option<String>,
    pub created_at: Timestamp,
    pub closed_at: Option<Timestamp>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct StaffTicket {
    #[serde(flatten)]
    pub summary: StaffTicketSummary,
    pub transaction: Option<Transaction>,
    /// The messages after `description`, oldest first.
    pub messages: Vec<TicketMessage>,
}

#[derive(Default, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct TicketFilter {
    pub status: Option<TicketStatus>,
    pub kind: Option<TicketKind>,
    pub account_id: Option<Uuid>,
    pub protocol_number: Option<i64>,
}
