use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::schemas::tickets::{TicketAuthor, TicketMessage};

/// Appends a message from `staff_id`, or from the driver without one, and updates the status.
pub async fn insert_message(
    connection: &mut PgConnection,
    ticket_id: Uuid,
    staff_id: Option<Uuid>,
    text: &str,
    current_time: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH message AS (
             INSERT INTO ticket_messages (id, ticket_id, staff_id, text, created_at)
             VALUES ($1, $2, $3, $4, $5) RETURNING staff_id IS NOT NULL AS is_answer
         )
         UPDATE tickets
         SET status = CASE WHEN is_answer THEN 'answered' ELSE 'open' END::ticket_status,
             has_answer = has_answer OR is_answer
         FROM message WHERE id = $2",
        Uuid::now_v7(),
        ticket_id,
        staff_id,
        text,
        current_time.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_messages(
    connection: &mut PgConnection,
    ticket_id: Uuid,
) -> sqlx::Result<Vec<TicketMessage>> {
    sqlx::query_as!(
        TicketMessage,
        r#"SELECT id, text, created_at,
                  CASE WHEN staff_id IS NULL THEN 'driver' ELSE 'staff' END
                      AS "author!: TicketAuthor",
                  (SELECT name FROM staff_members WHERE staff_members.id = staff_id) AS staff_name
           FROM ticket_messages WHERE ticket_id = $1 ORDER BY created_at, id"#,
        ticket_id,
    )
    .fetch_all(connection)
    .await
}
