use crate::routes::ApiRouter;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
}

pub fn apply_staff_sessions(
    router: axum::Router<crate::state::AppState>,
    _state: &crate::state::AppState,
) -> axum::Router<crate::state::AppState> {
    router
}
