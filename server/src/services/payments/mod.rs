pub mod idempotency;
pub mod outbox;
pub mod result;
