//! The Portuguese names that exports, search and the public receipt page share.

use crate::domain::ledger::{TransactionStatus, TransactionType};

impl TransactionType {
    pub fn get_label(self) -> &'static str {
        match self {
            Self::PixOut => "Pix enviado",
            Self::PixIn => "Pix recebido",
            Self::Bill => "Boleto",
            Self::Fuel => "Abastecimento",
            Self::Card => "Compra no cartão",
            Self::Atm => "Saque",
            Self::Cashback => "Cashback",
            Self::Refund => "Devolução",
            Self::Adjustment => "Ajuste",
        }
    }
}

impl TransactionStatus {
    pub fn get_label(self) -> &'static str {
        match self {
            Self::Pending => "Processando",
            Self::Completed => "Concluído",
            Self::Failed => "Não realizado",
            Self::Reversed => "Estornado",
        }
    }
}
