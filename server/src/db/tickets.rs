use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::schemas::tickets::{NewTicket, TicketKind};

/// Returns `None` if the system already opened a ticket of this kind for the same subject.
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
