use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::driver::TestDriver;

async fn get_latest_receipt(driver: &TestDriver) -> Value {
    let transaction_id = driver.get_account().await.recent_transactions[0].id;
    driver.get(&format!("/transactions/{transaction_id}")).await.assert_success()
}

#[sqlx::test]
async fn partial_capture_releases_remainder(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(10_000).await;
    let purchase = app.build_purchase(card_id);
    purchase.send_authorisation(6_000).await;

    purchase.send_capture(4_500).await;

    assert_eq!(driver.get_balance_and_held().await, (5_500, 0));
}

#[sqlx::test]
async fn larger_capture_debits_and_reports_final_amount(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(10_000).await;
    let purchase = app.build_purchase(card_id);
    purchase.send_authorisation(6_000).await;

    purchase.send_capture(6_600).await;

    assert_eq!(driver.get_balance_and_held().await, (3_400, 0));
    assert_eq!(
        driver.list_notifications().await[0]["body"],
        "Restaurante do Gaúcho: o valor cobrado foi R$ 66,00."
    );
}

#[sqlx::test]
async fn purchase_captured_in_full_notifies_once(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(10_000).await;
    let purchase = app.build_purchase(card_id);
    purchase.send_authorisation(6_000).await;

    purchase.send_capture(6_000).await;

    let notifications = driver.list_notifications().await;
    assert_eq!((notifications.len(), &notifications[0]["title"]), (1, &json!("Compra aprovada")));
}

#[sqlx::test]
async fn each_capture_of_one_authorisation_debits(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(10_000).await;
    let mut purchase = app.build_purchase(card_id);
    purchase.send_authorisation(6_000).await;
    purchase.send_capture(4_000).await;

    purchase.fields["captureId"] = json!("second-capture");
    purchase.send_capture(2_000).await;

    assert_eq!(driver.get_balance_and_held().await, (4_000, 0));
    assert_eq!(driver.get("/cards").await.body["authorisations"][0]["capturedCents"], 6_000);
}

#[sqlx::test]
async fn capture_debits_blocked_account_with_cancelled_card(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(10_000).await;
    let purchase = app.build_purchase(card_id);
    purchase.send_authorisation(6_000).await;
    driver.confirm_card_action("replace", card_id).await.assert_success();
    app.set_account_status(&driver, "blocked").await;

    purchase.send_capture(6_000).await;

    assert_eq!(driver.get_balance_and_held().await, (4_000, 0));
}

#[sqlx::test]
async fn receipt_names_merchant_and_card(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(10_000).await;

    app.build_purchase(card_id).send_capture(4_500).await;

    let receipt = get_latest_receipt(&driver).await;
    assert_eq!([&receipt["type"], &receipt["payee"]["name"]], ["card", "Restaurante do Gaúcho"]);
    assert_eq!(
        receipt["card"],
        json!({ "kind": "virtual", "last4": "4821", "merchantCity": "Jaciara", "refundedCents": 0 })
    );
}

#[sqlx::test]
async fn padded_merchant_name_is_cleaned(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(10_000).await;
    let mut purchase = app.build_purchase(card_id);
    purchase.fields["merchantName"] = json!("LOJA   163  \0\0");

    purchase.send_capture(4_500).await;

    assert_eq!(get_latest_receipt(&driver).await["payee"]["name"], "LOJA 163");
}

#[sqlx::test]
async fn withdrawal_has_no_fee(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let driver = app.create_driver_with_balance(50_000).await;
    let withdrawal = app.build_withdrawal(driver.create_active_physical_card().await);
    withdrawal.send_authorisation(20_000).await;

    withdrawal.send_capture(20_000).await;

    let receipt = get_latest_receipt(&driver).await;
    assert_eq!((&receipt["type"], &receipt["feeCents"]), (&json!("atm"), &json!(0)));
    assert_eq!(driver.get_balance_and_held().await, (30_000, 0));
}

#[sqlx::test]
async fn refund_shows_on_receipt_of_purchase(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(10_000).await;
    let purchase = app.build_purchase(card_id);
    purchase.send_capture(6_000).await;

    purchase.send_refund(2_500).await;

    let refund = get_latest_receipt(&driver).await;
    let debit_path = format!("/transactions/{}", refund["originalTransactionId"].as_str().unwrap());
    assert_eq!(driver.get(&debit_path).await.body["card"]["refundedCents"], 2_500);
    assert_eq!(driver.get_balance_and_held().await, (6_500, 0));
}
