use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::db::BATCH_SIZE;

/// Returns a batch of due cards, and postpones each to `retry_at`.
pub async fn claim_due_cards(
    connection: &mut PgConnection,
    current_time: Timestamp,
    retry_at: Timestamp,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "UPDATE cards SET next_sync_at = $2
         WHERE id = ANY (ARRAY(
             SELECT id FROM cards WHERE next_sync_at <= $1
             ORDER BY next_sync_at LIMIT $3 FOR NO KEY UPDATE SKIP LOCKED))
         RETURNING id",
        current_time.to_sqlx(),
        retry_at.to_sqlx(),
        BATCH_SIZE,
    )
    .fetch_all(connection)
    .await
}

/// Activates a virtual card. A card that was cancelled meanwhile stays in the outbox.
pub async fn finish_issuance(
    connection: &mut PgConnection,
    card_id: Uuid,
    last4: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE cards
         SET last4 = $2, next_sync_at = NULL,
             status = CASE WHEN kind = 'virtual' THEN 'active' ELSE status END
         WHERE id = $1 AND last4 IS NULL AND status <> 'cancelled'",
        card_id,
        last4,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn finish_cancellation(connection: &mut PgConnection, card_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("UPDATE cards SET next_sync_at = NULL WHERE id = $1", card_id)
        .execute(connection)
        .await?;
    Ok(())
}
