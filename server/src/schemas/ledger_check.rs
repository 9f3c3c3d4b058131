use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::cents::Cents;

/// A stored figure that differs from the one computed from postings or holds.
#[derive(Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LedgerViolation {
    /// `balance`, `held`, `receivable`, `running_balance` or `transaction_amount`.
    pub invariant: String,
    pub account_id: Uuid,
    pub transaction_id: Option<Uuid>,
    pub stored_cents: Cents,
    pub computed_cents: Cents,
}
