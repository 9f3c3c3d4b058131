use serde_json::{Value, json};
use sqlx::PgPool;
use trecho_server::services::cards::issuance::create_virtual_card;
use trecho_server::services::cards::outbox::issue_cards_with_timeout;
use uuid::Uuid;
use wiremock::ResponseTemplate;

use super::app::TestApp;
use super::client::{ApiClient, ApiResponse};
use super::driver::{PIN, TestDriver};
use super::gateway::respond_with_json;

pub const CARD_NUMBER: &str = "9999310577264821";
pub const LAST4: &str = "4821";
pub const CARD_PIN: &str = "3058";

/// A purchase or a withdrawal, whose events a test sends as the processor.
pub struct TestOperation<'a> {
    app: &'a TestApp,
    pub fields: Value,
}

impl TestOperation<'_> {
    /// Posts to `/webhooks/card-{event}`. The same `event` again is a repeated delivery.
    pub async fn send_event(&self, event: &str, amount_cents: i64) -> ApiResponse {
        let mut body = self.fields.clone();
        body["amountCents"] = json!(amount_cents);
        self.app.send_webhook(&format!("/webhooks/card-{event}"), body).await
    }

    /// Returns the decision.
    pub async fn send_authorisation(&self, amount_cents: i64) -> Value {
        self.send_event("authorisations", amount_cents).await.assert_success()
    }

    pub async fn send_capture(&self, amount_cents: i64) {
        self.send_event("captures", amount_cents).await.assert_success();
    }

    pub async fn send_reversal(&self, amount_cents: i64) {
        self.send_event("reversals", amount_cents).await.assert_success();
    }

    pub async fn send_refund(&self, amount_cents: i64) {
        self.send_event("refunds", amount_cents).await.assert_success();
    }
}

pub fn build_decline(reason: &str) -> Value {
    json!({ "approved": false, "reason": reason })
}

pub fn build_delivery_address() -> Value {
    json!({ "cep": "78550-000", "street": "BR-163", "number": "km 821", "city": "Sinop", "uf": "MT" })
}

pub fn read_card_id(card: &Value) -> Uuid {
    card["id"].as_str().unwrap().parse().unwrap()
}

impl TestApp {
    pub async fn with_card_gateway(pool: PgPool) -> Self {
        let app = Self::new(pool).await;
        app.mock_card_gateway().await;
        app
    }

    /// Makes the gateway accept every card call. All cards have `CARD_NUMBER`.
    pub async fn mock_card_gateway(&self) {
        let details = json!({ "number": CARD_NUMBER, "expiry": "01/32", "securityCode": "739" });
        self.mock_gateway("PUT", "/cards/[^/]+", respond_with_json(json!({ "last4": LAST4 })))
            .await;
        self.mock_gateway("DELETE", "/cards/[^/]+", ResponseTemplate::new(204)).await;
        self.mock_gateway("GET", "/cards/.+/details", respond_with_json(details)).await;
        self.mock_gateway("PUT", "/cards/.+/pin", ResponseTemplate::new(204)).await;
    }

    pub async fn mock_card_outage(&self) {
        for method_name in ["PUT", "DELETE", "GET"] {
            self.mock_gateway(method_name, "/cards/.+", ResponseTemplate::new(503)).await;
        }
    }

    /// Returns a driver and the id of her virtual card.
    pub async fn create_cardholder(&self, balance_cents: i64) -> (TestDriver, Uuid) {
        let driver = self.create_driver().await;
        if balance_cents > 0 {
            self.credit_driver(&driver, balance_cents).await;
        }
        let card_id = self
            .change_account(&driver, async |work, account| create_virtual_card(work, account).await)
            .await;
        issue_cards_with_timeout(&self.state, driver.account_id).await;
        (driver, card_id)
    }

    pub fn build_purchase(&self, card_id: Uuid) -> TestOperation<'_> {
        let fields = json!({
            "authorisationId": Uuid::new_v4(),
            "captureId": Uuid::new_v4(),
            "refundId": Uuid::new_v4(),
            "cardId": card_id,
            "kind": "purchase",
            "merchantName": "Restaurante do Gaúcho",
            "merchantCity": "Jaciara",
        });
        TestOperation { app: self, fields }
    }

    pub fn build_withdrawal(&self, card_id: Uuid) -> TestOperation<'_> {
        let mut withdrawal = self.build_purchase(card_id);
        withdrawal.fields["kind"] = json!("withdrawal");
        withdrawal
    }

    pub async fn send_card_shipment(&self, card_id: Uuid, status: &str) {
        let tracking_code = (status == "shipped").then_some("TR163364116BR");
        let shipment =
            json!({ "cardId": card_id, "status": status, "trackingCode": tracking_code });
        self.send_webhook("/webhooks/card-shipments", shipment).await.assert_success();
    }

    pub async fn count_card_cancellations(&self, card_id: Uuid) -> usize {
        let bodies = self.list_gateway_requests(&format!("/cards/{card_id}")).await;
        bodies.iter().filter(|body| body.is_null()).count()
    }
}

impl ApiClient {
    pub async fn list_cards(&self) -> Vec<Value> {
        self.get("/cards").await.assert_success()["items"].as_array().unwrap().clone()
    }

    /// Returns `balanceCents` and `heldCents`.
    pub async fn get_balance_and_held(&self) -> (i64, i64) {
        let account = self.get("/account").await.assert_success();
        (account["balanceCents"].as_i64().unwrap(), account["heldCents"].as_i64().unwrap())
    }

    pub async fn freeze_card(&self, card_id: Uuid) -> ApiResponse {
        self.post("/card/freeze", json!({ "cardId": card_id })).await
    }

    /// Posts to `/card/{action}` with the correct PIN.
    pub async fn confirm_card_action(&self, action: &str, card_id: Uuid) -> ApiResponse {
        self.post(&format!("/card/{action}"), json!({ "cardId": card_id, "pin": PIN })).await
    }

    pub async fn request_physical_card(&self) -> Uuid {
        let response =
            self.post("/card/request", json!({ "address": build_delivery_address() })).await;
        read_card_id(&response.assert_success())
    }

    pub async fn activate_card(&self, card_id: Uuid, last4: &str) -> ApiResponse {
        let body = json!({ "cardId": card_id, "last4": last4, "cardPin": CARD_PIN, "pin": PIN });
        self.post("/card/activate", body).await
    }

    pub async fn create_active_physical_card(&self) -> Uuid {
        let card_id = self.request_physical_card().await;
        self.activate_card(card_id, LAST4).await.assert_success();
        card_id
    }

    pub async fn change_card_pin(&self, card_id: Uuid, card_pin: &str) -> ApiResponse {
        self.put("/card/pin", json!({ "cardId": card_id, "cardPin": card_pin, "pin": PIN })).await
    }
}
