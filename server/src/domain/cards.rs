//! Card states, and the rules that need no database.

use deunicode::deunicode;
use jiff::SignedDuration;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::formats::person_name::mask_name;
use super::formats::text::has_only_digits;

pub const HOLD_DURATION: SignedDuration = SignedDuration::from_hours(7 * 24);
/// The name field of ISO/IEC 7813.
const MAX_HOLDER_NAME_LENGTH: usize = 26;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "card_kind", rename_all = "snake_case")]
pub enum CardKind {
    Virtual,
    Physical,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "card_status", rename_all = "snake_case")]
pub enum CardStatus {
    Requested,
    Shipped,
    /// Delivered, and not yet activated.
    Inactive,
    Active,
    Frozen,
    Cancelled,
}

impl CardStatus {
    pub fn is_awaiting_activation(self) -> bool {
        matches!(self, Self::Requested | Self::Shipped | Self::Inactive)
    }

    pub fn is_activated(self) -> bool {
        matches!(self, Self::Active | Self::Frozen)
    }

    pub fn find_decline_reason(self) -> Option<DeclineReason> {
        match self {
            Self::Active => None,
            Self::Frozen => Some(DeclineReason::CardFrozen),
            Self::Cancelled => Some(DeclineReason::CardCancelled),
            Self::Requested | Self::Shipped | Self::Inactive => {
                Some(DeclineReason::CardNotActivated)
            }
        }
    }
}

/// A shipment only moves to a later variant.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "card_shipping_status", rename_all = "snake_case")]
pub enum ShippingStatus {
    Preparing,
    Shipped,
    Delivered,
    /// The carrier could not deliver the card.
    Returned,
}

impl ShippingStatus {
    /// Returns the status of a card that has not been activated.
    pub fn to_card_status(self) -> CardStatus {
        match self {
            Self::Preparing => CardStatus::Requested,
            Self::Shipped => CardStatus::Shipped,
            Self::Delivered => CardStatus::Inactive,
            Self::Returned => CardStatus::Cancelled,
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "card_operation_kind", rename_all = "snake_case")]
pub enum CardOperationKind {
    Purchase,
    /// Cash from an ATM.
    Withdrawal,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "card_authorisation_status", rename_all = "snake_case")]
pub enum AuthorisationStatus {
    Held,
    Declined,
    Captured,
    Reversed,
    Expired,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "card_decline_reason", rename_all = "snake_case")]
pub enum DeclineReason {
    CardNotFound,
    CardNotActivated,
    CardFrozen,
    CardCancelled,
    AccountNotActive,
    IncorrectCardPin,
    IncorrectCardDetails,
    InsufficientFunds,
    /// The reversal arrived before its authorisation.
    AlreadyReversed,
}

/// Both a card PIN and the last digits of a card number have this form.
pub fn is_four_digits(text: &str) -> bool {
    text.len() == 4 && has_only_digits(text)
}

/// Returns `name` as a card prints it: `Marta de Oliveira Prado` is `MARTA O PRADO`.
pub fn format_holder_name(name: &str) -> String {
    let name = deunicode(name).to_ascii_uppercase();
    let (given_names, surname) = name.rsplit_once(' ').unwrap_or((&name, ""));
    let abbreviated_names = mask_name(given_names).replace('.', "");
    let mut name_parts: Vec<_> = abbreviated_names.split(' ').chain([surname]).collect();
    while name_parts.len() > 2 && name_parts.join(" ").len() > MAX_HOLDER_NAME_LENGTH {
        name_parts.remove(name_parts.len() - 2);
    }
    format!("{:.MAX_HOLDER_NAME_LENGTH$}", name_parts.join(" ")).trim().to_owned()
}

#[cfg(test)]
mod tests {
    use super::format_holder_name;

    #[test]
    fn holder_name_abbreviates_middle_names() {
        assert_eq!(format_holder_name("Marta de Oliveira Prado"), "MARTA O PRADO");
    }

    #[test]
    fn holder_name_has_no_accents() {
        assert_eq!(format_holder_name("João Conceição"), "JOAO CONCEICAO");
    }

    #[test]
    fn long_holder_name_drops_initials_first() {
        let name = "Maximiliano Alves Borges Costa Vasconcellos";

        assert_eq!(format_holder_name(name), "MAXIMILIANO A VASCONCELLOS");
    }

    #[test]
    fn holder_name_is_truncated_to_26_characters() {
        let name = "Maximiliano Albuquerque-Vasconcellos";

        assert_eq!(format_holder_name(name), "MAXIMILIANO ALBUQUERQUE-VA");
    }
}
