use futures_util::future::join_all;
use jiff::SignedDuration;
use reqwest::multipart::{Form, Part};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::accounts::build_png;
use crate::support::app::TestApp;
use crate::support::client::{ApiClient, ApiResponse};
use crate::support::driver::PIN;

const NEW_PIN: &str = "730418";

pub(super) async fn request_recovery(session: &ApiClient) -> Value {
    let form = Form::new().part("selfie", Part::bytes(build_png(6, 8)));
    session.post_form("/auth/pin-recovery", form).await.assert_success()
}

async fn obtain_approved_recovery(app: &TestApp, session: &ApiClient) {
    request_recovery(session).await;
    app.create_analyst().await.approve_oldest_review().await;
}

async fn complete_recovery(session: &ApiClient, new_pin: &str) -> ApiResponse {
    session.post("/auth/pin-recovery/complete", json!({ "newPin": new_pin })).await
}

#[sqlx::test]
async fn recovery_replaces_pin_and_other_session(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    let limited_session = app.open_limited_session(&driver.phone).await;
    obtain_approved_recovery(&app, &limited_session).await;

    let session = app.client.with_session(complete_recovery(&limited_session, NEW_PIN).await);

    session.get("/account").await.assert_success();
    session.submit_pin(PIN).await.assert_problem(422, "incorrect_pin");
    assert_eq!(driver.get("/account").await.body["endReason"], "replaced");
}

#[sqlx::test]
async fn recovery_clears_three_lockouts(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    for _ in 0..3 {
        app.advance_clock(SignedDuration::from_mins(30));
        driver.lock_pin().await;
    }
    obtain_approved_recovery(&app, &driver).await;

    complete_recovery(&driver, NEW_PIN).await.assert_success();

    assert_eq!(driver.submit_pin(NEW_PIN).await.status, 200);
}

#[sqlx::test]
async fn new_pin_needs_staff_approval(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let session = app.open_limited_session(&app.create_driver().await.phone).await;
    request_recovery(&session).await;

    complete_recovery(&session, NEW_PIN).await.assert_problem(409, "recovery_not_approved");
}

#[sqlx::test]
async fn approval_serves_only_requesting_session(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    obtain_approved_recovery(&app, &driver).await;
    let other_session = app.open_limited_session(&driver.phone).await;

    complete_recovery(&other_session, NEW_PIN).await.assert_problem(409, "recovery_not_approved");
}

#[sqlx::test]
async fn completed_recovery_replays_only_with_same_pin(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let session = app.open_limited_session(&app.create_driver().await.phone).await;
    obtain_approved_recovery(&app, &session).await;
    complete_recovery(&session, NEW_PIN).await.assert_success();

    complete_recovery(&session, NEW_PIN).await.assert_success();
    complete_recovery(&session, "264809").await.assert_problem(422, "incorrect_pin");
}

#[sqlx::test]
async fn weak_pin_does_not_consume_approval(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    obtain_approved_recovery(&app, &driver).await;

    complete_recovery(&driver, "123456").await.assert_field_errors(&["newPin"]);

    assert_eq!(driver.get("/auth/pin-recovery").await.body["status"], "approved");
}

#[sqlx::test]
async fn repeated_request_is_queued_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;

    join_all((0..3).map(|_| request_recovery(&driver))).await;

    assert_eq!(app.create_analyst().await.list_pending_reviews().await.len(), 1);
    assert_eq!(app.list_photo_files().len(), 1);
}

#[sqlx::test]
async fn rejected_recovery_can_be_requested_again(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    request_recovery(&driver).await;

    app.create_analyst().await.reject_oldest_review("Tire a selfie sem boné.").await;

    assert_eq!(
        driver.get("/auth/pin-recovery").await.body["rejectionReason"],
        "Tire a selfie sem boné."
    );
    assert_eq!(request_recovery(&driver).await["status"], "pending");
}

#[sqlx::test]
async fn stolen_phone_report_cancels_recovery_of_other_session(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    request_recovery(&driver).await;
    let session = app.open_limited_session(&driver.email).await;

    session.post("/auth/stolen-phone", json!({})).await.assert_success();

    assert!(app.create_analyst().await.list_pending_reviews().await.is_empty());
}

#[sqlx::test]
async fn unused_approval_lapses_after_seven_days(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    obtain_approved_recovery(&app, &driver).await;

    app.advance_clock(SignedDuration::from_hours(7 * 24));

    complete_recovery(&driver, NEW_PIN).await.assert_problem(409, "recovery_not_approved");
    assert_eq!(request_recovery(&driver).await["status"], "pending");
}

#[sqlx::test]
async fn session_waits_days_for_staff_decision(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let session = app.open_limited_session(&app.create_driver().await.phone).await;
    request_recovery(&session).await;

    app.advance_clock(SignedDuration::from_hours(3 * 24));
    app.create_analyst().await.approve_oldest_review().await;

    assert_eq!(complete_recovery(&session, NEW_PIN).await.status, 200);
}

#[sqlx::test]
async fn unapproved_recovery_does_not_confirm_birth_date(pool: PgPool) {
    const BIRTH_DATE_PIN: &str = "140384";
    let app = TestApp::new(pool).await;
    let session = app.open_limited_session(&app.create_driver().await.phone).await;

    let response = complete_recovery(&session, BIRTH_DATE_PIN).await;

    response.assert_problem(409, "recovery_not_approved");
}
