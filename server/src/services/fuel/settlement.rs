use jiff_sqlx::ToSqlx;
use uuid::Uuid;

use super::notices::{
    build_late_settlement_ticket, build_price_deviation_ticket, build_settlement_notification,
};
use super::orders::{OrderCaller, build_status_refusal, lock_order, save_order};
use crate::domain::cents::Cents;
use crate::domain::formats::tax_id::mask_document;
use crate::domain::fuel::order::{CASHBACK_CREDIT_DELAY, CashbackStatus, FuelOrderStatus};
use crate::domain::fuel::pricing::{
    calculate_cashback, calculate_price_per_litre, has_price_deviation, is_volume_plausible,
};
use crate::domain::fuel::volume::Millilitres;
use crate::domain::ledger::{Direction, SystemAccount, TransactionType};
use crate::error::{Problem, Refusal, Result, require_valid_amount};
use crate::schemas::audit::AuditAction;
use crate::schemas::fuel::orders::{FuelOrder, FuelSettlement};
use crate::schemas::transaction::Counterparty;
use crate::services::ledger::{self, LockedAccount, NewTransaction};
use crate::services::notifications::notify_driver;
use crate::services::tickets::open_ticket;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const AMOUNT_EXCEEDS_HOLD: Refusal =
    Refusal::new(422, "amount_exceeds_hold", "O total passa do valor liberado.");
const IMPLAUSIBLE_VOLUME: Refusal = Refusal::new(
    422,
    "implausible_volume",
    "Confira os litros: no máximo 3.000 L, a pelo menos R$ 1,00 por litro.",
);

/// Debits the reported total and releases the rest of the hold. The same report replays.
pub async fn settle_order(
    state: &AppState,
    caller: &OrderCaller,
    order_id: Uuid,
    settlement: FuelSettlement,
) -> Result<FuelOrder> {
    require_valid_amount("finalCents", settlement.final_cents)?;
    if settlement.litres_milli <= Millilitres(0) {
        return Err(Problem::from_invalid_field("litresMilli", "Informe os litros.").into());
    }
    let mut work = UnitOfWork::begin(state).await?;
    let (mut account, mut order) = lock_order(&mut work, caller, order_id).await?;
    let is_station = matches!(caller, OrderCaller::Station { .. });
    match order.status {
        FuelOrderStatus::Authorised | FuelOrderStatus::Dispensing => {}
        FuelOrderStatus::Cancelled | FuelOrderStatus::Expired if is_station => {
            open_ticket(&mut work, build_late_settlement_ticket(&order, settlement)).await?;
            work.commit().await?;
            return Err(build_status_refusal(&order, "settle"));
        }
        _ if is_replay(&order, settlement) => return Ok(order),
        _ => return Err(build_status_refusal(&order, "settle")),
    }
    validate_settlement(&order, settlement)?;
    post_settlement(&mut work, &mut account, &mut order, settlement).await?;
    if let Some(shown_price) = order.shown_price_cents
        && has_price_deviation(settlement.final_cents, settlement.litres_milli, shown_price)
    {
        open_ticket(&mut work, build_price_deviation_ticket(&order, shown_price)).await?;
    }
    caller.audit_action(&mut work, AuditAction::FuelOrderSettled, &order).await?;
    work.commit().await?;
    Ok(order)
}

/// Returns a transaction of a settled order, with its station as the counterparty and its volume as
/// the description. Cashback is Trecho's expense; every other type moves the station's payable.
pub(super) fn build_order_transaction(
    order: &FuelOrder,
    transaction_type: TransactionType,
    direction: Direction,
    amount: Cents,
) -> NewTransaction {
    let system_account = match transaction_type {
        TransactionType::Cashback => SystemAccount::CASHBACK_EXPENSE,
        _ => SystemAccount::from_station(order.station_id),
    };
    let doc_masked = mask_document(&order.station.cnpj);
    NewTransaction {
        counterparty: Counterparty { doc_masked, ..Counterparty::from_name(&order.station.name) },
        description: order.litres_milli.unwrap_or_default().format_litres(),
        ..NewTransaction::new(transaction_type, direction, amount, system_account)
    }
}

fn is_replay(order: &FuelOrder, settlement: FuelSettlement) -> bool {
    order.litres_milli == Some(settlement.litres_milli)
        && order.final_cents == Some(settlement.final_cents)
        && order.fuel_type == settlement.fuel_type.unwrap_or(order.authorised_fuel_type)
}

fn validate_settlement(order: &FuelOrder, settlement: FuelSettlement) -> Result<()> {
    let FuelSettlement { litres_milli, final_cents, .. } = settlement;
    if final_cents > order.max_cents {
        let detail = format!("final_cents {final_cents} exceeds max_cents {}", order.max_cents);
        return Err(AMOUNT_EXCEEDS_HOLD.with_detail(detail).into());
    }
    if !is_volume_plausible(final_cents, litres_milli) {
        let detail = format!(
            "litres_milli {litres_milli} exceeds {}, or final_cents {final_cents} is below 100 a litre",
            Millilitres::MAX_FILL_UP
        );
        return Err(IMPLAUSIBLE_VOLUME.with_detail(detail).into());
    }
    Ok(())
}

async fn post_settlement(
    work: &mut UnitOfWork,
    account: &mut LockedAccount,
    order: &mut FuelOrder,
    settlement: FuelSettlement,
) -> Result<()> {
    let FuelSettlement { litres_milli, final_cents, fuel_type } = settlement;
    order.status = FuelOrderStatus::Settled;
    order.deadline_at = None;
    order.fuel_type = fuel_type.unwrap_or(order.authorised_fuel_type);
    order.litres_milli = Some(litres_milli);
    order.final_cents = Some(final_cents);
    order.price_per_litre_cents = calculate_price_per_litre(final_cents, litres_milli);

    ledger::capture_hold(work, account, order.hold_id).await?;
    let debit = build_order_transaction(order, TransactionType::Fuel, Direction::Out, final_cents);
    let debit = ledger::post_transaction(work, account, debit).await?;
    order.transaction_id = Some(debit.id);
    order.settled_at = Some(debit.created_at);

    let cashback = calculate_cashback(litres_milli, order.cashback_cents_per_litre);
    if order.fuel_type.is_diesel() && cashback > Cents::ZERO {
        order.cashback_cents = cashback;
        order.cashback_status = Some(CashbackStatus::Pending);
        order.cashback_credit_at = Some((work.current_time + CASHBACK_CREDIT_DELAY).to_sqlx());
    }
    save_order(work, order).await?;
    notify_driver(work, build_settlement_notification(order, &debit)).await
}
