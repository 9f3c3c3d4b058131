//! The layers around every route.

use std::time::Instant;

use axum::Router;
use axum::extract::{DefaultBodyLimit, MatchedPath, Request};
use axum::http::HeaderValue;
use axum::middleware::{Next, from_fn, map_request};
use axum::response::{IntoResponse, Response};
use tower::ServiceBuilder;
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::compression::CompressionLayer;
use tower_http::compression::predicate::{DefaultPredicate, Predicate, SizeAbove};
use tracing::Instrument;
use uuid::Uuid;

use super::body_limit::{MAX_BODY_BYTES, check_declared_length};
use super::problem::INTERNAL_ERROR;

const SECURITY_HEADERS: [(&str, &str); 6] = [
    ("cache-control", "no-store"),
    (
        "content-security-policy",
        "default-src 'self'; img-src 'self' blob: data:; style-src 'self' 'unsafe-inline'; \
         base-uri 'none'; form-action 'self'; frame-ancestors 'none'",
    ),
    ("referrer-policy", "no-referrer"),
    ("strict-transport-security", "max-age=31536000"),
    ("x-content-type-options", "nosniff"),
    ("x-frame-options", "DENY"),
];

pub fn apply_middleware(router: Router) -> Router {
    // A response that fits in one packet gains nothing from compression.
    let compression =
        CompressionLayer::new().compress_when(DefaultPredicate::new().and(SizeAbove::new(1024)));
    router.layer(
        ServiceBuilder::new()
            .layer(from_fn(observe_request))
            .map_response(add_security_headers)
            .layer(compression)
            .layer(CatchPanicLayer::custom(|_| {
                INTERNAL_ERROR.with_detail("the handler panicked").into_response()
            }))
            .layer(map_request(check_declared_length))
            .layer(DefaultBodyLimit::max(MAX_BODY_BYTES)),
    )
}

/// Gives the request an id, a log line and a latency sample. It records the route's pattern only,
/// because paths and query strings hold keys and codes.
async fn observe_request(request: Request, next: Next) -> Response {
    let start_time = Instant::now();
    let request_id = Uuid::now_v7().to_string();
    let method = request.method().clone();
    let route = request
        .extensions()
        .get::<MatchedPath>()
        .map_or("unmatched", MatchedPath::as_str)
        .to_owned();

    let mut response =
        next.run(request).instrument(tracing::error_span!("request", request_id)).await;

    let (status, latency) = (response.status().as_u16(), start_time.elapsed());
    tracing::info!(request_id, %method, route, status, latency_ms = latency.as_millis() as u64, "request finished");
    metrics::histogram!("trecho_http_request_duration_seconds", "route" => route, "status" => status.to_string()).record(latency);
    response
        .headers_mut()
        .insert("x-request-id", request_id.try_into().expect("a UUID is a valid header value"));
    response
}

/// A route may set any of these headers itself.
fn add_security_headers<B>(mut response: Response<B>) -> Response<B> {
    for (name, value) in SECURITY_HEADERS {
        response.headers_mut().entry(name).or_insert(HeaderValue::from_static(value));
    }
    response
}
