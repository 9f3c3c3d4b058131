use crate::domain::formats::error::FormatError;

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum BoletoError {
    #[error("boleto code is empty")]
    EmptyInput,
    #[error("boleto code has {0} digits, expected 44, 47, or 48 starting with 8")]
    InvalidLength(usize),
    #[error("collection segment {0} is unassigned")]
    InvalidSegment(u8),
    #[error("collection value identifier is {0}, expected 6 to 9")]
    InvalidValueIdentifier(u8),
    #[error("a field check digit of the digitable line does not match")]
    InvalidFieldCheckDigit,
    #[error("the general check digit of the barcode does not match")]
    InvalidGeneralCheckDigit,
    #[error("input contains no valid boleto code")]
    CodeNotFound,
    #[error("input contains more than one distinct boleto code")]
    MultipleCodes,
}

impl FormatError for BoletoError {
    fn code(&self) -> &'static str {
        match self {
            Self::EmptyInput => "empty_input",
            Self::InvalidLength(_) => "invalid_length",
            Self::InvalidSegment(_) => "invalid_segment",
            Self::InvalidValueIdentifier(_) => "invalid_value_identifier",
            Self::InvalidFieldCheckDigit => "invalid_field_check_digit",
            Self::InvalidGeneralCheckDigit => "invalid_general_check_digit",
            Self::CodeNotFound => "code_not_found",
            Self::MultipleCodes => "multiple_codes",
        }
    }

    fn title(&self) -> &'static str {
        match self {
            Self::EmptyInput => "Informe o código do boleto.",
            Self::InvalidLength(..47) => "Faltam números no código. Confira no boleto.",
            Self::InvalidLength(_) => "Há números a mais no código. Confira no boleto.",
            Self::InvalidSegment(_) | Self::InvalidValueIdentifier(_) => {
                "Código inválido. Confira os três primeiros números."
            }
            Self::InvalidFieldCheckDigit | Self::InvalidGeneralCheckDigit => {
                "Há um número errado no código. Confira no boleto."
            }
            Self::CodeNotFound => "Não encontramos um código de boleto válido neste texto.",
            Self::MultipleCodes => "Há mais de um boleto neste texto. Cole um código por vez.",
        }
    }
}
