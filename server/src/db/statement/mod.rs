pub mod fuel_details;
pub mod page;
pub mod postings;
pub mod receipts;
