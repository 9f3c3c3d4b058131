use super::MAX_EMAIL_LENGTH;
use crate::domain::formats::cnpj::CnpjError;
use crate::domain::formats::cpf::CpfError;
use crate::domain::formats::email::EmailError;
use crate::domain::formats::error::FormatError;
use crate::domain::formats::phone::PhoneError;

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum PixKeyError {
    #[error("PIX key is empty")]
    EmptyInput,
    #[error("input is a BR Code, expected a PIX key")]
    UnexpectedBrCode,
    #[error("e-mail key has {0} characters, maximum {MAX_EMAIL_LENGTH}")]
    EmailTooLong(usize),
    #[error("e-mail key does not match the DICT pattern")]
    InvalidEmail,
    #[error(transparent)]
    InvalidPhone(#[from] PhoneError),
    #[error("CPF key is not 11 digits with matching check digits")]
    InvalidCpf,
    #[error("CNPJ key is not 14 characters with matching check digits")]
    InvalidCnpj,
    #[error("11-digit key is valid both as a CPF and as a mobile number")]
    AmbiguousCpfOrPhone,
    #[error("11-digit key is valid neither as a CPF nor as a mobile number")]
    InvalidCpfOrPhone,
    #[error("input matches no PIX key type")]
    UnrecognizedFormat,
}

impl FormatError for PixKeyError {
    fn code(&self) -> &'static str {
        match self {
            Self::EmptyInput => "empty_input",
            Self::UnexpectedBrCode => "unexpected_br_code",
            Self::EmailTooLong(_) => "email_too_long",
            Self::InvalidEmail => "invalid_email",
            Self::InvalidPhone(error) => error.code(),
            Self::InvalidCpf | Self::InvalidCnpj => "invalid_check_digit",
            Self::AmbiguousCpfOrPhone => "ambiguous_cpf_or_phone",
            Self::InvalidCpfOrPhone => "invalid_cpf_or_phone",
            Self::UnrecognizedFormat => "unrecognized_format",
        }
    }

    fn title(&self) -> &'static str {
        match self {
            Self::EmptyInput => "Informe a chave Pix.",
            Self::UnexpectedBrCode => "Isto é um código Pix Copia e Cola, não uma chave.",
            Self::EmailTooLong(_) => "Uma chave de e-mail pode ter até 77 caracteres.",
            Self::InvalidEmail => EmailError::InvalidFormat.title(),
            Self::InvalidPhone(error) => error.title(),
            Self::InvalidCpf => CpfError::InvalidCheckDigit.title(),
            Self::InvalidCnpj => CnpjError::InvalidCheckDigit.title(),
            Self::AmbiguousCpfOrPhone => "Esta chave é um CPF ou um celular?",
            Self::InvalidCpfOrPhone => {
                "Estes números não formam um CPF nem um celular. Confira a chave."
            }
            Self::UnrecognizedFormat => {
                "Chave Pix inválida. Use CPF, CNPJ, celular com DDD, e-mail ou chave aleatória."
            }
        }
    }
}
