//! The per-address limit on routes that need no token.

use std::net::{IpAddr, SocketAddr};
use std::sync::Arc;
use std::time::Duration;

use axum::Router;
use axum::extract::ConnectInfo;
use axum::http::Request;
use axum::response::{IntoResponse, Response};
use ipnet::{IpNet, Ipv6Net};
use tower_governor::governor::GovernorConfigBuilder;
use tower_governor::key_extractor::KeyExtractor;
use tower_governor::{GovernorError, GovernorLayer};

use crate::error::{AppError, Problem};
use crate::state::AppState;

const MINUTE: Duration = Duration::from_secs(60);
/// One IPv6 subscriber has a whole network of this size.
const IPV6_PREFIX_LENGTH: u8 = 64;

pub fn limit_by_address(router: Router<AppState>, state: &AppState) -> Router<AppState> {
    let limit = state.config.rate_limit_per_minute.get();
    let config = GovernorConfigBuilder::default()
        .key_extractor(ClientAddress {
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
struct ClientAddress {
    trusted_proxies: Arc<[IpNet]>,
}

impl KeyExtractor for ClientAddress {
    type Key = IpAddr;

    /// Walks X-Forwarded-For from the right while each hop is a trusted proxy. The client writes
    /// everything further left.
    fn extract<T>(&self, request: &Request<T>) -> Result<IpAddr, GovernorError> {
        let peer = request
            .extensions()
            .get::<ConnectInfo<SocketAddr>>()
            .ok_or(GovernorError::UnableToExtractKey)?;
        let headers = request.headers().get_all("x-forwarded-for").iter();
        let hops = headers.flat_map(|header| header.to_str().unwrap_or_default().split(','));

        let mut address = peer.ip().to_canonical();
        for hop in hops.rev().map_while(|hop| hop.trim().parse::<IpAddr>().ok()) {
            if !self.trusted_proxies.iter().any(|network| network.contains(&address)) {
                break;
            }
            address = hop.to_canonical();
        }
        Ok(match address {
            IpAddr::V4(_) => address,
            IpAddr::V6(address) => {
                Ipv6Net::new_assert(address, IPV6_PREFIX_LENGTH).network().into()
            }
        })
    }
}
