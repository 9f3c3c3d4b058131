//! Maps each operation to its requests.

use jiff::SignedDuration;
use serde_json::{Value, json};
use trecho_server::jobs::list_jobs;
use uuid::Uuid;

use super::{REASON, Reply, System, parse_reply, read_text};
use crate::model::operation::Caller;
use crate::model::operation::Operation::{self, *};
use crate::support::fuel::build_reservation;

impl System {
    pub async fn execute_operation(&mut self, operation: Operation) -> Result<(), String> {
        *self.gateway_reply.lock().unwrap() = match operation {
            SendPix { reply, .. }
            | SendPixRefund { reply, .. }
            | PayBill { reply, .. }
            | AdvanceClock { reply, .. } => reply,
            _ => None,
        };
        let body = self.send_operation(operation).await?;
        let resources = &mut self.resources;
        match operation {
            ReceivePix { .. } | SendPix { .. } | SendPixRefund { .. } | ReceivePixRefund { .. } => {
                resources.transfers.push(body)
            }
            PayBill { .. } | ScheduleBill { .. } => resources.bills.push(body),
            // A repeated redemption returns the order that the first one created.
            RedeemReservation { .. }
                if resources.orders.iter().any(|order| order["id"] == body["id"]) => {}
            AuthoriseFuel { .. } | RedeemReservation { .. } => resources.orders.push(body),
            ReserveFuel { .. } => resources.reservations.push(body),
            _ => {}
        }
        Ok(())
    }

    async fn send_operation(&mut self, operation: Operation) -> Reply {
        match operation {
            ReceivePix { driver, amount } => self.receive_pix(driver, amount).await,
            SendPix { driver, recipient, amount, .. } => {
                self.send_pix(driver, recipient, amount).await
            }
            SendPixRefund { driver, transfer, amount, .. } => {
                self.send_pix_refund(driver, transfer, amount).await
            }
            ReceivePixRefund { transfer, amount } => {
                let original_id = &self.resources.transfers[transfer]["endToEndId"];
                let body = json!({ "endToEndId": Uuid::new_v4(), "originalEndToEndId": original_id, "amountCents": amount });
                self.send_webhook("pix-refunds", body).await
            }
            ReportPixResult { transfer, status } => {
                self.report_result(self.resources.transfers[transfer]["id"].clone(), status).await
            }

            PayBill { driver, boleto, .. } => self.submit_bill(driver, boleto, false).await,
            ScheduleBill { driver, boleto } => self.submit_bill(driver, boleto, true).await,
            CancelBill { driver, bill } => {
                let path =
                    format!("/bills/{}/cancel", read_text(&self.resources.bills[bill], "id"));
                parse_reply(self.drivers[driver].post(&path, json!({})).await)
            }
            ReportBillResult { driver, bill, status } => {
                self.report_result(self.get_bill_payment_id(driver, bill).await, status).await
            }

            AuthoriseFuel { driver, pump, amount } => {
                self.authorise_fuel(driver, pump, amount).await
            }
            StartOrder { order } => {
                self.change_order(order, Caller::Station, "start", json!({})).await
            }
            SettleOrder { order, caller, report } => {
                let fuel_type = if report.is_diesel { "diesel_s500" } else { "other" };
                let body = json!({ "litresMilli": report.litres_milli, "finalCents": report.amount, "fuelType": fuel_type });
                self.change_order(order, caller, "settle", body).await
            }
            CancelOrder { order, caller } => {
                self.change_order(order, caller, "cancel", json!({})).await
            }
            ReverseOrder { order, caller } => {
                self.change_order(order, caller, "reverse", json!({})).await
            }
            ReserveFuel { driver, amount } => {
                self.send_payment(driver, "/fuel/reservations", build_reservation(amount)).await
            }
            RedeemReservation { reservation, pump } => {
                let fuel_code = &self.resources.reservations[reservation]["fuelCode"];
                let body =
                    json!({ "fuelCode": fuel_code, "pumpCode": self.station.pump_codes[pump] });
                parse_reply(self.station.post("/station/reservations/redeem", body).await)
            }
            CancelReservation { driver, reservation } => {
                let id = read_text(&self.resources.reservations[reservation], "id");
                parse_reply(
                    self.drivers[driver]
                        .post(&format!("/fuel/reservations/{id}/cancel"), json!({}))
                        .await,
                )
            }
            RecordPayout { amount } => {
                let body = json!({ "amountCents": amount, "reference": Uuid::new_v4() });
                parse_reply(
                    self.admins[0].post(&self.station.build_staff_path("/payouts"), body).await,
                )
            }

            AuthoriseCard(event) => self.send_card_event("card-authorisations", event).await,
            CaptureCard(event) => self.send_card_event("card-captures", event).await,
            ReverseCard(event) => self.send_card_event("card-reversals", event).await,
            RefundCard(event) => self.send_card_event("card-refunds", event).await,
            SetCardFrozen { driver, is_frozen } => {
                let action = if is_frozen { "freeze" } else { "unfreeze" };
                parse_reply(
                    self.drivers[driver].confirm_card_action(action, self.card_ids[driver]).await,
                )
            }

            PostAdjustment { driver, amount } => self.post_adjustment(driver, None, amount).await,
            AdjustOrder { driver, order, amount } => {
                self.post_adjustment(driver, Some(order), amount).await
            }
            SetAccountBlocked { driver, is_blocked } => {
                let action = if is_blocked { "block" } else { "unblock" };
                let path = format!("/staff/drivers/{}/{action}", self.drivers[driver].account_id);
                parse_reply(self.admins[0].post(&path, json!({ "reason": REASON })).await)
            }
            RepeatRequest { distance } => {
                self.repeat_request(distance).await;
                Ok(Value::Null)
            }
            AdvanceClock { minutes, .. } => {
                self.app.advance_clock(SignedDuration::from_mins(minutes));
                self.run_jobs_in_order().await;
                Ok(Value::Null)
            }
        }
    }

    /// Runs scheduled bills last, because their outcome depends on the money that other jobs free.
    async fn run_jobs_in_order(&self) {
        let mut jobs = list_jobs();
        jobs.sort_by_key(|job| job.name == "execute_scheduled_bills");
        for job in jobs {
            job.run_until_idle(&self.app.state).await.unwrap();
        }
    }
}
