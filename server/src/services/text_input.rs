//! Cleans free text, and refuses it as a field error when it is empty or too long.

use crate::domain::formats::text::clean_single_line;
use crate::error::{Problem, Result};

const MAX_REASON_LENGTH: usize = 500;

/// Returns the `reason` field of a staff action.
pub fn require_reason(input: &str) -> Result<String> {
    require_line("reason", input, MAX_REASON_LENGTH)
}

pub fn require_line(field: &str, input: &str, max_length: usize) -> Result<String> {
    require_text(field, clean_single_line(input), max_length)
}

/// Like `require_line`, but keeps line breaks.
pub fn require_paragraphs(field: &str, input: &str, max_length: usize) -> Result<String> {
    let lines: Vec<_> = input.lines().map(clean_single_line).collect();
    require_text(field, lines.join("\n").trim().to_owned(), max_length)
}

pub fn require_max_length(field: &str, text: String, max_length: usize) -> Result<String> {
    if text.chars().count() > max_length {
        let message = format!("Use no máximo {max_length} caracteres.");
        return Err(Problem::from_invalid_field(field, message).into());
    }
    Ok(text)
}

fn require_text(field: &str, text: String, max_length: usize) -> Result<String> {
    if text.is_empty() {
        return Err(Problem::from_invalid_field(field, "Preencha este campo.").into());
    }
    require_max_length(field, text, max_length)
}
