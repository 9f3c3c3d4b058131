use futures_util::future::join_all;
use jiff::SignedDuration;
use serde_json::json;
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::client::ApiResponse;
use crate::support::driver::{INCORRECT_PIN, PIN, TestDriver};
use crate::support::pix::{COMPANY_KEY, PERSON_KEY};

async fn start_with_funded_driver(pool: PgPool) -> (TestApp, TestDriver) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver_with_balance(5_000_000).await;
    (app, driver)
}

async fn change_limit(driver: &TestDriver, period: &str, limit_cents: i64) -> ApiResponse {
    let change = json!({ "limitCents": limit_cents, "pin": PIN });
    driver.put(&format!("/pix/limits/{period}"), change).await
}

#[sqlx::test]
async fn daily_limit_resets_at_brasilia_midnight(pool: PgPool) {
    let (app, driver) = start_with_funded_driver(pool).await;
    driver.send_pix(COMPANY_KEY, 500_000).await.assert_success();

    app.set_clock("2027-01-08T23:59:59-03:00");
    driver.send_pix(COMPANY_KEY, 1).await.assert_problem(422, "daily_limit_exceeded");

    app.set_clock("2027-01-09T00:00:00-03:00");
    driver.send_pix(COMPANY_KEY, 500_000).await.assert_success();
}

#[sqlx::test]
async fn night_limit_starts_at_20(pool: PgPool) {
    let (app, driver) = start_with_funded_driver(pool).await;

    app.set_clock("2027-01-08T19:59:59-03:00");
    driver.send_pix(PERSON_KEY, 100_001).await.assert_success();

    app.set_clock("2027-01-08T20:00:00-03:00");
    let response = driver.send_pix(PERSON_KEY, 100_001).await;
    response.assert_problem(422, "night_limit_exceeded");
    assert_eq!(response.body["remainingCents"], 100_000);
}

#[sqlx::test]
async fn night_limit_spans_midnight_until_6(pool: PgPool) {
    let (app, driver) = start_with_funded_driver(pool).await;
    app.set_clock("2027-01-08T23:00:00-03:00");
    driver.send_pix(PERSON_KEY, 70_000).await.assert_success();

    app.set_clock("2027-01-09T05:59:59-03:00");
    driver.send_pix(PERSON_KEY, 30_001).await.assert_problem(422, "night_limit_exceeded");

    app.set_clock("2027-01-09T06:00:00-03:00");
    driver.send_pix(PERSON_KEY, 200_000).await.assert_success();
}

#[sqlx::test]
async fn night_limit_ignores_companies(pool: PgPool) {
    let (app, driver) = start_with_funded_driver(pool).await;
    app.set_clock("2027-01-08T22:00:00-03:00");

    driver.send_pix(COMPANY_KEY, 300_000).await.assert_success();
    driver.send_pix(PERSON_KEY, 100_000).await.assert_success();
}

#[sqlx::test]
async fn usage_counts_pending_and_completed_transfers(pool: PgPool) {
    let (app, driver) = start_with_funded_driver(pool).await;

    for (status, amount_cents) in [("completed", 100), ("pending", 20), ("rejected", 3)] {
        app.mock_payment_status(status).await;
        driver.send_pix(PERSON_KEY, amount_cents).await.assert_success();
    }

    assert_eq!(driver.get("/pix/limits").await.body["daily"]["usedCents"], 120);
}

#[sqlx::test]
async fn refund_is_outside_the_limits(pool: PgPool) {
    let (app, driver) = start_with_funded_driver(pool).await;
    let credit_id = app.receive_pix(&driver, 800_000).await;

    driver.refund_pix(&credit_id, 800_000).await.assert_success();

    assert_eq!(driver.get("/pix/limits").await.body["daily"]["usedCents"], 0);
}

#[sqlx::test]
async fn parallel_transfers_never_pass_the_limit(pool: PgPool) {
    let (_app, driver) = start_with_funded_driver(pool).await;

    join_all((0..8).map(|_| driver.send_pix(PERSON_KEY, 200_000))).await;

    assert_eq!(driver.get_account().await.balance_cents.0, 4_600_000);
}

#[sqlx::test]
async fn lookup_shows_the_limit_with_least_left(pool: PgPool) {
    let (app, driver) = start_with_funded_driver(pool).await;
    app.set_clock("2027-01-08T22:00:00-03:00");
    driver.send_pix(PERSON_KEY, 30_000).await.assert_success();

    let limit = &driver.look_up_pix_key(PERSON_KEY).await.body["limit"];

    assert_eq!(json!([limit["period"], limit["remainingCents"]]), json!(["night", 70_000]));
}

#[sqlx::test]
async fn reduction_is_immediate(pool: PgPool) {
    let (_app, driver) = start_with_funded_driver(pool).await;

    change_limit(&driver, "daily", 20_000).await.assert_success();

    driver.send_pix(PERSON_KEY, 20_001).await.assert_problem(422, "daily_limit_exceeded");
}

#[sqlx::test]
async fn increase_takes_24_hours(pool: PgPool) {
    let (app, driver) = start_with_funded_driver(pool).await;
    change_limit(&driver, "daily", 800_000).await.assert_success();

    app.set_clock("2027-01-09T09:59:59-03:00");
    driver.send_pix(PERSON_KEY, 800_000).await.assert_problem(422, "daily_limit_exceeded");

    app.set_clock("2027-01-09T10:00:00-03:00");
    driver.send_pix(PERSON_KEY, 800_000).await.assert_success();
}

#[sqlx::test]
async fn current_limit_cancels_pending_increase(pool: PgPool) {
    let (app, driver) = start_with_funded_driver(pool).await;
    change_limit(&driver, "night", 300_000).await.assert_success();

    change_limit(&driver, "night", 100_000).await.assert_success();
    app.advance_clock(SignedDuration::from_hours(24));

    assert_eq!(driver.get("/pix/limits").await.body["night"]["limitCents"], 100_000);
}

#[sqlx::test]
async fn change_requires_the_pin(pool: PgPool) {
    let (_app, driver) = start_with_funded_driver(pool).await;
    let change = json!({ "limitCents": 800_000, "pin": INCORRECT_PIN });

    driver.put("/pix/limits/daily", change).await.assert_problem(422, "incorrect_pin");
}

#[sqlx::test]
async fn limit_outside_the_valid_range_is_refused(pool: PgPool) {
    let (_app, driver) = start_with_funded_driver(pool).await;

    for limit_cents in [-1, 10_000_001] {
        change_limit(&driver, "daily", limit_cents).await.assert_problem(422, "validation_failed");
    }
}
