use futures_util::future::join_all;
use jiff::SignedDuration;
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::staff::STAFF_PASSWORD;

const INCORRECT_PASSWORD: &str = "senha incorreta 1";
/// A code has six digits, so this never matches.
const INCORRECT_CODE: &str = "12345";

#[sqlx::test]
async fn password_and_code_sign_member_in(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;

    let member = analyst.get("/staff/me").await.assert_success();

    assert_eq!(member["email"], analyst.email);
    assert_eq!(member["role"], "analyst");
    assert_eq!(app.list_audit_actions(analyst.id).await, ["staff_signed_in"]);
}

#[sqlx::test]
async fn password_alone_grants_no_access(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let admin = app.create_admin().await;

    let (client, _) = app.start_staff_sign_in(&admin.email, STAFF_PASSWORD).await;

    client.get("/staff/me").await.assert_problem(401, "invalid_token");
}

#[sqlx::test]
async fn pasted_email_and_password_are_accepted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let email = format!(" {} ", app.create_admin().await.email.to_uppercase());

    let response = app.client.submit_staff_password(&email, &format!("{STAFF_PASSWORD}\n")).await;

    assert_eq!(response.status, 204);
}

#[sqlx::test]
async fn code_with_spaces_is_accepted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let admin = app.create_admin().await;
    let (client, code) = app.start_staff_sign_in(&admin.email, STAFF_PASSWORD).await;

    let response = client.submit_staff_code(&format!(" {} {}\n", &code[..3], &code[3..])).await;

    assert_eq!(response.status, 200);
}

#[sqlx::test]
async fn unknown_email_and_incorrect_password_get_same_refusal(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let admin = app.create_admin().await;

    let known = app.client.submit_staff_password(&admin.email, INCORRECT_PASSWORD).await;
    let unknown = app.client.submit_staff_password("ninguem@trecho.example", STAFF_PASSWORD).await;

    known.assert_problem(422, "incorrect_credentials");
    assert_eq!(known.text, unknown.text);
}

#[sqlx::test]
async fn code_requires_session_that_requested_it(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let admin = app.create_admin().await;
    let (_, code) = app.start_staff_sign_in(&admin.email, STAFF_PASSWORD).await;

    app.client.submit_staff_code(&code).await.assert_problem(401, "invalid_token");
}

#[sqlx::test]
async fn sign_in_invalidates_earlier_cookie_and_code(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let admin = app.create_admin().await;
    let (client, code) = app.start_staff_sign_in(&admin.email, STAFF_PASSWORD).await;

    client.submit_staff_code(&code).await.assert_success();

    client.get("/staff/me").await.assert_problem(401, "invalid_token");
    client.submit_staff_code(&code).await.assert_problem(401, "invalid_token");
}

#[sqlx::test]
async fn code_expires_after_10_minutes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let admin = app.create_admin().await;
    let (client, code) = app.start_staff_sign_in(&admin.email, STAFF_PASSWORD).await;

    app.advance_clock(SignedDuration::from_mins(10));

    client.submit_staff_code(&code).await.assert_problem(401, "invalid_token");
}

#[sqlx::test]
async fn parallel_incorrect_passwords_get_10_attempts(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let admin = app.create_admin().await;

    let requests =
        (0..14).map(|_| app.client.submit_staff_password(&admin.email, INCORRECT_PASSWORD));
    let responses = join_all(requests).await;

    assert_eq!(responses.iter().filter(|response| response.status == 422).count(), 10);
    assert_eq!(responses.iter().filter(|response| response.status == 429).count(), 4);
}

#[sqlx::test]
async fn incorrect_codes_throttle_sign_in_for_15_minutes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let admin = app.create_admin().await;
    let (client, code) = app.start_staff_sign_in(&admin.email, STAFF_PASSWORD).await;
    for _ in 0..9 {
        let response = client.submit_staff_code(INCORRECT_CODE).await;
        response.assert_problem(422, "incorrect_verification_code");
    }

    let response = client.submit_staff_code(&code).await;

    response.assert_problem(429, "rate_limited");
    assert_eq!(response.headers["retry-after"], "900");
    assert_eq!(client.submit_staff_password(&admin.email, STAFF_PASSWORD).await.status, 429);
    app.advance_clock(SignedDuration::from_mins(15));
    assert_eq!(client.submit_staff_password(&admin.email, STAFF_PASSWORD).await.status, 204);
}

#[sqlx::test]
async fn completed_sign_ins_are_not_throttled(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let admin = app.create_admin().await;

    for _ in 0..6 {
        let client = app.sign_in_staff(&admin.email, STAFF_PASSWORD).await;
        assert_eq!(client.get("/staff/me").await.status, 200);
    }
}
