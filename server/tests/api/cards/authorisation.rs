use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::app::TestApp;
use crate::support::cards::build_decline;

#[sqlx::test]
async fn approval_holds_amount(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(10_000).await;

    let decision = app.build_purchase(card_id).send_authorisation(10_000).await;

    assert_eq!(decision, json!({ "approved": true }));
    assert_eq!(driver.get_balance_and_held().await, (10_000, 10_000));
    assert!(app.list_ledger_violations().await.is_empty());
}

#[sqlx::test]
async fn decline_notifies_driver_of_reason(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(10_000).await;

    let decision = app.build_purchase(card_id).send_authorisation(10_001).await;

    assert_eq!(decision, build_decline("insufficient_funds"));
    let notification = driver.list_notifications().await.remove(0);
    assert_eq!(notification["title"], "Compra recusada");
    assert_eq!(notification["body"], "Restaurante do Gaúcho: R$ 100,01. Saldo insuficiente.");
}

#[sqlx::test]
async fn repeated_decline_is_replayed_after_deposit(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(0).await;
    let purchase = app.build_purchase(card_id);
    purchase.send_authorisation(3_000).await;
    app.credit_driver(&driver, 10_000).await;

    assert_eq!(purchase.send_authorisation(3_000).await, build_decline("insufficient_funds"));
    assert_eq!(driver.list_notifications().await.len(), 1);
}

#[sqlx::test]
async fn concurrent_repeats_hold_once(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(10_000).await;
    let purchase = app.build_purchase(card_id);

    let decisions = join_all((0..8).map(|_| purchase.send_authorisation(6_000))).await;

    assert!(decisions.iter().all(|decision| decision["approved"] == true));
    assert_eq!(driver.get_balance_and_held().await, (10_000, 6_000));
}

#[sqlx::test]
async fn concurrent_purchases_stay_within_balance(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(10_000).await;
    let purchases: Vec<_> = (0..8).map(|_| app.build_purchase(card_id)).collect();

    let decisions =
        join_all(purchases.iter().map(|purchase| purchase.send_authorisation(3_000))).await;

    assert_eq!(decisions.iter().filter(|decision| decision["approved"] == true).count(), 3);
    assert_eq!(driver.get_balance_and_held().await, (10_000, 9_000));
}

#[sqlx::test]
async fn blocked_account_declines(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(10_000).await;
    app.set_account_status(&driver, "blocked").await;

    let decision = app.build_purchase(card_id).send_authorisation(100).await;

    assert_eq!(decision, build_decline("account_not_active"));
}

#[sqlx::test]
async fn unknown_card_declines(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let decision = app.build_purchase(Uuid::new_v4()).send_authorisation(100).await;

    assert_eq!(decision, build_decline("card_not_found"));
}

#[sqlx::test]
async fn failed_processor_check_declines(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (_, card_id) = app.create_cardholder(10_000).await;
    let mut purchase = app.build_purchase(card_id);
    purchase.fields["failedCheck"] = json!("card_details");

    assert_eq!(purchase.send_authorisation(100).await, build_decline("incorrect_card_details"));
}

#[sqlx::test]
async fn each_money_event_refuses_invalid_amount(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (_, card_id) = app.create_cardholder(10_000).await;

    for event in ["authorisations", "captures", "reversals", "refunds"] {
        for amount_cents in [0, -1, i64::MIN, i64::MAX] {
            let response = app.build_purchase(card_id).send_event(event, amount_cents).await;
            response.assert_field_errors(&["amountCents"]);
        }
    }
}

#[sqlx::test]
async fn malformed_authorisation_id_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut purchase = app.build_purchase(Uuid::new_v4());

    for id in ["", "a\0b", &"a".repeat(65)] {
        purchase.fields["authorisationId"] = json!(id);
        purchase.send_event("authorisations", 100).await.assert_problem(400, "malformed_request");
    }
}

#[sqlx::test]
async fn unsigned_events_are_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;

    for event in ["authorisations", "captures", "reversals", "refunds", "shipments"] {
        let response = app.client.post(&format!("/webhooks/card-{event}"), json!({})).await;
        response.assert_problem(401, "invalid_token");
    }
}
