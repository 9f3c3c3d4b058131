use futures_util::future::join_all;
use jiff::SignedDuration;
use serde_json::json;
use sqlx::PgPool;
use wiremock::ResponseTemplate;

use crate::support::app::TestApp;
use crate::support::client::ApiResponse;
use crate::support::driver::TestDriver;
use crate::support::gateway::respond_with_json;
use crate::support::pix::{GENERATED_KEY, PERSON_CPF};

async fn register_email(driver: &TestDriver, email: &str) -> ApiResponse {
    driver.post("/pix/keys", json!({ "keyType": "email", "value": email })).await
}

#[sqlx::test]
async fn own_cpf_and_contacts_need_no_code(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver().await;

    for key_type in ["cpf", "phone", "email"] {
        driver.register_pix_key(key_type).await.assert_success();
    }

    assert_eq!(driver.list_pix_key_values().await, [&*driver.cpf, &driver.phone, &driver.email]);
}

#[sqlx::test]
async fn random_key_comes_from_the_directory(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver().await;

    assert_eq!(driver.register_pix_key("random").await.assert_success()["value"], GENERATED_KEY);
}

#[sqlx::test]
async fn second_random_key_is_refused(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver().await;
    driver.register_pix_key("random").await.assert_success();

    driver.register_pix_key("random").await.assert_problem(409, "random_key_exists");
}

#[sqlx::test]
async fn cpf_of_another_person_is_refused(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver().await;

    let response = driver.post("/pix/keys", json!({ "keyType": "cpf", "value": PERSON_CPF })).await;

    response.assert_problem(422, "document_not_own");
}

#[sqlx::test]
async fn further_contact_needs_its_code(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver().await;
    register_email(&driver, "frete@example.com").await.assert_problem(422, "contact_not_verified");

    app.prove_contact(&driver, "frete@example.com").await;

    register_email(&driver, " Frete@Example.com").await.assert_success();
}

#[sqlx::test]
async fn key_of_another_account_is_refused(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let (owner, driver) = (app.create_driver().await, app.create_driver().await);
    owner.register_pix_key("email").await.assert_success();
    app.prove_contact(&driver, &owner.email).await;

    register_email(&driver, &owner.email).await.assert_problem(409, "pix_key_already_registered");
}

#[sqlx::test]
async fn parallel_registrations_stop_at_five_keys(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver().await;
    let emails: Vec<String> = (0..7).map(|index| format!("frete{index}@example.com")).collect();
    for email in &emails {
        app.prove_contact(&driver, email).await;
    }

    join_all(emails.iter().map(|email| register_email(&driver, email))).await;

    assert_eq!(driver.list_pix_key_values().await.len(), 5);
    driver.register_pix_key("cpf").await.assert_problem(422, "pix_key_limit_reached");
}

#[sqlx::test]
async fn key_at_another_bank_names_its_holder(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;

    for (outcome, expected_code) in [
        ("held_by_same_owner", "pix_key_held_elsewhere"),
        ("held_by_other_owner", "pix_key_owned_by_other"),
    ] {
        let result = respond_with_json(json!({ "outcome": outcome }));
        app.mock_gateway("PUT", "/pix/keys/.+", result).await;

        driver.register_pix_key("phone").await.assert_problem(409, expected_code);
    }
}

#[sqlx::test]
async fn registration_without_a_result_is_deregistered(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.mock_gateway("PUT", "/pix/keys/.+", ResponseTemplate::new(504)).await;
    let driver = app.create_driver().await;
    driver.register_pix_key("cpf").await.assert_problem(424, "gateway_unavailable");

    app.advance_clock(SignedDuration::from_mins(2));
    app.run_due_jobs().await;

    assert_eq!(app.count_key_deregistrations().await, 1);
}

#[sqlx::test]
async fn blocked_account_cannot_register(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver().await;
    app.set_account_status(&driver, "blocked").await;

    driver.register_pix_key("cpf").await.assert_problem(403, "account_not_active");
}
