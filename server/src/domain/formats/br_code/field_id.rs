use std::ops::RangeInclusive;

pub const MERCHANT_ACCOUNT_TEMPLATES: RangeInclusive<u8> = 26..=51;
pub const MERCHANT_CATEGORY: u8 = 52;
pub const CURRENCY: u8 = 53;
pub const AMOUNT: u8 = 54;
pub const COUNTRY: u8 = 58;
pub const MERCHANT_NAME: u8 = 59;
pub const MERCHANT_CITY: u8 = 60;
pub const ADDITIONAL_DATA_TEMPLATE: u8 = 62;
pub const CRC: u8 = 63;
pub const UNRESERVED_TEMPLATES: RangeInclusive<u8> = 80..=99;

// Inside a PIX template.
pub const GUI: u8 = 0;
pub const KEY: u8 = 1;
pub const ADDITIONAL_INFO: u8 = 2;
pub const WITHDRAWAL_FACILITATOR: u8 = 3;
pub const LOCATION: u8 = 25;

// Inside the additional data template.
pub const TXID: u8 = 5;
