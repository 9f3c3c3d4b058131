use std::collections::BTreeMap;
use std::sync::atomic::AtomicU8;
use std::sync::{Arc, Mutex};

use clap::Parser;
use jiff::{SignedDuration, Timestamp};
use sqlx::{ConnectOptions, PgPool};
use tempfile::TempDir;
use tokio::net::TcpListener;
use trecho_server::clock::Clock;
use trecho_server::config::Config;
use trecho_server::db::ledger_check::list_violations;
use trecho_server::http::connections::serve_connections;
use trecho_server::jobs::run_due_jobs;
use trecho_server::routes::build_router;
use trecho_server::schemas::ledger_check::LedgerViolation;
use trecho_server::state::AppState;
use wiremock::MockServer;

use super::client::ApiClient;
use super::gateway::{WEBHOOK_SECRET, start_gateway_mock};
use super::smtp::SmtpInbox;

/// Friday, 10:00 in Brasília.
const START_TIME: &str = "2027-01-08T13:00:00Z";

pub struct TestApp {
    pub state: AppState,
    /// Sends no credentials.
    pub client: ApiClient,
    pub gateway: MockServer,
    pub inbox: SmtpInbox,
    /// The server's settings, by environment variable.
    pub settings: BTreeMap<String, String>,
    /// wiremock prefers the lowest number.
    pub(super) next_mock_priority: AtomicU8,
    current_time: Arc<Mutex<Timestamp>>,
    _photo_directory: TempDir,
}

impl TestApp {
    pub async fn new(pool: PgPool) -> Self {
        Self::with_settings(pool, &[]).await
    }

    pub async fn with_settings(pool: PgPool, overrides: &[(&str, &str)]) -> Self {
        let gateway = start_gateway_mock().await;
        let inbox = SmtpInbox::start().await;
        let photo_directory = TempDir::new().unwrap();
        let (database_url, gateway_url) = (pool.connect_options().to_url_lossy(), gateway.uri());
        let defaults = [
            ("DATABASE_URL", database_url.as_str()),
            ("PUBLIC_URL", "https://trecho.example"),
            ("RATE_LIMIT_PER_MINUTE", "100000"),
            ("TOKEN_SECRET", "token-secret-of-the-api-test-suite"),
            ("PIN_PEPPER", "pin-pepper-of-the-api-test-suite"),
            ("HMAC_SECRET", "hmac-secret-of-the-api-test-suite"),
            ("GATEWAY_URL", &gateway_url),
            ("GATEWAY_API_KEY", "gateway-api-key"),
            ("GATEWAY_WEBHOOK_SECRET", WEBHOOK_SECRET),
            ("INSTITUTION_ISPB", "99999001"),
            ("SMTP_URL", &inbox.url),
            ("MAIL_FROM", "Trecho <aviso@trecho.example>"),
            ("SUPPORT_PHONE", "0800 000 0163"),
            ("SUPPORT_EMAIL", "ajuda@trecho.example"),
            ("PHOTO_DIRECTORY", photo_directory.path().to_str().unwrap()),
        ];
        let settings = defaults
            .iter()
            .chain(overrides)
            .map(|(name, value)| (name.to_string(), value.to_string()))
            .collect();

        let current_time = Arc::new(Mutex::new(START_TIME.parse().unwrap()));
        let clock_time = current_time.clone();
        let clock = Clock::new(move || *clock_time.lock().unwrap());
        let state = AppState::new(parse_config(&settings), pool, clock).unwrap();
        let client = spawn_server(&state).await;
        Self {
            state,
            client,
            gateway,
            inbox,
            settings,
            next_mock_priority: AtomicU8::new(u8::MAX - 1),
            current_time,
            _photo_directory: photo_directory,
        }
    }

    /// Starts a second server on the same database, gateway and clock.
    pub async fn start_replica(&self) -> (AppState, ApiClient) {
        let state = &self.state;
        let replica =
            AppState::new(state.config.clone(), state.pool.clone(), state.clock.clone()).unwrap();
        let client = spawn_server(&replica).await;
        (replica, client)
    }

    /// Moves the clock and runs no job.
    pub fn advance_clock(&self, duration: SignedDuration) {
        *self.current_time.lock().unwrap() += duration;
    }

    /// Sets the clock to an RFC 3339 instant and runs no job.
    pub fn set_clock(&self, instant: &str) {
        *self.current_time.lock().unwrap() = instant.parse().unwrap();
    }

    pub async fn run_due_jobs(&self) {
        run_due_jobs(&self.state).await.unwrap();
    }

    pub async fn list_ledger_violations(&self) -> Vec<LedgerViolation> {
        list_violations(&mut self.state.pool.acquire().await.unwrap()).await.unwrap()
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        self.state.shutdown.cancel();
    }
}

fn parse_config(settings: &BTreeMap<String, String>) -> Config {
    let flags = settings
        .iter()
        .map(|(name, value)| format!("--{}={value}", name.to_lowercase().replace('_', "-")));
    Config::try_parse_from(["serve".to_owned()].into_iter().chain(flags)).unwrap()
}

async fn spawn_server(state: &AppState) -> ApiClient {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let client = ApiClient::new(listener.local_addr().unwrap());
    tokio::spawn(serve_connections(listener, build_router(state), state.shutdown.clone()));
    client
}
