mod drivers;
mod identity_reviews;

use crate::routes::ApiRouter;

pub fn routes() -> ApiRouter {
    ApiRouter::default().merge(drivers::routes()).merge(identity_reviews::routes())
}
