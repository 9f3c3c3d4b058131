use std::sync::LazyLock;

use regex::Regex;

use super::CellResult;
use crate::domain::formats::text::{compile_pattern, sanitise_text};

const INVALID_COORDINATE: &str = "Coordenada inválida. Use graus decimais, como -16,4673.";
/// A Brazilian Excel reads the point of `-16.4673` as a thousands separator.
const MISSING_DECIMAL_SEPARATOR: &str =
    "A coordenada perdeu a vírgula decimal. Escreva-a como -16,4673.";

/// Sign, degrees, optional minutes and seconds, and hemisphere.
static ANGLE_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    let sixtieths = r"([0-5]?[0-9](?:\.[0-9]+)?)";
    compile_pattern(&format!(
        r#"(?ix) ^(-)? \s? ([0-9]{{1,3}}(?:\.[0-9]+)?)
           (?: \s?[°º:]\s? (?: {sixtieths} (?: ['′’:]\s? (?: {sixtieths} (?:["″”]|'')? )? )? )? )?
           \s? (?: [NEL] | ([SWO]) )? $"#
    ))
});

/// Parses `-16,4673`, `-16.4673`, `16,4673° S` or `16°28'02.3"S` to signed degrees.
pub fn parse_coordinate(cell: &str) -> CellResult<f64> {
    let text = cell.replace(',', ".");
    match text.parse().ok().or_else(|| parse_angle(&sanitise_text(&text))) {
        Some(degrees) if degrees.abs() <= 180.0 => Ok(degrees),
        Some(degrees) if degrees.is_finite() => Err(MISSING_DECIMAL_SEPARATOR),
        None if text.replace('.', "").parse::<i64>().is_ok() => Err(MISSING_DECIMAL_SEPARATOR),
        _ => Err(INVALID_COORDINATE),
    }
}

fn parse_angle(text: &str) -> Option<f64> {
    let captures = ANGLE_PATTERN.captures(text)?;
    let parse_group =
        |index| captures.get(index).map_or(Some(0.0), |group| group.as_str().parse().ok());
    let degrees: f64 = parse_group(2)? + parse_group(3)? / 60.0 + parse_group(4)? / 3600.0;
    let is_negative = captures.get(1).or(captures.get(5)).is_some();
    Some(if is_negative { -degrees } else { degrees })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn notations_give_same_degrees() {
        for cell in [
            "-16.5125",
            "-16,5125",
            "−16,5125",
            "-1.65125E+01",
            "16,5125° S",
            "16°30'45\"S",
            "16º 30’ 45” O",
            "-16:30:45,000",
            "16°30.75'S",
        ] {
            let degrees = parse_coordinate(cell).expect(cell);
            assert!((degrees + 16.5125).abs() < 1e-9, "{cell} gave {degrees}");
        }
    }

    #[test]
    fn sign_applies_below_one_degree() {
        assert_eq!(parse_coordinate("-00:30:00"), Ok(-0.5));
    }

    #[test]
    fn lost_decimal_separator_is_named() {
        for cell in ["-1.557.462", "-1557462"] {
            assert_eq!(parse_coordinate(cell), Err(MISSING_DECIMAL_SEPARATOR));
        }
    }

    #[test]
    fn non_numbers_are_refused() {
        for cell in ["NaN", "inf", "cerca de -16", "16°75'S", "-16.4, -54.6"] {
            assert_eq!(parse_coordinate(cell), Err(INVALID_COORDINATE), "{cell}");
        }
    }
}
