mod closure;
mod notifications;
mod onboarding;
mod photos;
mod profile;
mod push;
mod sign_in;
mod verification_codes;
