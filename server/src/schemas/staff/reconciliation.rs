use jiff::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;

use crate::domain::cents::Cents;
use crate::domain::fuel::volume::Millilitres;
use crate::domain::ledger::SystemAccountKind;
use crate::schemas::ledger_check::LedgerViolation;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LedgerCheck {
    pub is_consistent: bool,
    /// The first 100 violations.
    pub violations: Vec<LedgerViolation>,
    pub checked_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LedgerTotals {
    pub system_accounts: Vec<SystemAccountTotal>,
    #[serde(flatten)]
    pub obligations: ObligationTotals,
    /// The drivers' balances plus the system accounts' balances. It is 0 in a consistent ledger.
    pub difference_cents: Cents,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SystemAccountTotal {
    pub account: SystemAccountKind,
    pub from_drivers_cents: Cents,
    pub to_drivers_cents: Cents,
    /// `fromDriversCents` minus `toDriversCents`.
    pub balance_cents: Cents,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ObligationTotals {
    pub driver_balance_cents: Cents,
    pub held_cents: Cents,
    pub pending_cashback_cents: Cents,
    /// Debits whose result the gateway has not reported.
    pub pending_payment_cents: Cents,
    /// Payouts are not postings. Stations are owed the `station_payable` balance minus this.
    pub station_payout_cents: Cents,
}

/// One Brasília day. Pending, failed and reversed payments are not counted.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DailyActivity {
    pub date: jiff_sqlx::Date,
    pub fill_up_count: i64,
    pub litres_milli: Millilitres,
    /// Earned by the day's fill-ups, whether pending or credited.
    pub cashback_cents: Cents,
    pub fuel_cents: Cents,
    pub pix_in_cents: Cents,
    pub pix_out_cents: Cents,
    pub bill_cents: Cents,
    pub card_cents: Cents,
    pub atm_cents: Cents,
}
