use crate::routes::ApiRouter;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
}
