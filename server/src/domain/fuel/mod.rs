pub mod economy;
pub mod location;
pub mod order;
pub mod pricing;
pub mod search;
pub mod volume;
