pub mod api_keys;
pub mod atms;
pub mod authorisation;
pub mod cashback;
pub mod economy;
mod notices;
pub mod odometer;
pub mod orders;
pub mod payouts;
pub mod polling;
pub mod pricing;
pub mod pumps;
pub mod redemption;
pub mod reservations;
pub mod reversal;
pub mod search;
pub mod settlement;
pub mod staff_change;
pub mod stations;
pub mod trucks;

use crate::domain::fuel::location::InvalidField;
use crate::error::{AppError, Problem, is_constraint_violation};

impl From<InvalidField> for AppError {
    fn from(error: InvalidField) -> Self {
        Problem::from_invalid_field(error.field, error.message).into()
    }
}

/// Returns `refusal` if `error` is a violation of `constraint_name`, and otherwise the fault.
fn convert_violation(error: sqlx::Error, constraint_name: &str, refusal: Problem) -> AppError {
    if is_constraint_violation(&error, constraint_name) { refusal.into() } else { error.into() }
}
