use jiff::civil::Date;
use jiff::{Span, Timestamp, ToSpan};

use crate::domain::time::{get_brasilia_date, get_brasilia_instant};

const CHART_MONTH_COUNT: i32 = 6;

/// Consecutive Brasília days, from `start_time` up to but excluding `end_time`.
#[derive(Clone, Copy, Debug)]
pub struct Period {
    pub first_day: Date,
    pub start_time: Timestamp,
    pub end_time: Timestamp,
}

impl Period {
    pub fn new(first_day: Date, length: Span) -> Self {
        Self {
            first_day,
            start_time: get_brasilia_instant(first_day, 0),
            end_time: get_brasilia_instant(first_day.saturating_add(length), 0),
        }
    }

    /// Returns the calendar month that contains `instant`.
    pub fn from_month_of(instant: Timestamp) -> Self {
        Self::new(get_brasilia_date(instant).first_of_month(), 1.month())
    }

    pub fn contains_instant(&self, instant: Timestamp) -> bool {
        (self.start_time..self.end_time).contains(&instant)
    }

    pub fn split_into_days(&self) -> Vec<Self> {
        let days = self.first_day.series(1.day()).map(|day| Self::new(day, 1.day()));
        days.take_while(|day| day.start_time < self.end_time).collect()
    }

    /// Formats the first day's month as `2027-01`.
    pub fn format_month(&self) -> String {
        self.first_day.strftime("%Y-%m").to_string()
    }
}

/// Returns the months that a chart shows, oldest first, ending with the month of `current_time`.
pub fn list_chart_months(current_time: Timestamp) -> Vec<Period> {
    let first_day = Period::from_month_of(current_time).first_day;
    let offsets = (0..CHART_MONTH_COUNT).rev();
    offsets.map(|offset| Period::new(first_day - offset.months(), 1.month())).collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn month_follows_brasilia_time() {
        let month = Period::from_month_of("2027-02-01T02:59:59Z".parse().unwrap());
        assert_eq!(month.format_month(), "2027-01");
    }

    #[test]
    fn chart_starts_five_months_before_current_month() {
        let months = list_chart_months("2027-01-31T15:00:00Z".parse().unwrap());
        assert_eq!(months[0].format_month(), "2026-08");
    }
}
