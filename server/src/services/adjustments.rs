//! Manual credits and debits. One admin requests, and money moves when another approves.

use serde_json::json;
use uuid::Uuid;

use super::audit::record_audit_entry;
use super::ledger::{self, NewTransaction};
use super::notifications::notify_driver;
use super::text_input::{require_line, require_reason};
use super::unit_of_work::UnitOfWork;
use crate::db::adjustments::{self, Review};
use crate::db::tickets::staff_view::find_ticket;
use crate::domain::ledger::{Direction, SystemAccount, TransactionType};
use crate::error::{OrNotFound, Refusal, Result, require_valid_amount};
use crate::schemas::adjustments::{Adjustment, AdjustmentStatus, NewAdjustment};
use crate::schemas::audit::{AuditAction, NewAuditEntry};
use crate::schemas::notifications::{NewNotification, NotificationCategory, NotificationSubject};
use crate::schemas::transaction::Transaction;
use crate::state::AppState;

const MAX_DESCRIPTION_LENGTH: usize = 140;

const ALREADY_PENDING: Refusal = Refusal::new(
    409,
    "adjustment_already_pending",
    "Esta conta já tem um ajuste igual aguardando aprovação.",
);
const ALREADY_REVIEWED: Refusal =
    Refusal::new(409, "adjustment_already_reviewed", "Este ajuste já foi decidido.");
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
    if request.direction == Direction::Out {
        ledger::require_funds(&account, request.amount_cents)?;
    }
    if let Some(ticket_id) = request.ticket_id {
        let ticket = find_ticket(&mut work, ticket_id).await?;
        ticket.filter(|ticket| ticket.account_id == account.id).or_not_found("ticket")?;
    }
    let adjustment_id = adjustments::insert_adjustment(&mut work, &request, admin_id, current_time)
        .await?
        .ok_or_else(|| {
            ALREADY_PENDING.with_detail("a pending adjustment has this direction and amountCents")
        })?;
    commit_adjustment(work, admin_id, AuditAction::AdjustmentRequested, adjustment_id).await
}

/// Posts the adjustment. A debit above the available balance is refused and stays pending.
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
    let entry = NewTransaction {
        description: adjustment.description,
        ..NewTransaction::new(
            TransactionType::Adjustment,
            adjustment.direction,
            adjustment.amount_cents,
            SystemAccount::ADJUSTMENTS,
        )
    };
    let transaction = ledger::post_transaction(&mut work, &mut account, entry).await?;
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
