use reqwest::Method;
use serde_json::{Value, json};
use sqlx::PgPool;
use wiremock::Request;

use super::app::TestApp;
use super::client::{ApiResponse, send_request};
use super::driver::{PIN, TestDriver};
use super::gateway::respond_with_json;

pub const INCOMING_ID: &str = "E11111111202701081300aB3dE6gH9jK";
pub const PERSON_KEY: &str = "joao@example.com";
pub const PERSON_CPF: &str = "02059650593";
pub const COMPANY_KEY: &str = "12ABC34501DE35";
pub const GENERATED_KEY: &str = "27c9d63d-a5aa-459f-a811-bf5937a6c955";

pub fn build_incoming_pix(recipient_cpf: &str, amount_cents: i64) -> Value {
    json!({
        "endToEndId": INCOMING_ID,
        "amountCents": amount_cents,
        "recipientCpf": recipient_cpf,
        "payer": { "name": "João Batista Lima", "document": PERSON_CPF, "institution": "Banco Ipê" },
        "message": "Frete",
    })
}

/// Returns a company's account for `COMPANY_KEY`, and one individual's for every other key.
pub fn build_bank_account(key: &str) -> Value {
    let (name, document) = match key {
        COMPANY_KEY => ("Borracharia 163 Ltda", COMPANY_KEY),
        _ => ("João Batista Lima", PERSON_CPF),
    };
    json!({
        "name": name,
        "document": document,
        "institution": "Banco Ipê",
        "ispb": "11111111",
        "branch": "4321",
        "accountNumber": "7654321",
        "accountType": "checking",
    })
}

pub fn build_transfer(lookup: &Value, amount_cents: i64) -> Value {
    json!({ "lookupId": lookup["lookupId"], "amountCents": amount_cents, "pin": PIN })
}

fn read_key(request: &Request) -> String {
    request.body_json::<Value>().unwrap()["key"].as_str().unwrap_or(GENERATED_KEY).to_owned()
}

impl TestApp {
    /// Starts an app whose gateway finds and registers every key, and completes every payment.
    pub async fn with_pix_gateway(pool: PgPool) -> Self {
        let app = Self::new(pool).await;
        app.mock_gateway("POST", "/pix/key-lookups", |request: &Request| {
            respond_with_json(build_bank_account(&read_key(request)))
        })
        .await;
        app.mock_gateway("PUT", "/pix/keys/.+", |request: &Request| {
            respond_with_json(json!({ "outcome": "registered", "key": read_key(request) }))
        })
        .await;
        app.mock_payment_status("completed").await;
        app
    }

    pub async fn mock_payment_status(&self, status: &str) {
        self.mock_gateway("POST", "/payments", respond_with_json(json!({ "status": status })))
            .await;
    }

    pub async fn count_key_deregistrations(&self) -> usize {
        let requests = self.gateway.received_requests().await.unwrap();
        let deletions = requests.iter().filter(|request| request.method == Method::DELETE);
        deletions.filter(|request| request.url.path().starts_with("/pix/keys/")).count()
    }

    /// Credits `driver` from another bank, under `INCOMING_ID`, and returns the transaction's id.
    pub async fn receive_pix(&self, driver: &TestDriver, amount_cents: i64) -> Value {
        let transfer = build_incoming_pix(&driver.cpf, amount_cents);
        self.send_webhook("/webhooks/pix", transfer).await.assert_success();
        json!(driver.get_account().await.recent_transactions[0].id)
    }
}

impl TestDriver {
    pub async fn look_up_pix_key(&self, key: &str) -> ApiResponse {
        send_request(self.build_request(Method::GET, "/pix/keys/lookup").query(&[("key", key)]))
            .await
    }

    pub async fn send_pix(&self, key: &str, amount_cents: i64) -> ApiResponse {
        let lookup = self.look_up_pix_key(key).await.assert_success();
        self.post("/pix/send", build_transfer(&lookup, amount_cents)).await
    }

    pub async fn refund_pix(&self, transaction_id: &Value, amount_cents: i64) -> ApiResponse {
        let body =
            json!({ "transactionId": transaction_id, "amountCents": amount_cents, "pin": PIN });
        self.post("/pix/refunds", body).await
    }

    pub async fn list_pix_key_values(&self) -> Vec<Value> {
        let page = self.get("/pix/keys").await.assert_success();
        page["items"].as_array().unwrap().iter().map(|key| key["value"].clone()).collect()
    }

    /// Registers a random key, or the driver's own CPF, phone or e-mail.
    pub async fn register_pix_key(&self, key_type: &str) -> ApiResponse {
        self.post("/pix/keys", json!({ "keyType": key_type })).await
    }
}
