use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::unzip_periods;
use crate::domain::cents::Cents;
use crate::domain::period::Period;
use crate::schemas::fuel::payouts::{StationDailyTotal, StationPayout};
use crate::schemas::pagination::{Cursor, PAGE_QUERY_LIMIT, Page};

pub struct NewPayout {
    pub station_id: Uuid,
    pub staff_id: Uuid,
    pub amount: Cents,
    pub reference: String,
}

/// Returns the station's payable in the ledger minus its payouts. A reversal after a payout can
/// make it negative.
pub async fn get_owed_amount(
    connection: &mut PgConnection,
    station_id: Uuid,
) -> sqlx::Result<Cents> {
    sqlx::query_scalar!(
        r#"SELECT -COALESCE(sum(amount_cents), 0)::bigint AS "owed_cents!: Cents"
           FROM (SELECT amount_cents FROM postings WHERE station_id = $1
                 UNION ALL
                 SELECT amount_cents FROM station_payouts WHERE station_id = $1) AS entries"#,
        station_id,
    )
    .fetch_one(connection)
    .await
}

/// Returns a row for each day of `period`, newest first.
pub async fn list_daily_totals(
    connection: &mut PgConnection,
    station_id: Uuid,
    period: Period,
) -> sqlx::Result<Vec<StationDailyTotal>> {
    let (start_times, end_times) = unzip_periods(&period.split_into_days());
    sqlx::query_as!(
        StationDailyTotal,
        r#"SELECT $2::date + day_number::integer - 1 AS "date!", fill_ups.*, ledger.*, payouts.*
           FROM unnest($3::timestamptz[], $4::timestamptz[])
               WITH ORDINALITY AS days (start_time, end_time, day_number),
           LATERAL (
               SELECT count(*) AS "fill_up_count!",
                      COALESCE(sum(litres_milli), 0)::bigint AS "litres_milli!"
               FROM fuel_orders
               WHERE station_id = $1 AND settled_at >= start_time AND settled_at < end_time
           ) AS fill_ups,
           LATERAL (
               SELECT COALESCE(sum(GREATEST(-amount_cents, 0)), 0)::bigint AS "sales_cents!",
                      COALESCE(sum(GREATEST(amount_cents, 0)), 0)::bigint AS "refund_cents!",
                      COALESCE(sum(-amount_cents), 0)::bigint AS "owed_cents!"
               FROM postings
               WHERE station_id = $1 AND created_at >= start_time AND created_at < end_time
           ) AS ledger,
           LATERAL (
               SELECT COALESCE(sum(amount_cents), 0)::bigint AS "payout_cents!"
               FROM station_payouts
               WHERE station_id = $1 AND created_at >= start_time AND created_at < end_time
           ) AS payouts
           ORDER BY day_number DESC"#,
        station_id,
        period.first_day.to_sqlx(),
        start_times as _,
        end_times as _,
    )
    .fetch_all(connection)
    .await
}

pub async fn insert_payout(
    connection: &mut PgConnection,
    payout: &NewPayout,
    current_time: Timestamp,
) -> sqlx::Result<StationPayout> {
    sqlx::query_as!(
        StationPayout,
        r#"INSERT INTO station_payouts (id, station_id, amount_cents, reference, staff_id, created_at)
           VALUES ($1, $2, $3, $4, $5, $6)
           RETURNING id, amount_cents, reference, created_at,
                     (SELECT name FROM staff_members WHERE id = staff_id) AS "staff_name!""#,
        Uuid::now_v7(),
        payout.station_id,
        payout.amount.0,
        payout.reference,
        payout.staff_id,
        current_time.to_sqlx(),
    )
    .fetch_one(connection)
    .await
}

pub async fn list_payouts(
    connection: &mut PgConnection,
    station_id: Uuid,
    cursor: Cursor,
) -> sqlx::Result<Page<StationPayout>> {
    let payouts = sqlx::query_as!(
        StationPayout,
        r#"SELECT id, amount_cents, reference, created_at,
                  (SELECT name FROM staff_members WHERE id = staff_id) AS "staff_name!"
           FROM station_payouts WHERE station_id = $1 AND (created_at, id) < ($2, $3)
           ORDER BY created_at DESC, id DESC LIMIT $4"#,
        station_id,
        cursor.created_at,
        cursor.id,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(connection)
    .await?;
    Ok(Page::from_rows(payouts, |payout| Cursor::new(payout.created_at, payout.id)))
}
