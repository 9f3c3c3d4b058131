//! Refunds that a driver sends. Those that she receives from other banks are in `incoming`.

use jiff::Timestamp;
use uuid::Uuid;

use super::posting::{PixDetails, parse_message, post_credit};
use super::transfers::{lock_parties, submit_debit};
use crate::db;
use crate::domain::cents::Cents;
use crate::domain::formats::end_to_end_id::EndToEndId;
use crate::domain::ledger::{Direction, TransactionType};
use crate::domain::pix::refund::is_in_refund_window;
use crate::error::{OrNotFound, Refusal, Result, require_valid_amount};
use crate::gateway::payments::PaymentInstruction;
use crate::gateway::pix::PixRefundInstruction;
use crate::schemas::pix::transfers::PixRefundRequest;
use crate::schemas::transaction::Transaction;
use crate::services::ledger;
use crate::services::payments::idempotency::{IdempotentRequest, execute_idempotent_request};
use crate::services::payments::outbox::enqueue_payment;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const NOT_REFUNDABLE: Refusal =
    Refusal::new(422, "not_refundable", "Só dá para devolver um Pix que você recebeu.");
const REFUND_WINDOW_CLOSED: Refusal = Refusal::new(
    422,
    "refund_window_closed",
    "O prazo de 90 dias para devolver este Pix terminou.",
);
const AMOUNT_EXCEEDS_REFUNDABLE: Refusal = Refusal::new(
    422,
    "amount_exceeds_refundable",
    "O valor passa do que falta devolver deste Pix.",
);

pub async fn send_refund(
    state: &AppState,
    request: &IdempotentRequest,
    body: PixRefundRequest,
) -> Result<Transaction> {
    require_valid_amount("amountCents", body.amount_cents)?;
    let id = EndToEndId::generate_for_refund(&state.config.institution_ispb, state.clock.now());
    let details = PixDetails {
        end_to_end_id: id.as_str().to_owned(),
        amount: body.amount_cents,
        message: parse_message(body.message.as_deref())?,
    };
    let response = execute_idempotent_request(state, request, |work| {
        Box::pin(post_refund(work, request.account_id, body.transaction_id, details))
    })
    .await?;
    submit_debit(state, request.account_id, response.get_resource_id()?).await
}

/// Returns how much of `transaction` the driver can still refund, after refunds of `refunded`.
pub fn calculate_refundable_amount(
    transaction: &Transaction,
    refunded: Cents,
    current_time: Timestamp,
) -> Cents {
    require_refundable(transaction, current_time)
        .map_or(Cents::ZERO, |_| transaction.amount_cents - refunded)
}

async fn post_refund(
    work: &mut UnitOfWork,
    account_id: Uuid,
    transaction_id: Uuid,
    details: PixDetails,
) -> Result<Transaction> {
    let received = db::transactions::find_transaction(work, account_id, transaction_id)
        .await?
        .or_not_found("transaction")?;
    let original_id = require_refundable(&received, work.current_time)?;
    let sent = db::pix::refunds::find_sent_pix(work, original_id).await?;
    let (mut payer, recipient) =
        lock_parties(work, account_id, sent.as_ref().map(|sent| sent.account_id)).await?;
    let refundable = db::pix::refunds::get_unrefunded_amount(work, &received).await?;
    if details.amount > refundable {
        let detail =
            format!("amount_cents {} exceeds refundable_cents {refundable}", details.amount);
        let problem = AMOUNT_EXCEEDS_REFUNDABLE.with_detail(detail);
        return Err(problem.with_extension("refundableCents", refundable).into());
    }

    let debit = details.build_refund(Direction::Out, &received);
    if let Some((mut recipient, sent)) = recipient.zip(sent) {
        post_credit(work, &mut recipient, details.build_refund(Direction::In, &sent)).await?;
        return ledger::post_transaction(work, &mut payer, debit).await;
    }
    let instruction = PixRefundInstruction {
        end_to_end_id: details.end_to_end_id,
        original_end_to_end_id: original_id.to_owned(),
        message: details.message,
    };
    enqueue_payment(work, &mut payer, debit, PaymentInstruction::PixRefund(instruction)).await
}

/// Returns the `endToEndId` of `transaction` if it is a PIX received within the refund window.
fn require_refundable(transaction: &Transaction, current_time: Timestamp) -> Result<&str> {
    let Transaction { transaction_type, end_to_end_id, created_at, .. } = transaction;
    let (TransactionType::PixIn, Some(end_to_end_id)) = (transaction_type, end_to_end_id) else {
        return Err(NOT_REFUNDABLE.with_detail(format!("type is {transaction_type:?}")).into());
    };
    let received_at = created_at.to_jiff();
    if !is_in_refund_window(received_at, current_time) {
        return Err(REFUND_WINDOW_CLOSED.with_detail(format!("received at {received_at}")).into());
    }
    Ok(end_to_end_id)
}
