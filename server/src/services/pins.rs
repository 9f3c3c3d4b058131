use uuid::Uuid;

use super::unit_of_work::UnitOfWork;
use crate::db;
use crate::domain::pin_lock::PinLock;
use crate::error::{AppError, Refusal, Result};
use crate::events::EventKind;
use crate::schemas::secret::Secret;
use crate::state::AppState;

const INCORRECT_PIN: Refusal = Refusal::new(422, "incorrect_pin", "Senha incorreta.");
const PIN_LOCKED: Refusal = Refusal::new(423, "pin_locked", "Senha bloqueada por 30 minutos.");

/// Checks `pin` in a transaction of its own, so that a failure stays counted. The caller must hold
/// no connection.
pub async fn verify_pin(state: &AppState, account_id: Uuid, pin: &Secret) -> Result<()> {
    let permit = state.password_hasher.acquire_permit().await?;
    let mut work = UnitOfWork::begin(state).await?;
    let current_time = work.current_time;
    let stored = db::pins::lock_pin(&mut work, account_id).await?;
    if stored.lock.is_locked(current_time) {
        return Err(build_lock_refusal(stored.lock));
    }

    let is_correct = permit.verify_password(pin.expose_secret(), &stored.pin_hash).await?;
    let lock = if is_correct { PinLock::default() } else { stored.lock.add_failure(current_time) };
    if is_correct && lock == stored.lock {
        // Nothing changed, and a rollback releases the row without a disk flush.
        return Ok(());
    }
    db::pins::update_lock(&mut work, account_id, lock).await?;
    if lock.is_locked(current_time) {
        work.queue_event(account_id, EventKind::DataChanged);
    }
    work.commit().await?;

    if is_correct {
        Ok(())
    } else if lock.is_locked(current_time) {
        Err(build_lock_refusal(lock))
    } else {
        Err(INCORRECT_PIN
            .with_detail("pin does not match")
            .with_extension("remainingAttempts", lock.count_remaining_attempts())
            .into())
    }
}

fn build_lock_refusal(lock: PinLock) -> AppError {
    let problem = PIN_LOCKED
        .with_detail(format!("PIN is locked; lockout_count is {}", lock.lockout_count))
        .with_extension("lockedUntil", lock.locked_until)
        .with_extension("isRecoveryRequired", lock.is_recovery_required());
    if lock.is_recovery_required() {
        return problem.with_title("Senha bloqueada. Para continuar, recupere sua senha.").into();
    }
    problem.into()
}
