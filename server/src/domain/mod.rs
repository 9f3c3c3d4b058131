//! Pure types and rules.

pub mod account;
pub mod bills;
pub mod cards;
pub mod cents;
pub mod formats;
pub mod fuel;
pub mod imports;
pub mod ledger;
pub mod onboarding;
pub mod period;
pub mod pin_lock;
pub mod pix;
pub mod session;
pub mod staff;
pub mod statement;
pub mod time;
pub mod typed_number;
pub mod verification_code;
