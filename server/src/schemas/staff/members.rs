use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::staff::StaffRole;
use crate::schemas::secret::Secret;

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffMember {
    pub id: Uuid,
    pub name: String,
    pub email: String,
    pub role: StaffRole,
    pub is_active: bool,
    /// True until the member replaces the password that an admin has seen.
    pub has_temporary_password: bool,
    pub last_signed_in_at: Option<Timestamp>,
    pub created_at: Timestamp,
}

#[derive(Deserialize, ToSchema)]
pub struct NewStaffMember {
    pub name: String,
    pub email: String,
    pub role: StaffRole,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IssuedStaffPassword {
    pub member: StaffMember,
    /// Returned only here. The admin gives it to the member.
    pub temporary_password: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffAccessChange {
    pub role: StaffRole,
    pub is_active: bool,
    pub reason: String,
}

#[derive(Deserialize, ToSchema)]
pub struct StaffCredentials {
    pub email: String,
    pub password: Secret,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffVerification {
    pub verification_code: Secret,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffPasswordChange {
    pub current_password: Secret,
    pub new_password: Secret,
}
