//! The stations' long poll. Its cursor is a digest of the list of open orders, so a station that
//! restarts or loses a response needs no history to catch up.

use std::time::Duration;

use aws_lc_rs::digest::{SHA256, digest};
use data_encoding::HEXLOWER;
use tokio::time::{Instant, sleep_until};
use uuid::Uuid;

use crate::db;
use crate::error::{Problem, Result};
use crate::schemas::fuel::orders::{FuelOrder, OrderPollQuery, StationOrder};
use crate::schemas::pagination::Page;
use crate::state::AppState;

const MAX_WAIT_SECONDS: u32 = 25;
const CURSOR_BYTE_COUNT: usize = 12;

/// Returns the open orders as soon as they differ from `query.cursor`, or when the wait ends.
pub async fn poll_open_orders(
    state: &AppState,
    station_id: Uuid,
    query: OrderPollQuery,
) -> Result<Page<StationOrder>> {
    let wait_seconds = query.wait_seconds.unwrap_or(0);
    if wait_seconds > MAX_WAIT_SECONDS {
        return Err(Problem::from_invalid_field("waitSeconds", "Use de 0 a 25 segundos.").into());
    }
    let deadline = Instant::now() + Duration::from_secs(wait_seconds.into());
    let previous_cursor =
        query.cursor.filter(|cursor| !cursor.is_empty()).unwrap_or_else(|| build_cursor(&[]));
    // Subscribing before the first read leaves no gap in which a change could be missed.
    let mut subscription = state.events.subscribe(station_id);
    db::fuel::polls::record_poll(&mut *state.pool.acquire().await?, station_id).await?;

    loop {
        let orders = list_open_orders(state, station_id).await?;
        let cursor = build_cursor(&orders);
        if cursor != previous_cursor || Instant::now() >= deadline || state.shutdown.is_cancelled()
        {
            let items = orders.into_iter().map(StationOrder::from).collect();
            return Ok(Page { items, next_cursor: Some(cursor) });
        }
        tokio::select! {
            _ = subscription.receive_event() => {}
            () = sleep_until(deadline) => {}
            () = state.shutdown.cancelled() => {}
        }
    }
}

async fn list_open_orders(state: &AppState, station_id: Uuid) -> sqlx::Result<Vec<FuelOrder>> {
    let mut connection = state.pool.acquire().await?;
    db::fuel::orders::list_open_station_orders(&mut connection, station_id, state.clock.now()).await
}

fn build_cursor(orders: &[FuelOrder]) -> String {
    let entries: Vec<_> =
        orders.iter().map(|order| format!("{} {}", order.id, order.status)).collect();
    HEXLOWER.encode(&digest(&SHA256, entries.join(",").as_bytes()).as_ref()[..CURSOR_BYTE_COUNT])
}
