pub mod export;
pub mod page;
pub mod receipt;
