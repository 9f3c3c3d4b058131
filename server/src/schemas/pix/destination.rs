//! Lookups, transfers and the outbox store these types as JSON, so a new field needs a default.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::cents::Cents;
use crate::domain::formats::pix_key::{PixKey, PixKeyType};
use crate::domain::formats::tax_id::mask_document;
use crate::schemas::transaction::Counterparty;

#[derive(Clone, Copy, Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum BankAccountType {
    #[default]
    Checking,
    Savings,
    Payment,
}

/// An account at a PIX participant, with its holder.
#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BankAccount {
    pub name: String,
    /// A CPF or a CNPJ, without punctuation.
    pub document: String,
    pub institution: String,
    pub ispb: String,
    pub branch: String,
    pub account_number: String,
    pub account_type: BankAccountType,
}

impl From<&BankAccount> for Counterparty {
    fn from(account: &BankAccount) -> Self {
        Self {
            name: account.name.clone(),
            institution: account.institution.clone(),
            doc_masked: mask_document(&account.document),
        }
    }
}

/// The result of a lookup: everything that a payment needs but its amount and message.
#[derive(Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Destination {
    pub recipient: BankAccount,
    /// Present when the recipient is a Trecho driver.
    pub internal_account_id: Option<Uuid>,
    pub key: Option<DestinationKey>,
    pub code: CodeTerms,
}

impl Destination {
    pub fn new(recipient: BankAccount, internal_account_id: Option<Uuid>) -> Self {
        Self { recipient, internal_account_id, key: None, code: CodeTerms::default() }
    }
}

#[derive(Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct DestinationKey {
    pub key_type: PixKeyType,
    pub value: String,
    pub display_value: String,
}

impl From<&PixKey> for DestinationKey {
    fn from(key: &PixKey) -> Self {
        Self {
            key_type: key.key_type(),
            value: key.as_str().to_owned(),
            display_value: key.format_display(),
        }
    }
}

/// What a BR Code adds to its key. All fields are empty for a payment without a code.
#[derive(Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = PixCodeTerms)]
pub struct CodeTerms {
    pub amount_cents: Option<Cents>,
    /// When true, a payment must be for exactly `amountCents`.
    pub is_amount_fixed: bool,
    pub txid: Option<String>,
    /// The recipient's message to the payer.
    pub description: Option<String>,
    /// The code also offers Pix Automático, which a payment does not accept.
    pub has_recurrence_offer: bool,
}
