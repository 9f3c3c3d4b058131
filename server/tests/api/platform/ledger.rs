use jiff::SignedDuration;
use sqlx::PgPool;
use trecho_server::domain::cents::Cents;
use trecho_server::services::ledger;
use uuid::Uuid;

use crate::support::app::TestApp;
use crate::support::driver::TestDriver;

async fn release_hold(app: &TestApp, driver: &TestDriver, hold_id: Uuid) {
    app.change_account(driver, async |work, account| {
        ledger::release_hold(work, account, hold_id).await
    })
    .await;
}

async fn assert_sql_refused(app: &TestApp, statement: &'static str, expected_text: &str) {
    let error = sqlx::query(statement).execute(&app.state.pool).await.unwrap_err();
    assert!(error.to_string().contains(expected_text), "{error}");
}

async fn list_invariants_broken_by(pool: PgPool, statement: &'static str) -> Vec<String> {
    let app = TestApp::new(pool).await;
    app.create_driver_with_balance(10_000).await;
    sqlx::query(statement).execute(&app.state.pool).await.unwrap();
    app.list_ledger_violations().await.into_iter().map(|violation| violation.invariant).collect()
}

#[sqlx::test]
async fn hold_reduces_available_balance_only(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver_with_balance(10_000).await;

    app.create_hold(&driver, 3_000).await;

    let account = driver.get_account().await;
    assert_eq!((account.balance_cents, account.available_cents), (Cents(10_000), Cents(7_000)));
}

#[sqlx::test]
async fn forced_debit_above_available_balance_becomes_receivable(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver_with_balance(10_000).await;

    app.force_debit(&driver, 12_500).await;

    let account = driver.get_account().await;
    assert_eq!((account.balance_cents, account.receivable_cents), (Cents(0), Cents(2_500)));
}

#[sqlx::test]
async fn credit_repays_receivable_first(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    app.force_debit(&driver, 2_500).await;

    app.credit_driver(&driver, 4_000).await;

    let account = driver.get_account().await;
    assert_eq!((account.balance_cents, account.receivable_cents), (Cents(1_500), Cents(0)));
    assert_eq!(app.list_ledger_violations().await, []);
}

#[sqlx::test]
async fn released_hold_repays_receivable(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver_with_balance(10_000).await;
    let hold_id = app.create_hold(&driver, 10_000).await;
    app.force_debit(&driver, 2_500).await;

    release_hold(&app, &driver, hold_id).await;

    assert_eq!(driver.get_account().await.available_cents, Cents(7_500));
}

#[sqlx::test]
async fn posting_time_never_precedes_previous_posting(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    let first_credit = app.credit_driver(&driver, 100).await;
    app.advance_clock(SignedDuration::from_secs(-2));

    let second_credit = app.credit_driver(&driver, 200).await;

    assert_eq!(second_credit.created_at, first_credit.created_at);
}

#[sqlx::test]
async fn database_refuses_changes_to_postings(pool: PgPool) {
    let app = TestApp::new(pool).await;

    assert_sql_refused(&app, "UPDATE postings SET amount_cents = 1", "append-only").await;
    assert_sql_refused(&app, "DELETE FROM postings", "append-only").await;
}

#[sqlx::test]
async fn database_refuses_held_amount_above_balance(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_driver_with_balance(100).await;

    assert_sql_refused(&app, "UPDATE accounts SET held_cents = 101", "balance_covers_holds").await;
}

#[sqlx::test]
async fn database_refuses_fee(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_driver_with_balance(100).await;

    assert_sql_refused(&app, "UPDATE transactions SET fee_cents = 1", "fee_cents").await;
}

#[sqlx::test]
async fn database_refuses_second_end_of_hold(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver_with_balance(100).await;
    release_hold(&app, &driver, app.create_hold(&driver, 100).await).await;

    assert_sql_refused(&app, "UPDATE holds SET status = 'captured'", "not allowed").await;
}

#[sqlx::test]
async fn ledger_check_finds_altered_balance(pool: PgPool) {
    let invariants =
        list_invariants_broken_by(pool, "UPDATE accounts SET balance_cents = 10001").await;

    assert_eq!(invariants, ["balance"]);
}

#[sqlx::test]
async fn ledger_check_finds_held_amount_without_hold(pool: PgPool) {
    let invariants = list_invariants_broken_by(pool, "UPDATE accounts SET held_cents = 1").await;

    assert_eq!(invariants, ["held"]);
}

#[sqlx::test]
async fn ledger_check_finds_failed_transaction_without_return(pool: PgPool) {
    let invariants =
        list_invariants_broken_by(pool, "UPDATE transactions SET status = 'failed'").await;

    assert_eq!(invariants, ["transaction_amount"]);
}
