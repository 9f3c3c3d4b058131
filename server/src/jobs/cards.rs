use super::Job;
use crate::services::cards::holds::expire_card_holds;
use crate::services::cards::outbox::sync_due_cards;

pub const JOBS: &[Job] = &[
    Job { name: "expire_card_holds", run_batch: |state| Box::pin(expire_card_holds(state)) },
    Job { name: "sync_due_cards", run_batch: |state| Box::pin(sync_due_cards(state)) },
];
