use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::domain::cents::Cents;
use crate::domain::pix::limits::{LimitIncrease, LimitPeriod};
use crate::schemas::secret::Secret;

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PixLimit {
    pub period: LimitPeriod,
    pub limit_cents: Cents,
    /// The highest limit that a driver can ask for.
    pub max_limit_cents: Cents,
    /// The sum of the period's pending and completed transfers.
    pub used_cents: Cents,
    pub remaining_cents: Cents,
    /// False for the night limit during the day.
    pub is_in_force: bool,
    pub pending_increase: Option<LimitIncrease>,
}

#[derive(Serialize, ToSchema)]
pub struct PixLimits {
    pub daily: PixLimit,
    pub night: PixLimit,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PixLimitChange {
    /// The current limit cancels a pending increase.
    pub limit_cents: Cents,
    pub pin: Secret,
}
