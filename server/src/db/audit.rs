use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::schemas::audit::{AuditAction, AuditEntry, AuditFilter, NewAuditEntry};
use crate::schemas::pagination::{Cursor, PAGE_QUERY_LIMIT, Page};

pub async fn insert_audit_entries(
    connection: &mut PgConnection,
    entries: &[NewAuditEntry],
    current_time: Timestamp,
) -> sqlx::Result<()> {
    let ids: Vec<_> = entries.iter().map(|_| Uuid::now_v7()).collect();
    sqlx::query!(
        "INSERT INTO audit_entries (id, staff_id, action, subject_id, reason, details, created_at)
         SELECT ($3::uuid[])[ordinality], staff_id, action, subject_id, reason, details, $2
         FROM jsonb_populate_recordset(NULL::audit_entries, $1) WITH ORDINALITY",
        Json(entries) as _,
        current_time.to_sqlx(),
        &ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Lists entries, newest first.
pub async fn list_audit_entries(
    connection: &mut PgConnection,
    filter: &AuditFilter,
    cursor: Cursor,
) -> sqlx::Result<Page<AuditEntry>> {
    let rows = sqlx::query_as!(
        AuditEntry,
        r#"SELECT entry.id, staff_id, actor.name AS staff_name, action AS "action: AuditAction",
                  subject_id, reason, details, entry.created_at,
                  COALESCE((SELECT name FROM drivers WHERE account_id = subject_id),
                           (SELECT name FROM stations WHERE id = subject_id),
                           (SELECT name FROM atms WHERE id = subject_id),
                           (SELECT name FROM staff_members WHERE id = subject_id),
                           (SELECT protocol_number::text FROM tickets WHERE id = subject_id)
                  ) AS subject_name
           FROM audit_entries entry JOIN staff_members actor ON actor.id = staff_id
           WHERE ($1::uuid IS NULL OR staff_id = $1) AND ($2::uuid IS NULL OR subject_id = $2)
             AND ($3::text IS NULL OR action = $3) AND (entry.created_at, entry.id) < ($4, $5)
           ORDER BY entry.created_at DESC, entry.id DESC LIMIT $6"#,
        filter.staff_id,
        filter.subject_id,
        filter.action as Option<AuditAction>,
        cursor.created_at,
        cursor.id,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(connection)
    .await?;
    Ok(Page::from_rows(rows, |entry| Cursor::new(entry.created_at, entry.id)))
}
