//! Opening, signing in to, recovering, changing and closing a driver's account.

pub mod closure;
pub mod contacts;
pub mod data_export;
mod decisions;
mod duplicates;
pub mod identity_checks;
pub mod onboarding;
pub mod photos;
pub mod pin_change;
pub mod pin_recovery;
pub mod profile;
pub mod push;
pub mod resubmission;
pub mod sign_in;
pub mod staff_actions;
pub mod staff_reviews;
pub mod staff_views;
pub mod stolen_phone;
pub mod verification_codes;
