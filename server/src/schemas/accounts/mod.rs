pub mod address;
pub mod identity;
pub mod onboarding;
pub mod profile;
pub mod sign_in;
pub mod staff;
pub mod terms;
