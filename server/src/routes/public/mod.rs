mod accounts;
mod receipts;

use super::ApiRouter;

pub fn routes() -> ApiRouter {
    ApiRouter::default().merge(accounts::routes()).merge(receipts::routes())
}
