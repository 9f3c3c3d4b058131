use jiff::{SignedDuration, Timestamp};
use sqlx::PgConnection;
use uuid::Uuid;

use super::fuel::reservations::cancel_session_reservation;
use super::ledger::{self, LockedAccount};
use super::unit_of_work::UnitOfWork;
use crate::db;
use crate::db::sessions::Session;
use crate::domain::session::{SessionEndReason, SessionScope};
use crate::error::{INVALID_TOKEN, Refusal, Result};
use crate::events::EventKind;
use crate::state::AppState;

pub const PIN_REQUIRED: Refusal =
    Refusal::new(403, "pin_required", "Digite sua senha para continuar.");
const ACCOUNT_REQUIRED: Refusal =
    Refusal::new(403, "account_required", "Ainda não existe conta com este contato.");

const IDLE_TIMEOUT: SignedDuration = SignedDuration::from_hours(90 * 24);
/// Keeps almost every authenticated request free of writes.
const LAST_USE_PRECISION: SignedDuration = SignedDuration::from_hours(1);

/// Returns the session if it is still valid, and records its use.
pub async fn authenticate_session(state: &AppState, session_id: Uuid) -> Result<Session> {
    let mut connection = state.pool.acquire().await?;
    let current_time = state.clock.now();
    let session = get_valid_session(&mut connection, session_id, current_time).await?;
    if current_time.duration_since(session.last_used_at) >= LAST_USE_PRECISION {
        db::sessions::update_last_use(&mut connection, session_id, current_time).await?;
    }
    Ok(session)
}

pub fn require_account_id(session: &Session) -> Result<Uuid> {
    session
        .account_id
        .ok_or_else(|| ACCOUNT_REQUIRED.with_detail("the session has no account").into())
}

/// Locks the account and checks the session again. Sessions end under the same lock, so the
/// session stays valid until `work` ends.
pub async fn lock_session_account(
    work: &mut UnitOfWork,
    account_id: Uuid,
    session_id: Uuid,
) -> Result<LockedAccount> {
    let account = ledger::lock_account(work, account_id).await?;
    let current_time = work.current_time;
    get_valid_session(work, session_id, current_time).await?;
    Ok(account)
}

/// Ends the sessions in `scope`, and everything that belongs to them.
pub async fn end_sessions(
    work: &mut UnitOfWork,
    account: &mut LockedAccount,
    scope: SessionScope,
    reason: SessionEndReason,
) -> Result<()> {
    let session_ids = db::sessions::end_sessions(work, account.id, scope, reason).await?;
    db::accounts::push::delete_registrations(work, &session_ids).await?;
    db::accounts::identity_reviews::cancel_recoveries(work, &session_ids).await?;
    cancel_session_reservation(work, account, &session_ids).await?;
    work.queue_event(account.id, EventKind::SessionsChanged);
    Ok(())
}

/// Deletes the sessions past the idle timeout. That also stops pushes to their phones, and erases
/// the contacts of people who verified a code and never opened an account.
pub async fn delete_idle_sessions(state: &AppState) -> Result<usize> {
    let mut connection = state.pool.acquire().await?;
    let last_used_before = state.clock.now() - IDLE_TIMEOUT;
    Ok(db::sessions::delete_idle_sessions(&mut connection, last_used_before).await?)
}

async fn get_valid_session(
    connection: &mut PgConnection,
    session_id: Uuid,
    current_time: Timestamp,
) -> Result<Session> {
    let Some(session) = db::sessions::find_session(connection, session_id).await? else {
        return Err(INVALID_TOKEN.with_detail("session does not exist").into());
    };
    if let Some(end_reason) = session.end_reason {
        return Err(INVALID_TOKEN
            .with_detail("session has ended")
            .with_extension("endReason", end_reason)
            .into());
    }
    if session.expires_at.is_some_and(|expires_at| expires_at.to_jiff() <= current_time) {
        return Err(INVALID_TOKEN.with_detail("session has expired").into());
    }
    if current_time.duration_since(session.last_used_at) >= IDLE_TIMEOUT {
        return Err(INVALID_TOKEN.with_detail("session reached its idle timeout").into());
    }
    Ok(session)
}
