use std::net::SocketAddr;
use std::time::Duration;

use reqwest::header::HeaderMap;
use reqwest::{Client, Method, RequestBuilder};
use serde::de::DeserializeOwned;
use serde_json::Value;
use uuid::Uuid;

/// Bounds every wait, so that a broken test fails instead of hanging.
pub const TEST_TIMEOUT: Duration = Duration::from_secs(60);

/// An HTTP client with fixed headers.
#[derive(Clone)]
pub struct ApiClient {
    address: SocketAddr,
    headers: HeaderMap,
    client: Client,
}

impl ApiClient {
    pub fn new(address: SocketAddr) -> Self {
        let client =
            Client::builder().no_proxy().tls_certs_only([]).timeout(TEST_TIMEOUT).build().unwrap();
        Self { address, headers: HeaderMap::new(), client }
    }

    pub fn with_header(&self, name: &'static str, value: &str) -> Self {
        let mut client = self.clone();
        client.headers.insert(name, value.parse().unwrap());
        client
    }

    pub fn with_token(&self, token: &str) -> Self {
        self.with_header("authorization", &format!("Bearer {token}"))
    }

    /// Without this, each request has a new key.
    pub fn with_idempotency_key(&self, key: &str) -> Self {
        self.with_header("idempotency-key", key)
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.client
            .request(method, format!("http://{}{path}", self.address))
            .header("idempotency-key", Uuid::new_v4().to_string())
            .headers(self.headers.clone())
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> ApiResponse {
        send_request(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> ApiResponse {
        send_request(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> ApiResponse {
        send_request(self.build_request(Method::DELETE, path)).await
    }
}

pub async fn send_request(request: RequestBuilder) -> ApiResponse {
    let response = request.send().await.unwrap();
    let (status, headers) = (response.status().as_u16(), response.headers().clone());
    let text = response.text().await.unwrap();
    ApiResponse { status, headers, body: serde_json::from_str(&text).unwrap_or_default(), text }
}

#[derive(Debug)]
pub struct ApiResponse {
    pub status: u16,
    pub headers: HeaderMap,
    /// `Null` if `text` is not JSON.
    pub body: Value,
    pub text: String,
}

impl ApiResponse {
    /// Asserts a 2xx status and returns the body.
    #[track_caller]
    pub fn assert_success(self) -> Value {
        assert!((200..300).contains(&self.status), "status {}: {}", self.status, self.text);
        self.body
    }

    /// Asserts a 2xx status and returns the typed body.
    #[track_caller]
    pub fn parse_body<T: DeserializeOwned>(self) -> T {
        serde_json::from_value(self.assert_success()).unwrap()
    }

    #[track_caller]
    pub fn assert_problem(&self, status: u16, code: &str) {
        assert_eq!(
            (self.status, self.body["code"].as_str()),
            (status, Some(code)),
            "{}",
            self.text
        );
    }
}
