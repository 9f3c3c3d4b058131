mod keys;
mod limits;
mod lookups;
mod transfers;

use crate::routes::ApiRouter;

pub fn routes() -> ApiRouter {
    keys::routes().merge(limits::routes()).merge(lookups::routes()).merge(transfers::routes())
}
