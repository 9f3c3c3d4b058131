//! The effects of deciding a pending review, whether the gateway or staff decide it.

use uuid::Uuid;

use crate::db::accounts::identity_reviews::{self, Review};
use crate::db::accounts::status::update_kyc_status;
use crate::domain::account::KycStatus;
use crate::error::{OrNotFound, Result};
use crate::schemas::accounts::identity::{ReviewKind, ReviewStatus};
use crate::services::ledger::{self, LockedAccount};
use crate::services::notifications::notify_account_change;
use crate::services::unit_of_work::UnitOfWork;

/// A review's status changes only under its account's lock, so the second read is current.
pub(super) async fn lock_review(
    work: &mut UnitOfWork,
    review_id: Uuid,
) -> Result<(LockedAccount, Review)> {
    let review = identity_reviews::find_review(work, review_id).await?.or_not_found("review")?;
    let account = ledger::lock_account(work, review.account_id).await?;
    Ok((account, identity_reviews::find_review(work, review_id).await?.or_not_found("review")?))
}

pub(super) async fn approve_review(
    work: &mut UnitOfWork,
    account: &mut LockedAccount,
    review: &Review,
) -> Result<()> {
    identity_reviews::update_status(work, review.id, ReviewStatus::Approved, None).await?;
    match review.kind {
        ReviewKind::Application => approve_application(work, account).await,
        ReviewKind::PinRecovery => {
            let body = "Crie a senha nova no celular em que você fez o pedido.";
            notify_account_change(work, account.id, "Troca de senha liberada", body).await
        }
    }
}

pub(super) async fn reject_review(
    work: &mut UnitOfWork,
    account: &mut LockedAccount,
    review: &Review,
    reason: &str,
) -> Result<()> {
    identity_reviews::update_status(work, review.id, ReviewStatus::Rejected, Some(reason)).await?;
    let title = match review.kind {
        ReviewKind::Application => {
            update_kyc_status(work, account, KycStatus::Rejected).await?;
            "Seu cadastro precisa de ajuste"
        }
        ReviewKind::PinRecovery => "Troca de senha não liberada",
    };
    notify_account_change(work, account.id, title, reason).await
}

async fn approve_application(work: &mut UnitOfWork, account: &mut LockedAccount) -> Result<()> {
    update_kyc_status(work, account, KycStatus::Approved).await?;
    let body = "Você já pode receber Pix, pagar contas e abastecer com cashback.";
    notify_account_change(work, account.id, "Sua conta foi aprovada", body).await
}
