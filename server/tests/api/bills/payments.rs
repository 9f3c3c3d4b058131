use serde_json::json;
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::bills::{BILL_BARCODE, BILL_LINE};
use crate::support::driver::{INCORRECT_PIN, PIN};

#[sqlx::test]
async fn payment_debits_the_total(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver_with_balance(200_000).await;

    let bill = driver.pay_bill().await.assert_success();

    assert_eq!(bill["status"], "paid");
    assert_eq!(driver.get_account().await.balance_cents.0, 51_250);
    assert!(app.list_ledger_violations().await.is_empty());
}

#[sqlx::test]
async fn gateway_receives_barcode_and_payer(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver_with_balance(200_000).await;

    driver.pay_bill().await.assert_success();

    let instruction = &app.list_gateway_requests("/payments").await[0]["instruction"];
    assert_eq!(instruction["barcode"], BILL_BARCODE);
    assert_eq!(instruction["payerCpf"], driver.cpf);
}

#[sqlx::test]
async fn receipt_of_overdue_bill_has_fine_and_interest(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    app.mock_boleto(json!({ "fineCents": 2_975, "interestCents": 149, "totalCents": 151_874 }))
        .await;
    let driver = app.create_driver_with_balance(200_000).await;
    let bill = driver.pay_bill().await.assert_success();

    let path = format!("/transactions/{}", bill["transactionId"].as_str().unwrap());
    let receipt = driver.get(&path).await.assert_success();

    assert_eq!(receipt["amountCents"], 151_874);
    assert_eq!(receipt["bill"]["fineCents"], 2_975);
    assert_eq!(receipt["bill"]["interestCents"], 149);
    assert_eq!(receipt["bill"]["digitableLine"], BILL_LINE);
}

#[sqlx::test]
async fn insufficient_funds_create_no_bill(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver_with_balance(148_749).await;

    driver.pay_bill().await.assert_problem(422, "insufficient_funds");

    assert_eq!(driver.get("/bills").await.body["items"], json!([]));
}

#[sqlx::test]
async fn payment_requires_the_pin(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver_with_balance(200_000).await;

    let response = driver.pay_bill_with(json!({ "pin": INCORRECT_PIN })).await;

    response.assert_problem(422, "incorrect_pin");
}

#[sqlx::test]
async fn rejection_fails_the_bill_and_returns_the_money(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    app.mock_payment_status("rejected").await;
    let driver = app.create_driver_with_balance(200_000).await;

    let bill = driver.pay_bill().await.assert_success();

    driver.assert_bill_outcome(&bill, "failed", 200_000).await;
}

#[sqlx::test]
async fn webhook_completes_pending_bill(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    app.mock_payment_status("pending").await;
    let driver = app.create_driver_with_balance(200_000).await;
    let bill = driver.pay_bill().await.assert_success();
    assert_eq!(bill["status"], "pending");

    let event = json!({ "paymentId": bill["transactionId"], "status": "completed" });
    app.send_webhook("/webhooks/payments", event).await.assert_success();

    driver.assert_bill_outcome(&bill, "paid", 51_250).await;
}

#[sqlx::test]
async fn fixed_amount_cannot_be_changed(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver_with_balance(200_000).await;

    let response = driver.pay_bill_with(json!({ "amountCents": 148_749 })).await;

    assert_eq!(response.body["title"], "Esta conta só aceita o valor de R$ 1.487,50.");
}

#[sqlx::test]
async fn open_amount_bill_is_paid_again_at_each_bound(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    app.mock_open_amount_boleto(5_000, 90_000).await;
    let driver = app.create_driver_with_balance(200_000).await;

    for amount_cents in [5_000, 90_000] {
        driver.pay_bill_with(json!({ "amountCents": amount_cents })).await.assert_success();
    }

    assert_eq!(driver.get_account().await.balance_cents.0, 105_000);
}

#[sqlx::test]
async fn open_amount_outside_bounds_is_refused(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    app.mock_open_amount_boleto(5_000, 90_000).await;
    let driver = app.create_driver_with_balance(200_000).await;

    for amount_cents in [None, Some(i64::MIN), Some(4_999), Some(90_001), Some(i64::MAX)] {
        let response = driver.pay_bill_with(json!({ "amountCents": amount_cents })).await;
        response.assert_problem(422, "validation_failed");
    }
}

#[sqlx::test]
async fn data_export_includes_bills(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver_with_balance(200_000).await;
    let bill = driver.pay_bill().await.assert_success();

    let export = driver.post("/profile/export", json!({ "pin": PIN })).await.assert_success();

    assert_eq!(export["bills"], json!([bill]));
}
