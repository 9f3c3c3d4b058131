//! Money that other banks send. The first decision on each `endToEndId` is final.

use super::posting::{PixDetails, post_credit};
use crate::db;
use crate::db::pix::incoming::EVENT_TYPE;
use crate::db::webhook_decisions::claim_decision;
use crate::domain::cents::Cents;
use crate::domain::formats::tax_id::mask_document;
use crate::domain::formats::text::clean_single_line;
use crate::domain::ledger::{Direction, TransactionStatus};
use crate::error::{MALFORMED_REQUEST, Result, require_valid_amount};
use crate::schemas::payments::{PaymentResult, PaymentStatus};
use crate::schemas::pix::incoming::{
    IncomingPix, IncomingPixRefund, PixDecision, PixRefusalReason,
};
use crate::schemas::transaction::{Counterparty, Transaction};
use crate::services::ledger;
use crate::services::payments::result::apply_payment_result;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const MAX_EXTERNAL_ID_LENGTH: usize = 64;

/// Nearly every transfer is accepted, so the acceptance is stored with the lock and rolled back for
/// a refusal. An accepted transfer then takes three statements.
pub async fn receive_transfer(state: &AppState, transfer: IncomingPix) -> Result<PixDecision> {
    let details =
        parse_details(&transfer.end_to_end_id, transfer.amount_cents, transfer.message.as_deref())?;
    let payer = Counterparty {
        name: clean_single_line(&transfer.payer.name),
        institution: clean_single_line(&transfer.payer.institution),
        doc_masked: mask_document(&transfer.payer.document),
    };

    let mut work = UnitOfWork::begin(state).await?;
    let current_time = work.current_time;
    let account = db::pix::incoming::claim_transfer(&mut work, &transfer, current_time).await?;
    let reason = match account {
        Some(mut account) if account.is_active() => {
            let credit = details.build_transfer(Direction::In, payer);
            post_credit(&mut work, &mut account, credit).await?;
            work.commit().await?;
            return Ok(PixDecision::ACCEPTED);
        }
        Some(_) => PixRefusalReason::AccountNotActive,
        None => PixRefusalReason::AccountNotFound,
    };
    drop(work);
    refuse_unless_decided(state, &details, reason).await
}

/// A refund is the driver's own money, so an account of any status accepts it.
pub async fn receive_refund(state: &AppState, refund: IncomingPixRefund) -> Result<PixDecision> {
    let details =
        parse_details(&refund.end_to_end_id, refund.amount_cents, refund.message.as_deref())?;
    let Some(original) = complete_original(state, &refund.original_end_to_end_id).await? else {
        return refuse_unless_decided(state, &details, PixRefusalReason::OriginalNotFound).await;
    };

    let mut work = UnitOfWork::begin(state).await?;
    let current_time = work.current_time;
    let mut account = ledger::lock_account(&mut work, original.account_id).await?;
    let unrefunded = db::pix::refunds::get_unrefunded_amount(&mut work, &original).await?;
    let decision = if details.amount <= unrefunded {
        PixDecision::ACCEPTED
    } else {
        PixDecision::from_refusal(PixRefusalReason::AmountExceedsOriginal)
    };
    let id = &details.end_to_end_id;
    let first_decision = claim_decision(&mut work, EVENT_TYPE, id, &decision, current_time).await?;
    if first_decision.is_none() && decision.accepted {
        post_credit(&mut work, &mut account, details.build_refund(Direction::In, &original))
            .await?;
    }
    work.commit().await?;
    Ok(first_decision.unwrap_or(decision))
}

/// Returns the PIX to another bank with `end_to_end_id`, unless it failed. A refund can arrive
/// before the result of its PIX, and counts as a report that the PIX completed.
async fn complete_original(state: &AppState, end_to_end_id: &str) -> Result<Option<Transaction>> {
    let mut original = find_original(state, end_to_end_id).await?;
    if let Some(Transaction { id, status, .. }) = original
        && status != TransactionStatus::Completed
    {
        let result = PaymentResult { status: PaymentStatus::Completed, reason: None };
        apply_payment_result(state, id, result).await?;
        original = find_original(state, end_to_end_id).await?;
    }
    Ok(original.filter(|original| original.status == TransactionStatus::Completed))
}

async fn find_original(state: &AppState, end_to_end_id: &str) -> Result<Option<Transaction>> {
    Ok(db::pix::refunds::find_pix_to_other_bank(&mut *state.pool.acquire().await?, end_to_end_id)
        .await?)
}

/// Stores a refusal, or returns the decision that the id already has.
async fn refuse_unless_decided(
    state: &AppState,
    details: &PixDetails,
    reason: PixRefusalReason,
) -> Result<PixDecision> {
    let (id, refusal) = (&details.end_to_end_id, PixDecision::from_refusal(reason));
    let mut connection = state.pool.acquire().await?;
    let first_decision =
        claim_decision(&mut connection, EVENT_TYPE, id, &refusal, state.clock.now()).await?;
    Ok(first_decision.unwrap_or(refusal))
}

fn parse_details(end_to_end_id: &str, amount: Cents, message: Option<&str>) -> Result<PixDetails> {
    if !(1..=MAX_EXTERNAL_ID_LENGTH).contains(&end_to_end_id.len()) {
        let detail = format!("endToEndId must have 1 to {MAX_EXTERNAL_ID_LENGTH} bytes");
        return Err(MALFORMED_REQUEST.with_detail(detail).into());
    }
    require_valid_amount("amountCents", amount)?;
    let message = clean_single_line(message.unwrap_or_default());
    Ok(PixDetails { end_to_end_id: end_to_end_id.to_owned(), amount, message })
}
