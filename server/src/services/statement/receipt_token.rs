//! A receipt's public address holds the transaction id and an 80-bit HMAC of it. Nothing is
//! stored, and an id alone opens no page.

use std::sync::LazyLock;

use aws_lc_rs::constant_time::verify_slices_are_equal;
use data_encoding::{BASE64URL_NOPAD, Encoding, Specification};
use uuid::Uuid;

use crate::crypto::keyed_hasher::KeyedHasher;

const SIGNATURE_BYTE_COUNT: usize = 10;

/// This alphabet has no letter that reads as a digit.
static CROCKFORD_BASE32: LazyLock<Encoding> = LazyLock::new(|| {
    let mut specification = Specification::new();
    specification.symbols.push_str("0123456789ABCDEFGHJKMNPQRSTVWXYZ");
    specification.encoding().expect("the alphabet has 32 distinct symbols")
});

pub struct ReceiptToken {
    pub transaction_id: Uuid,
    signature: Vec<u8>,
}

impl ReceiptToken {
    pub fn new(hasher: &KeyedHasher, transaction_id: Uuid) -> Self {
        let mut signature = hasher.hash_value("receipt", transaction_id);
        signature.truncate(SIGNATURE_BYTE_COUNT);
        Self { transaction_id, signature }
    }

    /// Returns `None` unless this server issued `path_segment`.
    pub fn parse(hasher: &KeyedHasher, path_segment: &str) -> Option<Self> {
        let bytes = BASE64URL_NOPAD.decode(path_segment.as_bytes()).ok()?;
        let (id_bytes, signature) = bytes.split_first_chunk()?;
        let token = Self::new(hasher, Uuid::from_bytes(*id_bytes));
        verify_slices_are_equal(&token.signature, signature).is_ok().then_some(token)
    }

    pub fn to_path_segment(&self) -> String {
        BASE64URL_NOPAD
            .encode(&[self.transaction_id.as_bytes(), self.signature.as_slice()].concat())
    }

    pub fn to_verification_code(&self) -> String {
        CROCKFORD_BASE32.encode(&self.signature)
    }
}
