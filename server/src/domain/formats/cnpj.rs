use serde::Serialize;
use utoipa::ToSchema;

use super::check_digit::{has_valid_check_digits, is_repeated_digit};
use super::error::FormatError;
use super::text::normalise_identifier;

const CNPJ_LENGTH: usize = 14;
const MAX_WEIGHT: u32 = 9;

/// A company's taxpayer number: 12 digits or uppercase letters, then 2 check digits.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Serialize, ToSchema, sqlx::Type)]
#[sqlx(transparent)]
pub struct Cnpj(String);

impl Cnpj {
    pub fn parse(input: &str) -> Result<Self, CnpjError> {
        let cnpj = normalise_identifier(input);
        if cnpj.is_empty() {
            return Err(CnpjError::EmptyInput);
        }
        if !cnpj.bytes().all(|byte| byte.is_ascii_alphanumeric()) {
            return Err(CnpjError::InvalidCharacter);
        }
        if cnpj.len() != CNPJ_LENGTH {
            return Err(CnpjError::InvalidLength(cnpj.len()));
        }
        if is_repeated_digit(&cnpj) {
            return Err(CnpjError::RepeatedDigits);
        }
        if !has_valid_check_digits(&cnpj, MAX_WEIGHT) {
            return Err(CnpjError::InvalidCheckDigit);
        }
        Ok(Self(cnpj))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }

    /// Formats as `12.ABC.345/01DE-35`.
    pub fn format_display(&self) -> String {
        let cnpj = &self.0;
        let root = format!("{}.{}.{}", &cnpj[..2], &cnpj[2..5], &cnpj[5..8]);
        format!("{root}/{}-{}", &cnpj[8..12], &cnpj[12..])
    }

    /// A CNPJ is public, so the PIX rules show all of it where they mask a CPF.
    pub fn format_masked(&self) -> String {
        self.format_display()
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum CnpjError {
    #[error("CNPJ is empty")]
    EmptyInput,
    #[error("CNPJ contains a character that is not an ASCII letter, a digit or a separator")]
    InvalidCharacter,
    #[error("CNPJ has {0} characters, expected {CNPJ_LENGTH}")]
    InvalidLength(usize),
    #[error("CNPJ consists of one repeated digit")]
    RepeatedDigits,
    #[error("CNPJ check digits do not match")]
    InvalidCheckDigit,
}

impl FormatError for CnpjError {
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
            Self::EmptyInput => "Informe o CNPJ.",
            Self::InvalidCharacter => "CNPJ inválido. Use apenas números e letras sem acento.",
            Self::InvalidLength(_) => "CNPJ inválido. Digite os 14 caracteres.",
            Self::RepeatedDigits | Self::InvalidCheckDigit => {
                "CNPJ inválido. Confira os números e as letras."
            }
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
        assert_vectors("cnpj.json", |case| {
            Cnpj::parse(&case.input)
                .map(|cnpj| json!({ "cnpj": cnpj, "formatted": cnpj.format_display() }))
        });
    }
}
