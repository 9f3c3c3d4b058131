//! Applies the gateway's result, from a response or a webhook, to a pending payment.

use uuid::Uuid;

use crate::db;
use crate::domain::formats::text::clean_single_line;
use crate::domain::ledger::{TransactionStatus, TransactionType};
use crate::error::{OrNotFound, Result};
use crate::schemas::notifications::{NewNotification, NotificationCategory, NotificationSubject};
use crate::schemas::payments::{PaymentResult, PaymentStatus};
use crate::schemas::tickets::{NewTicket, TicketKind};
use crate::schemas::transaction::Transaction;
use crate::services::bills::payments::apply_bill_result;
use crate::services::ledger;
use crate::services::notifications::notify_driver;
use crate::services::tickets::open_ticket;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const DEFAULT_REJECTION_REASON: &str = "A instituição de destino recusou o pagamento.";

/// The first final result wins. Only a rejection returns the money.
pub async fn apply_payment_result(
    state: &AppState,
    transaction_id: Uuid,
    result: PaymentResult,
) -> Result<()> {
    // PostgreSQL refuses U+0000, so a reason that has it would keep the payment pending for ever.
    let reason = clean_single_line(&result.reason.unwrap_or_default());
    let rejection_reason = match result.status {
        PaymentStatus::Pending => return Ok(()),
        PaymentStatus::Completed => None,
        PaymentStatus::Rejected if reason.is_empty() => Some(DEFAULT_REJECTION_REASON),
        PaymentStatus::Rejected => Some(reason.as_str()),
    };
    let mut work = UnitOfWork::begin(state).await?;
    let payment = db::outgoing_payments::find_payment(&mut work, transaction_id)
        .await?
        .or_not_found("payment")?;
    let mut account = ledger::lock_account(&mut work, payment.account_id).await?;
    if !db::outgoing_payments::finish_payment(&mut work, transaction_id, rejection_reason).await? {
        return report_conflict(work, transaction_id, rejection_reason.is_some()).await;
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

/// Opens a ticket if a later result contradicts the stored one. The ledger then differs from the
/// partner's by the payment's amount, and only a person can find out which result is true.
async fn report_conflict(
    mut work: UnitOfWork,
    transaction_id: Uuid,
    is_rejected: bool,
) -> Result<()> {
    let payment = db::outgoing_payments::find_payment(&mut work, transaction_id)
        .await?
        .or_not_found("payment")?;
    let conflict = match (payment.rejection_reason.is_some(), is_rejected) {
        (true, false) => "recusou e depois confirmou. O valor já voltou para o motorista",
        (false, true) => "confirmou e depois recusou. O valor não voltou para o motorista",
        _ => return Ok(()),
    };
    let amount = payment.amount_cents.format_brl();
    let ticket = NewTicket {
        kind: TicketKind::ConflictingPaymentResult,
        account_id: payment.account_id,
        transaction_id: Some(transaction_id),
        fuel_order_id: None,
        description: format!("Pagamento de {amount} que o parceiro {conflict}."),
    };
    open_ticket(&mut work, ticket).await?;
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
