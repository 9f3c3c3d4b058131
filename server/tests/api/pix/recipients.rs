use jiff::SignedDuration;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::driver::TestDriver;
use crate::support::gateway::respond_with_json;
use crate::support::pix::{COMPANY_KEY, PERSON_CPF, PERSON_KEY, build_bank_account};

async fn list_recipient_names(driver: &TestDriver) -> Vec<Value> {
    let page = driver.get("/pix/recipients").await.assert_success();
    page["items"].as_array().unwrap().iter().map(|item| item["name"].clone()).collect()
}

async fn get_last_recipient_lookup_path(driver: &TestDriver) -> String {
    let page = driver.get("/pix/recipients").await.assert_success();
    format!("/pix/recipients/{}/lookup", page["items"][0]["id"].as_str().unwrap())
}

#[sqlx::test]
async fn each_recipient_is_listed_once_newest_first(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver_with_balance(1_000).await;

    for key in [PERSON_KEY, COMPANY_KEY, PERSON_CPF] {
        driver.send_pix(key, 100).await.assert_success();
    }

    assert_eq!(list_recipient_names(&driver).await, ["João Batista Lima", "Borracharia 163 Ltda"]);
}

#[sqlx::test]
async fn recipient_of_a_rejected_transfer_is_not_listed(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    app.mock_payment_status("rejected").await;
    let driver = app.create_driver_with_balance(1_000).await;

    driver.send_pix(PERSON_KEY, 100).await.assert_success();

    assert!(list_recipient_names(&driver).await.is_empty());
}

#[sqlx::test]
async fn recent_recipient_lookup_shows_the_current_owner_of_the_key(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver_with_balance(1_000).await;
    driver.send_pix(PERSON_KEY, 100).await.assert_success();
    let new_owner = respond_with_json(build_bank_account(COMPANY_KEY));
    app.mock_gateway("POST", "/pix/key-lookups", new_owner).await;

    let response = driver.post(&get_last_recipient_lookup_path(&driver).await, json!({})).await;

    assert_eq!(response.assert_success()["name"], "Borracharia 163 Ltda");
}

#[sqlx::test]
async fn recipient_of_another_driver_is_not_found(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver_with_balance(1_000).await;
    driver.send_pix(PERSON_KEY, 100).await.assert_success();
    let path = get_last_recipient_lookup_path(&driver).await;

    app.create_driver().await.post(&path, json!({})).await.assert_problem(404, "not_found");
}

#[sqlx::test]
async fn lookup_lists_recent_payments_to_the_same_person_by_any_key(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver_with_balance(1_000).await;
    driver.send_pix(PERSON_KEY, 100).await.assert_success();
    driver.send_pix(COMPANY_KEY, 200).await.assert_success();
    app.advance_clock(SignedDuration::from_mins(10));

    assert_eq!(
        driver.look_up_pix_key(PERSON_CPF).await.body["recentPayments"],
        json!([{ "amountCents": 100, "createdAt": "2027-01-08T13:00:00Z" }])
    );
}

#[sqlx::test]
async fn payment_older_than_10_minutes_is_not_recent(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver_with_balance(1_000).await;
    driver.send_pix(PERSON_KEY, 100).await.assert_success();
    app.advance_clock(SignedDuration::from_secs(601));

    assert_eq!(driver.look_up_pix_key(PERSON_KEY).await.body["recentPayments"], json!([]));
}
