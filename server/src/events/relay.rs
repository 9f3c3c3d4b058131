//! Carries events between replicas by `LISTEN` and `NOTIFY`.
//!
//! `NOTIFY` takes a global lock at commit, so it is sent in batches, outside payments.

use std::time::Duration;

use serde::{Deserialize, Serialize};
use sqlx::postgres::{PgListener, PgPoolOptions};
use uuid::Uuid;

use super::Event;
use crate::services::background::run_with_timeout;
use crate::state::AppState;

const CHANNEL_NAME: &str = "trecho_events";
const BATCH_INTERVAL: Duration = Duration::from_millis(50);
/// Keeps a payload under PostgreSQL's limit of 8,000 bytes.
const MAX_BATCH_SIZE: usize = 90;
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

#[derive(Serialize, Deserialize)]
struct Batch {
    replica_id: Uuid,
    events: Vec<Event>,
}

/// Relays events in both directions until shutdown.
pub async fn relay_events(state: AppState) {
    let replica_id = Uuid::new_v4();
    let sender = async {
        loop {
            tokio::time::sleep(BATCH_INTERVAL).await;
            let task = async { Ok(send_batches(&state, replica_id).await?) };
            if let Err(error) = run_with_timeout(&state, task).await {
                tracing::warn!(%error, "failed to send events to other replicas");
            }
        }
    };
    let receiver = async {
        loop {
            if let Err(error) = receive_batches(&state, replica_id).await {
                tracing::warn!(%error, "failed to receive events from other replicas");
            }
            tokio::time::sleep(RECONNECT_DELAY).await;
        }
    };
    state.shutdown.run_until_cancelled(futures_util::future::join(sender, receiver)).await;
}

async fn send_batches(state: &AppState, replica_id: Uuid) -> anyhow::Result<()> {
    for events in state.events.take_unrelayed_events().chunks(MAX_BATCH_SIZE) {
        let payload = serde_json::to_string(&Batch { replica_id, events: events.to_vec() })?;
        sqlx::query!("SELECT pg_notify($1, $2)", CHANNEL_NAME, payload)
            .execute(&state.pool)
            .await?;
    }
    Ok(())
}

/// Returns when the connection is lost.
async fn receive_batches(state: &AppState, replica_id: Uuid) -> anyhow::Result<()> {
    // The listener keeps its connection, so it takes none from the request pool.
    let connect_options = state.pool.connect_options().as_ref().clone();
    let listener_pool = PgPoolOptions::new().max_connections(1).connect_lazy_with(connect_options);
    let mut listener = PgListener::connect_with(&listener_pool).await?;
    listener.listen(CHANNEL_NAME).await?;
    // Events sent before `LISTEN` are lost.
    state.events.invalidate_all_topics();

    while let Some(notification) = listener.try_recv().await? {
        let batch: Batch = serde_json::from_str(notification.payload())?;
        if batch.replica_id != replica_id {
            batch.events.into_iter().for_each(|event| state.events.deliver_event(event));
        }
    }
    Ok(())
}
