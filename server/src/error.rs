//! Refusals, which the caller can act on, and faults, which are ours.

use std::borrow::Cow;

use serde::{Deserialize, Serialize};
use serde_json::{Map, Value, json};
use utoipa::ToSchema;

use crate::domain::cents::Cents;
use crate::domain::formats::error::FormatError;
use crate::domain::fuel::location::InvalidField;

pub type Result<T, E = AppError> = std::result::Result<T, E>;

#[derive(Debug, thiserror::Error)]
pub enum AppError {
    #[error("{}: {}", .0.code, .0.detail)]
    Refusal(Box<Problem>),
    #[error(transparent)]
    Database(#[from] sqlx::Error),
    #[error(transparent)]
    Fault(#[from] anyhow::Error),
}

/// The body of every error response.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
pub struct Problem {
    pub status: u16,
    pub code: Cow<'static, str>,
    /// Portuguese text for the user.
    pub title: Cow<'static, str>,
    /// Technical English.
    pub detail: String,
    /// Fields of one code, such as `remainingAttempts`, `lockedUntil` and `fieldErrors`.
    #[serde(flatten)]
    #[schema(value_type = std::collections::HashMap<String, Value>)]
    pub extensions: Map<String, Value>,
}

impl Problem {
    pub fn with_title(self, title: impl Into<Cow<'static, str>>) -> Self {
        Self { title: title.into(), ..self }
    }

    pub fn with_extension(mut self, name: &str, value: impl Serialize) -> Self {
        self.extensions.insert(name.to_owned(), json!(value));
        self
    }

    /// Returns a `validation_failed` problem whose `fieldErrors` maps `field` to `message`.
    pub fn from_invalid_field(field: &str, message: impl Into<Cow<'static, str>>) -> Self {
        let message = message.into();
        VALIDATION_FAILED
            .with_detail(format!("field {field} is invalid"))
            .with_extension("fieldErrors", json!({ field: message }))
            .with_title(message)
    }

    /// Returns a `rate_limited` problem. Its response carries a `Retry-After` header.
    pub fn from_rate_limit(retry_after_seconds: i64, detail: impl Into<String>) -> Self {
        RATE_LIMITED
            .with_detail(detail)
            .with_extension("retryAfterSeconds", retry_after_seconds.max(1))
    }
}

/// One cause of refusal. Each feature declares its own as constants beside the rule.
pub struct Refusal {
    status: u16,
    code: &'static str,
    title: &'static str,
}

impl Refusal {
    pub const fn new(status: u16, code: &'static str, title: &'static str) -> Self {
        Self { status, code, title }
    }

    pub fn with_detail(&self, detail: impl Into<String>) -> Problem {
        Problem {
            status: self.status,
            code: self.code.into(),
            title: self.title.into(),
            detail: detail.into(),
            extensions: Map::new(),
        }
    }
}

pub const MALFORMED_REQUEST: Refusal =
    Refusal::new(400, "malformed_request", "Não entendemos o pedido. Tente de novo.");
pub const INVALID_TOKEN: Refusal =
    Refusal::new(401, "invalid_token", "Sua sessão terminou. Entre de novo.");
pub const NOT_FOUND: Refusal =
    Refusal::new(404, "not_found", "Não encontramos o que você procura.");
pub const PAYLOAD_TOO_LARGE: Refusal =
    Refusal::new(413, "payload_too_large", "O envio é grande demais.");
pub const VALIDATION_FAILED: Refusal =
    Refusal::new(422, "validation_failed", "Confira os dados informados.");
const RATE_LIMITED: Refusal =
    Refusal::new(429, "rate_limited", "Muitas tentativas. Aguarde um pouco e tente de novo.");

/// Refuses an `amount` outside 1 to `Cents::MAX_AMOUNT` as an error of `field`.
pub fn require_valid_amount(field: &str, amount: Cents) -> Result<()> {
    if amount.is_valid_amount() {
        return Ok(());
    }
    let message = if amount > Cents::ZERO {
        "O valor é alto demais."
    } else {
        "O valor mínimo é R$ 0,01."
    };
    Err(Problem::from_invalid_field(field, message).into())
}

/// Returns whether `error` is a violation of the constraint or unique index `constraint_name`.
pub fn is_constraint_violation(error: &sqlx::Error, constraint_name: &str) -> bool {
    error.as_database_error().and_then(|error| error.constraint()) == Some(constraint_name)
}

/// Returns `refusal` if `error` is a violation of `constraint_name`, and otherwise the fault.
pub fn convert_violation(error: sqlx::Error, constraint_name: &str, refusal: Problem) -> AppError {
    if is_constraint_violation(&error, constraint_name) { refusal.into() } else { error.into() }
}

pub fn has_sql_state(error: &sqlx::Error, sql_state: &str) -> bool {
    error.as_database_error().and_then(|error| error.code()).is_some_and(|code| code == sql_state)
}

pub trait OrNotFound<T> {
    /// Turns `None` into a 404 that names `resource`.
    fn or_not_found(self, resource: &str) -> Result<T>;
}

impl<T> OrNotFound<T> for Option<T> {
    fn or_not_found(self, resource: &str) -> Result<T> {
        self.ok_or_else(|| NOT_FOUND.with_detail(format!("{resource} not found")).into())
    }
}

pub trait OrInvalidField<T> {
    /// Turns a parse error into a `validation_failed` refusal of `field`.
    fn or_invalid_field(self, field: &str) -> Result<T>;
}

impl<T, E: FormatError> OrInvalidField<T> for Result<T, E> {
    fn or_invalid_field(self, field: &str) -> Result<T> {
        self.map_err(|error| {
            let problem = Problem::from_invalid_field(field, error.title());
            Problem { detail: format!("{field}: {error}"), ..problem }.into()
        })
    }
}

impl From<Problem> for AppError {
    fn from(problem: Problem) -> Self {
        Self::Refusal(Box::new(problem))
    }
}

impl From<InvalidField> for AppError {
    fn from(error: InvalidField) -> Self {
        Problem::from_invalid_field(error.field, error.message).into()
    }
}

/// A parse error is a 422 whose code names the cause.
impl<E: FormatError> From<E> for AppError {
    fn from(error: E) -> Self {
        Refusal::new(422, error.code(), error.title()).with_detail(error.to_string()).into()
    }
}
