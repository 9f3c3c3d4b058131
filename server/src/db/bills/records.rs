use std::collections::HashMap;

use sqlx::PgConnection;
use uuid::Uuid;

use super::select_bills;
use crate::schemas::bills::{Bill, BillStatus};
use crate::schemas::pagination::{Cursor, PAGE_QUERY_LIMIT, Page};

/// Inserts or updates `bill`. The caller has locked its account.
pub async fn save_bill(connection: &mut PgConnection, bill: &Bill) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO bills (id, account_id, status, terms, scheduled_for, next_attempt_at,
                            failure_reason, transaction_id, clearing_date, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
         ON CONFLICT (id) DO UPDATE SET status = $3, terms = $4, next_attempt_at = $6,
             failure_reason = $7, transaction_id = $8, clearing_date = $9",
        bill.id,
        bill.account_id,
        bill.status as _,
        &bill.terms as _,
        bill.scheduled_for,
        bill.next_attempt_at,
        bill.failure_reason,
        bill.transaction_id,
        bill.clearing_date,
        bill.created_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn find_bill(
    connection: &mut PgConnection,
    account_id: Uuid,
    bill_id: Uuid,
) -> sqlx::Result<Option<Bill>> {
    select_bills!("WHERE id = $1 AND account_id = $2", bill_id, account_id)
        .fetch_optional(connection)
        .await
}

/// Returns `Pending` or `Paid` if any driver has paid the fixed-amount bill with `barcode`.
pub async fn find_payment_status(
    connection: &mut PgConnection,
    barcode: &str,
) -> sqlx::Result<Option<BillStatus>> {
    sqlx::query_scalar!(
        r#"SELECT status AS "status: BillStatus" FROM bills
           WHERE single_use_barcode = $1 AND status IN ('pending', 'paid')"#,
        barcode,
    )
    .fetch_optional(connection)
    .await
}

pub async fn list_bills(
    connection: &mut PgConnection,
    account_id: Uuid,
    cursor: Cursor,
) -> sqlx::Result<Page<Bill>> {
    let rows = select_bills!(
        "WHERE account_id = $1 AND (created_at, id) < ($2, $3)
         ORDER BY created_at DESC, id DESC LIMIT $4",
        account_id,
        cursor.created_at,
        cursor.id,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(connection)
    .await?;
    Ok(Page::from_rows(rows, |bill| Cursor::new(bill.created_at, bill.id)))
}

/// Returns the bills that `transaction_ids` pay, by transaction id.
pub async fn list_bills_by_transaction(
    connection: &mut PgConnection,
    transaction_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Bill>> {
    let rows = select_bills!("WHERE transaction_id = ANY ($1)", transaction_ids)
        .fetch_all(connection)
        .await?;
    Ok(rows.into_iter().filter_map(|bill| Some((bill.transaction_id?, bill))).collect())
}

pub async fn export_bills(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Vec<Bill>> {
    select_bills!("WHERE account_id = $1 ORDER BY created_at, id", account_id)
        .fetch_all(connection)
        .await
}
