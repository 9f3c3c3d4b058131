use serde::Serialize;
use utoipa::ToSchema;

use super::check_digit::{has_valid_check_digits, is_repeated_digit};
use super::error::FormatError;
use super::text::{has_only_digits, normalise_identifier};

pub(super) const CPF_LENGTH: usize = 11;
const MAX_WEIGHT: u32 = 11;

/// An individual's taxpayer number: 11 digits without punctuation.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Serialize, ToSchema, sqlx::Type)]
#[sqlx(transparent)]
pub struct Cpf(String);

impl Cpf {
    pub fn parse(input: &str) -> Result<Self, CpfError> {
        let digits = normalise_identifier(input);
        if digits.is_empty() {
            return Err(CpfError::EmptyInput);
        }
        if !has_only_digits(&digits) {
            return Err(CpfError::InvalidCharacter);
        }
        if digits.len() != CPF_LENGTH {
            return Err(CpfError::InvalidLength(digits.len()));
        }
        if is_repeated_digit(&digits) {
            return Err(CpfError::RepeatedDigits);
        }
        if !has_valid_check_digits(&digits, MAX_WEIGHT) {
            return Err(CpfError::InvalidCheckDigit);
        }
        Ok(Self(digits))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }

    /// Formats as `020.596.505-93`.
    pub fn format_display(&self) -> String {
        let cpf = &self.0;
        format!("{}.{}.{}-{}", &cpf[..3], &cpf[3..6], &cpf[6..9], &cpf[9..])
    }

    /// Formats as `***.596.505-**`.
    pub fn format_masked(&self) -> String {
        format!("***.{}.{}-**", &self.0[3..6], &self.0[6..9])
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum CpfError {
    #[error("CPF is empty")]
    EmptyInput,
    #[error("CPF contains a character that is not a digit or a separator")]
    InvalidCharacter,
    #[error("CPF has {0} digits, expected {CPF_LENGTH}")]
    InvalidLength(usize),
    #[error("CPF consists of one repeated digit")]
    RepeatedDigits,
    #[error("CPF check digits do not match")]
    InvalidCheckDigit,
}

impl FormatError for CpfError {
    fn code(&self) -> &'static str {
        match self {
            Self::EmptyInput => "empty_input",
            Self::InvalidCharacter => "invalid_character",
            Self::InvalidLength(_) => "invalid_length",
            Self::RepeatedDigits => "repeated_digits",
            Self::InvalidCheckDigit => "invalid_check_digit",
        }
    }

    fn title(&self) -> &'static str {
        match self {
            Self::EmptyInput => "Informe o CPF.",
            Self::InvalidCharacter => "CPF inválido. Use apenas números.",
            Self::InvalidLength(_) => "CPF inválido. Digite os 11 números.",
            Self::RepeatedDigits | Self::InvalidCheckDigit => "CPF inválido. Confira os números.",
        }
    }
}

#[cfg(test)]
mod tests {
    use serde_json::json;

    use super::*;
    use crate::domain::formats::test_support::assert_vectors;

    #[test]
    fn parsing_matches_vectors() {
        assert_vectors("cpf.json", |case| {
            Cpf::parse(&case.input).map(|cpf| {
                json!({
                    "cpf": cpf,
                    "formatted": cpf.format_display(),
                    "masked": cpf.format_masked(),
                })
            })
        });
    }
}
