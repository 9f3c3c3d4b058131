use jiff::ToSpan;
use jiff::civil::DateTime;
use trecho_server::domain::formats::calendar::get_execution_date;

use self::BillStatus::{Abandoned, Cancelled, Scheduled, Submitted};
use super::{Model, require_condition};
use crate::model::operation::PaymentStatus::{self, Completed, Pending, Rejected};
use crate::model::operation::{Boleto, GatewayReply, Outcome};

const FIRST_ATTEMPT_HOUR: i8 = 7;
const LAST_ATTEMPT_HOUR: i8 = 18;

#[derive(Clone, Copy, PartialEq)]
enum BillStatus {
    Scheduled {
        next_attempt_at: DateTime,
    },
    Submitted(PaymentStatus),
    /// The schedule ended with no debit.
    Abandoned,
    Cancelled,
}

#[derive(Clone, Copy)]
pub struct Bill {
    pub driver: usize,
    pub boleto: Boleto,
    status: BillStatus,
}

impl Bill {
    pub fn is_scheduled(&self) -> bool {
        matches!(self.status, Scheduled { .. })
    }

    pub fn is_submitted(&self) -> bool {
        matches!(self.status, Submitted(_))
    }

    fn is_debited(&self) -> bool {
        self.is_submitted() && self.status != Submitted(Rejected)
    }
}

impl Model {
    pub(super) fn pay_bill(
        &mut self,
        driver: usize,
        boleto: Boleto,
        reply: GatewayReply,
    ) -> Outcome {
        self.require_payable(driver, boleto)?;
        self.require_funds(driver, boleto.amount)?;
        self.bills.push(Bill { driver, boleto, status: Submitted(Pending) });
        self.apply_bill_reply(self.bills.len() - 1, reply);
        Ok(())
    }

    pub(super) fn schedule_bill(&mut self, driver: usize, boleto: Boleto) -> Outcome {
        self.require_payable(driver, boleto)?;
        let execution_date = get_execution_date(self.current_time.date() + 1.day());
        let next_attempt_at = execution_date.at(FIRST_ATTEMPT_HOUR, 0, 0, 0);
        self.bills.push(Bill { driver, boleto, status: Scheduled { next_attempt_at } });
        Ok(())
    }

    pub(super) fn cancel_bill(&mut self, index: usize) -> Outcome {
        let bill = &mut self.bills[index];
        require_condition(bill.is_scheduled() || bill.status == Cancelled, "bill_not_scheduled")?;
        bill.status = Cancelled;
        Ok(())
    }

    /// Paying a fixed-amount boleto cancels the payer's own schedule of it.
    pub(super) fn apply_bill_reply(&mut self, index: usize, reply: GatewayReply) {
        let Bill { driver, boleto, status: Submitted(Pending) } = self.bills[index] else { return };
        self.bills[index].status = Submitted(reply.unwrap_or(Pending));
        if reply == Some(Completed) && !boleto.is_open_amount {
            let duplicates =
                self.bills.iter_mut().filter(|bill| (bill.driver, bill.boleto) == (driver, boleto));
            duplicates.filter(|bill| bill.is_scheduled()).for_each(|bill| bill.status = Cancelled);
        }
    }

    pub(super) fn run_bill_jobs(&mut self, reply: GatewayReply) {
        (0..self.bills.len()).for_each(|index| self.apply_bill_reply(index, reply));
        for index in 0..self.bills.len() {
            self.bills[index].status = self.get_status_after_attempt(self.bills[index]);
            self.apply_bill_reply(index, reply);
        }
    }

    pub(super) fn sum_bill_debits(&self, driver: usize) -> i64 {
        let bills = self.bills.iter().filter(|bill| bill.driver == driver && bill.is_debited());
        bills.map(|bill| bill.boleto.amount).sum()
    }

    fn get_status_after_attempt(&self, Bill { driver, boleto, status }: Bill) -> BillStatus {
        let execution_date = match status {
            Scheduled { next_attempt_at } if next_attempt_at <= self.current_time => {
                next_attempt_at.date()
            }
            _ => return status,
        };
        match self.require_payable(driver, boleto).and(self.require_funds(driver, boleto.amount)) {
            Ok(()) => Submitted(Pending),
            Err("insufficient_funds")
                if self.current_time < execution_date.at(LAST_ATTEMPT_HOUR, 0, 0, 0) =>
            {
                Scheduled {
                    next_attempt_at: execution_date.at(self.current_time.hour() + 1, 0, 0, 0),
                }
            }
            Err(_) => Abandoned,
        }
    }

    fn require_payable(&self, driver: usize, boleto: Boleto) -> Outcome {
        let is_paid = self.bills.iter().any(|bill| bill.boleto == boleto && bill.is_debited());
        require_condition(boleto.is_open_amount || !is_paid, "bill_already_paid")?;
        self.require_active(driver)
    }
}
