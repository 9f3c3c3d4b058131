use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::destination::{BankAccountType, CodeTerms};
use super::limits::PixLimit;
use crate::domain::cents::Cents;
use crate::domain::formats::pix_key::PixKeyType;
use crate::schemas::transaction::Counterparty;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct KeyLookupQuery {
    /// As typed or pasted.
    pub key: String,
    /// Needed only after `ambiguous_cpf_or_phone`.
    pub key_type: Option<PixKeyType>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PixCodeLookupRequest {
    /// As scanned or pasted.
    pub br_code: String,
}

/// All text is as typed.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PixAccountLookupRequest {
    /// From `GET /pix/banks`.
    pub ispb: String,
    pub branch: String,
    pub account_number: String,
    #[serde(default)]
    pub account_type: BankAccountType,
    pub name: String,
    /// The receiving bank rejects the payment unless this CPF or CNPJ holds the account.
    pub document: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PixLookup {
    pub lookup_id: Uuid,
    pub expires_at: Timestamp,
    /// The three key fields are null for a bank account.
    pub key_type: Option<PixKeyType>,
    pub key: Option<String>,
    pub display_key: Option<String>,
    #[serde(flatten)]
    pub recipient: Counterparty,
    /// Present only if the driver entered it: a key must not reveal its account.
    pub account: Option<PixAccountNumber>,
    #[serde(flatten)]
    pub code: CodeTerms,
    /// The limit with the least left for this recipient.
    pub limit: PixLimit,
    /// The driver's payments to this recipient in the last 10 minutes, newest first.
    pub recent_payments: Vec<PixRecentPayment>,
}

#[derive(Serialize, ToSchema)]
pub struct PixAccountNumber {
    pub branch: String,
    pub number: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PixRecentPayment {
    pub amount_cents: Cents,
    pub created_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PixRecentRecipient {
    pub id: Uuid,
    #[serde(flatten)]
    pub recipient: Counterparty,
}

#[derive(Serialize, Deserialize, ToSchema)]
pub struct Bank {
    pub ispb: String,
    /// The three-digit clearing code, which some institutions lack.
    pub code: Option<String>,
    pub name: String,
}
