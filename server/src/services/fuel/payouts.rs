use serde_json::json;
use uuid::Uuid;

use super::staff_change::StaffChange;
use super::stations::lock_station;
use crate::db;
use crate::db::fuel::payouts::NewPayout;
use crate::error::{Problem, Result, convert_violation, require_valid_amount};
use crate::schemas::audit::AuditAction;
use crate::schemas::fuel::payouts::{StationPayout, StationPayoutRequest};
use crate::services::text_input::require_line;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const MAX_REFERENCE_LENGTH: usize = 100;

/// Records a bank transfer to the station, of at most the amount owed.
pub async fn record_payout(
    state: &AppState,
    change: &StaffChange,
    station_id: Uuid,
    request: &StationPayoutRequest,
) -> Result<StationPayout> {
    let amount = request.amount_cents;
    require_valid_amount("amountCents", amount)?;
    let reference = require_line("reference", &request.reference, MAX_REFERENCE_LENGTH)?;

    let mut work = UnitOfWork::begin(state).await?;
    lock_station(&mut work, station_id).await?;
    let owed = db::fuel::payouts::get_owed_amount(&mut work, station_id).await?;
    // Inserted before the amount is checked, so that a retry is reported as a repeated reference.
    let payout = NewPayout { station_id, staff_id: change.staff_id, amount, reference };
    let result = db::fuel::payouts::insert_payout(&mut work, &payout, state.clock.now()).await;
    let payout = result.map_err(|error| {
        let refusal = Problem::from_invalid_field("reference", "Este repasse já foi registrado.");
        convert_violation(error, "station_payouts_by_reference", refusal)
    })?;
    if amount > owed {
        let message = format!("O valor passa do que é devido ao posto: {}.", owed.format_brl());
        return Err(Problem::from_invalid_field("amountCents", message).into());
    }
    let details = json!({ "amountCents": amount, "reference": payout.reference });
    change.record_action(&mut work, AuditAction::PayoutRecorded, station_id, details).await?;
    work.commit().await?;
    Ok(payout)
}
