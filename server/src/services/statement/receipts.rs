use sqlx::PgConnection;
use uuid::Uuid;

use super::receipt_token::ReceiptToken;
use crate::db::bills::records::list_bills_by_transaction;
use crate::db::cards::receipts::list_card_details;
use crate::db::pix::refunds::sum_refunds;
use crate::db::statement::fuel_details::list_fuel_details;
use crate::db::statement::receipts;
use crate::domain::account::INSTITUTION_NAME;
use crate::domain::ledger::{Direction, TransactionType};
use crate::error::Result;
use crate::schemas::statement::receipt::Receipt;
use crate::schemas::transaction::{Counterparty, Transaction};
use crate::services::pix::refunds::calculate_refundable_amount;
use crate::state::AppState;

pub async fn load_receipt(
    state: &AppState,
    connection: &mut PgConnection,
    transaction: Transaction,
) -> Result<Receipt> {
    let account_id = transaction.account_id;
    Ok(load_receipts(state, connection, account_id, vec![transaction]).await?.remove(0))
}

/// Adds the receipt details to `transactions` of one account, in one query for each kind of detail.
pub async fn load_receipts(
    state: &AppState,
    connection: &mut PgConnection,
    account_id: Uuid,
    transactions: Vec<Transaction>,
) -> Result<Vec<Receipt>> {
    let ids: Vec<Uuid> = transactions.iter().map(|transaction| transaction.id).collect();
    let holder = receipts::get_account_holder(connection, account_id).await?;
    let refund_totals = sum_refunds(connection, &ids).await?;
    let mut failure_reasons = receipts::list_failure_reasons(connection, &ids).await?;
    let mut bills = list_bills_by_transaction(connection, &ids).await?;
    let mut card_details = list_card_details(connection, &ids).await?;
    let mut fuel_details = list_fuel_details(connection, &ids).await?;

    let driver = Counterparty {
        name: holder.name,
        institution: INSTITUTION_NAME.to_owned(),
        doc_masked: holder.cpf.format_masked(),
    };
    let public_url = state.config.public_url.as_str().trim_end_matches('/');
    let build_receipt = |transaction: Transaction| {
        let token = ReceiptToken::new(&state.keyed_hasher, transaction.id);
        let (payer, payee) = match transaction.direction {
            Direction::In => (transaction.counterparty.clone(), driver.clone()),
            Direction::Out => (driver.clone(), transaction.counterparty.clone()),
        };
        let is_pix = matches!(
            transaction.transaction_type,
            TransactionType::PixIn | TransactionType::PixOut
        );
        let refunded_cents =
            is_pix.then(|| refund_totals.get(&transaction.id).copied().unwrap_or_default());
        Receipt {
            payer,
            payee,
            refunded_cents,
            refundable_cents: refunded_cents.map(|refunded| {
                calculate_refundable_amount(&transaction, refunded, state.clock.now())
            }),
            failure_reason: failure_reasons.remove(&transaction.id),
            bill: bills.remove(&transaction.id),
            card: card_details.remove(&transaction.id),
            fuel: fuel_details.remove(&transaction.id),
            verification_code: token.to_verification_code(),
            verification_url: format!("{public_url}/r/{}", token.to_path_segment()),
            transaction,
        }
    };
    Ok(transactions.into_iter().map(build_receipt).collect())
}
