//! axum's extractors, with their rejections in our error format.

use axum::extract::multipart::{MultipartError, MultipartRejection};
use axum::extract::rejection::{BytesRejection, JsonRejection, PathRejection, QueryRejection};
use axum::extract::{FromRequest, FromRequestParts};
use axum::http::header::AUTHORIZATION;
use axum::http::{HeaderMap, StatusCode};
use axum::response::{IntoResponse, Response};
use serde::Serialize;

use crate::error::{
    AppError, INVALID_TOKEN, MALFORMED_REQUEST, NOT_FOUND, PAYLOAD_TOO_LARGE, Result,
};

#[derive(FromRequest)]
#[from_request(via(axum::Json), rejection(AppError))]
pub struct Json<T>(pub T);

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Query), rejection(AppError))]
pub struct Query<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(AppError))]
pub struct Path<T>(pub T);

#[derive(FromRequest)]
#[from_request(rejection(AppError))]
pub struct Multipart(pub axum::extract::Multipart);

macro_rules! convert_rejections {
    ($($rejection:ty),+) => {$(
        impl From<$rejection> for AppError {
            fn from(rejection: $rejection) -> Self {
                let is_too_large = rejection.status() == StatusCode::PAYLOAD_TOO_LARGE;
                let refusal = if is_too_large { PAYLOAD_TOO_LARGE } else { MALFORMED_REQUEST };
                refusal.with_detail(rejection.body_text()).into()
            }
        }
    )+};
}

convert_rejections!(
    BytesRejection,
    JsonRejection,
    MultipartError,
    MultipartRejection,
    QueryRejection
);

/// Ids are opaque to callers, so a malformed one names no resource.
impl From<PathRejection> for AppError {
    fn from(rejection: PathRejection) -> Self {
        NOT_FOUND.with_detail(rejection.body_text()).into()
    }
}

pub fn get_bearer_token(headers: &HeaderMap) -> Result<&str> {
    let credentials =
        headers.get(AUTHORIZATION).and_then(|value| value.to_str().ok()?.split_once(' '));
    match credentials {
        Some((scheme, token)) if scheme.eq_ignore_ascii_case("Bearer") => Ok(token.trim()),
        _ => Err(INVALID_TOKEN.with_detail("the Authorization header has no bearer token").into()),
    }
}
