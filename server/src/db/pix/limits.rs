use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::domain::cents::Cents;
use crate::domain::pix::limits::{LimitIncrease, LimitPeriod, LimitSetting};

/// Returns the account's setting for `period`, and the amount that counts against it since `start`.
pub async fn get_setting_and_usage(
    connection: &mut PgConnection,
    account_id: Uuid,
    period: LimitPeriod,
    start: Timestamp,
) -> sqlx::Result<(LimitSetting, Cents)> {
    let row = sqlx::query!(
        r#"SELECT used_cents AS "used_cents!", limit_cents AS "limit_cents?", increase_cents,
                  increase_at
           FROM (
               SELECT COALESCE(sum(amount_cents), 0)::bigint AS used_cents
               FROM pix_transfers AS transfers JOIN transactions ON id = transaction_id
               WHERE transfers.account_id = $1 AND transfers.created_at >= $3
                   AND status <> 'failed' AND (is_to_individual OR $2::pix_limit_period = 'daily')
           ) AS usage
           LEFT JOIN pix_limits ON account_id = $1 AND period = $2"#,
        account_id,
        period as LimitPeriod,
        start.to_sqlx(),
    )
    .fetch_one(connection)
    .await?;
    let setting = LimitSetting {
        limit: row.limit_cents.map_or(period.get_default_limit(), Cents),
        increase: row.increase_cents.zip(row.increase_at).map(|(cents, effective_at)| {
            LimitIncrease { limit_cents: Cents(cents), effective_at: effective_at.into() }
        }),
    };
    Ok((setting, Cents(row.used_cents)))
}

pub async fn save_setting(
    connection: &mut PgConnection,
    account_id: Uuid,
    period: LimitPeriod,
    setting: LimitSetting,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO pix_limits (account_id, period, limit_cents, increase_cents, increase_at)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (account_id, period)
         DO UPDATE SET limit_cents = $3, increase_cents = $4, increase_at = $5",
        account_id,
        period as LimitPeriod,
        setting.limit.0,
        setting.increase.map(|increase| increase.limit_cents.0),
        setting.increase.map(|increase| increase.effective_at.to_sqlx()),
    )
    .execute(connection)
    .await?;
    Ok(())
}
