use jiff::SignedDuration;
use uuid::Uuid;

use crate::db;
use crate::db::sessions::Session;
use crate::error::{INVALID_TOKEN, Result};
use crate::state::AppState;

const IDLE_TIMEOUT: SignedDuration = SignedDuration::from_hours(90 * 24);
/// Keeps almost every authenticated request free of writes.
const LAST_USE_PRECISION: SignedDuration = SignedDuration::from_hours(1);

/// Returns the session if it is still valid, and records its use.
pub async fn authenticate_session(state: &AppState, session_id: Uuid) -> Result<Session> {
    let mut connection = state.pool.acquire().await?;
    let Some(session) = db::sessions::find_session(&mut connection, session_id).await? else {
        return Err(INVALID_TOKEN.with_detail("session does not exist").into());
    };
    if let Some(end_reason) = session.end_reason {
        return Err(INVALID_TOKEN
            .with_detail("session has ended")
            .with_extension("endReason", end_reason)
            .into());
    }
    let current_time = state.clock.now();
    let idle_duration = current_time.duration_since(session.last_used_at);
    if idle_duration >= IDLE_TIMEOUT {
        return Err(INVALID_TOKEN.with_detail("session reached its idle timeout").into());
    }
    if idle_duration >= LAST_USE_PRECISION {
        db::sessions::update_last_use(&mut connection, session_id, current_time).await?;
    }
    Ok(session)
}
