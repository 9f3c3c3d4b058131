//! The per-address limit on routes that need no token.

use std::net::IpAddr;
use std::sync::Arc;
use std::time::Duration;

use axum::Router;
use axum::http::Request;
use axum::response::{IntoResponse, Response};
use ipnet::IpNet;
use tower_governor::governor::GovernorConfigBuilder;
use tower_governor::key_extractor::KeyExtractor;
use tower_governor::{GovernorError, GovernorLayer};

use super::client_address::find_client_address;
use crate::error::{AppError, Problem};
use crate::state::AppState;

const MINUTE: Duration = Duration::from_secs(60);

pub fn limit_by_address(router: Router<AppState>, state: &AppState) -> Router<AppState> {
    let limit = state.config.rate_limit_per_minute.get();
    let config = GovernorConfigBuilder::default()
        .key_extractor(AddressKey {
            trusted_proxies: state.config.trusted_proxies.as_slice().into(),
        })
        .period(MINUTE / limit)
        .burst_size(limit)
        .finish()
        .expect("period and burst size are not zero");

    let limiter = config.limiter().clone();
    tokio::spawn(async move {
        loop {
            tokio::time::sleep(MINUTE).await;
            limiter.retain_recent();
        }
    });
    router.layer(GovernorLayer::new(config).error_handler(render_error))
}

fn render_error(error: GovernorError) -> Response {
    match error {
        GovernorError::TooManyRequests { wait_time, .. } => Problem::from_rate_limit(
            wait_time.cast_signed() + 1,
            "too many requests from this address",
        )
        .into_response(),
        error => AppError::Fault(error.into()).into_response(),
    }
}

#[derive(Clone)]
struct AddressKey {
    trusted_proxies: Arc<[IpNet]>,
}

impl KeyExtractor for AddressKey {
    type Key = IpAddr;

    fn extract<T>(&self, request: &Request<T>) -> Result<IpAddr, GovernorError> {
        find_client_address(request.extensions(), request.headers(), &self.trusted_proxies)
            .ok_or(GovernorError::UnableToExtractKey)
    }
}
