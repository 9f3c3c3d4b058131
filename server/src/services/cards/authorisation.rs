//! Decides purchases and withdrawals from our database alone. The first decision is final.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use uuid::Uuid;

use super::notices::build_authorisation_notification;
use crate::db::cards::authorisations::{
    claim_authorisation, find_authorisation, save_ended_authorisation,
};
use crate::domain::cards::{AuthorisationStatus, CardStatus, DeclineReason, HOLD_DURATION};
use crate::domain::cents::Cents;
use crate::error::{Result, require_valid_amount};
use crate::schemas::cards::overview::CardAuthorisation;
use crate::schemas::cards::webhooks::{CardAuthorisationRequest, CardDecision, CardOperation};
use crate::services::ledger::{self, LockedAccount};
use crate::services::notifications::notify_driver;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

/// Nearly every request is approved, so the approval is stored with the lock and amended for a
/// decline. An approval then takes three statements: the claim, the hold and the notification.
pub async fn authorise_operation(
    state: &AppState,
    request: &CardAuthorisationRequest,
) -> Result<CardDecision> {
    let operation = &request.operation;
    require_valid_amount("amountCents", operation.amount_cents)?;

    let mut work = UnitOfWork::begin(state).await?;
    let hold_id = Uuid::now_v7();
    let mut authorisation = CardAuthorisation {
        hold_id: Some(hold_id),
        expires_at: Some((work.current_time + HOLD_DURATION).to_sqlx()),
        ..build_authorisation(operation, AuthorisationStatus::Held, work.current_time)
    };
    let Some((mut account, card_status)) = claim_authorisation(&mut work, &authorisation).await?
    else {
        let stored = find_authorisation(&mut work, operation.card_id, &authorisation.id).await?;
        let reason =
            stored.map_or(Some(DeclineReason::CardNotFound), |stored| stored.decline_reason);
        return Ok(reason.into());
    };

    authorisation.decline_reason = find_decline_reason(request, &account, card_status);
    if authorisation.decline_reason.is_none() {
        ledger::create_hold_with_id(&mut work, &mut account, hold_id, operation.amount_cents)
            .await?;
    } else {
        authorisation.status = AuthorisationStatus::Declined;
        save_ended_authorisation(&mut work, account.id, &authorisation).await?;
    }
    notify_driver(&mut work, build_authorisation_notification(account.id, &authorisation)).await?;
    work.commit().await?;
    Ok(authorisation.decline_reason.into())
}

/// Returns an approved authorisation of `operation`, with no hold and no capture.
pub(super) fn build_authorisation(
    operation: &CardOperation,
    status: AuthorisationStatus,
    current_time: Timestamp,
) -> CardAuthorisation {
    CardAuthorisation {
        id: operation.authorisation_id.as_str().to_owned(),
        card_id: operation.card_id,
        kind: operation.kind,
        status,
        decline_reason: None,
        merchant_name: operation.merchant_name.as_str().to_owned(),
        amount_cents: operation.amount_cents,
        captured_cents: Cents::ZERO,
        hold_id: None,
        expires_at: None,
        transaction_id: None,
        created_at: current_time.to_sqlx(),
    }
}

fn find_decline_reason(
    request: &CardAuthorisationRequest,
    account: &LockedAccount,
    card_status: CardStatus,
) -> Option<DeclineReason> {
    if !account.is_active() {
        return Some(DeclineReason::AccountNotActive);
    }
    let exceeds_balance = request.operation.amount_cents > account.get_available_cents();
    card_status
        .find_decline_reason()
        .or(request.failed_check.map(DeclineReason::from))
        .or(exceeds_balance.then_some(DeclineReason::InsufficientFunds))
}
