use serde_json::{Value, json};
use sqlx::PgPool;
use wiremock::ResponseTemplate;

use crate::support::app::TestApp;
use crate::support::driver::TestDriver;

/// Returns the titles oldest first.
async fn list_notification_titles(driver: &TestDriver) -> Vec<Value> {
    let notifications = driver.list_notifications().await;
    notifications.iter().rev().map(|notification| notification["title"].clone()).collect()
}

#[sqlx::test]
async fn funds_received_during_the_day_pay_at_the_next_hour(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver().await;
    let bill = driver.schedule_bill("2027-01-12").await.assert_success();
    app.run_jobs_at("2027-01-12T17:00-03:00").await;
    app.credit_driver(&driver, 200_000).await;

    app.run_jobs_at("2027-01-12T17:59-03:00").await;
    driver.assert_bill_outcome(&bill, "scheduled", 200_000).await;

    app.run_jobs_at("2027-01-12T18:00-03:00").await;
    driver.assert_bill_outcome(&bill, "paid", 51_250).await;
}

#[sqlx::test]
async fn bill_without_funds_notifies_at_first_and_last_failure(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver_with_balance(148_749).await;
    let bill = driver.schedule_bill("2027-01-12").await.assert_success();

    for hour in 7..=18 {
        app.run_jobs_at(&format!("2027-01-12T{hour:02}:00:03-03:00")).await;
    }

    driver.assert_bill_outcome(&bill, "failed", 148_749).await;
    assert_eq!(
        list_notification_titles(&driver).await,
        ["Conta agendada ainda não paga", "Agendamento não pago"]
    );
}

#[sqlx::test]
async fn bill_with_missed_window_is_paid(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver_with_balance(200_000).await;
    let bill = driver.schedule_bill("2027-01-12").await.assert_success();

    app.run_jobs_at("2027-01-13T09:00-03:00").await;

    driver.assert_bill_outcome(&bill, "paid", 51_250).await;
}

#[sqlx::test]
async fn bill_with_missed_window_gets_one_attempt(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver().await;
    let bill = driver.schedule_bill("2027-01-12").await.assert_success();

    app.run_jobs_at("2027-01-13T09:00-03:00").await;

    driver.assert_bill_outcome(&bill, "failed", 0).await;
    assert_eq!(list_notification_titles(&driver).await, ["Agendamento não pago"]);
}

#[sqlx::test]
async fn gateway_outage_is_retried_after_5_minutes_without_notification(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver_with_balance(200_000).await;
    driver.schedule_bill("2027-01-12").await.assert_success();
    app.mock_gateway("POST", "/bills/lookups", ResponseTemplate::new(503)).await;
    app.run_jobs_at("2027-01-12T07:00-03:00").await;
    app.mock_boleto(json!({})).await;

    app.run_jobs_at("2027-01-12T07:05-03:00").await;

    assert_eq!(list_notification_titles(&driver).await, ["Conta agendada paga"]);
}

#[sqlx::test]
async fn gateway_outage_past_the_window_notifies_once_and_keeps_the_schedule(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver_with_balance(200_000).await;
    let bill = driver.schedule_bill("2027-01-12").await.assert_success();
    app.mock_gateway("POST", "/bills/lookups", ResponseTemplate::new(503)).await;

    app.run_jobs_at("2027-01-12T18:00-03:00").await;
    app.run_jobs_at("2027-01-12T18:05-03:00").await;

    driver.assert_bill_outcome(&bill, "scheduled", 200_000).await;
    assert_eq!(list_notification_titles(&driver).await, ["Conta agendada ainda não paga"]);
}
