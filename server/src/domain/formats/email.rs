use std::sync::LazyLock;

use regex::Regex;
use serde::Serialize;
use utoipa::ToSchema;

use super::error::FormatError;
use super::text::{compile_pattern, sanitise_labelled_text};

// The limits of RFC 5321.
const MAX_LENGTH: usize = 254;
const MAX_LOCAL_PART_LENGTH: usize = 64;

pub(super) const DOMAIN_LABEL: &str = "[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?";

static EMAIL_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    let atom = "[a-z0-9!#$%&'*+/=?^_`{|}~-]+";
    compile_pattern(&format!(r"^{atom}(?:\.{atom})*@{DOMAIN_LABEL}(?:\.{DOMAIN_LABEL})+$"))
});

/// An e-mail address in lowercase ASCII.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Serialize, ToSchema, sqlx::Type)]
#[sqlx(transparent)]
pub struct Email(String);

impl Email {
    pub fn parse(input: &str) -> Result<Self, EmailError> {
        let address = sanitise_labelled_text(input).to_ascii_lowercase();
        if address.is_empty() {
            return Err(EmailError::EmptyInput);
        }
        let (local_part, _) = address.split_once('@').ok_or(EmailError::InvalidFormat)?;
        if address.len() > MAX_LENGTH || local_part.len() > MAX_LOCAL_PART_LENGTH {
            return Err(EmailError::TooLong);
        }
        if !EMAIL_PATTERN.is_match(&address) {
            return Err(EmailError::InvalidFormat);
        }
        Ok(Self(address))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }

    pub fn format_display(&self) -> String {
        self.0.clone()
    }

    /// Formats as `m***@example.com`.
    pub fn format_masked(&self) -> String {
        let (local_part, domain) = self.0.split_once('@').unwrap_or_default();
        format!("{local_part:.1}***@{domain}")
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum EmailError {
    #[error("e-mail address is empty")]
    EmptyInput,
    #[error("e-mail address exceeds {MAX_LENGTH} bytes, or its local part {MAX_LOCAL_PART_LENGTH}")]
    TooLong,
    #[error("e-mail address is not an ASCII local part, '@' and a domain")]
    InvalidFormat,
}

impl FormatError for EmailError {
    fn code(&self) -> &'static str {
        match self {
            Self::EmptyInput => "empty_input",
            Self::TooLong => "email_too_long",
            Self::InvalidFormat => "invalid_email",
        }
    }

    fn title(&self) -> &'static str {
        match self {
            Self::EmptyInput => "Informe o e-mail.",
            Self::TooLong => "Este e-mail é longo demais.",
            Self::InvalidFormat => "E-mail inválido. Confira o endereço, sem espaços nem acentos.",
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn address_is_trimmed_and_lowercased() {
        let email = Email::parse(" Marta.O+Frete@Example.COM\n").unwrap();

        assert_eq!(email.as_str(), "marta.o+frete@example.com");
    }

    #[test]
    fn malformed_addresses_are_rejected() {
        for input in [
            "marta",
            "marta@example",
            "marta@example,com",
            "marta..o@example.com",
            "joão@example.com",
            "marta@example.com\r\nana@example.com",
        ] {
            assert_eq!(Email::parse(input), Err(EmailError::InvalidFormat));
        }
    }

    #[test]
    fn local_part_above_64_bytes_is_rejected() {
        let input = format!("{}@example.com", "a".repeat(65));

        assert_eq!(Email::parse(&input), Err(EmailError::TooLong));
    }

    #[test]
    fn masked_format_keeps_first_character_and_domain() {
        let email = Email::parse("marta@example.com").unwrap();

        assert_eq!(email.format_masked(), "m***@example.com");
    }
}
