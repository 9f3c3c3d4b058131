use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::domain::session::{SessionAccess, SessionEndReason};

#[derive(Debug)]
pub struct Session {
    pub id: Uuid,
    pub account_id: Option<Uuid>,
    pub access: SessionAccess,
    pub end_reason: Option<SessionEndReason>,
    pub last_used_at: Timestamp,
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
        "SELECT id, account_id, access, end_reason, last_used_at FROM sessions WHERE id = $1",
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
