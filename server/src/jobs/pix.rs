use super::Job;
use crate::services::pix::keys::deregister_due_keys;
use crate::services::pix::lookups::delete_expired_lookups;

pub const JOBS: &[Job] = &[
    Job { name: "deregister_pix_keys", run_batch: |state| Box::pin(deregister_due_keys(state)) },
    Job {
        name: "delete_expired_pix_lookups",
        run_batch: |state| Box::pin(delete_expired_lookups(state)),
    },
];
