//! Creates and cancels cards. Both take effect here at once, and reach the processor by the outbox.

use jiff::SignedDuration;
use uuid::Uuid;

use super::outbox::{RETRY_DELAY, issue_cards_with_timeout};
use super::{get_card, lock_own_card, require_not_cancelled};
use crate::db::accounts::drivers::get_driver;
use crate::db::cards::lifecycle::{self, NewCard};
use crate::domain::cards::{CardKind, format_holder_name};
use crate::error::{Problem, Refusal, Result};
use crate::schemas::accounts::address::Address;
use crate::schemas::cards::overview::Card;
use crate::schemas::cards::requests::CardReplacement;
use crate::services::ledger::{self, LockedAccount};
use crate::services::pins::verify_pin;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const LIMIT_WINDOW: SignedDuration = SignedDuration::from_hours(30 * 24);
const MAX_VIRTUAL_CARDS_PER_WINDOW: i64 = 20;
const MAX_PHYSICAL_CARDS_PER_WINDOW: i64 = 4;

const CARD_LIMIT_REACHED: Refusal = Refusal::new(
    422,
    "card_limit_reached",
    "Você já pediu muitos cartões nos últimos 30 dias. Se perdeu este, use o bloqueio temporário.",
);
const PHYSICAL_CARD_EXISTS: Refusal =
    Refusal::new(409, "physical_card_exists", "Você já pediu um cartão físico.");

/// After the commit, the caller runs `issue_cards_with_timeout`.
pub async fn create_virtual_card(work: &mut UnitOfWork, account: &LockedAccount) -> Result<Uuid> {
    create_card(work, account.id, None, None).await
}

pub async fn cancel_all_cards(work: &mut UnitOfWork, account: &LockedAccount) -> Result<()> {
    let current_time = work.current_time;
    Ok(lifecycle::cancel_cards(work, account.id, None, current_time).await?)
}

pub(super) async fn cancel_card(work: &mut UnitOfWork, card: &Card) -> Result<()> {
    let current_time = work.current_time;
    Ok(lifecycle::cancel_cards(work, card.account_id, Some(card.id), current_time).await?)
}

/// A retry with the same address returns the card that is on its way.
pub async fn request_physical_card(
    state: &AppState,
    account_id: Uuid,
    address: &Address,
) -> Result<Card> {
    let address = address.normalise("address.")?;
    let mut work = UnitOfWork::begin(state).await?;
    ledger::require_active(&ledger::lock_account(&mut work, account_id).await?)?;
    let cards = lifecycle::list_current_cards(&mut work, account_id).await?;
    if let Some(card) = cards.into_iter().find(|card| card.kind == CardKind::Physical) {
        if card.status.is_awaiting_activation()
            && card.delivery_address.as_deref() == Some(&address)
        {
            return Ok(card);
        }
        let detail = format!("physical card {} is not cancelled", card.id);
        return Err(PHYSICAL_CARD_EXISTS.with_detail(detail).into());
    }
    let card_id = create_card(&mut work, account_id, Some(address), None).await?;
    work.commit().await?;
    issue_and_get_card(state, account_id, card_id).await
}

/// Cancels the card and creates another of its kind. A retry returns the same replacement.
pub async fn replace_card(
    state: &AppState,
    account_id: Uuid,
    request: CardReplacement,
) -> Result<Card> {
    verify_pin(state, account_id, &request.pin).await?;

    let mut work = UnitOfWork::begin(state).await?;
    let card = lock_own_card(&mut work, account_id, request.card_id).await?;
    if let Some(replacement) = lifecycle::find_replacement(&mut work, card.id).await? {
        return Ok(replacement);
    }
    require_not_cancelled(&card)?;
    let address = match (card.kind, request.address) {
        (CardKind::Virtual, _) => None,
        (CardKind::Physical, Some(address)) => Some(address.normalise("address.")?),
        (CardKind::Physical, None) => {
            return Err(Problem::from_invalid_field("address", "Informe onde quer receber.").into());
        }
    };
    cancel_card(&mut work, &card).await?;
    let card_id = create_card(&mut work, account_id, address, Some(card.id)).await?;
    work.commit().await?;
    issue_and_get_card(state, account_id, card_id).await
}

/// Creates a physical card if it has a `delivery_address`, and a virtual one otherwise.
async fn create_card(
    work: &mut UnitOfWork,
    account_id: Uuid,
    delivery_address: Option<Address>,
    replaced_card_id: Option<Uuid>,
) -> Result<Uuid> {
    let (kind, max_card_count) = match delivery_address {
        Some(_) => (CardKind::Physical, MAX_PHYSICAL_CARDS_PER_WINDOW),
        None => (CardKind::Virtual, MAX_VIRTUAL_CARDS_PER_WINDOW),
    };
    let window_start = work.current_time - LIMIT_WINDOW;
    if lifecycle::count_cards_since(work, account_id, kind, window_start).await? >= max_card_count {
        let detail =
            format!("the account has {max_card_count} {kind:?} cards since {window_start}");
        return Err(CARD_LIMIT_REACHED.with_detail(detail).into());
    }
    let card = NewCard {
        account_id,
        kind,
        holder_name: format_holder_name(get_driver(work, account_id).await?.name.as_str()),
        delivery_address,
        replaced_card_id,
        next_sync_at: work.current_time + RETRY_DELAY,
        created_at: work.current_time,
    };
    Ok(lifecycle::insert_card(work, card).await?)
}

async fn issue_and_get_card(state: &AppState, account_id: Uuid, card_id: Uuid) -> Result<Card> {
    issue_cards_with_timeout(state, account_id).await;
    get_card(&mut *state.pool.acquire().await?, card_id).await
}
