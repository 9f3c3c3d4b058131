//! BR Code: the text of a PIX QR code, which is also the "Pix Copia e Cola" string.

mod decode;
mod encode;
mod error;
mod field_id;
#[cfg(test)]
mod tests;
mod tlv;

use crc::{CRC_16_IBM_3740, Crc};

pub use self::decode::{contains_br_code, decode_br_code};
pub use self::encode::{NewBrCode, encode_br_code};
pub use self::error::{BrCodeEncodeError, BrCodeError};
use super::pix_key::PixKey;
use crate::domain::cents::Cents;

/// Field 00 with the format version `01`, which starts every code.
const HEADER: &str = "000201";
/// The globally unique identifier that marks a template as PIX.
const PIX_GUI: &str = "br.gov.bcb.pix";
const BRL_CURRENCY_CODE: &str = "986";
const ABSENT_TXID: &str = "***";

static CRC: Crc<u16> = Crc::<u16>::new(&CRC_16_IBM_3740);

/// A decoded code. Its text has no control characters.
#[derive(Clone, Debug, PartialEq, Eq)]
pub struct BrCode {
    pub kind: BrCodeKind,
    /// A message for the payer.
    pub additional_info: Option<String>,
    /// Present in a code that offers recurring payments (Pix Automático).
    pub recurrence_location: Option<String>,
    /// Present in a cash withdrawal code (Pix Saque).
    pub withdrawal_facilitator_ispb: Option<String>,
    /// Unverified. The payer must see the name from the key lookup instead.
    pub merchant_name: Option<String>,
    pub merchant_city: Option<String>,
}

#[derive(Clone, Debug, PartialEq, Eq)]
pub enum BrCodeKind {
    /// Pays `key`. Without `amount`, the payer enters one.
    Static { key: PixKey, amount: Option<Cents>, txid: Option<String> },
    /// Pays the charge at `location`, an untrusted URL without a scheme.
    Dynamic { location: String },
    /// Offers recurring payments and has nothing to pay now.
    Recurrence,
}

/// Returns the CRC of `payload`, which ends with `6304`, as four uppercase hexadecimal digits.
pub fn calculate_crc(payload: &str) -> String {
    format!("{:04X}", CRC.checksum(payload.as_bytes()))
}
