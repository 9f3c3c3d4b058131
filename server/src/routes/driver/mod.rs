mod accounts;
mod bills;
mod cards;
mod events;
mod fuel;
mod home;
mod idempotency_keys;
mod pix;
mod statement;
mod tickets;

use super::ApiRouter;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .merge(accounts::routes())
        .merge(bills::routes())
        .merge(cards::routes())
        .merge(events::routes())
        .merge(fuel::routes())
        .merge(home::routes())
        .merge(idempotency_keys::routes())
        .merge(pix::routes())
        .merge(statement::routes())
        .merge(tickets::routes())
}
