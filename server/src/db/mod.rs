//! SQL, in compile-time checked queries.

pub mod accounts;
pub mod adjustments;
pub mod audit;
pub mod bills;
pub mod cards;
pub mod connection;
pub mod fuel;
pub mod home;
pub mod idempotency_keys;
pub mod imports;
pub mod ledger;
pub mod ledger_check;
pub mod notifications;
pub mod outgoing_payments;
pub mod pins;
pub mod pix;
pub mod sessions;
pub mod staff;
pub mod statement;
pub mod tickets;
pub mod transactions;
pub mod webhook_decisions;

/// The number of due rows that a job takes at a time.
const BATCH_SIZE: i64 = 50;
/// The number of expired rows that a job deletes at a time.
const DELETION_BATCH_SIZE: i64 = 1_000;
