use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::driver::TestDriver;
use crate::support::pix::PERSON_KEY;

const FIRST_ID: &str = "D11111111202701081300aaaaaaaaaaa";
const SECOND_ID: &str = "D11111111202701081300bbbbbbbbbbb";

/// Returns a driver who had 10,000 centavos, and her transfer of all of them.
async fn send_transfer(app: &TestApp, gateway_status: &str) -> (TestDriver, Value) {
    app.mock_payment_status(gateway_status).await;
    let driver = app.create_driver_with_balance(10_000).await;
    let transfer = driver.send_pix(PERSON_KEY, 10_000).await.assert_success();
    (driver, transfer)
}

async fn send_refund(app: &TestApp, refund_id: &str, transfer: &Value, amount_cents: i64) -> Value {
    let refund = json!({
        "endToEndId": refund_id,
        "originalEndToEndId": transfer["endToEndId"],
        "amountCents": amount_cents,
    });
    app.send_webhook("/webhooks/pix-refunds", refund).await.assert_success()
}

#[sqlx::test]
async fn repeated_refund_credits_once(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let (driver, transfer) = send_transfer(&app, "completed").await;
    send_refund(&app, FIRST_ID, &transfer, 7_000).await;

    let decision = send_refund(&app, FIRST_ID, &transfer, 7_000).await;

    assert_eq!(decision, json!({ "accepted": true }));
    assert_eq!(driver.get_account().await.balance_cents.0, 7_000);
}

#[sqlx::test]
async fn refunds_stop_at_the_original_amount(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let (driver, transfer) = send_transfer(&app, "completed").await;
    send_refund(&app, FIRST_ID, &transfer, 7_000).await;

    let decision = send_refund(&app, SECOND_ID, &transfer, 3_001).await;

    assert_eq!(decision["reason"], "amount_exceeds_original");
    assert_eq!(driver.get_account().await.balance_cents.0, 7_000);
}

#[sqlx::test]
async fn refund_of_a_rejected_transfer_is_refused(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let (driver, transfer) = send_transfer(&app, "rejected").await;

    let decision = send_refund(&app, FIRST_ID, &transfer, 10_000).await;

    assert_eq!(decision["reason"], "original_not_found");
    assert_eq!(driver.get_account().await.balance_cents.0, 10_000);
}

#[sqlx::test]
async fn rejection_after_a_refund_returns_nothing_more(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let (driver, transfer) = send_transfer(&app, "pending").await;
    send_refund(&app, FIRST_ID, &transfer, 7_000).await;

    let rejection = json!({ "paymentId": transfer["id"], "status": "rejected" });
    app.send_webhook("/webhooks/payments", rejection).await.assert_success();

    assert_eq!(driver.get_account().await.balance_cents.0, 7_000);
}

#[sqlx::test]
async fn blocked_account_accepts_a_refund(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let (driver, transfer) = send_transfer(&app, "completed").await;
    app.set_account_status(&driver, "blocked").await;

    send_refund(&app, FIRST_ID, &transfer, 10_000).await;

    assert_eq!(driver.get_account().await.balance_cents.0, 10_000);
}
