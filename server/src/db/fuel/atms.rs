use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::domain::fuel::location::{Location, Position};
use crate::domain::fuel::search::SearchPatterns;
use crate::schemas::fuel::locations::Atm;
use crate::schemas::pagination::PAGE_QUERY_LIMIT;

/// Builds a checked query of `Atm` rows with their distance from an optional position. The position
/// is `$1` and `$2`, and the parameters of the clauses start at `$3`.
macro_rules! select_atms {
    ($position:expr, $clauses:literal, $($arguments:tt)*) => {
        sqlx::query_as!(
            Atm,
            "SELECT id, name, address, highway, highway_km, city, uf, lat, lng,
                    convert_chord_to_metres(position <-> (SELECT to_unit_vector($1, $2)))
                        AS distance_metres
             FROM atms " + $clauses,
            $position.map(|position: Position| position.lat),
            $position.map(|position: Position| position.lng),
            $($arguments)*
        )
    };
}

pub async fn find_atm(connection: &mut PgConnection, atm_id: Uuid) -> sqlx::Result<Option<Atm>> {
    select_atms!(None, "WHERE id = $3", atm_id).fetch_optional(connection).await
}

pub async fn list_atms(connection: &mut PgConnection) -> sqlx::Result<Vec<Atm>> {
    select_atms!(None, "ORDER BY search_text, id",).fetch_all(connection).await
}

pub async fn list_nearest_atms(
    connection: &mut PgConnection,
    position: Position,
    atm_count: i64,
) -> sqlx::Result<Vec<Atm>> {
    select_atms!(
        Some(position),
        "ORDER BY position <-> (SELECT to_unit_vector($1, $2)) LIMIT $3",
        atm_count
    )
    .fetch_all(connection)
    .await
}

/// Sorts by distance, then alphabetically.
pub async fn list_matching_atms(
    connection: &mut PgConnection,
    patterns: &SearchPatterns,
    position: Option<Position>,
    offset: i64,
) -> sqlx::Result<Vec<Atm>> {
    select_atms!(
        position,
        "WHERE search_text LIKE $3 AND search_text LIKE ALL ($4)
         ORDER BY position <-> (SELECT to_unit_vector($1, $2)), search_text, id
         LIMIT $5 OFFSET $6",
        patterns.get_longest_pattern(),
        patterns.as_slice(),
        PAGE_QUERY_LIMIT,
        offset,
    )
    .fetch_all(connection)
    .await
}

/// Inserts the ATM, or replaces its location.
pub async fn upsert_atm(
    connection: &mut PgConnection,
    atm_id: Uuid,
    location: &Location,
    current_time: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO atms (
             id, name, address, highway, highway_km, city, uf, lat, lng, search_text, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
         ON CONFLICT (id) DO UPDATE
         SET name = $2, address = $3, highway = $4, highway_km = $5, city = $6, uf = $7,
             lat = $8, lng = $9, search_text = $10",
        atm_id,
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

/// Returns the deleted ATM's location.
pub async fn delete_atm(
    connection: &mut PgConnection,
    atm_id: Uuid,
) -> sqlx::Result<Option<Location>> {
    sqlx::query_as!(
        Location,
        "DELETE FROM atms WHERE id = $1
         RETURNING name, address, highway, highway_km, city, uf, lat, lng",
        atm_id,
    )
    .fetch_optional(connection)
    .await
}
