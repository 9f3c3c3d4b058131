pub mod members;
pub mod sign_in_attempts;
