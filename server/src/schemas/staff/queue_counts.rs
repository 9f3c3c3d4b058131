use serde::Serialize;
use utoipa::ToSchema;

/// The work that is waiting for staff.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QueueCounts {
    /// Undecided applications and PIN recoveries.
    pub identity_review_count: i64,
    pub open_ticket_count: i64,
    pub pending_adjustment_count: i64,
}
