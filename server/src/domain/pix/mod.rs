pub mod bank_account;
pub mod limits;
pub mod lookup_bucket;
pub mod refund;
