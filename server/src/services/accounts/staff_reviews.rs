use std::path::PathBuf;

use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::decisions::{approve_review, lock_review, reject_review};
use super::photos::get_photo_path;
use super::staff_views::get_driver_detail;
use crate::db::accounts::identity_reviews::{Review, find_latest_review, find_review};
use crate::db::accounts::review_queue::count_attempts;
use crate::db::connection::begin_snapshot;
use crate::error::{OrNotFound, Refusal, Result};
use crate::schemas::accounts::identity::{ReviewKind, ReviewStatus};
use crate::schemas::accounts::staff::{IdentityReview, ReviewPhoto};
use crate::schemas::audit::{AuditAction, NewAuditEntry};
use crate::services::audit::record_audit_entry;
use crate::services::cards::outbox::issue_cards_with_timeout;
use crate::services::ledger::LockedAccount;
use crate::services::text_input::require_reason;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const ALREADY_DECIDED: Refusal =
    Refusal::new(409, "review_already_decided", "Este pedido já foi decidido ou cancelado.");

pub async fn get_review(state: &AppState, review_id: Uuid) -> Result<IdentityReview> {
    let mut snapshot = begin_snapshot(&state.pool).await?;
    let review = find_review(&mut snapshot, review_id).await?.or_not_found("review")?;
    let photos = list_photos(&mut snapshot, &review).await?;
    Ok(IdentityReview {
        id: review.id,
        kind: review.kind,
        status: review.status,
        flags: review.flags,
        rejection_reason: review.rejection_reason,
        attempt_number: count_attempts(&mut snapshot, review_id).await?,
        driver: get_driver_detail(&mut snapshot, review.account_id, state.clock.now()).await?,
        photos: photos.into_iter().map(|(photo, _)| photo).collect(),
        created_at: review.created_at,
    })
}

/// Records the view in the audit log, and returns the photo's file.
pub async fn open_photo(
    state: &AppState,
    staff_id: Uuid,
    review_id: Uuid,
    photo: ReviewPhoto,
) -> Result<PathBuf> {
    let mut work = UnitOfWork::begin(state).await?;
    let review = find_review(&mut work, review_id).await?.or_not_found("review")?;
    let photos = list_photos(&mut work, &review).await?;
    let (_, photo_id) =
        photos.into_iter().find(|(name, _)| *name == photo).or_not_found("photo")?;
    let entry = NewAuditEntry::new(staff_id, AuditAction::PhotoViewed, review.account_id)
        .with_reason("Análise de identidade")
        .with_details(json!({ "reviewId": review_id, "photo": photo }));
    record_audit_entry(&mut work, entry).await?;
    work.commit().await?;
    Ok(get_photo_path(&state.config, photo_id))
}

pub async fn approve_pending_review(
    state: &AppState,
    staff_id: Uuid,
    review_id: Uuid,
) -> Result<()> {
    let mut work = UnitOfWork::begin(state).await?;
    let (mut account, review) = lock_pending_review(&mut work, review_id).await?;
    approve_review(&mut work, &mut account, &review).await?;
    let action = match review.kind {
        ReviewKind::Application => AuditAction::IdentityApproved,
        ReviewKind::PinRecovery => AuditAction::RecoveryApproved,
    };
    let entry = build_decision_entry(staff_id, action, &review, "Identidade conferida");
    record_audit_entry(&mut work, entry).await?;
    work.commit().await?;
    issue_cards_with_timeout(state, account.id).await;
    Ok(())
}

pub async fn reject_pending_review(
    state: &AppState,
    staff_id: Uuid,
    review_id: Uuid,
    reason: &str,
) -> Result<()> {
    let reason = require_reason(reason)?;
    let mut work = UnitOfWork::begin(state).await?;
    let (mut account, review) = lock_pending_review(&mut work, review_id).await?;
    reject_review(&mut work, &mut account, &review, &reason).await?;
    let action = match review.kind {
        ReviewKind::Application => AuditAction::IdentityRejected,
        ReviewKind::PinRecovery => AuditAction::RecoveryRejected,
    };
    record_audit_entry(&mut work, build_decision_entry(staff_id, action, &review, &reason)).await?;
    Ok(work.commit().await?)
}

async fn lock_pending_review(
    work: &mut UnitOfWork,
    review_id: Uuid,
) -> Result<(LockedAccount, Review)> {
    let (account, review) = lock_review(work, review_id).await?;
    if review.status != ReviewStatus::Pending {
        let detail = format!("review status is {:?}, expected Pending", review.status);
        return Err(ALREADY_DECIDED.with_detail(detail).into());
    }
    Ok((account, review))
}

fn build_decision_entry(
    staff_id: Uuid,
    action: AuditAction,
    review: &Review,
    reason: &str,
) -> NewAuditEntry {
    NewAuditEntry::new(staff_id, action, review.account_id)
        .with_reason(reason)
        .with_details(json!({ "reviewId": review.id }))
}

/// A recovery has only a selfie, which staff compare with the application's photos.
async fn list_photos(
    connection: &mut PgConnection,
    review: &Review,
) -> Result<Vec<(ReviewPhoto, Uuid)>> {
    let mut photos = vec![(ReviewPhoto::Selfie, review.selfie_id)];
    let mut document_id = review.document_id;
    if review.kind == ReviewKind::PinRecovery
        && let Some(application) =
            find_latest_review(connection, review.account_id, ReviewKind::Application, None).await?
    {
        photos.push((ReviewPhoto::ApplicationSelfie, application.selfie_id));
        document_id = application.document_id;
    }
    photos.extend(document_id.map(|photo_id| (ReviewPhoto::Document, photo_id)));
    Ok(photos)
}
