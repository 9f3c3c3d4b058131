use jiff::civil::DateTime;

use super::fuel::INVALID_STATUS;
use super::{Model, require_condition};
use crate::model::operation::Outcome;

const RESERVATION_MINUTES: i64 = 12 * 60;

pub struct Reservation {
    pub driver: usize,
    amount: i64,
    is_redeemed: bool,
    is_cancelled: bool,
    created_at: DateTime,
}

impl Model {
    pub(super) fn reserve_fuel(&mut self, driver: usize, amount: i64) -> Outcome {
        require_condition(self.sum_reservations(driver) == 0, "open_order_exists")?;
        self.require_active(driver)?;
        self.require_funds(driver, amount)?;
        let created_at = self.current_time;
        self.reservations.push(Reservation {
            driver,
            amount,
            is_redeemed: false,
            is_cancelled: false,
            created_at,
        });
        Ok(())
    }

    pub(super) fn redeem_reservation(&mut self, index: usize, pump: usize) -> Outcome {
        let reservation = &self.reservations[index];
        if !reservation.is_redeemed {
            require_condition(self.is_reservation_open(reservation), "not_found")?;
            self.orders.push(self.build_order(reservation.driver, pump, reservation.amount)?);
            self.reservations[index].is_redeemed = true;
        }
        Ok(())
    }

    pub(super) fn cancel_reservation(&mut self, index: usize) -> Outcome {
        require_condition(!self.reservations[index].is_redeemed, INVALID_STATUS)?;
        self.reservations[index].is_cancelled = true;
        Ok(())
    }

    pub fn is_reservation_open(&self, reservation: &Reservation) -> bool {
        let is_expired = self.get_elapsed_minutes(reservation.created_at) >= RESERVATION_MINUTES;
        !(reservation.is_redeemed || reservation.is_cancelled || is_expired)
    }

    pub(super) fn sum_reservations(&self, driver: usize) -> i64 {
        let reservations = self
            .reservations
            .iter()
            .filter(|stored| stored.driver == driver && self.is_reservation_open(stored));
        reservations.map(|reservation| reservation.amount).sum()
    }
}
