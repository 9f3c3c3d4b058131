//! The effects of deciding a pending review, whether the gateway or staff decide it.

use jiff::SignedDuration;
use uuid::Uuid;

use crate::db::accounts::identity_reviews::{self, Review};
use crate::db::accounts::status::update_kyc_status;
use crate::domain::account::KycStatus;
use crate::error::{OrNotFound, Result};
use crate::schemas::accounts::identity::{ReviewKind, ReviewStatus};
use crate::schemas::notifications::NotificationSubject;
use crate::services::cards::issuance::create_virtual_card;
use crate::services::ledger::{self, LockedAccount};
use crate::services::notifications::notify_account_subject;
use crate::services::unit_of_work::UnitOfWork;

/// An unused approval must lapse, because it lets whoever holds the phone set the PIN.
const RECOVERY_LIFETIME: SignedDuration = SignedDuration::from_hours(7 * 24);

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
            let expires_at = work.current_time + RECOVERY_LIFETIME;
            identity_reviews::set_expiry(work, review.id, expires_at).await?;
            let subject = NotificationSubject::PinRecovery;
            let body = "Crie a senha nova em até 7 dias, no celular em que você fez o pedido.";
            notify_account_subject(work, account.id, subject, "Troca de senha liberada", body).await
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
    let (subject, title) = match review.kind {
        ReviewKind::Application => {
            update_kyc_status(work, account, KycStatus::Rejected).await?;
            (NotificationSubject::Account, "Seu cadastro precisa de ajuste")
        }
        ReviewKind::PinRecovery => {
            (NotificationSubject::PinRecovery, "Troca de senha não liberada")
        }
    };
    notify_account_subject(work, account.id, subject, title, reason).await
}

async fn approve_application(work: &mut UnitOfWork, account: &mut LockedAccount) -> Result<()> {
    update_kyc_status(work, account, KycStatus::Approved).await?;
    create_virtual_card(work, account).await?;
    let body = "Você já pode receber Pix, pagar contas e abastecer com cashback.";
    let subject = NotificationSubject::Account;
    notify_account_subject(work, account.id, subject, "Sua conta foi aprovada", body).await
}
