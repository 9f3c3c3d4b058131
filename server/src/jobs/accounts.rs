use super::Job;
use crate::services::accounts::identity_checks::retry_identity_checks;
use crate::services::accounts::push::push_pending_notifications;
use crate::services::accounts::verification_codes::delete_expired_codes;
use crate::services::sessions::delete_idle_sessions;

pub const JOBS: &[Job] = &[
    Job {
        name: "push_pending_notifications",
        run_batch: |state| Box::pin(push_pending_notifications(state)),
    },
    Job {
        name: "retry_identity_checks",
        run_batch: |state| Box::pin(retry_identity_checks(state)),
    },
    Job { name: "delete_expired_codes", run_batch: |state| Box::pin(delete_expired_codes(state)) },
    Job { name: "delete_idle_sessions", run_batch: |state| Box::pin(delete_idle_sessions(state)) },
];
