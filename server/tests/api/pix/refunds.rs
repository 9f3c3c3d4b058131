use futures_util::future::join_all;
use jiff::SignedDuration;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::driver::TestDriver;
use crate::support::pix::{INCOMING_ID, PERSON_KEY};

/// Returns a driver with 60,000 centavos, and the id of the PIX that brought 10,000 of them.
async fn start_with_received_pix(pool: PgPool) -> (TestApp, TestDriver, Value) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver_with_balance(50_000).await;
    let credit_id = app.receive_pix(&driver, 10_000).await;
    (app, driver, credit_id)
}

#[sqlx::test]
async fn refund_cites_the_original_at_the_gateway(pool: PgPool) {
    let (app, driver, credit_id) = start_with_received_pix(pool).await;

    let refund = driver.refund_pix(&credit_id, 4_000).await.assert_success();

    let order = &app.list_gateway_requests("/payments").await[0];
    assert_eq!(order["instruction"]["originalEndToEndId"], INCOMING_ID);
    assert!(refund["endToEndId"].as_str().unwrap().starts_with("D99999001202701081300"));
    assert_eq!(driver.get_account().await.balance_cents.0, 56_000);
}

#[sqlx::test]
async fn partial_refunds_stop_at_the_original_amount(pool: PgPool) {
    let (_app, driver, credit_id) = start_with_received_pix(pool).await;
    driver.refund_pix(&credit_id, 4_000).await.assert_success();

    driver.refund_pix(&credit_id, 6_001).await.assert_problem(422, "amount_exceeds_refundable");
    driver.refund_pix(&credit_id, 6_000).await.assert_success();
}

#[sqlx::test]
async fn parallel_refunds_never_exceed_the_original(pool: PgPool) {
    let (_app, driver, credit_id) = start_with_received_pix(pool).await;

    join_all((0..6).map(|_| driver.refund_pix(&credit_id, 4_000))).await;

    assert_eq!(driver.get_account().await.balance_cents.0, 52_000);
}

#[sqlx::test]
async fn rejected_refund_can_be_sent_again(pool: PgPool) {
    let (app, driver, credit_id) = start_with_received_pix(pool).await;
    app.mock_payment_status("rejected").await;
    driver.refund_pix(&credit_id, 10_000).await.assert_success();
    app.mock_payment_status("completed").await;

    driver.refund_pix(&credit_id, 10_000).await.assert_success();

    assert_eq!(driver.get_account().await.balance_cents.0, 50_000);
}

#[sqlx::test]
async fn refund_window_is_90_days(pool: PgPool) {
    let (app, driver, credit_id) = start_with_received_pix(pool).await;
    // Two steps keep the session from reaching its own 90-day idle timeout.
    for _ in 0..2 {
        app.advance_clock(SignedDuration::from_hours(45 * 24));
        driver.refund_pix(&credit_id, 100).await.assert_success();
    }

    app.advance_clock(SignedDuration::from_secs(1));

    driver.refund_pix(&credit_id, 100).await.assert_problem(422, "refund_window_closed");
}

#[sqlx::test]
async fn refund_needs_funds(pool: PgPool) {
    let (_app, driver, credit_id) = start_with_received_pix(pool).await;
    driver.send_pix(PERSON_KEY, 55_000).await.assert_success();

    driver.refund_pix(&credit_id, 5_001).await.assert_problem(422, "insufficient_funds");
}

#[sqlx::test]
async fn sent_pix_is_not_refundable(pool: PgPool) {
    let (_app, driver, _) = start_with_received_pix(pool).await;
    let debit = driver.send_pix(PERSON_KEY, 100).await.assert_success();

    driver.refund_pix(&debit["id"], 100).await.assert_problem(422, "not_refundable");
}

#[sqlx::test]
async fn pix_of_another_driver_is_not_found(pool: PgPool) {
    let (app, _, credit_id) = start_with_received_pix(pool).await;
    let other_driver = app.create_driver_with_balance(1_000).await;

    other_driver.refund_pix(&credit_id, 100).await.assert_problem(404, "not_found");
}

#[sqlx::test]
async fn receipt_shows_refunded_and_refundable_amounts(pool: PgPool) {
    let (_app, driver, credit_id) = start_with_received_pix(pool).await;
    driver.refund_pix(&credit_id, 4_000).await.assert_success();

    let receipt = driver.get(&format!("/transactions/{}", credit_id.as_str().unwrap())).await.body;

    assert_eq!(
        json!([receipt["refundedCents"], receipt["refundableCents"]]),
        json!([4_000, 6_000])
    );
}
