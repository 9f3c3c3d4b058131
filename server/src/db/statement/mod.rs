pub mod page;
pub mod postings;
pub mod receipts;
