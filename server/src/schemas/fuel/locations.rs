//! Stations and ATMs as drivers see them.

use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::domain::cents::Cents;
use crate::domain::fuel::order::FuelType;
use crate::domain::fuel::pricing::CashbackRate;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Station {
    pub id: Uuid,
    pub name: String,
    pub address: Option<String>,
    pub highway: Option<String>,
    pub highway_km: Option<i32>,
    pub city: String,
    pub uf: String,
    pub lat: f64,
    pub lng: f64,
    pub active: bool,
    /// Whether the station's system polled in the last 2 minutes.
    pub is_online: bool,
    pub cashback_cents_per_litre: CashbackRate,
    /// The S10 price.
    pub diesel_price_cents: Cents,
    pub diesel_s10_cents: Cents,
    pub diesel_s10_updated_at: Timestamp,
    pub diesel_s500_cents: Cents,
    pub diesel_s500_updated_at: Timestamp,
    pub distance_metres: Option<i32>,
    /// How much less the driver's tank costs here than at the nearest station, after cashback.
    pub saving_cents: Option<Cents>,
}

impl Station {
    pub fn get_price(&self, fuel_type: FuelType) -> Option<Cents> {
        match fuel_type {
            FuelType::DieselS10 => Some(self.diesel_s10_cents),
            FuelType::DieselS500 => Some(self.diesel_s500_cents),
            FuelType::Other => None,
        }
    }

    /// Returns the price of a litre minus its cashback.
    pub fn get_net_price(&self, fuel_type: FuelType) -> Option<Cents> {
        Some(self.get_price(fuel_type)? - Cents(self.cashback_cents_per_litre.0))
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StationList {
    pub items: Vec<Station>,
    #[schema(required)]
    pub next_cursor: Option<String>,
    /// The fuel that the price sort and `savingCents` refer to.
    pub fuel_type: FuelType,
    pub tank_litres: Option<i32>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Atm {
    pub id: Uuid,
    pub name: String,
    pub address: Option<String>,
    pub highway: Option<String>,
    pub highway_km: Option<i32>,
    pub city: String,
    pub uf: String,
    pub lat: f64,
    pub lng: f64,
    pub distance_metres: Option<i32>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct LocationQuery {
    /// Words of a city, a highway or a name. Case and accents are ignored.
    #[param(max_length = 100)]
    pub query: Option<String>,
    /// The `nextCursor` of the previous page.
    #[param(value_type = Option<String>)]
    pub cursor: Option<u32>,
}

#[derive(Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PositionQuery {
    pub lat: Option<f64>,
    pub lng: Option<f64>,
}

#[derive(Clone, Copy, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum StationSort {
    Distance,
    /// By price minus cashback.
    Price,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct StationSortQuery {
    #[param(inline)]
    pub sort: Option<StationSort>,
    /// The default is the truck's usual diesel, or else S10.
    #[param(inline)]
    pub fuel_type: Option<FuelType>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PumpLookup {
    pub pump_code: String,
    pub pump_number: i32,
    pub station: Station,
}

/// What the app bundles for use without signal.
#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct LocationSnapshot {
    pub exported_at: jiff::Timestamp,
    pub stations: Vec<Station>,
    pub atms: Vec<Atm>,
}
