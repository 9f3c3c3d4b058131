//! Drivers and identity reviews, as staff see them.

use jiff::civil::Date;
use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::address::Address;
use super::identity::{IdentityFlag, ReviewKind, ReviewStatus};
use crate::domain::account::{AccountStatus, KycStatus};
use crate::domain::cents::Cents;
use crate::schemas::cards::overview::{Card, CardAuthorisation};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct DriverSearch {
    /// Words of a name, or a CPF, phone, e-mail, account number, account id, transaction id or
    /// `endToEndId`.
    pub query: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffDriver {
    pub account_id: Uuid,
    pub name: String,
    pub cpf_masked: String,
    pub phone_masked: String,
    pub email_masked: String,
    pub city: String,
    pub uf: String,
    pub status: AccountStatus,
    pub kyc_status: KycStatus,
    pub created_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffDriverDetail {
    #[serde(flatten)]
    pub summary: StaffDriver,
    pub birth_date: Date,
    pub age: i16,
    pub branch: String,
    pub number: String,
    pub balance_cents: Cents,
    pub held_cents: Cents,
    pub receivable_cents: Cents,
    pub pin_locked_until: Option<jiff::Timestamp>,
    pub is_pin_recovery_required: bool,
    /// To the hour. Null when no phone is signed in.
    pub session_last_used_at: Option<Timestamp>,
    /// Newest first, cancelled ones included, with no delivery address.
    pub cards: Vec<Card>,
    /// Up to 30: those that hold money, then the others, each newest first.
    pub card_authorisations: Vec<CardAuthorisation>,
}

#[derive(Serialize, ToSchema)]
pub struct RevealedPersonalData {
    pub cpf: String,
    pub phone: String,
    pub email: String,
    pub address: Address,
}

#[derive(Deserialize, ToSchema)]
pub struct StaffContactChange {
    /// The new mobile number or e-mail address, as typed.
    pub contact: String,
    pub reason: String,
}

#[derive(Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum TimelineEntryKind {
    Transaction,
    IdentityReview,
    Ticket,
    StaffAction,
    /// A security notice, such as a sign-in or a PIN change.
    Notification,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimelineEntry {
    /// The id of the record that `kind` names.
    pub id: Uuid,
    pub kind: TimelineEntryKind,
    /// The transaction's type, the review's or ticket's kind, or the audit action.
    #[serde(rename = "type")]
    pub entry_type: Option<String>,
    pub status: Option<String>,
    /// The counterparty, protocol number, staff member or notification title.
    pub name: Option<String>,
    /// The description, reason or notification body.
    pub text: Option<String>,
    /// Negative for a debit.
    pub amount_cents: Option<Cents>,
    pub created_at: Timestamp,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ReviewFilter {
    pub account_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IdentityReviewSummary {
    pub id: Uuid,
    pub account_id: Uuid,
    pub kind: ReviewKind,
    pub name: String,
    /// Null until the identity check has a result, and for a PIN recovery.
    pub flags: Option<Vec<IdentityFlag>>,
    pub created_at: Timestamp,
}

#[derive(Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ReviewPhoto {
    Selfie,
    /// In a PIN recovery, the selfie with which the account was opened.
    ApplicationSelfie,
    Document,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IdentityReview {
    pub id: Uuid,
    pub kind: ReviewKind,
    pub status: ReviewStatus,
    pub flags: Option<Vec<IdentityFlag>>,
    pub rejection_reason: Option<String>,
    /// Counts the account's reviews of this kind, from 1.
    pub attempt_number: i64,
    pub photos: Vec<ReviewPhoto>,
    pub driver: StaffDriverDetail,
    pub created_at: jiff::Timestamp,
}
