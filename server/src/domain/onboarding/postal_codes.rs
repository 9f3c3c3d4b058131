//! The operator's table of CEPs.

use anyhow::{Context, ensure};
use serde::Serialize;

use crate::domain::formats::cep::parse_cep_digits;
use crate::domain::formats::text::{clean_single_line, normalise_search_text};

#[derive(Debug, PartialEq, Eq, Serialize)]
pub struct PostalCodeRange {
    pub first_cep: u32,
    pub last_cep: u32,
    pub city: String,
    pub district: Option<String>,
    pub street: Option<String>,
}

/// The index of each column.
pub struct PostalCodeColumns {
    first_cep: usize,
    last_cep: Option<usize>,
    city: usize,
    district: Option<usize>,
    street: Option<usize>,
}

impl PostalCodeColumns {
    /// Returns `None` unless `cells` name a CEP column and a city column.
    pub fn from_header(cells: &[String]) -> Option<Self> {
        let find_column = |names: &[&str]| {
            cells.iter().position(|cell| names.contains(&normalise_search_text(cell).as_str()))
        };
        Some(Self {
            first_cep: find_column(&["cep", "firstcep", "cepinicial"])?,
            last_cep: find_column(&["lastcep", "cepfinal"]),
            city: find_column(&["city", "cidade", "localidade", "municipio"])?,
            district: find_column(&["district", "bairro"]),
            street: find_column(&["street", "logradouro", "rua"]),
        })
    }

    pub fn parse_row(&self, cells: &[String]) -> anyhow::Result<PostalCodeRange> {
        let get_cell = |index: usize| {
            cells.get(index).map(|cell| clean_single_line(cell)).filter(|cell| !cell.is_empty())
        };
        let first_cep = parse_cep(&get_cell(self.first_cep).context("cep is empty")?)?;
        let last_cep =
            self.last_cep.and_then(get_cell).map_or(Ok(first_cep), |cell| parse_cep(&cell))?;
        ensure!(first_cep <= last_cep, "first_cep {first_cep:08} exceeds last_cep {last_cep:08}");
        Ok(PostalCodeRange {
            first_cep,
            last_cep,
            city: get_cell(self.city).context("city is empty")?,
            district: self.district.and_then(get_cell),
            street: self.street.and_then(get_cell),
        })
    }
}

/// Restores the leading zero that a spreadsheet drops from São Paulo's CEPs.
fn parse_cep(cell: &str) -> anyhow::Result<u32> {
    let digits = parse_cep_digits(cell).or_else(|_| parse_cep_digits(&format!("0{cell}")));
    Ok(digits.with_context(|| format!("invalid value {cell:?}"))?.parse()?)
}
