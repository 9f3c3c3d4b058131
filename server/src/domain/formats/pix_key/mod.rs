mod detection;
mod error;
#[cfg(test)]
mod tests;

use std::sync::LazyLock;

use regex::Regex;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub use self::error::PixKeyError;
use super::br_code::contains_br_code;
use super::cnpj::Cnpj;
use super::cpf::Cpf;
use super::email::DOMAIN_LABEL;
use super::phone::{Phone, PhoneError};
use super::text::{compile_pattern, remove_separators, sanitise_labelled_text};

const MAX_EMAIL_LENGTH: usize = 77;

// The patterns of DICT, the central key directory. They differ from those of account contacts:
// a phone key can be foreign, and an e-mail key cannot contain `&` or `%`.
static PHONE_PATTERN: LazyLock<Regex> = LazyLock::new(|| compile_pattern(r"^\+[1-9][0-9]{2,15}$"));
static EMAIL_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    let local_part = "[a-z0-9.!#$'*+/=?^_`{|}~-]+";
    compile_pattern(&format!(r"^{local_part}@{DOMAIN_LABEL}(?:\.{DOMAIN_LABEL})*$"))
});
static RANDOM_KEY_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern("^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$"));

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "pix_key_type", rename_all = "snake_case")]
pub enum PixKeyType {
    Cpf,
    Cnpj,
    Phone,
    Email,
    Random,
}

/// A PIX key in the form that DICT stores.
#[derive(Clone, Debug, PartialEq, Eq, Hash)]
pub struct PixKey {
    key_type: PixKeyType,
    value: String,
}

impl PixKey {
    /// Parses a typed or pasted key and detects its type. After
    /// [`PixKeyError::AmbiguousCpfOrPhone`], ask for the type and call [`Self::parse_as`].
    pub fn parse(input: &str) -> Result<Self, PixKeyError> {
        Self::parse_as(input, detection::detect_key_type(input)?)
    }

    /// Parses a typed or pasted key of the stated `key_type`.
    pub fn parse_as(input: &str, key_type: PixKeyType) -> Result<Self, PixKeyError> {
        // A code that is cut off after its e-mail key is itself a well-formed address.
        if contains_br_code(input) {
            return Err(PixKeyError::UnexpectedBrCode);
        }
        let text = sanitise_labelled_text(input);
        if text.is_empty() {
            return Err(PixKeyError::EmptyInput);
        }
        let value = match key_type {
            PixKeyType::Cpf => normalise_cpf(&text),
            PixKeyType::Cnpj => normalise_cnpj(&text),
            PixKeyType::Phone => normalise_phone(&text),
            PixKeyType::Email => normalise_email(&text),
            PixKeyType::Random => normalise_random_key(&text),
        }?;
        Ok(Self { key_type, value })
    }

    /// Parses a `value` that is exactly in DICT form, in which 11 digits are always a CPF.
    pub fn parse_canonical(value: &str) -> Option<Self> {
        use PixKeyType::{Cnpj, Cpf, Email, Phone, Random};

        [Cpf, Cnpj, Phone, Email, Random]
            .into_iter()
            .filter_map(|key_type| Self::parse_as(value, key_type).ok())
            .find(|key| key.value == value)
    }

    pub fn key_type(&self) -> PixKeyType {
        self.key_type
    }

    pub fn as_str(&self) -> &str {
        &self.value
    }

    /// Adds the usual punctuation to a CPF, a CNPJ or a Brazilian phone number.
    pub fn format_display(&self) -> String {
        let value = self.as_str();
        let formatted = match self.key_type {
            PixKeyType::Cpf => Cpf::parse(value).ok().map(|cpf| cpf.format_display()),
            PixKeyType::Cnpj => Cnpj::parse(value).ok().map(|cnpj| cnpj.format_display()),
            PixKeyType::Phone => Phone::parse(value).ok().map(|phone| phone.format_display()),
            PixKeyType::Email | PixKeyType::Random => None,
        };
        formatted.unwrap_or_else(|| value.to_owned())
    }
}

fn normalise_cpf(text: &str) -> Result<String, PixKeyError> {
    let cpf = Cpf::parse(text).map_err(|_| PixKeyError::InvalidCpf)?;
    Ok(cpf.as_str().to_owned())
}

fn normalise_cnpj(text: &str) -> Result<String, PixKeyError> {
    let cnpj = Cnpj::parse(text).map_err(|_| PixKeyError::InvalidCnpj)?;
    Ok(cnpj.as_str().to_owned())
}

fn normalise_phone(text: &str) -> Result<String, PixKeyError> {
    let number = remove_separators(text).replace(['(', ')'], "");
    match Phone::parse(&number) {
        Ok(phone) => Ok(phone.as_str().to_owned()),
        Err(PhoneError::ForeignNumber) if PHONE_PATTERN.is_match(&number) => Ok(number),
        Err(PhoneError::ForeignNumber) => Err(PhoneError::InvalidMobileNumber.into()),
        Err(error) => Err(error.into()),
    }
}

fn normalise_email(text: &str) -> Result<String, PixKeyError> {
    let character_count = text.chars().count();
    if character_count > MAX_EMAIL_LENGTH {
        return Err(PixKeyError::EmailTooLong(character_count));
    }
    let address = text.to_ascii_lowercase();
    if !EMAIL_PATTERN.is_match(&address) {
        return Err(PixKeyError::InvalidEmail);
    }
    Ok(address)
}

fn normalise_random_key(text: &str) -> Result<String, PixKeyError> {
    let key = text.replace(char::is_whitespace, "").to_ascii_lowercase();
    if !RANDOM_KEY_PATTERN.is_match(&key) {
        return Err(PixKeyError::UnrecognizedFormat);
    }
    Ok(key)
}
