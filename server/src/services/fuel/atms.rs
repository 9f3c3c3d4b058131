use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::staff_change::StaffChange;
use crate::db;
use crate::domain::fuel::location::Location;
use crate::error::{OrNotFound, Problem, Result, convert_violation};
use crate::schemas::audit::AuditAction;
use crate::schemas::fuel::locations::Atm;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

pub async fn get_atm(connection: &mut PgConnection, atm_id: Uuid) -> Result<Atm> {
    db::fuel::atms::find_atm(connection, atm_id).await?.or_not_found("ATM")
}

pub async fn create_atm(state: &AppState, change: &StaffChange, location: Location) -> Result<Atm> {
    save_atm(state, change, AuditAction::AtmCreated, Uuid::now_v7(), location).await
}

pub async fn update_atm(
    state: &AppState,
    change: &StaffChange,
    atm_id: Uuid,
    location: Location,
) -> Result<Atm> {
    get_atm(&mut *state.pool.acquire().await?, atm_id).await?;
    save_atm(state, change, AuditAction::AtmUpdated, atm_id, location).await
}

pub async fn delete_atm(state: &AppState, change: &StaffChange, atm_id: Uuid) -> Result<()> {
    let mut work = UnitOfWork::begin(state).await?;
    let location = db::fuel::atms::delete_atm(&mut work, atm_id).await?.or_not_found("ATM")?;
    change.record_action(&mut work, AuditAction::AtmRemoved, atm_id, json!(location)).await?;
    Ok(work.commit().await?)
}

async fn save_atm(
    state: &AppState,
    change: &StaffChange,
    action: AuditAction,
    atm_id: Uuid,
    location: Location,
) -> Result<Atm> {
    let location = location.normalise()?;
    let mut work = UnitOfWork::begin(state).await?;
    let result = db::fuel::atms::upsert_atm(&mut work, atm_id, &location, state.clock.now()).await;
    result.map_err(|error| {
        let message = "Já existe um caixa com este nome nesta posição.";
        let refusal = Problem::from_invalid_field("name", message);
        convert_violation(error, "atms_by_name_and_position", refusal)
    })?;
    change.record_action(&mut work, action, atm_id, json!(location)).await?;
    let atm = get_atm(&mut work, atm_id).await?;
    work.commit().await?;
    Ok(atm)
}
