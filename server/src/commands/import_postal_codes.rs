use std::path::PathBuf;

use anyhow::{Context, ensure};

use crate::config::DatabaseConfig;
use crate::db::accounts::postal_codes::replace_postal_codes;
use crate::db::connection::open_connection;
use crate::domain::onboarding::postal_codes::{PostalCodeColumns, PostalCodeRange};

#[derive(clap::Args)]
pub struct Arguments {
    /// Table with the columns cep (or first_cep and last_cep) and city, and optionally district
    /// and street. It replaces the previous import
    path: PathBuf,
    #[command(flatten)]
    database: DatabaseConfig,
}

pub async fn import_postal_codes(Arguments { path, database }: Arguments) -> anyhow::Result<()> {
    let bytes = std::fs::read(&path).with_context(|| format!("cannot read {}", path.display()))?;
    let ranges = parse_table(&bytes)?;
    ensure!(!ranges.is_empty(), "{} has no data rows", path.display());
    replace_postal_codes(&mut open_connection(&database).await?, &ranges).await?;
    println!("Imported {} postal code rows.", ranges.len());
    Ok(())
}

fn parse_table(bytes: &[u8]) -> anyhow::Result<Vec<PostalCodeRange>> {
    let mut reader = csv::Reader::from_reader(bytes);
    let header: Vec<String> = reader.headers()?.deserialize(None)?;
    let columns = PostalCodeColumns::from_header(&header)
        .context("no header row names the columns cep and city")?;
    let rows = reader.deserialize::<Vec<String>>().zip(2..);
    rows.map(|(cells, row_number)| {
        columns.parse_row(&cells?).with_context(|| format!("row {row_number}"))
    })
    .collect()
}
