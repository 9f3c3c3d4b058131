use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::cents::Cents;
use crate::domain::fuel::volume::Millilitres;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StationPayout {
    pub id: Uuid,
    pub amount_cents: Cents,
    pub reference: String,
    pub staff_name: String,
    pub created_at: Timestamp,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StationPayoutRequest {
    pub amount_cents: Cents,
    /// The identifier of the bank transfer. Each is recorded once for a station.
    pub reference: String,
    pub reason: Option<String>,
}

/// A reversal counts on its own day, so the totals of a past day never change.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StationDailyTotal {
    pub date: jiff_sqlx::Date,
    pub fill_up_count: i64,
    pub litres_milli: Millilitres,
    pub sales_cents: Cents,
    pub refund_cents: Cents,
    /// Sales minus refunds.
    pub owed_cents: Cents,
    pub payout_cents: Cents,
}
