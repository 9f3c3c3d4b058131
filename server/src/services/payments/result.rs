//! Applies the gateway's result, from a response or a webhook, to a pending payment.

use uuid::Uuid;

use crate::db;
use crate::domain::ledger::{TransactionStatus, TransactionType};
use crate::error::{OrNotFound, Result};
use crate::schemas::notifications::{NewNotification, NotificationCategory, NotificationSubject};
use crate::schemas::payments::{PaymentResult, PaymentStatus};
use crate::schemas::transaction::Transaction;
use crate::services::bills::payments::apply_bill_result;
use crate::services::ledger;
use crate::services::notifications::notify_driver;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const DEFAULT_REJECTION_REASON: &str = "A instituição de destino recusou o pagamento.";

/// The first final result wins. Only a rejection returns the money.
pub async fn apply_payment_result(
    state: &AppState,
    transaction_id: Uuid,
    result: PaymentResult,
) -> Result<()> {
    let rejection_reason = match result.status {
        PaymentStatus::Pending => return Ok(()),
        PaymentStatus::Completed => None,
        PaymentStatus::Rejected => {
            Some(result.reason.as_deref().unwrap_or(DEFAULT_REJECTION_REASON))
        }
    };
    let mut work = UnitOfWork::begin(state).await?;
    let payment = db::outgoing_payments::find_payment(&mut work, transaction_id)
        .await?
        .or_not_found("payment")?;
    let mut account = ledger::lock_account(&mut work, payment.account_id).await?;
    if !db::outgoing_payments::finish_payment(&mut work, transaction_id, rejection_reason).await? {
        return Ok(());
    }

    if rejection_reason.is_some() {
        let debit = db::transactions::find_transaction(&mut work, account.id, transaction_id)
            .await?
            .or_not_found("transaction")?;
        let debit = ledger::return_pending_debit(&mut work, &mut account, debit).await?;
        notify_driver(&mut work, build_failure_notification(&debit)).await?;
    } else {
        db::transactions::update_status(&mut work, transaction_id, TransactionStatus::Completed)
            .await?;
    }
    if payment.instruction["kind"] == "bill" {
        apply_bill_result(&mut work, &account, transaction_id, rejection_reason).await?;
    }
    Ok(work.commit().await?)
}

fn build_failure_notification(debit: &Transaction) -> NewNotification {
    let (category, title) = match debit.transaction_type {
        TransactionType::Bill => (NotificationCategory::Bills, "Conta não paga"),
        _ => (NotificationCategory::Pix, "Pix não enviado"),
    };
    NewNotification {
        account_id: debit.account_id,
        category,
        subject_type: NotificationSubject::Transaction,
        subject_id: debit.id,
        title: title.to_owned(),
        body: format!(
            "O pagamento de {} para {} foi recusado. O valor voltou para o seu saldo.",
            debit.amount_cents.format_brl(),
            debit.counterparty.name
        ),
    }
}
