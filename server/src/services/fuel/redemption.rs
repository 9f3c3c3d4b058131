use jiff::SignedDuration;
use uuid::Uuid;

use super::authorisation::{create_order, expire_conflicting_orders, require_no_conflict};
use super::notices::build_redemption_notification;
use super::orders::{OrderCaller, lock_order};
use super::pumps::build_unknown_pump_refusal;
use super::reservations::{hash_code, read_reservation};
use crate::db;
use crate::db::fuel::orders::NewOrder;
use crate::db::fuel::reservations::RedemptionLimit;
use crate::domain::formats::fuel_codes::{FuelCode, PumpCode};
use crate::domain::fuel::order::FuelReservationStatus;
use crate::domain::time::count_seconds_until;
use crate::error::{AppError, NOT_FOUND, Problem, Result};
use crate::schemas::fuel::orders::FuelOrder;
use crate::schemas::fuel::reservations::{FuelReservation, RedemptionRequest};
use crate::services::ledger;
use crate::services::notifications::notify_driver;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const MAX_FAILURE_COUNT: i32 = 10;
const FAILURE_WINDOW: SignedDuration = SignedDuration::from_mins(15);

/// Moves the reservation's hold to a new authorised order. It replays for the same station.
pub async fn redeem_reservation(
    state: &AppState,
    station_id: Uuid,
    request: RedemptionRequest,
) -> Result<FuelOrder> {
    let fuel_code = FuelCode::parse(request.fuel_code.expose_secret())?;
    let pump_code = PumpCode::parse(&request.pump_code)?;
    let FuelReservation { id, account_id, hold_id, fuel_type, max_cents, .. } =
        look_up_code(state, station_id, &fuel_code).await?;
    expire_conflicting_orders(state, account_id, &pump_code).await?;

    let mut work = UnitOfWork::begin(state).await?;
    ledger::lock_account(&mut work, account_id).await?;
    let mut reservation = read_reservation(&mut work, account_id, id).await?;
    if !is_redeemable(&mut work, &reservation, station_id).await? {
        return Err(build_unknown_code_refusal());
    }
    if let Some(order_id) = reservation.order_id {
        let (_, order) =
            lock_order(&mut work, &OrderCaller::Station { station_id }, order_id).await?;
        return Ok(order);
    }

    let pump = db::fuel::pumps::find_pump(&mut work, &pump_code).await?;
    let pump = pump
        .filter(|pump| pump.station.id == station_id)
        .ok_or_else(|| build_unknown_pump_refusal(&pump_code))?;
    require_no_conflict(&mut work, account_id, &pump_code).await?;
    let order = NewOrder { account_id, hold_id, pump: &pump, fuel_type, max_cents };
    let order = create_order(&mut work, order).await?;
    reservation.status = FuelReservationStatus::Redeemed;
    reservation.order_id = Some(order.id);
    db::fuel::reservations::update_reservation(&mut work, &reservation).await?;
    notify_driver(&mut work, build_redemption_notification(&order)).await?;
    work.commit().await?;
    Ok(order)
}

/// Runs in a transaction of its own, so that a failure stays counted.
async fn look_up_code(
    state: &AppState,
    station_id: Uuid,
    fuel_code: &FuelCode,
) -> Result<FuelReservation> {
    let mut work = UnitOfWork::begin(state).await?;
    let current_time = work.current_time;
    let mut limit = db::fuel::reservations::lock_redemption_limit(&mut work, station_id).await?;
    if limit.window_ends_at <= current_time {
        limit = RedemptionLimit { failure_count: 0, window_ends_at: current_time + FAILURE_WINDOW };
    }
    if limit.failure_count >= MAX_FAILURE_COUNT {
        let seconds = count_seconds_until(limit.window_ends_at, current_time);
        let detail = format!("the station has sent {MAX_FAILURE_COUNT} unknown fuel codes");
        return Err(Problem::from_rate_limit(seconds.into(), detail).into());
    }

    let code_hash = hash_code(state, fuel_code);
    let reservation =
        db::fuel::reservations::find_reservation_by_code(&mut work, &code_hash).await?;
    if let Some(reservation) = reservation
        && is_redeemable(&mut work, &reservation, station_id).await?
    {
        work.commit().await?;
        return Ok(reservation);
    }
    limit.failure_count += 1;
    db::fuel::reservations::update_redemption_limit(&mut work, station_id, &limit).await?;
    work.commit().await?;
    Err(build_unknown_code_refusal())
}

/// Returns whether the reservation is still valid, or `station_id` is the station that redeemed it.
async fn is_redeemable(
    work: &mut UnitOfWork,
    reservation: &FuelReservation,
    station_id: Uuid,
) -> sqlx::Result<bool> {
    let Some(order_id) = reservation.order_id else {
        return Ok(reservation.is_open() && !reservation.is_overdue(work.current_time));
    };
    let order = db::fuel::orders::find_order(work, order_id).await?;
    Ok(order.is_some_and(|order| order.station_id == station_id))
}

/// One refusal for every cause, so that a station learns nothing about codes that it cannot use.
fn build_unknown_code_refusal() -> AppError {
    NOT_FOUND
        .with_detail("fuel_code is unknown, expired, cancelled or redeemed by another station")
        .with_title("Código inválido, vencido ou já usado.")
        .into()
}
