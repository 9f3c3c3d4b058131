use std::fmt;

use derive_more::{Add, AddAssign, Neg, Sub, SubAssign, Sum};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// An amount of money in centavos.
#[derive(
    Clone,
    Copy,
    Debug,
    Default,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Hash,
    Add,
    AddAssign,
    Sub,
    SubAssign,
    Neg,
    Sum,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
)]
#[sqlx(transparent)]
pub struct Cents(pub i64);

impl Cents {
    pub const ZERO: Self = Self(0);
    /// The largest amount of one operation. It keeps every sum far below `i64::MAX`.
    pub const MAX_AMOUNT: Self = Self(999_999_999_999);

    pub fn is_valid_amount(self) -> bool {
        self > Self::ZERO && self <= Self::MAX_AMOUNT
    }

    /// Formats the amount as drivers read it: `R$ 1.234,56`.
    pub fn format_brl(self) -> String {
        let sign = if self.0 < 0 { "-" } else { "" };
        let mut reais = (self.0.unsigned_abs() / 100).to_string();
        for index in (1..reais.len()).rev().skip(2).step_by(3) {
            reais.insert(index, '.');
        }
        format!("{sign}R$ {reais},{:02}", self.0.unsigned_abs() % 100)
    }

    /// Formats the amount with two decimals and no grouping: `1234,56` or `-0.05`.
    pub fn format_decimal(self, separator: char) -> String {
        let sign = if self.0 < 0 { "-" } else { "" };
        let magnitude = self.0.unsigned_abs();
        format!("{sign}{}{separator}{:02}", magnitude / 100, magnitude % 100)
    }
}

impl From<i64> for Cents {
    fn from(value: i64) -> Self {
        Self(value)
    }
}

impl fmt::Display for Cents {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.0.fmt(formatter)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn brl_format_groups_thousands() {
        assert_eq!(Cents(123_456_789).format_brl(), "R$ 1.234.567,89");
    }

    #[test]
    fn brl_format_has_no_separator_below_one_thousand() {
        assert_eq!(Cents(99_905).format_brl(), "R$ 999,05");
    }

    #[test]
    fn decimal_format_keeps_sign_below_one_real() {
        assert_eq!(Cents(-5).format_decimal('.'), "-0.05");
    }
}
