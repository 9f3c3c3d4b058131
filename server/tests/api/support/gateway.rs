use std::sync::atomic::Ordering;

use jiff::Timestamp;
use serde_json::Value;
use standardwebhooks::Webhook;
use uuid::Uuid;
use wiremock::matchers::{method, path_regex};
use wiremock::{Mock, MockServer, Respond, ResponseTemplate};

use super::app::TestApp;
use super::client::ApiResponse;

pub const WEBHOOK_SECRET: &str = "whsec_d2ViaG9vay1zZWNyZXQtb2YtdGhlLWFwaS10ZXN0cw==";

/// Starts a gateway that accepts messages and identity checks, and is down for everything else.
pub async fn start_gateway_mock() -> MockServer {
    let gateway = MockServer::builder().start().await;
    for (pattern, status) in [("^/(sms|push|identity-checks)$", 204), ("", 503)] {
        let mock = Mock::given(path_regex(pattern)).respond_with(ResponseTemplate::new(status));
        mock.with_priority(u8::MAX).mount(&gateway).await;
    }
    gateway
}

pub fn respond_with_json(body: Value) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(body)
}

impl TestApp {
    /// Sets the gateway's response for paths that match `path_pattern`. The latest call wins.
    pub async fn mock_gateway(
        &self,
        method_name: &str,
        path_pattern: &str,
        responder: impl Respond + 'static,
    ) {
        Mock::given(method(method_name))
            .and(path_regex(format!("^{path_pattern}$")))
            .respond_with(responder)
            .with_priority(self.next_mock_priority.fetch_sub(1, Ordering::SeqCst))
            .mount(&self.gateway)
            .await;
    }

    /// Returns the JSON bodies that the gateway received at `path`, oldest first.
    pub async fn list_gateway_requests(&self, path: &str) -> Vec<Value> {
        let requests = self.gateway.received_requests().await.unwrap();
        let matching_requests = requests.iter().filter(|request| request.url.path() == path);
        matching_requests.map(|request| request.body_json().unwrap_or_default()).collect()
    }

    pub async fn send_webhook(&self, path: &str, body: Value) -> ApiResponse {
        let (message_id, timestamp) = (Uuid::new_v4().to_string(), Timestamp::now().as_second());
        let signer = Webhook::new(WEBHOOK_SECRET).unwrap();
        let signature = signer.sign(&message_id, timestamp, body.to_string().as_bytes()).unwrap();
        self.client
            .with_header("webhook-id", &message_id)
            .with_header("webhook-timestamp", &timestamp.to_string())
            .with_header("webhook-signature", &signature)
            .post(path, body)
            .await
    }
}
