use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::schemas::notifications::{
    NewNotification, Notification, NotificationCategory, NotificationSubject,
};
use crate::schemas::pagination::{Cursor, PAGE_QUERY_LIMIT};

/// The notification is due for a push only if the account has a registered phone.
pub async fn insert_notification(
    connection: &mut PgConnection,
    notification: &NewNotification,
    current_time: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO notifications (
             id, account_id, category, subject_type, subject_id, title, body, created_at,
             next_push_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8,
                 (SELECT $8::timestamptz FROM push_registrations WHERE account_id = $2))",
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

pub async fn list_notifications(
    connection: &mut PgConnection,
    account_id: Uuid,
    cursor: Cursor,
) -> sqlx::Result<Vec<Notification>> {
    sqlx::query_as!(
        Notification,
        r#"SELECT id, category AS "category: _", subject_type AS "subject_type: _", subject_id,
                  title, body, created_at <= notifications_read_until AS "is_read!", created_at
           FROM notifications JOIN drivers USING (account_id)
           WHERE account_id = $1 AND (created_at, id) < ($2, $3)
           ORDER BY created_at DESC, id DESC LIMIT $4"#,
        account_id,
        cursor.created_at,
        cursor.id,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(connection)
    .await
}

/// Never moves the marker backwards.
pub async fn advance_read_marker(
    connection: &mut PgConnection,
    account_id: Uuid,
    read_until: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE drivers SET notifications_read_until = $2
         WHERE account_id = $1 AND notifications_read_until < $2",
        account_id,
        read_until.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_muted_categories(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Vec<NotificationCategory>> {
    sqlx::query_scalar!(
        r#"SELECT unnest(muted_categories) AS "category!: NotificationCategory"
           FROM notification_preferences WHERE account_id = $1"#,
        account_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn save_muted_categories(
    connection: &mut PgConnection,
    account_id: Uuid,
    categories: &[NotificationCategory],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO notification_preferences (account_id, muted_categories)
         VALUES ($1, ARRAY(SELECT DISTINCT unnest($2::notification_category[]) ORDER BY 1))
         ON CONFLICT (account_id) DO UPDATE SET muted_categories = excluded.muted_categories",
        account_id,
        categories as &[NotificationCategory],
    )
    .execute(connection)
    .await?;
    Ok(())
}
