//! The EMV field layout: a two-digit ID, a two-digit length and the value. The value of a template
//! is a nested list of fields.

use std::collections::BTreeMap;

use super::{BrCodeError, field_id};
use crate::domain::formats::text::has_only_digits;

pub const MAX_VALUE_LENGTH: usize = 99;

/// What a field's length counts. Issuers disagree when a value is not ASCII.
#[derive(Clone, Copy)]
pub enum LengthUnit {
    Characters,
    Bytes,
}

#[derive(Default)]
pub struct Fields<'a>(BTreeMap<u8, &'a str>);

impl<'a> Fields<'a> {
    /// Parses `text` through the CRC field. Returns the fields and the prefix that they occupy.
    pub fn parse_root(text: &'a str, unit: LengthUnit) -> Result<(Self, &'a str), BrCodeError> {
        let mut fields = Self::default();
        let mut remainder = text;
        while !fields.0.contains_key(&field_id::CRC) {
            remainder = fields.consume_field(remainder, unit)?;
        }
        Ok((fields, &text[..text.len() - remainder.len()]))
    }

    pub fn parse_template(text: &'a str, unit: LengthUnit) -> Result<Self, BrCodeError> {
        let mut fields = Self::default();
        let mut remainder = text;
        while !remainder.is_empty() {
            remainder = fields.consume_field(remainder, unit)?;
        }
        Ok(fields)
    }

    /// Returns the value of field `id`. An empty value counts as absent.
    pub fn get(&self, id: u8) -> Option<&'a str> {
        self.0.get(&id).copied().filter(|value| !value.is_empty())
    }

    /// Stores the first field of `text` and returns the text after it.
    fn consume_field(&mut self, text: &'a str, unit: LengthUnit) -> Result<&'a str, BrCodeError> {
        let (id, value, remainder) = split_field(text, unit).ok_or(BrCodeError::MalformedTlv)?;
        // With a duplicate ID, two decoders could read different keys or amounts from one code.
        let is_duplicate = self.0.insert(id, value).is_some();
        if is_duplicate || value.contains(char::is_control) {
            return Err(BrCodeError::MalformedTlv);
        }
        Ok(remainder)
    }
}

fn split_field(text: &str, unit: LengthUnit) -> Option<(u8, &str, &str)> {
    let (id, text) = split_two_digit_number(text)?;
    let (length, text) = split_two_digit_number(text)?;
    let byte_count = match unit {
        LengthUnit::Bytes => usize::from(length),
        LengthUnit::Characters => text
            .char_indices()
            .map(|(index, _)| index)
            .chain([text.len()])
            .nth(usize::from(length))?,
    };
    let (value, remainder) = text.split_at_checked(byte_count)?;
    Some((id, value, remainder))
}

fn split_two_digit_number(text: &str) -> Option<(u8, &str)> {
    let (digits, remainder) =
        text.split_at_checked(2).filter(|(digits, _)| has_only_digits(digits))?;
    Some((digits.parse().ok()?, remainder))
}

/// Encodes an ASCII `value` of at most [`MAX_VALUE_LENGTH`] bytes. An empty value is omitted.
pub fn encode_field(id: u8, value: &str) -> String {
    if value.is_empty() {
        return String::new();
    }
    format!("{id:02}{:02}{value}", value.len())
}
