//! Fuel without signal. A reservation's code is an HMAC of its id, so the session that made it can
//! read it again while the database holds only a keyed hash.

use anyhow::anyhow;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::authorisation::OPEN_ORDER_EXISTS;
use super::notices::build_reservation_expiry_notification;
use super::orders::INVALID_ORDER_STATUS;
use crate::db;
use crate::domain::formats::fuel_codes::FuelCode;
use crate::domain::fuel::order::{FuelReservationStatus, RESERVATION_TIMEOUT};
use crate::error::{OrNotFound, Result, require_valid_amount};
use crate::schemas::fuel::reservations::{
    FuelReservation, FuelReservationRequest, FuelReservationWithCode,
};
use crate::services::background::process_batch;
use crate::services::ledger::{self, LockedAccount};
use crate::services::notifications::notify_driver;
use crate::services::payments::idempotency::{IdempotentRequest, execute_idempotent_request};
use crate::services::sessions::lock_session_account;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const MAX_CODE_ATTEMPTS: usize = 3;

pub async fn reserve_fuel(
    state: &AppState,
    request: &IdempotentRequest,
    session_id: Uuid,
    body: FuelReservationRequest,
) -> Result<FuelReservationWithCode> {
    require_valid_amount("maxCents", body.max_cents)?;
    let account_id = request.account_id;
    let response = execute_idempotent_request(state, request, |work| {
        Box::pin(create_reservation(state.clone(), work, account_id, session_id, body))
    })
    .await?;
    get_reservation(state, account_id, session_id, response.get_resource_id()?).await
}

pub async fn get_reservation(
    state: &AppState,
    account_id: Uuid,
    session_id: Uuid,
    reservation_id: Uuid,
) -> Result<FuelReservationWithCode> {
    let reservation =
        read_reservation(&mut *state.pool.acquire().await?, account_id, reservation_id).await?;
    let fuel_code =
        (reservation.session_id == session_id).then(|| derive_code(state, reservation_id));
    Ok(FuelReservationWithCode { reservation, fuel_code })
}

/// Releases the hold. A cancelled or expired reservation has none left, so the call replays.
pub async fn cancel_reservation(
    state: &AppState,
    account_id: Uuid,
    reservation_id: Uuid,
) -> Result<()> {
    let mut work = UnitOfWork::begin(state).await?;
    let mut account = ledger::lock_account(&mut work, account_id).await?;
    let reservation = read_reservation(&mut work, account_id, reservation_id).await?;
    if let Some(order_id) = reservation.order_id {
        return Err(INVALID_ORDER_STATUS
            .with_detail("cannot cancel a reservation with status redeemed")
            .with_title("Este código já foi usado em um posto.")
            .with_extension("orderId", order_id)
            .into());
    }
    if reservation.is_open() {
        cancel_open_reservation(&mut work, &mut account).await?;
    }
    Ok(work.commit().await?)
}

pub async fn cancel_open_reservation(
    work: &mut UnitOfWork,
    account: &mut LockedAccount,
) -> Result<()> {
    if let Some(reservation) = apply_expiry(work, account).await? {
        release_reservation(work, account, reservation, FuelReservationStatus::Cancelled).await?;
    }
    Ok(())
}

/// Cancels the open reservation if one of `session_ids` made it.
pub async fn cancel_session_reservation(
    work: &mut UnitOfWork,
    account: &mut LockedAccount,
    session_ids: &[Uuid],
) -> Result<()> {
    if let Some(reservation) = apply_expiry(work, account).await?
        && session_ids.contains(&reservation.session_id)
    {
        release_reservation(work, account, reservation, FuelReservationStatus::Cancelled).await?;
    }
    Ok(())
}

/// Expires one batch.
pub async fn expire_fuel_reservations(state: &AppState) -> Result<usize> {
    let mut connection = state.pool.acquire().await?;
    let account_ids =
        db::fuel::reservations::list_overdue_account_ids(&mut connection, state.clock.now())
            .await?;
    drop(connection);
    process_batch(account_ids, |account_id| commit_expiry(state, account_id)).await
}

pub(super) async fn read_reservation(
    connection: &mut PgConnection,
    account_id: Uuid,
    reservation_id: Uuid,
) -> Result<FuelReservation> {
    let reservation =
        db::fuel::reservations::find_reservation(connection, account_id, reservation_id).await?;
    reservation.or_not_found("fuel reservation")
}

pub(super) fn hash_code(state: &AppState, fuel_code: &FuelCode) -> Vec<u8> {
    state.keyed_hasher.hash_value("fuel_code_lookup", fuel_code.as_str())
}

fn derive_code(state: &AppState, reservation_id: Uuid) -> FuelCode {
    FuelCode::from_bytes(&state.keyed_hasher.hash_value("fuel_code", reservation_id))
}

async fn create_reservation(
    state: AppState,
    work: &mut UnitOfWork,
    account_id: Uuid,
    session_id: Uuid,
    body: FuelReservationRequest,
) -> Result<FuelReservation> {
    // A session that ended during the PIN check would leave a code that nothing cancels.
    let mut account = lock_session_account(work, account_id, session_id).await?;
    if let Some(reservation) = apply_expiry(work, &mut account).await? {
        return Err(OPEN_ORDER_EXISTS
            .with_detail("the account already has an open reservation")
            .with_title("Você já tem um código para abastecer. Use ou cancele antes.")
            .with_extension("reservationId", reservation.id)
            .into());
    }
    let hold_id = ledger::create_hold(work, &mut account, body.max_cents).await?;
    for _ in 0..MAX_CODE_ATTEMPTS {
        let reservation = FuelReservation {
            id: Uuid::now_v7(),
            fuel_type: body.fuel_type,
            max_cents: body.max_cents,
            status: FuelReservationStatus::Open,
            order_id: None,
            created_at: work.current_time.to_sqlx(),
            expires_at: (work.current_time + RESERVATION_TIMEOUT).to_sqlx(),
            account_id,
            session_id,
            hold_id,
        };
        let code_hash = hash_code(&state, &derive_code(&state, reservation.id));
        if db::fuel::reservations::insert_reservation(work, &reservation, &code_hash).await? {
            return Ok(reservation);
        }
    }
    Err(anyhow!("no unused fuel code in {MAX_CODE_ATTEMPTS} attempts").into())
}

async fn commit_expiry(state: &AppState, account_id: Uuid) -> Result<()> {
    let mut work = UnitOfWork::begin(state).await?;
    let mut account = ledger::lock_account(&mut work, account_id).await?;
    apply_expiry(&mut work, &mut account).await?;
    Ok(work.commit().await?)
}

/// Expires the account's open reservation if it is overdue, and otherwise returns it.
async fn apply_expiry(
    work: &mut UnitOfWork,
    account: &mut LockedAccount,
) -> Result<Option<FuelReservation>> {
    let mut reservation = db::fuel::reservations::find_open_reservation(work, account.id).await?;
    if let Some(overdue) = reservation.take_if(|open| open.is_overdue(work.current_time)) {
        notify_driver(work, build_reservation_expiry_notification(&overdue)).await?;
        release_reservation(work, account, overdue, FuelReservationStatus::Expired).await?;
    }
    Ok(reservation)
}

async fn release_reservation(
    work: &mut UnitOfWork,
    account: &mut LockedAccount,
    reservation: FuelReservation,
    status: FuelReservationStatus,
) -> Result<()> {
    ledger::release_hold(work, account, reservation.hold_id).await?;
    let reservation = FuelReservation { status, ..reservation };
    Ok(db::fuel::reservations::update_reservation(work, &reservation).await?)
}
