use std::collections::HashMap;

use serde::{Deserialize, Serialize};
use serde_json::json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::field::{ImportField, ImportKind};
use super::mapping::ImportMapping;
use super::record::{ImportValues, Record};
use super::rows::{ImportError, ParsedFile};
use super::table::Row;
use crate::domain::fuel::location::InvalidField;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ImportAction {
    Create,
    Update,
    Keep,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportRow {
    #[serde(skip)]
    pub id: Uuid,
    pub row_number: usize,
    pub action: ImportAction,
    /// The record after the import.
    pub values: ImportValues,
    /// The stored record that an update replaces.
    pub previous_values: Option<Box<ImportValues>>,
}

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportCounts {
    /// The data rows, without blank and excluded ones.
    pub row_count: usize,
    pub created_count: usize,
    pub updated_count: usize,
    pub unchanged_count: usize,
    /// The rows that repeat an earlier row.
    pub duplicate_count: usize,
}

pub struct ImportPlan {
    pub mapping: ImportMapping,
    pub rows: Vec<ImportRow>,
    pub counts: ImportCounts,
    pub missing_fields: Vec<ImportField>,
    pub errors: Vec<ImportError>,
}

enum RowFailure {
    MissingValue(ImportField),
    InvalidLocation(InvalidField),
    Conflict { first_row_number: usize },
}

impl ImportPlan {
    pub fn new(mut file: ParsedFile, stored_records: &[Record]) -> Self {
        let mut errors = std::mem::take(&mut file.errors);
        let (mut rows, mut duplicate_count, mut has_missing_column) = (Vec::new(), 0, false);
        for (row, result) in plan_rows(&file, stored_records) {
            match result {
                Ok(Some(planned_row)) => rows.push(planned_row),
                Ok(None) => duplicate_count += 1,
                Err(RowFailure::MissingValue(field)) if !has_source(&file, field) => {
                    has_missing_column = true;
                }
                Err(failure) => errors.push(describe_failure(&file, row, failure)),
            }
        }
        errors.sort_by_key(|error| error.row_number);
        let mut missing_fields = file.kind.list_fields();
        missing_fields.retain(|field| {
            has_missing_column && field.is_required() && !has_source(&file, *field)
        });

        let count_rows = |action| rows.iter().filter(|row| row.action == action).count();
        let counts = ImportCounts {
            row_count: file.row_count,
            created_count: count_rows(ImportAction::Create),
            updated_count: count_rows(ImportAction::Update),
            unchanged_count: count_rows(ImportAction::Keep),
            duplicate_count,
        };
        Self { mapping: file.mapping, rows, counts, missing_fields, errors }
    }

    pub fn is_valid(&self) -> bool {
        self.errors.is_empty() && self.missing_fields.is_empty()
    }
}

/// Yields each row with its change, or with `None` if it repeats an earlier row.
fn plan_rows<'a>(
    file: &'a ParsedFile,
    stored_records: &'a [Record],
) -> impl Iterator<Item = (&'a Row, Result<Option<ImportRow>, RowFailure>)> {
    let stored_by_key: HashMap<_, _> = stored_records
        .iter()
        .filter_map(|record| Some((record.get_key(file.kind, record).ok()?, record)))
        .collect();
    let mut first_rows = HashMap::new();
    let mut plan_unique_row = move |row: &'a Row, record: &'a Record| {
        let key = record.get_key(file.kind, &file.defaults).map_err(RowFailure::MissingValue)?;
        let stored = stored_by_key.get(&key).copied();
        let (first_row_number, first_record) =
            *first_rows.entry(key).or_insert((row.number, record));
        if first_row_number == row.number {
            plan_row(file, row, record, stored).map(Some)
        } else if first_record == record || file.kind == ImportKind::Atms {
            // Terminals with one name and one position are a single entry for the driver.
            Ok(None)
        } else {
            Err(RowFailure::Conflict { first_row_number })
        }
    };
    file.valid_rows.iter().map(move |(row, record)| (row, plan_unique_row(row, record)))
}

fn plan_row(
    file: &ParsedFile,
    row: &Row,
    record: &Record,
    stored: Option<&Record>,
) -> Result<ImportRow, RowFailure> {
    let record = stored.filter(|_| file.options.should_skip_existing).unwrap_or(record);
    let mut values =
        record.merge_values(stored.unwrap_or(&file.defaults)).map_err(RowFailure::MissingValue)?;
    values.location = values.location.normalise().map_err(RowFailure::InvalidLocation)?;

    let (action, previous_values) = match stored.and_then(|stored| stored.merge_values(stored).ok())
    {
        None => (ImportAction::Create, None),
        Some(stored_values) if stored_values == values => (ImportAction::Keep, None),
        Some(stored_values) => (ImportAction::Update, Some(Box::new(stored_values))),
    };
    let id = stored.and_then(|stored| stored.id).unwrap_or_else(Uuid::now_v7);
    Ok(ImportRow { id, row_number: row.number, action, values, previous_values })
}

fn has_source(file: &ParsedFile, field: ImportField) -> bool {
    file.mapping.get_column_index(field).is_some() || file.options.defaults.contains_key(&field)
}

fn describe_failure(file: &ParsedFile, row: &Row, failure: RowFailure) -> ImportError {
    match failure {
        RowFailure::MissingValue(field) => {
            file.build_error(row, Some(field), "Preencha esta célula.")
        }
        RowFailure::InvalidLocation(InvalidField { field, message }) => {
            file.build_error(row, serde_json::from_value(json!(field)).ok(), message)
        }
        RowFailure::Conflict { first_row_number } => {
            let message =
                format!("Este CNPJ já está na linha {first_row_number}, com outros dados.");
            file.build_error(row, Some(ImportField::Cnpj), message)
        }
    }
}
