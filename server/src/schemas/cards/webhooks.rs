use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::cards::{CardOperationKind, DeclineReason, ShippingStatus};
use crate::domain::cents::Cents;
use crate::domain::formats::text::clean_single_line;

const MAX_ID_BYTES: usize = 64;
const MAX_TEXT_LENGTH: usize = 100;

/// An identifier that the processor assigns.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, pattern = "^[!-~]{1,64}$")]
pub struct ProcessorId(String);

impl ProcessorId {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for ProcessorId {
    type Error = String;

    fn try_from(id: String) -> Result<Self, String> {
        if (1..=MAX_ID_BYTES).contains(&id.len()) && id.bytes().all(|byte| byte.is_ascii_graphic())
        {
            return Ok(Self(id));
        }
        Err(format!("an id must have 1 to {MAX_ID_BYTES} visible ASCII characters"))
    }
}

/// Free text. It is cleaned and truncated to 100 characters, and never refused.
#[derive(Deserialize, ToSchema)]
#[serde(from = "String")]
#[schema(value_type = String)]
pub struct ProcessorText(String);

impl ProcessorText {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl From<String> for ProcessorText {
    fn from(text: String) -> Self {
        Self(clean_single_line(&text).chars().take(MAX_TEXT_LENGTH).collect())
    }
}

/// Every money event describes its operation in full, because any of them can arrive first.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CardOperation {
    pub authorisation_id: ProcessorId,
    pub card_id: Uuid,
    pub kind: CardOperationKind,
    /// The amount of this event.
    pub amount_cents: Cents,
    /// The merchant or the ATM.
    pub merchant_name: ProcessorText,
    pub merchant_city: Option<ProcessorText>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CardAuthorisationRequest {
    #[serde(flatten)]
    pub operation: CardOperation,
    /// A check of the processor's own that failed. Trecho declines, and tells the driver why.
    pub failed_check: Option<ProcessorCheck>,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ProcessorCheck {
    CardPin,
    /// The expiry date or the security code.
    CardDetails,
}

impl From<ProcessorCheck> for DeclineReason {
    fn from(failed_check: ProcessorCheck) -> Self {
        match failed_check {
            ProcessorCheck::CardPin => Self::IncorrectCardPin,
            ProcessorCheck::CardDetails => Self::IncorrectCardDetails,
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct CardDecision {
    pub approved: bool,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub reason: Option<DeclineReason>,
}

impl From<Option<DeclineReason>> for CardDecision {
    fn from(reason: Option<DeclineReason>) -> Self {
        Self { approved: reason.is_none(), reason }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CardCapture {
    pub capture_id: ProcessorId,
    #[serde(flatten)]
    pub operation: CardOperation,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CardRefund {
    pub refund_id: ProcessorId,
    #[serde(flatten)]
    pub operation: CardOperation,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CardShipment {
    pub card_id: Uuid,
    pub status: ShippingStatus,
    pub carrier: Option<ProcessorText>,
    pub tracking_code: Option<ProcessorText>,
}
