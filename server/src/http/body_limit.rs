//! The size limit of request bodies. Multipart routes set their own.

use std::time::Duration;

use axum::body::{Body, HttpBody};
use axum::extract::Request;
use axum::http::header::CONTENT_TYPE;
use futures_util::{TryStreamExt, future};

use crate::error::{PAYLOAD_TOO_LARGE, Result};

pub(super) const MAX_BODY_BYTES: usize = 64 * 1024;
const DISCARD_TIMEOUT: Duration = Duration::from_secs(10);

/// Refuses a body by its `Content-Length`. `DefaultBodyLimit` covers a body that declares none.
pub(super) async fn check_declared_length(request: Request) -> Result<Request> {
    let declared_length = request.body().size_hint().lower();
    if declared_length <= MAX_BODY_BYTES as u64 || is_multipart(&request) {
        return Ok(request);
    }
    tokio::spawn(discard_body(request.into_body()));
    let detail = format!("body has {declared_length} bytes, maximum {MAX_BODY_BYTES}");
    Err(PAYLOAD_TOO_LARGE.with_detail(detail).into())
}

fn is_multipart(request: &Request) -> bool {
    let content_type = request.headers().get(CONTENT_TYPE);
    content_type
        .is_some_and(|value| value.as_bytes().to_ascii_lowercase().starts_with(b"multipart/"))
}

/// Closing a socket with unread data resets it, and the client then loses the refusal.
pub(super) async fn discard_body(body: Body) {
    let discard_chunks = body.into_data_stream().try_for_each(|_| future::ok(()));
    tokio::time::timeout(DISCARD_TIMEOUT, discard_chunks).await.ok();
}
