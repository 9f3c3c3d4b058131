use sqlx::PgConnection;
use uuid::Uuid;

use crate::domain::ledger::TransactionStatus;
use crate::schemas::transaction::Transaction;

/// Builds a checked query of `Transaction` rows from the clauses that follow `FROM transactions`.
macro_rules! select_transactions {
    ($clauses:literal, $($arguments:tt)*) => {
        sqlx::query_as!(
            $crate::schemas::transaction::Transaction,
            r#"SELECT id, account_id, transaction_type, direction, status, amount_cents, fee_cents,
                      (counterparty_name, counterparty_institution, counterparty_doc_masked)
                          AS "counterparty!: crate::schemas::transaction::Counterparty",
                      description, end_to_end_id, original_transaction_id, created_at
               FROM transactions "# + $clauses,
            $($arguments)*
        )
    };
}
pub(super) use select_transactions;

pub async fn find_transaction(
    connection: &mut PgConnection,
    account_id: Uuid,
    transaction_id: Uuid,
) -> sqlx::Result<Option<Transaction>> {
    select_transactions!("WHERE id = $1 AND account_id = $2", transaction_id, account_id)
        .fetch_optional(connection)
        .await
}

pub async fn list_recent_transactions(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Vec<Transaction>> {
    select_transactions!(
        "WHERE account_id = $1 ORDER BY created_at DESC, id DESC LIMIT 10",
        account_id
    )
    .fetch_all(connection)
    .await
}

/// Sets a status that moves no money: `Completed` or `Reversed`.
pub async fn update_status(
    connection: &mut PgConnection,
    transaction_id: Uuid,
    status: TransactionStatus,
) -> sqlx::Result<()> {
    sqlx::query!("UPDATE transactions SET status = $2 WHERE id = $1", transaction_id, status)
        .execute(connection)
        .await?;
    Ok(())
}
