use futures_util::future::join_all;
use jiff::SignedDuration;
use uuid::Uuid;

use crate::db::accounts::push::{self, DuePush};
use crate::error::{Problem, Result};
use crate::gateway::accounts::{PushData, PushMessage, send_push};
use crate::schemas::notifications::PushRegistration;
use crate::services::sessions::lock_session_account;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const MAX_TOKEN_BYTES: usize = 1024;
/// An older notification stays in the app's list, and is no longer pushed.
const MAX_PUSH_AGE: SignedDuration = SignedDuration::from_hours(24);

pub async fn register_device(
    state: &AppState,
    account_id: Uuid,
    session_id: Uuid,
    registration: &PushRegistration,
) -> Result<()> {
    if !(1..=MAX_TOKEN_BYTES).contains(&registration.device_token.len()) {
        let message = "Não foi possível ativar os avisos neste celular.";
        return Err(Problem::from_invalid_field("deviceToken", message).into());
    }
    let mut work = UnitOfWork::begin(state).await?;
    lock_session_account(&mut work, account_id, session_id).await?;
    push::save_registration(&mut work, account_id, session_id, registration).await?;
    Ok(work.commit().await?)
}

pub async fn push_pending_notifications(state: &AppState) -> Result<usize> {
    let due_pushes =
        push::claim_due_pushes(&mut *state.pool.acquire().await?, state.clock.now()).await?;
    let results = join_all(due_pushes.iter().map(|due_push| deliver_push(state, due_push))).await;
    let finished_pushes: Vec<_> = due_pushes
        .iter()
        .zip(results)
        .filter_map(|(due_push, result)| result.is_ok().then_some(due_push))
        .collect();
    if !finished_pushes.is_empty() {
        push::finish_pushes(&mut *state.pool.acquire().await?, &finished_pushes).await?;
    }
    Ok(due_pushes.len())
}

/// Sends the push, or drops it if it has no recipient. An error leaves it for a retry.
async fn deliver_push(state: &AppState, due_push: &DuePush) -> Result<()> {
    let (Some(platform), Some(device_token)) = (due_push.platform, &due_push.device_token) else {
        return Ok(());
    };
    if due_push.is_muted || due_push.created_at + MAX_PUSH_AGE < state.clock.now() {
        return Ok(());
    }
    let message = PushMessage {
        platform,
        device_token: device_token.clone(),
        title: due_push.title.clone(),
        body: due_push.body.clone(),
        data: PushData {
            notification_id: due_push.id,
            subject_type: due_push.subject_type,
            subject_id: due_push.subject_id,
        },
    };
    send_push(&state.gateway, &message).await
}
