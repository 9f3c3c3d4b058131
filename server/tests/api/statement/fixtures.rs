use serde_json::{Value, json};
use trecho_server::db;
use trecho_server::domain::cents::Cents;
use trecho_server::domain::ledger::{Direction, SystemAccount, TransactionStatus, TransactionType};
use trecho_server::schemas::payments::{PaymentResult, PaymentStatus};
use trecho_server::schemas::statement::page::StatementPage;
use trecho_server::schemas::transaction::{Counterparty, Transaction};
use trecho_server::services::ledger::{self, NewTransaction};
use trecho_server::services::payments::result::apply_payment_result;

use crate::support::app::TestApp;
use crate::support::driver::TestDriver;

pub fn build_pix_out(payee_name: &str, amount_cents: i64) -> NewTransaction {
    let amount = Cents(amount_cents);
    NewTransaction {
        counterparty: Counterparty::from_name(payee_name),
        ..NewTransaction::new(TransactionType::PixOut, Direction::Out, amount, SystemAccount::PIX)
    }
}

pub fn build_credit(transaction_type: TransactionType, amount_cents: i64) -> NewTransaction {
    NewTransaction::new(transaction_type, Direction::In, Cents(amount_cents), SystemAccount::PIX)
}

pub async fn post_transaction(
    app: &TestApp,
    driver: &TestDriver,
    transaction: NewTransaction,
) -> Transaction {
    app.change_account(driver, async |work, account| {
        ledger::post_transaction(work, account, transaction).await
    })
    .await
}

pub async fn post_pending_pix(
    app: &TestApp,
    driver: &TestDriver,
    amount_cents: i64,
) -> Transaction {
    let pix = NewTransaction {
        status: TransactionStatus::Pending,
        ..build_pix_out("Borracharia 163", amount_cents)
    };
    app.change_account(driver, async |work, account| {
        let debit = ledger::post_transaction(work, account, pix).await?;
        let next_attempt_at = work.current_time;
        db::outgoing_payments::insert_payment(work, &debit, json!({}), next_attempt_at).await?;
        Ok(debit)
    })
    .await
}

pub async fn reject_payment(app: &TestApp, debit: &Transaction, reason: &str) {
    let result = PaymentResult { status: PaymentStatus::Rejected, reason: Some(reason.to_owned()) };
    apply_payment_result(&app.state, debit.id, result).await.unwrap();
}

pub async fn get_page(driver: &TestDriver, query_string: &str) -> StatementPage {
    driver.get(&format!("/transactions?{query_string}")).await.parse_body()
}

pub async fn list_amounts(driver: &TestDriver, query_string: &str) -> Vec<i64> {
    get_page(driver, query_string).await.items.iter().map(|item| item.amount_cents.0).collect()
}

pub async fn get_receipt(driver: &TestDriver, transaction: &Transaction) -> Value {
    driver.get(&format!("/transactions/{}", transaction.id)).await.assert_success()
}
