//! Parses values as spreadsheets store them. An error is the Portuguese message for that cell.

mod coordinate;
mod identifiers;
mod quantities;

pub use self::coordinate::parse_coordinate;
pub use self::identifiers::{parse_cnpj, parse_uf};
pub use self::quantities::{parse_cashback_rate, parse_highway_km, parse_price};
use crate::domain::formats::text::clean_single_line;

pub type CellResult<T> = Result<T, &'static str>;

const NULL_MARKERS: [&str; 7] = ["", "-", "–", "—", "n/a", "n/d", "null"];

/// Returns the cell as one clean line, or `None` if it has no value.
pub fn clean_cell(cell: &str) -> CellResult<Option<String>> {
    let text = clean_single_line(cell);
    if text.starts_with("#N/") || (text.starts_with('#') && text.ends_with(['!', '?', '#'])) {
        return Err("A célula tem um erro de fórmula.");
    }
    if text.contains(char::REPLACEMENT_CHARACTER) {
        return Err("A célula tem um acento ilegível. Digite o texto de novo.");
    }
    let is_null = NULL_MARKERS.iter().any(|marker| text.eq_ignore_ascii_case(marker));
    Ok((!is_null).then_some(text))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn formula_error_is_refused() {
        for cell in ["#N/D", "#N/A", "#REF!", "#NOME?", "#####"] {
            assert_eq!(clean_cell(cell), Err("A célula tem um erro de fórmula."));
        }
    }

    #[test]
    fn null_marker_has_no_value() {
        for cell in [" ", "-", "N/A", "NULL"] {
            assert_eq!(clean_cell(cell), Ok(None));
        }
    }

    #[test]
    fn separate_accent_is_composed() {
        assert_eq!(clean_cell("Jatai\u{301}"), Ok(Some("Jataí".to_owned())));
    }
}
