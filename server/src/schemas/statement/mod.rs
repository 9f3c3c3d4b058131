pub mod export;
pub mod fuel_details;
pub mod page;
pub mod receipt;
