use jiff::Timestamp;
use jiff::civil::Date;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::address::Address;
use super::terms::SupportContact;
use crate::domain::cents::Cents;
use crate::domain::formats::cpf::Cpf;
use crate::domain::formats::email::Email;
use crate::domain::formats::person_name::PersonName;
use crate::domain::formats::phone::Phone;
use crate::schemas::notifications::NotificationCategory;
use crate::schemas::secret::Secret;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Profile {
    pub name: PersonName,
    pub cpf: Cpf,
    pub birth_date: Date,
    pub phone: Phone,
    pub email: Email,
    pub address: Address,
    pub terms_version: String,
    pub muted_categories: Vec<NotificationCategory>,
    pub support: SupportContact,
    pub created_at: Timestamp,
}

#[derive(Deserialize, ToSchema)]
pub struct ContactChange {
    /// The new mobile number or e-mail address, verified in this session.
    pub contact: String,
    pub pin: Secret,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PinChange {
    pub pin: Secret,
    pub new_pin: Secret,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ClosureBlockerKind {
    Balance,
    Holds,
    PendingPayments,
    PendingCashback,
    Receivable,
    AccountBlocked,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClosureBlocker {
    pub kind: ClosureBlockerKind,
    pub amount_cents: Option<Cents>,
}

#[derive(Serialize, ToSchema)]
pub struct ClosureCheck {
    /// Empty when the account can be closed.
    pub blockers: Vec<ClosureBlocker>,
}
