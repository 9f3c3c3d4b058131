use std::sync::Arc;
use std::time::Duration;

use jiff::SignedDuration;
use serde_json::{Value, json};
use sqlx::PgPool;
use tokio::sync::Notify;
use tokio::time::timeout;
use trecho_server::domain::ledger::TransactionStatus::{self, Completed, Failed, Pending};
use wiremock::{Request, ResponseTemplate};

use crate::support::app::TestApp;
use crate::support::client::TEST_TIMEOUT;
use crate::support::driver::TestDriver;
use crate::support::gateway::respond_with_json;
use crate::support::pix::{PERSON_KEY, build_transfer};

/// Returns the status of the driver's last transaction, and the balance.
async fn get_outcome(driver: &TestDriver) -> (TransactionStatus, i64) {
    let account = driver.get_account().await;
    (account.recent_transactions[0].status, account.balance_cents.0)
}

/// Returns a driver who had 10,000 centavos, and her pending transfer of 3,000.
async fn send_pending_transfer(app: &TestApp) -> (TestDriver, Value) {
    app.mock_payment_status("pending").await;
    let driver = app.create_driver_with_balance(10_000).await;
    let transfer = driver.send_pix(PERSON_KEY, 3_000).await.assert_success();
    (driver, transfer)
}

async fn report_result(app: &TestApp, transfer: &Value, status: &str) {
    let event = json!({ "paymentId": transfer["id"], "status": status });
    app.send_webhook("/webhooks/payments", event).await.assert_success();
}

async fn run_jobs_after(app: &TestApp, seconds: i64) {
    app.advance_clock(SignedDuration::from_secs(seconds));
    app.run_due_jobs().await;
}

async fn count_tickets(app: &TestApp) -> i64 {
    let query = sqlx::query_scalar("SELECT count(*) FROM tickets WHERE kind = 'unknown_payment'");
    query.fetch_one(&app.state.pool).await.unwrap()
}

#[sqlx::test]
async fn rejection_returns_the_money(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    app.mock_payment_status("rejected").await;
    let driver = app.create_driver_with_balance(10_000).await;

    let transfer = driver.send_pix(PERSON_KEY, 3_000).await.assert_success();

    assert_eq!(transfer["status"], "failed");
    assert_eq!(get_outcome(&driver).await, (Failed, 10_000));
    assert!(app.list_ledger_violations().await.is_empty());
}

#[sqlx::test]
async fn webhook_completes_pending_payment(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let (driver, transfer) = send_pending_transfer(&app).await;

    report_result(&app, &transfer, "completed").await;

    assert_eq!(get_outcome(&driver).await, (Completed, 7_000));
}

#[sqlx::test]
async fn parallel_rejections_return_the_money_once(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let (driver, transfer) = send_pending_transfer(&app).await;

    let reject = || report_result(&app, &transfer, "rejected");
    tokio::join!(reject(), reject(), reject());

    assert_eq!(get_outcome(&driver).await, (Failed, 10_000));
}

#[sqlx::test]
async fn rejection_after_completion_is_ignored(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let (driver, transfer) = send_pending_transfer(&app).await;
    report_result(&app, &transfer, "completed").await;

    report_result(&app, &transfer, "rejected").await;

    assert_eq!(get_outcome(&driver).await, (Completed, 7_000));
}

#[sqlx::test]
async fn gateway_error_keeps_the_debit_pending(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    app.mock_gateway("POST", "/payments", ResponseTemplate::new(500)).await;
    let driver = app.create_driver_with_balance(10_000).await;

    driver.send_pix(PERSON_KEY, 3_000).await.assert_success();

    assert_eq!(get_outcome(&driver).await, (Pending, 7_000));
}

#[sqlx::test]
async fn stalled_gateway_gives_a_pending_response(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let completion = respond_with_json(json!({ "status": "completed" }));
    app.mock_gateway("POST", "/payments", completion.set_delay(Duration::from_secs(7))).await;
    let driver = app.create_driver_with_balance(10_000).await;

    let response = driver.send_pix(PERSON_KEY, 3_000).await;

    assert_eq!(response.assert_success()["status"], "pending");
}

#[sqlx::test]
async fn retry_resubmits_the_same_order(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let (driver, _) = send_pending_transfer(&app).await;
    app.mock_payment_status("completed").await;

    run_jobs_after(&app, 10).await;

    let orders = app.list_gateway_requests("/payments").await;
    assert_eq!(orders[1], orders[0]);
    assert_eq!(get_outcome(&driver).await, (Completed, 7_000));
}

#[sqlx::test]
async fn retry_delay_doubles(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    send_pending_transfer(&app).await;

    for (seconds, expected_attempt_count) in [(9, 1), (1, 2), (19, 2), (1, 3)] {
        run_jobs_after(&app, seconds).await;

        assert_eq!(app.list_gateway_requests("/payments").await.len(), expected_attempt_count);
    }
}

#[sqlx::test]
async fn finished_payment_is_not_resubmitted(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let (_, transfer) = send_pending_transfer(&app).await;
    report_result(&app, &transfer, "rejected").await;

    run_jobs_after(&app, 3_600).await;

    assert_eq!(app.list_gateway_requests("/payments").await.len(), 1);
}

#[sqlx::test]
async fn payment_pending_for_an_hour_opens_one_ticket(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    send_pending_transfer(&app).await;

    for (seconds, expected_ticket_count) in [(3_000, 0), (600, 1), (600, 1)] {
        run_jobs_after(&app, seconds).await;

        assert_eq!(count_tickets(&app).await, expected_ticket_count);
    }
}

#[sqlx::test]
async fn repeated_request_reports_the_current_status(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    app.mock_payment_status("pending").await;
    let driver = app.create_driver_with_balance(10_000).await;
    let body = build_transfer(&driver.look_up_pix_key(PERSON_KEY).await.body, 3_000);
    let client = driver.with_idempotency_key("key-1");
    report_result(&app, &client.post("/pix/send", body.clone()).await.body, "rejected").await;

    let response = client.post("/pix/send", body).await;

    assert_eq!(response.assert_success()["status"], "failed");
}

#[sqlx::test]
async fn result_is_applied_after_the_phone_disconnects(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let order_arrival = Arc::new(Notify::new());
    let notifier = order_arrival.clone();
    app.mock_gateway("POST", "/payments", move |_: &Request| {
        notifier.notify_one();
        respond_with_json(json!({ "status": "completed" })).set_delay(Duration::from_millis(200))
    })
    .await;
    let driver = app.create_driver_with_balance(10_000).await;
    let mut events = app.state.events.subscribe(driver.account_id);

    // Dropping the request closes its connection.
    tokio::select! {
        _ = driver.send_pix(PERSON_KEY, 3_000) => panic!("the response preceded the disconnection"),
        _ = order_arrival.notified() => {}
    }
    while get_outcome(&driver).await.0 == Pending {
        timeout(TEST_TIMEOUT, events.receive_event()).await.unwrap();
    }

    assert_eq!(get_outcome(&driver).await, (Completed, 7_000));
    assert_eq!(app.list_gateway_requests("/payments").await.len(), 1);
}
