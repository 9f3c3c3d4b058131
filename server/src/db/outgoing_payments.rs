use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

use super::BATCH_SIZE;
use crate::domain::cents::Cents;
use crate::schemas::transaction::Transaction;

pub struct OutgoingPayment {
    pub transaction_id: Uuid,
    pub account_id: Uuid,
    pub amount_cents: Cents,
    pub instruction: Value,
    pub attempt_count: i32,
    pub next_attempt_at: Option<jiff_sqlx::Timestamp>,
    pub rejection_reason: Option<String>,
    pub created_at: Timestamp,
}

pub async fn insert_payment(
    connection: &mut PgConnection,
    transaction: &Transaction,
    instruction: Value,
    next_attempt_at: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO outgoing_payments
             (transaction_id, account_id, amount_cents, instruction, next_attempt_at, created_at)
         VALUES ($1, $2, $3, $4, $5, $6)",
        transaction.id,
        transaction.account_id,
        transaction.amount_cents.0,
        instruction,
        next_attempt_at.to_sqlx(),
        transaction.created_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn find_payment(
    connection: &mut PgConnection,
    transaction_id: Uuid,
) -> sqlx::Result<Option<OutgoingPayment>> {
    sqlx::query_as!(
        OutgoingPayment,
        "SELECT transaction_id, account_id, amount_cents, instruction, attempt_count,
                next_attempt_at, rejection_reason, created_at
         FROM outgoing_payments WHERE transaction_id = $1",
        transaction_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn list_due_payment_ids(
    connection: &mut PgConnection,
    current_time: Timestamp,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT transaction_id FROM outgoing_payments
         WHERE next_attempt_at <= $1 ORDER BY next_attempt_at LIMIT $2",
        current_time.to_sqlx(),
        BATCH_SIZE,
    )
    .fetch_all(connection)
    .await
}

/// Counts an attempt and schedules the next. Returns false if the payment is no longer due.
pub async fn claim_attempt(
    connection: &mut PgConnection,
    transaction_id: Uuid,
    current_time: Timestamp,
    next_attempt_at: Timestamp,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE outgoing_payments SET attempt_count = attempt_count + 1, next_attempt_at = $3
         WHERE transaction_id = $1 AND next_attempt_at <= $2",
        transaction_id,
        current_time.to_sqlx(),
        next_attempt_at.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Takes the payment out of the outbox. Returns false if it already has a result.
pub async fn finish_payment(
    connection: &mut PgConnection,
    transaction_id: Uuid,
    rejection_reason: Option<&str>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE outgoing_payments SET next_attempt_at = NULL, rejection_reason = $2
         WHERE transaction_id = $1 AND next_attempt_at IS NOT NULL",
        transaction_id,
        rejection_reason,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn find_oldest_pending_time(
    connection: &mut PgConnection,
) -> sqlx::Result<Option<Timestamp>> {
    let created_at = sqlx::query_scalar!(
        "SELECT min(created_at) FROM outgoing_payments WHERE next_attempt_at IS NOT NULL"
    )
    .fetch_one(connection)
    .await?;
    Ok(created_at.map(Timestamp::from))
}
