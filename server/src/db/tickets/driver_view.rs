//! The tickets that a driver sees. The description of a system ticket is for staff only.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::domain::cents::Cents;
use crate::schemas::pagination::{Cursor, PAGE_QUERY_LIMIT, Page};
use crate::schemas::tickets::{TicketStatus, TicketSummary};

macro_rules! select_visible_tickets {
    ($clauses:literal, $($arguments:tt)*) => {
        sqlx::query_as!(
            TicketSummary,
            r#"SELECT tickets.id AS "id!", protocol_number::text AS "protocol_number!",
                      tickets.status AS "status!: TicketStatus",
                      kind = 'driver_report' AS "is_driver_report!",
                      CASE WHEN kind = 'driver_report' THEN tickets.description
                           ELSE 'Atendimento aberto pela equipe Trecho.' END AS "description!",
                      transaction_id, transaction_type AS "transaction_type?",
                      amount_cents AS "amount_cents?: Cents",
                      counterparty_name AS "counterparty_name?",
                      tickets.created_at AS "created_at!"
               FROM tickets LEFT JOIN transactions ON transactions.id = transaction_id
               WHERE tickets.account_id = $1 AND (kind = 'driver_report' OR has_answer) "#
                + $clauses,
            $($arguments)*
        )
    };
}

pub async fn find_ticket(
    connection: &mut PgConnection,
    account_id: Uuid,
    ticket_id: Uuid,
) -> sqlx::Result<Option<TicketSummary>> {
    select_visible_tickets!("AND tickets.id = $2", account_id, ticket_id)
        .fetch_optional(connection)
        .await
}

pub async fn list_tickets(
    connection: &mut PgConnection,
    account_id: Uuid,
    cursor: Cursor,
) -> sqlx::Result<Page<TicketSummary>> {
    let rows = select_visible_tickets!(
        "AND (tickets.created_at, tickets.id) < ($2, $3)
         ORDER BY tickets.created_at DESC, tickets.id DESC LIMIT $4",
        account_id,
        cursor.created_at,
        cursor.id,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(connection)
    .await?;
    Ok(Page::from_rows(rows, |ticket| Cursor::new(ticket.created_at, ticket.id)))
}
