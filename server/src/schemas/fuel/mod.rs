pub mod cashback;
pub mod economy;
pub mod locations;
pub mod orders;
pub mod payouts;
pub mod reservations;
pub mod stations;
