use reqwest::Method;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::app::TestApp;
use super::client::{ApiResponse, send_request};
use super::driver::{PIN, TestDriver};
use super::gateway::respond_with_json;
use super::json::merge_fields;

/// One bank boleto of 148,750 centavos, due on Wednesday 2027-01-20, in its two forms.
pub const BILL_LINE: &str = "34199.33084 40437.361252 09429.301774 7 16970000148750";
pub const BILL_BARCODE: &str = "34197169700001487509330840437361250942930177";

pub fn build_bill_payment(lookup: &Value) -> Value {
    json!({ "lookupId": lookup["lookupId"], "pin": PIN })
}

impl TestApp {
    /// Starts an app whose gateway answers every lookup with the terms of `BILL_LINE`, and
    /// completes every payment.
    pub async fn with_bill_gateway(pool: PgPool) -> Self {
        let app = Self::new(pool).await;
        app.mock_boleto(json!({})).await;
        app.mock_payment_status("completed").await;
        app
    }

    pub async fn mock_boleto(&self, overrides: Value) {
        let boleto = json!({
            "status": "payable",
            "payeeName": "Pneus Planalto Ltda",
            "payeeDocument": "11222333000181",
            "institution": "Banco Ipê",
            "dueDate": "2027-01-20",
            "amountCents": 148_750,
            "fineCents": 0,
            "interestCents": 0,
            "discountCents": 0,
            "totalCents": 148_750,
        });
        let response = respond_with_json(merge_fields(boleto, overrides));
        self.mock_gateway("POST", "/bills/lookups", response).await;
    }

    pub async fn mock_open_amount_boleto(&self, min_cents: i64, max_cents: i64) {
        let range = json!({ "minCents": min_cents, "maxCents": max_cents });
        self.mock_boleto(json!({ "amountCents": 0, "totalCents": 0, "amountRange": range })).await;
    }

    pub async fn run_jobs_at(&self, instant: &str) {
        self.set_clock(instant);
        self.run_due_jobs().await;
    }
}

impl TestDriver {
    pub async fn look_up_bill(&self, boleto_code: &str) -> ApiResponse {
        let request = self.build_request(Method::GET, "/bills/lookup");
        send_request(request.query(&[("boletoCode", boleto_code)])).await
    }

    /// Looks `BILL_LINE` up and pays it, with the optional request `fields`.
    pub async fn pay_bill_with(&self, fields: Value) -> ApiResponse {
        let lookup = self.look_up_bill(BILL_LINE).await.assert_success();
        self.post("/bills/pay", merge_fields(build_bill_payment(&lookup), fields)).await
    }

    pub async fn pay_bill(&self) -> ApiResponse {
        self.pay_bill_with(json!({})).await
    }

    pub async fn schedule_bill(&self, date: &str) -> ApiResponse {
        self.pay_bill_with(json!({ "scheduledFor": date })).await
    }

    pub async fn reload_bill(&self, bill: &Value) -> Value {
        self.get(&format!("/bills/{}", bill["id"].as_str().unwrap())).await.assert_success()
    }

    pub async fn cancel_bill(&self, bill: &Value) -> ApiResponse {
        self.post(&format!("/bills/{}/cancel", bill["id"].as_str().unwrap()), json!({})).await
    }

    /// Asserts the current status of `bill` and the driver's balance.
    pub async fn assert_bill_outcome(&self, bill: &Value, status: &str, balance_cents: i64) {
        assert_eq!(self.reload_bill(bill).await["status"], status);
        assert_eq!(self.get_account().await.balance_cents.0, balance_cents);
    }
}
