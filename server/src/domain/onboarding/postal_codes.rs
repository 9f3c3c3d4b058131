//! The operator's table of CEPs.

use anyhow::{Context, ensure};
use csv::{ReaderBuilder, StringRecord};
use serde::Serialize;

use crate::domain::formats::cep::parse_cep_digits;
use crate::domain::formats::text::{clean_single_line, normalise_search_text};
use crate::domain::imports::table::decode_text;

const DELIMITERS: [u8; 3] = *b",;\t";
/// A title may precede the header.
const HEADER_SEARCH_ROWS: usize = 10;

#[derive(Debug, PartialEq, Eq, Serialize)]
pub struct PostalCodeRange {
    pub first_cep: u32,
    pub last_cep: u32,
    pub city: String,
    pub district: Option<String>,
    pub street: Option<String>,
}

pub fn parse_postal_codes(csv_bytes: &[u8]) -> anyhow::Result<Vec<PostalCodeRange>> {
    let text = decode_text(csv_bytes);
    for delimiter in DELIMITERS {
        let reader = ReaderBuilder::new()
            .delimiter(delimiter)
            .has_headers(false)
            .flexible(true)
            .from_reader(text.as_bytes());
        let mut rows = reader.into_records();
        let mut leading_rows = rows.by_ref().take(HEADER_SEARCH_ROWS).flatten();
        if let Some(columns) = leading_rows.find_map(|row| PostalCodeColumns::from_header(&row)) {
            return columns.parse_rows(rows);
        }
    }
    anyhow::bail!("no header row names the columns cep and city")
}

/// The index of each column.
struct PostalCodeColumns {
    first_cep: usize,
    last_cep: Option<usize>,
    city: usize,
    district: Option<usize>,
    street: Option<usize>,
}

impl PostalCodeColumns {
    /// Returns `None` unless `cells` name a CEP column and a city column.
    fn from_header(cells: &StringRecord) -> Option<Self> {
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

    fn parse_rows(
        &self,
        rows: impl Iterator<Item = csv::Result<StringRecord>>,
    ) -> anyhow::Result<Vec<PostalCodeRange>> {
        let mut ranges = Vec::new();
        for row in rows {
            let row = row?;
            if !row.as_slice().trim().is_empty() {
                let line_number = row.position().map_or(0, csv::Position::line);
                ranges.push(self.parse_row(&row).with_context(|| format!("row {line_number}"))?);
            }
        }
        Ok(ranges)
    }

    fn parse_row(&self, cells: &StringRecord) -> anyhow::Result<PostalCodeRange> {
        let get_cell =
            |index: usize| cells.get(index).map(clean_single_line).filter(|cell| !cell.is_empty());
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

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn reads_file_saved_by_brazilian_excel() {
        let clean_file = "cep,city,district\n01310-100,São Paulo,Consolação\n";
        let excel_text = "Base de CEPs;;\r\n;;\r\nCEP;Município;Bairro\r\n1310100;São Paulo ;Consolação\r\n;;\r\n";
        let (excel_file, ..) = encoding_rs::WINDOWS_1252.encode(excel_text);

        assert_eq!(
            parse_postal_codes(&excel_file).unwrap(),
            parse_postal_codes(clean_file.as_bytes()).unwrap()
        );
    }

    #[test]
    fn refuses_file_without_header() {
        let error = parse_postal_codes(b"80010000,Curitiba\n").unwrap_err();

        assert_eq!(error.to_string(), "no header row names the columns cep and city");
    }
}
