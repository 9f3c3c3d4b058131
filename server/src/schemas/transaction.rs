use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::cents::Cents;
use crate::domain::ledger::{Direction, TransactionStatus, TransactionType};

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Transaction {
    pub id: Uuid,
    pub account_id: Uuid,
    #[serde(rename = "type")]
    pub transaction_type: TransactionType,
    pub direction: Direction,
    pub status: TransactionStatus,
    pub amount_cents: Cents,
    pub fee_cents: Cents,
    pub counterparty: Counterparty,
    pub description: String,
    pub end_to_end_id: Option<String>,
    /// The transaction that this one refunds or takes back.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub original_transaction_id: Option<Uuid>,
    pub created_at: Timestamp,
}

/// The other party. A field that does not apply is empty.
#[derive(Clone, Debug, Default, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
pub struct Counterparty {
    pub name: String,
    pub institution: String,
    pub doc_masked: String,
}

impl Counterparty {
    pub fn from_name(name: impl Into<String>) -> Self {
        Self { name: name.into(), ..Self::default() }
    }
}
