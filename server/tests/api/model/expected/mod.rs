//! The model: the money rules in memory, which share only the bank calendar with the server.
//!
//! It stores no balance. Every figure is a sum over the records of accepted operations.

mod bills;
mod cards;
mod fuel;
mod pix;
mod reservations;

use jiff::civil::DateTime;
use jiff::tz::Offset;
use jiff::{SignedDuration, Timestamp};

pub use self::bills::Bill;
use self::cards::CardAuthorisation;
use self::fuel::Order;
pub use self::fuel::OrderStatus;
pub use self::pix::Transfer;
use self::reservations::Reservation;
use super::operation::{AccountFigures, DRIVER_COUNT, Operation, Outcome};

#[derive(Default)]
struct Account {
    /// The total of the card captures, card refunds and adjustments, which never change.
    final_entry_total: i64,
    is_blocked: bool,
    is_card_frozen: bool,
}

#[derive(Default)]
pub struct Model {
    /// In Brasília.
    current_time: DateTime,
    accounts: [Account; DRIVER_COUNT],
    payout_total: i64,
    pub transfers: Vec<Transfer>,
    pub bills: Vec<Bill>,
    pub orders: Vec<Order>,
    pub reservations: Vec<Reservation>,
    pub card_authorisations: Vec<CardAuthorisation>,
}

fn require_condition(condition: bool, refusal_code: &'static str) -> Outcome {
    if condition { Ok(()) } else { Err(refusal_code) }
}

impl Model {
    pub fn new(start_time: Timestamp) -> Self {
        Self { current_time: Offset::constant(-3).to_datetime(start_time), ..Self::default() }
    }

    pub fn apply_operation(&mut self, operation: Operation) -> Outcome {
        use Operation::*;
        match operation {
            ReceivePix { driver, amount } => self.receive_pix(driver, amount)?,
            SendPix { driver, recipient, amount, reply } => {
                self.send_pix(driver, recipient, amount, reply)?
            }
            SendPixRefund { driver, transfer, amount, reply } => {
                self.send_pix_refund(driver, transfer, amount, reply)?
            }
            ReceivePixRefund { transfer, amount } => self.receive_pix_refund(transfer, amount)?,
            ReportPixResult { transfer, status } => {
                self.transfers[transfer].status.apply_reply(Some(status))
            }

            PayBill { driver, boleto, reply } => self.pay_bill(driver, boleto, reply)?,
            ScheduleBill { driver, boleto } => self.schedule_bill(driver, boleto)?,
            CancelBill { bill, .. } => self.cancel_bill(bill)?,
            ReportBillResult { bill, status, .. } => self.apply_bill_reply(bill, Some(status)),

            AuthoriseFuel { driver, pump, amount } => self.authorise_fuel(driver, pump, amount)?,
            StartOrder { order } => self.start_order(order)?,
            SettleOrder { order, report, .. } => self.settle_order(order, report)?,
            CancelOrder { order, caller } => self.cancel_order(order, caller)?,
            ReverseOrder { order, caller } => self.reverse_order(order, caller)?,
            ReserveFuel { driver, amount } => self.reserve_fuel(driver, amount)?,
            RedeemReservation { reservation, pump } => {
                self.redeem_reservation(reservation, pump)?
            }
            CancelReservation { reservation, .. } => self.cancel_reservation(reservation)?,
            RecordPayout { amount } => {
                require_condition(amount <= self.get_station_payable(), "validation_failed")?;
                self.payout_total += amount;
            }

            AuthoriseCard(event) => self.authorise_card(event)?,
            CaptureCard(event) => self.capture_card(event),
            ReverseCard(event) => self.reverse_card(event),
            RefundCard(event) => self.accounts[event.driver].final_entry_total += event.amount,
            SetCardFrozen { driver, is_frozen } => self.set_card_frozen(driver, is_frozen)?,

            PostAdjustment { driver, amount } => {
                self.require_funds(driver, -amount)?;
                self.accounts[driver].final_entry_total += amount;
            }
            AdjustOrder { order, amount, .. } => self.adjust_order(order, amount)?,
            SetAccountBlocked { driver, is_blocked } => {
                self.accounts[driver].is_blocked = is_blocked
            }
            RepeatRequest { .. } => {}
            AdvanceClock { minutes, reply } => {
                self.current_time += SignedDuration::from_mins(minutes);
                self.transfers.iter_mut().for_each(|transfer| transfer.status.apply_reply(reply));
                self.run_bill_jobs(reply);
            }
        }
        Ok(())
    }

    /// The balance always covers the holds, and Trecho advances what the driver lacks for that.
    pub fn get_figures(&self, driver: usize) -> AccountFigures {
        let net_cents = self.accounts[driver].final_entry_total
            + self.sum_transfers(driver)
            + self.sum_fill_ups(driver)
            - self.sum_bill_debits(driver);
        let held_cents = self.sum_fuel_holds(driver) + self.sum_card_holds(driver);
        let balance_cents = net_cents.max(held_cents);
        AccountFigures { balance_cents, held_cents, receivable_cents: balance_cents - net_cents }
    }

    pub fn get_available_amount(&self, driver: usize) -> i64 {
        let figures = self.get_figures(driver);
        figures.balance_cents - figures.held_cents
    }

    fn get_elapsed_minutes(&self, start_time: DateTime) -> i64 {
        self.current_time.duration_since(start_time).as_mins()
    }

    fn require_active(&self, driver: usize) -> Outcome {
        require_condition(!self.accounts[driver].is_blocked, "account_not_active")
    }

    fn require_funds(&self, driver: usize, amount: i64) -> Outcome {
        require_condition(amount <= self.get_available_amount(driver), "insufficient_funds")
    }
}
