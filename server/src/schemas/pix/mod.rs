pub mod destination;
pub mod incoming;
pub mod keys;
pub mod limits;
pub mod lookups;
pub mod transfers;
