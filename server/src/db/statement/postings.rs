use std::ops::Range;

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::domain::cents::Cents;
use crate::schemas::statement::export::StatementEntry;

/// Returns the account's balance just before each of `instants`, in the same order.
pub async fn list_balances_before(
    connection: &mut PgConnection,
    account_id: Uuid,
    instants: &[Timestamp],
) -> sqlx::Result<Vec<Cents>> {
    let instants: Vec<_> = instants.iter().map(|instant| instant.to_sqlx()).collect();
    sqlx::query_scalar!(
        r#"SELECT COALESCE((SELECT balance_after_cents FROM postings
                            WHERE account_id = $1 AND created_at < instant
                            ORDER BY created_at DESC, id DESC LIMIT 1), 0) AS "balance!: Cents"
           FROM unnest($2::timestamptz[]) WITH ORDINALITY AS instants (instant, ordinal)
           ORDER BY ordinal"#,
        account_id,
        instants as Vec<jiff_sqlx::Timestamp>,
    )
    .fetch_all(connection)
    .await
}

/// Returns the first `limit` postings of `period`.
pub async fn list_entries(
    connection: &mut PgConnection,
    account_id: Uuid,
    period: &Range<Timestamp>,
    limit: i64,
) -> sqlx::Result<Vec<StatementEntry>> {
    sqlx::query_as!(
        StatementEntry,
        "SELECT transaction_id, transaction_type, status, counterparty_name, description,
                postings.amount_cents AS amount, balance_after_cents AS balance_after,
                postings.created_at AS posted_at
         FROM postings JOIN transactions ON transactions.id = transaction_id
         WHERE postings.account_id = $1 AND postings.created_at >= $2 AND postings.created_at < $3
         ORDER BY postings.created_at, postings.id LIMIT $4",
        account_id,
        period.start.to_sqlx(),
        period.end.to_sqlx(),
        limit,
    )
    .fetch_all(connection)
    .await
}
