use super::email::{Email, EmailError};
use super::error::FormatError;
use super::phone::{Phone, PhoneError};
use super::text::sanitise_labelled_text;

/// A mobile number or an e-mail address, from a field that accepts either.
#[derive(Clone, Debug, PartialEq, Eq, Hash)]
pub enum Contact {
    Phone(Phone),
    Email(Email),
}

impl Contact {
    pub fn parse(input: &str) -> Result<Self, ContactError> {
        let text = sanitise_labelled_text(input);
        if text.is_empty() {
            Err(ContactError::EmptyInput)
        } else if text.contains('@') || text.contains(char::is_alphabetic) {
            Ok(Self::Email(Email::parse(&text)?))
        } else {
            Ok(Self::Phone(Phone::parse(&text)?))
        }
    }

    pub fn as_str(&self) -> &str {
        match self {
            Self::Phone(phone) => phone.as_str(),
            Self::Email(email) => email.as_str(),
        }
    }

    pub fn format_masked(&self) -> String {
        match self {
            Self::Phone(phone) => phone.format_masked(),
            Self::Email(email) => email.format_masked(),
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum ContactError {
    #[error("contact is empty")]
    EmptyInput,
    #[error(transparent)]
    Phone(#[from] PhoneError),
    #[error(transparent)]
    Email(#[from] EmailError),
}

impl FormatError for ContactError {
    fn code(&self) -> &'static str {
        match self {
            Self::EmptyInput => "empty_input",
            Self::Phone(error) => error.code(),
            Self::Email(error) => error.code(),
        }
    }

    fn title(&self) -> &'static str {
        match self {
            Self::EmptyInput => "Informe o celular ou o e-mail.",
            Self::Phone(error) => error.title(),
            Self::Email(error) => error.title(),
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn digits_parse_as_phone() {
        let contact = Contact::parse("(65) 99942-5847").unwrap();

        assert_eq!(contact.as_str(), "+5565999425847");
    }

    #[test]
    fn numeric_local_part_parses_as_email() {
        let contact = Contact::parse("65999425847@Example.com").unwrap();

        assert_eq!(contact.as_str(), "65999425847@example.com");
    }

    #[test]
    fn letters_without_at_sign_report_invalid_email() {
        let error = Contact::parse("marta.example.com").unwrap_err();

        assert_eq!(error.code(), "invalid_email");
    }
}
