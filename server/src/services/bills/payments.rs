use jiff::civil::Time;
use jiff_sqlx::ToSqlx;
use uuid::Uuid;

use super::amounts::apply_requested_amount;
use super::lookups::{BILL_ALREADY_PAID, require_unpaid};
use super::notices::build_paid_notification;
use super::schedules::schedule_bill;
use crate::db;
use crate::db::bills::records::save_bill;
use crate::domain::bills::get_clearing_date;
use crate::domain::ledger::{Direction, SystemAccount, TransactionType};
use crate::error::{OrNotFound, Refusal, Result, convert_violation};
use crate::gateway::bills::BillInstruction;
use crate::gateway::payments::PaymentInstruction;
use crate::schemas::bills::{Bill, BillPaymentRequest, BillStatus, BillTerms};
use crate::schemas::transaction::Counterparty;
use crate::services::ledger::{self, LockedAccount, NewTransaction};
use crate::services::notifications::notify_driver;
use crate::services::payments::idempotency::{IdempotentRequest, execute_idempotent_request};
use crate::services::payments::outbox::{enqueue_payment, submit_with_timeout};
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const LOOKUP_NOT_FOUND: Refusal =
    Refusal::new(404, "lookup_not_found", "Esta consulta venceu. Confira o valor de novo.");

/// Pays or schedules the bill of a lookup, and returns its current state.
pub async fn pay_bill(
    state: &AppState,
    request: &IdempotentRequest,
    body: BillPaymentRequest,
) -> Result<Bill> {
    let (account_id, cutoff_time) = (request.account_id, state.config.bill_cutoff_time);
    let response = execute_idempotent_request(state, request, |work| {
        Box::pin(create_bill(work, account_id, body, cutoff_time))
    })
    .await?;
    let bill = get_bill(state, account_id, response.get_resource_id()?).await?;
    let (BillStatus::Pending, Some(transaction_id)) = (bill.status, bill.transaction_id) else {
        return Ok(bill);
    };
    submit_with_timeout(state, transaction_id).await;
    get_bill(state, account_id, bill.id).await
}

pub async fn get_bill(state: &AppState, account_id: Uuid, bill_id: Uuid) -> Result<Bill> {
    let mut connection = state.pool.acquire().await?;
    db::bills::records::find_bill(&mut connection, account_id, bill_id).await?.or_not_found("bill")
}

/// Records the gateway's final result on the bill that `transaction_id` pays.
pub async fn apply_bill_result(
    work: &mut UnitOfWork,
    account: &LockedAccount,
    transaction_id: Uuid,
    rejection_reason: Option<&str>,
) -> Result<()> {
    let mut bills = db::bills::records::list_bills_by_transaction(work, &[transaction_id]).await?;
    let mut bill = bills.remove(&transaction_id).or_not_found("bill")?;
    if let Some(reason) = rejection_reason {
        bill.status = BillStatus::Failed;
        bill.failure_reason = Some(reason.to_owned());
        bill.clearing_date = None;
    } else {
        bill.status = BillStatus::Paid;
        db::bills::schedules::cancel_schedules(work, account.id, Some(&bill.terms.barcode)).await?;
        if bill.scheduled_for.is_some() {
            notify_driver(work, build_paid_notification(&bill)).await?;
        }
    }
    Ok(save_bill(work, &bill).await?)
}

/// Debits `bill`, adds it to the outbox and saves it as pending. Returns the transaction's id.
pub(super) async fn debit_bill(
    work: &mut UnitOfWork,
    account: &mut LockedAccount,
    bill: &mut Bill,
    cutoff_time: Time,
) -> Result<Uuid> {
    let payer = db::statement::receipts::get_account_holder(work, account.id).await?;
    let instruction = PaymentInstruction::Bill(BillInstruction {
        barcode: bill.terms.barcode.clone(),
        payer_name: payer.name,
        payer_cpf: payer.cpf.as_str().to_owned(),
    });
    let debit = enqueue_payment(work, account, build_debit(&bill.terms), instruction).await?;

    bill.status = BillStatus::Pending;
    bill.transaction_id = Some(debit.id);
    bill.clearing_date = Some(get_clearing_date(work.current_time, cutoff_time).to_sqlx());
    bill.next_attempt_at = None;
    bill.failure_reason = None;
    save_bill(work, bill).await.map_err(|error| {
        let refusal = BILL_ALREADY_PAID.with_detail("a concurrent payment has this barcode");
        convert_violation(error, "bills_paid_once", refusal)
    })?;
    Ok(debit.id)
}

async fn create_bill(
    work: &mut UnitOfWork,
    account_id: Uuid,
    body: BillPaymentRequest,
    cutoff_time: Time,
) -> Result<Bill> {
    let (lookup_id, current_time) = (body.lookup_id, work.current_time);
    let mut account = ledger::lock_account(work, account_id).await?;
    ledger::require_active(&account)?;
    let Some(mut terms) =
        db::bills::lookups::find_terms(work, account_id, lookup_id, current_time).await?
    else {
        let detail = format!("lookup {lookup_id} has expired or does not exist");
        return Err(LOOKUP_NOT_FOUND.with_detail(detail).into());
    };
    terms.amounts = apply_requested_amount(terms.amounts, body.amount_cents)?;
    require_unpaid(work, &terms.barcode).await?;

    let mut bill = Bill {
        id: Uuid::now_v7(),
        account_id,
        status: BillStatus::Scheduled,
        terms,
        scheduled_for: None,
        next_attempt_at: None,
        failure_reason: None,
        transaction_id: None,
        clearing_date: None,
        created_at: current_time.to_sqlx(),
    };
    if let Some(requested_date) = body.scheduled_for {
        schedule_bill(work, &mut bill, requested_date).await?;
    } else {
        debit_bill(work, &mut account, &mut bill, cutoff_time).await?;
    }
    Ok(bill)
}

fn build_debit(terms: &BillTerms) -> NewTransaction {
    let amount = terms.amounts.total_cents;
    NewTransaction {
        counterparty: Counterparty {
            name: terms.payee.clone(),
            institution: terms.institution.clone(),
            doc_masked: terms.payee_doc_masked.clone(),
        },
        ..NewTransaction::new(TransactionType::Bill, Direction::Out, amount, SystemAccount::BILLS)
    }
}
