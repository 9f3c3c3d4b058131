use std::sync::LazyLock;

use regex::Regex;

use super::{PixKeyError, PixKeyType, normalise_random_key};
use crate::domain::formats::br_code::contains_br_code;
use crate::domain::formats::cpf::{CPF_LENGTH, Cpf};
use crate::domain::formats::phone::Phone;
use crate::domain::formats::text::{
    compile_pattern, has_only_digits, remove_separators, sanitise_labelled_text,
};

static CPF_MASK: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"^[0-9]{3}\.[0-9]{3}\.[0-9]{3}-[0-9]{2}$"));
static PHONE_MASK: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"^[0-9]{2}\s+[0-9]{5}-[0-9]{4}$"));
static PHONE_CHARACTERS: LazyLock<Regex> = LazyLock::new(|| compile_pattern(r"^\(?\+?[0-9()]+$"));
static CNPJ_CHARACTERS: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern("^[0-9A-Za-z]{12}[0-9]{2}$"));

/// Infers the key type from the layout of `input`. The first matching rule applies.
pub fn detect_key_type(input: &str) -> Result<PixKeyType, PixKeyError> {
    let text = sanitise_labelled_text(input);
    let compact_text = remove_separators(&text);
    if contains_br_code(input) {
        Err(PixKeyError::UnexpectedBrCode)
    } else if text.is_empty() {
        Err(PixKeyError::EmptyInput)
    } else if text.contains('@') {
        Ok(PixKeyType::Email)
    } else if normalise_random_key(&text).is_ok() {
        Ok(PixKeyType::Random)
    } else if PHONE_MASK.is_match(&text) || has_phone_layout(&compact_text) {
        Ok(PixKeyType::Phone)
    } else if CPF_MASK.is_match(&text) {
        Ok(PixKeyType::Cpf)
    } else if CNPJ_CHARACTERS.is_match(&compact_text) {
        Ok(PixKeyType::Cnpj)
    } else if compact_text.len() == CPF_LENGTH && has_only_digits(&compact_text) {
        detect_cpf_or_phone(&compact_text)
    } else {
        Err(PixKeyError::UnrecognizedFormat)
    }
}

/// Whether `compact_text` has punctuation or a length that only a phone number can have.
fn has_phone_layout(compact_text: &str) -> bool {
    let has_phone_length = match compact_text.len() {
        10 => true,
        12 => compact_text.starts_with('0') || compact_text.starts_with("55"),
        13 => compact_text.starts_with("55"),
        _ => false,
    };
    PHONE_CHARACTERS.is_match(compact_text) && (has_phone_length || !has_only_digits(compact_text))
}

/// About 1% of mobile numbers are also valid CPFs, and a guess would pay a different person.
fn detect_cpf_or_phone(digits: &str) -> Result<PixKeyType, PixKeyError> {
    match (Cpf::parse(digits), Phone::parse(digits)) {
        (Ok(_), Ok(_)) => Err(PixKeyError::AmbiguousCpfOrPhone),
        (Ok(_), Err(_)) => Ok(PixKeyType::Cpf),
        (Err(_), Ok(_)) => Ok(PixKeyType::Phone),
        (Err(_), Err(_)) => Err(PixKeyError::InvalidCpfOrPhone),
    }
}
