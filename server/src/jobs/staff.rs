use super::Job;
use crate::services::staff::session::delete_expired_sign_ins;

pub const JOBS: &[Job] = &[Job {
    name: "delete_expired_sign_ins",
    run_batch: |state| Box::pin(delete_expired_sign_ins(state)),
}];
