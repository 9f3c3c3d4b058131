//! HTTP handlers, grouped by caller.

mod console;
mod driver;
mod html;
pub mod openapi;
mod public;
mod staff;
mod station;
mod webhooks;

use axum::Router;
use axum::extract::State;
use axum::http::Method;
use sqlx::Connection;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use self::openapi::document_security;
use crate::error::{NOT_FOUND, Refusal, Result};
use crate::http::middleware::apply_middleware;
use crate::http::rate_limit::limit_by_address;
use crate::state::AppState;

type ApiRouter = OpenApiRouter<AppState>;

const METHOD_NOT_ALLOWED: Refusal =
    Refusal::new(405, "method_not_allowed", "Não entendemos o pedido. Tente de novo.");

pub fn build_router(state: &AppState) -> Router {
    let staff_router =
        Router::from(staff::routes()).merge(limit_by_address(staff::auth::routes().into(), state));
    let router = Router::from(build_unthrottled_routes())
        .merge(limit_by_address(public::routes().into(), state))
        .merge(staff::auth::apply_staff_sessions(staff_router, state))
        .merge(console::build_router(&state.config.console_directory))
        .fallback(async || NOT_FOUND.with_detail("no route matches the path"))
        .method_not_allowed_fallback(async |method: Method| {
            METHOD_NOT_ALLOWED.with_detail(format!("the route does not accept {method}"))
        });
    apply_middleware(router.with_state(state.clone()))
}

fn build_unthrottled_routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(check_health))
        .merge(document_security(driver::routes(), openapi::DRIVER_TOKEN))
        .merge(document_security(station::routes(), openapi::STATION_KEY))
        .merge(document_security(webhooks::routes(), openapi::WEBHOOK_SIGNATURE))
}

/// Check that the database answers
#[utoipa::path(get, path = "/health", tag = "system", responses((status = OK)))]
async fn check_health(State(state): State<AppState>) -> Result<()> {
    Ok(state.pool.acquire().await?.ping().await?)
}
