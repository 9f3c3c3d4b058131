use std::net::IpAddr;
use std::time::Duration;

use anyhow::Context;
use axum::Router;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};

use crate::clock::Clock;
use crate::config::Config;
use crate::db::connection::open_pool;
use crate::events::relay::relay_events;
use crate::http::connections::serve_connections;
use crate::jobs::list_jobs;
use crate::jobs::workers::run_workers;
use crate::state::AppState;
use crate::telemetry::{initialise_logging, spawn_metrics_server};

/// Unfinished work is safe to abandon: it rolls back, or the outbox retries it.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(5);

pub async fn create_state(config: Config, clock: Clock) -> anyhow::Result<AppState> {
    initialise_logging(config.log_format);
    let pool = open_pool(&config).await?;
    AppState::new(config, pool, clock)
}

/// Serves `router` and runs the background workers until SIGTERM or SIGINT.
pub async fn serve_api(state: &AppState, router: Router) -> anyhow::Result<()> {
    let config = &state.config;
    let mut terminate_signal = signal(SignalKind::terminate())?;
    let mut metrics_address = None;
    if let Some(metrics_port) = config.metrics_port {
        let listener = bind_listener(config.metrics_host, metrics_port).await?;
        metrics_address = Some(listener.local_addr()?.to_string());
        spawn_metrics_server(listener)?;
    }
    let listener = bind_listener(config.api_host, config.api_port).await?;
    tracing::info!(address = %listener.local_addr()?, metrics_address, "listening");

    let server_task = tokio::spawn(serve_connections(listener, router, state.shutdown.clone()));
    let worker_task = tokio::spawn(run_workers(state.clone(), list_jobs()));
    tokio::spawn(relay_events(state.clone()));

    tokio::select! {
        _ = terminate_signal.recv() => {}
        _ = tokio::signal::ctrl_c() => {}
    }
    state.shutdown.cancel();
    let tasks = futures_util::future::join(server_task, worker_task);
    if tokio::time::timeout(SHUTDOWN_TIMEOUT, tasks).await.is_err() {
        tracing::warn!("requests or jobs were still running after {SHUTDOWN_TIMEOUT:?}");
    }
    Ok(())
}

async fn bind_listener(host: IpAddr, port: u16) -> anyhow::Result<TcpListener> {
    TcpListener::bind((host, port)).await.with_context(|| format!("cannot listen on {host}:{port}"))
}
