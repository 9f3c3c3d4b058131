use uuid::Uuid;

use super::notices::build_cashback_notification;
use super::orders::{OrderCaller, lock_order, save_order};
use super::settlement::build_order_transaction;
use crate::db;
use crate::domain::fuel::order::CashbackStatus;
use crate::domain::ledger::{Direction, TransactionStatus, TransactionType};
use crate::error::Result;
use crate::schemas::fuel::orders::FuelOrder;
use crate::services::background::process_batch;
use crate::services::ledger::{self, LockedAccount, NewTransaction};
use crate::services::notifications::notify_driver;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

/// Credits one batch.
pub async fn credit_due_cashback(state: &AppState) -> Result<usize> {
    let current_time = state.clock.now();
    let order_ids =
        db::fuel::cashback::list_due_order_ids(&mut *state.pool.acquire().await?, current_time)
            .await?;
    process_batch(order_ids, |order_id| credit_cashback(state, order_id)).await
}

async fn credit_cashback(state: &AppState, order_id: Uuid) -> Result<()> {
    let mut work = UnitOfWork::begin(state).await?;
    let (mut account, mut order) = lock_order(&mut work, &OrderCaller::System, order_id).await?;
    // Another replica or a reversal may have taken the lock first.
    if order.cashback_status != Some(CashbackStatus::Pending) {
        return Ok(());
    }
    let credit = build_cashback_transaction(&order, Direction::In);
    let credit = ledger::post_transaction(&mut work, &mut account, credit).await?;
    order.cashback_status = Some(CashbackStatus::Credited);
    order.cashback_credit_at = Some(credit.created_at);
    order.cashback_transaction_id = Some(credit.id);
    save_order(&mut work, &order).await?;
    notify_driver(&mut work, build_cashback_notification(&order, &credit)).await?;
    Ok(work.commit().await?)
}

/// Cancels the order's cashback, and takes it back if it was credited. The caller has posted the
/// refund, and saves the order.
pub(super) async fn cancel_cashback(
    work: &mut UnitOfWork,
    account: &mut LockedAccount,
    order: &mut FuelOrder,
) -> Result<()> {
    if let Some(credit_id) = order.cashback_transaction_id {
        let debit = NewTransaction {
            original_transaction_id: Some(credit_id),
            ..build_cashback_transaction(order, Direction::Out)
        };
        // Forced, because a receivable or an adjustment may have left too little of the refund.
        ledger::post_forced_debit(work, account, debit).await?;
        db::transactions::update_status(work, credit_id, TransactionStatus::Reversed).await?;
    }
    order.cashback_status = order.cashback_status.map(|_| CashbackStatus::Cancelled);
    order.cashback_credit_at = None;
    Ok(())
}

fn build_cashback_transaction(order: &FuelOrder, direction: Direction) -> NewTransaction {
    build_order_transaction(order, TransactionType::Cashback, direction, order.cashback_cents)
}
