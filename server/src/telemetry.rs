//! Logs and Prometheus metrics.

use std::io::IsTerminal;
use std::time::Duration;

use axum::Router;
use axum::routing::get;
use metrics_exporter_prometheus::PrometheusBuilder;
use tokio::net::TcpListener;
use tracing_subscriber::EnvFilter;

use crate::config::LogFormat;

const DEFAULT_LOG_FILTER: &str = "warn,trecho_server=info";
const LATENCY_BUCKETS_SECONDS: &[f64] =
    &[0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1.0, 2.5, 5.0, 30.0];
const UPKEEP_INTERVAL: Duration = Duration::from_secs(5);

pub fn initialise_logging(format: LogFormat) {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into());
    let subscriber = tracing_subscriber::fmt().with_env_filter(filter);
    match format {
        LogFormat::Json => subscriber.json().flatten_event(true).with_span_list(false).init(),
        LogFormat::Text => subscriber.with_ansi(std::io::stdout().is_terminal()).init(),
    }
}

/// Starts recording metrics, and serves them at `/metrics` on `listener`.
pub fn spawn_metrics_server(listener: TcpListener) -> anyhow::Result<()> {
    let recorder =
        PrometheusBuilder::new().set_buckets(LATENCY_BUCKETS_SECONDS)?.install_recorder()?;
    let renderer = recorder.clone();
    let router = Router::new().route("/metrics", get(async move || renderer.render()));
    tokio::spawn(axum::serve(listener, router).into_future());
    // Without upkeep, histogram samples accumulate until the next scrape.
    tokio::spawn(async move {
        loop {
            tokio::time::sleep(UPKEEP_INTERVAL).await;
            recorder.run_upkeep();
        }
    });
    Ok(())
}
