use std::ops::Deref;
use std::sync::atomic::{AtomicU32, Ordering};

use serde_json::{Value, json};
use trecho_server::domain::formats::cnpj::Cnpj;
use trecho_server::schemas::fuel::orders::FuelOrder;
use uuid::Uuid;

use super::app::TestApp;
use super::client::{ApiClient, ApiResponse};
use super::driver::{PIN, TestDriver};
use super::json::merge_fields;
use super::staff::TestStaff;

static STATION_COUNT: AtomicU32 = AtomicU32::new(1);

/// An online station with four pumps. It dereferences to a client that sends its API key.
pub struct TestStation {
    pub id: Uuid,
    pub pump_codes: Vec<String>,
    pub client: ApiClient,
}

pub struct Settlement {
    pub litres_milli: i64,
    pub final_cents: i64,
}

/// 100 L at R$ 6,19, for tests that do not depend on the figures.
pub const ANY_SETTLEMENT: Settlement = Settlement { litres_milli: 100_000, final_cents: 61_900 };

#[derive(Debug, PartialEq)]
pub struct Balances {
    pub balance_cents: i64,
    pub held_cents: i64,
}

#[derive(serde::Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Reservation {
    pub id: Uuid,
    pub fuel_code: String,
}

impl Deref for TestStation {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}

impl TestStation {
    pub fn build_staff_path(&self, suffix: &str) -> String {
        format!("/staff/stations/{}{suffix}", self.id)
    }

    /// Returns a valid request for S10 at the first pump.
    pub fn build_authorisation(&self, max_cents: i64) -> Value {
        let pump_code = &self.pump_codes[0];
        json!({ "pumpCode": pump_code, "fuelType": "diesel_s10", "maxCents": max_cents, "pin": PIN })
    }

    pub async fn post_action(&self, order: &FuelOrder, action: &str, body: Value) -> ApiResponse {
        self.post(&format!("/station/orders/{}/{action}", order.id), body).await
    }

    pub async fn start_order(&self, order: &FuelOrder) -> ApiResponse {
        self.post_action(order, "start", json!({})).await
    }

    pub async fn settle_order(&self, order: &FuelOrder, settlement: Settlement) -> ApiResponse {
        let Settlement { litres_milli, final_cents } = settlement;
        let body = json!({ "litresMilli": litres_milli, "finalCents": final_cents });
        self.post_action(order, "settle", body).await
    }

    pub async fn cancel_order(&self, order: &FuelOrder) -> ApiResponse {
        self.post_action(order, "cancel", json!({ "reason": "Bomba com defeito" })).await
    }

    pub async fn reverse_order(&self, order: &FuelOrder) -> ApiResponse {
        self.post_action(order, "reverse", json!({ "reason": "Cobrança duplicada" })).await
    }

    pub async fn redeem_code(&self, fuel_code: &str) -> ApiResponse {
        let body = json!({ "fuelCode": fuel_code, "pumpCode": self.pump_codes[0] });
        self.post("/station/reservations/redeem", body).await
    }
}

impl TestDriver {
    pub async fn get_balances(&self) -> Balances {
        let account = self.get_account().await;
        Balances { balance_cents: account.balance_cents.0, held_cents: account.held_cents.0 }
    }

    /// Requests R$ 800,00 of S10 at the first pump, with `overrides` replacing fields.
    pub async fn request_authorisation(
        &self,
        station: &TestStation,
        overrides: Value,
    ) -> ApiResponse {
        self.post("/fuel/authorise", merge_fields(station.build_authorisation(80_000), overrides))
            .await
    }

    pub async fn authorise_fuel(&self, station: &TestStation, max_cents: i64) -> FuelOrder {
        self.post("/fuel/authorise", station.build_authorisation(max_cents)).await.parse_body()
    }

    /// Authorises exactly the total, has the station settle it, and returns the settled order.
    pub async fn buy_diesel(&self, station: &TestStation, settlement: Settlement) -> FuelOrder {
        let order = self.authorise_fuel(station, settlement.final_cents).await;
        station.settle_order(&order, settlement).await.assert_success();
        self.get_order(&order).await
    }

    pub async fn get_order(&self, order: &FuelOrder) -> FuelOrder {
        self.get(&format!("/fuel/{}", order.id)).await.parse_body()
    }

    pub async fn cancel_order(&self, order: &FuelOrder) -> ApiResponse {
        self.post(&format!("/fuel/{}/cancel", order.id), json!({})).await
    }

    pub async fn reserve_fuel(&self, max_cents: i64) -> Reservation {
        self.post("/fuel/reservations", build_reservation(max_cents)).await.parse_body()
    }
}

impl TestApp {
    pub async fn create_station(&self) -> TestStation {
        self.create_station_with(&self.create_admin().await, json!({})).await
    }

    /// Creates the station of `build_station(overrides)`, and polls once.
    pub async fn create_station_with(&self, admin: &TestStaff, overrides: Value) -> TestStation {
        let body = admin.post("/staff/stations", build_station(overrides)).await.assert_success();
        let client = self.client.with_token(body["apiKey"].as_str().unwrap());
        client.get("/station/orders").await.assert_success();
        let pump_codes = serde_json::from_value(list_field(&body["pumps"], "code")).unwrap();
        TestStation { id: body["id"].as_str().unwrap().parse().unwrap(), pump_codes, client }
    }

    /// Moves the station's last poll into the past, since liveness follows the real clock.
    pub async fn backdate_last_poll(&self, station: &TestStation, seconds: i32) {
        sqlx::query(
            "UPDATE station_polls SET last_polled_at = last_polled_at - $2 * interval '1 second'
             WHERE station_id = $1",
        )
        .bind(station.id)
        .bind(seconds)
        .execute(&self.state.pool)
        .await
        .unwrap();
    }

    pub async fn list_order_ticket_kinds(&self, order: &FuelOrder) -> Vec<String> {
        sqlx::query_scalar("SELECT kind::text FROM tickets WHERE fuel_order_id = $1 ORDER BY id")
            .bind(order.id)
            .fetch_all(&self.state.pool)
            .await
            .unwrap()
    }
}

/// Returns a valid station with S10 at 619, S500 at 605 and a cashback rate of 10.
pub fn build_station(overrides: Value) -> Value {
    let index = STATION_COUNT.fetch_add(1, Ordering::SeqCst);
    let mut candidates = (0..100).map(|check_digits| format!("{index:08}0001{check_digits:02}"));
    let fields = json!({
        "cnpj": candidates.find(|cnpj| Cnpj::parse(cnpj).is_ok()),
        "dieselS10Cents": 619, "dieselS500Cents": 605, "cashbackCentsPerLitre": 10, "pumpCount": 4,
    });
    build_location(merge_fields(fields, overrides))
}

pub fn build_location(overrides: Value) -> Value {
    let fields = json!({
        "name": "Posto Serra Azul", "highway": "BR-163", "highwayKm": 118, "city": "Rondonópolis",
        "uf": "MT", "lat": -16.4673, "lng": -54.6372,
    });
    merge_fields(fields, overrides)
}

pub fn build_reservation(max_cents: i64) -> Value {
    json!({ "fuelType": "diesel_s10", "maxCents": max_cents, "pin": PIN })
}

/// Returns the array of each item's `field`.
pub fn list_field(items: &Value, field: &str) -> Value {
    items.as_array().unwrap().iter().map(|item| item[field].clone()).collect()
}
