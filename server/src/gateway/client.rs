use std::time::Duration;

use reqwest::{Client, Method, RequestBuilder, Response, StatusCode};
use secrecy::{ExposeSecret, SecretString};
use serde::de::DeserializeOwned;

use crate::config::Config;
use crate::error::{AppError, Refusal, Result};

const REQUEST_TIMEOUT: Duration = Duration::from_secs(8);

pub const GATEWAY_UNAVAILABLE: Refusal = Refusal::new(
    424,
    "gateway_unavailable",
    "Este serviço está fora do ar agora. Tente de novo em instantes.",
);

pub struct Gateway {
    client: Client,
    base_url: String,
    api_key: SecretString,
}

impl Gateway {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        Ok(Self {
            client: Client::builder().timeout(REQUEST_TIMEOUT).build()?,
            base_url: config.gateway_url.as_str().trim_end_matches('/').to_owned(),
            api_key: config.gateway_api_key.clone(),
        })
    }

    pub(super) fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.client
            .request(method, format!("{}{path}", self.base_url))
            .bearer_auth(self.api_key.expose_secret())
    }
}

/// Sends `request`. Anything but a 2xx response is a `gateway_unavailable` refusal.
pub(super) async fn send_request(request: RequestBuilder) -> Result<Response> {
    request.send().await.and_then(Response::error_for_status).map_err(report_outage)
}

pub(super) async fn fetch_json<T: DeserializeOwned>(request: RequestBuilder) -> Result<T> {
    send_request(request).await?.json().await.map_err(report_outage)
}

/// Like `fetch_json`, with `None` for a 404.
pub(super) async fn fetch_optional_json<T: DeserializeOwned>(
    request: RequestBuilder,
) -> Result<Option<T>> {
    match request.send().await.and_then(Response::error_for_status) {
        Ok(response) => response.json().await.map(Some).map_err(report_outage),
        Err(error) if error.status() == Some(StatusCode::NOT_FOUND) => Ok(None),
        Err(error) => Err(report_outage(error)),
    }
}

fn report_outage(error: reqwest::Error) -> AppError {
    // The URL can hold a PIX key, and the source of a decoding error can quote a card number.
    let error = error.without_url();
    tracing::warn!(%error, is_timeout = error.is_timeout(), "gateway request failed");
    GATEWAY_UNAVAILABLE.with_detail(format!("gateway request failed: {error}")).into()
}
