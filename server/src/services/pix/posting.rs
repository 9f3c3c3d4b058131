//! The ledger entries that transfers and refunds share.

use crate::domain::cents::Cents;
use crate::domain::formats::text::clean_single_line;
use crate::domain::ledger::{Direction, SystemAccount, TransactionType};
use crate::error::{AppError, Refusal, Result, is_constraint_violation};
use crate::schemas::notifications::{NewNotification, NotificationCategory, NotificationSubject};
use crate::schemas::transaction::{Counterparty, Transaction};
use crate::services::ledger::{self, LockedAccount, NewTransaction};
use crate::services::notifications::notify_driver;
use crate::services::text_input::require_max_length;
use crate::services::unit_of_work::UnitOfWork;

const MAX_MESSAGE_LENGTH: usize = 140;
const ID_IN_USE: Refusal = Refusal::new(409, "end_to_end_id_in_use", "Este Pix já foi recebido.");

/// The fields that both sides of a transfer or a refund record.
pub(super) struct PixDetails {
    pub end_to_end_id: String,
    pub amount: Cents,
    pub message: String,
}

impl PixDetails {
    pub fn build_transfer(
        &self,
        direction: Direction,
        counterparty: Counterparty,
    ) -> NewTransaction {
        let transaction_type = match direction {
            Direction::In => TransactionType::PixIn,
            Direction::Out => TransactionType::PixOut,
        };
        NewTransaction {
            counterparty,
            description: self.message.clone(),
            end_to_end_id: Some(self.end_to_end_id.clone()),
            ..NewTransaction::new(transaction_type, direction, self.amount, SystemAccount::PIX)
        }
    }

    pub fn build_refund(&self, direction: Direction, original: &Transaction) -> NewTransaction {
        NewTransaction {
            transaction_type: TransactionType::Refund,
            original_transaction_id: Some(original.id),
            ..self.build_transfer(direction, original.counterparty.clone())
        }
    }
}

/// Returns the driver's `message` as one line, or refuses it if it exceeds what PIX carries.
pub(super) fn parse_message(message: Option<&str>) -> Result<String> {
    require_max_length(
        "message",
        clean_single_line(message.unwrap_or_default()),
        MAX_MESSAGE_LENGTH,
    )
}

/// Posts a received transfer or refund, and notifies the driver.
pub(super) async fn post_credit(
    work: &mut UnitOfWork,
    account: &mut LockedAccount,
    credit: NewTransaction,
) -> Result<()> {
    let credit = match ledger::post_transaction(work, account, credit).await {
        Err(AppError::Database(error))
            if is_constraint_violation(&error, "transactions_by_end_to_end_id") =>
        {
            return Err(ID_IN_USE.with_detail("another credit has this endToEndId").into());
        }
        result => result?,
    };
    let (amount, name) = (credit.amount_cents.format_brl(), credit.counterparty.name);
    let (title, body) = match credit.transaction_type {
        TransactionType::Refund => ("Pix devolvido", format!("{name} devolveu {amount}.")),
        _ => ("Pix recebido", format!("Você recebeu {amount} de {name}.")),
    };
    let notification = NewNotification {
        account_id: account.id,
        category: NotificationCategory::Pix,
        subject_type: NotificationSubject::Transaction,
        subject_id: credit.id,
        title: title.to_owned(),
        body,
    };
    notify_driver(work, notification).await
}
