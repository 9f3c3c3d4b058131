use std::sync::LazyLock;

use proptest::{option, prelude::*};
use serde_json::{Value, json};

use super::tlv::encode_field;
use super::*;
use crate::domain::formats::test_support::{
    assert_vectors, create_seeded_config, generate_pix_key, load_vectors,
};

const KEY_FIELD: &str = "0117caixa@example.com";

static KEY: LazyLock<PixKey> = LazyLock::new(|| PixKey::parse("caixa@example.com").unwrap());

fn create_new_code() -> NewBrCode<'static> {
    NewBrCode {
        key: &KEY,
        amount: None,
        txid: None,
        additional_info: None,
        merchant_name: "Marta Prado",
        merchant_city: "Sorriso",
    }
}

/// Builds a code with a matching CRC from fields that the encoder would not write.
fn build_raw_code(account_fields: &str, root_fields: &str) -> String {
    let account = encode_field(26, &format!("0014br.gov.bcb.pix{account_fields}"));
    let payload = format!("000201{account}5303986{root_fields}6304");
    format!("{payload}{}", calculate_crc(&payload))
}

fn convert_to_json(code: BrCode) -> Value {
    let (code_type, key, amount, txid, location) = match code.kind {
        BrCodeKind::Static { key, amount, txid } => ("static", Some(key), amount, txid, None),
        BrCodeKind::Dynamic { location } => ("dynamic", None, None, None, Some(location)),
        BrCodeKind::Recurrence => ("recurrence", None, None, None, None),
    };
    json!({
        "type": code_type,
        "key": key.as_ref().map(PixKey::as_str),
        "location": location,
        "recurrence_location": code.recurrence_location,
        "amount_cents": amount,
        "txid": txid,
        "additional_info": code.additional_info,
        "withdrawal_facilitator_ispb": code.withdrawal_facilitator_ispb,
        "merchant_name": code.merchant_name,
        "merchant_city": code.merchant_city,
    })
}

#[test]
fn decoding_matches_vectors() {
    assert_vectors("br_codes.json", |case| decode_br_code(&case.input).map(convert_to_json));
}

#[test]
fn encoding_matches_canonical_vectors() {
    let mut cases = load_vectors("br_codes.json");
    cases.retain(|case| case.name.starts_with("canonical"));
    assert_eq!(cases.len(), 6);

    for case in cases {
        let fields = &case.expected;
        let encoded = encode_br_code(&NewBrCode {
            key: &PixKey::parse_canonical(fields["key"].as_str().unwrap()).unwrap(),
            amount: fields["amount_cents"].as_i64().map(Cents),
            txid: fields["txid"].as_str(),
            additional_info: fields["additional_info"].as_str(),
            merchant_name: fields["merchant_name"].as_str().unwrap(),
            merchant_city: fields["merchant_city"].as_str().unwrap(),
        });

        assert_eq!(encoded, Ok(case.input), "{}", case.name);
    }
}

#[test]
fn code_with_colon_is_detected_inside_a_message() {
    let code = build_raw_code(&format!("{KEY_FIELD}0206NF: 12"), "");

    assert!(contains_br_code(&format!("Segue o Pix\n{code}")));
}

#[test]
fn duplicate_amount_field_is_malformed() {
    let code = build_raw_code(KEY_FIELD, "54041.0054049.00");

    assert_eq!(decode_br_code(&code), Err(BrCodeError::MalformedTlv));
}

#[test]
fn nul_in_txid_is_malformed() {
    let code = build_raw_code(KEY_FIELD, "62070503A\0B");

    assert_eq!(decode_br_code(&code), Err(BrCodeError::MalformedTlv));
}

#[test]
fn signed_fractional_or_excessive_amount_is_invalid() {
    for amount in ["-1.00", "+1.00", "1.005", ".", "10000000000"] {
        let code = build_raw_code(KEY_FIELD, &encode_field(54, amount));

        assert_eq!(decode_br_code(&code), Err(BrCodeError::InvalidAmount));
    }
}

#[test]
fn location_without_plain_domain_name_is_invalid() {
    for location in ["192.0.2.1/v2/1", "psp/v2/1", "psp.example@other.example/1"] {
        let code = build_raw_code(&encode_field(25, location), "");

        assert_eq!(decode_br_code(&code), Err(BrCodeError::InvalidLocation));
    }
}

#[test]
fn encoder_transliterates_and_truncates_name_and_city() {
    let code = NewBrCode {
        merchant_name: "Conceição Aparecida D'Ávila",
        merchant_city: "Luís Eduardo Magalhães",
        ..create_new_code()
    };

    let encoded = encode_br_code(&code).unwrap();

    assert!(encoded.contains("5925Conceicao Aparecida D'Avi6015Luis Eduardo Ma62"));
}

#[test]
fn encoder_limits_key_and_additional_info_to_73_characters() {
    let encode_with_length = |length| {
        encode_br_code(&NewBrCode {
            additional_info: Some(&"a".repeat(length)),
            ..create_new_code()
        })
    };

    assert!(encode_with_length(56).is_ok());
    assert_eq!(encode_with_length(57), Err(BrCodeEncodeError::AdditionalInfoTooLong));
}

#[test]
fn encoder_rejects_zero_amount() {
    let code = NewBrCode { amount: Some(Cents(0)), ..create_new_code() };

    assert_eq!(encode_br_code(&code), Err(BrCodeEncodeError::InvalidAmount(Cents(0))));
}

#[test]
fn encoder_rejects_txid_with_punctuation() {
    let code = NewBrCode { txid: Some("frete-42"), ..create_new_code() };

    assert_eq!(encode_br_code(&code), Err(BrCodeEncodeError::InvalidTxid));
}

proptest! {
    #![proptest_config(create_seeded_config())]

    #[test]
    fn encoding_round_trips(
        key in generate_pix_key(),
        amount in option::of((1..=Cents::MAX_AMOUNT.0).prop_map(Cents)),
        txid in option::of("[A-Za-z0-9]{1,25}"),
        additional_info in option::of("[!-~]{1,40}"),
        name in "[!-~]{1,12} [!-~]{1,12}",
        city in "[!-~]{1,15}",
    ) {
        let additional_info = additional_info.filter(|text| text.len() + key.as_str().len() <= 73);
        let encoded = encode_br_code(&NewBrCode {
            key: &key,
            amount,
            txid: txid.as_deref(),
            additional_info: additional_info.as_deref(),
            merchant_name: &name,
            merchant_city: &city,
        })?;

        prop_assert_eq!(decode_br_code(&encoded)?, BrCode {
            kind: BrCodeKind::Static { key, amount, txid },
            additional_info,
            recurrence_location: None,
            withdrawal_facilitator_ispb: None,
            merchant_name: Some(name),
            merchant_city: Some(city),
        });
    }

    #[test]
    fn any_unicode_name_encodes_to_decodable_ascii(name in "M(?s:.{0,40})") {
        let encoded = encode_br_code(&NewBrCode { merchant_name: &name, ..create_new_code() })?;

        prop_assert!(encoded.is_ascii());
        prop_assert!(decode_br_code(&encoded).is_ok());
    }
}
