use std::sync::LazyLock;

use jiff::Timestamp;
use jiff::civil::DateTime;
use rand::distr::{Alphanumeric, SampleString};
use regex::Regex;
use serde::Serialize;
use utoipa::ToSchema;

use super::error::FormatError;
use super::text::{compile_pattern, sanitise_labelled_text};

const TIME_FORMAT: &str = "%Y%m%d%H%M";
const SUFFIX_LENGTH: usize = 11;

static ISPB_PATTERN: LazyLock<Regex> = LazyLock::new(|| compile_pattern("^[0-9A-Z]{8}$"));
static ID_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern("^[ED][0-9A-Z]{8}(?<time>[0-9]{12})[0-9A-Za-z]{11}$"));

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
    pub fn generate_for_payment(ispb: &Ispb, now: Timestamp) -> Self {
        Self::generate_with_prefix('E', ispb, now)
    }

    pub fn generate_for_refund(ispb: &Ispb, now: Timestamp) -> Self {
        Self::generate_with_prefix('D', ispb, now)
    }

    fn generate_with_prefix(prefix: char, ispb: &Ispb, now: Timestamp) -> Self {
        let time = now.strftime(TIME_FORMAT);
        let suffix = Alphanumeric.sample_string(&mut rand::rng(), SUFFIX_LENGTH);
        Self(format!("{prefix}{}{time}{suffix}", ispb.as_str()))
    }

    pub fn parse(input: &str) -> Result<Self, EndToEndIdError> {
        let id = sanitise_labelled_text(input);
        let captures = ID_PATTERN.captures(&id).ok_or(EndToEndIdError)?;
        DateTime::strptime(TIME_FORMAT, &captures["time"]).map_err(|_| EndToEndIdError)?;
        Ok(Self(id))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }

    pub fn is_refund(&self) -> bool {
        self.0.starts_with('D')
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

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
#[error("end-to-end ID is not E or D, an ISPB, a yyyyMMddHHmm time and 11 letters or digits")]
pub struct EndToEndIdError;

impl FormatError for EndToEndIdError {
    fn code(&self) -> &'static str {
        "invalid_end_to_end_id"
    }

    fn title(&self) -> &'static str {
        "Identificador do Pix inválido. Confira no comprovante."
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn generate_id(generate: fn(&Ispb, Timestamp) -> EndToEndId) -> EndToEndId {
        let now = "2027-01-08T22:05-03:00".parse().unwrap();
        generate(&Ispb::parse("12AB5678").unwrap(), now)
    }

    #[test]
    fn payment_id_has_ispb_and_utc_time() {
        let id = generate_id(EndToEndId::generate_for_payment);

        assert_eq!(&id.as_str()[..21], "E12AB5678202701090105");
    }

    #[test]
    fn only_refund_id_is_a_refund() {
        assert!(generate_id(EndToEndId::generate_for_refund).is_refund());
        assert!(!generate_id(EndToEndId::generate_for_payment).is_refund());
    }

    #[test]
    fn generated_id_round_trips() {
        let id = generate_id(EndToEndId::generate_for_refund);

        assert_eq!(EndToEndId::parse(id.as_str()), Ok(id));
    }

    #[test]
    fn ids_of_the_same_minute_differ() {
        assert_ne!(
            generate_id(EndToEndId::generate_for_payment),
            generate_id(EndToEndId::generate_for_payment)
        );
    }

    #[test]
    fn invalid_prefix_time_or_length_is_rejected() {
        for input in [
            "X12345678202701090105aB3dE6gH9jK",
            "E12345678202702300105aB3dE6gH9jK",
            "E12345678202701090105aB3dE6gH9j",
        ] {
            assert_eq!(EndToEndId::parse(input), Err(EndToEndIdError));
        }
    }

    #[test]
    fn ispb_without_leading_zeros_is_rejected() {
        assert_eq!(Ispb::parse("360305"), Err(IspbError));
    }
}
