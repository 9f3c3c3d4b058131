use serde_json::json;
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::client::{ApiClient, ApiResponse};
use crate::support::driver::{INCORRECT_PIN, PIN};

const NEW_PHONE: &str = "+5541988776655";
const NEW_PIN: &str = "730418";

async fn change_contact(session: &ApiClient, contact: &str, pin: &str) -> ApiResponse {
    session.put("/profile/contact", json!({ "contact": contact, "pin": pin })).await
}

async fn change_pin(session: &ApiClient, pin: &str, new_pin: &str) -> ApiResponse {
    session.put("/profile/pin", json!({ "pin": pin, "newPin": new_pin })).await
}

#[sqlx::test]
async fn support_contact_comes_from_configuration(pool: PgPool) {
    let app = TestApp::with_settings(pool, &[("SUPPORT_PHONE", "0800 111 2222")]).await;
    let driver = app.create_driver().await;

    assert_eq!(driver.get("/profile").await.body["support"]["phone"], "0800 111 2222");
}

#[sqlx::test]
async fn address_may_disagree_with_cep(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    let address = json!({
        "cep": "78900000", "street": "BR-116", "number": "km 118", "complement": "Pátio 2",
        "district": null, "city": "Curitiba", "uf": "PR",
    });

    driver.put("/profile/address", address.clone()).await.assert_success();

    assert_eq!(driver.get("/profile").await.body["address"], address);
}

#[sqlx::test]
async fn sign_in_follows_changed_contact(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    app.prove_contact(&driver, NEW_PHONE).await;

    change_contact(&driver, "(41) 98877-6655", PIN).await.assert_success();

    app.open_limited_session(&driver.phone)
        .await
        .submit_pin(PIN)
        .await
        .assert_problem(403, "account_required");
    app.open_limited_session(NEW_PHONE).await.submit_pin(PIN).await.assert_success();
}

#[sqlx::test]
async fn contact_change_warns_previous_contact_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    app.prove_contact(&driver, "nova@example.com").await;

    for _ in 0..2 {
        change_contact(&driver, "nova@example.com", PIN).await.assert_success();
    }

    assert_eq!(app.list_contact_messages(&driver.email).await.len(), 1);
}

#[sqlx::test]
async fn contact_change_ends_session_of_previous_contact(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    let previous_session = app.open_limited_session(&driver.phone).await;
    app.prove_contact(&driver, NEW_PHONE).await;

    change_contact(&driver, NEW_PHONE, PIN).await.assert_success();

    previous_session.submit_pin(PIN).await.assert_problem(401, "invalid_token");
}

#[sqlx::test]
async fn contact_change_needs_code(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;

    change_contact(&driver, NEW_PHONE, PIN).await.assert_field_errors(&["contact"]);
}

#[sqlx::test]
async fn contact_change_refuses_contact_of_another_account(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (driver, other_driver) = (app.create_driver().await, app.create_driver().await);
    app.prove_contact(&driver, &other_driver.phone).await;

    change_contact(&driver, &other_driver.phone, PIN).await.assert_field_errors(&["phone"]);
}

#[sqlx::test]
async fn sensitive_operations_need_pin(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    app.prove_contact(&driver, NEW_PHONE).await;

    for response in [
        change_contact(&driver, NEW_PHONE, INCORRECT_PIN).await,
        change_pin(&driver, INCORRECT_PIN, NEW_PIN).await,
        driver.post("/profile/export", json!({ "pin": INCORRECT_PIN })).await,
        driver.post("/account/closure", json!({ "pin": INCORRECT_PIN })).await,
    ] {
        response.assert_problem(422, "incorrect_pin");
    }
}

#[sqlx::test]
async fn pin_change_replaces_pin(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;

    change_pin(&driver, PIN, NEW_PIN).await.assert_success();

    driver.submit_pin(PIN).await.assert_problem(422, "incorrect_pin");
    driver.submit_pin(NEW_PIN).await.assert_success();
}

#[sqlx::test]
async fn pin_change_refuses_weak_or_unchanged_pin(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;

    for new_pin in ["654321", "140384", PIN] {
        change_pin(&driver, PIN, new_pin).await.assert_field_errors(&["newPin"]);
    }
}

#[sqlx::test]
async fn export_holds_only_own_data(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver_with_balance(12_345).await;
    app.create_driver_with_balance(99_900).await;

    let export = driver.post("/profile/export", json!({ "pin": PIN })).await.assert_success();

    assert_eq!(export["profile"]["cpf"], driver.cpf);
    assert_eq!(export["transactions"].as_array().unwrap().len(), 1);
    assert_eq!(export["transactions"][0]["amountCents"], 12_345);
}

#[sqlx::test]
async fn export_includes_ticket_messages(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    let transaction = app.credit_driver(&driver, 100).await;
    for message in ["Não reconheço.", "Foi ontem."] {
        driver
            .post("/tickets", json!({ "transactionId": transaction.id, "message": message }))
            .await
            .assert_success();
    }

    let export = driver.post("/profile/export", json!({ "pin": PIN })).await.assert_success();

    assert_eq!(export["tickets"][0]["description"], "Não reconheço.");
    assert_eq!(export["tickets"][0]["messages"][0]["text"], "Foi ontem.");
}
