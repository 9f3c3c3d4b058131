use jiff::civil::Date;
use uuid::Uuid;

use crate::db;
use crate::domain::onboarding::pin_policy::validate_new_pin;
use crate::domain::session::{SessionEndReason, SessionScope};
use crate::error::{OrInvalidField, Problem, Result};
use crate::schemas::accounts::profile::PinChange;
use crate::schemas::secret::Secret;
use crate::services::notifications::notify_account_change;
use crate::services::pins::verify_pin;
use crate::services::sessions::{end_sessions, lock_session_account};
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

pub async fn change_pin(
    state: &AppState,
    account_id: Uuid,
    session_id: Uuid,
    change: &PinChange,
) -> Result<()> {
    verify_pin(state, account_id, &change.pin).await?;
    if change.new_pin.expose_secret() == change.pin.expose_secret() {
        let message = "Escolha uma senha diferente da atual.";
        return Err(Problem::from_invalid_field("newPin", message).into());
    }
    let pin_hash = hash_replacement_pin(state, account_id, &change.new_pin).await?;

    let mut work = UnitOfWork::begin(state).await?;
    let mut account = lock_session_account(&mut work, account_id, session_id).await?;
    replace_pin(&mut work, account_id, &pin_hash).await?;
    let scope = SessionScope::AllExcept(session_id);
    end_sessions(&mut work, &mut account, scope, SessionEndReason::Replaced).await?;
    db::accounts::identity_reviews::cancel_recoveries(&mut work, &[session_id]).await?;
    Ok(work.commit().await?)
}

/// Refuses a weak `pin` as an error of `field`. The caller must hold no connection.
pub(super) async fn hash_new_pin(
    state: &AppState,
    field: &str,
    pin: &Secret,
    birth_date: Date,
) -> Result<String> {
    validate_new_pin(pin.expose_secret(), birth_date).or_invalid_field(field)?;
    let permit = state.password_hasher.acquire_permit().await?;
    Ok(permit.hash_password(pin.expose_secret()).await?)
}

pub(super) async fn hash_replacement_pin(
    state: &AppState,
    account_id: Uuid,
    new_pin: &Secret,
) -> Result<String> {
    let driver =
        db::accounts::drivers::get_driver(&mut *state.pool.acquire().await?, account_id).await?;
    hash_new_pin(state, "newPin", new_pin, driver.birth_date).await
}

pub(super) async fn replace_pin(
    work: &mut UnitOfWork,
    account_id: Uuid,
    pin_hash: &str,
) -> Result<()> {
    db::pins::save_pin(work, account_id, pin_hash).await?;
    let body = "A senha nova já está valendo. Se não foi você, fale com o atendimento.";
    notify_account_change(work, account_id, "Senha alterada", body).await
}
