use jiff::SignedDuration;
use jiff::civil::DateTime;

use super::{Model, require_condition};
use crate::model::operation::PaymentStatus::{self, Completed, Pending, Rejected};
use crate::model::operation::PixParty::{self, Driver, ExternalCompany, ExternalPerson};
use crate::model::operation::{GatewayReply, Outcome};

const DAILY_LIMIT: i64 = 500_000;
const NIGHT_LIMIT: i64 = 100_000;
const REFUND_WINDOW_MINUTES: i64 = 90 * 24 * 60;

#[derive(Clone, Copy)]
pub struct Transfer {
    pub payer: PixParty,
    pub recipient: PixParty,
    pub status: PaymentStatus,
    /// The index of the transfer that this one refunds.
    pub original: Option<usize>,
    amount: i64,
    created_at: DateTime,
}

impl Transfer {
    pub fn is_to_other_bank(&self) -> bool {
        !matches!(self.recipient, Driver(_))
    }
}

impl PaymentStatus {
    /// The first final result wins.
    pub(super) fn apply_reply(&mut self, reply: GatewayReply) {
        if *self == Pending {
            *self = reply.unwrap_or(Pending);
        }
    }
}

impl Model {
    pub(super) fn receive_pix(&mut self, driver: usize, amount: i64) -> Outcome {
        self.require_active(driver)?;
        self.transfers.push(self.build_transfer(ExternalPerson, Driver(driver), amount, None));
        Ok(())
    }

    pub(super) fn send_pix(
        &mut self,
        driver: usize,
        recipient: PixParty,
        amount: i64,
        reply: GatewayReply,
    ) -> Outcome {
        self.require_active(driver)?;
        self.require_funds(driver, amount)?;
        require_condition(amount <= self.get_daily_remainder(driver), "daily_limit_exceeded")?;
        require_condition(
            amount <= self.get_night_remainder(driver, recipient),
            "night_limit_exceeded",
        )?;
        if let Driver(recipient) = recipient {
            self.require_active(recipient).or(Err("recipient_unavailable"))?;
        }
        self.transfers.push(self.build_transfer(Driver(driver), recipient, amount, reply));
        Ok(())
    }

    pub(super) fn send_pix_refund(
        &mut self,
        driver: usize,
        original: usize,
        amount: i64,
        reply: GatewayReply,
    ) -> Outcome {
        let age_minutes = self.get_elapsed_minutes(self.transfers[original].created_at);
        require_condition(age_minutes <= REFUND_WINDOW_MINUTES, "refund_window_closed")?;
        self.require_active(driver)?;
        require_condition(
            amount <= self.get_refundable_amount(original),
            "amount_exceeds_refundable",
        )?;
        self.require_funds(driver, amount)?;
        self.add_refund(original, amount, reply);
        Ok(())
    }

    pub(super) fn receive_pix_refund(&mut self, original: usize, amount: i64) -> Outcome {
        self.transfers[original].status.apply_reply(Some(Completed));
        require_condition(self.transfers[original].status == Completed, "original_not_found")?;
        require_condition(
            amount <= self.get_refundable_amount(original),
            "amount_exceeds_original",
        )?;
        self.add_refund(original, amount, None);
        Ok(())
    }

    pub(super) fn sum_transfers(&self, driver: usize) -> i64 {
        self.sum_unrejected(|transfer| transfer.recipient == Driver(driver))
            - self.sum_unrejected(|transfer| transfer.payer == Driver(driver))
    }

    pub fn get_refundable_amount(&self, original: usize) -> i64 {
        self.transfers[original].amount
            - self.sum_unrejected(|transfer| transfer.original == Some(original))
    }

    pub fn get_max_pix_amount(&self, driver: usize, recipient: PixParty) -> i64 {
        let remainder =
            self.get_daily_remainder(driver).min(self.get_night_remainder(driver, recipient));
        remainder.min(self.get_available_amount(driver))
    }

    fn get_daily_remainder(&self, driver: usize) -> i64 {
        DAILY_LIMIT - self.sum_sent_since(driver, self.current_time.start_of_day(), |_| true)
    }

    fn get_night_remainder(&self, driver: usize, recipient: PixParty) -> i64 {
        if recipient == ExternalCompany || (6..20).contains(&self.current_time.hour()) {
            return i64::MAX;
        }
        let night_start =
            (self.current_time - SignedDuration::from_hours(20)).date().at(20, 0, 0, 0);
        NIGHT_LIMIT - self.sum_sent_since(driver, night_start, |party| party != ExternalCompany)
    }

    fn sum_sent_since(
        &self,
        driver: usize,
        start_time: DateTime,
        is_counted: fn(PixParty) -> bool,
    ) -> i64 {
        self.sum_unrejected(|transfer| {
            transfer.payer == Driver(driver)
                && transfer.original.is_none()
                && transfer.created_at >= start_time
                && is_counted(transfer.recipient)
        })
    }

    fn sum_unrejected(&self, predicate: impl Fn(&Transfer) -> bool) -> i64 {
        let transfers = self
            .transfers
            .iter()
            .filter(|transfer| transfer.status != Rejected && predicate(transfer));
        transfers.map(|transfer| transfer.amount).sum()
    }

    fn add_refund(&mut self, original: usize, amount: i64, reply: GatewayReply) {
        let Transfer { payer, recipient, .. } = self.transfers[original];
        let refund = self.build_transfer(recipient, payer, amount, reply);
        self.transfers.push(Transfer { original: Some(original), ..refund });
    }

    /// `reply` matters only for a transfer to another bank.
    fn build_transfer(
        &self,
        payer: PixParty,
        recipient: PixParty,
        amount: i64,
        reply: GatewayReply,
    ) -> Transfer {
        let status =
            if matches!(recipient, Driver(_)) { Completed } else { reply.unwrap_or(Pending) };
        Transfer { payer, recipient, status, original: None, amount, created_at: self.current_time }
    }
}
