use jiff::SignedDuration;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::app::TestApp;

#[sqlx::test]
async fn unknown_route_is_problem_json(pool: PgPool) {
    let response = TestApp::new(pool).await.client.get("/missing").await;

    response.assert_problem(404, "not_found");
    assert_eq!(response.headers["content-type"], "application/problem+json");
}

#[sqlx::test]
async fn unsupported_method_is_problem_json(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.client.delete("/health").await.assert_problem(405, "method_not_allowed");
}

#[sqlx::test]
async fn body_above_limit_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response =
        app.send_webhook("/webhooks/payments", json!({ "reason": "a".repeat(65_536) })).await;

    response.assert_problem(413, "payload_too_large");
}

#[sqlx::test]
async fn body_with_missing_field_is_malformed(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.send_webhook("/webhooks/payments", json!({}))
        .await
        .assert_problem(400, "malformed_request");
}

#[sqlx::test]
async fn unsigned_webhook_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let event = json!({ "paymentId": Uuid::new_v4(), "status": "completed" });

    app.client.post("/webhooks/payments", event).await.assert_problem(401, "invalid_token");
}

#[sqlx::test]
async fn account_requires_token(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.client.get("/account").await.assert_problem(401, "invalid_token");
}

#[sqlx::test]
async fn session_expires_after_90_idle_days(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;

    app.advance_clock(SignedDuration::from_hours(90 * 24));

    driver.get("/account").await.assert_problem(401, "invalid_token");
}

#[sqlx::test]
async fn use_extends_session(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    app.advance_clock(SignedDuration::from_hours(89 * 24));
    driver.get_account().await;

    app.advance_clock(SignedDuration::from_hours(89 * 24));

    assert_eq!(driver.get("/account").await.status, 200);
}
