use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::schemas::payments::KeyResolution;

pub struct StoredKey {
    pub fingerprint: Option<Vec<u8>>,
    pub resolution: KeyResolution,
}

pub async fn find_key(
    connection: &mut PgConnection,
    account_id: Uuid,
    key: &str,
) -> sqlx::Result<Option<StoredKey>> {
    sqlx::query!(
        "SELECT fingerprint, response_status, response_body
         FROM idempotency_keys WHERE account_id = $1 AND key = $2",
        account_id,
        key,
    )
    .map(|row| StoredKey {
        fingerprint: row.fingerprint,
        resolution: match row.response_status.zip(row.response_body) {
            Some((response_status, response_body)) => {
                KeyResolution::Completed { response_status, response_body }
            }
            None => KeyResolution::Voided,
        },
    })
    .fetch_optional(connection)
    .await
}

/// Returns false if the key exists. Waits for another transaction that is inserting it.
pub async fn insert_key(
    connection: &mut PgConnection,
    account_id: Uuid,
    key: &str,
    current_time: Timestamp,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO idempotency_keys (account_id, key, created_at) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING",
        account_id,
        key,
        current_time.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn store_response(
    connection: &mut PgConnection,
    account_id: Uuid,
    key: &str,
    fingerprint: &[u8],
    response_status: u16,
    response_body: &Value,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE idempotency_keys SET fingerprint = $3, response_status = $4, response_body = $5
         WHERE account_id = $1 AND key = $2",
        account_id,
        key,
        fingerprint,
        i32::from(response_status),
        response_body,
    )
    .execute(connection)
    .await?;
    Ok(())
}
