use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::schemas::adjustments::{Adjustment, AdjustmentFilter, AdjustmentStatus, NewAdjustment};
use crate::schemas::pagination::{Cursor, PAGE_QUERY_LIMIT, Page};

macro_rules! select_adjustments {
    ($clauses:literal, $($arguments:tt)*) => {
        sqlx::query_as!(
            Adjustment,
            r#"SELECT id, status AS "status: AdjustmentStatus", account_id, ticket_id, direction,
                      amount_cents, description, reason, requester_id, rejection_reason,
                      transaction_id, created_at, reviewed_at, fuel_order_id,
                      (SELECT station_id FROM fuel_orders WHERE id = fuel_order_id) AS station_id,
                      (SELECT name FROM fuel_orders JOIN stations ON stations.id = station_id
                       WHERE fuel_orders.id = fuel_order_id) AS station_name,
                      (SELECT name FROM drivers WHERE account_id = adjustments.account_id)
                          AS "driver_name!",
                      (SELECT name FROM staff_members WHERE id = requester_id) AS "requester_name!",
                      (SELECT name FROM staff_members WHERE id = reviewer_id) AS reviewer_name
               FROM adjustments "# + $clauses,
            $($arguments)*
        )
    };
}

pub enum Review<'a> {
    Approval { transaction_id: Uuid },
    Rejection { reason: &'a str },
}

/// Returns `None` if the account has a pending adjustment with the same direction and amount.
pub async fn insert_adjustment(
    connection: &mut PgConnection,
    adjustment: &NewAdjustment,
    requester_id: Uuid,
    current_time: Timestamp,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "INSERT INTO adjustments (
             id, account_id, ticket_id, direction, amount_cents, description, reason,
             requester_id, created_at, fuel_order_id)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
         ON CONFLICT (account_id, direction, amount_cents) WHERE status = 'pending' DO NOTHING
         RETURNING id",
        Uuid::now_v7(),
        adjustment.account_id,
        adjustment.ticket_id,
        adjustment.direction,
        adjustment.amount_cents.0,
        adjustment.description,
        adjustment.reason,
        requester_id,
        current_time.to_sqlx(),
        adjustment.fuel_order_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn lock_adjustment(
    connection: &mut PgConnection,
    adjustment_id: Uuid,
) -> sqlx::Result<Option<Adjustment>> {
    select_adjustments!("WHERE id = $1 FOR UPDATE", adjustment_id).fetch_optional(connection).await
}

pub async fn list_adjustments(
    connection: &mut PgConnection,
    filter: &AdjustmentFilter,
    cursor: Cursor,
) -> sqlx::Result<Page<Adjustment>> {
    let rows = select_adjustments!(
        "WHERE ($1::adjustment_status IS NULL OR status = $1)
           AND ($2::uuid IS NULL OR account_id = $2) AND (created_at, id) < ($3, $4)
           AND ($6::uuid IS NULL OR ticket_id = $6)
         ORDER BY created_at DESC, id DESC LIMIT $5",
        filter.status as Option<AdjustmentStatus>,
        filter.account_id,
        cursor.created_at,
        cursor.id,
        PAGE_QUERY_LIMIT,
        filter.ticket_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(Page::from_rows(rows, |adjustment| Cursor::new(adjustment.created_at, adjustment.id)))
}

pub async fn save_review(
    connection: &mut PgConnection,
    adjustment_id: Uuid,
    reviewer_id: Uuid,
    review: Review<'_>,
    current_time: Timestamp,
) -> sqlx::Result<()> {
    let (status, transaction_id, rejection_reason) = match review {
        Review::Approval { transaction_id } => {
            (AdjustmentStatus::Approved, Some(transaction_id), None)
        }
        Review::Rejection { reason } => (AdjustmentStatus::Rejected, None, Some(reason)),
    };
    sqlx::query!(
        "UPDATE adjustments
         SET status = $2, reviewer_id = $3, transaction_id = $4, rejection_reason = $5,
             reviewed_at = $6
         WHERE id = $1",
        adjustment_id,
        status as AdjustmentStatus,
        reviewer_id,
        transaction_id,
        rejection_reason,
        current_time.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}
