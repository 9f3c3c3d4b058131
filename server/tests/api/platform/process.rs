//! Runs the shipped binary as a child process.

use std::process::Stdio;

use serde_json::{Value, json};
use sqlx::PgPool;
use tokio::io::{AsyncBufReadExt, BufReader};
use tokio::process::{Child, Command};

use super::events::open_event_stream;
use crate::support::app::TestApp;
use crate::support::client::{ApiClient, TEST_TIMEOUT};

fn build_command(app: &TestApp, subcommand: &str) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_trecho-server"));
    command.arg(subcommand).env_clear().envs(&app.settings).env("API_PORT", "0").kill_on_drop(true);
    command
}

pub async fn spawn_server(app: &TestApp) -> (Child, ApiClient) {
    let (child, client, _) = spawn_server_with_metrics(app).await;
    (child, client)
}

/// Returns the process, a client of its API port and a client of its metrics port.
pub async fn spawn_server_with_metrics(app: &TestApp) -> (Child, ApiClient, ApiClient) {
    let mut child = build_command(app, "serve")
        .env("METRICS_PORT", "0")
        .stdout(Stdio::piped())
        .spawn()
        .unwrap();
    let mut log_lines = BufReader::new(child.stdout.as_mut().unwrap()).lines();
    loop {
        let entry: Value = log_lines.next_line().await.unwrap().unwrap().parse().unwrap();
        if entry["message"] == "listening" {
            let [client, metrics_client] = ["address", "metrics_address"]
                .map(|field| ApiClient::new(entry[field].as_str().unwrap().parse().unwrap()));
            return (child, client, metrics_client);
        }
    }
}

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
