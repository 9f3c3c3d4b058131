use futures_util::future::join_all;
use jiff::SignedDuration;
use serde_json::json;
use sqlx::PgPool;
use wiremock::ResponseTemplate;

use crate::support::accounts::{APPLICANT_CPF, APPLICANT_EMAIL, APPLICANT_PHONE};
use crate::support::app::TestApp;
use crate::support::driver::INCORRECT_PIN;

#[sqlx::test]
async fn application_opens_account_in_review(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = app.create_applicant().await;

    let session = app.client.with_session(applicant.submit_application().await);

    assert_eq!(session.get("/account").await.body["kycStatus"], "pending_review");
}

#[sqlx::test]
async fn application_is_stored_normalised(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut applicant = app.create_applicant().await;
    applicant.application["name"] = json!(" Conceição  D’Ávila Sant'Anna-Müller ");
    applicant.application["email"] = json!("Jonas@Example.com ");
    applicant.application["address"]["uf"] = json!("mt");

    applicant.submit_application().await.assert_success();

    let profile = applicant.get("/profile").await.assert_success();
    assert_eq!(profile["name"], "Conceição D'Ávila Sant'Anna-Müller");
    assert_eq!(
        [&profile["cpf"], &profile["phone"], &profile["email"]],
        [APPLICANT_CPF, APPLICANT_PHONE, APPLICANT_EMAIL]
    );
    assert_eq!([&profile["address"]["cep"], &profile["address"]["uf"]], ["78700000", "MT"]);
}

#[sqlx::test]
async fn refusal_names_every_invalid_personal_field(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut applicant = app.create_applicant().await;
    applicant.application["name"] = json!("Jonas");
    applicant.application["cpf"] = json!("020.596.505-94");
    applicant.application["address"]["street"] = json!("\u{0} ");
    applicant.application["address"]["city"] = json!("a".repeat(101));

    applicant.submit_application().await.assert_field_errors(&[
        "address.city",
        "address.street",
        "cpf",
        "name",
    ]);
}

#[sqlx::test]
async fn eighteenth_birthday_starts_at_brasilia_midnight(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut applicant = app.create_applicant().await;
    applicant.application["birthDate"] = json!("2009-01-09");

    app.set_clock("2027-01-08T23:59:59-03:00");
    applicant.submit_application().await.assert_field_errors(&["birthDate"]);
    app.set_clock("2027-01-09T00:00:00-03:00");
    applicant.submit_application().await.assert_success();
}

#[sqlx::test]
async fn refuses_weak_pin(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut applicant = app.create_applicant().await;

    for pin in ["111111", "123456", "140384"] {
        applicant.application["pin"] = json!(pin);

        applicant.submit_application().await.assert_field_errors(&["pin"]);
    }
}

#[sqlx::test]
async fn refuses_outdated_terms(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut applicant = app.create_applicant().await;
    applicant.application["termsVersion"] = json!("2020-01");

    applicant.submit_application().await.assert_field_errors(&["termsVersion"]);
}

#[sqlx::test]
async fn refuses_email_verified_by_another_session(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut applicant = app.create_applicant().await;
    applicant.client = app.open_limited_session(APPLICANT_PHONE).await;

    applicant.submit_application().await.assert_field_errors(&["email"]);
}

#[sqlx::test]
async fn session_opened_by_email_must_prove_phone(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut applicant = app.create_applicant().await;
    applicant.client = app.open_limited_session(APPLICANT_EMAIL).await;

    applicant.submit_application().await.assert_field_errors(&["phone"]);
    app.prove_contact(&applicant, APPLICANT_PHONE).await;
    applicant.submit_application().await.assert_success();
}

#[sqlx::test]
async fn refuses_duplicate_cpf_and_stores_no_photo(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut applicant = app.create_applicant().await;
    applicant.application["cpf"] = json!(app.create_driver().await.cpf);

    applicant.submit_application().await.assert_field_errors(&["cpf"]);
    assert!(app.list_photo_files().is_empty());
}

#[sqlx::test]
async fn refuses_duplicate_email(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    let applicant = app.create_applicant_with_contacts(APPLICANT_PHONE, &driver.email).await;

    applicant.submit_application().await.assert_field_errors(&["email"]);
}

#[sqlx::test]
async fn refuses_duplicate_phone(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = app.create_applicant().await;
    app.prove_contact(&applicant, &app.create_driver().await.phone).await;

    applicant.submit_application().await.assert_field_errors(&["phone"]);
}

#[sqlx::test]
async fn retries_open_one_account(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = app.create_applicant().await;

    let parallel_responses = join_all((0..3).map(|_| applicant.submit_application())).await;
    let late_body = applicant.submit_application().await.assert_success();

    assert!(parallel_responses.iter().all(|response| response.body == late_body));
    assert_eq!(app.list_gateway_requests("/identity-checks").await.len(), 1);
    assert_eq!(app.list_photo_files().len(), 2);
}

#[sqlx::test]
async fn retry_refuses_different_pin(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut applicant = app.create_pending_applicant().await;
    applicant.application["pin"] = json!(INCORRECT_PIN);

    applicant.submit_application().await.assert_field_errors(&["pin"]);
}

#[sqlx::test]
async fn onboarding_does_not_replace_pin_step(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut applicant = app.create_pending_applicant().await;
    applicant.client = app.open_limited_session(APPLICANT_PHONE).await;

    applicant.submit_application().await.assert_problem(403, "pin_required");
}

#[sqlx::test]
async fn gateway_approval_applies_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = app.create_pending_applicant().await;

    join_all((0..3).map(|_| app.send_identity_result("approved", &[]))).await;

    assert_eq!(applicant.get("/account").await.body["kycStatus"], "approved");
    assert_eq!(applicant.list_notifications().await.len(), 1);
}

#[sqlx::test]
async fn flagged_application_stays_in_review(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = app.create_pending_applicant().await;

    app.send_identity_result("flagged", &["name_mismatch"]).await.assert_success();
    app.send_identity_result("approved", &[]).await.assert_success();

    assert_eq!(applicant.get("/onboarding/status").await.body["kycStatus"], "pending_review");
}

#[sqlx::test]
async fn identity_check_is_retried_until_accepted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.mock_gateway("POST", "/identity-checks", ResponseTemplate::new(503)).await;
    app.create_pending_applicant().await;
    app.mock_gateway("POST", "/identity-checks", ResponseTemplate::new(204)).await;

    for _ in 0..3 {
        app.advance_clock(SignedDuration::from_mins(1));
        app.run_due_jobs().await;
    }

    let checks = app.list_gateway_requests("/identity-checks").await;
    assert_eq!(checks.len(), 2);
    assert_eq!(checks[0], checks[1]);
}

#[sqlx::test]
async fn terms_do_not_mention_credit(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let text = app.client.get("/terms").await.assert_success().to_string().to_lowercase();

    assert!(!text.contains("crédit") && !text.contains("credit"));
}

#[sqlx::test]
async fn application_can_be_submitted_a_week_after_its_codes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = app.create_applicant().await;

    app.advance_clock(SignedDuration::from_hours(7 * 24));

    assert_eq!(applicant.submit_application().await.status, 200);
}
