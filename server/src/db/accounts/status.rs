//! An account's `status` and `kyc_status`, and the uniqueness of its CPF and contacts, which
//! depends on them.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::db::ledger::LockedAccount;
use crate::domain::account::{AccountStatus, KycStatus};
use crate::domain::cents::Cents;

pub async fn update_status(
    connection: &mut PgConnection,
    account: &mut LockedAccount,
    status: AccountStatus,
) -> sqlx::Result<()> {
    account.status = status;
    save_statuses(connection, account).await
}

pub async fn update_kyc_status(
    connection: &mut PgConnection,
    account: &mut LockedAccount,
    kyc_status: KycStatus,
) -> sqlx::Result<()> {
    account.kyc_status = kyc_status;
    save_statuses(connection, account).await
}

async fn save_statuses(connection: &mut PgConnection, account: &LockedAccount) -> sqlx::Result<()> {
    let is_open = account.status != AccountStatus::Closed;
    sqlx::query!(
        "WITH account AS (UPDATE accounts SET status = $2, kyc_status = $3 WHERE id = $1)
         UPDATE drivers SET is_contact_reserved = $4, is_cpf_reserved = $5 WHERE account_id = $1",
        account.id,
        account.status,
        account.kyc_status,
        is_open,
        is_open && account.kyc_status != KycStatus::Rejected,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the total of the account's payments that still wait for the gateway's result.
pub async fn sum_pending_payments(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Cents> {
    sqlx::query_scalar!(
        r#"SELECT COALESCE(sum(amount_cents), 0)::bigint AS "total!: Cents" FROM outgoing_payments
           WHERE account_id = $1 AND next_attempt_at IS NOT NULL"#,
        account_id,
    )
    .fetch_one(connection)
    .await
}
