mod export;
mod fixtures;
mod listing;
mod public_page;
mod receipts;
mod search;
