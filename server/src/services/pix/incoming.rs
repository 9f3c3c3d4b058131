//! Money that other banks send. The first decision on each `endToEndId` is final.

use crate::db;
use crate::db::pix::incoming::EVENT_TYPE;
use crate::domain::formats::text::clean_single_line;
use crate::domain::ledger::{Direction, SystemAccount, TransactionType};
use crate::domain::pix::tax_id::mask_document;
use crate::error::{MALFORMED_REQUEST, Result, require_valid_amount};
use crate::schemas::notifications::{NewNotification, NotificationCategory, NotificationSubject};
use crate::schemas::pix::incoming::{IncomingPix, PixDecision, PixRefusalReason};
use crate::schemas::transaction::Counterparty;
use crate::services::ledger::{self, LockedAccount, NewTransaction};
use crate::services::notifications::notify_driver;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const MAX_EXTERNAL_ID_LENGTH: usize = 64;

/// Nearly every transfer is accepted, so the acceptance is stored with the lock and rolled back for
/// a refusal. An accepted transfer then takes three statements.
pub async fn receive_transfer(state: &AppState, transfer: IncomingPix) -> Result<PixDecision> {
    require_valid_id(&transfer.end_to_end_id)?;
    require_valid_amount("amountCents", transfer.amount_cents)?;

    let mut work = UnitOfWork::begin(state).await?;
    let current_time = work.current_time;
    let reason = match db::pix::incoming::claim_transfer(&mut work, &transfer, current_time).await?
    {
        Some(mut account) if account.is_active() => {
            post_credit(&mut work, &mut account, build_credit(transfer)).await?;
            work.commit().await?;
            return Ok(PixDecision::ACCEPTED);
        }
        Some(_) => PixRefusalReason::AccountNotActive,
        None => PixRefusalReason::AccountNotFound,
    };
    drop(work);
    refuse_unless_decided(state, &transfer.end_to_end_id, reason).await
}

/// Posts a received PIX or refund, and notifies the driver.
pub(super) async fn post_credit(
    work: &mut UnitOfWork,
    account: &mut LockedAccount,
    credit: NewTransaction,
) -> Result<()> {
    let credit = ledger::post_transaction(work, account, credit).await?;
    let (amount, name) = (credit.amount_cents.format_brl(), credit.counterparty.name);
    let (title, body) = match credit.transaction_type {
        TransactionType::Refund => ("Pix devolvido", format!("{name} devolveu {amount}.")),
        _ => ("Pix recebido", format!("Você recebeu {amount} de {name}.")),
    };
    let notification = NewNotification {
        account_id: account.id,
        category: NotificationCategory::Pix,
        subject_type: NotificationSubject::Transaction,
        subject_id: credit.id,
        title: title.to_owned(),
        body,
    };
    notify_driver(work, notification).await
}

fn build_credit(transfer: IncomingPix) -> NewTransaction {
    NewTransaction {
        counterparty: Counterparty {
            name: clean_single_line(&transfer.payer.name),
            institution: clean_single_line(&transfer.payer.institution),
            doc_masked: mask_document(&transfer.payer.document),
        },
        description: clean_single_line(&transfer.message.unwrap_or_default()),
        end_to_end_id: Some(transfer.end_to_end_id),
        ..NewTransaction::new(
            TransactionType::PixIn,
            Direction::In,
            transfer.amount_cents,
            SystemAccount::PIX,
        )
    }
}

/// Stores a refusal, or returns the decision that `external_id` already has.
async fn refuse_unless_decided(
    state: &AppState,
    external_id: &str,
    reason: PixRefusalReason,
) -> Result<PixDecision> {
    let refusal = PixDecision { accepted: false, reason: Some(reason) };
    let first_decision = db::webhook_decisions::claim_decision(
        &mut *state.pool.acquire().await?,
        EVENT_TYPE,
        external_id,
        &refusal,
        state.clock.now(),
    )
    .await?;
    Ok(first_decision.unwrap_or(refusal))
}

fn require_valid_id(end_to_end_id: &str) -> Result<()> {
    if (1..=MAX_EXTERNAL_ID_LENGTH).contains(&end_to_end_id.len()) {
        return Ok(());
    }
    let detail = format!("endToEndId must have 1 to {MAX_EXTERNAL_ID_LENGTH} bytes");
    Err(MALFORMED_REQUEST.with_detail(detail).into())
}
