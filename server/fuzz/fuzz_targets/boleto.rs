#![no_main]

use jiff::civil::{Date, date};
use libfuzzer_sys::fuzz_target;
use trecho_fuzz::domain::formats::boleto::Boleto;

const BARCODE_LENGTH: usize = 44;
const REFERENCE_DATE: Date = date(2027, 1, 8);

fuzz_target!(|input: &str| {
    if let Some(boleto) = Boleto::parse(input).ok().or_else(|| complete_barcode(input)) {
        check_round_trips(&boleto);
        check_fields(&boleto);
    }
});

/// Parses the first 44 digits of `input`, with the general check digit replaced by the valid one.
fn complete_barcode(input: &str) -> Option<Boleto> {
    let digits: String = input.chars().filter(char::is_ascii_digit).collect();
    let barcode = digits.get(..BARCODE_LENGTH)?;
    let index = if barcode.starts_with('8') { 3 } else { 4 };
    let (prefix, suffix) = (&barcode[..index], &barcode[index + 1..]);
    (0..=9).find_map(|digit| Boleto::parse(&format!("{prefix}{digit}{suffix}")).ok())
}

fn check_round_trips(boleto: &Boleto) {
    let mut codes = vec![boleto.to_digitable_line(), boleto.format_display()];
    // A barcode that starts with 8 is read as a collection barcode.
    if !boleto.get_bank_code().is_some_and(|bank_code| bank_code.starts_with('8')) {
        codes.push(boleto.barcode().to_owned());
    }
    for code in codes {
        let message = format!("Vence 20/01/2027\n{code}\n2 via");
        assert_eq!(Boleto::parse(&code).as_ref(), Ok(boleto), "{code:?}");
        assert_eq!(Boleto::parse(&message).as_ref(), Ok(boleto), "{message:?}");
    }
}

fn check_fields(boleto: &Boleto) {
    assert_ne!(boleto.get_bank_code().is_some(), boleto.get_segment().is_some());
    if let Some(amount) = boleto.get_amount() {
        assert!(amount.is_valid_amount(), "amount {amount} is out of range");
        assert_eq!(boleto.get_ispb(), None);
    }
    if let Some(due_date) = boleto.get_due_date(REFERENCE_DATE) {
        let factor = 1000 + (due_date - date(2000, 7, 3)).get_days() % 9000;
        assert_eq!(factor.to_string(), boleto.barcode()[5..9]);
    }
}
