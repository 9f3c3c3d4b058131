//! Activation and the card PIN, which passes to the gateway and is never stored or logged.

use uuid::Uuid;

use super::notices::{build_activation_notification, build_pin_change_notification};
use super::{get_card, lock_own_card, require_activated, require_kind, require_not_cancelled};
use crate::db::cards::lifecycle::update_status;
use crate::domain::cards::{CardKind, CardStatus, is_four_digits};
use crate::domain::onboarding::pin_policy::validate_digit_pattern;
use crate::error::{OrInvalidField, Problem, Result};
use crate::gateway::cards::set_card_pin;
use crate::schemas::cards::overview::Card;
use crate::schemas::cards::requests::{CardActivation, CardPinChange};
use crate::schemas::secret::Secret;
use crate::services::notifications::notify_driver;
use crate::services::pins::verify_pin;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

/// Sets the card PIN first, so that an active card always has one. A retry returns the card.
pub async fn activate_card(
    state: &AppState,
    account_id: Uuid,
    request: &CardActivation,
) -> Result<Card> {
    let card_pin = parse_card_pin(&request.card_pin)?;
    verify_pin(state, account_id, &request.pin).await?;
    let card = get_physical_card(state, account_id, request.card_id).await?;
    if card.issued_last4.as_deref() != Some(request.last4.trim()) {
        let message = "Esses não são os 4 últimos números do seu cartão.";
        return Err(Problem::from_invalid_field("last4", message).into());
    }
    // Otherwise a repeat would change the card PIN without the notice that `change_card_pin` sends.
    if card.status.is_activated() {
        return Ok(card);
    }
    set_card_pin(&state.gateway, card.id, card_pin).await?;

    let mut work = UnitOfWork::begin(state).await?;
    let card = lock_own_card(&mut work, account_id, card.id).await?;
    require_not_cancelled(&card)?;
    if card.status.is_awaiting_activation() {
        update_status(&mut work, card.id, CardStatus::Active).await?;
        notify_driver(&mut work, build_activation_notification(&card)).await?;
    }
    let card = get_card(&mut work, card.id).await?;
    work.commit().await?;
    Ok(card)
}

pub async fn change_card_pin(
    state: &AppState,
    account_id: Uuid,
    request: &CardPinChange,
) -> Result<()> {
    let card_pin = parse_card_pin(&request.card_pin)?;
    verify_pin(state, account_id, &request.pin).await?;
    let card = get_physical_card(state, account_id, request.card_id).await?;
    require_activated(&card)?;
    set_card_pin(&state.gateway, card.id, card_pin).await?;

    let mut work = UnitOfWork::begin(state).await?;
    notify_driver(&mut work, build_pin_change_notification(&card)).await?;
    Ok(work.commit().await?)
}

/// Its transaction ends before the caller's gateway call starts.
async fn get_physical_card(state: &AppState, account_id: Uuid, card_id: Uuid) -> Result<Card> {
    let mut work = UnitOfWork::begin(state).await?;
    let card = lock_own_card(&mut work, account_id, card_id).await?;
    work.commit().await?;
    require_kind(&card, CardKind::Physical)?;
    require_not_cancelled(&card)?;
    Ok(card)
}

fn parse_card_pin(card_pin: &Secret) -> Result<&str> {
    let digits = card_pin.expose_secret();
    if !is_four_digits(digits) {
        return Err(
            Problem::from_invalid_field("cardPin", "A senha do cartão tem 4 números.").into()
        );
    }
    validate_digit_pattern(digits).or_invalid_field("cardPin")?;
    Ok(digits)
}
