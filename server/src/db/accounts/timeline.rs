use sqlx::PgConnection;
use uuid::Uuid;

use crate::schemas::accounts::staff::TimelineEntry;
use crate::schemas::pagination::{Cursor, PAGE_QUERY_LIMIT, Page};

/// Merges the account's records, newest first. Each branch reads at most one page of its index.
pub async fn list_timeline_entries(
    connection: &mut PgConnection,
    account_id: Uuid,
    cursor: Cursor,
) -> sqlx::Result<Page<TimelineEntry>> {
    let rows = sqlx::query_as!(
        TimelineEntry,
        r#"SELECT id AS "id!", kind AS "kind!: _", entry_type, status, name, text,
                  amount_cents AS "amount_cents: _", created_at AS "created_at!"
           FROM (
               (SELECT id, created_at, 'transaction', transaction_type::text, status::text,
                       counterparty_name, NULLIF(description, ''),
                       CASE direction WHEN 'in' THEN amount_cents ELSE -amount_cents END
                FROM transactions WHERE account_id = $1 AND (created_at, id) < ($2, $3)
                ORDER BY created_at DESC, id DESC LIMIT $4)
               UNION ALL
               (SELECT id, created_at, 'identity_review', kind::text, status::text, NULL,
                       rejection_reason, NULL
                FROM identity_reviews WHERE account_id = $1 AND (created_at, id) < ($2, $3)
                ORDER BY created_at DESC, id DESC LIMIT $4)
               UNION ALL
               (SELECT id, created_at, 'ticket', kind::text, status::text, protocol_number::text,
                       description, NULL
                FROM tickets WHERE account_id = $1 AND (created_at, id) < ($2, $3)
                ORDER BY created_at DESC, id DESC LIMIT $4)
               UNION ALL
               (SELECT id, created_at, 'staff_action', action, NULL,
                       (SELECT name FROM staff_members WHERE id = staff_id), reason, NULL
                FROM audit_entries WHERE subject_id = $1 AND (created_at, id) < ($2, $3)
                ORDER BY created_at DESC, id DESC LIMIT $4)
               UNION ALL
               (SELECT id, created_at, 'notification', NULL, NULL, title, body, NULL
                FROM notifications
                WHERE account_id = $1 AND category = 'account' AND (created_at, id) < ($2, $3)
                ORDER BY created_at DESC, id DESC LIMIT $4)
           ) entry (id, created_at, kind, entry_type, status, name, text, amount_cents)
           ORDER BY created_at DESC, id DESC LIMIT $4"#,
        account_id,
        cursor.created_at,
        cursor.id,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(connection)
    .await?;
    Ok(Page::from_rows(rows, |entry| Cursor::new(entry.created_at, entry.id)))
}
