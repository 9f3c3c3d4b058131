use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::cents::Cents;
use crate::domain::formats::fuel_codes::FuelCode;
use crate::domain::fuel::order::{FuelReservationStatus, FuelType};
use crate::schemas::secret::Secret;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FuelReservation {
    pub id: Uuid,
    pub fuel_type: FuelType,
    pub max_cents: Cents,
    pub status: FuelReservationStatus,
    /// The order that the redemption created.
    pub order_id: Option<Uuid>,
    pub created_at: Timestamp,
    pub expires_at: Timestamp,
    #[serde(skip)]
    pub account_id: Uuid,
    #[serde(skip)]
    pub session_id: Uuid,
    #[serde(skip)]
    pub hold_id: Uuid,
}

impl FuelReservation {
    pub fn is_open(&self) -> bool {
        self.status == FuelReservationStatus::Open
    }

    pub fn is_overdue(&self, current_time: jiff::Timestamp) -> bool {
        self.is_open() && self.expires_at.to_jiff() <= current_time
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FuelReservationWithCode {
    #[serde(flatten)]
    pub reservation: FuelReservation,
    /// Null for every session but the one that made the reservation.
    pub fuel_code: Option<FuelCode>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FuelReservationRequest {
    pub fuel_type: FuelType,
    pub max_cents: Cents,
    pub pin: Secret,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RedemptionRequest {
    /// As typed or scanned.
    pub fuel_code: Secret,
    pub pump_code: String,
}
