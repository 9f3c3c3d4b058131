use serde_json::json;
use uuid::Uuid;

use super::contacts::{replace_contact, warn_previous_contact};
use crate::db::accounts::status::update_status;
use crate::domain::account::AccountStatus;
use crate::domain::formats::contact::Contact;
use crate::domain::session::{SessionEndReason, SessionScope};
use crate::error::{OrInvalidField, Refusal, Result};
use crate::schemas::accounts::staff::StaffContactChange;
use crate::schemas::audit::{AuditAction, NewAuditEntry};
use crate::schemas::notifications::NotificationSubject;
use crate::services::audit::record_audit_entry;
use crate::services::ledger::{self, LockedAccount};
use crate::services::notifications::notify_account_subject;
use crate::services::sessions::end_sessions;
use crate::services::text_input::require_reason;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const ACCOUNT_CLOSED: Refusal = Refusal::new(409, "account_closed", "Esta conta foi encerrada.");

/// The driver is told of the change, but not its `reason`, which may describe a fraud inquiry.
pub async fn set_account_blocked(
    state: &AppState,
    staff_id: Uuid,
    account_id: Uuid,
    is_blocked: bool,
    reason: &str,
) -> Result<()> {
    let (status, action, title, body) = if is_blocked {
        let body = "Novos pagamentos estão suspensos. Fale com o atendimento.";
        (AccountStatus::Blocked, AuditAction::AccountBlocked, "Sua conta foi bloqueada", body)
    } else {
        let body = "Você já pode usar sua conta de novo.";
        (AccountStatus::Active, AuditAction::AccountUnblocked, "Sua conta foi desbloqueada", body)
    };
    let entry =
        NewAuditEntry::new(staff_id, action, account_id).with_reason(require_reason(reason)?);

    let mut work = UnitOfWork::begin(state).await?;
    let mut account = lock_open_account(&mut work, account_id).await?;
    if account.status == status {
        return Ok(());
    }
    update_status(&mut work, &mut account, status).await?;
    notify_account_subject(&mut work, account_id, NotificationSubject::Account, title, body)
        .await?;
    record_audit_entry(&mut work, entry).await?;
    Ok(work.commit().await?)
}

pub async fn end_driver_sessions(
    state: &AppState,
    staff_id: Uuid,
    account_id: Uuid,
    reason: &str,
) -> Result<()> {
    let entry = NewAuditEntry::new(staff_id, AuditAction::SessionsEnded, account_id)
        .with_reason(require_reason(reason)?);
    let mut work = UnitOfWork::begin(state).await?;
    let mut account = lock_open_account(&mut work, account_id).await?;
    end_sessions(&mut work, &mut account, SessionScope::All, SessionEndReason::EndedByStaff)
        .await?;
    record_audit_entry(&mut work, entry).await?;
    Ok(work.commit().await?)
}

/// Ends every session too, because whoever holds the lost contact may have opened one.
pub async fn change_lost_contact(
    state: &AppState,
    staff_id: Uuid,
    account_id: Uuid,
    change: &StaffContactChange,
) -> Result<()> {
    let contact = Contact::parse(&change.contact).or_invalid_field("contact")?;
    let entry = NewAuditEntry::new(staff_id, AuditAction::ContactChanged, account_id)
        .with_reason(require_reason(&change.reason)?);

    let mut work = UnitOfWork::begin(state).await?;
    let mut account = lock_open_account(&mut work, account_id).await?;
    let Some(previous_contact) = replace_contact(&mut work, &account, &contact).await? else {
        return Ok(());
    };
    end_sessions(&mut work, &mut account, SessionScope::All, SessionEndReason::EndedByStaff)
        .await?;
    let details =
        json!({ "from": previous_contact.format_masked(), "to": contact.format_masked() });
    record_audit_entry(&mut work, entry.with_details(details)).await?;
    work.commit().await?;
    warn_previous_contact(state, &previous_contact).await;
    Ok(())
}

async fn lock_open_account(work: &mut UnitOfWork, account_id: Uuid) -> Result<LockedAccount> {
    let account = ledger::lock_account(work, account_id).await?;
    if account.status == AccountStatus::Closed {
        return Err(ACCOUNT_CLOSED.with_detail(format!("account {account_id} is closed")).into());
    }
    Ok(account)
}
