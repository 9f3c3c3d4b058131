use std::ops::RangeInclusive;

use serde::Serialize;
use utoipa::ToSchema;

use super::error::FormatError;
use super::text::{has_only_digits, normalise_identifier};

/// The federative unit of each range of the first five CEP digits.
const UF_RANGES: &[(&str, RangeInclusive<u32>)] = &[
    ("SP", 1000..=19999),
    ("RJ", 20000..=28999),
    ("ES", 29000..=29999),
    ("MG", 30000..=39999),
    ("BA", 40000..=48999),
    ("SE", 49000..=49999),
    ("PE", 50000..=56999),
    ("AL", 57000..=57999),
    ("PB", 58000..=58999),
    ("RN", 59000..=59999),
    ("CE", 60000..=63999),
    ("PI", 64000..=64999),
    ("MA", 65000..=65999),
    ("PA", 66000..=68899),
    ("AP", 68900..=68999),
    ("AM", 69000..=69299),
    ("RR", 69300..=69399),
    ("AM", 69400..=69899),
    ("AC", 69900..=69999),
    ("DF", 70000..=72799),
    ("GO", 72800..=72999),
    ("DF", 73000..=73699),
    ("GO", 73700..=76799),
    ("RO", 76800..=76999),
    ("TO", 77000..=77999),
    ("MT", 78000..=78899),
    ("MS", 79000..=79999),
    ("PR", 80000..=87999),
    ("SC", 88000..=89999),
    ("RS", 90000..=99999),
];

/// Returns the 8 digits of `input`, whether or not they are in the range of a federative unit.
pub fn parse_cep_digits(input: &str) -> Result<String, CepError> {
    let digits = normalise_identifier(input);
    if digits.is_empty() {
        return Err(CepError::EmptyInput);
    }
    if digits.len() != 8 || !has_only_digits(&digits) {
        return Err(CepError::InvalidFormat);
    }
    Ok(digits)
}

/// The two-letter code of a state or of the Federal District, such as `MT`.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Serialize, ToSchema)]
pub struct Uf(String);

impl Uf {
    pub fn parse(input: &str) -> Result<Self, UfError> {
        let code = normalise_identifier(input);
        if !UF_RANGES.iter().any(|(uf, _)| *uf == code) {
            return Err(UfError);
        }
        Ok(Self(code))
    }

    /// Returns `None` if `cep_digits` is outside the range of every federative unit.
    pub fn from_cep(cep_digits: &str) -> Option<Self> {
        let prefix = cep_digits.get(..5)?.parse().ok()?;
        let (uf, _) = UF_RANGES.iter().find(|(_, range)| range.contains(&prefix))?;
        Some(Self((*uf).to_owned()))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum CepError {
    #[error("CEP is empty")]
    EmptyInput,
    #[error("CEP is not 8 digits")]
    InvalidFormat,
}

impl FormatError for CepError {
    fn code(&self) -> &'static str {
        match self {
            Self::EmptyInput => "empty_input",
            Self::InvalidFormat => "invalid_format",
        }
    }

    fn title(&self) -> &'static str {
        match self {
            Self::EmptyInput => "Informe o CEP.",
            Self::InvalidFormat => "CEP inválido. Digite os 8 números.",
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
#[error("UF is not one of the 27 federative unit codes")]
pub struct UfError;

impl FormatError for UfError {
    fn code(&self) -> &'static str {
        "invalid_uf"
    }

    fn title(&self) -> &'static str {
        "Estado inválido. Use a sigla, como MT ou SP."
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn punctuation_is_normalised() {
        assert_eq!(parse_cep_digits(" 01.310-100").unwrap(), "01310100");
    }

    #[test]
    fn uf_changes_at_range_boundary() {
        assert_eq!(Uf::from_cep("72799999").unwrap().as_str(), "DF");
        assert_eq!(Uf::from_cep("72800000").unwrap().as_str(), "GO");
    }

    #[test]
    fn seven_digits_are_rejected() {
        assert_eq!(parse_cep_digits("1310100"), Err(CepError::InvalidFormat));
    }

    #[test]
    fn cep_outside_every_range_has_no_uf() {
        assert_eq!(Uf::from_cep("00999999"), None);
    }

    #[test]
    fn uf_is_uppercased() {
        assert_eq!(Uf::parse(" mt").unwrap().as_str(), "MT");
    }

    #[test]
    fn unknown_uf_is_rejected() {
        assert_eq!(Uf::parse("XX"), Err(UfError));
    }
}
