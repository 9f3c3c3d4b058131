use jiff_sqlx::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::cents::Cents;
use crate::domain::fuel::order::{CashbackStatus, FuelType};
use crate::domain::fuel::pricing::CashbackRate;
use crate::domain::fuel::volume::Millilitres;

/// The fill-up behind a fuel debit or a cashback credit.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FuelReceiptDetails {
    #[serde(skip)]
    pub transaction_id: Uuid,
    pub order_id: Uuid,
    pub pump_number: i32,
    pub fuel_type: FuelType,
    pub max_cents: Cents,
    pub litres_milli: Millilitres,
    pub price_per_litre_cents: Cents,
    pub cashback_cents_per_litre: CashbackRate,
    pub cashback_cents: Cents,
    /// Null when the fill-up earns no cashback.
    pub cashback_status: Option<CashbackStatus>,
    pub cashback_credit_at: Option<Timestamp>,
    pub odometer_km: Option<i32>,
}
