//! Numbers as staff type them in the console's forms.

use std::sync::LazyLock;

use regex::Regex;
use serde::Deserialize;
use serde_json::Value;
use utoipa::ToSchema;

use super::formats::amount::parse_amount;
use super::formats::error::FormatError;
use super::formats::text::{compile_pattern, sanitise_text};
use super::fuel::volume::Millilitres;
use super::imports::cells::{parse_coordinate, parse_highway_km};

const INVALID_VOLUME: &str = "Litros inválidos. Use o formato 412,380.";
const AMBIGUOUS_VOLUME: &str = "Escreva os litros com vírgula, como 1.200,000 ou 1,200.";

static VOLUME_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(r"(?i)^([0-9]{1,9}|[1-9]\.[0-9]{3})(?:[.,]([0-9]{1,3}))? ?(?:l|litros?)?$")
});
/// `1.200` is a plausible fill-up both as 1,200 litres and as 1.2 litres.
static AMBIGUOUS_VOLUME_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"^[1-9]\.[0-9]{3}[^,]*$"));

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum NumberFormat {
    /// Reais, parsed to centavos.
    Amount,
    /// Litres, parsed to millilitres.
    Volume,
    /// Parsed to signed degrees.
    Coordinate,
    HighwayKm,
}

#[derive(Deserialize, ToSchema)]
pub struct TypedNumber {
    pub format: NumberFormat,
    pub text: String,
}

impl TypedNumber {
    /// Returns the JSON number in the API's unit, or the Portuguese message for the field.
    pub fn parse_text(&self) -> Result<Value, &'static str> {
        let text = sanitise_text(&self.text);
        Ok(match self.format {
            NumberFormat::Amount => parse_amount(&text).map_err(|error| error.title())?.0.into(),
            NumberFormat::Volume => parse_volume(&text)?.0.into(),
            NumberFormat::Coordinate => parse_coordinate(&text)?.into(),
            NumberFormat::HighwayKm => parse_highway_km(&text, true)?.into(),
        })
    }
}

fn parse_volume(text: &str) -> Result<Millilitres, &'static str> {
    let captures = VOLUME_PATTERN.captures(text).ok_or(INVALID_VOLUME)?;
    if AMBIGUOUS_VOLUME_PATTERN.is_match(text) {
        return Err(AMBIGUOUS_VOLUME);
    }
    let litres = captures[1].replace('.', "");
    let decimal_digits = captures.get(2).map_or("", |group| group.as_str());
    format!("{litres}{decimal_digits:0<3}").parse().map(Millilitres).map_err(|_| INVALID_VOLUME)
}
