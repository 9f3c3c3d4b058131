//! Time arithmetic. Brasília time decides every calendar day.

use std::sync::LazyLock;

use jiff::civil::Date;
use jiff::tz::TimeZone;
use jiff::{Timestamp, Zoned};

static BRASILIA: LazyLock<TimeZone> = LazyLock::new(|| {
    TimeZone::get("America/Sao_Paulo").expect("the time zone database is bundled")
});

pub fn to_brasilia_time(instant: Timestamp) -> Zoned {
    instant.to_zoned(BRASILIA.clone())
}

pub fn get_brasilia_date(instant: Timestamp) -> Date {
    to_brasilia_time(instant).date()
}

/// Returns the instant of `hour` o'clock on `date`, saturating at the end of year 9999.
pub fn get_brasilia_instant(date: Date, hour: i8) -> Timestamp {
    BRASILIA.to_timestamp(date.at(hour, 0, 0, 0)).unwrap_or(Timestamp::MAX)
}

/// Rounds up, so that a retry after that many seconds is not early. A past `end_time` gives 0.
pub fn count_seconds_until(end_time: Timestamp, current_time: Timestamp) -> u32 {
    current_time.duration_until(end_time).as_secs_f64().ceil() as u32
}
