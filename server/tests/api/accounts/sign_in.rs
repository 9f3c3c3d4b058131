use futures_util::future::join_all;
use jiff::SignedDuration;
use serde_json::json;
use sqlx::PgPool;

use crate::support::accounts::APPLICANT_PHONE;
use crate::support::app::TestApp;
use crate::support::driver::{INCORRECT_PIN, PIN};

#[sqlx::test]
async fn next_step_depends_on_account(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;

    for (contact, expected_step) in
        [(&*driver.phone, "pin"), (&driver.email, "pin"), (APPLICANT_PHONE, "onboarding")]
    {
        let code = app.receive_sign_in_code(contact).await;

        assert_eq!(
            app.client.verify_sign_in_code(contact, &code).await.body["nextStep"],
            expected_step
        );
    }
}

#[sqlx::test]
async fn limited_session_needs_pin(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    let session = app.open_limited_session(&driver.phone).await;

    for path in ["/account", "/profile", "/notifications", "/onboarding/status"] {
        session.get(path).await.assert_problem(403, "pin_required");
    }
    session
        .post("/contacts/code", json!({ "contact": APPLICANT_PHONE }))
        .await
        .assert_problem(403, "pin_required");
}

#[sqlx::test]
async fn code_alone_does_not_end_other_session(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;

    app.open_limited_session(&driver.phone).await;

    assert_eq!(driver.get("/account").await.status, 200);
}

#[sqlx::test]
async fn sign_in_ends_other_session_with_reason(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;

    app.open_full_session(&driver.email).await;

    let response = driver.get("/account").await;
    response.assert_problem(401, "invalid_token");
    assert_eq!(response.body["endReason"], "replaced");
}

#[sqlx::test]
async fn sign_in_notifies_driver(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;

    let session = app.open_full_session(&driver.phone).await;

    assert_eq!(session.list_notifications().await[0]["title"], "Novo acesso à conta");
}

#[sqlx::test]
async fn pin_step_can_be_retried_for_ten_minutes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    let session = app.open_limited_session(&driver.phone).await;
    session.submit_pin(PIN).await.assert_success();

    app.advance_clock(SignedDuration::from_mins(9));
    session.submit_pin(PIN).await.assert_success();
    app.advance_clock(SignedDuration::from_mins(1));
    session.submit_pin(PIN).await.assert_problem(401, "invalid_token");
}

#[sqlx::test]
async fn pin_step_needs_account(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let session = app.open_limited_session(APPLICANT_PHONE).await;

    session.submit_pin(PIN).await.assert_problem(403, "account_required");
}

#[sqlx::test]
async fn twenty_parallel_incorrect_pins_get_five_attempts(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;

    let responses = join_all((0..20).map(|_| driver.submit_pin(INCORRECT_PIN))).await;

    // The fifth attempt is the first 423.
    assert_eq!(responses.iter().filter(|response| response.status == 422).count(), 4);
    assert_eq!(responses.iter().filter(|response| response.status == 423).count(), 16);
    assert!(!driver.get_account().await.is_pin_recovery_required);
}

#[sqlx::test]
async fn parallel_correct_pins_never_lock(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;

    let responses = join_all((0..10).map(|_| driver.submit_pin(PIN))).await;

    assert!(responses.iter().all(|response| response.status == 200));
}

#[sqlx::test]
async fn pin_lock_lasts_thirty_minutes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    join_all((0..5).map(|_| driver.submit_pin(INCORRECT_PIN))).await;

    app.advance_clock(SignedDuration::from_mins(29));
    driver.submit_pin(PIN).await.assert_problem(423, "pin_locked");
    app.advance_clock(SignedDuration::from_mins(1));
    driver.submit_pin(PIN).await.assert_success();
}

#[sqlx::test]
async fn pin_prompts_share_one_counter(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    driver.post("/profile/export", json!({ "pin": INCORRECT_PIN })).await;
    driver.post("/account/closure", json!({ "pin": INCORRECT_PIN })).await;

    let response = app.open_limited_session(&driver.phone).await.submit_pin(INCORRECT_PIN).await;

    assert_eq!(response.body["remainingAttempts"], 2);
}

#[sqlx::test]
async fn correct_pin_resets_counter(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    driver.submit_pin(INCORRECT_PIN).await;
    driver.submit_pin(PIN).await.assert_success();

    assert_eq!(driver.submit_pin(INCORRECT_PIN).await.body["remainingAttempts"], 4);
}

#[sqlx::test]
async fn three_lockouts_require_recovery(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    for _ in 0..3 {
        join_all((0..5).map(|_| driver.submit_pin(INCORRECT_PIN))).await;
        app.advance_clock(SignedDuration::from_mins(30));
    }

    let response = driver.submit_pin(PIN).await;

    response.assert_problem(423, "pin_locked");
    assert_eq!(response.body["isRecoveryRequired"], true);
}

#[sqlx::test]
async fn sign_out_invalidates_token(pool: PgPool) {
    let app = TestApp::new(pool).await;

    for session in
        [app.create_driver().await.client, app.open_limited_session(APPLICANT_PHONE).await]
    {
        session.delete("/auth/session").await.assert_success();

        session.get("/account").await.assert_problem(401, "invalid_token");
    }
}

#[sqlx::test]
async fn session_ends_after_ninety_idle_days(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;

    for _ in 0..2 {
        app.advance_clock(SignedDuration::from_hours(89 * 24));
        driver.get("/account").await.assert_success();
    }
    app.advance_clock(SignedDuration::from_hours(90 * 24));
    driver.get("/account").await.assert_problem(401, "invalid_token");
}

#[sqlx::test]
async fn stolen_phone_report_ends_only_other_sessions(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    let session = app.open_limited_session(&driver.email).await;

    session.post("/auth/stolen-phone", json!({})).await.assert_success();

    assert_eq!(driver.get("/account").await.body["endReason"], "reported_stolen");
    assert_eq!(session.submit_pin(PIN).await.status, 200);
}
