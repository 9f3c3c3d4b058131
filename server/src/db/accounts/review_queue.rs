use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::schemas::accounts::staff::IdentityReviewSummary;
use crate::schemas::pagination::{Cursor, PAGE_QUERY_LIMIT, Page};

/// Lists the undecided reviews, oldest first.
pub async fn list_pending_reviews(
    connection: &mut PgConnection,
    account_id: Option<Uuid>,
    cursor: Option<Cursor>,
) -> sqlx::Result<Page<IdentityReviewSummary>> {
    let cursor = cursor.unwrap_or(Cursor::from_instant(Timestamp::UNIX_EPOCH));
    let rows = sqlx::query_as!(
        IdentityReviewSummary,
        r#"SELECT id, account_id, kind AS "kind: _", name, flags AS "flags: _", created_at
           FROM identity_reviews JOIN drivers USING (account_id)
           WHERE status = 'pending' AND account_id = COALESCE($1, account_id)
             AND (created_at, id) > ($2, $3)
           ORDER BY created_at, id LIMIT $4"#,
        account_id,
        cursor.created_at,
        cursor.id,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(connection)
    .await?;
    Ok(Page::from_rows(rows, |review| Cursor::new(review.created_at, review.id)))
}

/// Counts the review and the account's earlier reviews of the same kind.
pub async fn count_attempts(connection: &mut PgConnection, review_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "attempt_count!"
           FROM identity_reviews review JOIN identity_reviews attempt USING (account_id, kind)
           WHERE review.id = $1
             AND (attempt.created_at, attempt.id) <= (review.created_at, review.id)"#,
        review_id,
    )
    .fetch_one(connection)
    .await
}
