use std::collections::{BTreeMap, BTreeSet};

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::field::{ImportField, ImportKind};
use super::table::{Table, find_header};
use crate::domain::formats::text::clean_single_line;

/// The length at which a header or a cell is cut when a response quotes it.
const MAX_EXCERPT_LENGTH: usize = 80;

/// The staff member's corrections to how the file is read.
#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", default, deny_unknown_fields)]
pub struct ImportOptions {
    pub sheet_name: Option<String>,
    /// 0 for a file that has no header.
    pub header_row_number: Option<usize>,
    /// The column index of a field, from 0, or null for none. Other fields are matched by name.
    pub columns: BTreeMap<ImportField, Option<usize>>,
    /// Text that stands for a missing column or a blank cell. It applies to new records only.
    pub defaults: BTreeMap<ImportField, String>,
    #[schema(value_type = Vec<usize>)]
    pub excluded_row_numbers: BTreeSet<usize>,
    /// Leaves stored records unchanged.
    pub should_skip_existing: bool,
}

/// How the file was read.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportMapping {
    /// Empty for a CSV file.
    pub sheet_names: Vec<String>,
    pub sheet_name: Option<String>,
    pub header_row_number: usize,
    pub columns: Vec<ImportColumn>,
    pub fields: Vec<ImportFieldMapping>,
}

#[derive(Serialize, ToSchema)]
pub struct ImportColumn {
    pub header: String,
    /// The cell of the first data row.
    pub example: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportFieldMapping {
    pub field: ImportField,
    pub column_index: Option<usize>,
    pub is_required: bool,
    pub accepts_default: bool,
}

impl ImportMapping {
    pub fn new(table: &Table, kind: ImportKind, options: &ImportOptions) -> Self {
        let header_row_number = options
            .header_row_number
            .or_else(|| find_header(&table.rows, kind).map(|row| row.number))
            .unwrap_or_default();
        let header = table.rows.iter().find(|row| row.number == header_row_number);
        let first_row = table.rows.iter().find(|row| row.number > header_row_number);

        let column_count = table.rows.iter().map(|row| row.cells.len()).max().unwrap_or_default();
        let columns = (0..column_count).map(|index| {
            let [header, example] = [header, first_row]
                .map(|row| format_excerpt(row.and_then(|row| row.cells.get(index)).unwrap_or("")));
            ImportColumn { header, example }
        });

        let matches = kind.match_columns(header.into_iter().flat_map(|row| &row.cells));
        let fields = kind.list_fields().into_iter().map(|field| {
            let index =
                options.columns.get(&field).copied().unwrap_or(matches.get(&field).copied());
            ImportFieldMapping {
                field,
                column_index: index.filter(|index| *index < column_count),
                is_required: field.is_required(),
                accepts_default: field.accepts_default(),
            }
        });
        Self {
            sheet_names: table.sheet_names.clone(),
            sheet_name: table.sheet_name.clone(),
            header_row_number,
            columns: columns.collect(),
            fields: fields.collect(),
        }
    }

    pub(super) fn get_column_index(&self, field: ImportField) -> Option<usize> {
        self.fields.iter().find(|mapping| mapping.field == field)?.column_index
    }
}

pub(super) fn format_excerpt(cell: &str) -> String {
    clean_single_line(&format!("{cell:.MAX_EXCERPT_LENGTH$}"))
}
