use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::db::DELETION_BATCH_SIZE;
use crate::domain::formats::end_to_end_id::EndToEndId;
use crate::schemas::pix::destination::Destination;

pub struct ClaimedLookup {
    pub destination: Json<Destination>,
    /// The id that the directory received. `None` if an earlier payment has used it.
    pub end_to_end_id: Option<String>,
}

pub async fn insert_lookup(
    connection: &mut PgConnection,
    account_id: Uuid,
    end_to_end_id: &EndToEndId,
    destination: &Destination,
    expires_at: Timestamp,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO pix_lookups (id, account_id, end_to_end_id, destination, expires_at)
         VALUES ($1, $2, $3, $4, $5) RETURNING id",
        Uuid::now_v7(),
        account_id,
        end_to_end_id.as_str(),
        Json(destination) as _,
        expires_at.to_sqlx(),
    )
    .fetch_one(connection)
    .await
}

/// Counts a payment on the account's lookup. Returns `None` if it has expired or does not exist.
pub async fn claim_lookup(
    connection: &mut PgConnection,
    account_id: Uuid,
    lookup_id: Uuid,
    current_time: Timestamp,
) -> sqlx::Result<Option<ClaimedLookup>> {
    sqlx::query_as!(
        ClaimedLookup,
        r#"UPDATE pix_lookups SET payment_count = payment_count + 1
           WHERE id = $1 AND account_id = $2 AND expires_at > $3
           RETURNING destination AS "destination: Json<Destination>",
               CASE WHEN payment_count = 1 THEN end_to_end_id END AS end_to_end_id"#,
        lookup_id,
        account_id,
        current_time.to_sqlx(),
    )
    .fetch_optional(connection)
    .await
}

pub async fn delete_expired_lookups(
    connection: &mut PgConnection,
    current_time: Timestamp,
) -> sqlx::Result<usize> {
    let result = sqlx::query!(
        "DELETE FROM pix_lookups WHERE id = ANY (ARRAY(
             SELECT id FROM pix_lookups WHERE expires_at <= $1
             ORDER BY expires_at LIMIT $2 FOR UPDATE SKIP LOCKED))",
        current_time.to_sqlx(),
        DELETION_BATCH_SIZE,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() as usize)
}
