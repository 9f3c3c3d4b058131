//! Renders errors as `application/problem+json`.

use axum::Json;
use axum::http::StatusCode;
use axum::http::header::{CONTENT_TYPE, RETRY_AFTER};
use axum::response::{IntoResponse, Response};
use serde_json::Value;

use crate::error::{AppError, MALFORMED_REQUEST, Problem, Refusal, has_sql_state};

pub const INTERNAL_ERROR: Refusal =
    Refusal::new(500, "internal_error", "Tivemos um problema aqui. Tente de novo em instantes.");

/// PostgreSQL's errors for U+0000 in `text` and in `jsonb`.
const NUL_CHARACTER_SQL_STATES: [&str; 2] = ["22021", "22P05"];

impl IntoResponse for AppError {
    fn into_response(self) -> Response {
        let problem = match self {
            Self::Refusal(problem) => *problem,
            Self::Database(error)
                if NUL_CHARACTER_SQL_STATES
                    .iter()
                    .any(|sql_state| has_sql_state(&error, sql_state)) =>
            {
                MALFORMED_REQUEST.with_detail("text contains the character U+0000")
            }
            // The `Debug` form of a database error quotes row values, such as a CPF.
            fault => {
                tracing::error!("request failed: {fault:#}");
                INTERNAL_ERROR.with_detail("see the server log for this response's x-request-id")
            }
        };
        problem.into_response()
    }
}

impl IntoResponse for Problem {
    fn into_response(self) -> Response {
        let status = StatusCode::from_u16(self.status).unwrap_or(StatusCode::INTERNAL_SERVER_ERROR);
        let retry_after = self
            .extensions
            .get("retryAfterSeconds")
            .map(Value::to_string)
            .map(|seconds| [(RETRY_AFTER, seconds)]);
        (status, [(CONTENT_TYPE, "application/problem+json")], retry_after, Json(self))
            .into_response()
    }
}
