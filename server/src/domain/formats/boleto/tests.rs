use jiff::ToSpan;
use jiff::civil::date;
use proptest::prelude::*;
use serde_json::json;

use super::*;
use crate::domain::formats::test_support::{assert_vectors, create_seeded_config};

const LINE: &str = "00195.97467 33796.742634 56984.276032 7 16970000001999";
const BARCODE: &str = "00197169700000019995974633796742635698427603";

/// Parses the barcode that has the valid general check digit between `prefix` and `suffix`.
fn complete_barcode(prefix: &str, suffix: &str) -> Boleto {
    (0..=9).find_map(|digit| Boleto::parse(&format!("{prefix}{digit}{suffix}")).ok()).unwrap()
}

fn create_bank_boleto(factor: i32, cents: i64) -> Boleto {
    complete_barcode("3419", &format!("{factor:04}{cents:010}{:025}", 1))
}

fn generate_boleto() -> impl Strategy<Value = Boleto> {
    prop_oneof![("[0-7][0-9]{2}9", "[0-9]{39}"), ("8[1-79][6-9]", "[0-9]{40}")]
        .prop_map(|(prefix, suffix)| complete_barcode(&prefix, &suffix))
}

#[test]
fn parsing_matches_vectors() {
    assert_vectors("boletos.json", |case| {
        Boleto::parse(&case.input).map(|boleto| {
            json!({
                "type": boleto.boleto_type(),
                "barcode": boleto.barcode(),
                "digitable_line": boleto.to_digitable_line(),
                "bank_code": boleto.get_bank_code(),
                "ispb": boleto.get_ispb(),
                "segment": boleto.get_segment(),
                "amount_cents": boleto.get_amount(),
                "due_date": boleto.get_due_date(case.reference_date.unwrap()),
            })
        })
    });
}

#[test]
fn bank_barcode_is_displayed_as_printed_line() {
    assert_eq!(Boleto::parse(BARCODE).unwrap().format_display(), LINE);
}

#[test]
fn collection_barcode_is_displayed_as_printed_line() {
    let boleto = Boleto::parse("83650000001873467455965059240731307493287030").unwrap();

    assert_eq!(boleto.format_display(), "83650000001-0 87346745596-0 50592407313-1 07493287030-1");
}

#[test]
fn barcode_is_found_inside_a_message() {
    let boleto = Boleto::parse(&format!("Parcela 7 {BARCODE}, obrigado")).unwrap();

    assert_eq!(boleto.barcode(), BARCODE);
}

#[test]
fn repeated_line_in_a_message_is_one_boleto() {
    let boleto = Boleto::parse(&format!("Recibo: {LINE}\nFicha: {LINE}")).unwrap();

    assert_eq!(boleto.barcode(), BARCODE);
}

#[test]
fn collection_line_that_starts_with_a_valid_bank_line_is_one_boleto() {
    let line = "86800000000-0 00000000000-0 00000000509-6 25598075106-3";

    let boleto = Boleto::parse(&format!("Conta: {line}")).unwrap();

    assert_eq!(boleto.format_display(), line);
}

#[test]
fn factor_outside_the_window_has_no_due_date() {
    for factor in [999, 7186, 7684] {
        assert_eq!(create_bank_boleto(factor, 100).get_due_date(date(2027, 1, 8)), None);
    }
}

proptest! {
    #![proptest_config(create_seeded_config())]

    #[test]
    fn digitable_line_round_trips(boleto in generate_boleto()) {
        prop_assert_eq!(Boleto::parse(&boleto.to_digitable_line()), Ok(boleto));
    }

    #[test]
    fn line_is_found_between_other_numbers(boleto in generate_boleto()) {
        let message = format!("Vence 20/01/2027\n{}\n2 via", boleto.format_display());

        prop_assert_eq!(Boleto::parse(&message), Ok(boleto));
    }

    #[test]
    fn amount_round_trips(cents in 1..=9_999_999_999_i64) {
        prop_assert_eq!(create_bank_boleto(1697, cents).get_amount(), Some(Cents(cents)));
    }

    #[test]
    fn due_date_round_trips(elapsed_days in 0..30_000_i32, offset_days in -3000..=5500_i32) {
        let today = date(2027, 1, 8) + elapsed_days.days();
        let due_date = today + offset_days.days();
        let factor = 1000 + (due_date - date(2000, 7, 3)).get_days() % 9000;

        prop_assert_eq!(create_bank_boleto(factor, 100).get_due_date(today), Some(due_date));
    }
}
