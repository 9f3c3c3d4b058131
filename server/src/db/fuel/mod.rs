pub mod atms;
pub mod cashback;
pub mod economy;
pub mod orders;
pub mod payouts;
pub mod polls;
pub mod prices;
pub mod pumps;
pub mod reservations;
pub mod search;
pub mod staff_stations;
pub mod stations;
pub mod trucks;

use jiff_sqlx::{Timestamp, ToSqlx};

use crate::domain::period::Period;

/// Returns the start times and the end times of `periods`, as arrays for `unnest`.
fn unzip_periods(periods: &[Period]) -> (Vec<Timestamp>, Vec<Timestamp>) {
    periods.iter().map(|period| (period.start_time.to_sqlx(), period.end_time.to_sqlx())).unzip()
}
