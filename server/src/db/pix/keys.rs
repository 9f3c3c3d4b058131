use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::db::BATCH_SIZE;
use crate::domain::formats::pix_key::PixKeyType;

pub struct ActiveKey {
    pub id: Uuid,
    pub key_type: PixKeyType,
    pub value: String,
    pub created_at: Timestamp,
}

pub async fn list_active_keys(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Vec<ActiveKey>> {
    sqlx::query_as!(
        ActiveKey,
        r#"SELECT id, key_type AS "key_type: PixKeyType", value AS "value!", created_at
           FROM pix_keys WHERE account_id = $1 AND status = 'active' ORDER BY created_at, id"#,
        account_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn find_owner_id(
    connection: &mut PgConnection,
    value: &str,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT account_id FROM pix_keys WHERE value = $1 AND status = 'active'",
        value
    )
    .fetch_optional(connection)
    .await
}

/// Counts the active keys and those being registered.
pub async fn count_keys(connection: &mut PgConnection, account_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM pix_keys WHERE account_id = $1 AND status <> 'removed'"#,
        account_id,
    )
    .fetch_one(connection)
    .await
}

/// Returns `None` if an account has `value`, or if this would be the account's second random key.
pub async fn insert_key(
    connection: &mut PgConnection,
    account_id: Uuid,
    key_type: PixKeyType,
    value: Option<&str>,
    current_time: Timestamp,
    deregister_at: Timestamp,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "INSERT INTO pix_keys (id, account_id, key_type, value, created_at, deregister_at)
         VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING RETURNING id",
        Uuid::now_v7(),
        account_id,
        key_type as PixKeyType,
        value,
        current_time.to_sqlx(),
        deregister_at.to_sqlx(),
    )
    .fetch_optional(connection)
    .await
}

/// Returns `None` if the key was removed during its registration.
pub async fn activate_key(
    connection: &mut PgConnection,
    key_id: Uuid,
    value: &str,
) -> sqlx::Result<Option<ActiveKey>> {
    sqlx::query_as!(
        ActiveKey,
        r#"UPDATE pix_keys SET status = 'active', value = $2, deregister_at = NULL
           WHERE id = $1 AND status = 'registering'
           RETURNING id, key_type AS "key_type: PixKeyType", value AS "value!", created_at"#,
        key_id,
        value,
    )
    .fetch_optional(connection)
    .await
}

/// Removes `key_id`, or with `None` every key of the account. Returns the number of keys removed.
pub async fn remove_keys(
    connection: &mut PgConnection,
    account_id: Uuid,
    key_id: Option<Uuid>,
    current_time: Timestamp,
) -> sqlx::Result<u64> {
    let result = sqlx::query!(
        "UPDATE pix_keys SET status = 'removed', deregister_at = COALESCE(deregister_at, $3)
         WHERE account_id = $1 AND id = COALESCE($2, id) AND status <> 'removed'",
        account_id,
        key_id,
        current_time.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected())
}

/// Returns the keys that are due for deregistration, and postpones them to `retry_at`.
pub async fn claim_due_keys(
    connection: &mut PgConnection,
    current_time: Timestamp,
    retry_at: Timestamp,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "UPDATE pix_keys SET status = 'removed', deregister_at = $2
         WHERE id = ANY (ARRAY(
             SELECT id FROM pix_keys WHERE deregister_at <= $1
             ORDER BY deregister_at LIMIT $3 FOR UPDATE SKIP LOCKED))
         RETURNING id",
        current_time.to_sqlx(),
        retry_at.to_sqlx(),
        BATCH_SIZE,
    )
    .fetch_all(connection)
    .await
}

pub async fn delete_key(connection: &mut PgConnection, key_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM pix_keys WHERE id = $1", key_id).execute(connection).await?;
    Ok(())
}
