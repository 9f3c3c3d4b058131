pub mod members;
pub mod queue_counts;
pub mod reconciliation;
pub mod report_period;
