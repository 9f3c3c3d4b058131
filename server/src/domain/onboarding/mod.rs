//! Rules for the data that opens an account.

pub mod birth_date;
pub mod photo;
pub mod pin_policy;
pub mod postal_codes;
