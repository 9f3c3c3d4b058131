use std::io::{Write, stdout};

use crate::clock::Clock;
use crate::config::DatabaseConfig;
use crate::db;
use crate::db::connection::open_connection;
use crate::schemas::fuel::locations::LocationSnapshot;

#[derive(clap::Args)]
pub struct Arguments {
    #[command(flatten)]
    database: DatabaseConfig,
}

pub async fn export_locations(arguments: Arguments) -> anyhow::Result<()> {
    let mut connection = open_connection(&arguments.database).await?;
    let snapshot = LocationSnapshot {
        exported_at: Clock::default().now(),
        stations: db::fuel::search::list_active_stations(&mut connection).await?,
        atms: db::fuel::atms::list_atms(&mut connection).await?,
    };
    Ok(writeln!(stdout(), "{}", serde_json::to_string(&snapshot)?)?)
}
