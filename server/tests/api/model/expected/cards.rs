use jiff::civil::DateTime;

use super::{Model, require_condition};
use crate::model::operation::{CardEvent, Outcome};

const HOLD_MINUTES: i64 = 7 * 24 * 60;

pub struct CardAuthorisation {
    pub first_event: CardEvent,
    decision: Outcome,
    is_held: bool,
    created_at: DateTime,
}

impl Model {
    pub(super) fn authorise_card(&mut self, event: CardEvent) -> Outcome {
        let decision = self
            .require_active(event.driver)
            .and(require_condition(!self.accounts[event.driver].is_card_frozen, "card_frozen"))
            .and(self.require_funds(event.driver, event.amount));
        self.get_or_insert_authorisation(event, decision).decision
    }

    pub(super) fn capture_card(&mut self, event: CardEvent) {
        self.get_or_insert_authorisation(event, Ok(())).is_held = false;
        self.accounts[event.driver].final_entry_total -= event.amount;
    }

    pub(super) fn reverse_card(&mut self, event: CardEvent) {
        self.get_or_insert_authorisation(event, Err("already_reversed")).is_held = false;
    }

    pub(super) fn set_card_frozen(&mut self, driver: usize, is_frozen: bool) -> Outcome {
        if !is_frozen {
            self.require_active(driver)?;
        }
        self.accounts[driver].is_card_frozen = is_frozen;
        Ok(())
    }

    pub(super) fn sum_card_holds(&self, driver: usize) -> i64 {
        self.card_authorisations
            .iter()
            .filter(|stored| stored.is_held && stored.first_event.driver == driver)
            .filter(|stored| self.get_elapsed_minutes(stored.created_at) < HOLD_MINUTES)
            .map(|stored| stored.first_event.amount)
            .sum()
    }

    /// `decision` applies only if `event` is the first of its authorisation.
    fn get_or_insert_authorisation(
        &mut self,
        event: CardEvent,
        decision: Outcome,
    ) -> &mut CardAuthorisation {
        if event.authorisation_number == self.card_authorisations.len() {
            self.card_authorisations.push(CardAuthorisation {
                first_event: event,
                decision,
                is_held: decision.is_ok(),
                created_at: self.current_time,
            });
        }
        &mut self.card_authorisations[event.authorisation_number]
    }
}
