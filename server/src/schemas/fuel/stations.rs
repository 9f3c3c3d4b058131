//! Stations as staff and the stations themselves manage them.

use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::orders::FuelOrder;
use crate::domain::cents::Cents;
use crate::domain::fuel::location::Location;
use crate::domain::fuel::pricing::CashbackRate;
use crate::domain::fuel::volume::Millilitres;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffStation {
    pub id: Uuid,
    pub cnpj: String,
    pub name: String,
    pub address: Option<String>,
    pub highway: Option<String>,
    pub highway_km: Option<i32>,
    pub city: String,
    pub uf: String,
    pub lat: f64,
    pub lng: f64,
    pub cashback_cents_per_litre: CashbackRate,
    pub diesel_s10_cents: Option<Cents>,
    pub diesel_s10_updated_at: Option<Timestamp>,
    pub diesel_s500_cents: Option<Cents>,
    pub diesel_s500_updated_at: Option<Timestamp>,
    /// Whether either price is at least 7 days old.
    pub is_price_stale: bool,
    /// False after staff deactivate the station.
    pub is_enabled: bool,
    /// Whether drivers see the station: it is enabled, and has both prices and an API key.
    pub active: bool,
    pub api_key_created_at: Option<Timestamp>,
    pub last_polled_at: Option<Timestamp>,
    pub is_online: bool,
    pub created_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
pub struct Pump {
    pub code: String,
    pub number: i32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StationDetail {
    #[serde(flatten)]
    pub station: StaffStation,
    pub pumps: Vec<Pump>,
    /// Sales minus refunds and payouts.
    pub owed_cents: Cents,
    pub open_orders: Vec<FuelOrder>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreatedStation {
    #[serde(flatten)]
    pub detail: StationDetail,
    /// Issued only when an admin creates the station, and never shown again.
    pub api_key: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StationApiKey {
    pub api_key: String,
}

/// What a station's system reads about itself.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StationProfile {
    pub id: Uuid,
    pub name: String,
    pub active: bool,
    pub cashback_cents_per_litre: CashbackRate,
    pub diesel_s10_cents: Option<Cents>,
    pub diesel_s500_cents: Option<Cents>,
    pub pumps: Vec<Pump>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffStationList {
    pub items: Vec<StaffStation>,
    #[schema(required)]
    pub next_cursor: Option<String>,
    pub total_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StationNetworkSummary {
    pub active_count: i64,
    pub stale_price_count: i64,
    pub today_litres_milli: Millilitres,
    pub today_cashback_cents: Cents,
}

/// `offline` and `stale_price` select among active stations.
#[derive(Clone, Copy, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum StationStatusFilter {
    Active,
    Inactive,
    Offline,
    StalePrice,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct StationStatusQuery {
    #[param(inline)]
    pub status: Option<StationStatusFilter>,
}

/// Prices of a litre, from 100 to 5000. An omitted price keeps its value and its time.
#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DieselPrices {
    pub diesel_s10_cents: Option<Cents>,
    pub diesel_s500_cents: Option<Cents>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StationPricingRequest {
    #[serde(flatten)]
    pub prices: DieselPrices,
    pub cashback_cents_per_litre: Option<CashbackRate>,
    pub reason: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StationPriceChange {
    pub id: Uuid,
    pub diesel_s10_cents: Option<Cents>,
    pub diesel_s500_cents: Option<Cents>,
    pub cashback_cents_per_litre: CashbackRate,
    /// Null when the station's own system made the change.
    pub staff_name: Option<String>,
    pub created_at: Timestamp,
}

#[derive(Deserialize, ToSchema)]
pub struct StationRequest {
    pub cnpj: String,
    #[serde(flatten)]
    pub location: Location,
    pub reason: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewStationRequest {
    #[serde(flatten)]
    pub station: StationRequest,
    #[serde(flatten)]
    pub prices: DieselPrices,
    pub cashback_cents_per_litre: CashbackRate,
    /// Creates pumps numbered from 1.
    #[schema(minimum = 0, maximum = 99)]
    pub pump_count: Option<i32>,
}

#[derive(Deserialize, ToSchema)]
pub struct NewPumpRequest {
    #[schema(minimum = 1, maximum = 99)]
    pub number: i32,
}

#[derive(Deserialize, ToSchema)]
pub struct AtmRequest {
    #[serde(flatten)]
    pub location: Location,
    pub reason: Option<String>,
}
