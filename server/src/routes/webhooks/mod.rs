mod accounts;
mod cards;
mod payments;
mod pix;

use super::ApiRouter;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .merge(accounts::routes())
        .merge(cards::routes())
        .merge(payments::routes())
        .merge(pix::routes())
}
