//! Request and response types.

pub mod accounts;
pub mod adjustments;
pub mod audit;
pub mod bills;
pub mod cards;
pub mod field_errors;
pub mod fuel;
pub mod home;
pub mod imports;
pub mod ledger_check;
pub mod notifications;
pub mod pagination;
pub mod payments;
pub mod pix;
pub mod secret;
pub mod staff;
pub mod statement;
pub mod tickets;
pub mod transaction;
