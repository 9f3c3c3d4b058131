use std::time::Duration;

use anyhow::{Context, anyhow};
use secrecy::ExposeSecret;
use sqlx::migrate::Migrator;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{Connection, PgConnection, PgPool, PgTransaction};

use crate::config::{Config, DatabaseConfig};

pub static MIGRATOR: Migrator = sqlx::migrate!();

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(10);
/// A connection in steady use is not pinged, which saves a round trip on every request.
const PING_AFTER_IDLE: Duration = Duration::from_secs(1);
/// These bound how long a replica that lost its network can keep an account locked.
const SESSION_SETTINGS: [(&str, &str); 2] =
    [("lock_timeout", "10s"), ("idle_in_transaction_session_timeout", "30s")];

/// Opens one connection with no timeouts, for a subcommand.
pub async fn open_connection(database: &DatabaseConfig) -> anyhow::Result<PgConnection> {
    PgConnection::connect_with(&parse_options(database)?).await.map_err(|error| {
        anyhow!("cannot connect to PostgreSQL ({error}). Set DATABASE_URL to postgres://user:password@host:5432/database")
    })
}

/// Opens the request pool, after checking that the database has every migration of this build.
pub async fn open_pool(config: &Config) -> anyhow::Result<PgPool> {
    require_migrations(&mut open_connection(&config.database).await?).await?;
    let pool_options = PgPoolOptions::new()
        .max_connections(config.database_pool_size.get())
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                Ok(metadata.idle_for < PING_AFTER_IDLE || connection.ping().await.is_ok())
            })
        });
    Ok(pool_options.connect_lazy_with(parse_options(&config.database)?.options(SESSION_SETTINGS)))
}

fn parse_options(database: &DatabaseConfig) -> anyhow::Result<PgConnectOptions> {
    database.database_url.expose_secret().parse().context("DATABASE_URL is invalid")
}

async fn require_migrations(connection: &mut PgConnection) -> anyhow::Result<()> {
    const MESSAGE: &str = "the database has pending migrations. Run the migrate subcommand";
    let applied_versions: Vec<i64> =
        sqlx::query_scalar("SELECT version FROM _sqlx_migrations WHERE success")
            .fetch_all(connection)
            .await
            .context(MESSAGE)?;
    anyhow::ensure!(
        MIGRATOR.iter().all(|migration| applied_versions.contains(&migration.version)),
        MESSAGE
    );
    Ok(())
}

/// Begins a read-only transaction whose queries all see the same state.
pub async fn begin_snapshot(pool: &PgPool) -> sqlx::Result<PgTransaction<'static>> {
    pool.begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ, READ ONLY").await
}
