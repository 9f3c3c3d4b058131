use jiff::SignedDuration;
use serde_json::{Value, json};
use sqlx::PgPool;
use wiremock::ResponseTemplate;

use crate::support::app::TestApp;
use crate::support::bills::{BILL_BARCODE, BILL_LINE, build_bill_payment};

#[sqlx::test]
async fn pasted_message_gives_payee_and_barcode(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let message = format!("Parcela 7 de 48:\n{BILL_LINE}\nObrigado");

    let lookup = app.create_driver().await.look_up_bill(&message).await.assert_success();

    assert_eq!(lookup["payee"], "Pneus Planalto Ltda");
    assert_eq!(lookup["barcode"], BILL_BARCODE);
}

#[sqlx::test]
async fn gateway_receives_parsed_fields_of_traffic_fine(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let line = "87800000001-6 95238817857-4 09550039948-0 71750103965-0";

    app.create_driver().await.look_up_bill(line).await.assert_success();

    let request = &app.list_gateway_requests("/bills/lookups").await[0];
    assert_eq!(request["barcode"], "87800000001952388178570955003994871750103965");
    assert_eq!(request["segment"], 7);
    assert_eq!(request["amountCents"], 19_523);
}

#[sqlx::test]
async fn incorrect_digit_is_refused_without_gateway_call(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;

    let response = app.create_driver().await.look_up_bill(&BILL_LINE.replace("404", "405")).await;

    response.assert_problem(422, "invalid_field_check_digit");
    assert!(app.list_gateway_requests("/bills/lookups").await.is_empty());
}

#[sqlx::test]
async fn registry_status_refuses_lookup(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver().await;

    for (registry_status, status, code) in
        [("paid", 409, "bill_already_paid"), ("cancelled", 422, "bill_cancelled")]
    {
        app.mock_boleto(json!({ "status": registry_status })).await;
        driver.look_up_bill(BILL_LINE).await.assert_problem(status, code);
    }
}

#[sqlx::test]
async fn gateway_error_refuses_lookup(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver().await;

    for (gateway_status, status, code) in
        [(404, 404, "bill_not_found"), (503, 424, "gateway_unavailable")]
    {
        app.mock_gateway("POST", "/bills/lookups", ResponseTemplate::new(gateway_status)).await;
        driver.look_up_bill(BILL_LINE).await.assert_problem(status, code);
    }
}

#[sqlx::test]
async fn lookup_on_friday_night_clears_on_monday(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    app.set_clock("2027-01-08T23:00-03:00");

    let lookup = app.create_driver().await.look_up_bill(BILL_LINE).await.assert_success();

    assert_eq!(lookup["clearingDate"], "2027-01-11");
}

#[sqlx::test]
async fn calendar_extends_past_due_date_without_clearing(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    app.mock_boleto(json!({ "dueDate": "2027-02-06" })).await;

    let lookup = app.create_driver().await.look_up_bill(BILL_LINE).await.assert_success();

    let expected = json!({
        "firstDate": "2027-01-09",
        "lastDate": "2027-02-10",
        "holidays": ["2027-02-08", "2027-02-09"],
    });
    assert_eq!(lookup["calendar"], expected);
}

#[sqlx::test]
async fn bill_due_today_has_no_calendar(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    app.mock_boleto(json!({ "dueDate": "2027-01-08" })).await;

    let lookup = app.create_driver().await.look_up_bill(BILL_LINE).await.assert_success();

    assert_eq!(lookup["calendar"], Value::Null);
}

#[sqlx::test]
async fn lookup_expires_after_15_minutes(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver_with_balance(200_000).await;
    let lookup = driver.look_up_bill(BILL_LINE).await.assert_success();

    app.advance_clock(SignedDuration::from_mins(15));

    let response = driver.post("/bills/pay", build_bill_payment(&lookup)).await;
    response.assert_problem(404, "lookup_not_found");
}

#[sqlx::test]
async fn lookup_expires_at_midnight(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    app.set_clock("2027-01-08T23:55-03:00");

    let lookup = app.create_driver().await.look_up_bill(BILL_LINE).await.assert_success();

    assert_eq!(lookup["expiresAt"], "2027-01-09T03:00:00Z");
}

#[sqlx::test]
async fn lookup_of_another_driver_cannot_be_paid(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let lookup = app.create_driver().await.look_up_bill(BILL_LINE).await.assert_success();
    let other_driver = app.create_driver_with_balance(200_000).await;

    let response = other_driver.post("/bills/pay", build_bill_payment(&lookup)).await;

    response.assert_problem(404, "lookup_not_found");
}
