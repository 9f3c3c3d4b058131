use super::Job;
use crate::services::payments::outbox::retry_pending_payments;

pub const JOBS: &[Job] = &[Job {
    name: "retry_pending_payments",
    run_batch: |state| Box::pin(retry_pending_payments(state)),
}];
