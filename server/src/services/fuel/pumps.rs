use anyhow::anyhow;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::staff_change::StaffChange;
use super::stations::lock_station;
use crate::db;
use crate::domain::formats::fuel_codes::PumpCode;
use crate::error::{AppError, NOT_FOUND, OrNotFound, Problem, Result, convert_violation};
use crate::schemas::audit::AuditAction;
use crate::schemas::fuel::locations::PumpLookup;
use crate::services::unit_of_work::UnitOfWork;

pub(super) const MAX_PUMP_NUMBER: i32 = 99;
const MAX_CODE_ATTEMPTS: usize = 20;

pub async fn get_pump(connection: &mut PgConnection, pump_code: &PumpCode) -> Result<PumpLookup> {
    let pump = db::fuel::pumps::find_pump(connection, pump_code).await?;
    pump.ok_or_else(|| build_unknown_pump_refusal(pump_code))
}

pub async fn add_pump(
    work: &mut UnitOfWork,
    change: &StaffChange,
    station_id: Uuid,
    number: i32,
) -> Result<()> {
    if !(1..=MAX_PUMP_NUMBER).contains(&number) {
        return Err(Problem::from_invalid_field("number", "Use um número de 1 a 99.").into());
    }
    lock_station(work, station_id).await?;
    create_pump(work, station_id, number).await?;
    change
        .record_action(work, AuditAction::PumpAdded, station_id, json!({ "number": number }))
        .await
}

/// Stops new authorisations on the pump. Its open orders still settle.
pub async fn remove_pump(
    work: &mut UnitOfWork,
    change: &StaffChange,
    station_id: Uuid,
    pump_code: &str,
) -> Result<()> {
    let pump =
        db::fuel::pumps::remove_pump(work, station_id, pump_code).await?.or_not_found("pump")?;
    change
        .record_action(work, AuditAction::PumpRemoved, station_id, json!({ "number": pump.number }))
        .await
}

/// Codes are random, so that a mistyped code that passes the check digit rarely names a pump.
pub(super) async fn create_pump(
    work: &mut UnitOfWork,
    station_id: Uuid,
    number: i32,
) -> Result<()> {
    let convert_error = |error| {
        let refusal = Problem::from_invalid_field("number", "Já existe uma bomba com este número.");
        convert_violation(error, "pumps_by_number", refusal)
    };
    for _ in 0..MAX_CODE_ATTEMPTS {
        let pump_code = PumpCode::from_number(rand::random());
        let result = db::fuel::pumps::insert_pump(work, station_id, number, &pump_code).await;
        if result.map_err(convert_error)? {
            return Ok(());
        }
    }
    Err(anyhow!("no unused pump code in {MAX_CODE_ATTEMPTS} attempts").into())
}

pub(super) fn build_unknown_pump_refusal(pump_code: &PumpCode) -> AppError {
    NOT_FOUND
        .with_detail(format!(
            "pump_code {} is unknown, or its station is inactive",
            pump_code.as_str()
        ))
        .with_title("Não encontramos esta bomba. Confira o código com o frentista.")
        .into()
}
