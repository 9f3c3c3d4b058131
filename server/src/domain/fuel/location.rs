use std::ops::RangeInclusive;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::domain::formats::cep::Uf;
use crate::domain::formats::error::FormatError;
use crate::domain::formats::text::{clean_single_line, has_only_digits, normalise_search_text};

const MAX_TEXT_LENGTH: usize = 200;
const HIGHWAY_KM_RANGE: RangeInclusive<i32> = 0..=5000;
const BRAZIL_LAT_RANGE: RangeInclusive<f64> = -34.0..=6.0;
const BRAZIL_LNG_RANGE: RangeInclusive<f64> = -74.0..=-28.0;

/// Where a station or an ATM is.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Location {
    pub name: String,
    pub address: Option<String>,
    #[schema(example = "BR-163")]
    pub highway: Option<String>,
    pub highway_km: Option<i32>,
    pub city: String,
    pub uf: String,
    pub lat: f64,
    pub lng: f64,
}

/// A rejected field, by its JSON name, with the Portuguese message for the user.
#[derive(Debug, PartialEq, Eq)]
pub struct InvalidField {
    pub field: &'static str,
    pub message: &'static str,
}

impl Location {
    /// Cleans the typed fields and validates them.
    pub fn normalise(self) -> Result<Self, InvalidField> {
        let name = clean_text("name", Some(self.name))?
            .ok_or(InvalidField { field: "name", message: "Informe o nome." })?;
        let address = clean_text("address", self.address)?;
        let highway = clean_text("highway", self.highway)?.map(normalise_highway);
        if self.highway_km.is_some_and(|km| !HIGHWAY_KM_RANGE.contains(&km)) {
            return Err(InvalidField { field: "highwayKm", message: "O km vai de 0 a 5.000." });
        }
        let city = clean_text("city", Some(self.city))?
            .ok_or(InvalidField { field: "city", message: "Informe a cidade." })?;
        let uf = Uf::parse(&self.uf)
            .map_err(|error| InvalidField { field: "uf", message: error.title() })?;
        if !BRAZIL_LAT_RANGE.contains(&self.lat) {
            let message = "Latitude fora do Brasil. Ela vai de -34 a 6.";
            return Err(InvalidField { field: "lat", message });
        }
        if !BRAZIL_LNG_RANGE.contains(&self.lng) {
            let message = "Longitude fora do Brasil. Ela vai de -74 a -28.";
            return Err(InvalidField { field: "lng", message });
        }
        Ok(Self {
            name,
            address,
            highway,
            highway_km: self.highway_km,
            city,
            uf: uf.as_str().to_owned(),
            lat: round_coordinate(self.lat),
            lng: round_coordinate(self.lng),
        })
    }

    /// Returns the text that `SearchPatterns` are matched against.
    pub fn build_search_text(&self) -> String {
        let mut parts = vec![self.city.clone(), self.uf.clone(), self.name.clone()];
        if let Some(highway) = &self.highway {
            // Drivers type BR-040 as "br40" too.
            parts.extend([highway.clone(), highway.replace("-0", "-")]);
        }
        parts.extend(self.highway_km.map(|km| format!("km{km}")));
        parts.dedup();
        parts.iter().map(|part| normalise_search_text(part)).collect::<Vec<_>>().join(" ")
    }
}

/// A driver's position, anywhere on Earth.
#[derive(Clone, Copy, Debug)]
pub struct Position {
    pub lat: f64,
    pub lng: f64,
}

impl Position {
    pub fn new(lat: f64, lng: f64) -> Option<Self> {
        (lat.abs() <= 90.0 && lng.abs() <= 180.0)
            .then(|| Self { lat: round_coordinate(lat), lng: round_coordinate(lng) })
    }
}

/// Rounds to about 10 cm. PostgreSQL raises an underflow error on products of subnormal values.
fn round_coordinate(degrees: f64) -> f64 {
    (degrees * 1e6).round() / 1e6
}

/// Writes the code of a federal or state highway as `BR-163`. Other text is unchanged.
fn normalise_highway(highway: String) -> String {
    let code = normalise_search_text(&highway).to_ascii_uppercase();
    let Some((prefix, number)) = code.split_at_checked(2) else { return highway };
    let is_code = number.len() == 3
        && has_only_digits(number)
        && (prefix == "BR" || Uf::parse(prefix).is_ok());
    if is_code { format!("{prefix}-{number}") } else { highway }
}

/// Returns `None` for blank text.
fn clean_text(field: &'static str, input: Option<String>) -> Result<Option<String>, InvalidField> {
    let text = clean_single_line(&input.unwrap_or_default());
    if text.chars().count() > MAX_TEXT_LENGTH {
        return Err(InvalidField { field, message: "Use no máximo 200 caracteres." });
    }
    Ok(Some(text).filter(|text| !text.is_empty()))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_location() -> Location {
        Location {
            name: "Posto São João".to_owned(),
            address: None,
            highway: Some("BR-040".to_owned()),
            highway_km: Some(94),
            city: "Cristalina".to_owned(),
            uf: "GO".to_owned(),
            lat: -16.76,
            lng: -47.61,
        }
    }

    #[test]
    fn search_text_has_highway_with_and_without_leading_zero() {
        let search_text = build_location().build_search_text();
        assert_eq!(search_text, "cristalina go postosaojoao br040 br40 km94");
    }

    #[test]
    fn blank_highway_becomes_none() {
        let location = Location { highway: Some(" ".to_owned()), ..build_location() };
        assert_eq!(location.normalise().unwrap().highway, None);
    }

    #[test]
    fn highway_code_gets_its_official_spelling() {
        for (typed, expected) in [("br 163", "BR-163"), ("BR040", "BR-040"), ("mt–130", "MT-130")]
        {
            let location = Location { highway: Some(typed.to_owned()), ..build_location() };

            assert_eq!(location.normalise().unwrap().highway.unwrap(), expected);
        }
    }

    #[test]
    fn other_highway_text_is_unchanged() {
        for text in ["Via Dutra", "BR-163/364", "km 118", "?"] {
            assert_eq!(normalise_highway(text.to_owned()), text);
        }
    }

    #[test]
    fn swapped_coordinates_are_rejected() {
        let location = Location { lat: -47.61, lng: -16.76, ..build_location() };
        assert_eq!(location.normalise().unwrap_err().field, "lat");
    }

    #[test]
    fn position_rejects_nan() {
        assert!(Position::new(f64::NAN, 0.0).is_none());
    }
}
