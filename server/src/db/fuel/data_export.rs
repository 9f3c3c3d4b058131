use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

/// Returns the fuel section of a driver's data export, oldest order first.
pub async fn export_orders(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Vec<Value>> {
    sqlx::query_scalar!(
        r#"SELECT jsonb_build_object(
               'id', id, 'stationName', (SELECT name FROM stations WHERE id = station_id),
               'status', status, 'fuelType', fuel_type, 'maxCents', max_cents,
               'litresMilli', litres_milli, 'finalCents', final_cents,
               'cashbackCents', cashback_cents, 'cashbackStatus', cashback_status,
               'odometerKm', odometer_km, 'createdAt', created_at) AS "record!"
           FROM fuel_orders WHERE account_id = $1 ORDER BY created_at, id"#,
        account_id,
    )
    .fetch_all(connection)
    .await
}
