use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::cents::Cents;
use crate::schemas::secret::Secret;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PixTransferRequest {
    pub lookup_id: Uuid,
    pub amount_cents: Cents,
    #[schema(max_length = 140)]
    pub message: Option<String>,
    pub pin: Secret,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PixRefundRequest {
    /// A PIX that the driver received in the last 90 days.
    pub transaction_id: Uuid,
    pub amount_cents: Cents,
    #[schema(max_length = 140)]
    pub message: Option<String>,
    pub pin: Secret,
}
