pub mod overview;
pub mod requests;
pub mod webhooks;
