use std::ops::Range;

use jiff::Timestamp;
use jiff::civil::{Date, date};

use crate::domain::time::get_brasilia_instant;

/// No transaction is outside these dates, and PostgreSQL accepts every instant between them.
const EARLIEST_DATE: Date = date(1970, 1, 1);
const LATEST_DATE: Date = date(9998, 12, 31);

/// Returns the instants from the start of `start_date` to the end of `end_date`, in Brasília.
pub fn get_period_range(start_date: Option<Date>, end_date: Option<Date>) -> Range<Timestamp> {
    get_day_start(start_date.unwrap_or(EARLIEST_DATE))..get_day_end(end_date.unwrap_or(LATEST_DATE))
}

/// Returns the first instant after `date`.
pub fn get_day_end(date: Date) -> Timestamp {
    get_day_start(date.tomorrow().unwrap_or(date))
}

fn get_day_start(date: Date) -> Timestamp {
    get_brasilia_instant(date.clamp(EARLIEST_DATE, LATEST_DATE), 0)
}
