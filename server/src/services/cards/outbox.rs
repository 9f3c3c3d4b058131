//! Sends issuances and cancellations to the processor: commit first, then call. The card's row is
//! the outbox, and the gateway deduplicates by the card's id.

use std::time::Duration;

use anyhow::anyhow;
use futures_util::future::join_all;
use jiff::SignedDuration;
use uuid::Uuid;

use super::get_card;
use crate::db::accounts::drivers::get_driver;
use crate::db::cards::{lifecycle, outbox};
use crate::domain::cards::{CardStatus, is_four_digits};
use crate::error::Result;
use crate::gateway::cards::{self as gateway, CardOrder, IssuedCard};
use crate::schemas::cards::overview::Card;
use crate::services::background::spawn_and_wait;
use crate::services::ledger;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const ISSUANCE_TIMEOUT: Duration = Duration::from_secs(3);
pub(super) const RETRY_DELAY: SignedDuration = SignedDuration::from_secs(30);

/// Sends the account's unissued cards to the processor, and waits up to `ISSUANCE_TIMEOUT`.
pub async fn issue_cards_with_timeout(state: &AppState, account_id: Uuid) {
    let task_state = state.clone();
    let task = async move { issue_requested_cards(&task_state, account_id).await };
    spawn_and_wait(state, ISSUANCE_TIMEOUT, format!("card issuance for {account_id}"), task).await;
}

pub async fn sync_due_cards(state: &AppState) -> Result<usize> {
    let current_time = state.clock.now();
    let retry_at = current_time + RETRY_DELAY;
    let card_ids =
        outbox::claim_due_cards(&mut *state.pool.acquire().await?, current_time, retry_at).await?;
    let results = join_all(card_ids.iter().map(|card_id| sync_card(state, *card_id))).await;
    for (card_id, result) in card_ids.iter().zip(results) {
        if let Err(error) = result {
            tracing::warn!(%card_id, "card synchronisation failed: {error:#}");
        }
    }
    Ok(card_ids.len())
}

async fn issue_requested_cards(state: &AppState, account_id: Uuid) -> Result<()> {
    let cards =
        lifecycle::list_current_cards(&mut *state.pool.acquire().await?, account_id).await?;
    for card in cards {
        if card.issued_last4.is_none() {
            issue_card(state, card).await?;
        }
    }
    Ok(())
}

async fn sync_card(state: &AppState, card_id: Uuid) -> Result<()> {
    let card = get_card(&mut *state.pool.acquire().await?, card_id).await?;
    if card.status != CardStatus::Cancelled {
        return issue_card(state, card).await;
    }
    gateway::cancel_card(&state.gateway, card_id).await?;
    Ok(outbox::finish_cancellation(&mut *state.pool.acquire().await?, card_id).await?)
}

async fn issue_card(state: &AppState, card: Card) -> Result<()> {
    let driver = get_driver(&mut *state.pool.acquire().await?, card.account_id).await?;
    let order = CardOrder {
        kind: card.kind,
        holder_name: card.holder_name,
        cpf: driver.cpf,
        delivery_address: card.delivery_address.map(|address| address.0),
    };
    let IssuedCard { last4 } = gateway::issue_card(&state.gateway, card.id, &order).await?;
    // PostgreSQL logs a row that fails a check, so a whole card number must not reach it.
    if !is_four_digits(&last4) {
        return Err(anyhow!("last4 has {} bytes, expected 4 digits", last4.len()).into());
    }
    let mut work = UnitOfWork::begin(state).await?;
    ledger::lock_account(&mut work, card.account_id).await?;
    outbox::finish_issuance(&mut work, card.id, &last4).await?;
    Ok(work.commit().await?)
}
