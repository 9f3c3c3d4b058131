use std::sync::LazyLock;

use regex::Regex;
use serde::Serialize;
use utoipa::ToSchema;

use super::error::FormatError;
use super::text::{compile_pattern, has_only_digits, normalise_identifier};

static PLATE_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern("^[A-Z]{3}[0-9][A-Z0-9][0-9]{2}$"));

/// A licence plate in the old (`ABC1234`) or the Mercosul (`ABC1D23`) layout.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Serialize, ToSchema, sqlx::Type)]
#[sqlx(transparent)]
pub struct Plate(String);

impl Plate {
    pub fn parse(input: &str) -> Result<Self, PlateError> {
        let plate = normalise_identifier(input);
        if plate.is_empty() {
            return Err(PlateError::EmptyInput);
        }
        if !PLATE_PATTERN.is_match(&plate) {
            return Err(PlateError::InvalidFormat);
        }
        Ok(Self(plate))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }

    /// Formats as printed: `ABC-1234` or `ABC1D23`.
    pub fn format_display(&self) -> String {
        let (letters, suffix) = self.0.split_at(3);
        let separator = if has_only_digits(suffix) { "-" } else { "" };
        format!("{letters}{separator}{suffix}")
    }

    /// Formats as `ABC****`.
    pub fn format_masked(&self) -> String {
        format!("{}****", &self.0[..3])
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum PlateError {
    #[error("plate is empty")]
    EmptyInput,
    #[error("plate has neither the layout ABC1234 nor ABC1D23")]
    InvalidFormat,
}

impl FormatError for PlateError {
    fn code(&self) -> &'static str {
        match self {
            Self::EmptyInput => "empty_input",
            Self::InvalidFormat => "invalid_format",
        }
    }

    fn title(&self) -> &'static str {
        match self {
            Self::EmptyInput => "Informe a placa.",
            Self::InvalidFormat => "Placa inválida. Use o formato ABC1D23 ou ABC-1234.",
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn old_plate_is_displayed_with_hyphen() {
        assert_eq!(Plate::parse("qbx 4721").unwrap().format_display(), "QBX-4721");
    }

    #[test]
    fn mercosul_plate_is_displayed_without_hyphen() {
        assert_eq!(Plate::parse("qbx-4h21").unwrap().format_display(), "QBX4H21");
    }

    #[test]
    fn letter_in_digit_position_is_rejected() {
        assert_eq!(Plate::parse("QBXO721"), Err(PlateError::InvalidFormat));
    }
}
