use serde_json::json;
use sqlx::PgPool;
use trecho_server::jobs::run_due_jobs;

use crate::support::app::TestApp;
use crate::support::driver::INCORRECT_PIN;

const EXECUTION_DATE: &str = "2027-01-12";
const FIRST_ATTEMPT_TIME: &str = "2027-01-12T07:00-03:00";

#[sqlx::test]
async fn schedule_runs_from_7_in_the_morning(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver_with_balance(200_000).await;
    let bill = driver.schedule_bill(EXECUTION_DATE).await.assert_success();

    app.run_jobs_at("2027-01-12T06:59:59-03:00").await;
    driver.assert_bill_outcome(&bill, "scheduled", 200_000).await;

    app.run_jobs_at(FIRST_ATTEMPT_TIME).await;
    driver.assert_bill_outcome(&bill, "paid", 51_250).await;
}

#[sqlx::test]
async fn saturday_before_carnival_runs_once_on_ash_wednesday_with_two_servers(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let (replica, _) = app.start_replica().await;
    app.mock_boleto(json!({ "dueDate": "2027-02-06" })).await;
    let driver = app.create_driver_with_balance(400_000).await;
    let bill = driver.schedule_bill("2027-02-06").await.assert_success();
    app.run_jobs_at("2027-02-09T23:59-03:00").await;
    driver.assert_bill_outcome(&bill, "scheduled", 400_000).await;

    app.set_clock("2027-02-10T07:00-03:00");
    tokio::try_join!(run_due_jobs(&app.state), run_due_jobs(&replica)).unwrap();

    driver.assert_bill_outcome(&bill, "paid", 251_250).await;
    assert_eq!(app.list_gateway_requests("/payments").await.len(), 1);
}

#[sqlx::test]
async fn paid_schedule_notifies_the_driver(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver_with_balance(200_000).await;
    let bill = driver.schedule_bill(EXECUTION_DATE).await.assert_success();

    app.run_jobs_at(FIRST_ATTEMPT_TIME).await;

    let notification = &driver.list_notifications().await[0];
    assert_eq!(notification["title"], "Conta agendada paga");
    assert_eq!(notification["subjectId"], bill["id"]);
}

#[sqlx::test]
async fn total_above_approved_amount_is_not_paid(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver_with_balance(200_000).await;
    let bill = driver.schedule_bill(EXECUTION_DATE).await.assert_success();
    app.mock_boleto(json!({ "interestCents": 1, "totalCents": 148_751 })).await;

    app.run_jobs_at(FIRST_ATTEMPT_TIME).await;

    driver.assert_bill_outcome(&bill, "failed", 200_000).await;
    assert_eq!(driver.reload_bill(&bill).await["failureReason"], "O valor subiu para R$ 1.487,51.");
}

#[sqlx::test]
async fn total_below_approved_amount_is_paid(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver_with_balance(200_000).await;
    let bill = driver.schedule_bill(EXECUTION_DATE).await.assert_success();
    app.mock_boleto(json!({ "discountCents": 8_750, "totalCents": 140_000 })).await;

    app.run_jobs_at(FIRST_ATTEMPT_TIME).await;

    driver.assert_bill_outcome(&bill, "paid", 60_000).await;
}

#[sqlx::test]
async fn open_amount_schedule_pays_approved_amount(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    app.mock_open_amount_boleto(5_000, 90_000).await;
    let driver = app.create_driver_with_balance(200_000).await;
    let fields = json!({ "amountCents": 30_000, "scheduledFor": EXECUTION_DATE });
    let bill = driver.pay_bill_with(fields).await.assert_success();

    app.run_jobs_at(FIRST_ATTEMPT_TIME).await;

    driver.assert_bill_outcome(&bill, "paid", 170_000).await;
}

#[sqlx::test]
async fn bill_paid_at_another_bank_is_not_paid(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver_with_balance(200_000).await;
    let bill = driver.schedule_bill(EXECUTION_DATE).await.assert_success();
    app.mock_boleto(json!({ "status": "paid" })).await;

    app.run_jobs_at(FIRST_ATTEMPT_TIME).await;

    driver.assert_bill_outcome(&bill, "failed", 200_000).await;
}

#[sqlx::test]
async fn schedule_runs_during_pin_lock(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver_with_balance(200_000).await;
    let bill = driver.schedule_bill(EXECUTION_DATE).await.assert_success();
    app.set_clock("2027-01-12T06:50-03:00");
    for _ in 0..5 {
        driver.pay_bill_with(json!({ "pin": INCORRECT_PIN })).await;
    }
    driver.pay_bill().await.assert_problem(423, "pin_locked");

    app.run_jobs_at(FIRST_ATTEMPT_TIME).await;

    driver.assert_bill_outcome(&bill, "paid", 51_250).await;
}

#[sqlx::test]
async fn schedule_of_blocked_account_fails(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver_with_balance(200_000).await;
    let bill = driver.schedule_bill(EXECUTION_DATE).await.assert_success();
    app.set_account_status(&driver, "blocked").await;

    app.run_jobs_at(FIRST_ATTEMPT_TIME).await;

    driver.assert_bill_outcome(&bill, "failed", 200_000).await;
}
