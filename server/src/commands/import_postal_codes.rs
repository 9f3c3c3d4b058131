use crate::config::DatabaseConfig;

#[derive(clap::Args)]
pub struct Arguments {
    #[command(flatten)]
    database: DatabaseConfig,
}

pub async fn import_postal_codes(_arguments: Arguments) -> anyhow::Result<()> {
    anyhow::bail!("import-postal-codes is not implemented")
}
