mod adjustments;
mod audit;
mod members;
mod queue_counts;
mod reconciliation;
mod tickets;
mod typed_numbers;

use crate::routes::ApiRouter;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .merge(adjustments::routes())
        .merge(audit::routes())
        .merge(members::routes())
        .merge(queue_counts::routes())
        .merge(reconciliation::routes())
        .merge(tickets::routes())
        .merge(typed_numbers::routes())
}
