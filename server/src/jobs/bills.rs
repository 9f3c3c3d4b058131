use super::Job;
use crate::services::bills::execution::execute_scheduled_bills;
use crate::services::bills::lookups::delete_expired_lookups;

pub const JOBS: &[Job] = &[
    Job {
        name: "execute_scheduled_bills",
        run_batch: |state| Box::pin(execute_scheduled_bills(state)),
    },
    Job {
        name: "delete_expired_bill_lookups",
        run_batch: |state| Box::pin(delete_expired_lookups(state)),
    },
];
