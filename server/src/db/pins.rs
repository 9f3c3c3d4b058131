use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::domain::pin_lock::PinLock;

pub struct StoredPin {
    pub pin_hash: String,
    pub lock: PinLock,
}

/// Locks the row, so that checks for one account run one at a time.
pub async fn lock_pin(connection: &mut PgConnection, account_id: Uuid) -> sqlx::Result<StoredPin> {
    let row = sqlx::query!(
        "SELECT pin_hash, failure_count, lockout_count, locked_until
         FROM pins WHERE account_id = $1 FOR UPDATE",
        account_id,
    )
    .fetch_one(connection)
    .await?;
    let lock = PinLock {
        failure_count: row.failure_count,
        lockout_count: row.lockout_count,
        locked_until: row.locked_until.map(Timestamp::from),
    };
    Ok(StoredPin { pin_hash: row.pin_hash, lock })
}

pub async fn update_lock(
    connection: &mut PgConnection,
    account_id: Uuid,
    lock: PinLock,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE pins SET failure_count = $2, lockout_count = $3, locked_until = $4
         WHERE account_id = $1",
        account_id,
        lock.failure_count,
        lock.lockout_count,
        lock.locked_until.map(ToSqlx::to_sqlx),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Sets the PIN and clears its lock.
pub async fn save_pin(
    connection: &mut PgConnection,
    account_id: Uuid,
    pin_hash: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO pins (account_id, pin_hash) VALUES ($1, $2)
         ON CONFLICT (account_id) DO UPDATE
         SET pin_hash = $2, failure_count = 0, lockout_count = 0, locked_until = NULL",
        account_id,
        pin_hash,
    )
    .execute(connection)
    .await?;
    Ok(())
}
