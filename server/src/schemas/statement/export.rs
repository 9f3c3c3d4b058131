use jiff::civil::Date;
use jiff::{Timestamp, Zoned};
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::domain::cents::Cents;
use crate::domain::formats::cpf::Cpf;
use crate::domain::ledger::{TransactionStatus, TransactionType};
use crate::domain::time::to_brasilia_time;

#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ExportFormat {
    Csv,
    Ofx,
    /// A self-contained A4 document, which the app prints to PDF.
    Html,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ExportQuery {
    #[param(inline)]
    pub format: ExportFormat,
    /// The first day, in Brasília. The default is the day of the first entry.
    pub start_date: Option<Date>,
    /// The last day, in Brasília. The default and the maximum is today.
    pub end_date: Option<Date>,
}

pub struct AccountHolder {
    pub name: String,
    pub cpf: Cpf,
    pub account_number: i64,
}

/// What every export format prints.
pub struct StatementExport {
    pub holder: AccountHolder,
    pub start_date: Date,
    pub end_date: Date,
    pub issued_at: Zoned,
    pub opening_balance: Cents,
    /// Oldest first.
    pub entries: Vec<StatementEntry>,
}

impl StatementExport {
    pub fn get_closing_balance(&self) -> Cents {
        self.entries.last().map_or(self.opening_balance, |entry| entry.balance_after)
    }

    pub fn sum_credits(&self) -> Cents {
        self.entries.iter().map(|entry| entry.amount.max(Cents::ZERO)).sum()
    }

    /// Returns a negative amount, or zero.
    pub fn sum_debits(&self) -> Cents {
        self.entries.iter().map(|entry| entry.amount.min(Cents::ZERO)).sum()
    }

    pub fn build_file_name(&self, extension: &str) -> String {
        format!("extrato-trecho-{}-a-{}.{extension}", self.start_date, self.end_date)
    }
}

/// One posting. A failed payment has two, which may be on different days.
pub struct StatementEntry {
    pub transaction_id: Uuid,
    pub transaction_type: TransactionType,
    pub status: TransactionStatus,
    pub counterparty_name: String,
    pub description: String,
    /// Negative for a debit.
    pub amount: Cents,
    pub balance_after: Cents,
    pub posted_at: Timestamp,
}

impl StatementEntry {
    pub fn is_credit(&self) -> bool {
        self.amount > Cents::ZERO
    }

    pub fn get_local_time(&self) -> Zoned {
        to_brasilia_time(self.posted_at)
    }

    /// Returns the type, with the status unless that is `Completed`.
    pub fn build_label(&self) -> String {
        let type_label = self.transaction_type.get_label();
        match self.status {
            TransactionStatus::Completed => type_label.to_owned(),
            TransactionStatus::Failed if self.is_credit() => {
                "Devolução de pagamento não realizado".to_owned()
            }
            status => format!("{type_label} ({})", status.get_label().to_lowercase()),
        }
    }
}
