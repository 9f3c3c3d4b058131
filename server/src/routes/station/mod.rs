mod orders;
mod profile;

use crate::routes::ApiRouter;

pub fn routes() -> ApiRouter {
    ApiRouter::default().merge(orders::routes()).merge(profile::routes())
}
