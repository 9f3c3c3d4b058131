//! The shipped binary's startup, shutdown and subcommands.

use serde_json::json;
use sqlx::PgPool;
use tokio::process::Command;

use super::events::open_event_stream;
use crate::support::app::TestApp;
use crate::support::client::TEST_TIMEOUT;
use crate::support::process::{build_command, spawn_server};

#[sqlx::test]
async fn sigterm_ends_open_stream_and_exits(pool: PgPool) {
    let app = TestApp::new(pool).await;
    // The child process checks the session against the system clock.
    app.set_clock(&jiff::Timestamp::now().to_string());
    let driver = app.create_driver().await;
    let (mut child, client) = spawn_server(&app).await;
    let stream = open_event_stream(&client.with_token(&driver.token)).await;

    Command::new("kill").arg(child.id().unwrap().to_string()).status().await.unwrap();

    // A stream cut by the shutdown timeout would end in a transport error.
    assert!(stream.text().await.is_ok());
    assert!(child.wait().await.unwrap().success());
}

#[sqlx::test]
async fn shipped_binary_has_no_clock_route(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (_child, client) = spawn_server(&app).await;

    let response = client.post("/dev/clock", json!({ "advanceSeconds": 60 })).await;

    response.assert_problem(404, "not_found");
}

#[sqlx::test]
async fn server_refuses_to_start_without_secret(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let output = build_command(&app, "serve").env_remove("PIN_PEPPER").output().await.unwrap();

    assert!(!output.status.success());
    assert!(String::from_utf8_lossy(&output.stderr).contains("PIN_PEPPER"));
}

#[sqlx::test]
async fn server_refuses_to_start_with_short_webhook_secret(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut command = build_command(&app, "serve");
    command.env("GATEWAY_WEBHOOK_SECRET", "whsec_YWJj");

    let output = tokio::time::timeout(TEST_TIMEOUT, command.output()).await.unwrap().unwrap();

    assert_eq!(
        String::from_utf8_lossy(&output.stderr),
        "error: GATEWAY_WEBHOOK_SECRET has 10 characters; the minimum is 32\n"
    );
}

#[sqlx::test]
async fn verify_ledger_fails_on_altered_balance(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver_with_balance(100).await;
    sqlx::query("UPDATE accounts SET balance_cents = 101").execute(&app.state.pool).await.unwrap();

    let output = build_command(&app, "verify-ledger").output().await.unwrap();

    assert!(!output.status.success());
    assert!(String::from_utf8_lossy(&output.stdout).contains(&driver.account_id.to_string()));
}
