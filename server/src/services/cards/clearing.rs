//! Captures and refunds. The card network has already moved this money, so each id posts exactly
//! once, whatever the state of the card, the account and the authorisation.

use super::authorisation::build_authorisation;
use super::lock_card_account;
use super::notices::{
    build_capture_notification, build_refund_notification, build_shortfall_ticket,
};
use crate::db::cards::authorisations::{find_authorisation, save_ended_authorisation};
use crate::db::cards::receipts::insert_receipt_details;
use crate::db::webhook_decisions::claim_decision;
use crate::domain::cards::{AuthorisationStatus, CardOperationKind};
use crate::domain::cents::Cents;
use crate::domain::ledger::{Direction, SystemAccount, TransactionType};
use crate::error::Result;
use crate::schemas::cards::webhooks::{CardCapture, CardOperation, CardRefund, ProcessorId};
use crate::schemas::transaction::Counterparty;
use crate::services::ledger::{self, NewTransaction};
use crate::services::notifications::notify_driver;
use crate::services::tickets::open_ticket;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

/// Debits the captured amount and ends the whole hold, if one is open.
pub async fn apply_capture(state: &AppState, capture: &CardCapture) -> Result<()> {
    let CardCapture { capture_id, operation } = capture;
    let mut work = UnitOfWork::begin(state).await?;
    let mut account = lock_card_account(&mut work, operation.card_id).await?;
    if !claim_event(&mut work, "card_capture", capture_id).await? {
        return Ok(());
    }

    let status = AuthorisationStatus::Captured;
    let mut authorisation =
        find_authorisation(&mut work, operation.card_id, operation.authorisation_id.as_str())
            .await?
            .unwrap_or_else(|| build_authorisation(operation, status, work.current_time));
    if let Some(hold_id) = authorisation.hold_id {
        ledger::capture_hold(&mut work, &mut account, hold_id).await?;
    }
    let transaction_type = match operation.kind {
        CardOperationKind::Purchase => TransactionType::Card,
        CardOperationKind::Withdrawal => TransactionType::Atm,
    };
    let debit = build_transaction(operation, transaction_type, Direction::Out);
    let (debit, shortfall) = ledger::post_forced_debit(&mut work, &mut account, debit).await?;
    insert_receipt_details(&mut work, debit.id, operation).await?;

    if shortfall > Cents::ZERO {
        open_ticket(&mut work, build_shortfall_ticket(&debit, shortfall)).await?;
    }
    // The approval has already told the driver about a capture that equals its hold.
    if authorisation.hold_id.is_none() || authorisation.amount_cents != debit.amount_cents {
        notify_driver(&mut work, build_capture_notification(&debit, shortfall)).await?;
    }
    authorisation.status = status;
    authorisation.captured_cents += debit.amount_cents;
    authorisation.transaction_id.get_or_insert(debit.id);
    save_ended_authorisation(&mut work, account.id, &authorisation).await?;
    Ok(work.commit().await?)
}

/// A refund can arrive before its capture, so its amount is not compared with the captured one.
pub async fn apply_refund(state: &AppState, refund: &CardRefund) -> Result<()> {
    let CardRefund { refund_id, operation } = refund;
    let mut work = UnitOfWork::begin(state).await?;
    let mut account = lock_card_account(&mut work, operation.card_id).await?;
    if !claim_event(&mut work, "card_refund", refund_id).await? {
        return Ok(());
    }

    let authorisation =
        find_authorisation(&mut work, operation.card_id, operation.authorisation_id.as_str())
            .await?;
    let credit = NewTransaction {
        original_transaction_id: authorisation.and_then(|stored| stored.transaction_id),
        ..build_transaction(operation, TransactionType::Refund, Direction::In)
    };
    let credit = ledger::post_transaction(&mut work, &mut account, credit).await?;
    insert_receipt_details(&mut work, credit.id, operation).await?;
    notify_driver(&mut work, build_refund_notification(&credit)).await?;
    Ok(work.commit().await?)
}

/// Returns false if `event_id` has been applied before.
async fn claim_event(
    work: &mut UnitOfWork,
    event_type: &str,
    event_id: &ProcessorId,
) -> Result<bool> {
    let current_time = work.current_time;
    Ok(claim_decision(work, event_type, event_id.as_str(), &true, current_time).await?.is_none())
}

fn build_transaction(
    operation: &CardOperation,
    transaction_type: TransactionType,
    direction: Direction,
) -> NewTransaction {
    NewTransaction {
        counterparty: Counterparty::from_name(operation.merchant_name.as_str()),
        ..NewTransaction::new(
            transaction_type,
            direction,
            operation.amount_cents,
            SystemAccount::CARD,
        )
    }
}
