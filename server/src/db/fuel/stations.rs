use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::prices::StationPricing;
use crate::domain::cents::Cents;
use crate::domain::formats::cnpj::Cnpj;
use crate::domain::fuel::location::Location;

/// Serialises changes to the station, and returns its current pricing.
pub async fn lock_station(
    connection: &mut PgConnection,
    station_id: Uuid,
) -> sqlx::Result<Option<StationPricing>> {
    sqlx::query_as!(
        StationPricing,
        r#"SELECT diesel_s10_cents AS "diesel_s10_cents: Cents",
                  diesel_s500_cents AS "diesel_s500_cents: Cents", cashback_cents_per_litre
           FROM stations WHERE id = $1 FOR NO KEY UPDATE"#,
        station_id,
    )
    .fetch_optional(connection)
    .await
}

/// Inserts the station, or replaces its CNPJ and location.
pub async fn upsert_station(
    connection: &mut PgConnection,
    station_id: Uuid,
    cnpj: &Cnpj,
    location: &Location,
    current_time: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO stations (
             id, cnpj, name, address, highway, highway_km, city, uf, lat, lng, search_text,
             created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
         ON CONFLICT (id) DO UPDATE
         SET cnpj = $2, name = $3, address = $4, highway = $5, highway_km = $6, city = $7,
             uf = $8, lat = $9, lng = $10, search_text = $11",
        station_id,
        cnpj.as_str(),
        location.name,
        location.address,
        location.highway,
        location.highway_km,
        location.city,
        location.uf,
        location.lat,
        location.lng,
        location.build_search_text(),
        current_time.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_enabled_flag(
    connection: &mut PgConnection,
    station_id: Uuid,
    is_enabled: bool,
) -> sqlx::Result<()> {
    sqlx::query!("UPDATE stations SET is_enabled = $2 WHERE id = $1", station_id, is_enabled)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn update_api_key(
    connection: &mut PgConnection,
    station_id: Uuid,
    api_key_hash: &[u8],
    current_time: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE stations SET api_key_hash = $2, api_key_created_at = $3 WHERE id = $1",
        station_id,
        api_key_hash,
        current_time.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn find_station_id_by_api_key(
    connection: &mut PgConnection,
    api_key_hash: &[u8],
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!("SELECT id FROM stations WHERE api_key_hash = $1", api_key_hash)
        .fetch_optional(connection)
        .await
}
