use serde_json::{Value, json};
use sqlx::PgPool;
use trecho_server::domain::cents::Cents;
use trecho_server::domain::formats::br_code::{NewBrCode, encode_br_code};
use trecho_server::domain::formats::pix_key::PixKey;

use crate::support::app::TestApp;
use crate::support::client::ApiResponse;
use crate::support::driver::TestDriver;
use crate::support::gateway::respond_with_json;
use crate::support::pix::{COMPANY_KEY, build_bank_account, build_transfer};

const DYNAMIC_CODE: &str = "00020101021226720014br.gov.bcb.pix2550qr.psp.example/v2/\
    7874c087d4dd0b5a504993bd40d763c05204000053039865802BR5919POSTO EXEMPLO NORTE\
    6009RIO VERDE62070503***63049FC9";
const WITHDRAWAL_CODE: &str = "00020126700014br.gov.bcb.pix0136\
    27c9d63d-a5aa-459f-a811-bf5937a6c9550308008349455204000053039865802BR5919POSTO EXEMPLO NORTE\
    6009RIO VERDE62070503***63044A92";
const RECURRENCE_CODE: &str = "00020126180014br.gov.bcb.pix5204000053039865802BR\
    5919POSTO EXEMPLO NORTE6009RIO VERDE62070503***80760014br.gov.bcb.pix\
    2554qr.psp.example/v2/rec/faec6e2a3ba0d1c8e11bdee3d08ab76f63041ED9";

fn build_static_code(amount: Option<Cents>) -> String {
    let code = NewBrCode {
        key: &PixKey::parse(COMPANY_KEY).unwrap(),
        amount,
        txid: Some("PEDIDO77"),
        additional_info: None,
        merchant_name: "Nome do codigo",
        merchant_city: "Sinop",
    };
    encode_br_code(&code).unwrap()
}

async fn look_up_code(driver: &TestDriver, br_code: &str) -> ApiResponse {
    driver.post("/pix/codes/lookup", json!({ "brCode": br_code })).await
}

/// Serves an active charge of R$ 310,40 in which `field` is `value`.
async fn mock_charge(app: &TestApp, field: &str, value: Value) {
    let mut charge = json!({
        "status": "active",
        "expiresAt": "2027-01-08T14:00:00Z",
        "amountCents": 31_040,
        "isAmountEditable": false,
        "isWithdrawal": false,
        "txid": "7874c087d4dd0b5a504993bd40d763c0",
        "key": COMPANY_KEY,
        "recipient": build_bank_account(COMPANY_KEY),
    });
    charge[field] = value;
    app.mock_gateway("POST", "/pix/charge-lookups", respond_with_json(charge)).await;
}

#[sqlx::test]
async fn pasted_static_code_gives_its_terms_and_the_directory_name(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver().await;
    let text = format!("Segue o Pix:\n{}\nObrigado!", build_static_code(Some(Cents(18_000))));

    let lookup = look_up_code(&driver, &text).await.assert_success();

    assert_eq!(
        json!([lookup["name"], lookup["amountCents"], lookup["txid"]]),
        json!(["Borracharia 163 Ltda", 18_000, "PEDIDO77"])
    );
}

#[sqlx::test]
async fn fixed_amount_cannot_be_edited(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver_with_balance(50_000).await;
    let lookup = look_up_code(&driver, &build_static_code(Some(Cents(18_000)))).await.body;

    let response = driver.post("/pix/send", build_transfer(&lookup, 17_999)).await;

    response.assert_problem(422, "validation_failed");
    assert_eq!(driver.get_account().await.balance_cents.0, 50_000);
}

#[sqlx::test]
async fn open_amount_code_forwards_its_txid(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver_with_balance(50_000).await;
    let lookup = look_up_code(&driver, &build_static_code(None)).await.body;

    driver.post("/pix/send", build_transfer(&lookup, 1_234)).await.assert_success();

    assert_eq!(app.list_gateway_requests("/payments").await[0]["instruction"]["txid"], "PEDIDO77");
}

#[sqlx::test]
async fn altered_code_is_refused(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver().await;
    let code = build_static_code(Some(Cents(18_000))).replace("180.00", "980.00");

    look_up_code(&driver, &code).await.assert_problem(422, "crc_mismatch");
}

#[sqlx::test]
async fn dynamic_code_takes_the_amount_of_its_charge(pool: PgPool) {
    let app = TestApp::new(pool).await;
    mock_charge(&app, "amountCents", json!(4_250)).await;
    let driver = app.create_driver().await;

    let lookup = look_up_code(&driver, DYNAMIC_CODE).await.assert_success();

    assert_eq!(json!([lookup["amountCents"], lookup["isAmountFixed"]]), json!([4_250, true]));
}

#[sqlx::test]
async fn editable_charge_accepts_another_amount(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    mock_charge(&app, "isAmountEditable", json!(true)).await;
    let driver = app.create_driver_with_balance(50_000).await;
    let lookup = look_up_code(&driver, DYNAMIC_CODE).await.body;

    let response = driver.post("/pix/send", build_transfer(&lookup, 100)).await;

    assert_eq!(response.assert_success()["status"], "completed");
}

#[sqlx::test]
async fn dynamic_codes_are_rate_limited(pool: PgPool) {
    let app = TestApp::new(pool).await;
    mock_charge(&app, "status", json!("active")).await;
    let driver = app.create_driver().await;

    for _ in 0..100 {
        look_up_code(&driver, DYNAMIC_CODE).await.assert_success();
    }

    look_up_code(&driver, DYNAMIC_CODE).await.assert_problem(429, "rate_limited");
}

#[sqlx::test]
async fn each_unpayable_charge_names_its_cause(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;

    for (field, value, expected_status, expected_code) in [
        ("expiresAt", json!("2027-01-08T13:00:00Z"), 422, "charge_expired"),
        ("status", json!("paid"), 409, "charge_already_paid"),
        ("status", json!("cancelled"), 422, "charge_unavailable"),
        ("isWithdrawal", json!(true), 422, "withdrawal_code"),
    ] {
        mock_charge(&app, field, value).await;

        look_up_code(&driver, DYNAMIC_CODE).await.assert_problem(expected_status, expected_code);
    }
}

#[sqlx::test]
async fn withdrawal_code_is_refused(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver().await;

    look_up_code(&driver, WITHDRAWAL_CODE).await.assert_problem(422, "withdrawal_code");
}

#[sqlx::test]
async fn recurrence_only_code_is_refused(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver().await;

    look_up_code(&driver, RECURRENCE_CODE).await.assert_problem(422, "recurrence_only_code");
}

#[sqlx::test]
async fn receive_code_is_payable_by_another_driver(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let (payer, payee) = (app.create_driver_with_balance(400_000).await, app.create_driver().await);
    let key = payee.register_pix_key("email").await.assert_success();
    let path = format!("/pix/keys/{}/code?amountCents=315000", key["id"].as_str().unwrap());
    let code = payee.get(&path).await.assert_success();

    let lookup = payer.post("/pix/codes/lookup", code).await.assert_success();
    payer.post("/pix/send", build_transfer(&lookup, lookup["amountCents"].as_i64().unwrap())).await;

    assert_eq!(payee.get_account().await.balance_cents.0, 315_000);
}
