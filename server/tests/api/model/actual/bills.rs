use serde_json::{Value, json};
use trecho_server::domain::formats::boleto;
use wiremock::{Request, ResponseTemplate};

use super::{Reply, System, parse_reply, read_text};
use crate::model::operation::Boleto;
use crate::support::driver::PIN;
use crate::support::gateway::respond_with_json;

/// Reports every boleto as payable at its encoded amount, with no due date.
pub fn respond_to_boleto_lookup(request: &Request) -> ResponseTemplate {
    let amount = request.body_json::<Value>().unwrap()["amountCents"].as_i64();
    respond_with_json(json!({
        "status": "payable",
        "payeeName": "Seguradora Rodovia",
        "amountCents": amount.unwrap_or(0),
        "totalCents": amount.unwrap_or(0),
        "fineCents": 0,
        "interestCents": 0,
        "discountCents": 0,
        "amountRange": amount.is_none().then(|| json!({ "minCents": 1, "maxCents": i32::MAX })),
    }))
}

fn build_barcode(Boleto { number, amount, is_open_amount }: Boleto) -> String {
    let encoded_amount = if is_open_amount { 0 } else { amount };
    (1..10)
        .map(|check_digit| format!("0019{check_digit}0000{encoded_amount:010}{number:025}"))
        .find(|barcode| boleto::Boleto::parse(barcode).is_ok())
        .unwrap()
}

impl System {
    pub(super) async fn submit_bill(
        &mut self,
        driver: usize,
        boleto: Boleto,
        is_scheduled: bool,
    ) -> Reply {
        let path = format!("/bills/lookup?boletoCode={}", build_barcode(boleto));
        let lookup = parse_reply(self.drivers[driver].get(&path).await)?;
        let body = json!({
            "lookupId": lookup["lookupId"],
            "amountCents": boleto.amount,
            "scheduledFor": is_scheduled.then_some(&lookup["calendar"]["firstDate"]),
            "pin": PIN,
        });
        self.send_payment(driver, "/bills/pay", body).await
    }

    pub(super) async fn get_bill_payment_id(&self, driver: usize, bill: usize) -> Value {
        let path = format!("/bills/{}", read_text(&self.resources.bills[bill], "id"));
        self.drivers[driver].get(&path).await.assert_success()["transactionId"].take()
    }
}
