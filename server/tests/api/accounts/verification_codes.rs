use futures_util::future::join_all;
use jiff::SignedDuration;
use serde_json::json;
use sqlx::PgPool;
use wiremock::ResponseTemplate;

use crate::support::accounts::{APPLICANT_EMAIL as EMAIL, APPLICANT_PHONE as PHONE};
use crate::support::app::TestApp;
use crate::support::client::ApiClient;
use crate::support::smtp::UNKNOWN_MAILBOX;

/// Seven digits, so that it never equals the random code.
const INCORRECT_CODE: &str = "0000000";

async fn start_app_behind_proxy(pool: PgPool) -> TestApp {
    TestApp::with_settings(pool, &[("TRUSTED_PROXIES", "127.0.0.1/32")]).await
}

fn build_requester(app: &TestApp, index: u8) -> ApiClient {
    app.client.with_header("x-forwarded-for", &format!("203.0.113.{index}"))
}

async fn enter_incorrect_codes(requester: &ApiClient, attempt_count: usize) {
    for _ in 0..attempt_count {
        let response = requester.verify_sign_in_code(PHONE, INCORRECT_CODE).await;
        response.assert_problem(422, "incorrect_verification_code");
    }
}

#[sqlx::test]
async fn accepts_phone_as_typed(pool: PgPool) {
    let app = TestApp::new(pool).await;

    for typed_phone in ["+55 65 99942-5847", "065999425847", "(65) 9 9942.5847", "5565999425847"] {
        app.client.request_sign_in_code(typed_phone).await.assert_success();
        let code = app.read_contact_code(PHONE).await;

        app.client.verify_sign_in_code(typed_phone, &code).await.assert_success();
    }
}

#[sqlx::test]
async fn accepts_code_pasted_with_spaces(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let code = app.receive_sign_in_code(EMAIL).await;

    let response = app
        .client
        .verify_sign_in_code(" Jonas@Example.com", &format!("{} {}\n", &code[..3], &code[3..]))
        .await;

    assert_eq!(response.status, 200);
}

#[sqlx::test]
async fn refuses_malformed_contact(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.client.request_sign_in_code("99942-5847").await.assert_field_errors(&["contact"]);
}

#[sqlx::test]
async fn response_does_not_reveal_account(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;

    let known = app.client.request_sign_in_code(&driver.phone).await;
    let unknown = app.client.request_sign_in_code(PHONE).await;

    assert_eq!((known.status, known.text), (unknown.status, unknown.text));
}

#[sqlx::test]
async fn code_works_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let code = app.receive_sign_in_code(PHONE).await;

    let responses = join_all((0..4).map(|_| app.client.verify_sign_in_code(PHONE, &code))).await;

    assert_eq!(responses.iter().filter(|response| response.status == 200).count(), 1);
}

#[sqlx::test]
async fn code_lasts_ten_minutes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let sms_code = app.receive_sign_in_code(PHONE).await;
    let email_code = app.receive_sign_in_code(EMAIL).await;

    app.advance_clock(SignedDuration::from_secs(599));
    app.client.verify_sign_in_code(PHONE, &sms_code).await.assert_success();
    app.advance_clock(SignedDuration::from_secs(1));
    app.client
        .verify_sign_in_code(EMAIL, &email_code)
        .await
        .assert_problem(422, "incorrect_verification_code");
}

#[sqlx::test]
async fn contact_code_does_not_sign_in(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    driver.post("/contacts/code", json!({ "contact": PHONE })).await.assert_success();

    let response = app.client.verify_sign_in_code(PHONE, &app.read_contact_code(PHONE).await).await;

    response.assert_problem(422, "incorrect_verification_code");
}

#[sqlx::test]
async fn resend_waits_thirty_seconds(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.receive_sign_in_code(PHONE).await;
    app.advance_clock(SignedDuration::from_secs(18));

    let response = app.client.request_sign_in_code(PHONE).await;

    response.assert_problem(429, "rate_limited");
    assert_eq!(response.headers["retry-after"], "12");
}

#[sqlx::test]
async fn contact_receives_ten_codes_an_hour(pool: PgPool) {
    let app = TestApp::new(pool).await;
    for _ in 0..10 {
        app.receive_sign_in_code(PHONE).await;
        app.advance_clock(SignedDuration::from_secs(30));
    }

    let response = app.client.request_sign_in_code(PHONE).await;

    assert_eq!(response.body["retryAfterSeconds"], 3600 - 300);
}

#[sqlx::test]
async fn session_requests_ten_codes_an_hour(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    for index in 0..10 {
        driver
            .post("/contacts/code", json!({ "contact": format!("6598888000{index}") }))
            .await
            .assert_success();
    }

    let response = driver.post("/contacts/code", json!({ "contact": PHONE })).await;

    response.assert_problem(429, "rate_limited");
}

#[sqlx::test]
async fn failed_delivery_does_not_delay_retry(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.mock_gateway("POST", "/sms", ResponseTemplate::new(503)).await;
    app.client.request_sign_in_code(PHONE).await.assert_problem(424, "gateway_unavailable");
    app.mock_gateway("POST", "/sms", ResponseTemplate::new(204)).await;

    assert_eq!(app.client.request_sign_in_code(PHONE).await.status, 204);
}

#[sqlx::test]
async fn rejected_mailbox_is_named_as_the_cause(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.client.request_sign_in_code(UNKNOWN_MAILBOX).await;

    assert_eq!(response.body["title"], "Não conseguimos enviar o e-mail. Confira o endereço.");
}

#[sqlx::test]
async fn parallel_guesses_get_five_attempts(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.receive_sign_in_code(PHONE).await;

    let responses =
        join_all((0..20).map(|_| app.client.verify_sign_in_code(PHONE, INCORRECT_CODE))).await;

    assert_eq!(responses.iter().filter(|response| response.status == 422).count(), 5);
    assert_eq!(responses.iter().filter(|response| response.status == 429).count(), 15);
}

#[sqlx::test]
async fn lockout_lasts_fifteen_minutes_despite_new_code(pool: PgPool) {
    let app = TestApp::new(pool).await;
    enter_incorrect_codes(&app.client, 5).await;
    app.advance_clock(SignedDuration::from_mins(14));
    let code = app.receive_sign_in_code(PHONE).await;

    app.client.verify_sign_in_code(PHONE, &code).await.assert_problem(429, "rate_limited");
    app.advance_clock(SignedDuration::from_mins(1));
    app.client.verify_sign_in_code(PHONE, &code).await.assert_success();
}

#[sqlx::test]
async fn lockout_does_not_affect_other_requester(pool: PgPool) {
    let app = start_app_behind_proxy(pool).await;
    let code = app.receive_sign_in_code(PHONE).await;
    enter_incorrect_codes(&build_requester(&app, 1), 5).await;

    assert_eq!(build_requester(&app, 2).verify_sign_in_code(PHONE, &code).await.status, 200);
}

#[sqlx::test]
async fn contact_allows_twenty_failures_an_hour(pool: PgPool) {
    let app = start_app_behind_proxy(pool).await;
    for index in 1..=4 {
        enter_incorrect_codes(&build_requester(&app, index), 5).await;
    }
    let code = app.receive_sign_in_code(PHONE).await;

    let response = build_requester(&app, 5).verify_sign_in_code(PHONE, &code).await;

    assert_eq!(response.body["retryAfterSeconds"], 3600);
}

#[sqlx::test]
async fn cleanup_erases_contacts_without_account(pool: PgPool) {
    let app = TestApp::new(pool.clone()).await;
    app.open_limited_session(PHONE).await;
    enter_incorrect_codes(&app.client, 1).await;

    app.advance_clock(SignedDuration::from_hours(91 * 24));
    app.run_due_jobs().await;

    let contacts: Vec<String> = sqlx::query_scalar(
        "SELECT contact FROM verification_codes UNION SELECT contact FROM verification_failures
         UNION SELECT contact FROM session_contacts",
    )
    .fetch_all(&pool)
    .await
    .unwrap();
    assert!(contacts.is_empty());
}
