use data_encoding::HEXLOWER;
use serde_json::json;
use uuid::Uuid;

use super::staff_change::StaffChange;
use super::stations::lock_station;
use crate::db;
use crate::error::{INVALID_TOKEN, Result};
use crate::schemas::audit::AuditAction;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

/// Lets a secret scanner recognise a leaked key.
const API_KEY_PREFIX: &str = "trecho_station_";

/// Returns the id of the station that `api_key` belongs to.
pub async fn authenticate_station(state: &AppState, api_key: &str) -> Result<Uuid> {
    let mut connection = state.pool.acquire().await?;
    let key_hash = hash_api_key(state, api_key);
    let station_id =
        db::fuel::stations::find_station_id_by_api_key(&mut connection, &key_hash).await?;
    station_id.ok_or_else(|| {
        INVALID_TOKEN
            .with_detail("the bearer token is not a station's current API key")
            .with_title("A chave do posto não é válida.")
            .into()
    })
}

/// Returns a new key, which replaces the station's previous one.
pub async fn issue_api_key(
    state: &AppState,
    work: &mut UnitOfWork,
    change: &StaffChange,
    station_id: Uuid,
) -> Result<String> {
    lock_station(work, station_id).await?;
    let api_key = format!("{API_KEY_PREFIX}{}", HEXLOWER.encode(&rand::random::<[u8; 24]>()));
    let (key_hash, current_time) = (hash_api_key(state, &api_key), work.current_time);
    db::fuel::stations::update_api_key(work, station_id, &key_hash, current_time).await?;
    change.record_action(work, AuditAction::StationKeyIssued, station_id, json!({})).await?;
    Ok(api_key)
}

fn hash_api_key(state: &AppState, api_key: &str) -> Vec<u8> {
    state.keyed_hasher.hash_value("station_api_key", api_key)
}
