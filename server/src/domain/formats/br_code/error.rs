use crate::domain::cents::Cents;
use crate::domain::formats::error::FormatError;

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum BrCodeError {
    #[error("BR Code is empty")]
    EmptyInput,
    #[error("input does not contain the BR Code header 000201")]
    CodeNotFound,
    #[error("BR Code has a truncated, duplicate or malformed field")]
    MalformedTlv,
    #[error("BR Code field 63 does not match the CRC of the payload")]
    CrcMismatch,
    #[error("BR Code has no merchant account template with the PIX GUI")]
    MissingPixTemplate,
    #[error("BR Code field 53 is not currency 986")]
    UnsupportedCurrency,
    #[error("BR Code location is not a domain name and a path")]
    InvalidLocation,
    #[error("BR Code key is absent or not in DICT form")]
    InvalidKey,
    #[error("BR Code field 54 is not a decimal amount of at most {} cents", Cents::MAX_AMOUNT)]
    InvalidAmount,
}

impl FormatError for BrCodeError {
    fn code(&self) -> &'static str {
        match self {
            Self::EmptyInput => "empty_input",
            Self::CodeNotFound => "code_not_found",
            Self::MalformedTlv => "malformed_tlv",
            Self::CrcMismatch => "crc_mismatch",
            Self::MissingPixTemplate => "missing_pix_template",
            Self::UnsupportedCurrency => "unsupported_currency",
            Self::InvalidLocation => "invalid_location",
            Self::InvalidKey => "invalid_key",
            Self::InvalidAmount => "invalid_amount",
        }
    }

    fn title(&self) -> &'static str {
        match self {
            Self::EmptyInput => "Cole o código Pix ou leia o QR Code.",
            Self::CodeNotFound | Self::MissingPixTemplate => "Este não é um código Pix.",
            Self::MalformedTlv => "Código Pix incompleto. Copie o código inteiro de novo.",
            Self::CrcMismatch => "Este código Pix foi alterado ou copiado errado. Copie de novo.",
            Self::UnsupportedCurrency => "Este código não é de um pagamento em reais.",
            Self::InvalidLocation => "A cobrança deste código Pix é inválida. Peça outro código.",
            Self::InvalidKey => "A chave deste código Pix é inválida. Peça outro código.",
            Self::InvalidAmount => "O valor deste código Pix é inválido. Peça outro código.",
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum BrCodeEncodeError {
    #[error("amount {0} is outside 1..={max} cents", max = Cents::MAX_AMOUNT)]
    InvalidAmount(Cents),
    #[error("txid is not 1 to 25 ASCII letters or digits")]
    InvalidTxid,
    #[error("key and additional_info together exceed 73 characters")]
    AdditionalInfoTooLong,
    #[error("merchant_name or merchant_city is empty")]
    MissingMerchant,
}

impl FormatError for BrCodeEncodeError {
    fn code(&self) -> &'static str {
        match self {
            Self::InvalidAmount(_) => "invalid_amount",
            Self::InvalidTxid => "invalid_txid",
            Self::AdditionalInfoTooLong => "additional_info_too_long",
            Self::MissingMerchant => "missing_merchant",
        }
    }

    fn title(&self) -> &'static str {
        match self {
            Self::InvalidAmount(_) => "Não é possível criar um código Pix com este valor.",
            Self::InvalidTxid => "Use até 25 letras ou números no identificador, sem acentos.",
            Self::AdditionalInfoTooLong => "A mensagem não cabe no código Pix. Encurte ou apague.",
            Self::MissingMerchant => "O código Pix precisa do nome e da cidade de quem recebe.",
        }
    }
}
