use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::domain::cents::Cents;
use crate::domain::formats::pix_key::PixKeyType;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = PixKey)]
pub struct OwnKey {
    pub id: Uuid,
    pub account_id: Uuid,
    pub key_type: PixKeyType,
    pub value: String,
    pub display_value: String,
    /// A static code for this key, with no amount.
    pub br_code: String,
    pub created_at: Timestamp,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewPixKey {
    pub key_type: PixKeyType,
    /// As typed. Defaults to the driver's own CPF, phone or e-mail. Ignored for a random key.
    pub value: Option<String>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ReceiveCodeQuery {
    /// Without it, the payer enters the amount.
    pub amount_cents: Option<Cents>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PixReceiveCode {
    pub br_code: String,
}
