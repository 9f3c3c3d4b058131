use regex::Regex;
use serde_json::Value;
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::client::ApiResponse;
use crate::support::driver::PIN;
use crate::support::pix::PERSON_CPF;
use crate::support::process::capture_log;
use crate::support::smtp::UNKNOWN_MAILBOX;

const SECRET_SETTINGS: [&str; 6] = [
    "DATABASE_URL",
    "GATEWAY_API_KEY",
    "GATEWAY_WEBHOOK_SECRET",
    "HMAC_SECRET",
    "PIN_PEPPER",
    "TOKEN_SECRET",
];

fn list_request_entries(log: &str, response: &ApiResponse) -> Vec<Value> {
    let request_id = response.headers["x-request-id"].to_str().unwrap();
    log.lines().filter(|line| line.contains(request_id)).map(|line| line.parse().unwrap()).collect()
}

#[sqlx::test]
async fn request_is_logged_as_json_with_its_id(pool: PgPool) {
    let mut app = TestApp::new(pool).await;

    let (response, log) =
        capture_log(&mut app, async |app| app.client.get("/addresses/78700100").await).await;

    let entries = list_request_entries(&log, &response);
    assert_eq!(entries.len(), 1, "{log}");
    assert_eq!(entries[0]["method"], "GET");
    assert_eq!(entries[0]["route"], "/addresses/{cep}");
    assert_eq!(entries[0]["status"], 200);
}

#[sqlx::test]
async fn cause_of_fault_is_logged_with_request_id(pool: PgPool) {
    let mut app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    sqlx::query("DROP TABLE sessions CASCADE").execute(&app.state.pool).await.unwrap();

    let (response, log) = capture_log(&mut app, async |app| {
        app.client.with_token(&driver.token).get("/account").await
    })
    .await;

    response.assert_problem(500, "internal_error");
    let entry = &list_request_entries(&log, &response)[0];
    assert_eq!(entry["level"], "ERROR");
    assert!(entry["message"].as_str().unwrap().contains("sessions"), "{entry}");
}

#[sqlx::test]
async fn debug_log_of_sign_in_and_payment_has_no_secret(pool: PgPool) {
    let mut app = TestApp::with_pix_gateway(pool).await;
    app.settings.insert("RUST_LOG".to_owned(), "debug".to_owned());
    let mut driver = app.create_driver_with_balance(10_000).await;

    let ((code, token), log) = capture_log(&mut app, async |app| {
        app.client.request_sign_in_code(&driver.phone).await.assert_success();
        let code = app.read_contact_code(&driver.phone).await;
        let sign_in = app.client.verify_sign_in_code(&driver.phone, &code).await;
        let body = app.client.with_session(sign_in).submit_pin(PIN).await.assert_success();
        let token = body["token"].as_str().unwrap().to_owned();
        driver.client = app.client.with_token(&token);
        driver.send_pix(PERSON_CPF, 3_000).await.assert_success();
        (code, token)
    })
    .await;

    assert!(log.contains("/pix/keys/lookup") && log.contains("/pix/send"), "{log}");
    let request_secrets = [PIN, &code, &token, &driver.cpf, &driver.phone[1..], PERSON_CPF];
    let setting_secrets = SECRET_SETTINGS.map(|name| app.settings[name].as_str());
    for secret in request_secrets.into_iter().chain(setting_secrets) {
        // The boundaries exclude the same digits inside an id or a timestamp.
        let pattern = Regex::new(&format!(r"[^\w.]{}\W", regex::escape(secret))).unwrap();
        assert_eq!(log.lines().find(|line| pattern.is_match(line)), None);
    }
}

#[sqlx::test]
async fn smtp_rejection_is_logged_without_recipient(pool: PgPool) {
    let mut app = TestApp::new(pool).await;

    let (_, log) =
        capture_log(&mut app, async |app| app.client.request_sign_in_code(UNKNOWN_MAILBOX).await)
            .await;

    assert!(log.contains(r#""status":"550""#) && !log.contains(UNKNOWN_MAILBOX), "{log}");
}
