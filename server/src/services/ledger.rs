//! The ledger: every change to a balance or a hold starts here.
//!
//! A posting is an append-only double entry between a driver's account and a system account, and
//! `db::ledger::post_entry` is the one function that writes it. A correction is a new posting.
//! Each function takes a `LockedAccount`, so its checks still hold when it writes. Lock accounts in
//! id order, and an account before its orders and holds.

use jiff_sqlx::ToSqlx;
use uuid::Uuid;

use super::unit_of_work::UnitOfWork;
use crate::db;
pub use crate::db::ledger::LockedAccount;
use crate::domain::account::{AccountStatus, INSTITUTION_NAME, KycStatus};
use crate::domain::cents::Cents;
use crate::domain::ledger::{
    Direction, HoldStatus, SystemAccount, TransactionStatus, TransactionType,
};
use crate::error::{OrNotFound, Refusal, Result, require_valid_amount};
use crate::events::EventKind;
use crate::schemas::tickets::{NewTicket, TicketKind};
use crate::schemas::transaction::{Counterparty, Transaction};

pub const ACCOUNT_NOT_ACTIVE: Refusal =
    Refusal::new(403, "account_not_active", "Sua conta ainda não foi liberada.");
const INSUFFICIENT_FUNDS: Refusal = Refusal::new(422, "insufficient_funds", "Saldo insuficiente");

pub struct NewTransaction {
    pub transaction_type: TransactionType,
    pub direction: Direction,
    pub amount: Cents,
    pub system_account: SystemAccount,
    pub status: TransactionStatus,
    pub counterparty: Counterparty,
    pub description: String,
    pub end_to_end_id: Option<String>,
    pub original_transaction_id: Option<Uuid>,
}

impl NewTransaction {
    /// Returns a completed transaction with Trecho as the counterparty.
    pub fn new(
        transaction_type: TransactionType,
        direction: Direction,
        amount: Cents,
        system_account: SystemAccount,
    ) -> Self {
        Self {
            transaction_type,
            direction,
            amount,
            system_account,
            status: TransactionStatus::Completed,
            counterparty: Counterparty::from_name(INSTITUTION_NAME),
            description: String::new(),
            end_to_end_id: None,
            original_transaction_id: None,
        }
    }
}

/// Locks the account until `work` ends. The commit tells the driver's phone to refresh.
pub async fn lock_account(work: &mut UnitOfWork, account_id: Uuid) -> Result<LockedAccount> {
    work.queue_event(account_id, EventKind::DataChanged);
    db::ledger::lock_account(work, account_id).await?.or_not_found("account")
}

/// Locks two different accounts in id order, and returns them in argument order.
pub async fn lock_account_pair(
    work: &mut UnitOfWork,
    first_id: Uuid,
    second_id: Uuid,
) -> Result<(LockedAccount, LockedAccount)> {
    let lower = lock_account(work, first_id.min(second_id)).await?;
    let higher = lock_account(work, first_id.max(second_id)).await?;
    Ok(if lower.id == first_id { (lower, higher) } else { (higher, lower) })
}

pub fn require_active(account: &LockedAccount) -> Result<()> {
    if account.is_active() {
        return Ok(());
    }
    let LockedAccount { status, kyc_status, .. } = account;
    let problem = ACCOUNT_NOT_ACTIVE
        .with_detail(format!("status is {status:?} and kyc_status is {kyc_status:?}"));
    Err(match (status, kyc_status) {
        (AccountStatus::Blocked, _) => {
            problem.with_title("Sua conta está bloqueada. Fale com o atendimento.")
        }
        (AccountStatus::Closed, _) => problem.with_title("Esta conta foi encerrada."),
        (_, KycStatus::Rejected) => problem.with_title("Seu cadastro não foi aprovado."),
        _ => problem,
    }
    .into())
}

pub fn require_funds(account: &LockedAccount, amount: Cents) -> Result<()> {
    let available = account.get_available_cents();
    if amount > available {
        return Err(INSUFFICIENT_FUNDS
            .with_detail(format!("amount_cents {amount} exceeds available_cents {available}"))
            .into());
    }
    Ok(())
}

/// Posts a credit, or a debit that the available balance covers.
pub async fn post_transaction(
    work: &mut UnitOfWork,
    account: &mut LockedAccount,
    new_transaction: NewTransaction,
) -> Result<Transaction> {
    let transaction = post_new_entry(work, account, new_transaction).await?;
    if transaction.direction == Direction::In && account.status == AccountStatus::Closed {
        open_closed_account_ticket(work, &transaction).await?;
    }
    collect_receivable(work, account).await?;
    Ok(transaction)
}

/// Posts a debit that cannot be refused, and returns it with its shortfall: the part above the
/// available balance, which Trecho advances and the driver then owes.
pub async fn post_forced_debit(
    work: &mut UnitOfWork,
    account: &mut LockedAccount,
    debit: NewTransaction,
) -> Result<(Transaction, Cents)> {
    require_valid_amount("amountCents", debit.amount)?;
    let shortfall = (debit.amount - account.get_available_cents()).max(Cents::ZERO);
    if shortfall > Cents::ZERO {
        post_receivable_entry(work, account, Direction::In, shortfall, "Valor adiantado").await?;
    }
    Ok((post_transaction(work, account, debit).await?, shortfall))
}

/// Marks a pending debit as failed and returns its money.
pub async fn return_pending_debit(
    work: &mut UnitOfWork,
    account: &mut LockedAccount,
    debit: Transaction,
) -> Result<Transaction> {
    let debit = Transaction { status: TransactionStatus::Failed, ..debit };
    let system_account = db::ledger::get_system_account(work, debit.id).await?;
    let current_time = work.current_time;
    db::ledger::post_entry(work, account, &debit, system_account, debit.amount_cents, current_time)
        .await?;
    collect_receivable(work, account).await?;
    Ok(debit)
}

/// Reserves `amount` of an active account's available balance, and returns the hold's id.
pub async fn create_hold(
    work: &mut UnitOfWork,
    account: &mut LockedAccount,
    amount: Cents,
) -> Result<Uuid> {
    let hold_id = Uuid::now_v7();
    create_hold_with_id(work, account, hold_id, amount).await?;
    Ok(hold_id)
}

/// Like `create_hold`, for a caller that has already stored a reference to `hold_id`.
pub async fn create_hold_with_id(
    work: &mut UnitOfWork,
    account: &mut LockedAccount,
    hold_id: Uuid,
    amount: Cents,
) -> Result<()> {
    require_active(account)?;
    require_funds(account, amount)?;
    let current_time = work.current_time;
    work.queue_event(account.id, EventKind::DataChanged);
    Ok(db::ledger::insert_hold(work, account, hold_id, amount, current_time).await?)
}

/// Ends a hold for the debit that the caller posts next.
pub async fn capture_hold(
    work: &mut UnitOfWork,
    account: &mut LockedAccount,
    hold_id: Uuid,
) -> Result<()> {
    let current_time = work.current_time;
    Ok(db::ledger::end_hold(work, account, hold_id, HoldStatus::Captured, current_time).await?)
}

/// Ends a hold with no debit.
pub async fn release_hold(
    work: &mut UnitOfWork,
    account: &mut LockedAccount,
    hold_id: Uuid,
) -> Result<()> {
    let current_time = work.current_time;
    db::ledger::end_hold(work, account, hold_id, HoldStatus::Released, current_time).await?;
    collect_receivable(work, account).await
}

async fn post_new_entry(
    work: &mut UnitOfWork,
    account: &mut LockedAccount,
    entry: NewTransaction,
) -> Result<Transaction> {
    require_valid_amount("amountCents", entry.amount)?;
    if entry.direction == Direction::Out {
        require_funds(account, entry.amount)?;
    }
    let current_time = work.current_time;
    let change = entry.direction.apply_sign(entry.amount);
    let transaction = Transaction {
        id: Uuid::now_v7(),
        account_id: account.id,
        transaction_type: entry.transaction_type,
        direction: entry.direction,
        status: entry.status,
        amount_cents: entry.amount,
        fee_cents: Cents::ZERO,
        counterparty: entry.counterparty,
        description: entry.description,
        end_to_end_id: entry.end_to_end_id,
        original_transaction_id: entry.original_transaction_id,
        created_at: current_time.to_sqlx(),
    };
    work.queue_event(account.id, EventKind::DataChanged);
    let created_at = db::ledger::post_entry(
        work,
        account,
        &transaction,
        entry.system_account,
        change,
        current_time,
    )
    .await?;
    Ok(Transaction { created_at, ..transaction })
}

/// Repays as much of the driver's receivable as the available balance allows.
async fn collect_receivable(work: &mut UnitOfWork, account: &mut LockedAccount) -> Result<()> {
    let amount = account.receivable_cents.min(account.get_available_cents());
    if amount > Cents::ZERO {
        post_receivable_entry(
            work,
            account,
            Direction::Out,
            amount,
            "Devolução do valor adiantado",
        )
        .await?;
    }
    Ok(())
}

async fn post_receivable_entry(
    work: &mut UnitOfWork,
    account: &mut LockedAccount,
    direction: Direction,
    amount: Cents,
    description: &str,
) -> Result<Transaction> {
    let entry = NewTransaction {
        description: description.to_owned(),
        ..NewTransaction::new(
            TransactionType::Adjustment,
            direction,
            amount,
            SystemAccount::RECEIVABLE,
        )
    };
    post_new_entry(work, account, entry).await
}

async fn open_closed_account_ticket(work: &mut UnitOfWork, credit: &Transaction) -> Result<()> {
    let ticket = NewTicket {
        kind: TicketKind::ClosedAccountCredit,
        account_id: credit.account_id,
        transaction_id: Some(credit.id),
        fuel_order_id: None,
        description: format!(
            "Uma conta encerrada recebeu {}. Combine a devolução com o titular.",
            credit.amount_cents.format_brl()
        ),
    };
    super::tickets::open_ticket(work, ticket).await?;
    Ok(())
}
