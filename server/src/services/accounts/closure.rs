use uuid::Uuid;

use crate::db;
use crate::domain::account::AccountStatus;
use crate::domain::cents::Cents;
use crate::domain::session::{SessionEndReason, SessionScope};
use crate::error::{OrNotFound, Refusal, Result};
use crate::schemas::accounts::profile::{ClosureBlocker, ClosureBlockerKind, ClosureCheck};
use crate::schemas::secret::Secret;
use crate::services::bills::schedules::cancel_all_schedules;
use crate::services::cards::issuance::cancel_all_cards;
use crate::services::ledger::LockedAccount;
use crate::services::pins::verify_pin;
use crate::services::pix::keys::remove_all_keys;
use crate::services::sessions::{end_sessions, lock_session_account};
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const CLOSURE_BLOCKED: Refusal =
    Refusal::new(409, "closure_blocked", "Resolva as pendências antes de encerrar a conta.");

pub async fn check_closure(state: &AppState, account_id: Uuid) -> Result<ClosureCheck> {
    let mut work = UnitOfWork::begin(state).await?;
    let account = db::ledger::lock_account(&mut work, account_id).await?.or_not_found("account")?;
    Ok(ClosureCheck { blockers: list_closure_blockers(&mut work, &account).await? })
}

/// Closes the account and frees its CPF and contacts. Its records are kept.
pub async fn close_account(
    state: &AppState,
    account_id: Uuid,
    session_id: Uuid,
    pin: &Secret,
) -> Result<()> {
    verify_pin(state, account_id, pin).await?;

    let mut work = UnitOfWork::begin(state).await?;
    let mut account = lock_session_account(&mut work, account_id, session_id).await?;
    let blockers = list_closure_blockers(&mut work, &account).await?;
    if !blockers.is_empty() {
        return Err(CLOSURE_BLOCKED
            .with_detail(format!("the account has {} closure blockers", blockers.len()))
            .with_extension("blockers", blockers)
            .into());
    }
    db::accounts::status::update_status(&mut work, &mut account, AccountStatus::Closed).await?;
    db::accounts::identity_reviews::cancel_pending_reviews(&mut work, account_id).await?;
    cancel_all_schedules(&mut work, &account).await?;
    remove_all_keys(&mut work, &account).await?;
    cancel_all_cards(&mut work, &account).await?;
    end_sessions(&mut work, &mut account, SessionScope::All, SessionEndReason::AccountClosed)
        .await?;
    Ok(work.commit().await?)
}

async fn list_closure_blockers(
    work: &mut UnitOfWork,
    account: &LockedAccount,
) -> Result<Vec<ClosureBlocker>> {
    let pending_payments = db::accounts::status::sum_pending_payments(work, account.id).await?;
    let cashback = db::fuel::cashback::get_totals(work, account.id).await?;
    let amounts = [
        (ClosureBlockerKind::Balance, account.get_available_cents()),
        (ClosureBlockerKind::Holds, account.held_cents),
        (ClosureBlockerKind::PendingPayments, pending_payments),
        (ClosureBlockerKind::PendingCashback, cashback.pending_cents),
        (ClosureBlockerKind::Receivable, account.receivable_cents),
    ];
    let mut blockers: Vec<_> = amounts
        .into_iter()
        .filter(|(_, amount)| *amount > Cents::ZERO)
        .map(|(kind, amount)| ClosureBlocker { kind, amount_cents: Some(amount) })
        .collect();
    // Closure frees the CPF, which would let the driver replace a blocked account.
    if account.status == AccountStatus::Blocked {
        blockers
            .push(ClosureBlocker { kind: ClosureBlockerKind::AccountBlocked, amount_cents: None });
    }
    Ok(blockers)
}
