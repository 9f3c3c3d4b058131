use jiff::civil::Date;

use crate::domain::formats::check_digit::is_repeated_digit;
use crate::domain::formats::error::FormatError;
use crate::domain::formats::text::has_only_digits;

const PIN_LENGTH: usize = 6;
const SEQUENCES: [&str; 2] = ["012345678901234", "987654321098765"];

/// Refuses a PIN that is easy to guess.
pub fn validate_new_pin(pin: &str, birth_date: Date) -> Result<(), PinPolicyError> {
    if pin.len() != PIN_LENGTH || !has_only_digits(pin) {
        return Err(PinPolicyError::InvalidFormat);
    }
    validate_digit_pattern(pin)?;
    if list_birth_date_pins(birth_date).iter().any(|date_pin| date_pin == pin) {
        return Err(PinPolicyError::BirthDate);
    }
    Ok(())
}

/// Refuses a PIN of any length that is one repeated digit or a sequence.
pub fn validate_digit_pattern(pin: &str) -> Result<(), PinPolicyError> {
    if is_repeated_digit(pin) {
        Err(PinPolicyError::RepeatedDigits)
    } else if SEQUENCES.iter().any(|sequence| sequence.contains(pin)) {
        Err(PinPolicyError::Sequence)
    } else {
        Ok(())
    }
}

fn list_birth_date_pins(birth_date: Date) -> [String; 4] {
    let (day, month, year) = (birth_date.day(), birth_date.month(), birth_date.year());
    let short_year = year % 100;
    [
        format!("{day:02}{month:02}{short_year:02}"),
        format!("{month:02}{day:02}{short_year:02}"),
        format!("{short_year:02}{month:02}{day:02}"),
        format!("{month:02}{year}"),
    ]
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum PinPolicyError {
    #[error("PIN is not {PIN_LENGTH} digits")]
    InvalidFormat,
    #[error("PIN consists of one repeated digit")]
    RepeatedDigits,
    #[error("PIN is an ascending or descending sequence")]
    Sequence,
    #[error("PIN is the birth date")]
    BirthDate,
}

impl FormatError for PinPolicyError {
    fn code(&self) -> &'static str {
        "weak_pin"
    }

    fn title(&self) -> &'static str {
        match self {
            Self::InvalidFormat => "A senha tem 6 números.",
            Self::RepeatedDigits => "Escolha uma senha que não repita o mesmo número.",
            Self::Sequence => "Escolha uma senha que não seja uma sequência.",
            Self::BirthDate => "Escolha uma senha que não seja sua data de nascimento.",
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const BIRTH_DATE: Date = jiff::civil::date(1964, 3, 14);

    #[track_caller]
    fn assert_refused(pins: &[&str], expected_error: PinPolicyError) {
        for pin in pins {
            assert_eq!(validate_new_pin(pin, BIRTH_DATE), Err(expected_error), "{pin}");
        }
    }

    #[test]
    fn accepts_unpatterned_pin() {
        assert_eq!(validate_new_pin("048291", BIRTH_DATE), Ok(()));
    }

    #[test]
    fn refuses_anything_but_six_digits() {
        assert_refused(&["", "48291", "4829157", "48291a", "ééé"], PinPolicyError::InvalidFormat);
    }

    #[test]
    fn refuses_repeated_digit() {
        assert_refused(&["000000", "777777"], PinPolicyError::RepeatedDigits);
    }

    #[test]
    fn refuses_sequences() {
        assert_refused(&["123456", "654321", "567890", "098765"], PinPolicyError::Sequence);
    }

    #[test]
    fn refuses_birth_date() {
        assert_refused(&["140364", "031464", "640314", "031964"], PinPolicyError::BirthDate);
    }
}
