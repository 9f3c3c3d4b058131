//! All stations, as staff search them.

use jiff::{Timestamp, ToSpan};
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::polls::get_online_cutoff;
use crate::domain::cents::Cents;
use crate::domain::formats::text::normalise_search_text;
use crate::domain::fuel::pricing::STALE_PRICE_AGE;
use crate::domain::fuel::search::SearchPatterns;
use crate::domain::period::Period;
use crate::domain::time::get_brasilia_date;
use crate::schemas::fuel::stations::{StaffStation, StationNetworkSummary, StationStatusFilter};
use crate::schemas::pagination::PAGE_QUERY_LIMIT;

pub struct StationMatches {
    /// Up to `PAGE_QUERY_LIMIT` ids.
    pub page_ids: Vec<Uuid>,
    pub total_count: i64,
}

/// Sorts alphabetically.
pub async fn list_stations(
    connection: &mut PgConnection,
    station_ids: &[Uuid],
    current_time: Timestamp,
) -> sqlx::Result<Vec<StaffStation>> {
    sqlx::query_as!(
        StaffStation,
        r#"SELECT id, cnpj, name, address, highway, highway_km, city, uf, lat, lng,
                  cashback_cents_per_litre,
                  diesel_s10_cents AS "diesel_s10_cents: Cents", diesel_s10_updated_at,
                  diesel_s500_cents AS "diesel_s500_cents: Cents", diesel_s500_updated_at,
                  (LEAST(diesel_s10_updated_at, diesel_s500_updated_at) <= $2) IS TRUE
                      AS "is_price_stale!",
                  is_enabled, active, api_key_created_at, created_at,
                  (SELECT last_polled_at FROM station_polls WHERE station_id = stations.id),
                  EXISTS (SELECT FROM station_polls
                          WHERE station_id = stations.id AND last_polled_at > $3) AS "is_online!"
           FROM stations WHERE id = ANY ($1) ORDER BY search_text, id"#,
        station_ids,
        (current_time - STALE_PRICE_AGE).to_sqlx(),
        get_online_cutoff(),
    )
    .fetch_all(connection)
    .await
}

/// Matches `query` against the search text and the start of the CNPJ.
pub async fn search_stations(
    connection: &mut PgConnection,
    query: &str,
    status: Option<StationStatusFilter>,
    offset: i64,
    current_time: Timestamp,
) -> sqlx::Result<StationMatches> {
    let patterns = SearchPatterns::new(query);
    let cnpj_prefix = normalise_search_text(query).to_ascii_uppercase();
    sqlx::query_as!(
        StationMatches,
        r#"WITH matches AS NOT MATERIALIZED (
               SELECT id, search_text FROM stations
               LEFT JOIN station_polls ON station_id = id
               WHERE (search_text LIKE $1 AND search_text LIKE ALL ($2)
                      OR cnpj LIKE NULLIF($3, '') || '%')
                 AND CASE $4::text
                     WHEN 'active' THEN active
                     WHEN 'inactive' THEN NOT active
                     WHEN 'offline' THEN active AND (last_polled_at > $5) IS NOT TRUE
                     WHEN 'stale_price'
                         THEN active AND LEAST(diesel_s10_updated_at, diesel_s500_updated_at) <= $6
                     ELSE true END
           )
           SELECT ARRAY(SELECT id FROM matches ORDER BY search_text, id LIMIT $7 OFFSET $8)
                      AS "page_ids!",
                  (SELECT count(*) FROM matches) AS "total_count!""#,
        patterns.get_longest_pattern(),
        patterns.as_slice(),
        cnpj_prefix,
        status as Option<StationStatusFilter>,
        get_online_cutoff(),
        (current_time - STALE_PRICE_AGE).to_sqlx(),
        PAGE_QUERY_LIMIT,
        offset,
    )
    .fetch_one(connection)
    .await
}

pub async fn get_network_summary(
    connection: &mut PgConnection,
    current_time: Timestamp,
) -> sqlx::Result<StationNetworkSummary> {
    let today = Period::new(get_brasilia_date(current_time), 1.day());
    sqlx::query_as!(
        StationNetworkSummary,
        r#"SELECT * FROM
           (SELECT count(*) AS "active_count!",
                   count(*) FILTER (WHERE LEAST(diesel_s10_updated_at, diesel_s500_updated_at) <= $1)
                       AS "stale_price_count!"
            FROM stations WHERE active) AS network,
           (SELECT COALESCE(sum(litres_milli), 0)::bigint AS "today_litres_milli!",
                   COALESCE(sum(cashback_cents), 0)::bigint AS "today_cashback_cents!"
            FROM fuel_orders WHERE status = 'settled' AND settled_at >= $2) AS sales"#,
        (current_time - STALE_PRICE_AGE).to_sqlx(),
        today.start_time.to_sqlx(),
    )
    .fetch_one(connection)
    .await
}
