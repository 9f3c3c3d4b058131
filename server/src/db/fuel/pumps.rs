use sqlx::PgConnection;
use uuid::Uuid;

use crate::domain::formats::fuel_codes::PumpCode;
use crate::schemas::fuel::locations::PumpLookup;
use crate::schemas::fuel::stations::Pump;

/// Returns `None` for a removed pump, and for a pump of an inactive station.
pub async fn find_pump(
    connection: &mut PgConnection,
    pump_code: &PumpCode,
) -> sqlx::Result<Option<PumpLookup>> {
    let pump = sqlx::query!(
        "SELECT code, number, station_id FROM pumps WHERE code = $1 AND NOT is_removed",
        pump_code.as_str(),
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(pump) = pump else { return Ok(None) };
    let station = super::search::find_active_station(connection, pump.station_id).await?;
    Ok(station.map(|station| PumpLookup {
        pump_code: pump.code,
        pump_number: pump.number,
        station,
    }))
}

pub async fn list_pumps(
    connection: &mut PgConnection,
    station_id: Uuid,
) -> sqlx::Result<Vec<Pump>> {
    sqlx::query_as!(
        Pump,
        "SELECT code, number FROM pumps WHERE station_id = $1 AND NOT is_removed ORDER BY number",
        station_id,
    )
    .fetch_all(connection)
    .await
}

/// Returns false if `pump_code` has already been issued.
pub async fn insert_pump(
    connection: &mut PgConnection,
    station_id: Uuid,
    number: i32,
    pump_code: &PumpCode,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO pumps (code, station_id, number) VALUES ($1, $2, $3)
         ON CONFLICT (code) DO NOTHING",
        pump_code.as_str(),
        station_id,
        number,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn remove_pump(
    connection: &mut PgConnection,
    station_id: Uuid,
    pump_code: &str,
) -> sqlx::Result<Option<Pump>> {
    sqlx::query_as!(
        Pump,
        "UPDATE pumps SET is_removed = true WHERE station_id = $1 AND code = $2 AND NOT is_removed
         RETURNING code, number",
        station_id,
        pump_code,
    )
    .fetch_optional(connection)
    .await
}
