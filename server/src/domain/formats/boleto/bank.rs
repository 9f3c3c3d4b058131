//! The bank barcode: bank code (3 digits), currency (1), general check digit (1), due-date
//! factor (4), amount (10) and free field (25).

use jiff::ToSpan;
use jiff::civil::{Date, date};

use super::{BoletoError, is_separator, verify_general_check_digit};
use crate::domain::formats::check_digit::{calculate_mod10_digit, calculate_mod11_digit};

pub const LINE_LENGTH: usize = 47;
/// The index in the line of its last field, which holds the due-date factor and the amount.
const LAST_FIELD_INDEX: usize = 33;
const GENERAL_CHECK_DIGIT_INDEX: usize = 4;
/// With this bank code, the amount field holds the issuer's ISPB.
const ISPB_BANK_CODE: &str = "988";

const FACTOR_EPOCH: Date = date(1997, 10, 7);
/// The factor counts days since [`FACTOR_EPOCH`] and wraps from 9999 to this value.
const MIN_FACTOR: i32 = 1000;
const FACTOR_CYCLE_DAYS: i32 = 9000;
const MAX_PAST_DAYS: i32 = 3000;
const MAX_FUTURE_DAYS: i32 = 5500;

/// Verifies the field check digits of a line and returns its barcode.
pub fn parse_line(digits: &str) -> Result<String, BoletoError> {
    let line = pad_line(digits).ok_or(BoletoError::InvalidLength(digits.len()))?;
    let barcode = [&line[..4], &line[32..], &line[4..9], &line[10..20], &line[21..31]].concat();
    if format_line(&barcode).replace(is_separator, "") != line {
        return Err(BoletoError::InvalidFieldCheckDigit);
    }
    Ok(barcode)
}

/// Some card bills abbreviate a last field that is all zeros.
fn pad_line(digits: &str) -> Option<String> {
    let last_field = digits.get(LAST_FIELD_INDEX..)?;
    let is_abbreviated = digits.len() < LINE_LENGTH && last_field.bytes().all(|byte| byte == b'0');
    (is_abbreviated || digits.len() == LINE_LENGTH).then(|| format!("{digits:0<LINE_LENGTH$}"))
}

pub fn validate_barcode(barcode: &str) -> Result<(), BoletoError> {
    verify_general_check_digit(barcode, GENERAL_CHECK_DIGIT_INDEX, |digits| {
        calculate_mod11_digit(digits, 9).unwrap_or('1')
    })
}

pub fn format_line(barcode: &str) -> String {
    format!(
        "{} {} {} {} {}",
        format_field(&[&barcode[..4], &barcode[19..24]].concat()),
        format_field(&barcode[24..34]),
        format_field(&barcode[34..]),
        &barcode[4..5],
        &barcode[5..19],
    )
}

fn format_field(digits: &str) -> String {
    let (prefix, suffix) = digits.split_at(5);
    format!("{prefix}.{suffix}{}", calculate_mod10_digit(digits))
}

pub fn get_bank_code(barcode: &str) -> &str {
    &barcode[..3]
}

pub fn get_ispb(barcode: &str) -> Option<&str> {
    (get_bank_code(barcode) == ISPB_BANK_CODE).then(|| &barcode[11..19])
}

pub fn get_amount_digits(barcode: &str) -> Option<&str> {
    (get_bank_code(barcode) != ISPB_BANK_CODE).then(|| &barcode[9..19])
}

pub fn get_due_date(barcode: &str, reference_date: Date) -> Option<Date> {
    let factor: i32 = barcode[5..9].parse().ok()?;
    let reference_day = (reference_date - FACTOR_EPOCH).get_days();
    let offset_days =
        (factor - reference_day + MAX_PAST_DAYS).rem_euclid(FACTOR_CYCLE_DAYS) - MAX_PAST_DAYS;
    if factor < MIN_FACTOR || offset_days > MAX_FUTURE_DAYS {
        return None;
    }
    reference_date.checked_add(offset_days.days()).ok()
}
