use jiff::SignedDuration;
use serde_json::json;
use sqlx::PgPool;
use wiremock::ResponseTemplate;

use super::notifications::create_notification;
use crate::support::app::TestApp;
use crate::support::driver::TestDriver;

const PREFERENCES_PATH: &str = "/profile/notification-preferences";

async fn create_registered_driver(app: &TestApp) -> TestDriver {
    let driver = app.create_driver().await;
    let registration = json!({ "platform": "android", "deviceToken": "fcm-token" });
    driver.put("/push-registration", registration).await.assert_success();
    driver
}

/// Runs the due jobs, and returns the number of push requests so far.
async fn count_pushes(app: &TestApp) -> usize {
    app.run_due_jobs().await;
    app.list_gateway_requests("/push").await.len()
}

#[sqlx::test]
async fn push_names_its_subject(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = create_registered_driver(&app).await;
    let subject_id = create_notification(&app, &driver, "Pix recebido").await;

    app.run_due_jobs().await;

    let push = &app.list_gateway_requests("/push").await[0];
    assert_eq!([&push["deviceToken"], &push["title"]], ["fcm-token", "Pix recebido"]);
    assert_eq!(push["data"]["subjectType"], "transaction");
    assert_eq!(push["data"]["subjectId"], subject_id.to_string());
}

#[sqlx::test]
async fn parallel_job_runs_push_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    create_notification(&app, &create_registered_driver(&app).await, "Pix recebido").await;

    tokio::join!(app.run_due_jobs(), app.run_due_jobs());
    app.advance_clock(SignedDuration::from_hours(1));

    assert_eq!(count_pushes(&app).await, 1);
}

#[sqlx::test]
async fn failed_push_is_retried_for_one_day(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.mock_gateway("POST", "/push", ResponseTemplate::new(503)).await;
    create_notification(&app, &create_registered_driver(&app).await, "Pix recebido").await;

    assert_eq!(count_pushes(&app).await, 1);
    app.advance_clock(SignedDuration::from_secs(30));
    assert_eq!(count_pushes(&app).await, 2);
    app.advance_clock(SignedDuration::from_hours(24));
    assert_eq!(count_pushes(&app).await, 2);
}

#[sqlx::test]
async fn muted_category_is_listed_but_not_pushed(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = create_registered_driver(&app).await;
    driver.put(PREFERENCES_PATH, json!({ "mutedCategories": ["pix"] })).await.assert_success();

    create_notification(&app, &driver, "Pix recebido").await;

    assert_eq!(count_pushes(&app).await, 0);
    assert_eq!(driver.client.list_notifications().await.len(), 1);
}

#[sqlx::test]
async fn account_category_cannot_be_muted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;

    let response = driver.put(PREFERENCES_PATH, json!({ "mutedCategories": ["account"] })).await;

    response.assert_field_errors(&["mutedCategories"]);
}

#[sqlx::test]
async fn sign_out_ends_registration(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = create_registered_driver(&app).await;
    driver.delete("/auth/session").await.assert_success();

    create_notification(&app, &driver, "Pix recebido").await;

    assert_eq!(count_pushes(&app).await, 0);
}

#[sqlx::test]
async fn device_token_moves_to_its_new_account(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let previous_driver = create_registered_driver(&app).await;
    create_registered_driver(&app).await;

    create_notification(&app, &previous_driver, "Pix recebido").await;

    assert_eq!(count_pushes(&app).await, 0);
}

#[sqlx::test]
async fn idle_timeout_ends_registration(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = create_registered_driver(&app).await;
    app.advance_clock(SignedDuration::from_hours(91 * 24));
    app.run_due_jobs().await;

    create_notification(&app, &driver, "Pix recebido").await;

    assert_eq!(count_pushes(&app).await, 0);
}
