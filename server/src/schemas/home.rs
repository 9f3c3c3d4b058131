use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::fuel::orders::FuelOrder;
use super::transaction::Transaction;
use crate::domain::account::{AccountStatus, KycStatus};
use crate::domain::cents::Cents;

/// Everything that the Home screen shows.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
    pub id: Uuid,
    pub name: String,
    pub kyc_status: KycStatus,
    pub status: AccountStatus,
    pub branch: String,
    pub number: String,
    pub balance_cents: Cents,
    pub held_cents: Cents,
    /// The part of `heldCents` that card authorisations hold.
    pub card_held_cents: Cents,
    pub available_cents: Cents,
    /// What the driver owes after a debit above the balance. Later credits repay it first.
    pub receivable_cents: Cents,
    /// Pending and credited cashback on this calendar month's fill-ups.
    pub month_cashback_cents: Cents,
    pub recent_transactions: Vec<Transaction>,
    /// Authorised and dispensing orders, newest first.
    pub open_fuel_orders: Vec<FuelOrder>,
    pub open_fuel_reservation_id: Option<Uuid>,
    pub pin_locked_until: Option<Timestamp>,
    pub is_pin_recovery_required: bool,
    pub has_unread_notifications: bool,
    pub server_time: Timestamp,
}
