use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::schemas::pagination::{Cursor, PAGE_QUERY_LIMIT, Page};
use crate::schemas::tickets::{StaffTicketSummary, TicketFilter, TicketKind, TicketStatus};

macro_rules! select_tickets {
    ($($clauses:literal)+, $($arguments:tt)*) => {
        sqlx::query_as!(
            StaffTicketSummary,
            r#"SELECT id, protocol_number::text AS "protocol_number!", kind AS "kind: TicketKind",
                      status AS "status: TicketStatus", account_id, transaction_id, fuel_order_id,
                      description, has_answer, closing_reason, created_at, closed_at,
                      (SELECT name FROM drivers WHERE drivers.account_id = tickets.account_id)
                          AS "driver_name!"
               FROM tickets "# $(+ $clauses)+,
            $($arguments)*
        )
    };
}

/// `$order` compares `(created_at, id)` with the cursor, `($5, $6)`, and sorts the same way.
macro_rules! select_ticket_page {
    ($order:literal, $filter:ident, $cursor:ident) => {
        select_tickets!(
            "WHERE ($1::ticket_status IS NULL OR status = $1)
               AND ($2::ticket_kind IS NULL OR kind = $2)
               AND ($3::uuid IS NULL OR account_id = $3)
               AND ($4::bigint IS NULL OR protocol_number = $4) AND " $order " LIMIT $7",
            $filter.status as Option<TicketStatus>,
            $filter.kind as Option<TicketKind>,
            $filter.account_id,
            $filter.protocol_number,
            $cursor.created_at,
            $cursor.id,
            PAGE_QUERY_LIMIT,
        )
    };
}

pub async fn find_ticket(
    connection: &mut PgConnection,
    ticket_id: Uuid,
) -> sqlx::Result<Option<StaffTicketSummary>> {
    select_tickets!("WHERE id = $1", ticket_id).fetch_optional(connection).await
}

pub async fn lock_ticket(
    connection: &mut PgConnection,
    ticket_id: Uuid,
) -> sqlx::Result<Option<StaffTicketSummary>> {
    select_tickets!("WHERE id = $1 FOR NO KEY UPDATE", ticket_id).fetch_optional(connection).await
}

/// Lists open tickets oldest first, since they are a queue, and any other selection newest first.
pub async fn list_tickets(
    connection: &mut PgConnection,
    filter: &TicketFilter,
    cursor: Option<Cursor>,
) -> sqlx::Result<Page<StaffTicketSummary>> {
    let rows = if filter.status == Some(TicketStatus::Open) {
        let cursor = cursor.unwrap_or(Cursor::from_instant(Timestamp::UNIX_EPOCH));
        select_ticket_page!("(created_at, id) > ($5, $6) ORDER BY created_at, id", filter, cursor)
            .fetch_all(connection)
            .await?
    } else {
        let cursor = cursor.unwrap_or_default();
        select_ticket_page!(
            "(created_at, id) < ($5, $6) ORDER BY created_at DESC, id DESC",
            filter,
            cursor
        )
        .fetch_all(connection)
        .await?
    };
    Ok(Page::from_rows(rows, |ticket| Cursor::new(ticket.created_at, ticket.id)))
}
