//! Operations, a module for each feature.

pub mod accounts;
pub mod adjustments;
pub mod audit;
pub mod background;
pub mod bills;
pub mod cards;
pub mod fuel;
pub mod imports;
pub mod ledger;
pub mod notifications;
pub mod payments;
pub mod pins;
pub mod pix;
pub mod sessions;
pub mod staff;
pub mod statement;
pub mod text_input;
pub mod tickets;
pub mod unit_of_work;
