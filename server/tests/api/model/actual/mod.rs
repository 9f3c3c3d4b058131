//! The system under test: the server, reached through its HTTP API.

mod bills;
mod operations;
mod requests;

use std::sync::{Arc, Mutex};

use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;
use wiremock::{Request, ResponseTemplate};

use super::operation::{AccountFigures, CASHBACK_CENTS_PER_LITRE, DRIVER_COUNT, GatewayReply};
use crate::support::app::TestApp;
use crate::support::client::{ApiClient, ApiResponse};
use crate::support::driver::TestDriver;
use crate::support::fuel::TestStation;
use crate::support::gateway::respond_with_json;
use crate::support::staff::TestStaff;

const REASON: &str = "Conferência de rotina";

/// The body of an accepted request, or the code of a refusal or the reason of a decline.
type Reply = Result<Value, String>;

/// A request that the server must deduplicate.
struct RepeatableRequest {
    /// Holds the driver's token and the idempotency key. `None` for a webhook.
    client: Option<ApiClient>,
    path: String,
    body: Value,
}

pub struct System {
    pub app: TestApp,
    drivers: Vec<TestDriver>,
    card_ids: Vec<Uuid>,
    station: TestStation,
    admins: [TestStaff; 2],
    gateway_reply: Arc<Mutex<GatewayReply>>,
    sent_requests: Vec<(RepeatableRequest, Reply)>,
    resources: Resources,
}

/// The response that created each record, at the index that the record has in the model.
#[derive(Default)]
struct Resources {
    transfers: Vec<Value>,
    bills: Vec<Value>,
    orders: Vec<Value>,
    reservations: Vec<Value>,
}

fn parse_reply(response: ApiResponse) -> Reply {
    let is_declined = response.body["accepted"] == false || response.body["approved"] == false;
    match response.status {
        400.. => Err(read_text(&response.body, "code").to_owned()),
        _ if is_declined => Err(read_text(&response.body, "reason").to_owned()),
        _ => Ok(response.body),
    }
}

fn read_text<'a>(body: &'a Value, field: &str) -> &'a str {
    body[field].as_str().unwrap_or_else(|| panic!("{field} is not a string in {body}"))
}

impl System {
    pub async fn start(pool: PgPool) -> Self {
        let app = TestApp::with_pix_gateway(pool).await;
        app.mock_card_gateway().await;
        app.mock_gateway("POST", "/bills/lookups", bills::respond_to_boleto_lookup).await;
        let gateway_reply = Arc::<Mutex<GatewayReply>>::default();
        let reply = gateway_reply.clone();
        app.mock_gateway("POST", "/payments", move |_: &Request| match *reply.lock().unwrap() {
            Some(status) => respond_with_json(json!({ "status": status })),
            None => ResponseTemplate::new(503),
        })
        .await;

        let (mut drivers, mut card_ids) = (Vec::new(), Vec::new());
        for _ in 0..DRIVER_COUNT {
            let (driver, card_id) = app.create_cardholder(0).await;
            driver.register_pix_key("email").await.assert_success();
            drivers.push(driver);
            card_ids.push(card_id);
        }
        let admins = [app.create_admin().await, app.create_admin().await];
        let station_fields = json!({ "cashbackCentsPerLitre": CASHBACK_CENTS_PER_LITRE });
        let station = app.create_station_with(&admins[0], station_fields).await;
        let (sent_requests, resources) = Default::default();
        Self { app, drivers, card_ids, station, admins, gateway_reply, sent_requests, resources }
    }

    pub async fn get_figures(&self, driver: usize) -> AccountFigures {
        let account = self.drivers[driver].get_account().await;
        AccountFigures {
            balance_cents: account.balance_cents.0,
            held_cents: account.held_cents.0,
            receivable_cents: account.receivable_cents.0,
        }
    }

    async fn send_payment(&mut self, driver: usize, path: &str, body: Value) -> Reply {
        let client = self.drivers[driver].with_idempotency_key(&Uuid::new_v4().to_string());
        self.send_and_record(RepeatableRequest {
            client: Some(client),
            path: path.to_owned(),
            body,
        })
        .await
    }

    async fn send_webhook(&mut self, event: &str, body: Value) -> Reply {
        self.send_and_record(RepeatableRequest {
            client: None,
            path: format!("/webhooks/{event}"),
            body,
        })
        .await
    }

    /// Sends an earlier request again, and asserts the same refusal or the same resource id.
    async fn repeat_request(&self, distance: usize) {
        if let Some((request, first_reply)) = self.sent_requests.iter().rev().nth(distance) {
            let read_id = |reply: Reply| reply.map(|body| body["id"].clone());
            let reply = self.send_request(request).await;
            assert_eq!(
                read_id(reply),
                read_id(first_reply.clone()),
                "{} {}",
                request.path,
                request.body
            );
        }
    }

    async fn send_and_record(&mut self, request: RepeatableRequest) -> Reply {
        let reply = self.send_request(&request).await;
        self.sent_requests.push((request, reply.clone()));
        reply
    }

    async fn send_request(
        &self,
        RepeatableRequest { client, path, body }: &RepeatableRequest,
    ) -> Reply {
        parse_reply(match client {
            Some(client) => client.post(path, body.clone()).await,
            None => self.app.send_webhook(path, body.clone()).await,
        })
    }
}
