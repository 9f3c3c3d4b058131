use serde::{Deserialize, Serialize};
use serde_json::Value;
use utoipa::ToSchema;
use uuid::Uuid;

/// What became of an idempotency key.
#[derive(Debug, Serialize, ToSchema)]
#[serde(tag = "state", rename_all = "snake_case")]
pub enum KeyResolution {
    /// The request ran, and was accepted or refused.
    #[serde(rename_all = "camelCase")]
    Completed { response_status: i32, response_body: Value },
    /// The request did not run, and now never will.
    Voided,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PaymentStatus {
    Pending,
    Completed,
    Rejected,
}

#[derive(Debug, Deserialize, ToSchema)]
pub struct PaymentResult {
    pub status: PaymentStatus,
    /// The cause of a rejection, in Portuguese. The driver reads it.
    pub reason: Option<String>,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentResultEvent {
    pub payment_id: Uuid,
    #[serde(flatten)]
    pub result: PaymentResult,
}
