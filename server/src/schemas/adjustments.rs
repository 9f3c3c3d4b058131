use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::domain::cents::Cents;
use crate::domain::ledger::Direction;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "adjustment_status", rename_all = "snake_case")]
pub enum AdjustmentStatus {
    Pending,
    Approved,
    Rejected,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewAdjustment {
    pub account_id: Uuid,
    pub ticket_id: Option<Uuid>,
    /// An ended order of the account. The posting then moves its station's payable.
    pub fuel_order_id: Option<Uuid>,
    pub direction: Direction,
    pub amount_cents: Cents,
    /// The driver reads it in the statement.
    pub description: String,
    /// Only staff read it.
    pub reason: String,
}

/// A manual credit or debit. It is posted when a second admin approves it.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Adjustment {
    pub id: Uuid,
    pub status: AdjustmentStatus,
    pub account_id: Uuid,
    pub driver_name: String,
    pub ticket_id: Option<Uuid>,
    pub fuel_order_id: Option<Uuid>,
    /// The station whose payable is the other side of the posting.
    pub station_id: Option<Uuid>,
    pub station_name: Option<String>,
    pub direction: Direction,
    pub amount_cents: Cents,
    pub description: String,
    pub reason: String,
    pub requester_id: Uuid,
    pub requester_name: String,
    pub reviewer_name: Option<String>,
    pub rejection_reason: Option<String>,
    pub transaction_id: Option<Uuid>,
    pub created_at: Timestamp,
    pub reviewed_at: Option<Timestamp>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct AdjustmentFilter {
    pub status: Option<AdjustmentStatus>,
    pub account_id: Option<Uuid>,
    pub ticket_id: Option<Uuid>,
}
