use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::domain::pix::lookup_bucket::{CAPACITY, LOOKUP_COST, LookupBucket, get_refill_duration};

/// Takes the cost of one lookup from the bucket and returns `None`, or returns the time at which
/// the bucket will cover it.
pub async fn acquire_token(
    connection: &mut PgConnection,
    account_id: Uuid,
    bucket: LookupBucket,
    current_time: Timestamp,
) -> sqlx::Result<Option<Timestamp>> {
    let max_refill_duration = get_refill_duration(CAPACITY - LOOKUP_COST);
    let result = sqlx::query!(
        "INSERT INTO pix_lookup_buckets AS buckets (account_id, bucket, full_at)
         VALUES ($1, $2, $3::timestamptz + make_interval(secs => $4))
         ON CONFLICT (account_id, bucket)
         DO UPDATE SET full_at = GREATEST(buckets.full_at, $3) + make_interval(secs => $4)
         WHERE buckets.full_at <= $5",
        account_id,
        bucket as LookupBucket,
        current_time.to_sqlx(),
        get_refill_duration(LOOKUP_COST).as_secs_f64(),
        (current_time + max_refill_duration).to_sqlx(),
    )
    .execute(&mut *connection)
    .await?;
    if result.rows_affected() == 1 {
        return Ok(None);
    }
    let full_at = sqlx::query_scalar!(
        "SELECT full_at FROM pix_lookup_buckets WHERE account_id = $1 AND bucket = $2",
        account_id,
        bucket as LookupBucket,
    )
    .fetch_one(connection)
    .await?;
    Ok(Some(full_at.to_jiff() - max_refill_duration))
}

/// A negative `token_count` takes tokens, whatever the balance.
pub async fn add_tokens(
    connection: &mut PgConnection,
    account_id: Uuid,
    bucket: LookupBucket,
    token_count: i32,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE pix_lookup_buckets SET full_at = full_at - make_interval(secs => $3)
         WHERE account_id = $1 AND bucket = $2",
        account_id,
        bucket as LookupBucket,
        get_refill_duration(token_count).as_secs_f64(),
    )
    .execute(connection)
    .await?;
    Ok(())
}
