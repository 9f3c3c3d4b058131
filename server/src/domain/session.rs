use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "session_access", rename_all = "snake_case")]
pub enum SessionAccess {
    /// The caller entered a verification code, but no PIN.
    ContactVerified,
    Full,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "session_end_reason", rename_all = "snake_case")]
pub enum SessionEndReason {
    SignedOut,
    /// A sign-in completed on another phone.
    Replaced,
    ReportedStolen,
    EndedByStaff,
    AccountClosed,
}

/// A selection among the open sessions of one account.
#[derive(Clone, Copy, Debug)]
pub enum SessionScope {
    All,
    Only(Uuid),
    AllExcept(Uuid),
}
