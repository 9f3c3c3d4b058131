//! A verification code alone never resets a PIN, because a thief has the SIM. Staff compare a new
//! selfie with the application, and only the session that sent it can then set the PIN.

use jiff::Timestamp;
use sqlx::PgConnection;

use super::photos::{PhotoUploads, prepare_photo, store_photo};
use super::pin_change::{hash_replacement_pin, replace_pin};
use super::sign_in::{complete_sign_in, open_full_session};
use crate::db::accounts::identity_reviews::{self, NewReview, Review};
use crate::db::sessions::{self, Session};
use crate::error::{Refusal, Result};
use crate::schemas::accounts::identity::{
    PinRecovery, PinRecoveryStatus, ReviewKind, ReviewStatus,
};
use crate::schemas::accounts::sign_in::SessionToken;
use crate::schemas::secret::Secret;
use crate::services::notifications::notify_account_change;
use crate::services::sessions::{lock_session_account, require_account_id};
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const RECOVERY_NOT_APPROVED: Refusal =
    Refusal::new(409, "recovery_not_approved", "A troca de senha ainda não foi liberada.");

/// Does nothing while the session has a pending or approved recovery.
pub async fn request_recovery(
    state: &AppState,
    session: &Session,
    uploads: PhotoUploads,
) -> Result<()> {
    let account_id = require_account_id(session)?;
    let selfie = prepare_photo("selfie", uploads.selfie).await?;

    let mut work = UnitOfWork::begin(state).await?;
    lock_session_account(&mut work, account_id, session.id).await?;
    let status = get_recovery(&mut work, session, state.clock.now()).await?.status;
    if matches!(status, PinRecoveryStatus::Pending | PinRecoveryStatus::Approved) {
        return Ok(());
    }
    let review = NewReview {
        account_id,
        session_id: session.id,
        kind: ReviewKind::PinRecovery,
        selfie_id: store_photo(&state.config, selfie).await?,
        document_id: None,
        next_check_at: None,
        created_at: work.current_time,
    };
    identity_reviews::insert_review(&mut work, review).await?;
    // Staff may take days, and only this session can use their approval.
    sessions::clear_expiry(&mut work, session.id).await?;
    let body = "Estamos conferindo a selfie enviada. Se não foi você, fale com o atendimento.";
    notify_account_change(&mut work, account_id, "Pedido de troca de senha", body).await?;
    Ok(work.commit().await?)
}

pub async fn get_recovery(
    connection: &mut PgConnection,
    session: &Session,
    current_time: Timestamp,
) -> Result<PinRecovery> {
    let Some(review) = find_recovery_review(connection, session, current_time).await? else {
        return Ok(PinRecovery::default());
    };
    let status = match review.status {
        ReviewStatus::Pending => PinRecoveryStatus::Pending,
        ReviewStatus::Approved => PinRecoveryStatus::Approved,
        ReviewStatus::Rejected => PinRecoveryStatus::Rejected,
        ReviewStatus::Cancelled | ReviewStatus::Completed => return Ok(PinRecovery::default()),
    };
    Ok(PinRecovery {
        status,
        rejection_reason: review.rejection_reason,
        requested_at: Some(review.created_at),
    })
}

pub async fn complete_recovery(
    state: &AppState,
    session: &Session,
    new_pin: &Secret,
) -> Result<SessionToken> {
    let account_id = require_account_id(session)?;
    // Checked before the PIN policy, whose refusal would confirm a guess of the birth date.
    let current_time = state.clock.now();
    require_approval(&mut *state.pool.acquire().await?, session, current_time).await?;
    let pin_hash = hash_replacement_pin(state, account_id, new_pin).await?;

    let mut work = UnitOfWork::begin(state).await?;
    let mut account = lock_session_account(&mut work, account_id, session.id).await?;
    let review = require_approval(&mut work, session, current_time).await?;
    if review.status == ReviewStatus::Completed {
        // A retry after a lost response: `new_pin` is already the PIN.
        drop(work);
        return complete_sign_in(state, session, new_pin).await;
    }
    identity_reviews::update_status(&mut work, review.id, ReviewStatus::Completed, None).await?;
    replace_pin(&mut work, account_id, &pin_hash).await?;
    let session_id = open_full_session(&mut work, &mut account, session).await?;
    work.commit().await?;
    Ok(SessionToken { token: state.token_signer.sign_token(session_id)? })
}

/// Returns the session's recovery if staff approved it, even if it has been used.
async fn require_approval(
    connection: &mut PgConnection,
    session: &Session,
    current_time: Timestamp,
) -> Result<Review> {
    let review = find_recovery_review(connection, session, current_time).await?;
    review
        .filter(|review| matches!(review.status, ReviewStatus::Approved | ReviewStatus::Completed))
        .ok_or_else(|| {
            RECOVERY_NOT_APPROVED.with_detail("the session has no approved PIN recovery").into()
        })
}

/// Returns the session's newest recovery, unless it has lapsed.
async fn find_recovery_review(
    connection: &mut PgConnection,
    session: &Session,
    current_time: Timestamp,
) -> Result<Option<Review>> {
    let account_id = require_account_id(session)?;
    let kind = ReviewKind::PinRecovery;
    let review =
        identity_reviews::find_latest_review(connection, account_id, kind, Some(session.id))
            .await?;
    Ok(review.filter(|review| review.expires_at.is_none_or(|time| time.to_jiff() > current_time)))
}
