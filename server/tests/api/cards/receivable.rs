use serde_json::json;
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::driver::{PIN, TestDriver};

/// Returns a driver who had 10,000 and was charged 12,500.
async fn create_debtor(app: &TestApp) -> TestDriver {
    let (driver, card_id) = app.create_cardholder(10_000).await;
    let purchase = app.build_purchase(card_id);
    purchase.send_authorisation(10_000).await;
    purchase.send_capture(12_500).await;
    driver
}

#[sqlx::test]
async fn capture_above_balance_becomes_receivable(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;

    let account = create_debtor(&app).await.get_account().await;

    assert_eq!((account.balance_cents.0, account.receivable_cents.0), (0, 2_500));
    assert!(app.list_ledger_violations().await.is_empty());
}

#[sqlx::test]
async fn receivable_opens_ticket(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    create_debtor(&app).await;

    let tickets = app.create_analyst().await.get("/staff/tickets").await.assert_success();

    assert_eq!(tickets["items"][0]["kind"], "card_shortfall");
}

#[sqlx::test]
async fn later_credit_repays_receivable_first(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let driver = create_debtor(&app).await;

    app.credit_driver(&driver, 4_000).await;

    let account = driver.get_account().await;
    assert_eq!((account.balance_cents.0, account.receivable_cents.0), (1_500, 0));
}

#[sqlx::test]
async fn receivable_blocks_closure(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let driver = create_debtor(&app).await;

    let response = driver.post("/account/closure", json!({ "pin": PIN })).await;

    response.assert_problem(409, "closure_blocked");
    assert_eq!(response.body["blockers"], json!([{ "kind": "receivable", "amountCents": 2_500 }]));
}

#[sqlx::test]
async fn capture_leaves_other_holds_funded(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(10_000).await;
    app.build_purchase(card_id).send_authorisation(7_000).await;

    app.build_purchase(card_id).send_capture(5_000).await;

    assert_eq!(driver.get_balance_and_held().await, (7_000, 7_000));
    assert_eq!(driver.get_account().await.receivable_cents.0, 2_000);
}
