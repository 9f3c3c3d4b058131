use std::ops::RangeInclusive;

use crate::domain::cents::Cents;
use crate::domain::formats::amount::parse_amount;
use crate::domain::formats::text::{normalise_search_text, sanitise_text};
use crate::domain::ledger::TransactionType;

/// Keeps an index entry far below PostgreSQL's limit, whatever name the gateway sends.
const MAX_SEARCH_TEXT_LENGTH: usize = 200;

/// Returns the stored text that a `StatementSearch` matches.
pub fn build_search_text(transaction_type: TransactionType, counterparty_name: &str) -> String {
    let mut text =
        [transaction_type.get_label(), counterparty_name].map(normalise_search_text).join(" ");
    text.truncate(MAX_SEARCH_TEXT_LENGTH);
    text
}

/// Matches a transaction whose search text has all `terms`, or whose amount is in `amounts`.
/// `163` has both, since it may be `Borracharia 163` or R$ 163,50.
#[derive(Debug)]
pub struct StatementSearch {
    pub terms: Vec<String>,
    pub amounts: Option<RangeInclusive<Cents>>,
}

impl StatementSearch {
    /// Returns `None` for a blank `input`.
    pub fn parse(input: &str) -> Option<Self> {
        let text = sanitise_text(input);
        let terms = text.split_whitespace().map(normalise_search_text);
        (!text.is_empty()).then(|| Self {
            terms: terms.filter(|term| !term.is_empty()).collect(),
            amounts: parse_amount_range(&text),
        })
    }
}

/// Decimal digits that were not typed match any value, so results narrow with each key.
fn parse_amount_range(text: &str) -> Option<RangeInclusive<Cents>> {
    let amount = parse_amount(text.trim_start_matches(['+', '-'])).ok()?;
    let last_group = text.rsplit_once([',', '.']).map_or("", |(_, group)| group);
    let width = match last_group.chars().filter(char::is_ascii_digit).count() {
        2 => Cents::ZERO,
        1 => Cents(9),
        _ => Cents(99),
    };
    Some(amount..=amount + width)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_amounts(input: &str) -> Option<RangeInclusive<Cents>> {
        StatementSearch::parse(input).unwrap().amounts
    }

    #[test]
    fn complete_amount_matches_exactly() {
        for input in ["2552,63", "2.552,63", "2552.63", "\u{2212}\u{a0}R$\u{a0}2.552,63"] {
            assert_eq!(parse_amounts(input), Some(Cents(255_263)..=Cents(255_263)), "{input}");
        }
    }

    #[test]
    fn whole_reais_match_any_centavos() {
        for input in ["2552", "2.552", "2552,", "2552 reais"] {
            assert_eq!(parse_amounts(input), Some(Cents(255_200)..=Cents(255_299)), "{input}");
        }
    }

    #[test]
    fn one_decimal_digit_matches_ten_amounts() {
        assert_eq!(parse_amounts("2552,6"), Some(Cents(255_260)..=Cents(255_269)));
    }

    #[test]
    fn blank_input_is_no_search() {
        assert!(StatementSearch::parse(" \u{200b}").is_none());
    }

    #[test]
    fn search_text_is_bounded() {
        assert_eq!(build_search_text(TransactionType::PixIn, &"é".repeat(5_000)).len(), 200);
    }
}
