use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::client::{ApiClient, ApiResponse};
use crate::support::driver::PIN;
use crate::support::fuel::Settlement;
use crate::support::pix::PERSON_KEY;

async fn close_account(session: &ApiClient) -> ApiResponse {
    session.post("/account/closure", json!({ "pin": PIN })).await
}

async fn assert_blockers(session: &ApiClient, expected_blockers: Value) {
    assert_eq!(session.get("/account/closure").await.body["blockers"], expected_blockers);
    let response = close_account(session).await;
    response.assert_problem(409, "closure_blocked");
    assert_eq!(response.body["blockers"], expected_blockers);
}

#[sqlx::test]
async fn closure_ends_every_session(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    let limited_session = app.open_limited_session(&driver.phone).await;

    close_account(&driver).await.assert_success();

    assert_eq!(driver.get("/account").await.body["endReason"], "account_closed");
    assert_eq!(limited_session.submit_pin(PIN).await.body["endReason"], "account_closed");
}

#[sqlx::test]
async fn closure_frees_cpf_and_contacts(pool: PgPool) {
    let app = TestApp::new(pool).await;
    close_account(&app.create_pending_applicant().await.client).await.assert_success();

    assert_eq!(app.create_applicant().await.submit_application().await.status, 200);
}

#[sqlx::test]
async fn balance_and_holds_block_closure(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver_with_balance(10_000).await;
    app.create_hold(&driver, 9_999).await;

    assert_blockers(
        &driver,
        json!([{ "kind": "balance", "amountCents": 1 }, { "kind": "holds", "amountCents": 9_999 }]),
    )
    .await;
}

#[sqlx::test]
async fn receivable_blocks_closure(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    app.force_debit(&driver, 2_500).await;

    assert_blockers(&driver, json!([{ "kind": "receivable", "amountCents": 2_500 }])).await;
}

#[sqlx::test]
async fn blocked_account_cannot_close(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    app.set_account_status(&driver, "blocked").await;

    assert_blockers(&driver, json!([{ "kind": "account_blocked", "amountCents": null }])).await;
}

#[sqlx::test]
async fn pending_payment_blocks_closure(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver_with_balance(3_000).await;
    app.mock_payment_status("pending").await;
    driver.send_pix(PERSON_KEY, 3_000).await.assert_success();

    assert_blockers(&driver, json!([{ "kind": "pending_payments", "amountCents": 3_000 }])).await;
}

#[sqlx::test]
async fn pending_cashback_blocks_closure(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver_with_balance(75_000).await;
    let station = app
        .create_station_with(&app.create_admin().await, json!({ "cashbackCentsPerLitre": 10 }))
        .await;
    driver.buy_diesel(&station, Settlement { litres_milli: 120_500, final_cents: 75_000 }).await;

    assert_blockers(&driver, json!([{ "kind": "pending_cashback", "amountCents": 1_205 }])).await;
}
