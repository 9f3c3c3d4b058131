//! Gateway messages that contradict the ledger or each other.

use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::driver::TestDriver;
use crate::support::fuel::list_field;
use crate::support::gateway::respond_with_json;
use crate::support::pix::{PERSON_KEY, build_incoming_pix};

/// Returns a driver who had 10,000 centavos, and her transfer of 3,000 to `key`.
async fn send_transfer(app: &TestApp, key: &str) -> (TestDriver, Value) {
    let driver = app.create_driver_with_balance(10_000).await;
    let transfer = driver.send_pix(key, 3_000).await.assert_success();
    (driver, transfer)
}

async fn send_internal_transfer(app: &TestApp) -> (TestDriver, Value) {
    let recipient = app.create_driver().await;
    recipient.register_pix_key("email").await.assert_success();
    send_transfer(app, &recipient.email).await
}

async fn report_result(app: &TestApp, transfer: &Value, status: &str) {
    let event = json!({ "paymentId": transfer["id"], "status": status });
    app.send_webhook("/webhooks/payments", event).await.assert_success();
}

async fn offer_refund(app: &TestApp, transfer: &Value) -> Value {
    let refund = json!({ "endToEndId": "D1", "originalEndToEndId": transfer["endToEndId"], "amountCents": 3_000 });
    app.send_webhook("/webhooks/pix-refunds", refund).await.assert_success()
}

async fn list_ticket_kinds(app: &TestApp) -> Value {
    let tickets = app.create_analyst().await.get("/staff/tickets").await.assert_success();
    list_field(&tickets["items"], "kind")
}

#[sqlx::test]
async fn rejection_reason_with_nul_returns_the_money(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let rejection = json!({ "status": "rejected", "reason": "Conta encerrada\0\0" });
    app.mock_gateway("POST", "/payments", respond_with_json(rejection)).await;

    let (driver, transfer) = send_transfer(&app, PERSON_KEY).await;

    assert_eq!(transfer["status"], "failed");
    assert_eq!(driver.get_account().await.balance_cents.0, 10_000);
}

#[sqlx::test]
async fn completion_after_rejection_opens_one_ticket(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    app.mock_payment_status("rejected").await;
    let (driver, transfer) = send_transfer(&app, PERSON_KEY).await;

    report_result(&app, &transfer, "completed").await;
    report_result(&app, &transfer, "completed").await;

    assert_eq!(list_ticket_kinds(&app).await, json!(["conflicting_payment_result"]));
    assert_eq!(driver.get_account().await.balance_cents.0, 10_000);
}

#[sqlx::test]
async fn rejection_after_completion_opens_ticket(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let (_, transfer) = send_transfer(&app, PERSON_KEY).await;

    report_result(&app, &transfer, "rejected").await;

    assert_eq!(list_ticket_kinds(&app).await, json!(["conflicting_payment_result"]));
}

#[sqlx::test]
async fn repeated_result_opens_no_ticket(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let (_, transfer) = send_transfer(&app, PERSON_KEY).await;

    report_result(&app, &transfer, "completed").await;

    assert_eq!(list_ticket_kinds(&app).await, json!([]));
}

#[sqlx::test]
async fn refund_of_rejected_transfer_opens_ticket(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    app.mock_payment_status("rejected").await;
    let (_, transfer) = send_transfer(&app, PERSON_KEY).await;

    offer_refund(&app, &transfer).await;

    assert_eq!(list_ticket_kinds(&app).await, json!(["conflicting_payment_result"]));
}

#[sqlx::test]
async fn other_bank_cannot_refund_internal_transfer(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let (payer, transfer) = send_internal_transfer(&app).await;

    let decision = offer_refund(&app, &transfer).await;

    assert_eq!(decision["reason"], "original_not_found");
    assert_eq!(payer.get_account().await.balance_cents.0, 7_000);
}

#[sqlx::test]
async fn incoming_pix_with_id_of_internal_transfer_is_refused(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let (payer, transfer) = send_internal_transfer(&app).await;
    let mut incoming = build_incoming_pix(&payer.cpf, 3_000);
    incoming["endToEndId"] = transfer["endToEndId"].clone();

    let response = app.send_webhook("/webhooks/pix", incoming).await;

    response.assert_problem(409, "end_to_end_id_in_use");
}
