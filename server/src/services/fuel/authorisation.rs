use uuid::Uuid;

use super::orders::{OrderCaller, commit_deadline, read_order};
use super::pumps::get_pump;
use crate::db;
use crate::db::fuel::orders::NewOrder;
use crate::domain::formats::fuel_codes::PumpCode;
use crate::error::{Problem, Refusal, Result, convert_violation, require_valid_amount};
use crate::events::EventKind;
use crate::schemas::fuel::locations::Station;
use crate::schemas::fuel::orders::{FuelAuthorisationRequest, FuelOrder};
use crate::services::ledger;
use crate::services::payments::idempotency::{
    IdempotentRequest, StoredResponse, execute_idempotent_request,
};
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

pub(super) const OPEN_ORDER_EXISTS: Refusal =
    Refusal::new(409, "open_order_exists", "Você já tem uma bomba liberada. Use ou cancele antes.");
const PUMP_IN_USE: Refusal = Refusal::new(
    409,
    "pump_in_use",
    "Esta bomba está liberada para outra pessoa. Aguarde sua vez.",
);
const STATION_OFFLINE: Refusal =
    Refusal::new(409, "station_offline", "O posto está sem conexão. Nada foi reservado.");
const PRICE_CHANGED: Refusal =
    Refusal::new(409, "price_changed", "O preço do litro subiu. Confira antes de liberar a bomba.");

pub async fn authorise_fuel(
    state: &AppState,
    request: &IdempotentRequest,
    body: FuelAuthorisationRequest,
) -> Result<StoredResponse> {
    let (account_id, pump_code) = (request.account_id, PumpCode::parse(&body.pump_code)?);
    require_valid_amount("maxCents", body.max_cents)?;
    expire_conflicting_orders(state, account_id, &pump_code).await?;
    execute_idempotent_request(state, request, move |work| {
        Box::pin(hold_fuel_amount(work, account_id, pump_code, body))
    })
    .await
}

async fn hold_fuel_amount(
    work: &mut UnitOfWork,
    account_id: Uuid,
    pump_code: PumpCode,
    body: FuelAuthorisationRequest,
) -> Result<FuelOrder> {
    let mut account = ledger::lock_account(work, account_id).await?;
    ledger::require_active(&account)?;
    let pump = get_pump(work, &pump_code).await?;
    if !pump.station.is_online {
        let detail = format!("station {} has not polled for 2 minutes", pump.station.id);
        return Err(STATION_OFFLINE.with_detail(detail).into());
    }
    require_shown_price(&pump.station, &body)?;
    require_no_conflict(work, account_id, &pump_code).await?;

    let FuelAuthorisationRequest { fuel_type, max_cents, .. } = body;
    let hold_id = ledger::create_hold(work, &mut account, max_cents).await?;
    create_order(work, NewOrder { account_id, hold_id, pump: &pump, fuel_type, max_cents }).await
}

fn require_shown_price(station: &Station, body: &FuelAuthorisationRequest) -> Result<()> {
    match station.get_price(body.fuel_type).zip(body.shown_price_cents) {
        Some((price, shown_price)) if price > shown_price => Err(PRICE_CHANGED
            .with_detail(format!("price_cents {price} exceeds shown_price_cents {shown_price}"))
            .with_extension("priceCents", price)
            .into()),
        _ => Ok(()),
    }
}

/// Frees the account and the pump of orders past their deadline. The pump's order can belong to
/// another account, so this runs before the caller locks its own.
pub(super) async fn expire_conflicting_orders(
    state: &AppState,
    account_id: Uuid,
    pump_code: &PumpCode,
) -> Result<()> {
    let mut connection = state.pool.acquire().await?;
    let orders =
        db::fuel::orders::list_conflicting_orders(&mut connection, account_id, pump_code).await?;
    drop(connection);
    for order in orders {
        if order.is_overdue(state.clock.now()) {
            commit_deadline(state, order.id).await?;
        }
    }
    Ok(())
}

/// Refuses if the account or the pump already has an authorised order.
pub(super) async fn require_no_conflict(
    work: &mut UnitOfWork,
    account_id: Uuid,
    pump_code: &PumpCode,
) -> Result<()> {
    let orders = db::fuel::orders::list_conflicting_orders(work, account_id, pump_code).await?;
    if let Some(order) = orders.iter().find(|order| order.account_id == account_id) {
        return Err(OPEN_ORDER_EXISTS
            .with_detail("the account already has an authorised order")
            .with_extension("orderId", order.id)
            .into());
    }
    if !orders.is_empty() {
        return Err(build_pump_refusal(pump_code.as_str()).into());
    }
    Ok(())
}

/// Creates an authorised order on an open hold. The unique index decides a race for one pump.
pub(super) async fn create_order(work: &mut UnitOfWork, order: NewOrder<'_>) -> Result<FuelOrder> {
    let current_time = work.current_time;
    let confirmation_number = rand::random_range(1000..10_000).to_string();
    let result =
        db::fuel::orders::insert_order(work, &order, &confirmation_number, current_time).await;
    let order_id = result.map_err(|error| {
        let refusal = build_pump_refusal(&order.pump.pump_code);
        convert_violation(error, "fuel_orders_authorised_by_pump", refusal)
    })?;
    work.queue_event(order.pump.station.id, EventKind::DataChanged);
    read_order(work, &OrderCaller::System, order_id).await
}

fn build_pump_refusal(pump_code: &str) -> Problem {
    PUMP_IN_USE.with_detail(format!("pump {pump_code} already has an authorised order"))
}
