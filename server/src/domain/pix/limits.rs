use jiff::{SignedDuration, Timestamp};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::domain::cents::Cents;
use crate::domain::formats::calendar::{get_night_period_start, is_night_period};
use crate::domain::time::{get_brasilia_date, get_brasilia_instant};

pub const MAX_LIMIT: Cents = Cents(10_000_000);
const INCREASE_DELAY: SignedDuration = SignedDuration::from_hours(24);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "pix_limit_period", rename_all = "snake_case")]
pub enum LimitPeriod {
    /// A calendar day in Brasília, for every recipient.
    Daily,
    /// 20:00 to 06:00 in Brasília, for individuals.
    Night,
}

impl LimitPeriod {
    pub fn get_default_limit(self) -> Cents {
        match self {
            Self::Daily => Cents(500_000),
            Self::Night => Cents(100_000),
        }
    }

    pub fn is_in_force(self, current_time: Timestamp) -> bool {
        self == Self::Daily || is_night_period(current_time)
    }

    /// Returns the start of the current period, or of the next one if none is running.
    pub fn get_start(self, current_time: Timestamp) -> Timestamp {
        match self {
            Self::Daily => get_brasilia_instant(get_brasilia_date(current_time), 0),
            Self::Night => get_night_period_start(current_time),
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LimitIncrease {
    pub limit_cents: Cents,
    pub effective_at: Timestamp,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct LimitSetting {
    pub limit: Cents,
    pub increase: Option<LimitIncrease>,
}

impl LimitSetting {
    pub fn new(limit: Cents) -> Self {
        Self { limit, increase: None }
    }

    pub fn apply_due_increase(self, current_time: Timestamp) -> Self {
        let due_increase = self.increase.filter(|increase| increase.effective_at <= current_time);
        due_increase.map_or(self, |increase| Self::new(increase.limit_cents))
    }

    /// A request replaces the pending increase, except that repeating it keeps its time.
    pub fn request_limit(self, requested: Cents, current_time: Timestamp) -> Self {
        let Self { limit, increase } = self.apply_due_increase(current_time);
        if requested <= limit {
            return Self::new(requested);
        }
        let new_increase =
            LimitIncrease { limit_cents: requested, effective_at: current_time + INCREASE_DELAY };
        let same_increase = increase.filter(|increase| increase.limit_cents == requested);
        Self { limit, increase: same_increase.or(Some(new_increase)) }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_time(brasilia_time: &str) -> Timestamp {
        format!("{brasilia_time}-03:00").parse().unwrap()
    }

    #[test]
    fn night_before_six_started_on_the_previous_day() {
        let start = LimitPeriod::Night.get_start(parse_time("2027-01-09T05:59:59"));

        assert_eq!(start, parse_time("2027-01-08T20:00"));
    }

    #[test]
    fn next_night_is_returned_from_six() {
        let start = LimitPeriod::Night.get_start(parse_time("2027-01-09T06:00"));

        assert_eq!(start, parse_time("2027-01-09T20:00"));
    }

    #[test]
    fn repeated_increase_keeps_its_time() {
        let setting =
            LimitSetting::new(Cents(100)).request_limit(Cents(200), parse_time("2027-01-08T10:00"));

        assert_eq!(setting.request_limit(Cents(200), parse_time("2027-01-08T22:00")), setting);
    }

    #[test]
    fn different_increase_restarts_the_delay() {
        let setting = LimitSetting::new(Cents(100))
            .request_limit(Cents(200), parse_time("2027-01-08T10:00"))
            .request_limit(Cents(300), parse_time("2027-01-09T09:00"));

        assert_eq!(setting.increase.unwrap().effective_at, parse_time("2027-01-10T09:00"));
    }

    #[test]
    fn reduction_from_a_due_increase_is_immediate() {
        let setting = LimitSetting::new(Cents(100))
            .request_limit(Cents(300), parse_time("2027-01-08T10:00"))
            .request_limit(Cents(200), parse_time("2027-01-09T10:00"));

        assert_eq!(setting, LimitSetting::new(Cents(200)));
    }
}
