use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::DELETION_BATCH_SIZE;
use crate::domain::session::{SessionAccess, SessionEndReason, SessionScope};

#[derive(Debug)]
pub struct Session {
    pub id: Uuid,
    pub account_id: Option<Uuid>,
    pub access: SessionAccess,
    pub end_reason: Option<SessionEndReason>,
    pub last_used_at: Timestamp,
    pub is_exchanged: bool,
    pub expires_at: Option<jiff_sqlx::Timestamp>,
}

pub async fn insert_session(
    connection: &mut PgConnection,
    account_id: Option<Uuid>,
    access: SessionAccess,
    current_time: Timestamp,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO sessions (id, account_id, access, created_at, last_used_at)
         VALUES ($1, $2, $3, $4, $4) RETURNING id",
        Uuid::now_v7(),
        account_id,
        access,
        current_time.to_sqlx(),
    )
    .fetch_one(connection)
    .await
}

pub async fn find_session(
    connection: &mut PgConnection,
    session_id: Uuid,
) -> sqlx::Result<Option<Session>> {
    sqlx::query_as!(
        Session,
        "SELECT id, account_id, access, end_reason, last_used_at, is_exchanged, expires_at
         FROM sessions WHERE id = $1",
        session_id
    )
    .fetch_optional(connection)
    .await
}

pub async fn update_last_use(
    connection: &mut PgConnection,
    session_id: Uuid,
    current_time: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sessions SET last_used_at = $2 WHERE id = $1",
        session_id,
        current_time.to_sqlx()
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Gives a session that had no account full access to the account that it opened.
pub async fn attach_account(
    connection: &mut PgConnection,
    session_id: Uuid,
    account_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sessions SET account_id = $2, access = 'full' WHERE id = $1",
        session_id,
        account_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Locks the session and returns its account's id.
pub async fn lock_session(
    connection: &mut PgConnection,
    session_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT account_id FROM sessions WHERE id = $1 FOR NO KEY UPDATE",
        session_id
    )
    .fetch_one(connection)
    .await
}

pub async fn set_expiry(
    connection: &mut PgConnection,
    session_id: Uuid,
    expires_at: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sessions SET expires_at = $2 WHERE id = $1",
        session_id,
        expires_at.to_sqlx()
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// An exchanged session keeps its expiry.
pub async fn clear_expiry(connection: &mut PgConnection, session_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sessions SET expires_at = NULL WHERE id = $1 AND NOT is_exchanged",
        session_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn mark_exchanged(
    connection: &mut PgConnection,
    session_id: Uuid,
    expires_at: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sessions SET is_exchanged = true, expires_at = $2 WHERE id = $1",
        session_id,
        expires_at.to_sqlx()
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the ids of the sessions that this call ended.
pub async fn end_sessions(
    connection: &mut PgConnection,
    account_id: Uuid,
    scope: SessionScope,
    reason: SessionEndReason,
) -> sqlx::Result<Vec<Uuid>> {
    let (included_id, excluded_id) = match scope {
        SessionScope::All => (None, None),
        SessionScope::Only(session_id) => (Some(session_id), None),
        SessionScope::AllExcept(session_id) => (None, Some(session_id)),
    };
    sqlx::query_scalar!(
        "UPDATE sessions SET end_reason = $2
         WHERE account_id = $1 AND end_reason IS NULL
           AND id = COALESCE($3, id) AND id IS DISTINCT FROM $4
         RETURNING id",
        account_id,
        reason,
        included_id,
        excluded_id,
    )
    .fetch_all(connection)
    .await
}

/// Deletes one batch of sessions, with their verified contacts and push registrations.
pub async fn delete_idle_sessions(
    connection: &mut PgConnection,
    last_used_before: Timestamp,
) -> sqlx::Result<usize> {
    let result = sqlx::query!(
        "DELETE FROM sessions WHERE id = ANY (ARRAY(
             SELECT id FROM sessions WHERE last_used_at < $1 ORDER BY last_used_at LIMIT $2
             FOR UPDATE SKIP LOCKED))",
        last_used_before.to_sqlx(),
        DELETION_BATCH_SIZE,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() as usize)
}

pub async fn insert_verified_contact(
    connection: &mut PgConnection,
    session_id: Uuid,
    contact: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO session_contacts (session_id, contact) VALUES ($1, $2)",
        session_id,
        contact
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the contacts that the session has proved, newest first.
pub async fn list_verified_contacts(
    connection: &mut PgConnection,
    session_id: Uuid,
) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!(
        "SELECT contact FROM session_contacts WHERE session_id = $1 ORDER BY id DESC",
        session_id
    )
    .fetch_all(connection)
    .await
}

/// Returns whether the normalised `contact` belongs to the session's account, or the session has
/// proved it with a code.
pub async fn is_contact_verified(
    connection: &mut PgConnection,
    session_id: Uuid,
    contact: &str,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM session_contacts WHERE session_id = $1 AND contact = $2)
               OR EXISTS (SELECT FROM sessions JOIN drivers USING (account_id)
                          WHERE id = $1 AND $2 IN (phone, email)) AS "is_verified!""#,
        session_id,
        contact,
    )
    .fetch_one(connection)
    .await
}

pub async fn find_last_full_session_use(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Option<jiff_sqlx::Timestamp>> {
    sqlx::query_scalar!(
        "SELECT max(last_used_at) FROM sessions
         WHERE account_id = $1 AND end_reason IS NULL AND access = 'full'",
        account_id,
    )
    .fetch_one(connection)
    .await
}
