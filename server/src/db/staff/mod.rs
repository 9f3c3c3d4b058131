pub mod members;
pub mod queue_counts;
pub mod reconciliation;
pub mod sign_in_attempts;
