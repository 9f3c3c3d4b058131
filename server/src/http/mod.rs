//! Extractors and middleware that the routes share.

mod body_limit;
pub mod client_address;
pub mod connections;
pub mod csv;
pub mod driver_auth;
pub mod extract;
pub mod middleware;
pub mod payment_request;
pub mod photo_form;
pub mod problem;
pub mod rate_limit;
pub mod staff_auth;
pub mod station_auth;
pub mod webhook_auth;
