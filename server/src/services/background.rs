//! Work that no caller waits for.

use std::time::Duration;

use anyhow::Context;

use crate::error::Result;
use crate::state::AppState;

/// Cancels `task` after `BACKGROUND_TIMEOUT_SECONDS`. sqlx has no read timeout and no TCP
/// keepalive, so a query on a half-open connection never returns and never frees its pool slot.
pub async fn run_with_timeout<T>(
    state: &AppState,
    task: impl Future<Output = Result<T>>,
) -> Result<T> {
    let timeout = Duration::from_secs(state.config.background_timeout_seconds.get().into());
    tokio::time::timeout(timeout, task)
        .await
        .with_context(|| format!("cancelled after {timeout:?}"))?
}

/// Spawns `task`, and waits up to `wait_timeout` for it. The task outlives the handler, which axum
/// drops when the caller disconnects.
pub async fn spawn_and_wait(
    state: &AppState,
    wait_timeout: Duration,
    task_name: String,
    task: impl Future<Output = Result<()>> + Send + 'static,
) {
    let state = state.clone();
    let handle = tokio::spawn(async move {
        if let Err(error) = run_with_timeout(&state, task).await {
            tracing::error!("{task_name} failed: {error:#}");
        }
    });
    tokio::time::timeout(wait_timeout, handle).await.ok();
}

/// Processes `items` in turn, and returns their count or the last error. One failure does not stop
/// the others: the failed item is also the first of every later batch.
pub async fn process_batch<T, R, F: Future<Output = Result<R>>>(
    items: Vec<T>,
    process_item: impl Fn(T) -> F,
) -> Result<usize> {
    let mut result = Ok(items.len());
    for item in items {
        result = process_item(item).await.and(result);
    }
    result
}
