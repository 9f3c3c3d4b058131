use jiff::civil::DateTime;

use self::OrderStatus::{Authorised, Cancelled, Dispensing, Expired, Reversed, Settled};
use super::{Model, require_condition};
use crate::model::operation::{CASHBACK_CENTS_PER_LITRE, Caller, FuelReport, Outcome};

pub(super) const INVALID_STATUS: &str = "invalid_order_status";
const AUTHORISATION_MINUTES: i64 = 30;
const DISPENSING_MINUTES: i64 = 72 * 60;
const CASHBACK_DELAY_MINUTES: i64 = 2 * 60;
const STATION_REVERSAL_MINUTES: i64 = 24 * 60;

#[derive(Clone, Copy, PartialEq)]
pub enum OrderStatus {
    Authorised,
    Dispensing,
    Settled(FuelReport),
    Reversed(FuelReport),
    Cancelled,
    Expired,
}

pub struct Order {
    pub driver: usize,
    pub max_amount: i64,
    /// What the driver has paid the station, after adjustments and a reversal.
    pub net_charge: i64,
    adjustment_signs: Vec<i64>,
    pump: usize,
    /// Ignores deadlines, which `get_order_status` applies.
    stored_status: OrderStatus,
    updated_at: DateTime,
}

impl Model {
    pub(super) fn authorise_fuel(&mut self, driver: usize, pump: usize, amount: i64) -> Outcome {
        self.require_active(driver)?;
        let order = self.build_order(driver, pump, amount)?;
        self.require_funds(driver, amount)?;
        self.orders.push(order);
        Ok(())
    }

    pub(super) fn start_order(&mut self, index: usize) -> Outcome {
        match self.get_order_status(&self.orders[index]) {
            Authorised => self.set_order_status(index, Dispensing),
            status => require_condition(status == Dispensing, INVALID_STATUS),
        }
    }

    pub(super) fn settle_order(&mut self, index: usize, report: FuelReport) -> Outcome {
        match self.get_order_status(&self.orders[index]) {
            Authorised | Dispensing => {
                require_condition(
                    report.amount <= self.orders[index].max_amount,
                    "amount_exceeds_hold",
                )?;
                require_condition(
                    report.litres_milli <= (report.amount * 10).min(3_000_000),
                    "implausible_volume",
                )?;
                self.orders[index].net_charge = report.amount;
                self.set_order_status(index, Settled(report))
            }
            Settled(first) | Reversed(first) => require_condition(first == report, INVALID_STATUS),
            Cancelled | Expired => Err(INVALID_STATUS),
        }
    }

    pub(super) fn cancel_order(&mut self, index: usize, caller: Caller) -> Outcome {
        match (self.get_order_status(&self.orders[index]), caller) {
            (Authorised, _) | (Dispensing, Caller::Station | Caller::Staff) => {
                self.set_order_status(index, Cancelled)
            }
            (status, _) => require_condition(status == Cancelled, INVALID_STATUS),
        }
    }

    pub(super) fn reverse_order(&mut self, index: usize, caller: Caller) -> Outcome {
        let order = &self.orders[index];
        let is_allowed = caller == Caller::Staff
            || self.get_elapsed_minutes(order.updated_at) <= STATION_REVERSAL_MINUTES;
        match self.get_order_status(order) {
            Settled(report) if is_allowed && order.net_charge > 0 => {
                self.orders[index].net_charge = 0;
                self.set_order_status(index, Reversed(report))
            }
            status => require_condition(matches!(status, Reversed(_)), INVALID_STATUS),
        }
    }

    pub(super) fn adjust_order(&mut self, index: usize, amount: i64) -> Outcome {
        require_condition(!self.is_order_open(&self.orders[index]), "order_still_open")?;
        let order = &mut self.orders[index];
        require_condition(amount <= order.net_charge, "amount_exceeds_charge")?;
        require_condition(
            !order.adjustment_signs.contains(&amount.signum()),
            "order_already_adjusted",
        )?;
        order.adjustment_signs.push(amount.signum());
        order.net_charge -= amount;
        Ok(())
    }

    /// Returns the credited cashback minus the totals paid.
    pub(super) fn sum_fill_ups(&self, driver: usize) -> i64 {
        let orders = self.orders.iter().filter(|order| order.driver == driver);
        orders.map(|order| self.get_credited_cashback(order) - order.net_charge).sum()
    }

    pub(super) fn sum_fuel_holds(&self, driver: usize) -> i64 {
        let orders =
            self.orders.iter().filter(|order| order.driver == driver && self.is_order_open(order));
        orders.map(|order| order.max_amount).sum::<i64>() + self.sum_reservations(driver)
    }

    pub fn get_station_payable(&self) -> i64 {
        self.orders.iter().map(|order| order.net_charge).sum::<i64>() - self.payout_total
    }

    pub fn get_order_status(&self, order: &Order) -> OrderStatus {
        match (order.stored_status, self.get_elapsed_minutes(order.updated_at)) {
            (Authorised, AUTHORISATION_MINUTES..) => Expired,
            (Dispensing, DISPENSING_MINUTES..) => Cancelled,
            (status, _) => status,
        }
    }

    pub fn is_order_open(&self, order: &Order) -> bool {
        matches!(self.get_order_status(order), Authorised | Dispensing)
    }

    fn get_credited_cashback(&self, order: &Order) -> i64 {
        match (order.stored_status, self.get_elapsed_minutes(order.updated_at)) {
            (Settled(report), CASHBACK_DELAY_MINUTES..) if report.is_diesel => {
                report.litres_milli * CASHBACK_CENTS_PER_LITRE / 1_000
            }
            _ => 0,
        }
    }

    pub(super) fn build_order(
        &self,
        driver: usize,
        pump: usize,
        max_amount: i64,
    ) -> Result<Order, &'static str> {
        let list_authorised =
            || self.orders.iter().filter(|order| self.get_order_status(order) == Authorised);
        require_condition(
            list_authorised().all(|order| order.driver != driver),
            "open_order_exists",
        )?;
        require_condition(list_authorised().all(|order| order.pump != pump), "pump_in_use")?;
        Ok(Order {
            driver,
            max_amount,
            pump,
            net_charge: 0,
            adjustment_signs: Vec::new(),
            stored_status: Authorised,
            updated_at: self.current_time,
        })
    }

    fn set_order_status(&mut self, index: usize, status: OrderStatus) -> Outcome {
        self.orders[index].stored_status = status;
        self.orders[index].updated_at = self.current_time;
        Ok(())
    }
}
