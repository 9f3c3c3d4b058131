use sqlx::PgConnection;
use uuid::Uuid;

use super::receipt_token::ReceiptToken;
use crate::db::statement::receipts;
use crate::domain::account::INSTITUTION_NAME;
use crate::domain::ledger::Direction;
use crate::error::Result;
use crate::schemas::statement::receipt::Receipt;
use crate::schemas::transaction::{Counterparty, Transaction};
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
    let mut failure_reasons = receipts::list_failure_reasons(connection, &ids).await?;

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
        Receipt {
            payer,
            payee,
            failure_reason: failure_reasons.remove(&transaction.id),
            verification_code: token.to_verification_code(),
            verification_url: format!("{public_url}/r/{}", token.to_path_segment()),
            transaction,
        }
    };
    Ok(transactions.into_iter().map(build_receipt).collect())
}
