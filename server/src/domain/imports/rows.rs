use serde::Serialize;
use utoipa::ToSchema;

use super::field::{ImportField, ImportKind};
use super::mapping::{ImportMapping, ImportOptions, format_excerpt};
use super::record::Record;
use super::table::{MAX_DATA_ROWS, Row, TableError, is_blank, read_table};

const UNCLOSED_QUOTE: &str = "A linha abre aspas (\") e não as fecha.";
const EXTRA_CELLS: &str =
    "A linha tem mais colunas que o cabeçalho. Ponha entre aspas o valor que contém o separador.";
const DEFAULT_NOT_ACCEPTED: &str = "Este campo não aceita um valor padrão.";

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportError {
    /// Null for an error in a default.
    pub row_number: Option<usize>,
    /// Null for an error in the row as a whole.
    pub field: Option<ImportField>,
    pub value: String,
    pub message: String,
}

/// A file whose cells are parsed, before it is compared with the stored records.
pub struct ParsedFile {
    pub(super) kind: ImportKind,
    pub(super) mapping: ImportMapping,
    pub(super) options: ImportOptions,
    pub(super) defaults: Record,
    pub(super) valid_rows: Vec<(Row, Record)>,
    pub(super) row_count: usize,
    pub(super) errors: Vec<ImportError>,
}

impl ParsedFile {
    pub fn parse(
        bytes: &[u8],
        kind: ImportKind,
        options: ImportOptions,
    ) -> Result<Self, TableError> {
        let mut table = read_table(bytes, kind, options.sheet_name.as_deref())?;
        let mapping = ImportMapping::new(&table, kind, &options);
        let data_index = table.rows.partition_point(|row| row.number <= mapping.header_row_number);
        let mut rows = table.rows.split_off(data_index);
        let header = table.rows.pop_if(|row| row.number == mapping.header_row_number);
        // Files that were joined or printed by page repeat the header.
        rows.retain(|row| {
            header.as_ref().is_none_or(|header| header.cells != row.cells)
                && !options.excluded_row_numbers.contains(&row.number)
        });
        match rows.len() {
            0 => return Err(TableError::NoDataRows),
            1..=MAX_DATA_ROWS => {}
            _ => return Err(TableError::TooManyRows),
        }

        // An unquoted delimiter shifts the cells of a CSV row, which then is wider than the header.
        let max_width = header.filter(|_| table.sheet_name.is_none()).map(|row| row.cells.len());
        let mut file = Self {
            kind,
            mapping,
            options,
            defaults: Record::default(),
            valid_rows: Vec::with_capacity(rows.len()),
            row_count: rows.len(),
            errors: Vec::new(),
        };
        file.parse_defaults();
        for row in rows {
            file.parse_row(row, max_width);
        }
        Ok(file)
    }

    /// Returns the CNPJs of the stations, or the names of the ATMs, that the file may match.
    pub fn list_lookup_values(&self) -> Vec<String> {
        let values = self.valid_rows.iter().filter_map(|(_, record)| match self.kind {
            ImportKind::Stations => record.cnpj.as_ref(),
            ImportKind::Atms => record.name.as_ref().or(self.defaults.name.as_ref()),
        });
        values.cloned().collect()
    }

    pub(super) fn build_error(
        &self,
        row: &Row,
        field: Option<ImportField>,
        message: impl Into<String>,
    ) -> ImportError {
        let value = format_excerpt(field.map_or("", |field| self.get_cell(row, field)));
        ImportError { row_number: Some(row.number), field, value, message: message.into() }
    }

    fn get_cell<'a>(&self, row: &'a Row, field: ImportField) -> &'a str {
        self.mapping.get_column_index(field).and_then(|index| row.cells.get(index)).unwrap_or("")
    }

    fn parse_defaults(&mut self) {
        if self.kind == ImportKind::Stations {
            self.defaults.cashback_cents_per_litre = Some(0);
        }
        self.options.defaults.retain(|_, text| !is_blank(text));
        for field in self.kind.list_fields() {
            let Some(text) = self.options.defaults.get(&field) else { continue };
            let result = if field.accepts_default() {
                self.defaults.set_field(field, text, true)
            } else {
                Err(DEFAULT_NOT_ACCEPTED)
            };
            if let Err(message) = result {
                let (value, message) = (format_excerpt(text), message.to_owned());
                self.errors.push(ImportError {
                    row_number: None,
                    field: Some(field),
                    value,
                    message,
                });
            }
        }
    }

    fn parse_row(&mut self, row: Row, max_width: Option<usize>) {
        let is_too_wide =
            max_width.is_some_and(|width| !row.cells.iter().skip(width).all(is_blank));
        if row.has_unclosed_quote || is_too_wide {
            let message = if row.has_unclosed_quote { UNCLOSED_QUOTE } else { EXTRA_CELLS };
            self.errors.push(self.build_error(&row, None, message));
            return;
        }
        let has_decimal_comma = self.get_cell(&row, ImportField::Lat).contains(',');
        let (mut record, previous_error_count) = (Record::default(), self.errors.len());
        for field in self.mapping.fields.iter().map(|mapping| mapping.field) {
            let cell = self.get_cell(&row, field);
            if !cell.is_empty()
                && let Err(message) = record.set_field(field, cell, has_decimal_comma)
            {
                self.errors.push(self.build_error(&row, Some(field), message));
            }
        }
        if self.errors.len() == previous_error_count {
            self.valid_rows.push((row, record));
        }
    }
}
