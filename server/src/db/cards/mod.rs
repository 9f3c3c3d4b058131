pub mod authorisations;
pub mod lifecycle;
pub mod outbox;
pub mod receipts;
