use std::{fs, path::Path};

use jiff::civil::Date;
use proptest::prelude::*;
use proptest::test_runner::{Config, RngSeed};
use serde::Deserialize;
use serde_json::{Value, json};

use super::check_digit::calculate_mod11_digit;
use super::error::FormatError;
use super::pix_key::PixKey;

#[derive(Deserialize)]
struct VectorFile {
    cases: Vec<VectorCase>,
}

#[derive(Deserialize)]
pub struct VectorCase {
    pub name: String,
    pub input: String,
    pub reference_date: Option<Date>,
    pub expected: Value,
}

pub fn load_vectors(file_name: &str) -> Vec<VectorCase> {
    let path = Path::new("tests/fixtures/vectors").join(file_name);
    let file: VectorFile = serde_json::from_str(&fs::read_to_string(path).unwrap()).unwrap();
    assert!(!file.cases.is_empty(), "{file_name} has no cases");
    file.cases
}

/// Asserts that `parse_case` returns the expected value or error code of every case in `file_name`.
pub fn assert_vectors<E: FormatError>(
    file_name: &str,
    parse_case: impl Fn(&VectorCase) -> Result<Value, E>,
) {
    for case in load_vectors(file_name) {
        let actual = parse_case(&case).unwrap_or_else(|error| json!({ "error": error.code() }));
        assert_eq!(actual, case.expected, "{file_name}: {}", case.name);
    }
}

/// A fixed seed makes every run check the same cases, so no failure needs to be persisted.
pub fn create_seeded_config() -> Config {
    Config { rng_seed: RngSeed::Fixed(163), failure_persistence: None, ..Config::default() }
}

pub fn generate_pix_key() -> impl Strategy<Value = PixKey> {
    prop_oneof![
        "[0-9]{9}".prop_map(|base| append_check_digits(base, 11)),
        "[0-9]{12}|[0-9A-Z]{12}".prop_map(|base| append_check_digits(base, 9)),
        r"\+55(11|55|65|99)9[0-9]{8}",
        r"[a-z0-9._+-]{1,65}@example\.com",
        "[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}",
    ]
    .prop_map(|value| PixKey::parse_canonical(&value).unwrap())
}

fn append_check_digits(mut document: String, max_weight: u32) -> String {
    for _ in 0..2 {
        document.push(calculate_mod11_digit(&document, max_weight).unwrap_or('0'));
    }
    document
}
