use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// Every account belongs to the same branch.
pub const BRANCH: &str = "0001";
pub const INSTITUTION_NAME: &str = "Trecho";

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "account_status", rename_all = "snake_case")]
pub enum AccountStatus {
    Active,
    Blocked,
    Closed,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "kyc_status", rename_all = "snake_case")]
pub enum KycStatus {
    PendingReview,
    Approved,
    Rejected,
}
