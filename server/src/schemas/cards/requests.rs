use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::schemas::accounts::address::Address;
use crate::schemas::secret::Secret;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CardReference {
    pub card_id: Uuid,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CardReferenceWithPin {
    pub card_id: Uuid,
    pub pin: Secret,
}

#[derive(Deserialize, ToSchema)]
pub struct PhysicalCardRequest {
    pub address: Address,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CardReplacement {
    pub card_id: Uuid,
    /// Required for a physical card, and ignored for a virtual one.
    pub address: Option<Address>,
    pub pin: Secret,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CardActivation {
    pub card_id: Uuid,
    pub last4: String,
    /// The 4 digits that terminals and ATMs will ask for.
    pub card_pin: Secret,
    pub pin: Secret,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CardPinChange {
    pub card_id: Uuid,
    /// The 4 digits that terminals and ATMs will ask for.
    pub card_pin: Secret,
    pub pin: Secret,
}
