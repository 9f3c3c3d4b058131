use std::sync::LazyLock;

use regex::Regex;

use super::CellResult;
use crate::domain::formats::amount::{AmountError, parse_amount};
use crate::domain::formats::error::FormatError;
use crate::domain::formats::text::compile_pattern;
use crate::domain::fuel::pricing::{CASHBACK_RATE_RANGE, PRICE_RANGE};

const INVALID_KM: &str = "Km inválido. Use só o número, como 118.";
const AMBIGUOUS_KM: &str = "Escreva o km inteiro e sem separador de milhar, como 1234.";
const PRICE_OUT_OF_RANGE: &str = "O preço do litro vai de R$ 1,00 a R$ 50,00.";
const INVALID_CASHBACK_RATE: &str =
    "O cashback vai de 0 a 10 centavos por litro. Use 8 ou R$ 0,08.";

static KM_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"^(?i-u:km[ .:]*)?([0-9][0-9.,+ ]*?) ?(?i-u:km)?$"));
/// A number of thousands or, with the other decimal separator, a number with three decimals.
static GROUPED_KM_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"^[1-5][.,][0-9]{3}(?:[.,][0-9]+)?$"));
/// Zeros after the second decimal, and a unit such as `/L`.
static AMOUNT_SUFFIX: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"(?:(,[0-9]{2})0+)?(?i-u: ?/ ?l(?:itro)?)?$"));
static CENTAVOS_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"(?i)^([0-9]+)(?:[.,]0+)?(?: ?centavos?)?$"));

/// Returns the whole kilometre of `118`, `km 118,5` or `118+500`.
pub fn parse_highway_km(cell: &str, has_decimal_comma: bool) -> CellResult<i32> {
    let mut number = KM_PATTERN.captures(cell).ok_or(INVALID_KM)?[1].replace(' ', "");
    if GROUPED_KM_PATTERN.is_match(&number) {
        if !has_decimal_comma {
            return Err(AMBIGUOUS_KM);
        }
        number = number.replace('.', "");
    }
    let km: f64 = number.replace([',', '+'], ".").parse().map_err(|_| INVALID_KM)?;
    Ok(km as i32)
}

/// Parses the price of a litre in reais, and returns centavos.
pub fn parse_price(cell: &str) -> CellResult<i64> {
    let price = parse_amount(&normalise_amount(cell)).map_err(|error| error.title())?;
    PRICE_RANGE.contains(&price).then_some(price.0).ok_or(PRICE_OUT_OF_RANGE)
}

/// A whole number is in centavos and a fraction is in reais. Their valid ranges do not overlap.
pub fn parse_cashback_rate(cell: &str) -> CellResult<i64> {
    let rate = match CENTAVOS_PATTERN.captures(cell) {
        Some(captures) => captures[1].parse().ok(),
        None => match parse_amount(&normalise_amount(cell)) {
            Err(AmountError::Zero) => Some(0),
            result => result.ok().map(|amount| amount.0),
        },
    };
    rate.filter(|rate| CASHBACK_RATE_RANGE.contains(rate)).ok_or(INVALID_CASHBACK_RATE)
}

/// An amount for one litre has no thousands, so a point is its decimal separator.
fn normalise_amount(cell: &str) -> String {
    AMOUNT_SUFFIX.replace(&cell.replace('.', ","), "${1}").into_owned()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn km_forms_give_whole_kilometre() {
        for cell in ["118", "118.0", "KM 118,5", "km: 118", "118 km", "118+500", "118.500"] {
            assert_eq!(parse_highway_km(cell, false), Ok(118), "{cell}");
        }
    }

    #[test]
    fn km_point_separates_thousands_beside_decimal_commas() {
        assert_eq!(parse_highway_km("1.234", true), Ok(1234));
        assert_eq!(parse_highway_km("1,234", true), Ok(1));
    }

    #[test]
    fn km_with_three_decimals_is_ambiguous_beside_decimal_points() {
        assert_eq!(parse_highway_km("1.234", false), Err(AMBIGUOUS_KM));
    }

    #[test]
    fn price_forms_give_same_centavos() {
        for cell in ["6,19", "6.19", "R$ 6,19", "6.190", "6,1900", "R$ 6,19/L"] {
            assert_eq!(parse_price(cell), Ok(619), "{cell}");
        }
    }

    #[test]
    fn third_decimal_of_price_is_not_rounded() {
        assert_eq!(parse_price("6.199"), Err("Use no máximo dois números depois da vírgula."));
    }

    #[test]
    fn price_in_centavos_is_out_of_range() {
        assert_eq!(parse_price("619"), Err(PRICE_OUT_OF_RANGE));
    }

    #[test]
    fn cashback_in_centavos_or_reais_gives_same_rate() {
        for cell in ["10", "10.0", "10 centavos", "0,1", "0.10", "R$ 0,10"] {
            assert_eq!(parse_cashback_rate(cell), Ok(10), "{cell}");
        }
    }

    #[test]
    fn zero_reais_is_valid_cashback() {
        assert_eq!(parse_cashback_rate("R$ 0,00"), Ok(0));
    }

    #[test]
    fn cashback_outside_range_is_refused() {
        for cell in ["11", "-1", "0,11", "R$ 5,00", "7,5", "5%"] {
            assert_eq!(parse_cashback_rate(cell), Err(INVALID_CASHBACK_RATE), "{cell}");
        }
    }
}
