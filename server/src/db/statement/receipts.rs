use std::collections::HashMap;

use sqlx::PgConnection;
use uuid::Uuid;

use crate::db::transactions::select_transactions;
use crate::domain::formats::cpf::Cpf;
use crate::schemas::statement::export::AccountHolder;
use crate::schemas::transaction::Transaction;

pub async fn get_account_holder(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<AccountHolder> {
    sqlx::query_as!(
        AccountHolder,
        r#"SELECT name, cpf AS "cpf: Cpf", number AS account_number
           FROM drivers JOIN accounts ON accounts.id = account_id WHERE account_id = $1"#,
        account_id,
    )
    .fetch_one(connection)
    .await
}

/// Checks no owner: `transaction_id` must come from a verified receipt token.
pub async fn find_shared_transaction(
    connection: &mut PgConnection,
    transaction_id: Uuid,
) -> sqlx::Result<Option<Transaction>> {
    select_transactions!("WHERE id = $1", transaction_id).fetch_optional(connection).await
}

pub async fn list_failure_reasons(
    connection: &mut PgConnection,
    transaction_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, String>> {
    let rows = sqlx::query!(
        r#"SELECT transaction_id, rejection_reason AS "reason!" FROM outgoing_payments
           WHERE transaction_id = ANY ($1) AND rejection_reason IS NOT NULL"#,
        transaction_ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(rows.into_iter().map(|row| (row.transaction_id, row.reason)).collect())
}
