//! The only statements that write `balance_cents`, `held_cents` or `receivable_cents`. Their one
//! caller is `services::ledger`.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::domain::account::{AccountStatus, KycStatus};
use crate::domain::cents::Cents;
use crate::domain::ledger::{HoldStatus, SystemAccount};
use crate::domain::statement::search::build_search_text;
use crate::schemas::transaction::Transaction;

/// An account whose row the current transaction has locked with `FOR NO KEY UPDATE`.
#[derive(Debug)]
pub struct LockedAccount {
    pub id: Uuid,
    pub status: AccountStatus,
    pub kyc_status: KycStatus,
    pub balance_cents: Cents,
    pub held_cents: Cents,
    pub receivable_cents: Cents,
}

impl LockedAccount {
    pub fn get_available_cents(&self) -> Cents {
        self.balance_cents - self.held_cents
    }

    /// Returns whether the account may start a payment or a hold, or accept a PIX.
    pub fn is_active(&self) -> bool {
        self.status == AccountStatus::Active && self.kyc_status == KycStatus::Approved
    }
}

/// `FOR NO KEY UPDATE` does not wait for inserts that reference the account; `FOR UPDATE` would
/// deadlock with them.
pub async fn lock_account(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Option<LockedAccount>> {
    sqlx::query_as!(
        LockedAccount,
        "SELECT id, status, kyc_status, balance_cents, held_cents, receivable_cents
         FROM accounts WHERE id = $1 FOR NO KEY UPDATE",
        account_id,
    )
    .fetch_optional(connection)
    .await
}

/// Changes the balance by `change`, appends the posting, and inserts `transaction` or updates its
/// status, in one round trip. Returns the posting's time, which never precedes the account's
/// previous posting, so that time order is also balance order.
pub async fn post_entry(
    connection: &mut PgConnection,
    account: &mut LockedAccount,
    transaction: &Transaction,
    system_account: SystemAccount,
    change: Cents,
    current_time: Timestamp,
) -> sqlx::Result<jiff_sqlx::Timestamp> {
    let receivable_change =
        if system_account == SystemAccount::RECEIVABLE { change } else { Cents::ZERO };
    let posted_at = sqlx::query_scalar!(
        "WITH account AS (
             UPDATE accounts
             SET balance_cents = balance_cents + $2, receivable_cents = receivable_cents + $3,
                 last_posted_at = GREATEST(last_posted_at, $4)
             WHERE id = $1
             RETURNING balance_cents, last_posted_at
         ), saved_transaction AS (
             INSERT INTO transactions (
                 id, account_id, transaction_type, direction, status, amount_cents,
                 counterparty_name, counterparty_institution, counterparty_doc_masked,
                 description, end_to_end_id, original_transaction_id, search_text, created_at)
             SELECT $5, $1, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $18, last_posted_at
             FROM account
             ON CONFLICT (id) DO UPDATE SET status = EXCLUDED.status
         )
         INSERT INTO postings (
             transaction_id, account_id, system_account, station_id, amount_cents,
             balance_after_cents, created_at)
         SELECT $5, $1, $16, $17, $2, balance_cents, last_posted_at FROM account
         RETURNING created_at",
        account.id,
        change.0,
        receivable_change.0,
        current_time.to_sqlx(),
        transaction.id,
        transaction.transaction_type,
        transaction.direction,
        transaction.status,
        transaction.amount_cents.0,
        transaction.counterparty.name,
        transaction.counterparty.institution,
        transaction.counterparty.doc_masked,
        transaction.description,
        transaction.end_to_end_id,
        transaction.original_transaction_id,
        system_account.kind,
        system_account.station_id,
        build_search_text(transaction.transaction_type, &transaction.counterparty.name),
    )
    .fetch_one(connection)
    .await?;
    account.balance_cents += change;
    account.receivable_cents += receivable_change;
    Ok(posted_at)
}

pub async fn get_system_account(
    connection: &mut PgConnection,
    transaction_id: Uuid,
) -> sqlx::Result<SystemAccount> {
    sqlx::query_as!(
        SystemAccount,
        "SELECT system_account AS kind, station_id FROM postings WHERE transaction_id = $1 LIMIT 1",
        transaction_id,
    )
    .fetch_one(connection)
    .await
}

pub async fn insert_hold(
    connection: &mut PgConnection,
    account: &mut LockedAccount,
    hold_id: Uuid,
    amount: Cents,
    current_time: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH hold AS (
             INSERT INTO holds (id, account_id, amount_cents, created_at) VALUES ($1, $2, $3, $4)
         )
         UPDATE accounts SET held_cents = held_cents + $3 WHERE id = $2",
        hold_id,
        account.id,
        amount.0,
        current_time.to_sqlx(),
    )
    .execute(connection)
    .await?;
    account.held_cents += amount;
    Ok(())
}

/// Fails with `RowNotFound` unless `hold_id` is an open hold of `account`.
pub async fn end_hold(
    connection: &mut PgConnection,
    account: &mut LockedAccount,
    hold_id: Uuid,
    status: HoldStatus,
    current_time: Timestamp,
) -> sqlx::Result<()> {
    let held_cents = sqlx::query_scalar!(
        "WITH hold AS (
             UPDATE holds SET status = $3, ended_at = $4
             WHERE id = $1 AND account_id = $2 AND status = 'open'
             RETURNING amount_cents
         )
         UPDATE accounts SET held_cents = held_cents - hold.amount_cents FROM hold WHERE id = $2
         RETURNING held_cents",
        hold_id,
        account.id,
        status as HoldStatus,
        current_time.to_sqlx(),
    )
    .fetch_one(connection)
    .await?;
    account.held_cents = Cents(held_cents);
    Ok(())
}
