//! Runs the shipped binary as a child process.

use std::process::Stdio;

use serde_json::Value;
use tokio::io::{AsyncBufReadExt, AsyncReadExt, BufReader};
use tokio::process::{Child, Command};

use super::app::TestApp;
use super::client::ApiClient;

pub fn build_command(app: &TestApp, subcommand: &str) -> Command {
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

/// Runs `send_requests` against the shipped binary. Returns its result and the binary's stdout.
pub async fn capture_log<T>(
    app: &mut TestApp,
    send_requests: impl AsyncFnOnce(&TestApp) -> T,
) -> (T, String) {
    let (mut child, client) = spawn_server(app).await;
    app.client = client;
    let (mut stdout, mut log) = (child.stdout.take().unwrap(), Vec::new());
    let (read_result, result) = tokio::join!(stdout.read_to_end(&mut log), async {
        let result = send_requests(app).await;
        child.kill().await.unwrap();
        result
    });
    read_result.unwrap();
    (result, String::from_utf8_lossy(&log).into_owned())
}
