use derive_more::{Add, AddAssign, Display, From, Sum};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub const MILLILITRES_PER_LITRE: i64 = 1000;

/// A volume of fuel in thousandths of a litre.
#[derive(
    Clone,
    Copy,
    Debug,
    Default,
    Display,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Add,
    AddAssign,
    From,
    Sum,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
)]
#[sqlx(transparent)]
pub struct Millilitres(pub i64);

impl Millilitres {
    pub const MAX_FILL_UP: Self = Self(3_000_000);

    /// Formats a positive volume as a pump shows it: `412,380 L`.
    pub fn format_litres(self) -> String {
        format!("{},{:03} L", self.0 / MILLILITRES_PER_LITRE, self.0 % MILLILITRES_PER_LITRE)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn litres_format_has_three_decimals() {
        assert_eq!(Millilitres(120_050).format_litres(), "120,050 L");
    }
}
