pub mod labels;
pub mod period;
pub mod search;
