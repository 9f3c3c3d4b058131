//! Draws operations that favour open records and the exact limits of the model's current state.

mod builders;

use rand::prelude::*;

use self::builders::BUILDERS;
use super::expected::{Model, Transfer};
use super::operation::PaymentStatus::{self, Completed, Pending, Rejected};
use super::operation::{Boleto, CardEvent, DRIVER_COUNT, GatewayReply, Operation};

const MAX_TYPICAL_AMOUNT: i64 = 90_000;
pub const OPERATION_KIND_COUNT: usize = BUILDERS.len();

pub struct Generator(StdRng);

impl Generator {
    pub fn new(seed: u64) -> Self {
        Self(StdRng::seed_from_u64(seed))
    }

    pub fn generate_operation(&mut self, model: &Model) -> Operation {
        let (_, build_operation) =
            BUILDERS.choose_weighted(&mut self.0, |(weight, _)| *weight).unwrap();
        let driver = self.0.random_range(0..DRIVER_COUNT);
        build_operation(self, model, driver).unwrap_or_else(|| self.generate_operation(model))
    }

    /// Returns `limit`, one centavo above it, any typical amount, or most often one within `limit`.
    fn generate_amount(&mut self, limit: i64) -> i64 {
        let amount = match self.0.random_range(0..10) {
            0 => limit,
            1 => limit + 1,
            2 | 3 => self.0.random_range(1..=MAX_TYPICAL_AMOUNT),
            _ => self.0.random_range(1..=limit.clamp(1, MAX_TYPICAL_AMOUNT)),
        };
        amount.max(1)
    }

    fn generate_status(&mut self) -> PaymentStatus {
        self.select_item(&[Completed, Completed, Pending, Rejected])
    }

    fn generate_reply(&mut self) -> GatewayReply {
        self.0.random_bool(0.8).then(|| self.generate_status())
    }

    /// Returns a new boleto, or one that a driver has already paid or scheduled.
    fn generate_boleto(&mut self, model: &Model, driver: usize) -> Option<Boleto> {
        if self.0.random_bool(0.3) {
            return Some(model.bills[self.select_recent_index(&model.bills, |_| true)?].boleto);
        }
        let amount = self.generate_amount(model.get_available_amount(driver));
        Some(Boleto { number: model.bills.len(), amount, is_open_amount: self.0.random_bool(0.2) })
    }

    /// The event starts a new authorisation with `new_probability`, and otherwise joins a recent one.
    fn generate_card_event(
        &mut self,
        model: &Model,
        driver: usize,
        new_probability: f64,
    ) -> Option<CardEvent> {
        let authorisations = &model.card_authorisations;
        let (driver, authorisation_number) = if self.0.random_bool(new_probability) {
            (driver, authorisations.len())
        } else {
            let index = self.select_recent_index(authorisations, |_| true)?;
            (authorisations[index].first_event.driver, index)
        };
        Some(CardEvent {
            driver,
            authorisation_number,
            amount: self.generate_amount(model.get_available_amount(driver)),
        })
    }

    fn select_original(
        &mut self,
        model: &Model,
        predicate: impl Fn(&Transfer) -> bool,
    ) -> Option<usize> {
        self.select_recent_index(&model.transfers, |transfer| {
            transfer.original.is_none() && predicate(transfer)
        })
    }

    fn select_order(&mut self, model: &Model) -> Option<usize> {
        self.select_preferred_index(&model.orders, |order| model.is_order_open(order))
    }

    fn select_reservation(&mut self, model: &Model) -> Option<usize> {
        self.select_preferred_index(&model.reservations, |stored| model.is_reservation_open(stored))
    }

    /// Ignores `is_preferred` one time in four.
    fn select_preferred_index<T>(
        &mut self,
        items: &[T],
        is_preferred: impl Fn(&T) -> bool,
    ) -> Option<usize> {
        let is_unrestricted = self.0.random_bool(0.25);
        self.select_recent_index(items, |item| is_unrestricted || is_preferred(item))
    }

    /// Returns the index of one of the last three matches or, one time in five, of any match.
    fn select_recent_index<T>(
        &mut self,
        items: &[T],
        predicate: impl Fn(&T) -> bool,
    ) -> Option<usize> {
        let candidate_count = if self.0.random_bool(0.2) { items.len() } else { 3 };
        let indexes = (0..items.len()).rev().filter(|index| predicate(&items[*index]));
        indexes.take(candidate_count).choose(&mut self.0)
    }

    fn select_item<T: Copy>(&mut self, items: &[T]) -> T {
        *items.choose(&mut self.0).unwrap()
    }
}
