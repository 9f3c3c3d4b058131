use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::schemas::secret::Secret;

#[derive(Deserialize, ToSchema)]
pub struct ContactCodeRequest {
    /// A mobile number or an e-mail address, as typed.
    pub contact: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ContactVerification {
    pub contact: String,
    pub verification_code: Secret,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SignInStep {
    Pin,
    Onboarding,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VerifiedSignIn {
    /// Valid only for `nextStep`, PIN recovery and the stolen-phone report.
    pub token: String,
    pub next_step: SignInStep,
}

#[derive(Deserialize, ToSchema)]
pub struct PinEntry {
    pub pin: Secret,
}

#[derive(Serialize, ToSchema)]
pub struct SessionToken {
    /// A bearer token with full access.
    pub token: String,
}
