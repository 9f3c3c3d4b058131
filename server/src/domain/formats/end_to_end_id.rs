use std::sync::LazyLock;

use jiff::Timestamp;
use rand::distr::{Alphanumeric, SampleString};
use regex::Regex;
use serde::Serialize;
use utoipa::ToSchema;

use super::error::FormatError;
use super::text::compile_pattern;

const TIME_FORMAT: &str = "%Y%m%d%H%M";
const SUFFIX_LENGTH: usize = 11;

static ISPB_PATTERN: LazyLock<Regex> = LazyLock::new(|| compile_pattern("^[0-9A-Z]{8}$"));

/// The identifier of an institution in the payment system: 8 digits or uppercase letters.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Serialize, ToSchema, sqlx::Type)]
#[sqlx(transparent)]
pub struct Ispb(String);

impl Ispb {
    pub fn parse(input: &str) -> Result<Self, IspbError> {
        if !ISPB_PATTERN.is_match(input) {
            return Err(IspbError);
        }
        Ok(Self(input.to_owned()))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}

/// The case-sensitive identifier of a PIX: `E` for a payment or `D` for a refund, the sender's
/// ISPB, the UTC time as `yyyyMMddHHmm`, and 11 letters or digits.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Serialize, ToSchema, sqlx::Type)]
#[sqlx(transparent)]
pub struct EndToEndId(String);

impl EndToEndId {
    pub fn generate_for_payment(ispb: &Ispb, current_time: Timestamp) -> Self {
        Self::generate_with_prefix('E', ispb, current_time)
    }

    pub fn generate_for_refund(ispb: &Ispb, current_time: Timestamp) -> Self {
        Self::generate_with_prefix('D', ispb, current_time)
    }

    fn generate_with_prefix(prefix: char, ispb: &Ispb, current_time: Timestamp) -> Self {
        let time = current_time.strftime(TIME_FORMAT);
        let suffix = Alphanumeric.sample_string(&mut rand::rng(), SUFFIX_LENGTH);
        Self(format!("{prefix}{}{time}{suffix}", ispb.as_str()))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
#[error("ISPB is not 8 digits or uppercase letters")]
pub struct IspbError;

impl FormatError for IspbError {
    fn code(&self) -> &'static str {
        "invalid_ispb"
    }

    fn title(&self) -> &'static str {
        "Código da instituição inválido."
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn generate_id(generate: fn(&Ispb, Timestamp) -> EndToEndId) -> EndToEndId {
        let current_time = "2027-01-08T22:05-03:00".parse().unwrap();
        generate(&Ispb::parse("12AB5678").unwrap(), current_time)
    }

    #[test]
    fn payment_id_has_ispb_and_utc_time() {
        let id = generate_id(EndToEndId::generate_for_payment);

        assert_eq!(&id.as_str()[..21], "E12AB5678202701090105");
    }

    #[test]
    fn refund_id_starts_with_d() {
        assert!(generate_id(EndToEndId::generate_for_refund).as_str().starts_with('D'));
    }

    #[test]
    fn id_has_32_characters() {
        assert_eq!(generate_id(EndToEndId::generate_for_payment).as_str().len(), 32);
    }

    #[test]
    fn ids_of_the_same_minute_differ() {
        assert_ne!(
            generate_id(EndToEndId::generate_for_payment),
            generate_id(EndToEndId::generate_for_payment)
        );
    }

    #[test]
    fn ispb_without_leading_zeros_is_rejected() {
        assert_eq!(Ispb::parse("360305"), Err(IspbError));
    }
}
