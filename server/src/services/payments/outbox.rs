//! Sends PIX and bill payments to the gateway: commit first, then call.
//!
//! The debit and its outbox row commit together. Every attempt sends the same id, which the gateway
//! deduplicates. No database transaction spans a gateway call.

use std::time::Duration;

use anyhow::Context;
use futures_util::future::join_all;
use jiff::SignedDuration;
use serde_json::json;
use uuid::Uuid;

use super::result::apply_payment_result;
use crate::db;
use crate::db::outgoing_payments::OutgoingPayment;
use crate::domain::ledger::TransactionStatus;
use crate::error::{OrNotFound, Result};
use crate::gateway::payments::{PaymentInstruction, PaymentOrder, send_payment};
use crate::schemas::tickets::{NewTicket, TicketKind};
use crate::schemas::transaction::Transaction;
use crate::services::background::spawn_and_wait;
use crate::services::ledger::{self, LockedAccount, NewTransaction};
use crate::services::tickets::open_ticket;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const RESULT_TIMEOUT: Duration = Duration::from_secs(3);
const FIRST_RETRY_DELAY: SignedDuration = SignedDuration::from_secs(10);
const MAX_RETRY_DOUBLINGS: i32 = 5;
const TICKET_DELAY: SignedDuration = SignedDuration::from_hours(1);

/// Posts `debit` as pending on an active account, and adds it to the outbox.
pub async fn enqueue_payment(
    work: &mut UnitOfWork,
    account: &mut LockedAccount,
    debit: NewTransaction,
    instruction: PaymentInstruction,
) -> Result<Transaction> {
    ledger::require_active(account)?;
    let debit = NewTransaction { status: TransactionStatus::Pending, ..debit };
    let transaction = ledger::post_transaction(work, account, debit).await?;
    let next_attempt_at = work.current_time + FIRST_RETRY_DELAY;
    db::outgoing_payments::insert_payment(work, &transaction, json!(instruction), next_attempt_at)
        .await?;
    Ok(transaction)
}

/// Submits a committed payment, and waits up to `RESULT_TIMEOUT` for its result.
pub async fn submit_with_timeout(state: &AppState, transaction_id: Uuid) {
    let task_state = state.clone();
    let task = async move { submit_payment(&task_state, transaction_id).await };
    spawn_and_wait(state, RESULT_TIMEOUT, format!("submission of {transaction_id}"), task).await;
}

/// Does nothing unless `transaction_id` is waiting in the outbox.
async fn submit_payment(state: &AppState, transaction_id: Uuid) -> Result<()> {
    let payment =
        db::outgoing_payments::find_payment(&mut *state.pool.acquire().await?, transaction_id)
            .await?;
    let Some(payment) = payment.filter(|payment| payment.next_attempt_at.is_some()) else {
        return Ok(());
    };
    let order = PaymentOrder {
        payment_id: transaction_id,
        amount_cents: payment.amount_cents,
        instruction: serde_json::from_value(payment.instruction)
            .context("stored instruction is invalid")?,
    };
    match send_payment(&state.gateway, &order).await {
        Ok(result) => apply_payment_result(state, transaction_id, result).await,
        // The gateway may have paid, so the payment stays pending until a retry learns the result.
        Err(_) => Ok(()),
    }
}

pub async fn retry_pending_payments(state: &AppState) -> Result<usize> {
    let current_time = state.clock.now();
    let mut connection = state.pool.acquire().await?;
    let oldest_time = db::outgoing_payments::find_oldest_pending_time(&mut connection).await?;
    let due_ids =
        db::outgoing_payments::list_due_payment_ids(&mut connection, current_time).await?;
    drop(connection);

    let oldest_age = current_time.duration_since(oldest_time.unwrap_or(current_time));
    metrics::gauge!("trecho_oldest_pending_payment_age_seconds").set(oldest_age.as_secs_f64());

    let results = join_all(due_ids.iter().map(|id| retry_payment(state, *id))).await;
    results.into_iter().collect::<Result<()>>()?;
    Ok(due_ids.len())
}

async fn retry_payment(state: &AppState, transaction_id: Uuid) -> Result<()> {
    let mut work = UnitOfWork::begin(state).await?;
    let current_time = work.current_time;
    let payment = db::outgoing_payments::find_payment(&mut work, transaction_id)
        .await?
        .or_not_found("payment")?;
    let next_attempt_at =
        current_time + FIRST_RETRY_DELAY * (1 << payment.attempt_count.min(MAX_RETRY_DOUBLINGS));
    if !db::outgoing_payments::claim_attempt(
        &mut work,
        transaction_id,
        current_time,
        next_attempt_at,
    )
    .await?
    {
        return Ok(());
    }
    if current_time.duration_since(payment.created_at) >= TICKET_DELAY {
        open_ticket(&mut work, build_unknown_payment_ticket(&payment)).await?;
    }
    work.commit().await?;
    submit_payment(state, transaction_id).await
}

fn build_unknown_payment_ticket(payment: &OutgoingPayment) -> NewTicket {
    NewTicket {
        kind: TicketKind::UnknownPayment,
        account_id: payment.account_id,
        transaction_id: Some(payment.transaction_id),
        fuel_order_id: None,
        description: format!(
            "Pagamento de {} sem resultado do parceiro há mais de 1 hora.",
            payment.amount_cents.format_brl()
        ),
    }
}
