use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::app::TestApp;
use crate::support::cards::{CARD_NUMBER, CARD_PIN, LAST4, build_decline};
use crate::support::client::{ApiResponse, send_request};
use crate::support::driver::{INCORRECT_PIN, PIN, TestDriver};

const PIN_ROUTES: [(Method, &str); 5] = [
    (Method::POST, "/card/unfreeze"),
    (Method::POST, "/card/details"),
    (Method::POST, "/card/replace"),
    (Method::POST, "/card/activate"),
    (Method::PUT, "/card/pin"),
];

async fn call_route(
    driver: &TestDriver,
    (method, path): (Method, &str),
    card_id: Uuid,
    pin: &str,
) -> ApiResponse {
    let body = json!({ "cardId": card_id, "last4": LAST4, "cardPin": CARD_PIN, "pin": pin });
    send_request(driver.build_request(method, path).json(&body)).await
}

#[sqlx::test]
async fn frozen_card_declines_purchase_and_withdrawal(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let driver = app.create_driver_with_balance(10_000).await;
    let card_id = driver.create_active_physical_card().await;

    assert_eq!(driver.freeze_card(card_id).await.assert_success()["status"], "frozen");

    for operation in [app.build_purchase(card_id), app.build_withdrawal(card_id)] {
        assert_eq!(operation.send_authorisation(2_000).await, build_decline("card_frozen"));
    }
    assert_eq!(driver.get_balance_and_held().await, (10_000, 0));
}

#[sqlx::test]
async fn unfreezing_takes_effect_without_gateway(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(10_000).await;
    app.mock_card_outage().await;
    driver.freeze_card(card_id).await.assert_success();

    let card = driver.confirm_card_action("unfreeze", card_id).await.assert_success();

    assert_eq!(card["status"], "active");
    assert_eq!(app.build_purchase(card_id).send_authorisation(2_000).await["approved"], true);
}

#[sqlx::test]
async fn freezing_works_during_pin_lock(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(0).await;
    driver.lock_pin().await;

    assert_eq!(driver.freeze_card(card_id).await.assert_success()["status"], "frozen");
}

#[sqlx::test]
async fn purchase_works_during_pin_lock(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(10_000).await;
    driver.lock_pin().await;

    assert_eq!(app.build_purchase(card_id).send_authorisation(2_000).await["approved"], true);
}

#[sqlx::test]
async fn blocked_account_can_freeze_but_not_unfreeze(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(0).await;
    app.set_account_status(&driver, "blocked").await;

    driver.freeze_card(card_id).await.assert_success();

    driver.confirm_card_action("unfreeze", card_id).await.assert_problem(403, "account_not_active");
}

#[sqlx::test]
async fn unfreezing_does_not_activate_new_card(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let driver = app.create_driver().await;
    let card_id = driver.request_physical_card().await;

    driver
        .confirm_card_action("unfreeze", card_id)
        .await
        .assert_problem(409, "invalid_card_status");
}

#[sqlx::test]
async fn unfreezing_does_not_restore_cancelled_card(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(0).await;
    driver.confirm_card_action("replace", card_id).await.assert_success();

    driver
        .confirm_card_action("unfreeze", card_id)
        .await
        .assert_problem(409, "invalid_card_status");
}

#[sqlx::test]
async fn each_confirmed_route_refuses_incorrect_pin(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;

    for route in PIN_ROUTES {
        let (driver, card_id) = app.create_cardholder(0).await;
        call_route(&driver, route, card_id, INCORRECT_PIN)
            .await
            .assert_problem(422, "incorrect_pin");
    }
}

#[sqlx::test]
async fn card_of_another_driver_is_not_found(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (_, card_id) = app.create_cardholder(0).await;
    let other_driver = app.create_driver().await;

    other_driver.freeze_card(card_id).await.assert_problem(404, "not_found");
    for route in PIN_ROUTES {
        call_route(&other_driver, route, card_id, PIN).await.assert_problem(404, "not_found");
    }
}

#[sqlx::test]
async fn details_are_relayed_uncached(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(0).await;

    let response = driver.confirm_card_action("details", card_id).await;

    assert_eq!(response.headers["cache-control"], "no-store");
    assert_eq!(
        response.body,
        json!({ "number": CARD_NUMBER, "expiry": "01/32", "securityCode": "739" })
    );
}

#[sqlx::test]
async fn details_of_physical_card_are_refused(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let driver = app.create_driver().await;
    let card_id = driver.request_physical_card().await;

    driver.confirm_card_action("details", card_id).await.assert_problem(409, "invalid_card_kind");
}

#[sqlx::test]
async fn details_are_refused_during_gateway_outage(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(0).await;
    app.mock_card_outage().await;

    driver.confirm_card_action("details", card_id).await.assert_problem(424, "gateway_unavailable");
}
