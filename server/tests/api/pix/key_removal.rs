use jiff::SignedDuration;
use serde_json::json;
use sqlx::PgPool;
use wiremock::ResponseTemplate;

use crate::support::app::TestApp;
use crate::support::driver::{PIN, TestDriver};
use crate::support::gateway::respond_with_json;
use crate::support::pix::{PERSON_KEY, build_bank_account};

/// Returns a driver with a CPF key, and the key's path.
async fn create_driver_with_key(app: &TestApp) -> (TestDriver, String) {
    let driver = app.create_driver().await;
    let key = driver.register_pix_key("cpf").await.assert_success();
    (driver, format!("/pix/keys/{}", key["id"].as_str().unwrap()))
}

#[sqlx::test]
async fn removal_keeps_the_other_keys(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let (driver, key_path) = create_driver_with_key(&app).await;
    driver.register_pix_key("email").await.assert_success();

    driver.delete(&key_path).await.assert_success();

    assert_eq!(driver.list_pix_key_values().await, [driver.email.as_str()]);
}

#[sqlx::test]
async fn removed_key_can_be_registered_again(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let (driver, key_path) = create_driver_with_key(&app).await;
    driver.delete(&key_path).await.assert_success();

    driver.register_pix_key("cpf").await.assert_success();
}

#[sqlx::test]
async fn removed_key_is_not_found_while_the_directory_lists_it(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let (owner, key_path) = create_driver_with_key(&app).await;
    let mut stale_entry = build_bank_account(PERSON_KEY);
    stale_entry["ispb"] = json!(app.settings["INSTITUTION_ISPB"]);
    app.mock_gateway("POST", "/pix/key-lookups", respond_with_json(stale_entry)).await;

    owner.delete(&key_path).await.assert_success();

    let payer = app.create_driver().await;
    payer.look_up_pix_key(&owner.cpf).await.assert_problem(404, "pix_key_not_found");
}

#[sqlx::test]
async fn deregistration_is_retried_until_the_gateway_accepts(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let (driver, key_path) = create_driver_with_key(&app).await;
    driver.delete(&key_path).await.assert_success();

    for gateway_status in [503, 204, 204] {
        app.mock_gateway("DELETE", &key_path, ResponseTemplate::new(gateway_status)).await;
        app.run_due_jobs().await;
        app.advance_clock(SignedDuration::from_mins(1));
    }

    assert_eq!(app.count_key_deregistrations().await, 2);
}

#[sqlx::test]
async fn key_of_another_driver_is_not_found(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let (_, key_path) = create_driver_with_key(&app).await;
    let driver = app.create_driver().await;

    driver.delete(&key_path).await.assert_problem(404, "not_found");
    driver.get(&format!("{key_path}/code")).await.assert_problem(404, "not_found");
}

#[sqlx::test]
async fn closing_the_account_deregisters_every_key(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let (driver, _) = create_driver_with_key(&app).await;
    driver.register_pix_key("random").await.assert_success();

    driver.post("/account/closure", json!({ "pin": PIN })).await.assert_success();
    app.run_due_jobs().await;

    assert_eq!(app.count_key_deregistrations().await, 2);
}
