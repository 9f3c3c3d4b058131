use jiff_sqlx::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::cents::Cents;
use crate::domain::fuel::order::CashbackStatus;
use crate::domain::fuel::pricing::CashbackRate;
use crate::domain::fuel::volume::Millilitres;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Cashback {
    pub id: Uuid,
    pub fuel_order_id: Uuid,
    /// The fill-up's debit.
    pub transaction_id: Uuid,
    pub station_name: String,
    pub litres_milli: Millilitres,
    pub cashback_cents_per_litre: CashbackRate,
    pub amount_cents: Cents,
    pub status: CashbackStatus,
    /// When the amount is due or was credited. Null once it is cancelled.
    pub credit_at: Option<Timestamp>,
    pub created_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CashbackMonth {
    #[schema(example = "2027-01")]
    pub month: String,
    pub amount_cents: Cents,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CashbackSummary {
    /// Pending plus credited.
    pub total_cents: Cents,
    pub pending_cents: Cents,
    pub credited_cents: Cents,
    /// The last six months, oldest first.
    pub months: Vec<CashbackMonth>,
    pub items: Vec<Cashback>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}
