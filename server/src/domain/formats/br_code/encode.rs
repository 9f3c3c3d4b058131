use deunicode::deunicode;

use super::tlv::{MAX_VALUE_LENGTH, encode_field};
use super::{
    ABSENT_TXID, BRL_CURRENCY_CODE, BrCodeEncodeError, HEADER, PIX_GUI, calculate_crc, field_id,
};
use crate::domain::cents::Cents;
use crate::domain::formats::pix_key::PixKey;
use crate::domain::formats::text::clean_single_line;

const MAX_NAME_LENGTH: usize = 25;
const MAX_CITY_LENGTH: usize = 15;
const MAX_TXID_LENGTH: usize = 25;
const UNKNOWN_MERCHANT_CATEGORY: &str = "0000";

/// The content of a static code.
#[derive(Clone, Copy, Debug)]
pub struct NewBrCode<'a> {
    pub key: &'a PixKey,
    pub amount: Option<Cents>,
    /// From 1 to 25 ASCII letters or digits.
    pub txid: Option<&'a str>,
    /// A message for the payer. It shares 73 characters with `key`.
    pub additional_info: Option<&'a str>,
    /// Truncated to 25 characters.
    pub merchant_name: &'a str,
    /// Truncated to 15 characters.
    pub merchant_city: &'a str,
}

/// Encodes a static code. Text is transliterated to ASCII, because some banks reject accents.
pub fn encode_br_code(code: &NewBrCode) -> Result<String, BrCodeEncodeError> {
    let name = format_merchant_text(code.merchant_name, MAX_NAME_LENGTH)?;
    let city = format_merchant_text(code.merchant_city, MAX_CITY_LENGTH)?;
    let payload = [
        HEADER.to_owned(),
        encode_account_template(code)?,
        encode_field(field_id::MERCHANT_CATEGORY, UNKNOWN_MERCHANT_CATEGORY),
        encode_field(field_id::CURRENCY, BRL_CURRENCY_CODE),
        encode_amount(code.amount)?,
        encode_field(field_id::COUNTRY, "BR"),
        encode_field(field_id::MERCHANT_NAME, &name),
        encode_field(field_id::MERCHANT_CITY, &city),
        encode_additional_data(code.txid)?,
        format!("{}04", field_id::CRC),
    ]
    .concat();
    Ok(format!("{payload}{}", calculate_crc(&payload)))
}

fn encode_account_template(code: &NewBrCode) -> Result<String, BrCodeEncodeError> {
    let additional_info = transliterate_text(code.additional_info.unwrap_or_default());
    let template = [
        encode_field(field_id::GUI, PIX_GUI),
        encode_field(field_id::KEY, code.key.as_str()),
        encode_field(field_id::ADDITIONAL_INFO, &additional_info),
    ]
    .concat();
    if template.len() > MAX_VALUE_LENGTH {
        return Err(BrCodeEncodeError::AdditionalInfoTooLong);
    }
    Ok(encode_field(*field_id::MERCHANT_ACCOUNT_TEMPLATES.start(), &template))
}

fn encode_amount(amount: Option<Cents>) -> Result<String, BrCodeEncodeError> {
    match amount {
        Some(amount) if !amount.is_valid_amount() => Err(BrCodeEncodeError::InvalidAmount(amount)),
        Some(amount) => Ok(encode_field(field_id::AMOUNT, &amount.format_decimal('.'))),
        None => Ok(String::new()),
    }
}

fn encode_additional_data(txid: Option<&str>) -> Result<String, BrCodeEncodeError> {
    if !txid.is_none_or(is_valid_txid) {
        return Err(BrCodeEncodeError::InvalidTxid);
    }
    let template = encode_field(field_id::TXID, txid.unwrap_or(ABSENT_TXID));
    Ok(encode_field(field_id::ADDITIONAL_DATA_TEMPLATE, &template))
}

fn is_valid_txid(txid: &str) -> bool {
    (1..=MAX_TXID_LENGTH).contains(&txid.len())
        && txid.bytes().all(|byte| byte.is_ascii_alphanumeric())
}

fn format_merchant_text(input: &str, max_length: usize) -> Result<String, BrCodeEncodeError> {
    let mut text = transliterate_text(input);
    if text.is_empty() {
        return Err(BrCodeEncodeError::MissingMerchant);
    }
    text.truncate(max_length);
    Ok(text.trim_end().to_owned())
}

fn transliterate_text(input: &str) -> String {
    clean_single_line(&deunicode(input))
}
