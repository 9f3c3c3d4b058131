use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::domain::cents::Cents;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IncomingPix {
    #[schema(min_length = 1, max_length = 64)]
    pub end_to_end_id: String,
    pub amount_cents: Cents,
    /// 11 digits. A CPF has at most one open account.
    pub recipient_cpf: String,
    pub payer: PixPayer,
    pub message: Option<String>,
}

#[derive(Deserialize, ToSchema)]
pub struct PixPayer {
    pub name: String,
    /// A CPF or a CNPJ. Only its masked form is stored.
    pub document: String,
    pub institution: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IncomingPixRefund {
    /// The refund's own identifier.
    #[schema(min_length = 1, max_length = 64)]
    pub end_to_end_id: String,
    pub original_end_to_end_id: String,
    pub amount_cents: Cents,
    pub message: Option<String>,
}

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
pub struct PixDecision {
    /// When false, the money stays with the sender's bank.
    pub accepted: bool,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub reason: Option<PixRefusalReason>,
}

impl PixDecision {
    pub const ACCEPTED: Self = Self { accepted: true, reason: None };

    pub fn from_refusal(reason: PixRefusalReason) -> Self {
        Self { accepted: false, reason: Some(reason) }
    }
}

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PixRefusalReason {
    AccountNotFound,
    AccountNotActive,
    OriginalNotFound,
    AmountExceedsOriginal,
}
