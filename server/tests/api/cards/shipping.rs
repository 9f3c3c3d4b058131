use serde_json::json;
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::cards::build_delivery_address;

#[sqlx::test]
async fn physical_card_is_ordered_to_given_address(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let driver = app.create_driver().await;

    let card_id = driver.request_physical_card().await;

    let order = app.list_gateway_requests(&format!("/cards/{card_id}")).await.remove(0);
    assert_eq!([&order["kind"], &order["deliveryAddress"]["cep"]], ["physical", "78550000"]);
}

#[sqlx::test]
async fn repeated_request_returns_same_card(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let driver = app.create_driver().await;

    let (first_id, second_id) =
        tokio::join!(driver.request_physical_card(), driver.request_physical_card());

    assert_eq!(first_id, second_id);
}

#[sqlx::test]
async fn second_physical_card_is_refused(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let driver = app.create_driver().await;
    driver.request_physical_card().await;
    let mut address = build_delivery_address();
    address["number"] = json!("km 900");

    let response = driver.post("/card/request", json!({ "address": address })).await;

    response.assert_problem(409, "physical_card_exists");
}

#[sqlx::test]
async fn incomplete_address_is_refused(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let driver = app.create_driver().await;
    let mut address = build_delivery_address();
    address["street"] = json!(" ");

    let response = driver.post("/card/request", json!({ "address": address })).await;

    response.assert_field_errors(&["address.street"]);
}

#[sqlx::test]
async fn card_status_follows_shipment(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let driver = app.create_driver().await;
    let card_id = driver.request_physical_card().await;

    for (shipping_status, expected_status) in
        [("preparing", "requested"), ("shipped", "shipped"), ("delivered", "inactive")]
    {
        app.send_card_shipment(card_id, shipping_status).await;
        assert_eq!(driver.list_cards().await[0]["status"], expected_status);
    }
}

#[sqlx::test]
async fn late_and_repeated_reports_only_add_tracking_code(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let driver = app.create_driver().await;
    let card_id = driver.request_physical_card().await;

    for shipping_status in ["delivered", "shipped", "delivered"] {
        app.send_card_shipment(card_id, shipping_status).await;
    }

    let card = driver.list_cards().await.remove(0);
    assert_eq!(
        [&card["status"], &card["shippingStatus"], &card["trackingCode"]],
        ["inactive", "delivered", "TR163364116BR"]
    );
    assert_eq!(driver.list_notifications().await.len(), 1);
}

#[sqlx::test]
async fn delivery_report_keeps_activated_card_active(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let driver = app.create_driver().await;
    let card_id = driver.create_active_physical_card().await;

    app.send_card_shipment(card_id, "delivered").await;

    assert_eq!(driver.list_cards().await[0]["status"], "active");
}

#[sqlx::test]
async fn returned_card_can_be_requested_again(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let driver = app.create_driver().await;
    let card_id = driver.request_physical_card().await;

    app.send_card_shipment(card_id, "returned").await;

    assert_ne!(driver.request_physical_card().await, card_id);
}
