use std::collections::HashMap;

use sqlx::PgConnection;
use uuid::Uuid;

use crate::db::transactions::select_transactions;
use crate::domain::cents::Cents;
use crate::schemas::transaction::Transaction;

/// Finds the debit of a PIX that a Trecho driver sent.
pub async fn find_sent_pix(
    connection: &mut PgConnection,
    end_to_end_id: &str,
) -> sqlx::Result<Option<Transaction>> {
    select_transactions!("WHERE end_to_end_id = $1 AND transaction_type = 'pix_out'", end_to_end_id)
        .fetch_optional(connection)
        .await
}

pub async fn find_pix_to_other_bank(
    connection: &mut PgConnection,
    end_to_end_id: &str,
) -> sqlx::Result<Option<Transaction>> {
    select_transactions!(
        "WHERE end_to_end_id = $1 AND transaction_type = 'pix_out'
           AND EXISTS (SELECT FROM outgoing_payments WHERE transaction_id = transactions.id)",
        end_to_end_id,
    )
    .fetch_optional(connection)
    .await
}

/// Returns the total of the pending and completed refunds of each transaction that has any.
pub async fn sum_refunds(
    connection: &mut PgConnection,
    transaction_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Cents>> {
    let rows = sqlx::query!(
        r#"SELECT original_transaction_id AS "id!", sum(amount_cents)::bigint AS "total_cents!"
           FROM transactions
           WHERE original_transaction_id = ANY ($1) AND transaction_type = 'refund'
               AND status <> 'failed'
           GROUP BY original_transaction_id"#,
        transaction_ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(rows.into_iter().map(|row| (row.id, Cents(row.total_cents))).collect())
}

/// The result holds only while the account of `original` is locked.
pub async fn get_unrefunded_amount(
    connection: &mut PgConnection,
    original: &Transaction,
) -> sqlx::Result<Cents> {
    Ok(original.amount_cents - sum_refunds(connection, &[original.id]).await?.into_values().sum())
}
