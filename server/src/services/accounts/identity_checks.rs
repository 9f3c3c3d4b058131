//! Sends applications to the gateway's identity check: commit first, then call. The review's id is
//! the check's id, which the gateway deduplicates.

use std::time::Duration;

use anyhow::Context;
use data_encoding::BASE64;
use futures_util::future::join_all;
use jiff::SignedDuration;
use uuid::Uuid;

use super::decisions::{approve_review, lock_review};
use super::photos::get_photo_path;
use crate::db::accounts::identity_reviews::NewReview;
use crate::db::accounts::{drivers, identity_reviews};
use crate::error::{OrNotFound, Result};
use crate::gateway::accounts::{IdentityCheck, request_identity_check};
use crate::schemas::accounts::identity::{
    IdentityCheckOutcome, IdentityCheckResult, ReviewKind, ReviewStatus,
};
use crate::services::background::spawn_and_wait;
use crate::services::cards::outbox::issue_cards_with_timeout;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const SUBMISSION_TIMEOUT: Duration = Duration::from_secs(3);
const RETRY_DELAY: SignedDuration = SignedDuration::from_mins(1);

/// Adds an application to the staff queue and to the outbox, and returns the review's id.
pub(super) async fn open_application_review(
    work: &mut UnitOfWork,
    account_id: Uuid,
    session_id: Uuid,
    selfie_id: Uuid,
    document_id: Uuid,
) -> Result<Uuid> {
    let review = NewReview {
        account_id,
        session_id,
        kind: ReviewKind::Application,
        selfie_id,
        document_id: Some(document_id),
        next_check_at: Some(work.current_time + RETRY_DELAY),
        created_at: work.current_time,
    };
    Ok(identity_reviews::insert_review(work, review).await?)
}

pub(super) async fn submit_check_with_timeout(state: &AppState, review_id: Uuid) {
    let task_state = state.clone();
    let submission = async move { submit_check(&task_state, review_id).await };
    let task_name = format!("submission of identity check {review_id}");
    spawn_and_wait(state, SUBMISSION_TIMEOUT, task_name, submission).await;
}

pub async fn retry_identity_checks(state: &AppState) -> Result<usize> {
    let current_time = state.clock.now();
    let review_ids = identity_reviews::claim_due_checks(
        &mut *state.pool.acquire().await?,
        current_time,
        current_time + RETRY_DELAY,
    )
    .await?;
    Ok(join_all(review_ids.into_iter().map(|review_id| attempt_check(state, review_id)))
        .await
        .len())
}

/// Applies the first result of a check. A repeat, or a result after a staff decision, changes
/// nothing.
pub async fn apply_check_result(state: &AppState, result: &IdentityCheckResult) -> Result<()> {
    let mut work = UnitOfWork::begin(state).await?;
    let (mut account, review) = lock_review(&mut work, result.check_id).await?;
    let is_expected = review.kind == ReviewKind::Application
        && review.status == ReviewStatus::Pending
        && review.flags.is_none();
    if !is_expected {
        return Ok(());
    }
    identity_reviews::save_flags(&mut work, review.id, &result.flags).await?;
    if result.outcome == IdentityCheckOutcome::Approved {
        approve_review(&mut work, &mut account, &review).await?;
    }
    work.commit().await?;
    issue_cards_with_timeout(state, account.id).await;
    Ok(())
}

async fn attempt_check(state: &AppState, review_id: Uuid) {
    if let Err(error) = submit_check(state, review_id).await {
        tracing::warn!(%review_id, "identity check submission failed: {error:#}");
    }
}

async fn submit_check(state: &AppState, review_id: Uuid) -> Result<()> {
    let check = build_check(state, review_id).await?;
    request_identity_check(&state.gateway, &check).await?;
    Ok(identity_reviews::mark_check_sent(&mut *state.pool.acquire().await?, review_id).await?)
}

async fn build_check(state: &AppState, review_id: Uuid) -> Result<IdentityCheck> {
    let mut connection = state.pool.acquire().await?;
    let review =
        identity_reviews::find_review(&mut connection, review_id).await?.or_not_found("review")?;
    let driver = drivers::get_driver(&mut connection, review.account_id).await?;
    let document_id = review.document_id.context("application has no document_id")?;
    Ok(IdentityCheck {
        check_id: review_id,
        name: driver.name,
        cpf: driver.cpf,
        birth_date: driver.birth_date,
        selfie: read_base64_photo(state, review.selfie_id).await?,
        document: read_base64_photo(state, document_id).await?,
    })
}

async fn read_base64_photo(state: &AppState, photo_id: Uuid) -> anyhow::Result<String> {
    let bytes = tokio::fs::read(get_photo_path(&state.config, photo_id)).await;
    Ok(BASE64.encode(&bytes.with_context(|| format!("cannot read photo {photo_id}"))?))
}
