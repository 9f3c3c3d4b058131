//! A clock whose offset is stored in the database, so that restarts and replicas share it.

use std::sync::Arc;
use std::sync::atomic::{AtomicI64, Ordering};
use std::time::Duration;

use axum::Router;
use axum::extract::State;
use axum::routing::get;
use jiff::{SignedDuration, Timestamp};
use serde::Deserialize;
use serde_json::{Value, json};
use sqlx::PgPool;
use tokio::sync::Mutex;
use trecho_server::clock::Clock;
use trecho_server::error::Result;
use trecho_server::http::extract::Json;
use trecho_server::jobs::run_due_jobs;
use trecho_server::state::AppState;

const RELOAD_INTERVAL: Duration = Duration::from_millis(500);
const CREATE_TABLE: &str = "
    SELECT pg_advisory_xact_lock(hashtext('dev.clock_adjustments'));
    CREATE SCHEMA IF NOT EXISTS dev;
    CREATE TABLE IF NOT EXISTS dev.clock_adjustments (seconds integer NOT NULL)";

#[derive(Clone, Default)]
pub struct ClockOffset {
    seconds: Arc<AtomicI64>,
    /// Keeps a slow reload from overwriting a newer one.
    reload_lock: Arc<Mutex<()>>,
}

impl ClockOffset {
    pub fn to_clock(&self) -> Clock {
        let seconds = self.seconds.clone();
        Clock::new(move || {
            Timestamp::now() + SignedDuration::from_secs(seconds.load(Ordering::SeqCst))
        })
    }

    /// Loads the stored offset, and keeps reloading it for adjustments made on other replicas.
    pub async fn follow_database(&self, state: &AppState) -> sqlx::Result<()> {
        sqlx::raw_sql(CREATE_TABLE).execute(&state.pool).await?;
        self.reload_offset(&state.pool).await?;
        let (offset, pool) = (self.clone(), state.pool.clone());
        tokio::spawn(async move {
            loop {
                tokio::time::sleep(RELOAD_INTERVAL).await;
                offset.reload_offset(&pool).await.ok();
            }
        });
        Ok(())
    }

    async fn reload_offset(&self, pool: &PgPool) -> sqlx::Result<()> {
        let _guard = self.reload_lock.lock().await;
        let query =
            sqlx::query_scalar("SELECT COALESCE(sum(seconds), 0) FROM dev.clock_adjustments");
        self.seconds.store(query.fetch_one(pool).await?, Ordering::SeqCst);
        Ok(())
    }
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Adjustment {
    advance_seconds: i32,
}

pub fn routes(state: &AppState, offset: ClockOffset) -> Router {
    Router::new()
        .route("/dev/clock", get(get_time).post(advance_clock))
        .with_state((state.clone(), offset))
}

async fn get_time(State((state, offset)): State<(AppState, ClockOffset)>) -> Result<Json<Value>> {
    offset.reload_offset(&state.pool).await?;
    Ok(Json(json!({ "currentTime": state.clock.now() })))
}

async fn advance_clock(
    State((state, offset)): State<(AppState, ClockOffset)>,
    Json(adjustment): Json<Adjustment>,
) -> Result<Json<Value>> {
    sqlx::query("INSERT INTO dev.clock_adjustments VALUES ($1)")
        .bind(adjustment.advance_seconds)
        .execute(&state.pool)
        .await?;
    offset.reload_offset(&state.pool).await?;
    run_due_jobs(&state).await?;
    Ok(Json(json!({ "currentTime": state.clock.now() })))
}
