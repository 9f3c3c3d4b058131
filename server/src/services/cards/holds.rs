//! Ends card holds with no debit.

use super::authorisation::build_authorisation;
use super::lock_card_account;
use super::notices::build_release_notification;
use crate::db::cards::authorisations::{
    find_authorisation, list_expired_holds, save_ended_authorisation,
};
use crate::domain::cards::{AuthorisationStatus, DeclineReason};
use crate::error::{OrNotFound, Result, require_valid_amount};
use crate::schemas::cards::overview::CardAuthorisation;
use crate::schemas::cards::webhooks::CardOperation;
use crate::services::background::process_batch;
use crate::services::ledger::{self, LockedAccount};
use crate::services::notifications::notify_driver;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

/// Releases the whole hold. A reversal never undoes a capture, so their order does not matter.
pub async fn reverse_authorisation(state: &AppState, operation: &CardOperation) -> Result<()> {
    require_valid_amount("amountCents", operation.amount_cents)?;

    let mut work = UnitOfWork::begin(state).await?;
    let mut account = lock_card_account(&mut work, operation.card_id).await?;
    let status = AuthorisationStatus::Reversed;
    match find_authorisation(&mut work, operation.card_id, operation.authorisation_id.as_str())
        .await?
    {
        Some(stored) => release_open_hold(&mut work, &mut account, stored, status).await?,
        None => {
            let authorisation = CardAuthorisation {
                decline_reason: Some(DeclineReason::AlreadyReversed),
                ..build_authorisation(operation, status, work.current_time)
            };
            save_ended_authorisation(&mut work, account.id, &authorisation).await?;
        }
    }
    Ok(work.commit().await?)
}

pub async fn expire_card_holds(state: &AppState) -> Result<usize> {
    let expired_holds =
        list_expired_holds(&mut *state.pool.acquire().await?, state.clock.now()).await?;
    process_batch(expired_holds, |authorisation| expire_hold(state, authorisation)).await
}

async fn expire_hold(
    state: &AppState,
    CardAuthorisation { card_id, id, .. }: CardAuthorisation,
) -> Result<()> {
    let mut work = UnitOfWork::begin(state).await?;
    let mut account = lock_card_account(&mut work, card_id).await?;
    // A capture or another replica may have ended the hold since it was listed.
    let stored =
        find_authorisation(&mut work, card_id, &id).await?.or_not_found("authorisation")?;
    release_open_hold(&mut work, &mut account, stored, AuthorisationStatus::Expired).await?;
    Ok(work.commit().await?)
}

async fn release_open_hold(
    work: &mut UnitOfWork,
    account: &mut LockedAccount,
    authorisation: CardAuthorisation,
    status: AuthorisationStatus,
) -> Result<()> {
    let Some(hold_id) = authorisation.hold_id else {
        return Ok(());
    };
    ledger::release_hold(work, account, hold_id).await?;
    let authorisation = CardAuthorisation { status, ..authorisation };
    save_ended_authorisation(work, account.id, &authorisation).await?;
    notify_driver(work, build_release_notification(account.id, &authorisation)).await
}
