use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::db::BATCH_SIZE;
use crate::domain::verification_code::{CodeFailure, SentCode};

/// Serialises the sends and attempts for `contact` until the transaction ends. The lock is
/// advisory because a new contact has no row.
pub async fn lock_contact(connection: &mut PgConnection, contact: &str) -> sqlx::Result<()> {
    sqlx::query!("SELECT FROM pg_advisory_xact_lock(hashtextextended($1, 0))", contact)
        .execute(connection)
        .await?;
    Ok(())
}

/// Returns the codes sent to `contact` or requested by `session_id`, newest first.
pub async fn list_sent_codes(
    connection: &mut PgConnection,
    contact: &str,
    session_id: Option<Uuid>,
    created_after: Timestamp,
) -> sqlx::Result<Vec<SentCode>> {
    sqlx::query_as!(
        SentCode,
        r#"SELECT contact = $1 AS "is_same_contact!", is_used, created_at FROM verification_codes
           WHERE (contact = $1 OR session_id = $2) AND created_at > $3 ORDER BY id DESC"#,
        contact,
        session_id,
        created_after.to_sqlx(),
    )
    .fetch_all(connection)
    .await
}

pub async fn insert_code(
    connection: &mut PgConnection,
    contact: &str,
    session_id: Option<Uuid>,
    code_hash: &[u8],
    current_time: Timestamp,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        "INSERT INTO verification_codes (contact, session_id, code_hash, created_at)
         VALUES ($1, $2, $3, $4) RETURNING id",
        contact,
        session_id,
        code_hash,
        current_time.to_sqlx(),
    )
    .fetch_one(connection)
    .await
}

pub async fn delete_code(connection: &mut PgConnection, code_id: i64) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM verification_codes WHERE id = $1", code_id)
        .execute(connection)
        .await?;
    Ok(())
}

/// Marks the newest code of `contact` and `session_id` as used. Returns false if that code has
/// another hash, is already used, or is too old.
pub async fn consume_code(
    connection: &mut PgConnection,
    contact: &str,
    session_id: Option<Uuid>,
    code_hash: &[u8],
    created_after: Timestamp,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE verification_codes SET is_used = true
         WHERE id = (SELECT max(id) FROM verification_codes
                     WHERE contact = $1 AND session_id IS NOT DISTINCT FROM $2)
           AND code_hash = $3 AND NOT is_used AND created_at > $4",
        contact,
        session_id,
        code_hash,
        created_after.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Returns every requester's failures for `contact`, newest first.
pub async fn list_failures(
    connection: &mut PgConnection,
    contact: &str,
    requester_address: &str,
    created_after: Timestamp,
) -> sqlx::Result<Vec<CodeFailure>> {
    sqlx::query_as!(
        CodeFailure,
        r#"SELECT requester_address = $2 AS "is_same_requester!", is_lockout, created_at
           FROM verification_failures WHERE contact = $1 AND created_at > $3 ORDER BY id DESC"#,
        contact,
        requester_address,
        created_after.to_sqlx(),
    )
    .fetch_all(connection)
    .await
}

pub async fn insert_failure(
    connection: &mut PgConnection,
    contact: &str,
    requester_address: &str,
    is_lockout: bool,
    current_time: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO verification_failures (contact, requester_address, is_lockout, created_at)
         VALUES ($1, $2, $3, $4)",
        contact,
        requester_address,
        is_lockout,
        current_time.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Deletes one batch of old codes and one of old failures, and returns the row count.
pub async fn delete_history(
    connection: &mut PgConnection,
    created_before: Timestamp,
) -> sqlx::Result<u64> {
    let codes = sqlx::query!(
        "DELETE FROM verification_codes WHERE id IN (
             SELECT id FROM verification_codes WHERE created_at < $1
             LIMIT $2 FOR UPDATE SKIP LOCKED)",
        created_before.to_sqlx(),
        BATCH_SIZE,
    )
    .execute(&mut *connection)
    .await?;
    let failures = sqlx::query!(
        "DELETE FROM verification_failures WHERE id IN (
             SELECT id FROM verification_failures WHERE created_at < $1
             LIMIT $2 FOR UPDATE SKIP LOCKED)",
        created_before.to_sqlx(),
        BATCH_SIZE,
    )
    .execute(connection)
    .await?;
    Ok(codes.rows_affected() + failures.rows_affected())
}
