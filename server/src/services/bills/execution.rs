//! Pays scheduled bills. A lease keeps replicas from repeating each other's gateway lookups; the
//! status, read under the account's lock, is what makes each bill pay once.

use anyhow::Context;
use futures_util::future::join_all;
use jiff::SignedDuration;
use jiff_sqlx::ToSqlx;
use sqlx::types::Json;

use super::amounts::apply_approved_amount;
use super::lookups::fetch_terms;
use super::notices::{build_delay_notification, build_failure_notification};
use super::payments::debit_bill;
use super::schedules::lock_bill;
use crate::db;
use crate::db::bills::schedules::{DueBill, lease_due_bills};
use crate::domain::bills::{LAST_ATTEMPT_HOUR, get_next_attempt_time};
use crate::domain::time::get_brasilia_date;
use crate::error::{AppError, Problem, Result};
use crate::schemas::bills::BillStatus;
use crate::services::notifications::notify_driver;
use crate::services::payments::outbox::submit_with_timeout;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

/// Also the delay before a retry after a crash or a gateway outage.
const LEASE_DURATION: SignedDuration = SignedDuration::from_mins(5);

/// Attempts one batch. One failure does not stop the others.
pub async fn execute_scheduled_bills(state: &AppState) -> Result<usize> {
    let current_time = state.clock.now();
    let lease_end = current_time + LEASE_DURATION;
    let due_bills =
        lease_due_bills(&mut *state.pool.acquire().await?, current_time, lease_end).await?;
    let results = join_all(due_bills.iter().map(|due_bill| execute_bill(state, due_bill))).await;
    results.into_iter().collect::<Result<()>>()?;
    Ok(due_bills.len())
}

async fn execute_bill(state: &AppState, due_bill: &DueBill) -> Result<()> {
    match attempt_payment(state, due_bill).await {
        Err(AppError::Refusal(problem)) => record_refusal(state, due_bill, &problem).await,
        result => result,
    }
}

async fn attempt_payment(state: &AppState, due_bill: &DueBill) -> Result<()> {
    let today = get_brasilia_date(state.clock.now());
    let mut terms = fetch_terms(state, &due_bill.digitable_line, today).await?;

    let mut work = UnitOfWork::begin(state).await?;
    let (mut account, mut bill) = lock_bill(&mut work, due_bill.account_id, due_bill.id).await?;
    if bill.status != BillStatus::Scheduled {
        return Ok(());
    }
    terms.amounts = apply_approved_amount(terms.amounts, bill.terms.amounts)?;
    bill.terms = Json(terms);
    let transaction_id =
        debit_bill(&mut work, &mut account, &mut bill, state.config.bill_cutoff_time).await?;
    work.commit().await?;
    submit_with_timeout(state, transaction_id).await;
    Ok(())
}

/// Delays or fails the bill. The driver hears of each cause of delay once, and of the failure.
async fn record_refusal(state: &AppState, due_bill: &DueBill, problem: &Problem) -> Result<()> {
    let mut work = UnitOfWork::begin(state).await?;
    let (_, mut bill) = lock_bill(&mut work, due_bill.account_id, due_bill.id).await?;
    if bill.status != BillStatus::Scheduled {
        return Ok(());
    }
    let execution_date = bill.scheduled_for.context("scheduled bill has no scheduled_for")?;
    let next_attempt_time = get_next_attempt_time(execution_date.to_jiff(), work.current_time);

    let (next_attempt_at, reason) = match (problem.code.as_ref(), next_attempt_time) {
        ("insufficient_funds", Some(attempt_time)) => (
            Some(attempt_time.to_sqlx()),
            format!("Saldo insuficiente. Tentamos de hora em hora até as {LAST_ATTEMPT_HOUR}h."),
        ),
        // An outage is not an attempt: the bill is due again when its lease ends.
        ("gateway_unavailable", Some(_)) => return Ok(()),
        ("gateway_unavailable", None) => (
            bill.next_attempt_at,
            "O sistema de boletos está fora do ar. Tentamos de novo quando ele voltar.".to_owned(),
        ),
        _ => (None, format!("{}.", problem.title.trim_end_matches('.'))),
    };
    let is_new_reason = bill.failure_reason.as_ref() != Some(&reason);
    if next_attempt_at.is_none() {
        bill.status = BillStatus::Failed;
        notify_driver(&mut work, build_failure_notification(&bill, &reason)).await?;
    } else if is_new_reason {
        notify_driver(&mut work, build_delay_notification(&bill, &reason)).await?;
    }
    bill.next_attempt_at = next_attempt_at;
    bill.failure_reason = Some(reason);
    db::bills::records::save_bill(&mut work, &bill).await?;
    Ok(work.commit().await?)
}
