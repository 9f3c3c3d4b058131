mod amounts;
pub mod execution;
pub mod lookups;
mod notices;
pub mod payments;
pub mod schedules;
