use crate::db::sessions::Session;
use crate::domain::session::{SessionEndReason, SessionScope};
use crate::error::Result;
use crate::services::cards::controls::freeze_all_cards;
use crate::services::fuel::reservations::cancel_open_reservation;
use crate::services::notifications::notify_account_change;
use crate::services::sessions::{end_sessions, lock_session_account, require_account_id};
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

/// Disables everything that a thief could spend with. It only restricts, so it needs no PIN.
pub async fn report_stolen_phone(state: &AppState, session: &Session) -> Result<()> {
    let account_id = require_account_id(session)?;
    let mut work = UnitOfWork::begin(state).await?;
    let mut account = lock_session_account(&mut work, account_id, session.id).await?;
    let scope = SessionScope::AllExcept(session.id);
    end_sessions(&mut work, &mut account, scope, SessionEndReason::ReportedStolen).await?;
    cancel_open_reservation(&mut work, &mut account).await?;
    freeze_all_cards(&mut work, &account).await?;
    let body = "Desconectamos os outros aparelhos e bloqueamos seus cartões.";
    notify_account_change(&mut work, account_id, "Aviso de perda ou roubo", body).await?;
    Ok(work.commit().await?)
}
