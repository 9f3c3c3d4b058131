//! Manual credits and debits. One admin requests, and money moves when another approves.
//!
//! An adjustment that cites a fuel order moves money between the driver and that order's station.

use serde_json::json;
use uuid::Uuid;

use super::audit::record_audit_entry;
use super::ledger::{self, LockedAccount, NewTransaction};
use super::notifications::notify_driver;
use super::text_input::{require_line, require_reason};
use super::unit_of_work::UnitOfWork;
use crate::db::adjustments::{self, Review};
use crate::db::fuel::orders::{find_order, get_net_charge};
use crate::db::tickets::staff_view::find_ticket;
use crate::domain::cents::Cents;
use crate::domain::fuel::order::FuelOrderStatus;
use crate::domain::ledger::{Direction, SystemAccount, TransactionType};
use crate::error::{OrNotFound, Refusal, Result, is_constraint_violation, require_valid_amount};
use crate::schemas::adjustments::{Adjustment, AdjustmentStatus, NewAdjustment};
use crate::schemas::audit::{AuditAction, NewAuditEntry};
use crate::schemas::notifications::{NewNotification, NotificationCategory, NotificationSubject};
use crate::schemas::transaction::{Counterparty, Transaction};
use crate::state::AppState;

const MAX_DESCRIPTION_LENGTH: usize = 140;

const ALREADY_PENDING: Refusal = Refusal::new(
    409,
    "adjustment_already_pending",
    "Esta conta já tem um ajuste igual aguardando aprovação.",
);
const ALREADY_REVIEWED: Refusal =
    Refusal::new(409, "adjustment_already_reviewed", "Este ajuste já foi decidido.");
const ORDER_ALREADY_ADJUSTED: Refusal = Refusal::new(
    409,
    "order_already_adjusted",
    "Este abastecimento já tem um ajuste deste tipo, lançado ou aguardando aprovação.",
);
const AMOUNT_EXCEEDS_CHARGE: Refusal = Refusal::new(
    422,
    "amount_exceeds_charge",
    "O valor passa do que o motorista pagou por este abastecimento.",
);
const ORDER_STILL_OPEN: Refusal =
    Refusal::new(409, "order_still_open", "Conclua ou cancele o abastecimento antes do ajuste.");
const SECOND_ADMIN_REQUIRED: Refusal =
    Refusal::new(403, "second_admin_required", "Outro administrador precisa aprovar este ajuste.");

pub async fn request_adjustment(
    state: &AppState,
    admin_id: Uuid,
    request: NewAdjustment,
) -> Result<Adjustment> {
    require_valid_amount("amountCents", request.amount_cents)?;
    let request = NewAdjustment {
        description: require_line("description", &request.description, MAX_DESCRIPTION_LENGTH)?,
        reason: require_reason(&request.reason)?,
        ..request
    };

    let mut work = UnitOfWork::begin(state).await?;
    let current_time = work.current_time;
    let account = ledger::lock_account(&mut work, request.account_id).await?;
    if let Some(order_id) = request.fuel_order_id {
        let balance_change = request.direction.apply_sign(request.amount_cents);
        require_adjustable_order(&mut work, &account, order_id, balance_change).await?;
    } else if request.direction == Direction::Out {
        ledger::require_funds(&account, request.amount_cents)?;
    }
    if let Some(ticket_id) = request.ticket_id {
        let ticket = find_ticket(&mut work, ticket_id).await?;
        ticket.filter(|ticket| ticket.account_id == account.id).or_not_found("ticket")?;
    }
    let result = adjustments::insert_adjustment(&mut work, &request, admin_id, current_time).await;
    if let Err(error) = &result
        && is_constraint_violation(error, "adjustments_by_fuel_order")
    {
        let detail = "an adjustment has this fuelOrderId and direction";
        return Err(ORDER_ALREADY_ADJUSTED.with_detail(detail).into());
    }
    let adjustment_id = result?.ok_or_else(|| {
        ALREADY_PENDING.with_detail("a pending adjustment has this direction and amountCents")
    })?;
    commit_adjustment(work, admin_id, AuditAction::AdjustmentRequested, adjustment_id).await
}

/// Posts the adjustment. A debit that the ledger refuses stays pending.
pub async fn approve_adjustment(
    state: &AppState,
    admin_id: Uuid,
    adjustment_id: Uuid,
) -> Result<Adjustment> {
    let mut work = UnitOfWork::begin(state).await?;
    let current_time = work.current_time;
    // Nothing locks an existing adjustment after an account, so this order cannot deadlock.
    let adjustment = lock_pending_adjustment(&mut work, adjustment_id).await?;
    if adjustment.requester_id == admin_id {
        return Err(SECOND_ADMIN_REQUIRED.with_detail("the caller is the requester").into());
    }
    let mut account = ledger::lock_account(&mut work, adjustment.account_id).await?;
    // The order may have been reversed since the request.
    if let Some(order_id) = adjustment.fuel_order_id {
        let balance_change = adjustment.direction.apply_sign(adjustment.amount_cents);
        require_adjustable_order(&mut work, &account, order_id, balance_change).await?;
    }
    let transaction = post_adjustment(&mut work, &mut account, adjustment).await?;
    notify_driver(&mut work, build_notification(&transaction)).await?;

    let review = Review::Approval { transaction_id: transaction.id };
    adjustments::save_review(&mut work, adjustment_id, admin_id, review, current_time).await?;
    commit_adjustment(work, admin_id, AuditAction::AdjustmentApproved, adjustment_id).await
}

/// Any admin can reject, so the requester can withdraw a mistake.
pub async fn reject_adjustment(
    state: &AppState,
    admin_id: Uuid,
    adjustment_id: Uuid,
    reason: &str,
) -> Result<Adjustment> {
    let reason = require_reason(reason)?;
    let mut work = UnitOfWork::begin(state).await?;
    let current_time = work.current_time;
    lock_pending_adjustment(&mut work, adjustment_id).await?;
    let review = Review::Rejection { reason: &reason };
    adjustments::save_review(&mut work, adjustment_id, admin_id, review, current_time).await?;
    commit_adjustment(work, admin_id, AuditAction::AdjustmentRejected, adjustment_id).await
}

/// Refuses an open order, and a `balance_change` that would return more than the driver paid.
async fn require_adjustable_order(
    work: &mut UnitOfWork,
    account: &LockedAccount,
    order_id: Uuid,
    balance_change: Cents,
) -> Result<()> {
    let order = find_order(work, order_id).await?;
    let order = order.filter(|order| order.account_id == account.id).or_not_found("fuel order")?;
    if matches!(order.status, FuelOrderStatus::Authorised | FuelOrderStatus::Dispensing) {
        return Err(ORDER_STILL_OPEN.with_detail(format!("status is {:?}", order.status)).into());
    }
    let net_charge = get_net_charge(work, &order).await?;
    if balance_change > net_charge {
        let detail = format!("amount_cents {balance_change} exceeds the net charge {net_charge}");
        return Err(AMOUNT_EXCEEDS_CHARGE.with_detail(detail).into());
    }
    Ok(())
}

/// A station is owed for dispensed fuel whatever the driver's balance, so the shortfall of a debit
/// to a station becomes the driver's receivable.
async fn post_adjustment(
    work: &mut UnitOfWork,
    account: &mut LockedAccount,
    adjustment: Adjustment,
) -> Result<Transaction> {
    let mut entry = NewTransaction {
        description: adjustment.description,
        ..NewTransaction::new(
            TransactionType::Adjustment,
            adjustment.direction,
            adjustment.amount_cents,
            SystemAccount::ADJUSTMENTS,
        )
    };
    if let Some((station_id, station_name)) = adjustment.station_id.zip(adjustment.station_name) {
        entry.system_account = SystemAccount::from_station(station_id);
        entry.counterparty = Counterparty::from_name(&station_name);
        if entry.direction == Direction::Out {
            let (debit, _shortfall) = ledger::post_forced_debit(work, account, entry).await?;
            return Ok(debit);
        }
    }
    ledger::post_transaction(work, account, entry).await
}

async fn lock_pending_adjustment(work: &mut UnitOfWork, adjustment_id: Uuid) -> Result<Adjustment> {
    let adjustment =
        adjustments::lock_adjustment(work, adjustment_id).await?.or_not_found("adjustment")?;
    if adjustment.status != AdjustmentStatus::Pending {
        let detail = format!("status is {:?}, expected Pending", adjustment.status);
        return Err(ALREADY_REVIEWED.with_detail(detail).into());
    }
    Ok(adjustment)
}

/// Records `action` in the audit log, commits, and returns the adjustment.
async fn commit_adjustment(
    mut work: UnitOfWork,
    admin_id: Uuid,
    action: AuditAction,
    adjustment_id: Uuid,
) -> Result<Adjustment> {
    let adjustment =
        adjustments::lock_adjustment(&mut work, adjustment_id).await?.or_not_found("adjustment")?;
    let entry = NewAuditEntry::new(admin_id, action, adjustment.account_id)
        .with_reason(adjustment.rejection_reason.as_ref().unwrap_or(&adjustment.reason))
        .with_details(json!({
            "adjustmentId": adjustment_id,
            "direction": adjustment.direction,
            "amountCents": adjustment.amount_cents,
        }));
    record_audit_entry(&mut work, entry).await?;
    work.commit().await?;
    Ok(adjustment)
}

fn build_notification(transaction: &Transaction) -> NewNotification {
    let amount = transaction.amount_cents.format_brl();
    NewNotification {
        account_id: transaction.account_id,
        category: NotificationCategory::Account,
        subject_type: NotificationSubject::Transaction,
        subject_id: transaction.id,
        title: match transaction.direction {
            Direction::In => format!("Ajuste: entrada de {amount} na sua conta"),
            Direction::Out => format!("Ajuste: saída de {amount} da sua conta"),
        },
        body: transaction.description.clone(),
    }
}
