use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::domain::cents::Cents;
use crate::domain::fuel::pricing::CashbackRate;
use crate::schemas::fuel::stations::{DieselPrices, StationPriceChange};
use crate::schemas::pagination::{Cursor, PAGE_QUERY_LIMIT, Page};

#[derive(Clone, Copy, PartialEq, Eq)]
pub struct StationPricing {
    pub diesel_s10_cents: Option<Cents>,
    pub diesel_s500_cents: Option<Cents>,
    pub cashback_cents_per_litre: CashbackRate,
}

/// Sets the given values, and returns the resulting pricing. A repeated price renews its time.
pub async fn update_pricing(
    connection: &mut PgConnection,
    station_id: Uuid,
    prices: DieselPrices,
    rate: Option<CashbackRate>,
    current_time: Timestamp,
) -> sqlx::Result<StationPricing> {
    sqlx::query_as!(
        StationPricing,
        r#"UPDATE stations
           SET diesel_s10_cents = COALESCE($2, diesel_s10_cents),
               diesel_s10_updated_at = CASE WHEN $2 IS NULL THEN diesel_s10_updated_at ELSE $5 END,
               diesel_s500_cents = COALESCE($3, diesel_s500_cents),
               diesel_s500_updated_at = CASE WHEN $3 IS NULL THEN diesel_s500_updated_at ELSE $5 END,
               cashback_cents_per_litre = COALESCE($4, cashback_cents_per_litre)
           WHERE id = $1
           RETURNING diesel_s10_cents AS "diesel_s10_cents: Cents",
                     diesel_s500_cents AS "diesel_s500_cents: Cents", cashback_cents_per_litre"#,
        station_id,
        prices.diesel_s10_cents.map(|price| price.0),
        prices.diesel_s500_cents.map(|price| price.0),
        rate.map(|rate| rate.0),
        current_time.to_sqlx(),
    )
    .fetch_one(connection)
    .await
}

/// Appends the current pricing of each of `station_ids` to its history.
pub async fn insert_price_changes(
    connection: &mut PgConnection,
    station_ids: &[Uuid],
    staff_id: Option<Uuid>,
    current_time: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO station_price_changes (
             id, station_id, diesel_s10_cents, diesel_s500_cents, cashback_cents_per_litre,
             staff_id, created_at)
         SELECT $1, id, diesel_s10_cents, diesel_s500_cents, cashback_cents_per_litre, $3, $4
         FROM stations WHERE id = ANY ($2)",
        Uuid::now_v7(),
        station_ids,
        staff_id,
        current_time.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_price_changes(
    connection: &mut PgConnection,
    station_id: Uuid,
    cursor: Cursor,
) -> sqlx::Result<Page<StationPriceChange>> {
    let changes = sqlx::query_as!(
        StationPriceChange,
        r#"SELECT id, diesel_s10_cents AS "diesel_s10_cents: Cents",
                  diesel_s500_cents AS "diesel_s500_cents: Cents", cashback_cents_per_litre,
                  (SELECT name FROM staff_members WHERE id = staff_id) AS staff_name, created_at
           FROM station_price_changes
           WHERE station_id = $1 AND (created_at, id) < ($2, $3)
           ORDER BY created_at DESC, id DESC LIMIT $4"#,
        station_id,
        cursor.created_at,
        cursor.id,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(connection)
    .await?;
    Ok(Page::from_rows(changes, |change| Cursor::new(change.created_at, change.id)))
}
