use serde::Serialize;
use utoipa::ToSchema;

use super::check_digit::calculate_mod10_digit;
use super::error::FormatError;
use super::text::{has_only_digits, normalise_identifier};

const PUMP_CODE_LENGTH: usize = 8;
const FUEL_CODE_LENGTH: usize = 12;

/// The code printed on a pump: 7 digits and a Luhn check digit.
#[derive(Clone, Debug, PartialEq, Eq)]
pub struct PumpCode(String);

impl PumpCode {
    pub fn parse(input: &str) -> Result<Self, FuelCodeError> {
        let digits = parse_digits(input, PUMP_CODE_LENGTH)?;
        if !digits.ends_with(calculate_mod10_digit(&digits[..PUMP_CODE_LENGTH - 1])) {
            return Err(FuelCodeError::InvalidCheckDigit);
        }
        Ok(Self(digits))
    }

    /// Builds a code from the last 7 decimal digits of `number`.
    pub fn from_number(number: u64) -> Self {
        let digits = format!("{:07}", number % 10_000_000);
        Self(format!("{digits}{}", calculate_mod10_digit(&digits)))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}

/// The 12 digits that redeem a fuel reservation. It has no `Debug`, which keeps it out of logs.
#[derive(Serialize, ToSchema)]
pub struct FuelCode(String);

impl FuelCode {
    pub fn parse(input: &str) -> Result<Self, FuelCodeError> {
        parse_digits(input, FUEL_CODE_LENGTH).map(Self)
    }

    /// Builds a code from the last 12 decimal digits of the big-endian number in `bytes`.
    pub fn from_bytes(bytes: &[u8]) -> Self {
        const MODULUS: u64 = 1_000_000_000_000;
        let number =
            bytes.iter().fold(0, |number, byte| (number * 256 + u64::from(*byte)) % MODULUS);
        Self(format!("{number:012}"))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}

fn parse_digits(input: &str, expected_length: usize) -> Result<String, FuelCodeError> {
    let digits = normalise_identifier(input);
    if !has_only_digits(&digits) {
        return Err(FuelCodeError::InvalidCharacter);
    }
    if digits.len() != expected_length {
        return Err(FuelCodeError::InvalidLength { length: digits.len(), expected_length });
    }
    Ok(digits)
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum FuelCodeError {
    #[error("code contains a character that is not a digit or a separator")]
    InvalidCharacter,
    #[error("code has {length} digits, expected {expected_length}")]
    InvalidLength { length: usize, expected_length: usize },
    #[error("pump code check digit does not match")]
    InvalidCheckDigit,
}

impl FormatError for FuelCodeError {
    fn code(&self) -> &'static str {
        match self {
            Self::InvalidCharacter => "invalid_character",
            Self::InvalidLength { .. } => "invalid_length",
            Self::InvalidCheckDigit => "invalid_check_digit",
        }
    }

    fn title(&self) -> &'static str {
        match self {
            Self::InvalidCharacter => "Código inválido. Ele tem apenas números.",
            Self::InvalidLength { expected_length: PUMP_CODE_LENGTH, .. } => {
                "O código da bomba tem 8 números."
            }
            Self::InvalidLength { .. } => "O código para abastecer tem 12 números.",
            Self::InvalidCheckDigit => "Algum número está errado. Confira o código na bomba.",
        }
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::domain::formats::test_support::create_seeded_config;

    #[test]
    fn pump_code_accepts_separators() {
        assert_eq!(PumpCode::parse(" 1234-567 4\n").unwrap().as_str(), "12345674");
    }

    #[test]
    fn pump_code_with_mistyped_digit_is_rejected() {
        assert_eq!(PumpCode::parse("12845674"), Err(FuelCodeError::InvalidCheckDigit));
    }

    #[test]
    fn fuel_code_keeps_leading_zeros() {
        assert_eq!(FuelCode::from_bytes(&[1, 0]).as_str(), "000000000256");
    }

    proptest! {
        #![proptest_config(create_seeded_config())]

        #[test]
        fn generated_pump_code_parses(number: u64) {
            let code = PumpCode::from_number(number);
            prop_assert_eq!(PumpCode::parse(code.as_str()), Ok(code));
        }
    }
}
