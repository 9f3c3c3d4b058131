use jiff::civil::Date;

use crate::domain::formats::error::FormatError;
use crate::domain::formats::text::sanitise_text;

const MIN_AGE: i16 = 18;
const MAX_AGE: i16 = 120;

/// Parses `1984-03-14` or `14/03/1984`, and requires an adult on `current_date`.
pub fn parse_birth_date(input: &str, current_date: Date) -> Result<Date, BirthDateError> {
    let text = sanitise_text(input);
    let birth_date = ["%Y-%m-%d", "%d/%m/%Y"]
        .iter()
        .find_map(|format| Date::strptime(format, &text).ok())
        .ok_or(BirthDateError::InvalidDate)?;
    match calculate_age(birth_date, current_date) {
        MIN_AGE..=MAX_AGE => Ok(birth_date),
        0..MIN_AGE => Err(BirthDateError::Underage),
        _ => Err(BirthDateError::InvalidDate),
    }
}

/// In a common year, a birthday on 29 February falls on 1 March.
pub fn calculate_age(birth_date: Date, current_date: Date) -> i16 {
    let is_before_birthday =
        (current_date.month(), current_date.day()) < (birth_date.month(), birth_date.day());
    current_date.year() - birth_date.year() - i16::from(is_before_birthday)
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum BirthDateError {
    #[error("birth date is not a date in the last {MAX_AGE} years")]
    InvalidDate,
    #[error("age is below {MIN_AGE} years")]
    Underage,
}

impl FormatError for BirthDateError {
    fn code(&self) -> &'static str {
        match self {
            Self::InvalidDate => "invalid_date",
            Self::Underage => "underage",
        }
    }

    fn title(&self) -> &'static str {
        match self {
            Self::InvalidDate => "Data de nascimento inválida. Confira o dia, o mês e o ano.",
            Self::Underage => "É preciso ter 18 anos ou mais para abrir a conta.",
        }
    }
}

#[cfg(test)]
mod tests {
    use jiff::civil::date;

    use super::*;

    const CURRENT_DATE: Date = date(2027, 1, 8);

    #[test]
    fn accepts_day_first_date() {
        assert_eq!(parse_birth_date(" 14/03/1984 ", CURRENT_DATE), Ok(date(1984, 3, 14)));
    }

    #[test]
    fn refuses_impossible_dates() {
        for input in ["", "1984-02-30", "2027-01-09", "1884-03-14", "14/03/84"] {
            assert_eq!(parse_birth_date(input, CURRENT_DATE), Err(BirthDateError::InvalidDate));
        }
    }

    #[test]
    fn leap_day_birthday_falls_on_first_of_march() {
        assert_eq!(calculate_age(date(2008, 2, 29), date(2026, 2, 28)), 17);
        assert_eq!(calculate_age(date(2008, 2, 29), date(2026, 3, 1)), 18);
    }
}
