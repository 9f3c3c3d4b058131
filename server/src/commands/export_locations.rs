use crate::config::DatabaseConfig;

#[derive(clap::Args)]
pub struct Arguments {
    #[command(flatten)]
    database: DatabaseConfig,
}

pub async fn export_locations(_arguments: Arguments) -> anyhow::Result<()> {
    anyhow::bail!("export-locations is not implemented")
}
