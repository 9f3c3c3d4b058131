//! Access to an order, its deadlines, and the transitions that post nothing to the ledger.
//!
//! Every change starts with `lock_order`, so of racing transitions exactly one sees an open order.

use jiff_sqlx::ToSqlx;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::notices::{build_long_fill_up_ticket, build_release_notification};
use super::staff_change::StaffChange;
use crate::db;
use crate::domain::fuel::order::{
    DISPENSING_TICKET_DELAY, DISPENSING_TIMEOUT, FuelOrderParty, FuelOrderStatus,
};
use crate::error::{AppError, OrNotFound, Refusal, Result};
use crate::events::EventKind;
use crate::schemas::audit::AuditAction;
use crate::schemas::fuel::orders::FuelOrder;
use crate::services::background::process_batch;
use crate::services::ledger::{self, LockedAccount};
use crate::services::notifications::notify_driver;
use crate::services::tickets::open_ticket;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

pub(super) const INVALID_ORDER_STATUS: Refusal =
    Refusal::new(409, "invalid_order_status", "Este abastecimento não pode mais ser alterado.");

pub enum OrderCaller {
    Driver { account_id: Uuid },
    Station { station_id: Uuid },
    Staff(StaffChange),
    System,
}

impl OrderCaller {
    fn can_access(&self, order: &FuelOrder) -> bool {
        match self {
            Self::Driver { account_id } => order.account_id == *account_id,
            Self::Station { station_id } => order.station_id == *station_id,
            Self::Staff(_) | Self::System => true,
        }
    }

    pub(super) fn get_party(&self) -> FuelOrderParty {
        match self {
            Self::Driver { .. } => FuelOrderParty::Driver,
            Self::Station { .. } => FuelOrderParty::Station,
            Self::Staff(_) => FuelOrderParty::Staff,
            Self::System => FuelOrderParty::System,
        }
    }

    /// Writes the audit entry if the caller is a staff member.
    pub(super) async fn audit_action(
        &self,
        work: &mut UnitOfWork,
        action: AuditAction,
        order: &FuelOrder,
    ) -> Result<()> {
        let Self::Staff(change) = self else { return Ok(()) };
        let details = json!({ "amountCents": order.final_cents.unwrap_or(order.max_cents) });
        change.record_action(work, action, order.id, details).await
    }
}

pub async fn get_order(
    state: &AppState,
    caller: &OrderCaller,
    order_id: Uuid,
) -> Result<FuelOrder> {
    let order = read_order(&mut *state.pool.acquire().await?, caller, order_id).await?;
    if order.is_overdue(state.clock.now()) {
        return commit_deadline(state, order_id).await;
    }
    Ok(order)
}

pub async fn start_order(state: &AppState, station_id: Uuid, order_id: Uuid) -> Result<FuelOrder> {
    let mut work = UnitOfWork::begin(state).await?;
    let (_, mut order) =
        lock_order(&mut work, &OrderCaller::Station { station_id }, order_id).await?;
    match order.status {
        FuelOrderStatus::Authorised => {}
        FuelOrderStatus::Dispensing => return Ok(order),
        _ => return Err(build_status_refusal(&order, "start")),
    }
    order.status = FuelOrderStatus::Dispensing;
    order.started_at = Some(work.current_time.to_sqlx());
    order.deadline_at = Some((work.current_time + DISPENSING_TICKET_DELAY).to_sqlx());
    save_order(&mut work, &order).await?;
    work.commit().await?;
    Ok(order)
}

/// A driver can cancel until dispensing starts; the station and staff until settlement.
pub async fn cancel_order(
    state: &AppState,
    caller: &OrderCaller,
    order_id: Uuid,
    reason: Option<String>,
) -> Result<FuelOrder> {
    let mut work = UnitOfWork::begin(state).await?;
    let (mut account, mut order) = lock_order(&mut work, caller, order_id).await?;
    let party = caller.get_party();
    match order.status {
        FuelOrderStatus::Authorised => {}
        FuelOrderStatus::Dispensing if party != FuelOrderParty::Driver => {}
        FuelOrderStatus::Cancelled => return Ok(order),
        _ => return Err(build_status_refusal(&order, "cancel")),
    }
    order.end_reason = reason;
    release_order(&mut work, &mut account, &mut order, FuelOrderStatus::Cancelled, party).await?;
    caller.audit_action(&mut work, AuditAction::FuelOrderCancelled, &order).await?;
    work.commit().await?;
    Ok(order)
}

/// Applies the deadlines of one batch of orders.
pub async fn expire_fuel_orders(state: &AppState) -> Result<usize> {
    let current_time = state.clock.now();
    let order_ids =
        db::fuel::orders::list_overdue_order_ids(&mut *state.pool.acquire().await?, current_time)
            .await?;
    process_batch(order_ids, |order_id| commit_deadline(state, order_id)).await
}

/// Applies the order's deadline, if it has passed, in a transaction of its own.
pub(super) async fn commit_deadline(state: &AppState, order_id: Uuid) -> Result<FuelOrder> {
    let mut work = UnitOfWork::begin(state).await?;
    let (_, order) = lock_order(&mut work, &OrderCaller::System, order_id).await?;
    work.commit().await?;
    Ok(order)
}

/// Locks the order's account and applies a deadline that has passed, so that the deadline holds
/// even before the job has run.
pub(super) async fn lock_order(
    work: &mut UnitOfWork,
    caller: &OrderCaller,
    order_id: Uuid,
) -> Result<(LockedAccount, FuelOrder)> {
    let mut account =
        db::fuel::orders::lock_order_account(work, order_id).await?.or_not_found("fuel order")?;
    let mut order = read_order(work, caller, order_id).await?;
    if order.is_overdue(work.current_time) {
        apply_deadline(work, &mut account, &mut order).await?;
    }
    Ok((account, order))
}

pub(super) async fn read_order(
    connection: &mut PgConnection,
    caller: &OrderCaller,
    order_id: Uuid,
) -> Result<FuelOrder> {
    let order = db::fuel::orders::find_order(connection, order_id).await?;
    order.filter(|order| caller.can_access(order)).or_not_found("fuel order")
}

pub(super) async fn save_order(work: &mut UnitOfWork, order: &FuelOrder) -> Result<()> {
    work.queue_event(order.account_id, EventKind::DataChanged);
    work.queue_event(order.station_id, EventKind::DataChanged);
    Ok(db::fuel::orders::update_order(work, order).await?)
}

pub(super) fn build_status_refusal(order: &FuelOrder, operation: &str) -> AppError {
    let title = match order.status {
        FuelOrderStatus::Authorised => "Este abastecimento ainda não começou.",
        FuelOrderStatus::Dispensing => "O abastecimento já começou. Fale com o frentista.",
        FuelOrderStatus::Settled => "Este abastecimento já foi pago.",
        FuelOrderStatus::Cancelled => "Este abastecimento foi cancelado.",
        FuelOrderStatus::Expired => "O tempo para abastecer acabou.",
        FuelOrderStatus::Reversed => "Este abastecimento foi estornado.",
    };
    INVALID_ORDER_STATUS
        .with_detail(format!("cannot {operation} an order with status {}", order.status))
        .with_title(title)
        .with_extension("orderStatus", order.status)
        .into()
}

async fn apply_deadline(
    work: &mut UnitOfWork,
    account: &mut LockedAccount,
    order: &mut FuelOrder,
) -> Result<()> {
    let party = FuelOrderParty::System;
    let Some(started_at) = order.started_at else {
        return release_order(work, account, order, FuelOrderStatus::Expired, party).await;
    };
    open_ticket(work, build_long_fill_up_ticket(order)).await?;
    let cancellation_time = started_at.to_jiff() + DISPENSING_TIMEOUT;
    if cancellation_time <= work.current_time {
        return release_order(work, account, order, FuelOrderStatus::Cancelled, party).await;
    }
    order.deadline_at = Some(cancellation_time.to_sqlx());
    save_order(work, order).await
}

/// Ends an open order with no debit.
async fn release_order(
    work: &mut UnitOfWork,
    account: &mut LockedAccount,
    order: &mut FuelOrder,
    status: FuelOrderStatus,
    party: FuelOrderParty,
) -> Result<()> {
    ledger::release_hold(work, account, order.hold_id).await?;
    order.status = status;
    order.ended_by = Some(party);
    order.deadline_at = None;
    if party != FuelOrderParty::Driver {
        notify_driver(work, build_release_notification(order)).await?;
    }
    save_order(work, order).await
}
