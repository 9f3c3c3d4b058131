use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::cells::{self, CellResult};
use super::field::{ImportField, ImportKind};
use crate::domain::fuel::location::Location;

const MICRODEGREES_PER_DEGREE: f64 = 1e6;

/// The values of a row, of the defaults, or of a stored station or ATM.
#[derive(Clone, Debug, Default, PartialEq)]
pub struct Record {
    /// Set only in a stored record.
    pub id: Option<Uuid>,
    pub cnpj: Option<String>,
    pub name: Option<String>,
    pub address: Option<String>,
    pub highway: Option<String>,
    pub highway_km: Option<i32>,
    pub city: Option<String>,
    pub uf: Option<String>,
    pub lat: Option<f64>,
    pub lng: Option<f64>,
    pub diesel_s10_cents: Option<i64>,
    pub diesel_s500_cents: Option<i64>,
    pub cashback_cents_per_litre: Option<i64>,
}

/// What makes two records the same station or ATM.
#[derive(PartialEq, Eq, Hash)]
pub(super) enum RecordKey<'a> {
    Station { cnpj: &'a str },
    Atm { name: &'a str, microdegrees: [i64; 2] },
}

/// A complete station or ATM. An ATM has no CNPJ and no pricing.
#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportValues {
    pub cnpj: Option<String>,
    #[serde(flatten)]
    pub location: Location,
    pub diesel_s10_cents: Option<i64>,
    pub diesel_s500_cents: Option<i64>,
    pub cashback_cents_per_litre: Option<i64>,
}

impl Record {
    /// Parses `cell` into `field`. A cell with no value changes nothing.
    pub(super) fn set_field(
        &mut self,
        field: ImportField,
        cell: &str,
        has_decimal_comma: bool,
    ) -> CellResult<()> {
        let Some(text) = cells::clean_cell(cell)? else {
            return Ok(());
        };
        match field {
            ImportField::Cnpj => self.cnpj = Some(cells::parse_cnpj(&text)?),
            ImportField::Name => self.name = Some(text),
            ImportField::Address => self.address = Some(text),
            ImportField::Highway => self.highway = Some(text),
            ImportField::HighwayKm => {
                self.highway_km = Some(cells::parse_highway_km(&text, has_decimal_comma)?);
            }
            ImportField::City => self.city = Some(text),
            ImportField::Uf => self.uf = Some(cells::parse_uf(&text)?),
            ImportField::Lat => self.lat = Some(cells::parse_coordinate(&text)?),
            ImportField::Lng => self.lng = Some(cells::parse_coordinate(&text)?),
            ImportField::DieselS10 => self.diesel_s10_cents = Some(cells::parse_price(&text)?),
            ImportField::DieselS500 => self.diesel_s500_cents = Some(cells::parse_price(&text)?),
            ImportField::Cashback => {
                self.cashback_cents_per_litre = Some(cells::parse_cashback_rate(&text)?);
            }
        }
        Ok(())
    }

    /// Returns the key, with `fallback` for absent values, or the first field that both lack.
    pub(super) fn get_key<'a>(
        &'a self,
        kind: ImportKind,
        fallback: &'a Self,
    ) -> Result<RecordKey<'a>, ImportField> {
        if kind == ImportKind::Stations {
            return Ok(RecordKey::Station { cnpj: self.cnpj.as_ref().ok_or(ImportField::Cnpj)? });
        }
        let name = self.name.as_ref().or(fallback.name.as_ref()).ok_or(ImportField::Name)?;
        let position = [self.lat.ok_or(ImportField::Lat)?, self.lng.ok_or(ImportField::Lng)?];
        let microdegrees =
            position.map(|degrees| (degrees * MICRODEGREES_PER_DEGREE).round() as i64);
        Ok(RecordKey::Atm { name, microdegrees })
    }

    /// Fills absent values from `fallback`, or returns the first required field that both lack.
    pub(super) fn merge_values(&self, fallback: &Self) -> Result<ImportValues, ImportField> {
        let (record, fallback) = (self.clone(), fallback.clone());
        Ok(ImportValues {
            cnpj: record.cnpj,
            location: Location {
                name: record.name.or(fallback.name).ok_or(ImportField::Name)?,
                address: record.address.or(fallback.address),
                highway: record.highway.or(fallback.highway),
                highway_km: record.highway_km.or(fallback.highway_km),
                city: record.city.or(fallback.city).ok_or(ImportField::City)?,
                uf: record.uf.or(fallback.uf).ok_or(ImportField::Uf)?,
                lat: record.lat.or(fallback.lat).ok_or(ImportField::Lat)?,
                lng: record.lng.or(fallback.lng).ok_or(ImportField::Lng)?,
            },
            diesel_s10_cents: record.diesel_s10_cents.or(fallback.diesel_s10_cents),
            diesel_s500_cents: record.diesel_s500_cents.or(fallback.diesel_s500_cents),
            cashback_cents_per_litre: record
                .cashback_cents_per_litre
                .or(fallback.cashback_cents_per_litre),
        })
    }
}
