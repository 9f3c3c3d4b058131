//! Boletos. Each has a 44-digit barcode and a digitable line, which holds the same digits with a
//! check digit for each field.

mod bank;
mod collection;
mod error;
mod search;
#[cfg(test)]
mod tests;

use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

pub use self::error::BoletoError;
use super::text::{has_only_digits, sanitise_text};
use crate::domain::cents::Cents;

const BARCODE_LENGTH: usize = 44;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum BoletoType {
    /// Issued through a bank (boleto bancário).
    Bank,
    /// A utility bill, a tax or a traffic fine (arrecadação).
    Collection,
}

/// A boleto whose check digits match.
#[derive(Clone, Debug, PartialEq, Eq, Hash)]
pub struct Boleto {
    boleto_type: BoletoType,
    barcode: String,
}

impl Boleto {
    /// Parses a barcode, a digitable line, or a message that contains exactly one boleto.
    pub fn parse(input: &str) -> Result<Self, BoletoError> {
        let text = sanitise_text(input);
        if text.is_empty() {
            return Err(BoletoError::EmptyInput);
        }
        let digits = text.replace(is_separator, "");
        if has_only_digits(&digits) {
            Self::parse_digits(&digits)
        } else {
            search::find_boleto(&text)
        }
    }

    fn parse_digits(digits: &str) -> Result<Self, BoletoError> {
        let has_collection_prefix = digits.starts_with('8');
        match (digits.len(), has_collection_prefix) {
            (BARCODE_LENGTH, true) => Self::parse_barcode(BoletoType::Collection, digits),
            (BARCODE_LENGTH, false) => Self::parse_barcode(BoletoType::Bank, digits),
            (collection::LINE_LENGTH, true) => {
                Self::parse_barcode(BoletoType::Collection, &collection::parse_line(digits)?)
            }
            _ => Self::parse_barcode(BoletoType::Bank, &bank::parse_line(digits)?),
        }
    }

    fn parse_barcode(boleto_type: BoletoType, barcode: &str) -> Result<Self, BoletoError> {
        match boleto_type {
            BoletoType::Bank => bank::validate_barcode(barcode)?,
            BoletoType::Collection => collection::validate_barcode(barcode)?,
        }
        Ok(Self { boleto_type, barcode: barcode.to_owned() })
    }

    pub fn boleto_type(&self) -> BoletoType {
        self.boleto_type
    }

    /// The 44 digits that identify the boleto, whether it was scanned or typed.
    pub fn barcode(&self) -> &str {
        &self.barcode
    }

    /// Returns the 47 or 48 digits of the line. They always parse back to this boleto, whereas the
    /// barcode of a bank whose code starts with 8 is read as a collection barcode.
    pub fn to_digitable_line(&self) -> String {
        self.format_display().replace(is_separator, "")
    }

    /// Formats the digitable line as it is printed.
    pub fn format_display(&self) -> String {
        match self.boleto_type {
            BoletoType::Bank => bank::format_line(&self.barcode),
            BoletoType::Collection => collection::format_line(&self.barcode),
        }
    }

    /// Returns the amount before any fine, interest or discount, or `None` if the code has none.
    pub fn get_amount(&self) -> Option<Cents> {
        let digits = match self.boleto_type {
            BoletoType::Bank => bank::get_amount_digits(&self.barcode),
            BoletoType::Collection => collection::get_amount_digits(&self.barcode),
        }?;
        let amount = Cents(digits.parse().ok()?);
        (amount != Cents::ZERO).then_some(amount)
    }

    /// Returns the due date of a bank boleto. The encoding repeats every 9000 days, and
    /// `reference_date` (today) selects the cycle.
    pub fn get_due_date(&self, reference_date: Date) -> Option<Date> {
        bank::get_due_date(self.get_barcode_of_type(BoletoType::Bank)?, reference_date)
    }

    pub fn get_bank_code(&self) -> Option<&str> {
        self.get_barcode_of_type(BoletoType::Bank).map(bank::get_bank_code)
    }

    /// Returns the ISPB of an issuer that has no bank code of its own.
    pub fn get_ispb(&self) -> Option<&str> {
        bank::get_ispb(self.get_barcode_of_type(BoletoType::Bank)?)
    }

    /// Returns the segment of a collection boleto: 1 municipality, 2 water, 3 electricity and gas,
    /// 4 telecommunications, 5 government, 6 other companies, 7 traffic fines, 9 bank use.
    pub fn get_segment(&self) -> Option<u8> {
        self.get_barcode_of_type(BoletoType::Collection).map(collection::get_segment)
    }

    fn get_barcode_of_type(&self, boleto_type: BoletoType) -> Option<&str> {
        (self.boleto_type == boleto_type).then_some(&self.barcode)
    }
}

fn is_separator(character: char) -> bool {
    character.is_whitespace() || matches!(character, '.' | '-')
}

/// Verifies the digit of `barcode` at `index` against the other 43 digits.
fn verify_general_check_digit(
    barcode: &str,
    index: usize,
    calculate_digit: impl Fn(&str) -> char,
) -> Result<(), BoletoError> {
    let mut digits = barcode.to_owned();
    let check_digit = digits.remove(index);
    if check_digit != calculate_digit(&digits) {
        return Err(BoletoError::InvalidGeneralCheckDigit);
    }
    Ok(())
}
