mod notifications;
mod onboarding;
mod profile;
mod recovery;
mod sessions;

use crate::routes::ApiRouter;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .merge(notifications::routes())
        .merge(onboarding::routes())
        .merge(profile::routes())
        .merge(recovery::routes())
        .merge(sessions::routes())
}
