pub mod driver_view;
pub mod messages;
pub mod staff_view;

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::schemas::tickets::{NewTicket, TicketKind};

pub struct UnclosedReport {
    pub id: Uuid,
    pub transaction_id: Option<Uuid>,
}

/// Returns `None` if a unique index finds a ticket of this kind for the same subject.
pub async fn insert_ticket(
    connection: &mut PgConnection,
    ticket: &NewTicket,
    current_time: Timestamp,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "INSERT INTO tickets
             (id, kind, account_id, transaction_id, fuel_order_id, description, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING RETURNING id",
        Uuid::now_v7(),
        ticket.kind as TicketKind,
        ticket.account_id,
        ticket.transaction_id,
        ticket.fuel_order_id,
        ticket.description,
        current_time.to_sqlx(),
    )
    .fetch_optional(connection)
    .await
}

/// Finds the order whose payment or cashback is `transaction_id`.
pub async fn find_fuel_order_id(
    connection: &mut PgConnection,
    transaction_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM fuel_orders WHERE transaction_id = $1 OR cashback_transaction_id = $1",
        transaction_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn list_unclosed_reports(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Vec<UnclosedReport>> {
    sqlx::query_as!(
        UnclosedReport,
        "SELECT id, transaction_id FROM tickets
         WHERE account_id = $1 AND kind = 'driver_report' AND status <> 'closed'",
        account_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn close_ticket(
    connection: &mut PgConnection,
    ticket_id: Uuid,
    reason: &str,
    current_time: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE tickets SET status = 'closed', closing_reason = $2, closed_at = $3 WHERE id = $1",
        ticket_id,
        reason,
        current_time.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}
