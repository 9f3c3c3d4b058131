use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use serde::de::DeserializeOwned;
use sqlx::PgConnection;
use sqlx::types::Json;

/// Stores `decision` as the first one for `external_id`, and returns `None`: the caller then acts on
/// it in the same transaction. For a repeated webhook, returns the first decision to replay.
pub async fn claim_decision<T: Serialize + DeserializeOwned + Send + Sync + Unpin + 'static>(
    connection: &mut PgConnection,
    event_type: &str,
    external_id: &str,
    decision: &T,
    current_time: Timestamp,
) -> sqlx::Result<Option<T>> {
    let result = sqlx::query!(
        "INSERT INTO webhook_decisions (event_type, external_id, decision, created_at)
         VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING",
        event_type,
        external_id,
        Json(decision) as _,
        current_time.to_sqlx(),
    )
    .execute(&mut *connection)
    .await?;
    if result.rows_affected() == 1 {
        return Ok(None);
    }
    let Json(first_decision) = sqlx::query_scalar!(
        r#"SELECT decision AS "decision: Json<T>" FROM webhook_decisions
           WHERE event_type = $1 AND external_id = $2"#,
        event_type,
        external_id,
    )
    .fetch_one(connection)
    .await?;
    Ok(Some(first_decision))
}
