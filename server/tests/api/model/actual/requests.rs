use serde_json::{Value, json};
use uuid::Uuid;

use super::{REASON, Reply, System, parse_reply, read_text};
use crate::model::operation::{Caller, CardEvent, PaymentStatus, PixParty};
use crate::support::driver::PIN;
use crate::support::pix::{COMPANY_KEY, PERSON_KEY, build_incoming_pix, build_transfer};

impl System {
    /// Returns the transfer instead of the decision, which has no `endToEndId`.
    pub(super) async fn receive_pix(&mut self, driver: usize, amount: i64) -> Reply {
        let mut transfer = build_incoming_pix(&self.drivers[driver].cpf, amount);
        transfer["endToEndId"] = json!(Uuid::new_v4());
        self.send_webhook("pix", transfer.clone()).await.and(Ok(transfer))
    }

    pub(super) async fn send_pix(
        &mut self,
        driver: usize,
        recipient: PixParty,
        amount: i64,
    ) -> Reply {
        let key = match recipient {
            PixParty::Driver(index) => &self.drivers[index].email,
            PixParty::ExternalPerson => PERSON_KEY,
            PixParty::ExternalCompany => COMPANY_KEY,
        };
        let lookup = self.drivers[driver].look_up_pix_key(key).await.assert_success();
        self.send_payment(driver, "/pix/send", build_transfer(&lookup, amount)).await
    }

    pub(super) async fn send_pix_refund(
        &mut self,
        driver: usize,
        transfer: usize,
        amount: i64,
    ) -> Reply {
        let credit_id: Uuid = sqlx::query_scalar(
            "SELECT id FROM transactions WHERE end_to_end_id = $1 AND direction = 'in'",
        )
        .bind(read_text(&self.resources.transfers[transfer], "endToEndId"))
        .fetch_one(&self.app.state.pool)
        .await
        .unwrap();
        let body = json!({ "transactionId": credit_id, "amountCents": amount, "pin": PIN });
        self.send_payment(driver, "/pix/refunds", body).await
    }

    pub(super) async fn report_result(
        &mut self,
        payment_id: Value,
        status: PaymentStatus,
    ) -> Reply {
        self.send_webhook("payments", json!({ "paymentId": payment_id, "status": status })).await
    }

    pub(super) async fn authorise_fuel(
        &mut self,
        driver: usize,
        pump: usize,
        amount: i64,
    ) -> Reply {
        // A station goes offline 2 minutes of real time after its last poll.
        self.station.get("/station/orders").await.assert_success();
        let mut body = self.station.build_authorisation(amount);
        body["pumpCode"] = json!(self.station.pump_codes[pump]);
        self.send_payment(driver, "/fuel/authorise", body).await
    }

    pub(super) async fn change_order(
        &self,
        order: usize,
        caller: Caller,
        action: &str,
        mut body: Value,
    ) -> Reply {
        let (client, prefix) = match caller {
            Caller::Driver(index) => (&self.drivers[index].client, "/fuel"),
            Caller::Station => (&self.station.client, "/station/orders"),
            Caller::Staff => (&self.admins[0].client, "/staff/fuel-orders"),
        };
        body["reason"] = json!(REASON);
        let id = read_text(&self.resources.orders[order], "id");
        parse_reply(client.post(&format!("{prefix}/{id}/{action}"), body).await)
    }

    pub(super) async fn send_card_event(&mut self, event_name: &str, event: CardEvent) -> Reply {
        let card_id = self.card_ids[event.driver];
        let mut body = match event.authorisation_number % 2 {
            0 => self.app.build_purchase(card_id).fields,
            _ => self.app.build_withdrawal(card_id).fields,
        };
        body["authorisationId"] = json!(event.authorisation_number.to_string());
        body["amountCents"] = json!(event.amount);
        self.send_webhook(event_name, body).await
    }

    pub(super) async fn post_adjustment(
        &self,
        driver: usize,
        order: Option<usize>,
        amount: i64,
    ) -> Reply {
        let [requester, approver] = &self.admins;
        let body = json!({
            "accountId": self.drivers[driver].account_id,
            "fuelOrderId": order.map(|index| &self.resources.orders[index]["id"]),
            "direction": if amount > 0 { "in" } else { "out" },
            "amountCents": amount.abs(),
            "description": "Ajuste",
            "reason": REASON,
        });
        let adjustment = parse_reply(requester.post("/staff/adjustments", body).await)?;
        let path = format!("/staff/adjustments/{}/approve", read_text(&adjustment, "id"));
        parse_reply(approver.post(&path, json!({})).await)
    }
}
