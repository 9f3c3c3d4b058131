use serde_json::json;
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::bills::{BILL_BARCODE, BILL_LINE, build_bill_payment};

#[sqlx::test]
async fn bill_paid_by_line_is_refused_by_barcode(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver_with_balance(400_000).await;
    let earlier_lookup = driver.look_up_bill(BILL_BARCODE).await.assert_success();

    driver.pay_bill().await.assert_success();

    driver.look_up_bill(BILL_BARCODE).await.assert_problem(409, "bill_already_paid");
    let response = driver.post("/bills/pay", build_bill_payment(&earlier_lookup)).await;
    response.assert_problem(409, "bill_already_paid");
}

#[sqlx::test]
async fn two_drivers_paying_at_once_pay_once(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let first = app.create_driver_with_balance(200_000).await;
    let second = app.create_driver_with_balance(200_000).await;
    let first_lookup = first.look_up_bill(BILL_LINE).await.assert_success();
    let second_lookup = second.look_up_bill(BILL_BARCODE).await.assert_success();

    let mut responses: [_; 2] = tokio::join!(
        first.post("/bills/pay", build_bill_payment(&first_lookup)),
        second.post("/bills/pay", build_bill_payment(&second_lookup)),
    )
    .into();

    responses.sort_by_key(|response| response.status);
    responses[1].assert_problem(409, "bill_already_paid");
    let total = first.get_account().await.balance_cents + second.get_account().await.balance_cents;
    assert_eq!(total.0, 251_250);
    assert_eq!(app.list_gateway_requests("/payments").await.len(), 1);
}

#[sqlx::test]
async fn repeated_idempotency_key_returns_the_same_bill(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver_with_balance(400_000).await;
    let payment = build_bill_payment(&driver.look_up_bill(BILL_LINE).await.assert_success());
    let client = driver.with_idempotency_key("bill-1");
    let bill = client.post("/bills/pay", payment.clone()).await.assert_success();

    let replay = client.post("/bills/pay", payment).await.assert_success();

    assert_eq!(replay, bill);
    driver.assert_bill_outcome(&bill, "paid", 251_250).await;
}

#[sqlx::test]
async fn pending_bill_cannot_be_paid_again(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    app.mock_payment_status("pending").await;
    let driver = app.create_driver_with_balance(400_000).await;

    driver.pay_bill().await.assert_success();

    driver.look_up_bill(BILL_LINE).await.assert_problem(409, "bill_already_paid");
}

#[sqlx::test]
async fn rejected_bill_can_be_paid_again(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver_with_balance(200_000).await;
    app.mock_payment_status("rejected").await;
    driver.pay_bill().await.assert_success();
    app.mock_payment_status("completed").await;

    let bill = driver.pay_bill().await.assert_success();

    driver.assert_bill_outcome(&bill, "paid", 51_250).await;
}

#[sqlx::test]
async fn bill_cannot_be_scheduled_twice(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver().await;

    driver.schedule_bill("2027-01-12").await.assert_success();

    assert_eq!(driver.look_up_bill(BILL_BARCODE).await.body["scheduledFor"], "2027-01-12");
    driver.schedule_bill("2027-01-13").await.assert_problem(409, "bill_already_scheduled");
}

#[sqlx::test]
async fn payment_cancels_own_schedule(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver_with_balance(400_000).await;
    let schedule = driver.schedule_bill("2027-01-12").await.assert_success();

    driver.pay_bill().await.assert_success();

    driver.assert_bill_outcome(&schedule, "cancelled", 251_250).await;
}

#[sqlx::test]
async fn rejected_payment_keeps_own_schedule(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    app.mock_payment_status("rejected").await;
    let driver = app.create_driver_with_balance(400_000).await;
    let schedule = driver.schedule_bill("2027-01-12").await.assert_success();

    driver.pay_bill().await.assert_success();

    driver.assert_bill_outcome(&schedule, "scheduled", 400_000).await;
}

#[sqlx::test]
async fn open_amount_payment_keeps_own_schedule(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    app.mock_open_amount_boleto(5_000, 90_000).await;
    let driver = app.create_driver_with_balance(50_000).await;
    let fields = json!({ "amountCents": 30_000, "scheduledFor": "2027-01-12" });
    let schedule = driver.pay_bill_with(fields).await.assert_success();

    driver.pay_bill_with(json!({ "amountCents": 10_000 })).await.assert_success();

    driver.assert_bill_outcome(&schedule, "scheduled", 40_000).await;
}

#[sqlx::test]
async fn schedule_fails_after_another_driver_pays(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver_with_balance(200_000).await;
    let schedule = driver.schedule_bill("2027-01-12").await.assert_success();
    app.create_driver_with_balance(200_000).await.pay_bill().await.assert_success();

    app.run_jobs_at("2027-01-12T07:00-03:00").await;

    driver.assert_bill_outcome(&schedule, "failed", 200_000).await;
}
