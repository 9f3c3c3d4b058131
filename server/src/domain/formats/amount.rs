use std::sync::LazyLock;

use regex::Regex;

use super::error::FormatError;
use super::text::{compile_pattern, sanitise_labelled_text};
use crate::domain::cents::Cents;

static CURRENCY_AFFIXES: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"(?i)^r\$\s*|\s*(?:real|reais)$"));
static DECIMAL_COMMA_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"^([0-9]*|[1-9][0-9]{0,2}(?:[. ][0-9]{3})+)(?:,([0-9]*))?$"));
static DECIMAL_POINT_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"^([0-9]*)\.([0-9]{1,2})$"));

/// Parses a positive amount in reais, such as `R$ 1.234,56`, `200 reais` or `12.50`, without
/// rounding. A dot before three digits separates thousands.
pub fn parse_amount(input: &str) -> Result<Cents, AmountError> {
    let text = sanitise_labelled_text(input);
    if text.is_empty() {
        return Err(AmountError::EmptyInput);
    }
    let number = CURRENCY_AFFIXES.replace_all(&text, "");
    if number.starts_with('-') {
        return Err(AmountError::Negative);
    }
    let (reais, decimal_digits) = split_number(&number).ok_or(AmountError::InvalidFormat)?;
    if decimal_digits.len() > 2 {
        return Err(AmountError::TooManyDecimalDigits(decimal_digits.len()));
    }
    match convert_to_cents(&reais, decimal_digits) {
        Some(Cents::ZERO) => Err(AmountError::Zero),
        Some(amount) => Ok(amount),
        None => Err(AmountError::TooLarge),
    }
}

/// Splits `number` into its integer digits, without thousands separators, and its decimal digits.
fn split_number(number: &str) -> Option<(String, &str)> {
    let captures = DECIMAL_COMMA_PATTERN
        .captures(number)
        .or_else(|| DECIMAL_POINT_PATTERN.captures(number))?;
    let reais = captures[1].replace(['.', ' '], "");
    let decimal_digits = captures.get(2).map_or("", |group| group.as_str());
    (!reais.is_empty() || !decimal_digits.is_empty()).then_some((reais, decimal_digits))
}

/// Joins `reais` and at most two `decimal_digits`. Returns `None` above [`Cents::MAX_AMOUNT`].
pub(super) fn convert_to_cents(reais: &str, decimal_digits: &str) -> Option<Cents> {
    let amount = Cents(format!("{reais}{decimal_digits:0<2}").parse().ok()?);
    (amount <= Cents::MAX_AMOUNT).then_some(amount)
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum AmountError {
    #[error("amount is empty")]
    EmptyInput,
    #[error("amount is negative")]
    Negative,
    #[error("amount is not a decimal number in reais")]
    InvalidFormat,
    #[error("amount has {0} decimal digits, maximum 2")]
    TooManyDecimalDigits(usize),
    #[error("amount is zero")]
    Zero,
    #[error("amount exceeds {} cents", Cents::MAX_AMOUNT)]
    TooLarge,
}

impl FormatError for AmountError {
    fn code(&self) -> &'static str {
        match self {
            Self::EmptyInput => "empty_input",
            Self::Negative => "negative_amount",
            Self::InvalidFormat => "invalid_format",
            Self::TooManyDecimalDigits(_) => "too_many_decimal_digits",
            Self::Zero => "zero_amount",
            Self::TooLarge => "amount_too_large",
        }
    }

    fn title(&self) -> &'static str {
        match self {
            Self::EmptyInput => "Informe o valor.",
            Self::Negative | Self::Zero => "O valor precisa ser maior que zero.",
            Self::InvalidFormat => "Valor inválido. Use o formato 1.234,56.",
            Self::TooManyDecimalDigits(_) => "Use no máximo dois números depois da vírgula.",
            Self::TooLarge => "Este valor é alto demais.",
        }
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use serde_json::json;

    use super::*;
    use crate::domain::formats::test_support::{assert_vectors, create_seeded_config};

    #[test]
    fn parsing_matches_vectors() {
        assert_vectors("amounts.json", |case| {
            parse_amount(&case.input).map(|amount| json!({ "amount_cents": amount }))
        });
    }

    #[test]
    fn amount_above_i64_range_is_too_large() {
        assert_eq!(parse_amount(&"9".repeat(30)), Err(AmountError::TooLarge));
    }

    #[test]
    fn dot_after_zero_is_not_a_thousands_separator() {
        assert_eq!(parse_amount("0.500"), Err(AmountError::InvalidFormat));
    }

    #[test]
    fn currency_symbol_without_digits_is_invalid() {
        assert_eq!(parse_amount("R$ ,"), Err(AmountError::InvalidFormat));
    }

    proptest! {
        #![proptest_config(create_seeded_config())]

        #[test]
        fn formatted_amount_round_trips(cents in 1..=Cents::MAX_AMOUNT.0) {
            prop_assert_eq!(parse_amount(&Cents(cents).format_brl()), Ok(Cents(cents)));
        }
    }
}
