//! Identity reviews: applications and PIN recoveries.

use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::onboarding::PhotoFile;
use crate::schemas::secret::Secret;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "review_kind", rename_all = "snake_case")]
pub enum ReviewKind {
    Application,
    PinRecovery,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "review_status", rename_all = "snake_case")]
pub enum ReviewStatus {
    Pending,
    Approved,
    Rejected,
    /// The account was closed, or the session that asked for the recovery ended.
    Cancelled,
    /// The driver set a new PIN with this recovery.
    Completed,
}

/// A reason for which the gateway leaves an application to staff.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "identity_flag", rename_all = "snake_case")]
pub enum IdentityFlag {
    BlurrySelfie,
    UnreadableDocument,
    FaceMismatch,
    NameMismatch,
    BirthDateMismatch,
    IrregularCpf,
    #[serde(other)]
    Other,
}

#[derive(Clone, Copy, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum IdentityCheckOutcome {
    Approved,
    Flagged,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IdentityCheckResult {
    pub check_id: Uuid,
    pub outcome: IdentityCheckOutcome,
    #[serde(default)]
    pub flags: Vec<IdentityFlag>,
}

#[derive(ToSchema)]
pub struct PinRecoveryForm {
    pub selfie: PhotoFile,
}

#[derive(Clone, Copy, Default, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PinRecoveryStatus {
    #[default]
    None,
    Pending,
    Approved,
    Rejected,
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PinRecovery {
    pub status: PinRecoveryStatus,
    pub rejection_reason: Option<String>,
    pub requested_at: Option<Timestamp>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PinRecoveryCompletion {
    pub new_pin: Secret,
}
