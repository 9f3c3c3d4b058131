use sqlx::PgConnection;

use crate::schemas::ledger_check::LedgerViolation;

/// Recomputes every stored figure from postings and holds, and lists the first 100 differences.
/// It is one statement, so it sees one snapshot and can run beside live payments.
pub async fn list_violations(connection: &mut PgConnection) -> sqlx::Result<Vec<LedgerViolation>> {
    sqlx::query_as!(
        LedgerViolation,
        r#"WITH posted AS (
             SELECT account_id, sum(amount_cents) AS balance,
                    sum(amount_cents) FILTER (WHERE system_account = 'receivable') AS receivable
             FROM postings GROUP BY account_id
         ), held AS (
             SELECT account_id, sum(amount_cents) AS total
             FROM holds WHERE status = 'open' GROUP BY account_id
         ), figures (invariant, account_id, transaction_id, stored, computed) AS (
             SELECT figure.invariant, accounts.id, NULL::uuid, figure.stored, figure.computed
             FROM accounts
             LEFT JOIN posted ON posted.account_id = accounts.id
             LEFT JOIN held ON held.account_id = accounts.id,
             LATERAL (VALUES ('balance', balance_cents, posted.balance),
                             ('held', held_cents, held.total),
                             ('receivable', receivable_cents, posted.receivable)
             ) AS figure (invariant, stored, computed)
             UNION ALL
             SELECT 'running_balance', account_id, transaction_id, balance_after_cents,
                    sum(amount_cents) OVER (PARTITION BY account_id ORDER BY created_at, id)
             FROM postings
             UNION ALL
             SELECT 'transaction_amount', transactions.account_id, transactions.id,
                    CASE WHEN status = 'failed' THEN 0
                         WHEN direction = 'in' THEN transactions.amount_cents
                         ELSE -transactions.amount_cents END,
                    sum(postings.amount_cents)
             FROM transactions
             LEFT JOIN postings ON postings.transaction_id = transactions.id
                               AND postings.account_id = transactions.account_id
             GROUP BY transactions.id
         )
         SELECT invariant AS "invariant!", account_id AS "account_id!", transaction_id,
                stored AS "stored_cents!", COALESCE(computed, 0)::bigint AS "computed_cents!"
         FROM figures WHERE stored <> COALESCE(computed, 0) LIMIT 100"#,
    )
    .fetch_all(connection)
    .await
}
