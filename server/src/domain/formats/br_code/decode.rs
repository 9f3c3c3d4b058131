use std::ops::RangeInclusive;
use std::sync::LazyLock;

use regex::Regex;

use super::tlv::{Fields, LengthUnit};
use super::{
    ABSENT_TXID, BRL_CURRENCY_CODE, BrCode, BrCodeError, BrCodeKind, HEADER, PIX_GUI,
    calculate_crc, field_id,
};
use crate::domain::cents::Cents;
use crate::domain::formats::amount::convert_to_cents;
use crate::domain::formats::email::DOMAIN_LABEL;
use crate::domain::formats::pix_key::PixKey;
use crate::domain::formats::text::{compile_pattern, remove_invisible_characters};

const CRC_LENGTH: usize = 4;

static AMOUNT_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"^(?:[0-9]+\.?|[0-9]*\.[0-9]{1,2})$"));
/// A domain name and a path. It excludes a scheme, credentials and an IP address.
static LOCATION_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(&format!(r"(?i-u)^(?:{DOMAIN_LABEL}\.)+[a-z]+(?::[0-9]+)?/[[:graph:]]+$"))
});

/// Whether `input` holds a PIX code, valid or not, rather than a key.
pub fn contains_br_code(input: &str) -> bool {
    sanitise_code(input).split_once(HEADER).is_some_and(|(_, fields)| contains_pix_gui(fields))
}

/// Decodes the first code in `input`, ignoring the text around it.
pub fn decode_br_code(input: &str) -> Result<BrCode, BrCodeError> {
    let text = sanitise_code(input);
    if text.trim().is_empty() {
        return Err(BrCodeError::EmptyInput);
    }
    let start_index = text.find(HEADER).ok_or(BrCodeError::CodeNotFound)?;
    let payload = Payload::parse(&text[start_index..])?;
    let account = payload.account.as_ref().ok_or(BrCodeError::MissingPixTemplate)?;
    if payload.root.get(field_id::CURRENCY) != Some(BRL_CURRENCY_CODE) {
        return Err(BrCodeError::UnsupportedCurrency);
    }
    Ok(BrCode {
        recurrence_location: read_location(&payload.recurrence)?,
        kind: read_kind(&payload, account)?,
        additional_info: account.get(field_id::ADDITIONAL_INFO).map(str::to_owned),
        withdrawal_facilitator_ispb: account
            .get(field_id::WITHDRAWAL_FACILITATOR)
            .map(str::to_owned),
        merchant_name: payload.root.get(field_id::MERCHANT_NAME).map(str::to_owned),
        merchant_city: payload.root.get(field_id::MERCHANT_CITY).map(str::to_owned),
    })
}

/// Spaces and dashes are preserved, because they count towards field lengths and the CRC.
fn sanitise_code(input: &str) -> String {
    remove_invisible_characters(input).replace(['\r', '\n', '\t'], "")
}

/// The fields of a well-formed code whose CRC matches.
struct Payload<'a> {
    root: Fields<'a>,
    account: Option<Fields<'a>>,
    recurrence: Fields<'a>,
    additional_data: Fields<'a>,
}

impl<'a> Payload<'a> {
    fn parse(text: &'a str) -> Result<Self, BrCodeError> {
        Self::parse_with_unit(text, LengthUnit::Characters).or_else(|first_error| {
            match Self::parse_with_unit(text, LengthUnit::Bytes) {
                Err(BrCodeError::MalformedTlv) => Err(first_error),
                result => result,
            }
        })
    }

    fn parse_with_unit(text: &'a str, unit: LengthUnit) -> Result<Self, BrCodeError> {
        let (root, code) = Fields::parse_root(text, unit)?;
        let crc = root
            .get(field_id::CRC)
            .filter(|crc| crc.len() == CRC_LENGTH)
            .ok_or(BrCodeError::MalformedTlv)?;
        let additional_data = root.get(field_id::ADDITIONAL_DATA_TEMPLATE).unwrap_or_default();
        let payload = Self {
            account: find_pix_template(&root, field_id::MERCHANT_ACCOUNT_TEMPLATES, unit)?,
            recurrence: find_pix_template(&root, field_id::UNRESERVED_TEMPLATES, unit)?
                .unwrap_or_default(),
            additional_data: Fields::parse_template(additional_data, unit)?,
            root,
        };
        if !crc.eq_ignore_ascii_case(&calculate_crc(&code[..code.len() - CRC_LENGTH])) {
            return Err(BrCodeError::CrcMismatch);
        }
        Ok(payload)
    }
}

fn contains_pix_gui(text: &str) -> bool {
    text.to_ascii_lowercase().contains(PIX_GUI)
}

/// Templates of other payment schemes are not parsed, so a defect in one cannot reject the code.
fn find_pix_template<'a>(
    root: &Fields<'a>,
    ids: RangeInclusive<u8>,
    unit: LengthUnit,
) -> Result<Option<Fields<'a>>, BrCodeError> {
    let values = ids.filter_map(|id| root.get(id));
    for value in values.filter(|value| contains_pix_gui(value)) {
        let template = Fields::parse_template(value, unit)?;
        let gui = template.get(field_id::GUI).unwrap_or_default();
        if gui.eq_ignore_ascii_case(PIX_GUI) {
            return Ok(Some(template));
        }
    }
    Ok(None)
}

fn read_kind(payload: &Payload, account: &Fields) -> Result<BrCodeKind, BrCodeError> {
    if let Some(location) = read_location(account)? {
        return Ok(BrCodeKind::Dynamic { location });
    }
    let key = account.get(field_id::KEY);
    if key.is_none() && payload.recurrence.get(field_id::LOCATION).is_some() {
        return Ok(BrCodeKind::Recurrence);
    }
    let txid = payload.additional_data.get(field_id::TXID);
    Ok(BrCodeKind::Static {
        key: key.and_then(PixKey::parse_canonical).ok_or(BrCodeError::InvalidKey)?,
        amount: read_amount(&payload.root)?,
        txid: txid.filter(|txid| *txid != ABSENT_TXID).map(str::to_owned),
    })
}

fn read_location(template: &Fields) -> Result<Option<String>, BrCodeError> {
    match template.get(field_id::LOCATION) {
        Some(location) if !LOCATION_PATTERN.is_match(location) => Err(BrCodeError::InvalidLocation),
        location => Ok(location.map(str::to_owned)),
    }
}

/// Some issuers write zero for an amount that the payer enters.
fn read_amount(root: &Fields) -> Result<Option<Cents>, BrCodeError> {
    let text = root.get(field_id::AMOUNT).unwrap_or("0");
    if !AMOUNT_PATTERN.is_match(text) {
        return Err(BrCodeError::InvalidAmount);
    }
    let (reais, decimal_digits) = text.split_once('.').unwrap_or((text, ""));
    let amount = convert_to_cents(reais, decimal_digits).ok_or(BrCodeError::InvalidAmount)?;
    Ok((amount != Cents::ZERO).then_some(amount))
}
