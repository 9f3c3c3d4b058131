//! Freezing and card details. Authorisations are decided from our database, so a freeze needs no
//! gateway call.

use uuid::Uuid;

use super::{get_own_card, lock_own_card, require_activated, require_kind};
use crate::db::cards::lifecycle;
use crate::domain::cards::{CardKind, CardStatus};
use crate::error::Result;
use crate::gateway::cards::fetch_card_details;
use crate::schemas::cards::overview::{Card, CardDetails};
use crate::schemas::cards::requests::CardReferenceWithPin;
use crate::services::ledger::{self, LockedAccount};
use crate::services::pins::verify_pin;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

/// It only restricts, so it needs no PIN and works on a blocked account.
pub async fn freeze_card(state: &AppState, account_id: Uuid, card_id: Uuid) -> Result<Card> {
    let mut work = UnitOfWork::begin(state).await?;
    let account = ledger::lock_account(&mut work, account_id).await?;
    let card = get_own_card(&mut work, &account, card_id).await?;
    commit_status(work, card, CardStatus::Frozen).await
}

pub async fn unfreeze_card(
    state: &AppState,
    account_id: Uuid,
    request: &CardReferenceWithPin,
) -> Result<Card> {
    verify_pin(state, account_id, &request.pin).await?;

    let mut work = UnitOfWork::begin(state).await?;
    let card = lock_own_card(&mut work, account_id, request.card_id).await?;
    commit_status(work, card, CardStatus::Active).await
}

pub async fn freeze_all_cards(work: &mut UnitOfWork, account: &LockedAccount) -> Result<()> {
    Ok(lifecycle::freeze_active_cards(work, account.id).await?)
}

pub async fn reveal_card_details(
    state: &AppState,
    account_id: Uuid,
    request: &CardReferenceWithPin,
) -> Result<CardDetails> {
    verify_pin(state, account_id, &request.pin).await?;

    let mut work = UnitOfWork::begin(state).await?;
    let card = lock_own_card(&mut work, account_id, request.card_id).await?;
    work.commit().await?;
    require_kind(&card, CardKind::Virtual)?;
    require_activated(&card)?;
    fetch_card_details(&state.gateway, card.id).await
}

async fn commit_status(mut work: UnitOfWork, card: Card, status: CardStatus) -> Result<Card> {
    require_activated(&card)?;
    lifecycle::update_status(&mut work, card.id, status).await?;
    work.commit().await?;
    Ok(Card { status, ..card })
}
