mod events;
mod http;
mod ledger;
pub mod process;
mod workers;
