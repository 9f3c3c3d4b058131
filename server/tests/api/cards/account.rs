use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::driver::PIN;

#[sqlx::test]
async fn closure_cancels_cards_at_gateway(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, virtual_id) = app.create_cardholder(0).await;
    let physical_id = driver.request_physical_card().await;

    driver.post("/account/closure", json!({ "pin": PIN })).await.assert_success();
    app.run_due_jobs().await;

    assert_eq!(app.count_card_cancellations(virtual_id).await, 1);
    assert_eq!(app.count_card_cancellations(physical_id).await, 1);
}

#[sqlx::test]
async fn refund_to_closed_account_opens_ticket(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(5_000).await;
    let purchase = app.build_purchase(card_id);
    purchase.send_capture(5_000).await;
    driver.post("/account/closure", json!({ "pin": PIN })).await.assert_success();

    purchase.send_refund(5_000).await;

    let tickets = app.create_analyst().await.get("/staff/tickets").await.assert_success();
    assert_eq!(tickets["items"][0]["kind"], "closed_account_credit");
}

#[sqlx::test]
async fn stolen_phone_report_freezes_both_cards(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, virtual_id) = app.create_cardholder(10_000).await;
    let physical_id = driver.create_active_physical_card().await;

    let session = app.open_limited_session(&driver.email).await;
    session.post("/auth/stolen-phone", json!({})).await.assert_success();

    for card_id in [virtual_id, physical_id] {
        assert_eq!(
            app.build_purchase(card_id).send_authorisation(100).await["reason"],
            "card_frozen"
        );
    }
}

#[sqlx::test]
async fn data_export_has_cards_and_declines(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let driver = app.create_driver().await;
    app.build_purchase(driver.request_physical_card().await).send_authorisation(100).await;

    let export = driver.post("/profile/export", json!({ "pin": PIN })).await.assert_success();

    assert_eq!(export["cards"][0]["deliveryAddress"]["city"], "Sinop");
    assert_eq!(export["cardAuthorisations"][0]["declineReason"], "card_not_activated");
}

#[sqlx::test]
async fn staff_see_cards_and_declines_without_address(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let driver = app.create_driver().await;
    app.build_purchase(driver.create_active_physical_card().await).send_authorisation(100).await;

    let path = format!("/staff/drivers/{}", driver.account_id);
    let detail = app.create_analyst().await.get(&path).await.assert_success();

    assert_eq!(detail["cards"][0]["last4"], "4821");
    assert_eq!(detail["cards"][0]["deliveryAddress"], Value::Null);
    assert_eq!(detail["cardAuthorisations"][0]["declineReason"], "insufficient_funds");
}
