use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::domain::cents::Cents;
use crate::domain::fuel::order::{CashbackStatus, FuelOrderParty, FuelOrderStatus, FuelType};
use crate::domain::fuel::pricing::CashbackRate;
use crate::domain::fuel::volume::Millilitres;
use crate::schemas::secret::Secret;

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FuelOrder {
    pub id: Uuid,
    pub account_id: Uuid,
    pub station_id: Uuid,
    pub station: FuelOrderStation,
    pub pump_code: String,
    pub pump_number: i32,
    /// Four digits that the driver tells the attendant.
    pub confirmation_number: String,
    pub status: FuelOrderStatus,
    pub authorised_fuel_type: FuelType,
    /// After settlement, the type that the station reported.
    pub fuel_type: FuelType,
    pub max_cents: Cents,
    /// The price of a litre at authorisation. Only diesel has one.
    pub shown_price_cents: Option<Cents>,
    pub cashback_cents_per_litre: CashbackRate,
    pub litres_milli: Option<Millilitres>,
    pub final_cents: Option<Cents>,
    /// `finalCents` divided by the litres.
    pub price_per_litre_cents: Option<Cents>,
    /// The debit, once settled.
    pub transaction_id: Option<Uuid>,
    pub cashback_cents: Cents,
    /// Null when the order has earned no cashback.
    pub cashback_status: Option<CashbackStatus>,
    pub cashback_credit_at: Option<Timestamp>,
    pub ended_by: Option<FuelOrderParty>,
    pub odometer_km: Option<i32>,
    pub is_full_tank: bool,
    pub created_at: Timestamp,
    /// The order expires unless dispensing starts before this time.
    pub expires_at: Timestamp,
    pub started_at: Option<Timestamp>,
    pub settled_at: Option<Timestamp>,
    #[serde(skip)]
    pub hold_id: Uuid,
    #[serde(skip)]
    pub cashback_transaction_id: Option<Uuid>,
    #[serde(skip)]
    pub end_reason: Option<String>,
    #[serde(skip)]
    pub deadline_at: Option<Timestamp>,
}

impl FuelOrder {
    pub fn is_overdue(&self, current_time: jiff::Timestamp) -> bool {
        self.deadline_at.is_some_and(|deadline| deadline.to_jiff() <= current_time)
    }
}

#[derive(Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
pub struct FuelOrderStation {
    pub name: String,
    pub city: String,
    pub uf: String,
    pub cnpj: String,
}

/// An order as its station sees it, with no personal data.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StationOrder {
    pub id: Uuid,
    pub station_id: Uuid,
    pub pump_code: String,
    pub pump_number: i32,
    /// Four digits that the driver tells the attendant.
    pub confirmation_number: String,
    pub status: FuelOrderStatus,
    pub fuel_type: FuelType,
    pub max_cents: Cents,
    pub shown_price_cents: Option<Cents>,
    pub litres_milli: Option<Millilitres>,
    pub final_cents: Option<Cents>,
    pub cashback_cents: Cents,
    pub created_at: Timestamp,
    pub expires_at: Timestamp,
    pub started_at: Option<Timestamp>,
    pub settled_at: Option<Timestamp>,
}

impl From<FuelOrder> for StationOrder {
    fn from(order: FuelOrder) -> Self {
        Self {
            id: order.id,
            station_id: order.station_id,
            pump_code: order.pump_code,
            pump_number: order.pump_number,
            confirmation_number: order.confirmation_number,
            status: order.status,
            fuel_type: order.fuel_type,
            max_cents: order.max_cents,
            shown_price_cents: order.shown_price_cents,
            litres_milli: order.litres_milli,
            final_cents: order.final_cents,
            cashback_cents: order.cashback_cents,
            created_at: order.created_at,
            expires_at: order.expires_at,
            started_at: order.started_at,
            settled_at: order.settled_at,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffFuelOrder {
    #[serde(flatten)]
    pub order: FuelOrder,
    /// The reason that the station or staff gave for a cancellation or a reversal.
    pub end_reason: Option<String>,
}

impl From<FuelOrder> for StaffFuelOrder {
    fn from(order: FuelOrder) -> Self {
        Self { end_reason: order.end_reason.clone(), order }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FuelAuthorisationRequest {
    /// As typed or scanned.
    pub pump_code: String,
    pub fuel_type: FuelType,
    pub max_cents: Cents,
    /// The price on the driver's screen. A higher current price gives `price_changed`.
    pub shown_price_cents: Option<Cents>,
    pub pin: Secret,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FuelSettlement {
    pub litres_milli: Millilitres,
    pub final_cents: Cents,
    /// The default is the type that the driver chose.
    pub fuel_type: Option<FuelType>,
}

#[derive(Deserialize, ToSchema)]
pub struct StaffFuelSettlement {
    #[serde(flatten)]
    pub settlement: FuelSettlement,
    pub reason: String,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct OrderPollQuery {
    /// How long to wait for a change. The default is 0.
    #[param(maximum = 25)]
    pub wait_seconds: Option<u32>,
    /// The `nextCursor` of the previous poll. Omitting it stands for an empty list.
    pub cursor: Option<String>,
}

#[derive(Deserialize, ToSchema)]
pub struct StationReason {
    /// Text for Trecho's staff.
    #[schema(min_length = 1, max_length = 500)]
    pub reason: String,
}
