use crate::config::DatabaseConfig;

#[derive(clap::Args)]
pub struct Arguments {
    #[command(flatten)]
    database: DatabaseConfig,
}

pub async fn create_staff(_arguments: Arguments) -> anyhow::Result<()> {
    anyhow::bail!("create-staff is not implemented")
}
