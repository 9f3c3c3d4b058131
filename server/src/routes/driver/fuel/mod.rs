mod cashback;
mod economy;
mod locations;
mod orders;
mod reservations;
mod truck;

use crate::routes::ApiRouter;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .merge(cashback::routes())
        .merge(economy::routes())
        .merge(locations::routes())
        .merge(orders::routes())
        .merge(reservations::routes())
        .merge(truck::routes())
}
