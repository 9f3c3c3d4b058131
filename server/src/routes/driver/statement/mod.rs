mod export;
mod ofx;
mod transactions;

use crate::routes::ApiRouter;

pub fn routes() -> ApiRouter {
    ApiRouter::default().merge(export::routes()).merge(transactions::routes())
}
