mod adjustments;
mod audit;
mod members;
mod tickets;

use crate::routes::ApiRouter;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .merge(adjustments::routes())
        .merge(audit::routes())
        .merge(members::routes())
        .merge(tickets::routes())
}
