//! The collection barcode: `8`, segment (1 digit), value identifier (1), general check digit (1),
//! value (11), and company and free field (29).

use super::{BoletoError, is_separator, verify_general_check_digit};
use crate::domain::formats::check_digit::{calculate_mod10_digit, calculate_mod11_digit};

pub const LINE_LENGTH: usize = 48;
const GENERAL_CHECK_DIGIT_INDEX: usize = 3;

/// Verifies the field check digits of a 48-digit `line` and returns its barcode.
pub fn parse_line(line: &str) -> Result<String, BoletoError> {
    let barcode = [&line[..11], &line[12..23], &line[24..35], &line[36..47]].concat();
    validate_header(&barcode)?;
    if format_line(&barcode).replace(is_separator, "") != line {
        return Err(BoletoError::InvalidFieldCheckDigit);
    }
    Ok(barcode)
}

pub fn validate_barcode(barcode: &str) -> Result<(), BoletoError> {
    validate_header(barcode)?;
    verify_general_check_digit(barcode, GENERAL_CHECK_DIGIT_INDEX, |digits| {
        calculate_check_digit(digits, get_value_identifier(barcode))
    })
}

fn validate_header(barcode: &str) -> Result<(), BoletoError> {
    match (get_segment(barcode), get_value_identifier(barcode)) {
        (segment @ (0 | 8), _) => Err(BoletoError::InvalidSegment(segment)),
        (_, identifier @ 0..=5) => Err(BoletoError::InvalidValueIdentifier(identifier)),
        _ => Ok(()),
    }
}

fn calculate_check_digit(digits: &str, value_identifier: u8) -> char {
    match value_identifier {
        6 | 7 => calculate_mod10_digit(digits),
        _ => calculate_mod11_digit(digits, 9).unwrap_or('0'),
    }
}

pub fn format_line(barcode: &str) -> String {
    let value_identifier = get_value_identifier(barcode);
    [&barcode[..11], &barcode[11..22], &barcode[22..33], &barcode[33..]]
        .map(|field| format!("{field}-{}", calculate_check_digit(field, value_identifier)))
        .join(" ")
}

pub fn get_segment(barcode: &str) -> u8 {
    barcode.as_bytes()[1] - b'0'
}

fn get_value_identifier(barcode: &str) -> u8 {
    barcode.as_bytes()[2] - b'0'
}

/// With value identifier 7 or 9, the value is a reference quantity and not centavos.
pub fn get_amount_digits(barcode: &str) -> Option<&str> {
    matches!(get_value_identifier(barcode), 6 | 8).then(|| &barcode[4..15])
}
