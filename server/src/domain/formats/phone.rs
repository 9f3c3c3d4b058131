use serde::Serialize;
use utoipa::ToSchema;

use super::error::FormatError;
use super::text::{has_only_digits, normalise_identifier};

const COUNTRY_CODE: &str = "55";

/// A Brazilian mobile number in E.164, such as `+5565999425847`.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Serialize, ToSchema, sqlx::Type)]
#[sqlx(transparent)]
pub struct Phone(String);

impl Phone {
    pub fn parse(input: &str) -> Result<Self, PhoneError> {
        let text = normalise_identifier(input).replace(['(', ')'], "");
        if text.is_empty() {
            return Err(PhoneError::EmptyInput);
        }
        let national_number = extract_national_number(&text)?;
        if matches!(national_number.len(), 8 | 9) {
            return Err(PhoneError::MissingAreaCode);
        }
        let (area_code, subscriber_number) =
            national_number.split_at_checked(2).ok_or(PhoneError::InvalidMobileNumber)?;
        if !area_code.parse().is_ok_and(is_assigned_area_code) {
            return Err(PhoneError::InvalidAreaCode);
        }
        if subscriber_number.len() != 9 || !subscriber_number.starts_with('9') {
            return Err(PhoneError::InvalidMobileNumber);
        }
        Ok(Self(format!("+{COUNTRY_CODE}{national_number}")))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }

    /// Formats as `(65) 99942-5847`.
    pub fn format_display(&self) -> String {
        format!("({}) {}-{}", &self.0[3..5], &self.0[5..10], &self.0[10..])
    }

    /// Formats as `(65) *****-5847`.
    pub fn format_masked(&self) -> String {
        format!("({}) *****-{}", &self.0[3..5], &self.0[10..])
    }
}

/// Returns the digits of `text` after the country code and the trunk prefix 0.
fn extract_national_number(text: &str) -> Result<&str, PhoneError> {
    let is_international = text.starts_with('+');
    let digits = text.strip_prefix('+').unwrap_or(text);
    if !has_only_digits(digits) {
        return Err(PhoneError::InvalidCharacter);
    }
    let number = match digits.strip_prefix(COUNTRY_CODE) {
        // 55 is also an area code, so without `+` only the length identifies a country code.
        Some(suffix) if is_international || digits.len() > 11 => suffix,
        None if is_international => return Err(PhoneError::ForeignNumber),
        _ => digits,
    };
    Ok(number.strip_prefix('0').unwrap_or(number))
}

fn is_assigned_area_code(area_code: u8) -> bool {
    matches!(
        area_code,
        11..=19 | 21 | 22 | 24 | 27 | 28 | 31..=35 | 37 | 38 | 41..=49 | 51 | 53..=55
            | 61..=69 | 71 | 73..=75 | 77 | 79 | 81..=89 | 91..=99
    )
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum PhoneError {
    #[error("phone number is empty")]
    EmptyInput,
    #[error("phone number contains a character that is not a digit or a separator")]
    InvalidCharacter,
    #[error("phone number has a country code other than {COUNTRY_CODE}")]
    ForeignNumber,
    #[error("phone number has no area code")]
    MissingAreaCode,
    #[error("phone number has an unassigned area code")]
    InvalidAreaCode,
    #[error("subscriber number is not 9 digits starting with 9")]
    InvalidMobileNumber,
}

impl FormatError for PhoneError {
    fn code(&self) -> &'static str {
        match self {
            Self::EmptyInput => "empty_input",
            Self::InvalidCharacter => "invalid_character",
            Self::ForeignNumber => "foreign_number",
            Self::MissingAreaCode => "missing_area_code",
            Self::InvalidAreaCode => "invalid_area_code",
            Self::InvalidMobileNumber => "invalid_mobile_number",
        }
    }

    fn title(&self) -> &'static str {
        match self {
            Self::EmptyInput => "Informe o celular.",
            Self::InvalidCharacter => "Celular inválido. Use apenas números.",
            Self::ForeignNumber => "Use um celular do Brasil, com DDD.",
            Self::MissingAreaCode => "Digite o celular completo, com o DDD.",
            Self::InvalidAreaCode => "Este DDD não existe. Confira o número.",
            Self::InvalidMobileNumber => {
                "Celular inválido. Depois do DDD, são 9 números começando com 9."
            }
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn typed_variants_normalise_to_e164() {
        for input in [
            "65999425847",
            "(65) 9 9942-5847",
            "065 99942.5847",
            "5565999425847",
            "+55 (065) 99942-5847",
            "\u{202a}+55\u{a0}65\u{a0}99942\u{2011}5847\u{202c}",
        ] {
            assert_eq!(Phone::parse(input).unwrap().as_str(), "+5565999425847");
        }
    }

    #[test]
    fn area_code_55_is_not_a_country_code() {
        assert_eq!(Phone::parse("55997683092").unwrap().as_str(), "+5555997683092");
    }

    #[test]
    fn rejection_names_the_cause() {
        for (input, expected) in [
            (" ", PhoneError::EmptyInput),
            ("65 9994x-5847", PhoneError::InvalidCharacter),
            ("+1 202 555 0143", PhoneError::ForeignNumber),
            ("99942-5847", PhoneError::MissingAreaCode),
            ("(23) 99602-7678", PhoneError::InvalidAreaCode),
            ("(31) 3727-7730", PhoneError::InvalidMobileNumber),
        ] {
            assert_eq!(Phone::parse(input), Err(expected));
        }
    }

    #[test]
    fn display_format_is_national() {
        let phone = Phone::parse("+5565999425847").unwrap();

        assert_eq!(phone.format_display(), "(65) 99942-5847");
    }

    #[test]
    fn masked_format_keeps_area_code_and_last_digits() {
        let phone = Phone::parse("+5565999425847").unwrap();

        assert_eq!(phone.format_masked(), "(65) *****-5847");
    }
}
