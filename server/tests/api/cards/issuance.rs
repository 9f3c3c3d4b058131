use jiff::SignedDuration;
use serde_json::json;
use sqlx::PgPool;

use crate::support::accounts::APPLICANT_CPF;
use crate::support::app::TestApp;
use crate::support::cards::{build_decline, build_delivery_address, read_card_id};
use crate::support::driver::PIN;

#[sqlx::test]
async fn gateway_approval_issues_active_virtual_card(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let applicant = app.create_pending_applicant().await;

    app.send_identity_result("approved", &[]).await.assert_success();

    let cards = applicant.list_cards().await;
    assert_eq!(cards.len(), 1);
    assert_eq!(
        [&cards[0]["kind"], &cards[0]["status"], &cards[0]["last4"]],
        ["virtual", "active", "4821"]
    );
    assert_eq!(
        app.list_gateway_requests(&format!("/cards/{}", read_card_id(&cards[0]))).await,
        [
            json!({ "kind": "virtual", "holderName": "JONAS F LUZ", "cpf": APPLICANT_CPF, "deliveryAddress": null })
        ]
    );
}

#[sqlx::test]
async fn staff_approval_issues_active_virtual_card(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let applicant = app.create_pending_applicant().await;

    app.create_analyst().await.approve_oldest_review().await;

    assert_eq!(applicant.list_cards().await[0]["status"], "active");
}

#[sqlx::test]
async fn pending_applicant_gets_no_card(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let applicant = app.create_pending_applicant().await;

    let response =
        applicant.post("/card/request", json!({ "address": build_delivery_address() })).await;

    response.assert_problem(403, "account_not_active");
    assert!(applicant.list_cards().await.is_empty());
}

#[sqlx::test]
async fn job_issues_card_after_gateway_outage(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = app.create_pending_applicant().await;
    app.send_identity_result("approved", &[]).await.assert_success();
    let requested_card = applicant.list_cards().await.remove(0);
    assert_eq!(requested_card["status"], "requested");

    app.mock_card_gateway().await;
    app.advance_clock(SignedDuration::from_secs(30));
    app.run_due_jobs().await;

    let card = applicant.list_cards().await.remove(0);
    assert_eq!((&card["id"], &card["status"]), (&requested_card["id"], &json!("active")));
}

#[sqlx::test]
async fn replaced_card_declines_and_new_card_approves(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, old_id) = app.create_cardholder(10_000).await;

    let new_id =
        read_card_id(&driver.confirm_card_action("replace", old_id).await.assert_success());

    assert_eq!(
        app.build_purchase(old_id).send_authorisation(100).await,
        build_decline("card_cancelled")
    );
    assert_eq!(app.build_purchase(new_id).send_authorisation(100).await["approved"], true);
}

#[sqlx::test]
async fn repeated_replacement_returns_same_card(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(0).await;
    let replacement = driver.confirm_card_action("replace", card_id).await.assert_success();

    let response = driver.confirm_card_action("replace", card_id).await;

    assert_eq!(response.assert_success(), replacement);
    assert_eq!(driver.list_cards().await, [replacement]);
}

#[sqlx::test]
async fn replacement_cancels_card_during_gateway_outage(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(10_000).await;
    app.mock_card_outage().await;

    let replacement = driver.confirm_card_action("replace", card_id).await.assert_success();

    assert_eq!(replacement["status"], "requested");
    assert_eq!(
        app.build_purchase(card_id).send_authorisation(100).await,
        build_decline("card_cancelled")
    );
}

#[sqlx::test]
async fn cancellation_is_retried_until_gateway_accepts(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(0).await;
    driver.confirm_card_action("replace", card_id).await.assert_success();
    app.mock_card_outage().await;
    app.run_due_jobs().await;

    app.mock_card_gateway().await;
    for _ in 0..3 {
        app.advance_clock(SignedDuration::from_secs(30));
        app.run_due_jobs().await;
    }

    assert_eq!(app.count_card_cancellations(card_id).await, 2);
}

#[sqlx::test]
async fn physical_replacement_needs_address(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let driver = app.create_driver().await;
    let card_id = driver.request_physical_card().await;

    driver.confirm_card_action("replace", card_id).await.assert_field_errors(&["address"]);
}

#[sqlx::test]
async fn fifth_physical_card_in_30_days_is_refused(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let driver = app.create_driver().await;
    let replace_card = async |card_id| {
        let body = json!({ "cardId": card_id, "address": build_delivery_address(), "pin": PIN });
        driver.post("/card/replace", body).await
    };
    let mut card_id = driver.request_physical_card().await;
    for _ in 0..3 {
        card_id = read_card_id(&replace_card(card_id).await.assert_success());
    }

    replace_card(card_id).await.assert_problem(422, "card_limit_reached");

    assert_eq!(read_card_id(&driver.list_cards().await[0]), card_id);
}
