mod accounts;
pub mod auth;
mod fuel;
mod imports;
mod operations;

use super::ApiRouter;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .merge(accounts::routes())
        .merge(fuel::routes())
        .merge(imports::routes())
        .merge(operations::routes())
}
