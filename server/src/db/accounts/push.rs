use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::db::BATCH_SIZE;
use crate::schemas::notifications::{NotificationSubject, PushPlatform, PushRegistration};

pub struct DuePush {
    pub id: Uuid,
    pub account_id: Uuid,
    pub subject_type: NotificationSubject,
    pub subject_id: Uuid,
    pub title: String,
    pub body: String,
    pub created_at: Timestamp,
    pub is_muted: bool,
    pub platform: Option<PushPlatform>,
    pub device_token: Option<String>,
}

/// Replaces the account's registration. A phone that signed out offline still has a row under its
/// previous account, so the token moves to this one.
pub async fn save_registration(
    connection: &mut PgConnection,
    account_id: Uuid,
    session_id: Uuid,
    registration: &PushRegistration,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM push_registrations WHERE account_id = $1", account_id)
        .execute(&mut *connection)
        .await?;
    sqlx::query!(
        "INSERT INTO push_registrations (device_token, platform, account_id, session_id)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (device_token) DO UPDATE SET platform = $2, account_id = $3, session_id = $4",
        registration.device_token,
        registration.platform as PushPlatform,
        account_id,
        session_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_registrations(
    connection: &mut PgConnection,
    session_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM push_registrations WHERE session_id = ANY($1)", session_ids)
        .execute(connection)
        .await?;
    Ok(())
}

/// Takes a batch of due notifications and schedules their retries. The delay is the notification's
/// age, and at least 30 seconds, so it doubles with each attempt.
pub async fn claim_due_pushes(
    connection: &mut PgConnection,
    current_time: Timestamp,
) -> sqlx::Result<Vec<DuePush>> {
    sqlx::query_as!(
        DuePush,
        r#"WITH claimed AS (
               UPDATE notifications
               SET next_push_at = $1 + GREATEST($1 - created_at, interval '30 seconds')
               WHERE (account_id, created_at, id) IN (
                   SELECT account_id, created_at, id FROM notifications WHERE next_push_at <= $1
                   ORDER BY next_push_at LIMIT $2 FOR UPDATE SKIP LOCKED)
               RETURNING *
           )
           SELECT id AS "id!", claimed.account_id AS "account_id!",
                  subject_type AS "subject_type!: _", subject_id AS "subject_id!",
                  title AS "title!", body AS "body!", created_at AS "created_at!",
                  (category = ANY(muted_categories)) IS TRUE AS "is_muted!",
                  platform AS "platform?: PushPlatform", device_token AS "device_token?"
           FROM claimed
           LEFT JOIN push_registrations USING (account_id)
           LEFT JOIN notification_preferences USING (account_id)"#,
        current_time.to_sqlx(),
        BATCH_SIZE,
    )
    .fetch_all(connection)
    .await
}

/// Cancels the retries of `pushes`.
pub async fn finish_pushes(connection: &mut PgConnection, pushes: &[&DuePush]) -> sqlx::Result<()> {
    let (account_ids, creation_times, ids): (Vec<_>, Vec<_>, Vec<_>) =
        pushes.iter().map(|push| (push.account_id, push.created_at.to_sqlx(), push.id)).collect();
    sqlx::query!(
        "UPDATE notifications SET next_push_at = NULL
         WHERE (account_id, created_at, id) IN (
             SELECT * FROM unnest($1::uuid[], $2::timestamptz[], $3::uuid[]))",
        &account_ids,
        creation_times as _,
        &ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}
