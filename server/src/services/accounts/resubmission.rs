use sqlx::PgConnection;
use uuid::Uuid;

use super::duplicates::refuse_duplicate;
use super::identity_checks::{open_application_review, submit_check_with_timeout};
use super::photos::{Photo, PhotoUploads, prepare_optional_photo, store_photo};
use crate::config::Config;
use crate::db::accounts::identity_reviews::find_latest_review;
use crate::db::accounts::{drivers, status};
use crate::domain::account::KycStatus;
use crate::domain::onboarding::photo::PhotoError;
use crate::domain::time::get_brasilia_date;
use crate::error::Result;
use crate::schemas::accounts::identity::ReviewKind;
use crate::schemas::accounts::onboarding::{ApplicationStatus, PersonalDataInput};
use crate::services::sessions::lock_session_account;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

/// Puts a rejected application back in review. In any other status it changes nothing, which makes
/// a retry safe and keeps checked data from being edited.
pub async fn resubmit_application(
    state: &AppState,
    account_id: Uuid,
    session_id: Uuid,
    input: &PersonalDataInput,
    uploads: PhotoUploads,
) -> Result<()> {
    let personal_data = input.parse_fields(get_brasilia_date(state.clock.now()))?;
    let (selfie, document) = tokio::try_join!(
        prepare_optional_photo("selfie", uploads.selfie),
        prepare_optional_photo("document", uploads.document),
    )?;

    let mut work = UnitOfWork::begin(state).await?;
    let mut account = lock_session_account(&mut work, account_id, session_id).await?;
    if account.kyc_status != KycStatus::Rejected {
        return Ok(());
    }
    drivers::update_personal_data(&mut work, account_id, &personal_data)
        .await
        .map_err(refuse_duplicate)?;
    status::update_kyc_status(&mut work, &mut account, KycStatus::PendingReview)
        .await
        .map_err(refuse_duplicate)?;

    let rejected = find_latest_review(&mut work, account_id, ReviewKind::Application, None).await?;
    let (previous_selfie_id, previous_document_id) =
        rejected.map(|review| (review.selfie_id, review.document_id)).unzip();
    let selfie_id = store_or_reuse_photo(&state.config, selfie, previous_selfie_id).await?;
    let document_id =
        store_or_reuse_photo(&state.config, document, previous_document_id.flatten()).await?;
    let review_id =
        open_application_review(&mut work, account_id, session_id, selfie_id, document_id).await?;
    work.commit().await?;

    submit_check_with_timeout(state, review_id).await;
    Ok(())
}

pub async fn get_application_status(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> Result<ApplicationStatus> {
    let driver = drivers::get_driver(connection, account_id).await?;
    let review = find_latest_review(connection, account_id, ReviewKind::Application, None).await?;
    Ok(ApplicationStatus {
        kyc_status: driver.kyc_status,
        submitted_at: review.as_ref().map_or(driver.created_at, |review| review.created_at),
        rejection_reason: review.and_then(|review| review.rejection_reason),
    })
}

async fn store_or_reuse_photo(
    config: &Config,
    photo: Option<Photo>,
    previous_id: Option<Uuid>,
) -> Result<Uuid> {
    match photo {
        Some(photo) => Ok(store_photo(config, photo).await?),
        None => Ok(previous_id.ok_or(PhotoError::Missing)?),
    }
}
