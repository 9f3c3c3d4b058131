pub mod data_export;
pub mod drivers;
pub mod identity_reviews;
pub mod postal_codes;
pub mod push;
pub mod status;
pub mod verification_codes;
