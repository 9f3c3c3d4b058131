//! Cards. A card and its authorisations change only under their account's lock.

pub mod activation;
pub mod authorisation;
pub mod clearing;
pub mod controls;
pub mod holds;
pub mod issuance;
mod notices;
pub mod outbox;
pub mod shipping;

use sqlx::PgConnection;
use uuid::Uuid;

use super::ledger::{self, LockedAccount};
use super::unit_of_work::UnitOfWork;
use crate::db::cards::lifecycle::find_card;
use crate::domain::cards::{CardKind, CardStatus};
use crate::error::{OrNotFound, Refusal, Result};
use crate::schemas::cards::overview::Card;

const INVALID_CARD_STATUS: Refusal =
    Refusal::new(409, "invalid_card_status", "Este cartão ainda não foi ativado.");
const INVALID_CARD_KIND: Refusal =
    Refusal::new(409, "invalid_card_kind", "Esta opção não existe para este cartão.");

async fn get_card(connection: &mut PgConnection, card_id: Uuid) -> Result<Card> {
    find_card(connection, card_id).await?.or_not_found("card")
}

/// Locks the account that owns `card_id`.
async fn lock_card_account(work: &mut UnitOfWork, card_id: Uuid) -> Result<LockedAccount> {
    let account_id = get_card(work, card_id).await?.account_id;
    ledger::lock_account(work, account_id).await
}

async fn get_own_card(
    work: &mut UnitOfWork,
    account: &LockedAccount,
    card_id: Uuid,
) -> Result<Card> {
    find_card(work, card_id)
        .await?
        .filter(|card| card.account_id == account.id)
        .or_not_found("card")
}

/// Locks the account, which must be active, and returns its card.
async fn lock_own_card(work: &mut UnitOfWork, account_id: Uuid, card_id: Uuid) -> Result<Card> {
    let account = ledger::lock_account(work, account_id).await?;
    let card = get_own_card(work, &account, card_id).await?;
    ledger::require_active(&account)?;
    Ok(card)
}

fn require_kind(card: &Card, expected_kind: CardKind) -> Result<()> {
    if card.kind == expected_kind {
        return Ok(());
    }
    let detail = format!("card kind is {:?}, expected {expected_kind:?}", card.kind);
    Err(INVALID_CARD_KIND.with_detail(detail).into())
}

fn require_not_cancelled(card: &Card) -> Result<()> {
    if card.status != CardStatus::Cancelled {
        return Ok(());
    }
    let problem = INVALID_CARD_STATUS.with_detail("card status is Cancelled");
    Err(problem.with_title("Este cartão foi cancelado.").into())
}

fn require_activated(card: &Card) -> Result<()> {
    require_not_cancelled(card)?;
    if card.status.is_activated() {
        return Ok(());
    }
    let detail = format!("card status is {:?}, expected Active or Frozen", card.status);
    Err(INVALID_CARD_STATUS.with_detail(detail).into())
}
