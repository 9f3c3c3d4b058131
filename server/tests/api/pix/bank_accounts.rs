use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::gateway::respond_with_json;
use crate::support::pix::{PERSON_CPF, PERSON_KEY, build_bank_account, build_transfer};

const TRECHO_ISPB: &str = "99999001";

async fn start_with_banks(pool: PgPool) -> TestApp {
    let app = TestApp::with_pix_gateway(pool).await;
    for (ispb, name) in [("11111111", "Banco Ipê"), (TRECHO_ISPB, "Trecho")] {
        let bank = respond_with_json(json!({ "ispb": ispb, "name": name }));
        app.mock_gateway("GET", &format!("/pix/banks/{ispb}"), bank).await;
    }
    app
}

fn build_typed_account() -> Value {
    json!({
        "ispb": "11111111",
        "branch": "4321-X",
        "accountNumber": "765.432-1",
        "name": " João  Batista Lima",
        "document": "020.596.505-93",
    })
}

fn build_trecho_account(account_number: &str, cpf: &str) -> Value {
    json!({
        "ispb": TRECHO_ISPB,
        "branch": "1",
        "accountNumber": account_number,
        "name": "Marta",
        "document": cpf,
    })
}

#[sqlx::test]
async fn bank_list_comes_from_the_gateway(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let banks = json!([{ "ispb": "11111111", "code": "111", "name": "Banco Ipê" }]);
    app.mock_gateway("GET", "/pix/banks", respond_with_json(banks.clone())).await;

    let response = app.create_driver().await.get("/pix/banks").await;

    assert_eq!(response.assert_success()["items"], banks);
}

#[sqlx::test]
async fn typed_account_reaches_gateway_normalised(pool: PgPool) {
    let app = start_with_banks(pool).await;
    let driver = app.create_driver_with_balance(1_000).await;

    let lookup = driver.post("/pix/accounts/lookup", build_typed_account()).await.assert_success();
    driver.post("/pix/send", build_transfer(&lookup, 100)).await.assert_success();

    let order = &app.list_gateway_requests("/payments").await[0];
    assert_eq!(order["instruction"]["recipient"], build_bank_account(PERSON_KEY));
}

#[sqlx::test]
async fn each_invalid_field_gets_its_own_error(pool: PgPool) {
    let app = start_with_banks(pool).await;
    let driver = app.create_driver().await;

    for (field, value) in [
        ("ispb", "1"),
        ("branch", "43210"),
        ("accountNumber", "conta"),
        ("name", " "),
        ("document", "020.596.505-94"),
    ] {
        let mut account = build_typed_account();
        account[field] = json!(value);

        let response = driver.post("/pix/accounts/lookup", account).await;

        assert!(response.body["fieldErrors"][field].is_string(), "{field}: {}", response.text);
    }
}

#[sqlx::test]
async fn trecho_account_is_paid_internally(pool: PgPool) {
    let app = start_with_banks(pool).await;
    let (payer, payee) = (app.create_driver_with_balance(1_000).await, app.create_driver().await);
    let account = build_trecho_account(&payee.get_account().await.number, &payee.cpf);

    let lookup = payer.post("/pix/accounts/lookup", account).await.assert_success();
    payer.post("/pix/send", build_transfer(&lookup, 100)).await.assert_success();

    assert_eq!(lookup["name"], "Marta Oliveira Prado");
    assert_eq!(payee.get_account().await.balance_cents.0, 100);
}

#[sqlx::test]
async fn trecho_account_with_another_cpf_is_not_found(pool: PgPool) {
    let app = start_with_banks(pool).await;
    let (payer, payee) = (app.create_driver().await, app.create_driver().await);
    let account = build_trecho_account(&payee.get_account().await.number, PERSON_CPF);

    let response = payer.post("/pix/accounts/lookup", account).await;

    response.assert_problem(404, "recipient_account_not_found");
}

#[sqlx::test]
async fn five_unknown_trecho_accounts_empty_the_lookup_bucket(pool: PgPool) {
    let app = start_with_banks(pool).await;
    let driver = app.create_driver().await;
    let account = build_trecho_account("10000099", PERSON_CPF);
    for _ in 0..5 {
        assert_eq!(driver.post("/pix/accounts/lookup", account.clone()).await.status, 404);
    }

    let response = driver.post("/pix/accounts/lookup", account).await;

    response.assert_problem(429, "rate_limited");
}
