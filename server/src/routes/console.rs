use std::path::Path;

use axum::Router;
use axum::http::HeaderValue;
use axum::http::header::CACHE_CONTROL;
use axum::response::Response;
use tower_http::services::{ServeDir, ServeFile};
use tower_http::set_header::SetResponseHeaderLayer;

use crate::state::AppState;

/// Serves the console's build. Asset names hold a content hash, and other paths are client routes.
pub fn build_router(directory: &Path) -> Router<AppState> {
    let get_cache_policy = |response: &Response| {
        response
            .status()
            .is_success()
            .then(|| HeaderValue::from_static("public, max-age=31536000, immutable"))
    };
    Router::new()
        .nest_service("/console/assets", ServeDir::new(directory.join("assets")))
        .layer(SetResponseHeaderLayer::overriding(CACHE_CONTROL, get_cache_policy))
        .nest_service(
            "/console",
            ServeDir::new(directory).fallback(ServeFile::new(directory.join("index.html"))),
        )
}
