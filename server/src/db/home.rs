use sqlx::PgConnection;
use uuid::Uuid;

use crate::domain::account::{AccountStatus, KycStatus};
use crate::domain::cents::Cents;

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
}

pub async fn get_account_summary(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<AccountSummary> {
    sqlx::query_as!(
        AccountSummary,
        r#"SELECT name, number, status, kyc_status, balance_cents, held_cents, receivable_cents,
                  lockout_count, locked_until,
                  EXISTS (SELECT FROM notifications
                          WHERE account_id = $1 AND created_at > notifications_read_until)
                      AS "has_unread_notifications!"
           FROM accounts
           JOIN drivers ON drivers.account_id = accounts.id
           JOIN pins ON pins.account_id = accounts.id
           WHERE accounts.id = $1"#,
        account_id,
    )
    .fetch_one(connection)
    .await
}
