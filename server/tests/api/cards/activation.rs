use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::cards::{CARD_PIN, LAST4, build_decline};

#[sqlx::test]
async fn last_digits_are_hidden_until_activation(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let driver = app.create_driver().await;
    let card_id = driver.request_physical_card().await;
    assert_eq!(driver.list_cards().await[0]["last4"], Value::Null);

    let card = driver.activate_card(card_id, LAST4).await.assert_success();

    assert_eq!([&card["status"], &card["last4"]], ["active", LAST4]);
}

#[sqlx::test]
async fn delivered_card_declines_until_activation(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let driver = app.create_driver_with_balance(10_000).await;
    let card_id = driver.request_physical_card().await;
    app.send_card_shipment(card_id, "delivered").await;

    let decision = app.build_purchase(card_id).send_authorisation(100).await;

    assert_eq!(decision, build_decline("card_not_activated"));
}

#[sqlx::test]
async fn incorrect_last_digits_are_refused(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let driver = app.create_driver().await;
    let card_id = driver.request_physical_card().await;

    driver.activate_card(card_id, "4812").await.assert_field_errors(&["last4"]);

    assert!(app.list_gateway_requests(&format!("/cards/{card_id}/pin")).await.is_empty());
}

#[sqlx::test]
async fn gateway_outage_leaves_card_unactivated(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let driver = app.create_driver().await;
    let card_id = driver.request_physical_card().await;
    app.mock_card_outage().await;

    driver.activate_card(card_id, LAST4).await.assert_problem(424, "gateway_unavailable");

    assert_eq!(driver.list_cards().await[0]["status"], "requested");
}

#[sqlx::test]
async fn repeated_activation_does_not_unfreeze(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let driver = app.create_driver().await;
    let card_id = driver.create_active_physical_card().await;
    driver.freeze_card(card_id).await.assert_success();

    assert_eq!(driver.activate_card(card_id, LAST4).await.assert_success()["status"], "frozen");
}

#[sqlx::test]
async fn card_pin_reaches_gateway_at_activation_and_change(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let driver = app.create_driver().await;
    let card_id = driver.create_active_physical_card().await;

    driver.change_card_pin(card_id, "7290").await.assert_success();

    assert_eq!(
        app.list_gateway_requests(&format!("/cards/{card_id}/pin")).await,
        [json!({ "cardPin": CARD_PIN }), json!({ "cardPin": "7290" })]
    );
}

#[sqlx::test]
async fn weak_or_malformed_card_pin_is_refused(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let driver = app.create_driver().await;
    let card_id = driver.create_active_physical_card().await;

    for card_pin in ["1111", "1234", "9876", "", "305", "30581", "3o58", "éé"] {
        driver.change_card_pin(card_id, card_pin).await.assert_field_errors(&["cardPin"]);
    }
}

#[sqlx::test]
async fn virtual_card_has_no_card_pin(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(0).await;

    driver.change_card_pin(card_id, CARD_PIN).await.assert_problem(409, "invalid_card_kind");
}

#[sqlx::test]
async fn repeated_activation_sets_card_pin_once(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let driver = app.create_driver().await;
    let card_id = driver.create_active_physical_card().await;

    driver.activate_card(card_id, LAST4).await.assert_success();

    assert_eq!(app.list_gateway_requests(&format!("/cards/{card_id}/pin")).await.len(), 1);
}
