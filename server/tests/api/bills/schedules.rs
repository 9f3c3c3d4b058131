use serde_json::json;
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::driver::PIN;

#[sqlx::test]
async fn schedule_reserves_nothing(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver_with_balance(200_000).await;

    let bill = driver.schedule_bill("2027-01-12").await.assert_success();

    assert_eq!(bill["status"], "scheduled");
    assert_eq!(driver.get_account().await.available_cents.0, 200_000);
}

#[sqlx::test]
async fn overdue_bill_cannot_be_scheduled(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    app.mock_boleto(json!({ "dueDate": "2027-01-07" })).await;

    let response = app.create_driver().await.schedule_bill("2027-01-12").await;

    response.assert_problem(422, "bill_overdue");
}

#[sqlx::test]
async fn date_in_the_past_or_after_due_date_is_refused(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver().await;

    for date in ["0000-01-01", "2027-01-07", "2027-01-21", "9999-12-31"] {
        driver.schedule_bill(date).await.assert_problem(422, "validation_failed");
    }
}

#[sqlx::test]
async fn blocked_account_cannot_schedule(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver().await;
    app.set_account_status(&driver, "blocked").await;

    driver.schedule_bill("2027-01-12").await.assert_problem(403, "account_not_active");
}

#[sqlx::test]
async fn account_has_at_most_100_schedules(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    app.mock_open_amount_boleto(5_000, 90_000).await;
    let driver = app.create_driver().await;
    let fields = json!({ "amountCents": 5_000, "scheduledFor": "2027-01-12" });
    for _ in 0..100 {
        driver.pay_bill_with(fields.clone()).await.assert_success();
    }

    driver.pay_bill_with(fields).await.assert_problem(422, "schedule_limit_reached");
}

#[sqlx::test]
async fn schedules_are_listed_soonest_first(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    app.mock_open_amount_boleto(5_000, 90_000).await;
    let driver = app.create_driver().await;
    for date in ["2027-01-14", "2027-01-12", "2027-01-19"] {
        let fields = json!({ "amountCents": 5_000, "scheduledFor": date });
        driver.pay_bill_with(fields).await.assert_success();
    }

    let page = driver.get("/bills/scheduled").await.assert_success();

    let dates = [0, 1, 2].map(|index| page["items"][index]["scheduledFor"].clone());
    assert_eq!(dates, ["2027-01-12", "2027-01-14", "2027-01-19"]);
}

#[sqlx::test]
async fn cancelled_bill_is_not_paid(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver_with_balance(200_000).await;
    let bill = driver.schedule_bill("2027-01-12").await.assert_success();

    driver.cancel_bill(&bill).await.assert_success();

    app.run_jobs_at("2027-01-12T07:00-03:00").await;
    driver.assert_bill_outcome(&bill, "cancelled", 200_000).await;
}

#[sqlx::test]
async fn repeated_cancellation_gives_the_same_result(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver().await;
    let bill = driver.schedule_bill("2027-01-12").await.assert_success();
    let cancelled_bill = driver.cancel_bill(&bill).await.assert_success();

    assert_eq!(driver.cancel_bill(&bill).await.assert_success(), cancelled_bill);
}

#[sqlx::test]
async fn paid_bill_cannot_be_cancelled(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver_with_balance(200_000).await;
    let bill = driver.pay_bill().await.assert_success();

    driver.cancel_bill(&bill).await.assert_problem(409, "bill_not_scheduled");
}

#[sqlx::test]
async fn cancellation_concurrent_with_execution_reports_the_outcome(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver_with_balance(200_000).await;
    let bill = driver.schedule_bill("2027-01-12").await.assert_success();

    let (cancellation, ()) =
        tokio::join!(driver.cancel_bill(&bill), app.run_jobs_at("2027-01-12T07:00-03:00"));

    let (status, balance_cents) =
        if cancellation.status == 200 { ("cancelled", 200_000) } else { ("paid", 51_250) };
    driver.assert_bill_outcome(&bill, status, balance_cents).await;
}

#[sqlx::test]
async fn bill_of_another_driver_is_not_found(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let bill = app.create_driver().await.schedule_bill("2027-01-12").await.assert_success();
    let other_driver = app.create_driver().await;

    let path = format!("/bills/{}", bill["id"].as_str().unwrap());
    other_driver.get(&path).await.assert_problem(404, "not_found");
    other_driver.cancel_bill(&bill).await.assert_problem(404, "not_found");
}

#[sqlx::test]
async fn closure_cancels_schedules(pool: PgPool) {
    let app = TestApp::with_bill_gateway(pool).await;
    let driver = app.create_driver().await;
    driver.schedule_bill("2027-01-12").await.assert_success();

    driver.post("/account/closure", json!({ "pin": PIN })).await.assert_success();

    let query = sqlx::query_scalar("SELECT status::text FROM bills");
    let status: String = query.fetch_one(&app.state.pool).await.unwrap();
    assert_eq!(status, "cancelled");
}
