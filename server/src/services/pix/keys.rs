//! A driver's own keys. A removal takes effect here at once, and a job carries it to the directory.

use futures_util::future::join_all;
use jiff::SignedDuration;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::db;
use crate::db::pix::holders::Holder;
use crate::db::pix::keys::ActiveKey;
use crate::domain::cents::Cents;
use crate::domain::formats::br_code::{NewBrCode, encode_br_code};
use crate::domain::formats::pix_key::PixKey;
use crate::error::{NOT_FOUND, OrNotFound, Result};
use crate::gateway;
use crate::schemas::pix::keys::OwnKey;
use crate::services::ledger::LockedAccount;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const DEREGISTRATION_RETRY_DELAY: SignedDuration = SignedDuration::from_mins(1);

pub async fn list_keys(connection: &mut PgConnection, account_id: Uuid) -> Result<Vec<OwnKey>> {
    let holder = db::pix::holders::get_holder(connection, account_id).await?;
    let keys = db::pix::keys::list_active_keys(connection, account_id).await?;
    keys.into_iter().map(|key| build_own_key(&holder, key)).collect()
}

pub async fn build_receive_code(
    connection: &mut PgConnection,
    account_id: Uuid,
    key_id: Uuid,
    amount: Option<Cents>,
) -> Result<String> {
    let keys = db::pix::keys::list_active_keys(connection, account_id).await?;
    let key = keys.into_iter().find(|key| key.id == key_id).or_not_found("key")?;
    let holder = db::pix::holders::get_holder(connection, account_id).await?;
    encode_receive_code(&holder, &PixKey::parse_as(&key.value, key.key_type)?, amount)
}

pub async fn remove_key(state: &AppState, account_id: Uuid, key_id: Uuid) -> Result<()> {
    let (mut connection, current_time) = (state.pool.acquire().await?, state.clock.now());
    match db::pix::keys::remove_keys(&mut connection, account_id, Some(key_id), current_time)
        .await?
    {
        0 => Err(NOT_FOUND.with_detail("key not found").into()),
        _ => Ok(()),
    }
}

pub async fn remove_all_keys(work: &mut UnitOfWork, account: &LockedAccount) -> Result<()> {
    let current_time = work.current_time;
    db::pix::keys::remove_keys(work, account.id, None, current_time).await?;
    Ok(())
}

/// Deletes from the directory the keys that were removed or whose registration was abandoned.
pub async fn deregister_due_keys(state: &AppState) -> Result<usize> {
    let current_time = state.clock.now();
    let retry_at = current_time + DEREGISTRATION_RETRY_DELAY;
    let key_ids =
        db::pix::keys::claim_due_keys(&mut *state.pool.acquire().await?, current_time, retry_at)
            .await?;
    let results = join_all(key_ids.iter().map(|key_id| deregister_key(state, *key_id))).await;
    results.into_iter().collect::<Result<()>>()?;
    Ok(key_ids.len())
}

/// During a gateway outage the row stays, and is due again at its `retry_at`.
async fn deregister_key(state: &AppState, key_id: Uuid) -> Result<()> {
    if gateway::pix::deregister_key(&state.gateway, key_id).await.is_ok() {
        db::pix::keys::delete_key(&mut *state.pool.acquire().await?, key_id).await?;
    }
    Ok(())
}

pub(super) fn build_own_key(holder: &Holder, stored_key: ActiveKey) -> Result<OwnKey> {
    let ActiveKey { id, key_type, value, created_at } = stored_key;
    let key = PixKey::parse_as(&value, key_type)?;
    Ok(OwnKey {
        id,
        account_id: holder.account_id,
        key_type,
        value,
        display_value: key.format_display(),
        br_code: encode_receive_code(holder, &key, None)?,
        created_at,
    })
}

fn encode_receive_code(holder: &Holder, key: &PixKey, amount: Option<Cents>) -> Result<String> {
    Ok(encode_br_code(&NewBrCode {
        key,
        amount,
        txid: None,
        additional_info: None,
        merchant_name: &holder.name,
        merchant_city: &holder.city,
    })?)
}
