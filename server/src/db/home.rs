use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::domain::account::{AccountStatus, KycStatus};
use crate::domain::cents::Cents;
use crate::domain::period::Period;
use crate::domain::pin_lock::PinLock;

pub struct AccountSummary {
    pub name: String,
    pub number: i64,
    pub status: AccountStatus,
    pub kyc_status: KycStatus,
    pub balance_cents: Cents,
    pub held_cents: Cents,
    pub receivable_cents: Cents,
    pub lockout_count: i32,
    pub locked_until: Option<jiff_sqlx::Timestamp>,
    pub has_unread_notifications: bool,
    pub month_cashback_cents: Cents,
    pub open_fuel_reservation_id: Option<Uuid>,
}

impl AccountSummary {
    /// Returns the lockout state, without the count of failures since the last lockout.
    pub fn get_pin_lock(&self) -> PinLock {
        PinLock {
            lockout_count: self.lockout_count,
            locked_until: self.locked_until.map(Timestamp::from),
            ..PinLock::default()
        }
    }
}

pub async fn get_account_summary(
    connection: &mut PgConnection,
    account_id: Uuid,
    current_time: Timestamp,
) -> sqlx::Result<AccountSummary> {
    sqlx::query_as!(
        AccountSummary,
        r#"SELECT name, number, status, kyc_status, balance_cents, held_cents, receivable_cents,
                  lockout_count, locked_until,
                  EXISTS (SELECT FROM notifications
                          WHERE account_id = $1 AND created_at > notifications_read_until)
                      AS "has_unread_notifications!",
                  (SELECT COALESCE(sum(cashback_cents), 0)::bigint FROM fuel_orders
                   WHERE account_id = $1 AND settled_at >= $2 AND cashback_status <> 'cancelled')
                      AS "month_cashback_cents!",
                  (SELECT id FROM fuel_reservations WHERE account_id = $1 AND status = 'open')
                      AS open_fuel_reservation_id
           FROM accounts
           JOIN drivers ON drivers.account_id = accounts.id
           JOIN pins ON pins.account_id = accounts.id
           WHERE accounts.id = $1"#,
        account_id,
        Period::from_month_of(current_time).start_time.to_sqlx(),
    )
    .fetch_one(connection)
    .await
}
