use sqlx::PgConnection;

use crate::schemas::staff::queue_counts::QueueCounts;

pub async fn get_queue_counts(connection: &mut PgConnection) -> sqlx::Result<QueueCounts> {
    sqlx::query_as!(
        QueueCounts,
        r#"SELECT (SELECT count(*) FROM identity_reviews WHERE status = 'pending')
                      AS "identity_review_count!",
                  (SELECT count(*) FROM tickets WHERE status = 'open') AS "open_ticket_count!",
                  (SELECT count(*) FROM adjustments WHERE status = 'pending')
                      AS "pending_adjustment_count!""#,
    )
    .fetch_one(connection)
    .await
}
