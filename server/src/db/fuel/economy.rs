use std::ops::Range;

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::unzip_periods;
use crate::domain::cents::Cents;
use crate::domain::fuel::volume::Millilitres;
use crate::domain::period::Period;
use crate::schemas::fuel::economy::DieselOrder;

/// About ten fill-ups a day for a year.
const MAX_ORDER_COUNT: i64 = 4000;

pub struct DieselTotals {
    pub fill_up_count: i64,
    pub litres_milli: Millilitres,
    pub spent_cents: Cents,
    pub cashback_cents: Cents,
}

/// Returns the totals of each of `periods`, which must be sorted. Reversed orders do not count.
pub async fn list_diesel_totals(
    connection: &mut PgConnection,
    account_id: Uuid,
    periods: &[Period],
) -> sqlx::Result<Vec<DieselTotals>> {
    let (start_times, end_times) = unzip_periods(periods);
    sqlx::query_as!(
        DieselTotals,
        r#"SELECT totals.*
           FROM unnest($2::timestamptz[], $3::timestamptz[]) AS periods (start_time, end_time),
           LATERAL (SELECT count(*) AS "fill_up_count!",
                           COALESCE(sum(litres_milli), 0)::bigint AS "litres_milli!",
                           COALESCE(sum(final_cents), 0)::bigint AS "spent_cents!",
                           COALESCE(sum(cashback_cents), 0)::bigint AS "cashback_cents!"
                    FROM fuel_orders
                    WHERE account_id = $1 AND status = 'settled' AND fuel_type <> 'other'
                      AND settled_at >= start_time AND settled_at < end_time) AS totals
           ORDER BY start_time"#,
        account_id,
        start_times as _,
        end_times as _,
    )
    .fetch_all(connection)
    .await
}

/// Lists the diesel orders settled in `time_range`, oldest first.
pub async fn list_diesel_orders(
    connection: &mut PgConnection,
    account_id: Uuid,
    time_range: Range<Timestamp>,
) -> sqlx::Result<Vec<DieselOrder>> {
    let mut orders = sqlx::query_as!(
        DieselOrder,
        r#"SELECT id AS order_id, transaction_id AS "transaction_id!",
                  (SELECT name FROM stations WHERE id = station_id) AS "station_name!",
                  settled_at AS "settled_at!", litres_milli AS "litres_milli!",
                  final_cents AS "final_cents!", odometer_km, is_full_tank
           FROM fuel_orders
           WHERE account_id = $1 AND status = 'settled' AND fuel_type <> 'other'
             AND settled_at >= $2 AND settled_at < $3
           ORDER BY settled_at DESC, id DESC LIMIT $4"#,
        account_id,
        time_range.start.to_sqlx(),
        time_range.end.to_sqlx(),
        MAX_ORDER_COUNT,
    )
    .fetch_all(connection)
    .await?;
    orders.reverse();
    Ok(orders)
}
