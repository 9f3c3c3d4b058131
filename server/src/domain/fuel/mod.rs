pub mod economy;
pub mod location;
pub mod order;
pub mod period;
pub mod pricing;
pub mod search;
pub mod volume;
