use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::cents::Cents;
use crate::domain::fuel::economy::{Consumption, DieselPurchase};
use crate::domain::fuel::order::FuelType;
use crate::domain::fuel::volume::Millilitres;

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Truck {
    pub plate: Option<String>,
    #[schema(minimum = 20, maximum = 3000)]
    pub tank_litres: i32,
    /// The usual diesel.
    pub fuel_type: FuelType,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OdometerReading {
    #[schema(minimum = 0, maximum = 9999999)]
    pub odometer_km: i32,
    pub is_full_tank: bool,
    /// Saves a reading that the server has questioned.
    #[serde(default)]
    pub is_confirmed: bool,
}

/// A settled diesel order.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DieselOrder {
    pub order_id: Uuid,
    pub transaction_id: Uuid,
    pub station_name: String,
    pub settled_at: Timestamp,
    pub litres_milli: Millilitres,
    pub final_cents: Cents,
    pub odometer_km: Option<i32>,
    pub is_full_tank: bool,
}

impl From<&DieselOrder> for DieselPurchase {
    fn from(order: &DieselOrder) -> Self {
        Self {
            volume: order.litres_milli,
            cost: order.final_cents,
            odometer_km: order.odometer_km,
            is_full_tank: order.is_full_tank,
        }
    }
}

/// The figures are null until two full tanks have odometer readings.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EconomyFigures {
    pub km_per_litre: Option<f64>,
    pub cents_per_km: Option<Cents>,
    pub distance_km: Option<i64>,
}

impl From<Consumption> for EconomyFigures {
    fn from(consumption: Consumption) -> Self {
        Self {
            km_per_litre: consumption.calculate_km_per_litre(),
            cents_per_km: consumption.calculate_cents_per_km(),
            distance_km: Some(consumption.distance_km).filter(|distance_km| *distance_km > 0),
        }
    }
}

/// A diesel order, with the economy since the previous full tank.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FillUp {
    #[serde(flatten)]
    pub order: DieselOrder,
    #[serde(flatten)]
    pub figures: EconomyFigures,
    pub previous_odometer_km: Option<i32>,
    #[serde(skip)]
    pub consumption: Consumption,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EconomyMonth {
    #[schema(example = "2027-01")]
    pub month: String,
    pub fill_up_count: i64,
    pub litres_milli: Millilitres,
    pub spent_cents: Cents,
    pub average_price_cents: Option<Cents>,
    #[serde(flatten)]
    pub figures: EconomyFigures,
}

/// The last six months of diesel.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FuelEconomy {
    #[serde(flatten)]
    pub figures: EconomyFigures,
    /// Oldest first.
    pub months: Vec<EconomyMonth>,
    /// Newest first.
    pub items: Vec<FillUp>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}
