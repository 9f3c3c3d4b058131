use serde_json::{Value, json};
use sqlx::PgPool;
use trecho_server::domain::cents::Cents;
use trecho_server::schemas::adjustments::Adjustment;
use uuid::Uuid;

use super::driver_tickets::create_report;
use crate::support::app::TestApp;
use crate::support::client::{ApiClient, ApiResponse};
use crate::support::driver::TestDriver;

fn build_request(driver: &TestDriver, direction: &str, amount_cents: i64) -> Value {
    json!({
        "accountId": driver.account_id,
        "direction": direction,
        "amountCents": amount_cents,
        "description": "Diferença do abastecimento",
        "reason": "Preço cobrado acima do anunciado",
    })
}

pub async fn request_adjustment(
    admin: &ApiClient,
    driver: &TestDriver,
    direction: &str,
    amount_cents: i64,
) -> Uuid {
    let request = build_request(driver, direction, amount_cents);
    admin.post("/staff/adjustments", request).await.parse_body::<Adjustment>().id
}

async fn approve_adjustment(admin: &ApiClient, adjustment_id: Uuid) -> ApiResponse {
    admin.post(&format!("/staff/adjustments/{adjustment_id}/approve"), json!({})).await
}

#[sqlx::test]
async fn credit_is_posted_when_second_admin_approves(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (requester, approver) = (app.create_admin().await, app.create_admin().await);
    let driver = app.create_driver_with_balance(10_000).await;
    let adjustment_id = request_adjustment(&requester, &driver, "in", 2_550).await;

    approve_adjustment(&approver, adjustment_id).await.assert_success();

    let account = driver.get_account().await;
    assert_eq!(account.balance_cents, Cents(12_550));
    assert_eq!(account.recent_transactions[0].description, "Diferença do abastecimento");
    assert!(account.has_unread_notifications);
    assert_eq!(app.list_ledger_violations().await, []);
}

#[sqlx::test]
async fn requester_cannot_approve(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (admin, driver) = (app.create_admin().await, app.create_driver().await);
    let adjustment_id = request_adjustment(&admin, &driver, "in", 2_550).await;

    approve_adjustment(&admin, adjustment_id).await.assert_problem(403, "second_admin_required");

    assert_eq!(driver.get_account().await.balance_cents, Cents(0));
}

#[sqlx::test]
async fn parallel_approvals_post_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (requester, approver) = (app.create_admin().await, app.create_admin().await);
    let driver = app.create_driver_with_balance(10_000).await;
    let adjustment_id = request_adjustment(&requester, &driver, "out", 3_000).await;

    tokio::join!(
        approve_adjustment(&approver, adjustment_id),
        approve_adjustment(&approver, adjustment_id),
    );

    assert_eq!(driver.get_account().await.balance_cents, Cents(7_000));
    assert_eq!(
        app.list_audit_actions(driver.account_id).await,
        ["adjustment_requested", "adjustment_approved"]
    );
}

#[sqlx::test]
async fn debit_above_available_balance_stays_pending(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (requester, approver) = (app.create_admin().await, app.create_admin().await);
    let driver = app.create_driver_with_balance(10_000).await;
    let adjustment_id = request_adjustment(&requester, &driver, "out", 3_000).await;
    app.create_hold(&driver, 7_001).await;

    approve_adjustment(&approver, adjustment_id).await.assert_problem(422, "insufficient_funds");

    let pending = approver.get("/staff/adjustments?status=pending").await.assert_success();
    assert_eq!(pending["items"][0]["id"], json!(adjustment_id));
}

#[sqlx::test]
async fn withdrawn_adjustment_cannot_be_approved(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (requester, approver) = (app.create_admin().await, app.create_admin().await);
    let adjustment_id = request_adjustment(&requester, &app.create_driver().await, "in", 100).await;
    let path = format!("/staff/adjustments/{adjustment_id}/reject");
    requester.post(&path, json!({ "reason": "Valor errado" })).await.assert_success();

    let response = approve_adjustment(&approver, adjustment_id).await;

    response.assert_problem(409, "adjustment_already_reviewed");
}

#[sqlx::test]
async fn repeated_request_is_refused_while_pending(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (admin, driver) = (app.create_admin().await, app.create_driver().await);
    request_adjustment(&admin, &driver, "in", 100).await;

    let response = admin.post("/staff/adjustments", build_request(&driver, "in", 100)).await;

    response.assert_problem(409, "adjustment_already_pending");
}

#[sqlx::test]
async fn amount_outside_range_is_field_error(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (admin, driver) = (app.create_admin().await, app.create_driver().await);

    for amount_cents in [0, -1, i64::MAX] {
        let request = build_request(&driver, "in", amount_cents);
        admin.post("/staff/adjustments", request).await.assert_problem(422, "validation_failed");
    }
}

#[sqlx::test]
async fn ticket_of_another_account_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let admin = app.create_admin().await;
    let mut request = build_request(&app.create_driver().await, "in", 100);
    request["ticketId"] = json!(create_report(&app, &app.create_driver().await).await.id);

    admin.post("/staff/adjustments", request).await.assert_problem(404, "not_found");
}
