use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::db::BATCH_SIZE;
use crate::domain::fuel::order::{FuelReservationStatus, FuelType};
use crate::schemas::fuel::reservations::FuelReservation;

pub struct RedemptionLimit {
    pub failure_count: i32,
    pub window_ends_at: Timestamp,
}

/// Builds a checked query of the `FuelReservation` rows that satisfy a condition.
macro_rules! select_reservations {
    ($condition:literal, $($arguments:tt)*) => {
        sqlx::query_as!(
            FuelReservation,
            r#"SELECT id, account_id, session_id, hold_id, fuel_type AS "fuel_type: FuelType",
                      max_cents, status AS "status: FuelReservationStatus", order_id, created_at,
                      expires_at
               FROM fuel_reservations WHERE "# + $condition,
            $($arguments)*
        )
    };
}

pub async fn find_reservation(
    connection: &mut PgConnection,
    account_id: Uuid,
    reservation_id: Uuid,
) -> sqlx::Result<Option<FuelReservation>> {
    select_reservations!("id = $1 AND account_id = $2", reservation_id, account_id)
        .fetch_optional(connection)
        .await
}

pub async fn find_open_reservation(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Option<FuelReservation>> {
    select_reservations!("account_id = $1 AND status = 'open'", account_id)
        .fetch_optional(connection)
        .await
}

pub async fn find_reservation_by_code(
    connection: &mut PgConnection,
    code_hash: &[u8],
) -> sqlx::Result<Option<FuelReservation>> {
    select_reservations!("code_hash = $1", code_hash).fetch_optional(connection).await
}

/// Lists the accounts whose open reservation has reached its expiry time.
pub async fn list_overdue_account_ids(
    connection: &mut PgConnection,
    current_time: Timestamp,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT account_id FROM fuel_reservations WHERE status = 'open' AND expires_at <= $1
         ORDER BY expires_at LIMIT $2",
        current_time.to_sqlx(),
        BATCH_SIZE,
    )
    .fetch_all(connection)
    .await
}

/// Returns false if another reservation has the same `code_hash`.
pub async fn insert_reservation(
    connection: &mut PgConnection,
    reservation: &FuelReservation,
    code_hash: &[u8],
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO fuel_reservations (
             id, account_id, session_id, hold_id, code_hash, fuel_type, max_cents, created_at,
             expires_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) ON CONFLICT (code_hash) DO NOTHING",
        reservation.id,
        reservation.account_id,
        reservation.session_id,
        reservation.hold_id,
        code_hash,
        reservation.fuel_type as FuelType,
        reservation.max_cents.0,
        reservation.created_at,
        reservation.expires_at,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Writes the status and the order's id.
pub async fn update_reservation(
    connection: &mut PgConnection,
    reservation: &FuelReservation,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE fuel_reservations SET status = $2, order_id = $3 WHERE id = $1",
        reservation.id,
        reservation.status as FuelReservationStatus,
        reservation.order_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Locks the station's failure counter, and creates it on first use.
pub async fn lock_redemption_limit(
    connection: &mut PgConnection,
    station_id: Uuid,
) -> sqlx::Result<RedemptionLimit> {
    sqlx::query_as!(
        RedemptionLimit,
        "INSERT INTO redemption_limits AS limits (station_id, window_ends_at) VALUES ($1, 'epoch')
         ON CONFLICT (station_id) DO UPDATE SET failure_count = limits.failure_count
         RETURNING failure_count, window_ends_at",
        station_id,
    )
    .fetch_one(connection)
    .await
}

pub async fn update_redemption_limit(
    connection: &mut PgConnection,
    station_id: Uuid,
    limit: &RedemptionLimit,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE redemption_limits SET failure_count = $2, window_ends_at = $3 WHERE station_id = $1",
        station_id,
        limit.failure_count,
        limit.window_ends_at.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}
