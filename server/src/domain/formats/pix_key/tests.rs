use proptest::prelude::*;
use serde_json::json;

use super::*;
use crate::domain::formats::test_support::{
    assert_vectors, create_seeded_config, generate_pix_key,
};

#[test]
fn parsing_matches_vectors() {
    assert_vectors("pix_keys.json", |case| {
        PixKey::parse(&case.input)
            .map(|key| json!({ "key_type": key.key_type(), "key": key.as_str() }))
    });
}

#[test]
fn stated_type_resolves_ambiguous_digits() {
    let cpf_key = PixKey::parse_as("62992112100", PixKeyType::Cpf).unwrap();
    let phone_key = PixKey::parse_as("62992112100", PixKeyType::Phone).unwrap();

    assert_eq!(cpf_key.as_str(), "62992112100");
    assert_eq!(phone_key.as_str(), "+5562992112100");
}

#[test]
fn key_of_another_type_than_stated_is_rejected() {
    assert_eq!(PixKey::parse_as("41993546779", PixKeyType::Cpf), Err(PixKeyError::InvalidCpf));
}

#[test]
fn truncated_br_code_is_not_an_email_key() {
    let input = "00020126390014br.gov.bcb.pix0117marta@example.com";

    assert_eq!(PixKey::parse_as(input, PixKeyType::Email), Err(PixKeyError::UnexpectedBrCode));
}

#[test]
fn ambiguous_digits_in_canonical_form_are_a_cpf() {
    let key = PixKey::parse_canonical("62992112100").unwrap();

    assert_eq!(key.key_type(), PixKeyType::Cpf);
}

#[test]
fn foreign_phone_is_displayed_in_e164() {
    let key = PixKey::parse("+595 (981) 123-456").unwrap();

    assert_eq!(key.format_display(), "+595981123456");
}

proptest! {
    #![proptest_config(create_seeded_config())]

    #[test]
    fn display_format_round_trips(key in generate_pix_key()) {
        prop_assert_eq!(PixKey::parse(&key.format_display()), Ok(key));
    }
}
