//! No input panics a parser, and an accepted value survives being displayed and parsed again.

use proptest::prelude::*;
use proptest::sample::{Index, select};

use super::amount::parse_amount;
use super::boleto::Boleto;
use super::br_code::{contains_br_code, decode_br_code};
use super::cep::parse_cep_digits;
use super::cnpj::Cnpj;
use super::contact::Contact;
use super::cpf::Cpf;
use super::person_name::PersonName;
use super::pix_key::PixKey;
use super::plate::Plate;
use super::test_support::{create_seeded_config, load_vectors};

const ANY_TEXT: &str = "(?s).{0,60}";

/// Generates arbitrary text, or an input of `file_name` with up to two characters replaced.
fn generate_input(file_name: &str) -> impl Strategy<Value = String> + use<> {
    let inputs: Vec<_> = load_vectors(file_name).into_iter().map(|case| case.input).collect();
    let mutations = (select(inputs), any::<Index>(), 0..3_usize, "(?s)[0-9]|.{0,2}");
    let mutated_inputs = mutations.prop_map(|(input, index, deletion_count, insertion)| {
        let index = index.index(input.chars().count() + 1);
        let prefix = input.chars().take(index);
        let suffix = input.chars().skip(index + deletion_count);
        prefix.chain(insertion.chars()).chain(suffix).collect()
    });
    prop_oneof![1 => ANY_TEXT, 4 => mutated_inputs]
}

proptest! {
    #![proptest_config(ProptestConfig { cases: 1000, ..create_seeded_config() })]

    #[test]
    fn amount_is_rejected_or_in_range(input in generate_input("amounts.json")) {
        if let Ok(amount) = parse_amount(&input) {
            prop_assert!(amount.is_valid_amount());
        }
    }

    #[test]
    fn br_code_is_rejected_or_detected(input in generate_input("br_codes.json")) {
        prop_assert!(decode_br_code(&input).is_err() || contains_br_code(&input));
    }

    #[test]
    fn boleto_is_rejected_or_round_trips(input in generate_input("boletos.json")) {
        if let Ok(boleto) = Boleto::parse(&input) {
            prop_assert_eq!(Boleto::parse(&boleto.format_display()), Ok(boleto));
        }
    }

    #[test]
    fn pix_key_is_rejected_or_round_trips(input in generate_input("pix_keys.json")) {
        if let Ok(key) = PixKey::parse(&input) {
            prop_assert_eq!(PixKey::parse(&key.format_display()), Ok(key));
        }
    }

    #[test]
    fn contact_is_rejected_or_round_trips(input in generate_input("pix_keys.json")) {
        if let Ok(contact) = Contact::parse(&input) {
            prop_assert_eq!(Contact::parse(contact.as_str()), Ok(contact));
        }
    }

    #[test]
    fn cpf_is_rejected_or_round_trips(input in generate_input("cpf.json")) {
        if let Ok(cpf) = Cpf::parse(&input) {
            prop_assert_eq!(Cpf::parse(&cpf.format_display()), Ok(cpf));
        }
    }

    #[test]
    fn cnpj_is_rejected_or_round_trips(input in generate_input("cnpj.json")) {
        if let Ok(cnpj) = Cnpj::parse(&input) {
            prop_assert_eq!(Cnpj::parse(&cnpj.format_display()), Ok(cnpj));
        }
    }

    #[test]
    fn cep_is_rejected_or_round_trips(input in "[0-9]{4,5}.?[0-9]{2,3}") {
        if let Ok(cep) = parse_cep_digits(&input) {
            prop_assert_eq!(parse_cep_digits(&cep), Ok(cep));
        }
    }

    #[test]
    fn plate_is_rejected_or_round_trips(input in "[a-zA-Z]{3}.?[0-9].[0-9]{2}") {
        if let Ok(plate) = Plate::parse(&input) {
            prop_assert_eq!(Plate::parse(plate.as_str()), Ok(plate));
        }
    }

    #[test]
    fn name_is_rejected_or_round_trips(input in r"\p{L}{1,9}.? .?\p{L}{1,9}") {
        if let Ok(name) = PersonName::parse(&input) {
            prop_assert_eq!(PersonName::parse(&name.format_display()), Ok(name));
        }
    }
}
