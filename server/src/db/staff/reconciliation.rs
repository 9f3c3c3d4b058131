use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;

use crate::domain::period::Period;
use crate::schemas::staff::reconciliation::{DailyActivity, ObligationTotals, SystemAccountTotal};

/// Sums every posting, since a system account has no balance row.
pub async fn list_system_account_totals(
    connection: &mut PgConnection,
) -> sqlx::Result<Vec<SystemAccountTotal>> {
    sqlx::query_as!(
        SystemAccountTotal,
        r#"SELECT account AS "account!", COALESCE(-debits, 0)::bigint AS "from_drivers_cents!",
                  COALESCE(credits, 0)::bigint AS "to_drivers_cents!",
                  COALESCE(-total, 0)::bigint AS "balance_cents!"
           FROM unnest(enum_range(NULL::system_account)) AS account
           LEFT JOIN (
               SELECT system_account, sum(amount_cents) AS total,
                      sum(amount_cents) FILTER (WHERE amount_cents < 0) AS debits,
                      sum(amount_cents) FILTER (WHERE amount_cents > 0) AS credits
               FROM postings GROUP BY system_account
           ) AS posted ON system_account = account
           ORDER BY account"#,
    )
    .fetch_all(connection)
    .await
}

pub async fn get_obligation_totals(
    connection: &mut PgConnection,
) -> sqlx::Result<ObligationTotals> {
    sqlx::query_as!(
        ObligationTotals,
        r#"SELECT COALESCE(sum(balance_cents), 0)::bigint AS "driver_balance_cents!",
                  COALESCE(sum(held_cents), 0)::bigint AS "held_cents!",
                  (SELECT COALESCE(sum(cashback_cents), 0)::bigint FROM fuel_orders
                   WHERE cashback_status = 'pending') AS "pending_cashback_cents!",
                  (SELECT COALESCE(sum(amount_cents), 0)::bigint FROM outgoing_payments
                   WHERE next_attempt_at IS NOT NULL) AS "pending_payment_cents!",
                  (SELECT COALESCE(sum(amount_cents), 0)::bigint FROM station_payouts)
                      AS "station_payout_cents!"
           FROM accounts"#,
    )
    .fetch_one(connection)
    .await
}

/// Lists every day of `period`, oldest first.
pub async fn list_daily_activity(
    connection: &mut PgConnection,
    period: Period,
) -> sqlx::Result<Vec<DailyActivity>> {
    let day_starts: Vec<_> =
        period.split_into_days().iter().map(|day| day.start_time.to_sqlx()).collect();
    sqlx::query_as!(
        DailyActivity,
        r#"WITH fill_ups AS (
             SELECT width_bucket(settled_at, $1::timestamptz[]) AS day_number, count(*),
                    sum(litres_milli) AS litres, sum(cashback_cents) AS cashback,
                    sum(final_cents) AS fuel
             FROM fuel_orders WHERE status = 'settled' AND settled_at >= $2 AND settled_at < $3
             GROUP BY day_number
         ), payments AS (
             SELECT width_bucket(created_at, $1) AS day_number,
                    sum(amount_cents) FILTER (WHERE transaction_type = 'pix_in') AS pix_in,
                    sum(amount_cents) FILTER (WHERE transaction_type = 'pix_out') AS pix_out,
                    sum(amount_cents) FILTER (WHERE transaction_type = 'bill') AS bill,
                    sum(amount_cents) FILTER (WHERE transaction_type = 'card') AS card,
                    sum(amount_cents) FILTER (WHERE transaction_type = 'atm') AS atm
             FROM transactions WHERE status = 'completed' AND created_at >= $2 AND created_at < $3
             GROUP BY day_number
         )
         SELECT $4::date + day_number - 1 AS "date!", COALESCE(count, 0) AS "fill_up_count!",
                COALESCE(litres, 0)::bigint AS "litres_milli!",
                COALESCE(cashback, 0)::bigint AS "cashback_cents!",
                COALESCE(fuel, 0)::bigint AS "fuel_cents!",
                COALESCE(pix_in, 0)::bigint AS "pix_in_cents!",
                COALESCE(pix_out, 0)::bigint AS "pix_out_cents!",
                COALESCE(bill, 0)::bigint AS "bill_cents!",
                COALESCE(card, 0)::bigint AS "card_cents!", COALESCE(atm, 0)::bigint AS "atm_cents!"
         FROM generate_subscripts($1, 1) AS day_number
         LEFT JOIN fill_ups USING (day_number) LEFT JOIN payments USING (day_number)
         ORDER BY day_number"#,
        &day_starts as _,
        period.start_time.to_sqlx(),
        period.end_time.to_sqlx(),
        period.first_day.to_sqlx(),
    )
    .fetch_all(connection)
    .await
}
