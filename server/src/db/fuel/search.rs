//! Active stations, as drivers search them.

use sqlx::PgConnection;
use uuid::Uuid;

use super::polls::get_online_cutoff;
use crate::domain::cents::Cents;
use crate::domain::fuel::location::Position;
use crate::domain::fuel::order::FuelType;
use crate::domain::fuel::search::SearchPatterns;
use crate::schemas::fuel::locations::Station;
use crate::schemas::pagination::PAGE_QUERY_LIMIT;

/// Builds a checked query of `Station` rows with their distance from an optional position. The
/// position is `$1` and `$2`, and the parameters of the clauses start at `$4`.
macro_rules! select_stations {
    ($position:expr, $clauses:literal, $($arguments:tt)*) => {
        sqlx::query_as!(
            Station,
            r#"SELECT id, name, address, highway, highway_km, city, uf, lat, lng, active,
                      COALESCE((SELECT last_polled_at > $3 FROM station_polls
                                WHERE station_id = stations.id), false) AS "is_online!",
                      cashback_cents_per_litre, diesel_s10_cents AS "diesel_price_cents!",
                      diesel_s10_cents AS "diesel_s10_cents!",
                      diesel_s10_updated_at AS "diesel_s10_updated_at!",
                      diesel_s500_cents AS "diesel_s500_cents!",
                      diesel_s500_updated_at AS "diesel_s500_updated_at!",
                      convert_chord_to_metres(position <-> (SELECT to_unit_vector($1, $2)))
                          AS distance_metres,
                      NULL::bigint AS "saving_cents: Cents"
               FROM stations WHERE active "# + $clauses,
            $position.map(|position: Position| position.lat),
            $position.map(|position: Position| position.lng),
            get_online_cutoff(),
            $($arguments)*
        )
    };
}

pub async fn find_active_station(
    connection: &mut PgConnection,
    station_id: Uuid,
) -> sqlx::Result<Option<Station>> {
    select_stations!(None, "AND id = $4", station_id).fetch_optional(connection).await
}

pub async fn list_active_stations(connection: &mut PgConnection) -> sqlx::Result<Vec<Station>> {
    select_stations!(None, "ORDER BY search_text, id",).fetch_all(connection).await
}

/// A nearest-neighbour scan of the GiST index. A second sort key would prevent it.
pub async fn list_nearest_stations(
    connection: &mut PgConnection,
    position: Position,
    station_count: i64,
) -> sqlx::Result<Vec<Station>> {
    select_stations!(
        Some(position),
        "ORDER BY position <-> (SELECT to_unit_vector($1, $2)) LIMIT $4",
        station_count
    )
    .fetch_all(connection)
    .await
}

/// Sorts by the net price of `sort_fuel_type`, then by distance, then alphabetically. The distance
/// key is the chord, so that only the page's rows are converted to metres.
pub async fn list_matching_stations(
    connection: &mut PgConnection,
    patterns: &SearchPatterns,
    position: Option<Position>,
    sort_fuel_type: Option<FuelType>,
    offset: i64,
) -> sqlx::Result<Vec<Station>> {
    select_stations!(
        position,
        "AND search_text LIKE $4 AND search_text LIKE ALL ($5)
         ORDER BY CASE $6::fuel_type WHEN 'diesel_s10' THEN diesel_s10_cents
                                     WHEN 'diesel_s500' THEN diesel_s500_cents
                  END - cashback_cents_per_litre,
                  position <-> (SELECT to_unit_vector($1, $2)), search_text, id
         LIMIT $7 OFFSET $8",
        patterns.get_longest_pattern(),
        patterns.as_slice(),
        sort_fuel_type as Option<FuelType>,
        PAGE_QUERY_LIMIT,
        offset,
    )
    .fetch_all(connection)
    .await
}
