use std::path::PathBuf;

use anyhow::{Context, ensure};

use crate::config::DatabaseConfig;
use crate::db::accounts::postal_codes::replace_postal_codes;
use crate::db::connection::open_connection;
use crate::domain::onboarding::postal_codes::parse_postal_codes;

#[derive(clap::Args)]
pub struct Arguments {
    /// CSV with the columns cep (or first_cep and last_cep) and city, and optionally district
    /// and street. It replaces the previous import
    path: PathBuf,
    #[command(flatten)]
    database: DatabaseConfig,
}

pub async fn import_postal_codes(Arguments { path, database }: Arguments) -> anyhow::Result<()> {
    let bytes = std::fs::read(&path).with_context(|| format!("cannot read {}", path.display()))?;
    let ranges = parse_postal_codes(&bytes)?;
    ensure!(!ranges.is_empty(), "{} has no data rows", path.display());
    replace_postal_codes(&mut open_connection(&database).await?, &ranges).await?;
    println!("Imported {} postal code rows.", ranges.len());
    Ok(())
}
