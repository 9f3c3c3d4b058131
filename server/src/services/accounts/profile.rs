use sqlx::PgConnection;
use uuid::Uuid;

use crate::config::Config;
use crate::db;
use crate::error::Result;
use crate::schemas::accounts::address::Address;
use crate::schemas::accounts::profile::Profile;
use crate::state::AppState;

pub async fn get_profile(
    connection: &mut PgConnection,
    config: &Config,
    account_id: Uuid,
) -> Result<Profile> {
    let driver = db::accounts::drivers::get_driver(connection, account_id).await?;
    Ok(Profile {
        name: driver.name,
        cpf: driver.cpf,
        birth_date: driver.birth_date,
        phone: driver.phone,
        email: driver.email,
        address: driver.address.0,
        terms_version: driver.terms_version,
        muted_categories: db::notifications::list_muted_categories(connection, account_id).await?,
        support: config.into(),
        created_at: driver.created_at,
    })
}

pub async fn change_address(state: &AppState, account_id: Uuid, address: &Address) -> Result<()> {
    let address = address.normalise("")?;
    let mut connection = state.pool.acquire().await?;
    Ok(db::accounts::drivers::update_address(&mut connection, account_id, &address).await?)
}
