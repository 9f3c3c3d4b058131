use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;

pub struct AttemptWindow {
    pub attempt_count: i64,
    pub window_ends_at: jiff_sqlx::Timestamp,
}

/// Counts one attempt, in a new window if the previous one has ended.
pub async fn increment_attempts(
    connection: &mut PgConnection,
    email: &str,
    window_duration: SignedDuration,
    current_time: Timestamp,
) -> sqlx::Result<AttemptWindow> {
    sqlx::query_as!(
        AttemptWindow,
        "INSERT INTO staff_sign_in_attempts AS stored (email, attempt_count, window_ends_at)
         VALUES ($1, 1, $3)
         ON CONFLICT (email) DO UPDATE SET
             attempt_count =
                 CASE WHEN stored.window_ends_at > $2 THEN stored.attempt_count + 1 ELSE 1 END,
             window_ends_at =
                 CASE WHEN stored.window_ends_at > $2 THEN stored.window_ends_at ELSE $3 END
         RETURNING attempt_count, window_ends_at",
        email,
        current_time.to_sqlx(),
        (current_time + window_duration).to_sqlx(),
    )
    .fetch_one(connection)
    .await
}

pub async fn delete_attempts(connection: &mut PgConnection, email: &str) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM staff_sign_in_attempts WHERE email = $1", email)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn delete_ended_windows(
    connection: &mut PgConnection,
    current_time: Timestamp,
) -> sqlx::Result<usize> {
    let result = sqlx::query!(
        "DELETE FROM staff_sign_in_attempts WHERE email IN (
             SELECT email FROM staff_sign_in_attempts WHERE window_ends_at <= $1
             LIMIT $2 FOR UPDATE SKIP LOCKED)",
        current_time.to_sqlx(),
        crate::db::BATCH_SIZE,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() as usize)
}
