use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::db::DELETION_BATCH_SIZE;
use crate::schemas::bills::BillTerms;

pub async fn insert_lookup(
    connection: &mut PgConnection,
    account_id: Uuid,
    terms: &BillTerms,
    expires_at: Timestamp,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO bill_lookups (id, account_id, terms, expires_at) VALUES ($1, $2, $3, $4)
         RETURNING id",
        Uuid::now_v7(),
        account_id,
        Json(terms) as _,
        expires_at.to_sqlx(),
    )
    .fetch_one(connection)
    .await
}

/// Returns `None` if the account's lookup has expired or does not exist.
pub async fn find_terms(
    connection: &mut PgConnection,
    account_id: Uuid,
    lookup_id: Uuid,
    current_time: Timestamp,
) -> sqlx::Result<Option<Json<BillTerms>>> {
    sqlx::query_scalar!(
        r#"SELECT terms AS "terms: Json<BillTerms>" FROM bill_lookups
           WHERE id = $1 AND account_id = $2 AND expires_at > $3"#,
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
        "DELETE FROM bill_lookups WHERE id = ANY (ARRAY(
             SELECT id FROM bill_lookups WHERE expires_at <= $1
             ORDER BY expires_at LIMIT $2 FOR UPDATE SKIP LOCKED))",
        current_time.to_sqlx(),
        DELETION_BATCH_SIZE,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() as usize)
}
