#![no_main]

use libfuzzer_sys::fuzz_target;
use trecho_fuzz::domain::formats::cnpj::{Cnpj, CnpjError};
use trecho_fuzz::domain::formats::cpf::{Cpf, CpfError};
use trecho_fuzz::domain::formats::pix_key::{PixKey, PixKeyType};

const MAX_KEY_LENGTH: usize = 77;
const KEY_TYPES: [PixKeyType; 5] =
    [PixKeyType::Cpf, PixKeyType::Cnpj, PixKeyType::Phone, PixKeyType::Email, PixKeyType::Random];

fuzz_target!(|input: &str| {
    check_input(input);
    if let Some(document) = replace_check_digits(input) {
        check_input(&document);
    }
});

/// Corrects the last two characters of a CPF or a CNPJ whose only defect is its check digits.
fn replace_check_digits(input: &str) -> Option<String> {
    if Cpf::parse(input) != Err(CpfError::InvalidCheckDigit)
        && Cnpj::parse(input) != Err(CnpjError::InvalidCheckDigit)
    {
        return None;
    }
    let prefix = input.get(..input.len() - 2)?;
    (0..100)
        .map(|check_digits| format!("{prefix}{check_digits:02}"))
        .find(|document| Cpf::parse(document).is_ok() || Cnpj::parse(document).is_ok())
}

fn check_input(input: &str) {
    let keys = KEY_TYPES.map(|key_type| PixKey::parse_as(input, key_type).ok());
    keys.iter().flatten().for_each(check_round_trips);
    let detected_key = PixKey::parse(input);
    assert_eq!(PixKey::parse(&format!("Minha chave: \u{202a}{input}\u{202c}\n")), detected_key);
}

fn check_round_trips(key: &PixKey) {
    let value = key.as_str();
    assert!(value.len() <= MAX_KEY_LENGTH, "key {value:?} exceeds {MAX_KEY_LENGTH} bytes");
    assert!(
        value.bytes().all(|byte| byte.is_ascii_graphic()),
        "key {value:?} is not visible ASCII"
    );
    assert_eq!(PixKey::parse_canonical(value).as_ref(), Some(key));
    assert_eq!(PixKey::parse(&key.format_display()).as_ref(), Ok(key));
}
