use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::schemas::notifications::{NewNotification, NotificationCategory, NotificationSubject};

pub async fn insert_notification(
    connection: &mut PgConnection,
    notification: &NewNotification,
    current_time: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO notifications (
             id, account_id, category, subject_type, subject_id, title, body, created_at,
             next_push_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $8)",
        Uuid::now_v7(),
        notification.account_id,
        notification.category as NotificationCategory,
        notification.subject_type as NotificationSubject,
        notification.subject_id,
        notification.title,
        notification.body,
        current_time.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}
