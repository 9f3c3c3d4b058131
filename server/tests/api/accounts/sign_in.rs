use jiff::SignedDuration;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::accounts::APPLICANT_PHONE;
use crate::support::app::TestApp;
use crate::support::driver::PIN;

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
async fn limited_session_of_account_cannot_prove_contact(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let session = app.open_limited_session(&app.create_driver().await.phone).await;
    let body = json!({ "contact": APPLICANT_PHONE, "verificationCode": "000000" });

    for path in ["/contacts/code", "/contacts/verify"] {
        session.post(path, body.clone()).await.assert_problem(403, "pin_required");
    }
}

#[sqlx::test]
async fn limited_session_ends_after_24_hours_despite_use(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let session = app.open_limited_session(&app.create_driver().await.phone).await;
    app.advance_clock(SignedDuration::from_hours(23));
    session.get("/auth/pin-recovery").await.assert_success();

    app.advance_clock(SignedDuration::from_hours(1));

    session.submit_pin(PIN).await.assert_problem(401, "invalid_token");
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

#[sqlx::test]
async fn job_deletes_only_idle_sessions(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_pending_applicant().await;
    app.advance_clock(SignedDuration::from_hours(2 * 24));
    let driver = app.create_driver().await;
    app.advance_clock(SignedDuration::from_hours(89 * 24));

    app.run_due_jobs().await;

    let query = sqlx::query_scalar::<_, Uuid>("SELECT account_id FROM sessions");
    assert_eq!(query.fetch_all(&app.state.pool).await.unwrap(), [driver.account_id]);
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
