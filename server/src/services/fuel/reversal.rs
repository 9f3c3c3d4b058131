use anyhow::Context;
use uuid::Uuid;

use super::cashback::cancel_cashback;
use super::notices::build_reversal_notification;
use super::orders::{
    INVALID_ORDER_STATUS, OrderCaller, build_status_refusal, lock_order, save_order,
};
use super::settlement::build_order_transaction;
use crate::db;
use crate::domain::cents::Cents;
use crate::domain::fuel::order::{FuelOrderParty, FuelOrderStatus, STATION_REVERSAL_WINDOW};
use crate::domain::ledger::{Direction, TransactionStatus, TransactionType};
use crate::error::Result;
use crate::schemas::audit::AuditAction;
use crate::schemas::fuel::orders::FuelOrder;
use crate::services::ledger::{self, NewTransaction};
use crate::services::notifications::notify_driver;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

/// Refunds what the driver paid for a settled order, adjustments included, and cancels its
/// cashback. A station has 24 hours; staff have no limit.
pub async fn reverse_order(
    state: &AppState,
    caller: &OrderCaller,
    order_id: Uuid,
    reason: Option<String>,
) -> Result<FuelOrder> {
    let mut work = UnitOfWork::begin(state).await?;
    let (mut account, mut order) = lock_order(&mut work, caller, order_id).await?;
    let debit_id = match (order.status, order.transaction_id) {
        (FuelOrderStatus::Settled, Some(debit_id)) => debit_id,
        (FuelOrderStatus::Reversed, _) => return Ok(order),
        _ => return Err(build_status_refusal(&order, "reverse")),
    };
    let debit = db::transactions::find_transaction(&mut work, account.id, debit_id).await?;
    let debit = debit.context("settled order has no debit")?;
    let (party, settled_at) = (caller.get_party(), debit.created_at.to_jiff());
    if party == FuelOrderParty::Station && work.current_time > settled_at + STATION_REVERSAL_WINDOW
    {
        return Err(INVALID_ORDER_STATUS
            .with_detail(format!("settled_at {settled_at} is more than 24 hours ago"))
            .with_title("O prazo de 24 horas para estornar acabou. Fale com o atendimento.")
            .with_extension("orderStatus", order.status)
            .into());
    }

    let net_charge = db::fuel::orders::get_net_charge(&mut work, &order).await?;
    if net_charge == Cents::ZERO {
        return Err(INVALID_ORDER_STATUS
            .with_detail("an adjustment has refunded the whole order")
            .with_title("Este abastecimento já foi devolvido por um ajuste.")
            .with_extension("orderStatus", order.status)
            .into());
    }

    let refund = NewTransaction {
        original_transaction_id: Some(debit.id),
        ..build_order_transaction(&order, TransactionType::Refund, Direction::In, net_charge)
    };
    let refund = ledger::post_transaction(&mut work, &mut account, refund).await?;
    db::transactions::update_status(&mut work, debit.id, TransactionStatus::Reversed).await?;
    cancel_cashback(&mut work, &mut account, &mut order).await?;

    order.status = FuelOrderStatus::Reversed;
    order.ended_by = Some(party);
    order.end_reason = reason;
    save_order(&mut work, &order).await?;
    notify_driver(&mut work, build_reversal_notification(&order, &refund)).await?;
    caller.audit_action(&mut work, AuditAction::FuelOrderReversed, &order).await?;
    work.commit().await?;
    Ok(order)
}
