mod atms;
mod orders;
mod payouts;
mod reports;
mod station_settings;
mod stations;

use crate::routes::ApiRouter;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .merge(atms::routes())
        .merge(orders::routes())
        .merge(payouts::routes())
        .merge(reports::routes())
        .merge(station_settings::routes())
        .merge(stations::routes())
}
