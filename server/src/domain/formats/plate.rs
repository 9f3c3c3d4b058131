use std::sync::LazyLock;

use regex::Regex;

use super::error::FormatError;
use super::text::{compile_pattern, normalise_identifier};

static PLATE_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern("^[A-Z]{3}[0-9][A-Z0-9][0-9]{2}$"));

/// A licence plate in the old (`ABC1234`) or the Mercosul (`ABC1D23`) layout.
#[derive(Clone, Debug, PartialEq, Eq)]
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
    fn old_plate_is_normalised() {
        assert_eq!(Plate::parse("qbx 4721").unwrap().as_str(), "QBX4721");
    }

    #[test]
    fn mercosul_plate_is_normalised() {
        assert_eq!(Plate::parse("qbx-4h21").unwrap().as_str(), "QBX4H21");
    }

    #[test]
    fn letter_in_digit_position_is_rejected() {
        assert_eq!(Plate::parse("QBXO721"), Err(PlateError::InvalidFormat));
    }
}
