use secrecy::{ExposeSecret, SecretString};
use serde::Deserialize;
use utoipa::ToSchema;

/// A PIN, password or verification code. It is never logged or echoed.
#[derive(Clone, Debug, Deserialize, ToSchema)]
#[schema(value_type = String)]
pub struct Secret(SecretString);

impl Secret {
    pub fn expose_secret(&self) -> &str {
        self.0.expose_secret()
    }
}
