//! The dates of a bill: when a payment clears, and when a schedule may and does run.

use jiff::civil::{Date, Time, Weekday};
use jiff::{Timestamp, ToSpan};

use super::formats::boleto::Boleto;
use super::formats::calendar::{get_execution_date, is_clearing_day};
use super::time::{get_brasilia_instant, to_brasilia_time};

pub const FIRST_ATTEMPT_HOUR: i8 = 7;
pub const LAST_ATTEMPT_HOUR: i8 = 18;
const MAX_SCHEDULE_YEARS: i16 = 2;
/// Municipalities, government bodies and traffic fines.
const TAX_SEGMENTS: [u8; 3] = [1, 5, 7];

/// Returns the day on which a payment made at `payment_time` clears.
pub fn get_clearing_date(payment_time: Timestamp, cutoff_time: Time) -> Date {
    let local_time = to_brasilia_time(payment_time);
    let delay_days = i32::from(local_time.time() > cutoff_time);
    get_execution_date(local_time.date().saturating_add(delay_days.days()))
}

/// Returns the last day on which a payment clears without a fine. A due date without clearing
/// extends to the next clearing day, except for a tax, which may have to be paid earlier.
pub fn get_payment_deadline(boleto: &Boleto, due_date: Date) -> Date {
    let is_tax = boleto.get_segment().is_some_and(|segment| TAX_SEGMENTS.contains(&segment));
    if is_tax { due_date } else { get_execution_date(due_date) }
}

/// Returns the last clearing day for which a bill can be scheduled. It may precede `today`.
pub fn get_last_schedule_date(today: Date, payment_deadline: Option<Date>) -> Date {
    let max_date = today.saturating_add(MAX_SCHEDULE_YEARS.years());
    let last_date = payment_deadline.map_or(max_date, |deadline| deadline.min(max_date));
    last_date.series(-1.day()).find(|day| is_clearing_day(*day)).unwrap_or(Date::MIN)
}

/// Returns the days from Monday to Friday without clearing, `first_date` through `last_date`.
pub fn list_holidays(first_date: Date, last_date: Date) -> Vec<Date> {
    let days = first_date.series(1.day()).take_while(|day| *day <= last_date);
    days.filter(|day| !matches!(day.weekday(), Weekday::Saturday | Weekday::Sunday))
        .filter(|day| !is_clearing_day(*day))
        .collect()
}

/// Returns the first hourly attempt on `execution_date` after `current_time`, if one is left.
pub fn get_next_attempt_time(execution_date: Date, current_time: Timestamp) -> Option<Timestamp> {
    (FIRST_ATTEMPT_HOUR..=LAST_ATTEMPT_HOUR)
        .map(|hour| get_brasilia_instant(execution_date, hour))
        .find(|attempt_time| *attempt_time > current_time)
}

#[cfg(test)]
mod tests {
    use jiff::civil::{date, time};

    use super::*;

    const CUTOFF_TIME: Time = time(13, 30, 0, 0);
    const ELECTRICITY_BARCODE: &str = "83650000001873467455965059240731307493287030";
    const TRAFFIC_FINE_BARCODE: &str = "87800000001952388178570955003994871750103965";

    #[test]
    fn payment_at_cutoff_clears_on_the_same_day() {
        let payment_time = "2027-01-08T13:30-03:00".parse().unwrap();

        assert_eq!(get_clearing_date(payment_time, CUTOFF_TIME), date(2027, 1, 8));
    }

    #[test]
    fn payment_after_friday_cutoff_clears_on_monday() {
        let payment_time = "2027-01-08T13:31-03:00".parse().unwrap();

        assert_eq!(get_clearing_date(payment_time, CUTOFF_TIME), date(2027, 1, 11));
    }

    #[test]
    fn utility_bill_due_on_saturday_is_payable_on_monday() {
        let boleto = Boleto::parse(ELECTRICITY_BARCODE).unwrap();

        assert_eq!(get_payment_deadline(&boleto, date(2027, 1, 9)), date(2027, 1, 11));
    }

    #[test]
    fn traffic_fine_due_on_sunday_is_schedulable_until_friday() {
        let boleto = Boleto::parse(TRAFFIC_FINE_BARCODE).unwrap();
        let deadline = get_payment_deadline(&boleto, date(2027, 1, 17));

        assert_eq!(get_last_schedule_date(date(2027, 1, 8), Some(deadline)), date(2027, 1, 15));
    }

    #[test]
    fn holidays_include_year_end_closure_and_omit_weekends() {
        assert_eq!(list_holidays(date(2027, 12, 20), date(2028, 1, 3)), [date(2027, 12, 31)]);
    }
}
