use std::net::{IpAddr, SocketAddr};

use anyhow::Context;
use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::request::Parts;
use axum::http::{Extensions, HeaderMap};
use ipnet::{IpNet, Ipv6Net};

use crate::error::{AppError, Result};
use crate::state::AppState;

/// One IPv6 subscriber has a whole network of this size.
const IPV6_PREFIX_LENGTH: u8 = 64;

/// The address that identifies the caller in rate limits and lockouts.
#[derive(Clone, Copy)]
pub struct ClientAddress(pub IpAddr);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self> {
        let address =
            find_client_address(&parts.extensions, &parts.headers, &state.config.trusted_proxies);
        Ok(Self(address.context("the request has no peer address")?))
    }
}

/// Walks X-Forwarded-For from the right while each hop is a trusted proxy. The client writes
/// everything further left.
pub(super) fn find_client_address(
    extensions: &Extensions,
    headers: &HeaderMap,
    trusted_proxies: &[IpNet],
) -> Option<IpAddr> {
    let peer = extensions.get::<ConnectInfo<SocketAddr>>()?;
    let headers = headers.get_all("x-forwarded-for").iter();
    let hops = headers.flat_map(|header| header.to_str().unwrap_or_default().split(','));

    let mut address = peer.ip().to_canonical();
    for hop in hops.rev().map_while(|hop| hop.trim().parse::<IpAddr>().ok()) {
        if !trusted_proxies.iter().any(|network| network.contains(&address)) {
            break;
        }
        address = hop.to_canonical();
    }
    Some(match address {
        IpAddr::V4(_) => address,
        IpAddr::V6(address) => Ipv6Net::new_assert(address, IPV6_PREFIX_LENGTH).network().into(),
    })
}
