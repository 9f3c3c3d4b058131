use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::db::BATCH_SIZE;
use crate::domain::cents::Cents;
use crate::domain::fuel::order::CashbackStatus;
use crate::schemas::fuel::cashback::Cashback;
use crate::schemas::pagination::{Cursor, PAGE_QUERY_LIMIT, Page};

pub struct CashbackTotals {
    pub pending_cents: Cents,
    pub credited_cents: Cents,
}

pub async fn get_totals(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<CashbackTotals> {
    sqlx::query_as!(
        CashbackTotals,
        r#"SELECT COALESCE(sum(cashback_cents) FILTER (WHERE cashback_status = 'pending'), 0)::bigint
                      AS "pending_cents!",
                  COALESCE(sum(cashback_cents) FILTER (WHERE cashback_status = 'credited'), 0)::bigint
                      AS "credited_cents!"
           FROM fuel_orders WHERE account_id = $1"#,
        account_id,
    )
    .fetch_one(connection)
    .await
}

pub async fn list_cashback(
    connection: &mut PgConnection,
    account_id: Uuid,
    cursor: Cursor,
) -> sqlx::Result<Page<Cashback>> {
    let rows = sqlx::query_as!(
        Cashback,
        r#"SELECT id, id AS fuel_order_id, transaction_id AS "transaction_id!",
                  (SELECT name FROM stations WHERE id = station_id) AS "station_name!",
                  litres_milli AS "litres_milli!", cashback_cents_per_litre,
                  cashback_cents AS amount_cents, cashback_status AS "status!: CashbackStatus",
                  cashback_credit_at AS credit_at, settled_at AS "created_at!"
           FROM fuel_orders
           WHERE account_id = $1 AND (settled_at, id) < ($2, $3) AND cashback_status IS NOT NULL
           ORDER BY settled_at DESC, id DESC LIMIT $4"#,
        account_id,
        cursor.created_at,
        cursor.id,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(connection)
    .await?;
    Ok(Page::from_rows(rows, |cashback| Cursor::new(cashback.created_at, cashback.id)))
}

/// Lists the orders whose pending cashback is due.
pub async fn list_due_order_ids(
    connection: &mut PgConnection,
    current_time: Timestamp,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM fuel_orders WHERE cashback_status = 'pending' AND cashback_credit_at <= $1
         ORDER BY cashback_credit_at LIMIT $2",
        current_time.to_sqlx(),
        BATCH_SIZE,
    )
    .fetch_all(connection)
    .await
}
