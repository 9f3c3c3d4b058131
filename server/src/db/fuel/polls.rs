//! Station liveness, which follows the real clock.

use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::domain::fuel::order::STATION_POLL_TIMEOUT;

/// Keeps most polls of a busy station free of writes.
const POLL_TIME_PRECISION: SignedDuration = SignedDuration::from_secs(2);

/// Returns the time after which a station must have polled to be online.
pub(super) fn get_online_cutoff() -> jiff_sqlx::Timestamp {
    (Timestamp::now() - STATION_POLL_TIMEOUT).to_sqlx()
}

pub async fn record_poll(connection: &mut PgConnection, station_id: Uuid) -> sqlx::Result<()> {
    let poll_time = Timestamp::now();
    sqlx::query!(
        "INSERT INTO station_polls (station_id, last_polled_at)
         SELECT $1, $2 WHERE NOT EXISTS (
             SELECT FROM station_polls WHERE station_id = $1 AND last_polled_at > $3)
         ON CONFLICT (station_id) DO UPDATE SET last_polled_at = EXCLUDED.last_polled_at",
        station_id,
        poll_time.to_sqlx(),
        (poll_time - POLL_TIME_PRECISION).to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}
