use serde_json::json;
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::pix::PERSON_KEY;

#[sqlx::test]
async fn resolved_pix_has_result_from_gateway(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    app.mock_payment_status("rejected").await;
    let mut driver = app.create_driver_with_balance(10_000).await;
    driver.client = driver.with_idempotency_key("key-1");
    let transfer = driver.send_pix(PERSON_KEY, 3_000).await.assert_success();

    let resolution = driver.post("/idempotency-keys/key-1/resolve", json!({})).await;

    assert_eq!(transfer["status"], "failed");
    assert_eq!(resolution.assert_success()["responseBody"], transfer);
}

#[sqlx::test]
async fn resolved_bill_has_result_from_gateway(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let mut driver = app.create_driver_with_balance(200_000).await;
    driver.client = driver.with_idempotency_key("key-1");
    let bill = driver.pay_bill().await.assert_success();

    let resolution = driver.post("/idempotency-keys/key-1/resolve", json!({})).await;

    assert_eq!(bill["status"], "paid");
    assert_eq!(resolution.assert_success()["responseBody"], bill);
}
