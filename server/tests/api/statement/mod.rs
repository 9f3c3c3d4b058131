mod export;
mod fixtures;
mod fuel;
mod listing;
mod public_page;
mod receipts;
mod search;
