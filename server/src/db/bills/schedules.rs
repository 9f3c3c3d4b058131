use jiff::Timestamp;
use jiff::civil::Date;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::select_bills;
use crate::db::BATCH_SIZE;
use crate::schemas::bills::Bill;

pub struct DueBill {
    pub id: Uuid,
    pub account_id: Uuid,
    pub digitable_line: String,
}

pub async fn list_scheduled_bills(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Vec<Bill>> {
    select_bills!(
        "WHERE account_id = $1 AND status = 'scheduled' ORDER BY scheduled_for, id",
        account_id
    )
    .fetch_all(connection)
    .await
}

pub async fn count_scheduled_bills(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM bills WHERE account_id = $1 AND status = 'scheduled'"#,
        account_id,
    )
    .fetch_one(connection)
    .await
}

/// Returns the first day for which the account has scheduled `barcode`.
pub async fn find_scheduled_date(
    connection: &mut PgConnection,
    account_id: Uuid,
    barcode: &str,
) -> sqlx::Result<Option<Date>> {
    let scheduled_for = sqlx::query_scalar!(
        "SELECT min(scheduled_for) FROM bills
         WHERE account_id = $1 AND status = 'scheduled' AND terms ->> 'barcode' = $2",
        account_id,
        barcode,
    )
    .fetch_one(connection)
    .await?;
    Ok(scheduled_for.map(Date::from))
}

/// Takes a batch of due bills from the other replicas. Each is due again at `lease_end`, unless its
/// attempt has saved an outcome by then.
pub async fn lease_due_bills(
    connection: &mut PgConnection,
    current_time: Timestamp,
    lease_end: Timestamp,
) -> sqlx::Result<Vec<DueBill>> {
    sqlx::query_as!(
        DueBill,
        r#"UPDATE bills SET next_attempt_at = $2 WHERE id = ANY (ARRAY(
               SELECT id FROM bills WHERE next_attempt_at <= $1
               ORDER BY next_attempt_at LIMIT $3 FOR UPDATE SKIP LOCKED))
           RETURNING id, account_id, terms ->> 'digitableLine' AS "digitable_line!""#,
        current_time.to_sqlx(),
        lease_end.to_sqlx(),
        BATCH_SIZE,
    )
    .fetch_all(connection)
    .await
}

/// Cancels the account's schedule of one fixed-amount `barcode`, or with `None` all its schedules.
/// The caller has locked the account.
pub async fn cancel_schedules(
    connection: &mut PgConnection,
    account_id: Uuid,
    barcode: Option<&str>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE bills SET status = 'cancelled', next_attempt_at = NULL, failure_reason = NULL
         WHERE account_id = $1 AND status = 'scheduled'
           AND ($2::text IS NULL OR single_use_barcode = $2)",
        account_id,
        barcode,
    )
    .execute(connection)
    .await?;
    Ok(())
}
