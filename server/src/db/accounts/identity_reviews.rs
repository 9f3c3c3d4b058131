use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::schemas::accounts::identity::{IdentityFlag, ReviewKind, ReviewStatus};

/// Each check holds two photos in memory.
const CHECK_BATCH_SIZE: i64 = 5;

pub struct NewReview {
    pub account_id: Uuid,
    pub session_id: Uuid,
    pub kind: ReviewKind,
    pub selfie_id: Uuid,
    pub document_id: Option<Uuid>,
    pub next_check_at: Option<Timestamp>,
    pub created_at: Timestamp,
}

pub struct Review {
    pub id: Uuid,
    pub account_id: Uuid,
    pub kind: ReviewKind,
    pub status: ReviewStatus,
    pub selfie_id: Uuid,
    pub document_id: Option<Uuid>,
    pub flags: Option<Vec<IdentityFlag>>,
    pub rejection_reason: Option<String>,
    pub expires_at: Option<jiff_sqlx::Timestamp>,
    pub created_at: Timestamp,
}

pub async fn insert_review(connection: &mut PgConnection, review: NewReview) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO identity_reviews
             (id, account_id, session_id, kind, selfie_id, document_id, next_check_at, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING id",
        Uuid::now_v7(),
        review.account_id,
        review.session_id,
        review.kind as ReviewKind,
        review.selfie_id,
        review.document_id,
        review.next_check_at.map(ToSqlx::to_sqlx),
        review.created_at.to_sqlx(),
    )
    .fetch_one(connection)
    .await
}

pub async fn find_review(
    connection: &mut PgConnection,
    review_id: Uuid,
) -> sqlx::Result<Option<Review>> {
    sqlx::query_as!(
        Review,
        r#"SELECT id, account_id, kind AS "kind: _", status AS "status: _", selfie_id, document_id,
                  flags AS "flags: _", rejection_reason, expires_at, created_at
           FROM identity_reviews WHERE id = $1"#,
        review_id,
    )
    .fetch_optional(connection)
    .await
}

/// Returns the account's newest review of `kind`. With a `session_id`, only that session's count.
pub async fn find_latest_review(
    connection: &mut PgConnection,
    account_id: Uuid,
    kind: ReviewKind,
    session_id: Option<Uuid>,
) -> sqlx::Result<Option<Review>> {
    sqlx::query_as!(
        Review,
        r#"SELECT id, account_id, kind AS "kind: _", status AS "status: _", selfie_id, document_id,
                  flags AS "flags: _", rejection_reason, expires_at, created_at
           FROM identity_reviews
           WHERE account_id = $1 AND kind = $2 AND session_id = COALESCE($3, session_id)
           ORDER BY created_at DESC, id DESC LIMIT 1"#,
        account_id,
        kind as ReviewKind,
        session_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn update_status(
    connection: &mut PgConnection,
    review_id: Uuid,
    status: ReviewStatus,
    rejection_reason: Option<&str>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE identity_reviews SET status = $2, rejection_reason = $3, next_check_at = NULL
         WHERE id = $1",
        review_id,
        status as ReviewStatus,
        rejection_reason,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn set_expiry(
    connection: &mut PgConnection,
    review_id: Uuid,
    expires_at: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE identity_reviews SET expires_at = $2 WHERE id = $1",
        review_id,
        expires_at.to_sqlx()
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn save_flags(
    connection: &mut PgConnection,
    review_id: Uuid,
    flags: &[IdentityFlag],
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE identity_reviews SET flags = $2, next_check_at = NULL WHERE id = $1",
        review_id,
        flags as &[IdentityFlag],
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn cancel_recoveries(
    connection: &mut PgConnection,
    session_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE identity_reviews SET status = 'cancelled'
         WHERE session_id = ANY($1) AND kind = 'pin_recovery' AND status IN ('pending', 'approved')",
        session_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn cancel_pending_reviews(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE identity_reviews SET status = 'cancelled', next_check_at = NULL
         WHERE account_id = $1 AND status = 'pending'",
        account_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Takes a batch of the checks that the gateway has not accepted, and schedules their retries.
pub async fn claim_due_checks(
    connection: &mut PgConnection,
    current_time: Timestamp,
    next_check_at: Timestamp,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "UPDATE identity_reviews SET next_check_at = $2 WHERE id IN (
             SELECT id FROM identity_reviews WHERE next_check_at <= $1
             ORDER BY next_check_at LIMIT $3 FOR UPDATE SKIP LOCKED)
         RETURNING id",
        current_time.to_sqlx(),
        next_check_at.to_sqlx(),
        CHECK_BATCH_SIZE,
    )
    .fetch_all(connection)
    .await
}

pub async fn mark_check_sent(connection: &mut PgConnection, review_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("UPDATE identity_reviews SET next_check_at = NULL WHERE id = $1", review_id)
        .execute(connection)
        .await?;
    Ok(())
}
