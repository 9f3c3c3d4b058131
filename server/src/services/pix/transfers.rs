use uuid::Uuid;

use super::limits::require_within_limits;
use super::posting::{PixDetails, parse_message, post_credit};
use crate::db;
use crate::db::pix::lookup_buckets::add_tokens;
use crate::domain::cents::Cents;
use crate::domain::formats::end_to_end_id::{EndToEndId, Ispb};
use crate::domain::ledger::Direction;
use crate::domain::pix::lookup_bucket::LOOKUP_COST;
use crate::error::{OrNotFound, Problem, Refusal, Result, require_valid_amount};
use crate::gateway::payments::PaymentInstruction;
use crate::gateway::pix::PixInstruction;
use crate::schemas::pix::destination::{BankAccount, CodeTerms, Destination};
use crate::schemas::pix::transfers::PixTransferRequest;
use crate::schemas::transaction::Transaction;
use crate::services::ledger::{self, LockedAccount};
use crate::services::payments::idempotency::{IdempotentRequest, execute_idempotent_request};
use crate::services::payments::outbox::{enqueue_payment, submit_with_timeout};
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const LOOKUP_NOT_FOUND: Refusal =
    Refusal::new(404, "lookup_not_found", "Esta consulta venceu. Confira os dados de novo.");
const RECIPIENT_UNAVAILABLE: Refusal =
    Refusal::new(422, "recipient_unavailable", "A conta de destino não pode receber Pix agora.");

pub async fn send_transfer(
    state: &AppState,
    request: &IdempotentRequest,
    body: PixTransferRequest,
) -> Result<Transaction> {
    require_valid_amount("amountCents", body.amount_cents)?;
    let message = parse_message(body.message.as_deref())?;
    let (account_id, ispb) = (request.account_id, state.config.institution_ispb.clone());
    let response = execute_idempotent_request(state, request, |work| {
        Box::pin(post_transfer(work, ispb, account_id, body.lookup_id, body.amount_cents, message))
    })
    .await?;
    submit_debit(state, account_id, response.get_resource_id()?).await
}

/// Sends a committed debit to the gateway if it is pending, and returns its current state.
pub(super) async fn submit_debit(
    state: &AppState,
    account_id: Uuid,
    transaction_id: Uuid,
) -> Result<Transaction> {
    submit_with_timeout(state, transaction_id).await;
    let mut connection = state.pool.acquire().await?;
    db::transactions::find_transaction(&mut connection, account_id, transaction_id)
        .await?
        .or_not_found("transaction")
}

/// Locks the payer, who must be active, and the recipient if that is a Trecho account.
pub(super) async fn lock_parties(
    work: &mut UnitOfWork,
    payer_id: Uuid,
    recipient_id: Option<Uuid>,
) -> Result<(LockedAccount, Option<LockedAccount>)> {
    let (payer, recipient) = match recipient_id {
        Some(recipient_id) => {
            let (payer, recipient) =
                ledger::lock_account_pair(work, payer_id, recipient_id).await?;
            (payer, Some(recipient))
        }
        None => (ledger::lock_account(work, payer_id).await?, None),
    };
    ledger::require_active(&payer)?;
    Ok((payer, recipient))
}

async fn post_transfer(
    work: &mut UnitOfWork,
    ispb: Ispb,
    account_id: Uuid,
    lookup_id: Uuid,
    amount: Cents,
    message: String,
) -> Result<Transaction> {
    let (destination, end_to_end_id) = claim_lookup(work, &ispb, account_id, lookup_id).await?;
    require_code_amount(&destination.code, amount)?;
    let source = db::pix::holders::get_holder(work, account_id).await?.to_bank_account(&ispb);
    let (mut payer, recipient) =
        lock_parties(work, account_id, destination.internal_account_id).await?;
    ledger::require_funds(&payer, amount)?;
    require_within_limits(work, &payer, &destination.recipient, amount).await?;

    let details = PixDetails { end_to_end_id, amount, message };
    let debit = details.build_transfer(Direction::Out, (&destination.recipient).into());
    let debit = match recipient {
        Some(mut recipient) if recipient.is_active() => {
            let credit = details.build_transfer(Direction::In, (&source).into());
            post_credit(work, &mut recipient, credit).await?;
            ledger::post_transaction(work, &mut payer, debit).await?
        }
        Some(_) => {
            return Err(RECIPIENT_UNAVAILABLE.with_detail("the recipient is not active").into());
        }
        None => {
            let instruction = build_instruction(details, source, &destination);
            enqueue_payment(work, &mut payer, debit, instruction).await?
        }
    };
    db::pix::transfers::insert_transfer(work, &debit, &destination).await?;
    Ok(debit)
}

/// Returns the lookup's destination and the payment's `endToEndId`. The first payment reuses the id
/// that the directory saw, and gets the lookup's token back.
async fn claim_lookup(
    work: &mut UnitOfWork,
    ispb: &Ispb,
    account_id: Uuid,
    lookup_id: Uuid,
) -> Result<(Destination, String)> {
    let current_time = work.current_time;
    let lookup = db::pix::lookups::claim_lookup(work, account_id, lookup_id, current_time)
        .await?
        .ok_or_else(|| {
        LOOKUP_NOT_FOUND.with_detail(format!("lookup {lookup_id} has expired or does not exist"))
    })?;
    let destination = lookup.destination.0;
    let Some(end_to_end_id) = lookup.end_to_end_id else {
        let new_id = EndToEndId::generate_for_payment(ispb, current_time);
        return Ok((destination, new_id.as_str().to_owned()));
    };
    if let Some(key) = &destination.key {
        add_tokens(work, account_id, key.key_type.into(), LOOKUP_COST).await?;
    }
    Ok((destination, end_to_end_id))
}

fn require_code_amount(code: &CodeTerms, amount: Cents) -> Result<()> {
    match code.amount_cents {
        Some(fixed_amount) if code.is_amount_fixed && amount != fixed_amount => {
            let title = format!("Este código só aceita o valor de {}.", fixed_amount.format_brl());
            Err(Problem::from_invalid_field("amountCents", title).into())
        }
        _ => Ok(()),
    }
}

fn build_instruction(
    details: PixDetails,
    payer: BankAccount,
    destination: &Destination,
) -> PaymentInstruction {
    PaymentInstruction::Pix(Box::new(PixInstruction {
        end_to_end_id: details.end_to_end_id,
        payer,
        recipient: destination.recipient.clone(),
        key: destination.key.as_ref().map(|key| key.value.clone()),
        txid: destination.code.txid.clone(),
        message: details.message,
    }))
}
