#![no_main]

use libfuzzer_sys::fuzz_target;
use trecho_fuzz::domain::formats::br_code::{
    BrCode, BrCodeKind, NewBrCode, calculate_crc, decode_br_code, encode_br_code,
};
use trecho_fuzz::domain::formats::pix_key::{PixKey, PixKeyError};

const KEY: &str = "marta@example.com";
/// The longest value that fits in a template beside the PIX GUI.
const MAX_VALUE_LENGTH: usize = 77;

fuzz_target!(|input: &str| {
    check_input(input);
    if let Some(code) = replace_crc(input) {
        check_input(&code);
    }
    // A mutation that changes the length of a value also breaks the TLV around it, so a short input
    // is tried as the key, the location, the amount and the name of a well-formed code.
    if input.len() <= MAX_VALUE_LENGTH {
        check_input(&build_code(&encode_field(1, input), "1.00", "MARTA"));
        check_input(&build_code(&encode_field(25, input), "1.00", "MARTA"));
        check_input(&build_code(&encode_field(1, KEY), input, "MARTA"));
        check_input(&build_code(&encode_field(1, KEY), "1.00", input));
    }
});

fn replace_crc(input: &str) -> Option<String> {
    let fields = input.get(input.find("000201")?..input.rfind("6304")?)?;
    Some(append_crc(fields))
}

fn append_crc(fields: &str) -> String {
    let payload = format!("{fields}6304");
    format!("{payload}{}", calculate_crc(&payload))
}

fn build_code(recipient_field: &str, amount: &str, name: &str) -> String {
    let account = encode_field(26, &format!("0014br.gov.bcb.pix{recipient_field}"));
    let (amount, name) = (encode_field(54, amount), encode_field(59, name));
    append_crc(&format!("000201{account}5303986{amount}{name}6005SINOP"))
}

fn encode_field(id: u8, value: &str) -> String {
    format!("{id:02}{:02}{value}", value.chars().count())
}

fn check_input(input: &str) {
    let Ok(code) = decode_br_code(input) else { return };
    assert_eq!(PixKey::parse(input), Err(PixKeyError::UnexpectedBrCode));
    assert_eq!(decode_br_code(&format!("Segue o Pix:\n{input}\nObrigado")).as_ref(), Ok(&code));
    if let BrCodeKind::Static { amount: Some(amount), .. } = code.kind {
        assert!(amount.is_valid_amount(), "amount {amount} is out of range");
    }

    let Some(text) = encode_static_code(&code) else { return };
    assert!(text.is_ascii(), "encoded code {text:?} is not ASCII");
    let decoded_code = decode_br_code(&text).expect("an encoded code decodes");
    assert_eq!(decoded_code.kind, code.kind);
    assert_eq!(encode_static_code(&decoded_code), Some(text));
}

/// Returns `None` for a code that only the decoder accepts, such as one with a long txid.
fn encode_static_code(code: &BrCode) -> Option<String> {
    let BrCodeKind::Static { key, amount, txid } = &code.kind else { return None };
    let new_code = NewBrCode {
        key,
        amount: *amount,
        txid: txid.as_deref(),
        additional_info: code.additional_info.as_deref(),
        merchant_name: code.merchant_name.as_deref()?,
        merchant_city: code.merchant_city.as_deref()?,
    };
    encode_br_code(&new_code).ok()
}
