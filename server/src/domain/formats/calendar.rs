//! The national banking calendar. State and municipal holidays are not modelled.

use jiff::civil::{Date, Weekday, date};
use jiff::{Timestamp, ToSpan};

use crate::domain::time::{get_brasilia_instant, to_brasilia_time};

const NIGHT_START_HOUR: i8 = 20;
const NIGHT_END_HOUR: i8 = 6;

/// Carnival Monday and Tuesday, Good Friday and Corpus Christi, in days from Easter Sunday.
const EASTER_HOLIDAY_OFFSETS: [i32; 4] = [-48, -47, -2, 60];

pub fn is_business_day(day: Date) -> bool {
    let is_weekend = matches!(day.weekday(), Weekday::Saturday | Weekday::Sunday);
    !is_weekend && !is_fixed_holiday(day) && !is_easter_holiday(day)
}

/// Whether `day` is the last business day of its year, on which no bills clear.
pub fn is_year_end_closure(day: Date) -> bool {
    let mut days_descending = day.last_of_year().series(-1.day());
    days_descending.find(|candidate| is_business_day(*candidate)) == Some(day)
}

pub fn is_clearing_day(day: Date) -> bool {
    is_business_day(day) && !is_year_end_closure(day)
}

/// Returns the first clearing day on or after `day`. Saturates at [`Date::MAX`].
pub fn get_execution_date(day: Date) -> Date {
    day.series(1.day()).find(|candidate| is_clearing_day(*candidate)).unwrap_or(Date::MAX)
}

/// Whether `instant` is from 20:00:00 through 05:59:59 in Brasília.
pub fn is_night_period(instant: Timestamp) -> bool {
    get_night_period_start(instant) <= instant
}

/// Returns the start of the night period that contains `instant`, or of the next one during the day.
pub fn get_night_period_start(instant: Timestamp) -> Timestamp {
    let local_time = to_brasilia_time(instant);
    let elapsed_days = i32::from(local_time.hour() < NIGHT_END_HOUR);
    get_brasilia_instant(local_time.date().saturating_sub(elapsed_days.days()), NIGHT_START_HOUR)
}

fn is_fixed_holiday(day: Date) -> bool {
    match (day.month(), day.day()) {
        (1, 1) | (4, 21) | (5, 1) | (9, 7) | (10, 12) | (11, 2) | (11, 15) | (12, 25) => true,
        (11, 20) => day.year() >= 2024,
        _ => false,
    }
}

fn is_easter_holiday(day: Date) -> bool {
    let offset_days = (day - calculate_easter_sunday(day.year())).get_days();
    EASTER_HOLIDAY_OFFSETS.contains(&offset_days)
}

/// Returns the Sunday after the paschal full moon, by Lichtenberg's form of Gauss's algorithm.
fn calculate_easter_sunday(year: i16) -> Date {
    let century = year / 100;
    let lunar_correction = 15 + (3 * century + 3) / 4 - (8 * century + 13) / 25;
    let metonic_index = year % 19;
    let moon_offset_days = (19 * metonic_index + lunar_correction) % 30;
    let correction_days = (moon_offset_days + metonic_index / 11) / 29;
    let full_moon = date(year, 3, 21) + (moon_offset_days - correction_days).days();
    full_moon + (7 - full_moon.weekday().to_sunday_zero_offset()).days()
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use serde_json::{Value, json};

    use super::*;
    use crate::domain::formats::test_support::{create_seeded_config, load_vectors};
    use crate::domain::time::get_brasilia_date;

    fn evaluate_vector(input: &str) -> Value {
        let instant = input.parse::<Timestamp>().ok();
        let Some(day) = instant.map(get_brasilia_date).or(input.parse().ok()) else {
            return json!({ "error": "invalid_date" });
        };
        json!({
            "brasilia_date": day,
            "is_business_day": is_business_day(day),
            "is_year_end_closure": is_year_end_closure(day),
            "execution_date": get_execution_date(day),
            "is_night_period": instant.map(is_night_period),
        })
    }

    #[test]
    fn calendar_matches_vectors() {
        for case in load_vectors("business_days.json") {
            assert_eq!(evaluate_vector(&case.input), case.expected, "{}", case.name);
        }
    }

    #[test]
    fn night_period_start_is_constant_across_midnight() {
        let expected = "2027-01-12T20:00-03:00".parse().unwrap();

        for instant in ["2027-01-12T20:00-03:00", "2027-01-13T05:59:59-03:00"] {
            assert_eq!(get_night_period_start(instant.parse().unwrap()), expected);
        }
    }

    #[test]
    fn easter_matches_extreme_and_corrected_years() {
        for expected in [date(2038, 4, 25), date(2049, 4, 18), date(2076, 4, 19), date(2285, 3, 22)]
        {
            assert_eq!(calculate_easter_sunday(expected.year()), expected);
        }
    }

    #[test]
    fn execution_date_saturates_at_maximum_date() {
        assert_eq!(get_execution_date(Date::MAX), Date::MAX);
    }

    proptest! {
        #![proptest_config(create_seeded_config())]

        #[test]
        fn execution_date_is_within_a_week(year in -9999..9999_i16, day_index in 0..366_i32) {
            let day = date(year, 1, 1) + day_index.days();

            let delay_days = (get_execution_date(day) - day).get_days();

            prop_assert!((0..7).contains(&delay_days));
        }
    }
}
