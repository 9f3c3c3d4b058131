use derive_more::Display;
use jiff::SignedDuration;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub const AUTHORISATION_TIMEOUT: SignedDuration = SignedDuration::from_mins(30);
pub const DISPENSING_TICKET_DELAY: SignedDuration = SignedDuration::from_hours(2);
pub const DISPENSING_TIMEOUT: SignedDuration = SignedDuration::from_hours(72);
pub const CASHBACK_CREDIT_DELAY: SignedDuration = SignedDuration::from_hours(2);
pub const STATION_REVERSAL_WINDOW: SignedDuration = SignedDuration::from_hours(24);
pub const RESERVATION_TIMEOUT: SignedDuration = SignedDuration::from_hours(12);
/// Real time since a station's last poll after which it counts as offline.
pub const STATION_POLL_TIMEOUT: SignedDuration = SignedDuration::from_mins(2);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "fuel_type", rename_all = "snake_case")]
pub enum FuelType {
    DieselS10,
    DieselS500,
    Other,
}

impl FuelType {
    pub fn is_diesel(self) -> bool {
        self != Self::Other
    }
}

#[derive(
    Clone, Copy, Debug, Display, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[display(rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "fuel_order_status", rename_all = "snake_case")]
pub enum FuelOrderStatus {
    Authorised,
    Dispensing,
    Settled,
    Cancelled,
    Expired,
    Reversed,
}

/// Who cancelled, expired or reversed an order.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "fuel_order_party", rename_all = "snake_case")]
pub enum FuelOrderParty {
    Driver,
    Station,
    Staff,
    System,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "cashback_status", rename_all = "snake_case")]
pub enum CashbackStatus {
    Pending,
    Credited,
    Cancelled,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "fuel_reservation_status", rename_all = "snake_case")]
pub enum FuelReservationStatus {
    Open,
    Redeemed,
    Cancelled,
    Expired,
}
