use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

/// What a staff member did. The variants are grouped by the type of their subject.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum AuditAction {
    // An account.
    IdentityApproved,
    IdentityRejected,
    RecoveryApproved,
    RecoveryRejected,
    PhotoViewed,
    PersonalDataRevealed,
    AccountBlocked,
    AccountUnblocked,
    SessionsEnded,
    ContactChanged,
    AdjustmentRequested,
    AdjustmentApproved,
    AdjustmentRejected,
    // A station.
    StationCreated,
    StationUpdated,
    StationActivated,
    StationDeactivated,
    StationPricesChanged,
    StationRateChanged,
    StationKeyIssued,
    PumpAdded,
    PumpRemoved,
    PayoutRecorded,
    // An ATM.
    AtmCreated,
    AtmUpdated,
    AtmRemoved,
    // A fuel order.
    FuelOrderSettled,
    FuelOrderCancelled,
    FuelOrderReversed,
    // A ticket.
    TicketAnswered,
    TicketClosed,
    // An import.
    StationsImported,
    AtmsImported,
    // A staff member.
    StaffSignedIn,
    StaffAdded,
    StaffAccessChanged,
    StaffPasswordChanged,
    StaffPasswordReset,
}

#[derive(Serialize)]
pub struct NewAuditEntry {
    pub staff_id: Uuid,
    pub action: AuditAction,
    pub subject_id: Uuid,
    pub reason: Option<String>,
    /// A JSON object with no unmasked personal data, because an entry cannot be deleted.
    pub details: Value,
}

impl NewAuditEntry {
    pub fn new(staff_id: Uuid, action: AuditAction, subject_id: Uuid) -> Self {
        Self { staff_id, action, subject_id, reason: None, details: json!({}) }
    }

    pub fn with_reason(self, reason: impl Into<String>) -> Self {
        Self { reason: Some(reason.into()), ..self }
    }

    pub fn with_details(self, details: Value) -> Self {
        Self { details, ..self }
    }
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditEntry {
    pub id: Uuid,
    pub staff_id: Uuid,
    pub staff_name: String,
    pub action: AuditAction,
    pub subject_id: Uuid,
    /// The name of a driver, station, ATM or staff member, or a ticket's protocol number.
    pub subject_name: Option<String>,
    pub reason: Option<String>,
    #[schema(value_type = std::collections::HashMap<String, Value>)]
    pub details: Value,
    pub created_at: Timestamp,
}

#[derive(Default, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct AuditFilter {
    pub staff_id: Option<Uuid>,
    pub subject_id: Option<Uuid>,
    pub action: Option<AuditAction>,
}

/// The body of an action that takes only its reason.
#[derive(Deserialize, ToSchema)]
pub struct AuditReason {
    pub reason: String,
}
