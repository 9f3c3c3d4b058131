use std::{fs, path::Path};

use serde::Deserialize;
use serde_json::{Value, json};

use super::error::FormatError;

#[derive(Deserialize)]
struct VectorFile {
    cases: Vec<VectorCase>,
}

#[derive(Deserialize)]
pub struct VectorCase {
    pub name: String,
    pub input: String,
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
