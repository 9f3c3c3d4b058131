mod events;
mod http;
mod ledger;
mod process;
mod workers;
