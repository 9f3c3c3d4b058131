mod events;
mod http;
mod ledger;
mod logs;
mod metrics;
pub mod process;
mod security_headers;
mod trusted_proxies;
mod workers;
