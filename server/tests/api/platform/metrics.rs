use std::time::Duration;

use jiff::{SignedDuration, Timestamp};
use sqlx::PgPool;
use trecho_server::jobs::list_jobs;

use crate::support::app::TestApp;
use crate::support::client::{ApiClient, TEST_TIMEOUT};
use crate::support::pix::PERSON_KEY;
use crate::support::process::spawn_server_with_metrics;

const SCRAPE_INTERVAL: Duration = Duration::from_millis(50);

/// Scrapes until `series` has a value of at least `minimum`, and returns that value.
async fn wait_for_sample(metrics_client: &ApiClient, series: &str, minimum: f64) -> f64 {
    let scrape_loop = async {
        let mut interval = tokio::time::interval(SCRAPE_INTERVAL);
        loop {
            interval.tick().await;
            let text = metrics_client.get("/metrics").await.text;
            let value =
                text.lines().find_map(|line| line.strip_prefix(series)?.trim().parse().ok());
            if let Some(value) = value.filter(|value| *value >= minimum) {
                return value;
            }
        }
    };
    let result = tokio::time::timeout(TEST_TIMEOUT, scrape_loop).await;
    result.unwrap_or_else(|_| panic!("{series} did not reach {minimum} in {TEST_TIMEOUT:?}"))
}

fn format_job_series(job_name: &str) -> String {
    format!(r#"trecho_job_last_success_timestamp_seconds{{job_name="{job_name}"}}"#)
}

#[sqlx::test]
async fn metrics_are_served_only_on_their_own_port(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (_child, client, metrics_client) = spawn_server_with_metrics(&app).await;

    assert_eq!(metrics_client.get("/metrics").await.status, 200);
    assert_eq!(client.get("/metrics").await.status, 404);
}

#[sqlx::test]
async fn latency_is_labelled_by_route_pattern(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (_child, client, metrics_client) = spawn_server_with_metrics(&app).await;

    client.get("/addresses/78700100").await.assert_success();
    client.get("/addresses/01001000").await.assert_success();

    let text = metrics_client.get("/metrics").await.text;
    let labels = r#"{route="/addresses/{cep}",status="200",le="+Inf"}"#;
    let expected_line = format!("trecho_http_request_duration_seconds_bucket{labels} 2\n");
    assert!(text.contains(&expected_line), "{text}");
}

#[sqlx::test]
async fn every_job_reports_the_time_of_its_last_success(pool: PgPool) {
    let app = TestApp::with_settings(pool, &[("JOB_INTERVAL_SECONDS", "1")]).await;
    let start_second = Timestamp::now().as_second();
    let (_child, _, metrics_client) = spawn_server_with_metrics(&app).await;

    for job in list_jobs() {
        let second = wait_for_sample(&metrics_client, &format_job_series(job.name), 1.0).await;

        assert!(second as i64 >= start_second, "{} reported {second}", job.name);
    }
}

#[sqlx::test]
async fn job_that_never_succeeded_reports_zero(pool: PgPool) {
    sqlx::query("DROP TABLE outgoing_payments CASCADE").execute(&pool).await.unwrap();
    let app = TestApp::with_settings(pool, &[("JOB_INTERVAL_SECONDS", "1")]).await;
    let (_child, _, metrics_client) = spawn_server_with_metrics(&app).await;

    let series = format_job_series("retry_pending_payments");

    assert_eq!(wait_for_sample(&metrics_client, &series, 0.0).await, 0.0);
}

#[sqlx::test]
async fn age_of_oldest_pending_payment_is_reported(pool: PgPool) {
    let mut app = TestApp::with_pix_gateway(pool).await;
    app.settings.insert("JOB_INTERVAL_SECONDS".to_owned(), "1".to_owned());
    app.mock_payment_status("pending").await;
    // The child process measures the age against the system clock.
    app.set_clock(&(Timestamp::now() - SignedDuration::from_secs(1_200)).to_string());
    let driver = app.create_driver_with_balance(10_000).await;
    driver.send_pix(PERSON_KEY, 3_000).await.assert_success();
    app.advance_clock(SignedDuration::from_secs(900));
    driver.send_pix(PERSON_KEY, 2_000).await.assert_success();
    let (_child, _, metrics_client) = spawn_server_with_metrics(&app).await;

    let series = "trecho_oldest_pending_payment_age_seconds";
    let age_seconds = wait_for_sample(&metrics_client, series, 1.0).await;

    assert!((1_200.0..1_500.0).contains(&age_seconds), "age_seconds is {age_seconds}");
}
