pub mod holders;
pub mod incoming;
pub mod keys;
pub mod limits;
pub mod lookup_buckets;
pub mod lookups;
pub mod refunds;
pub mod transfers;
