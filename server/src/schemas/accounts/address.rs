use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::domain::formats::cep::{Uf, parse_cep_digits};
use crate::domain::formats::text::clean_single_line;
use crate::error::Result;
use crate::schemas::field_errors::FieldErrors;

const MAX_LINE_LENGTH: usize = 100;
const MAX_NUMBER_LENGTH: usize = 20;

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub struct Address {
    pub cep: String,
    pub street: String,
    /// Any text, such as `S/N` or `km 118`.
    pub number: String,
    pub complement: Option<String>,
    pub district: Option<String>,
    pub city: String,
    pub uf: String,
}

impl Address {
    /// Returns the address as it is stored. Each key of `fieldErrors` starts with `field_prefix`.
    pub fn normalise(&self, field_prefix: &str) -> Result<Self> {
        let mut errors = FieldErrors::default();
        Ok(self.check_fields(field_prefix, &mut errors).ok_or(errors)?)
    }

    /// A CEP only suggests an address, so it is not compared with the other fields.
    pub fn check_fields(&self, field_prefix: &str, errors: &mut FieldErrors) -> Option<Self> {
        let cep = errors.check_field(&format!("{field_prefix}cep"), parse_cep_digits(&self.cep));
        let uf = errors.check_field(&format!("{field_prefix}uf"), Uf::parse(&self.uf));
        let mut check_line = |field: &str, result: Result<String, String>| {
            result
                .map_err(|message| errors.add_error(&format!("{field_prefix}{field}"), message))
                .ok()
        };
        let street = check_line(
            "street",
            parse_required_line(&self.street, MAX_LINE_LENGTH, "Informe a rua."),
        );
        let number = check_line(
            "number",
            parse_required_line(&self.number, MAX_NUMBER_LENGTH, "Informe o número ou S/N."),
        );
        let complement = check_line(
            "complement",
            parse_line(self.complement.as_deref().unwrap_or_default(), MAX_LINE_LENGTH),
        );
        let district = check_line(
            "district",
            parse_line(self.district.as_deref().unwrap_or_default(), MAX_LINE_LENGTH),
        );
        let city = check_line(
            "city",
            parse_required_line(&self.city, MAX_LINE_LENGTH, "Informe a cidade."),
        );
        Some(Self {
            cep: cep?,
            street: street?,
            number: number?,
            complement: Some(complement?).filter(|line| !line.is_empty()),
            district: Some(district?).filter(|line| !line.is_empty()),
            city: city?,
            uf: uf?.as_str().to_owned(),
        })
    }
}

fn parse_line(input: &str, max_length: usize) -> Result<String, String> {
    let line = clean_single_line(input);
    if line.chars().count() > max_length {
        return Err(format!("Use até {max_length} caracteres."));
    }
    Ok(line)
}

fn parse_required_line(
    input: &str,
    max_length: usize,
    empty_message: &str,
) -> Result<String, String> {
    let line = parse_line(input, max_length)?;
    if line.is_empty() { Err(empty_message.to_owned()) } else { Ok(line) }
}

/// What is known about a CEP. The driver can change every field.
#[derive(Serialize, ToSchema)]
pub struct AddressSuggestion {
    pub cep: String,
    pub uf: Option<Uf>,
    pub city: Option<String>,
    pub district: Option<String>,
    pub street: Option<String>,
}
