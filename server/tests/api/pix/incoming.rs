use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::pix::build_incoming_pix;

#[sqlx::test]
async fn accepted_transfer_credits_account(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;

    let response = app.send_webhook("/webhooks/pix", build_incoming_pix(&driver.cpf, 25_000)).await;

    assert_eq!(response.assert_success(), json!({ "accepted": true }));
    assert_eq!(driver.get_account().await.balance_cents.0, 25_000);
    assert!(app.list_ledger_violations().await.is_empty());
}

#[sqlx::test]
async fn transaction_shows_masked_payer(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;

    app.send_webhook("/webhooks/pix", build_incoming_pix(&driver.cpf, 25_000)).await;

    assert_eq!(
        json!(driver.get_account().await.recent_transactions[0].counterparty),
        json!({ "name": "João Batista Lima", "institution": "Banco Ipê", "docMasked": "***.596.505-**" })
    );
}

#[sqlx::test]
async fn accepted_transfer_notifies_driver(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;

    app.send_webhook("/webhooks/pix", build_incoming_pix(&driver.cpf, 25_000)).await;

    assert!(driver.get_account().await.has_unread_notifications);
}

#[sqlx::test]
async fn parallel_repeats_credit_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    let transfer = build_incoming_pix(&driver.cpf, 25_000);

    let responses =
        join_all((0..8).map(|_| app.send_webhook("/webhooks/pix", transfer.clone()))).await;

    assert!(responses.iter().all(|response| response.body["accepted"] == true));
    assert_eq!(driver.get_account().await.balance_cents.0, 25_000);
}

#[sqlx::test]
async fn unknown_cpf_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.send_webhook("/webhooks/pix", build_incoming_pix("02059650593", 100)).await;

    assert_eq!(response.body, json!({ "accepted": false, "reason": "account_not_found" }));
}

#[sqlx::test]
async fn refusal_is_replayed_after_account_is_unblocked(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    app.set_account_status(&driver, "blocked").await;
    app.send_webhook("/webhooks/pix", build_incoming_pix(&driver.cpf, 100)).await;
    app.set_account_status(&driver, "active").await;

    let response = app.send_webhook("/webhooks/pix", build_incoming_pix(&driver.cpf, 100)).await;

    assert_eq!(response.body, json!({ "accepted": false, "reason": "account_not_active" }));
    assert_eq!(driver.get_account().await.balance_cents.0, 0);
}

#[sqlx::test]
async fn unsigned_transfer_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;

    let response = driver.post("/webhooks/pix", build_incoming_pix(&driver.cpf, 100)).await;

    response.assert_problem(401, "invalid_token");
}

#[sqlx::test]
async fn negative_amount_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver_with_balance(1_000).await;

    let response = app.send_webhook("/webhooks/pix", build_incoming_pix(&driver.cpf, -100)).await;

    response.assert_problem(422, "validation_failed");
}
