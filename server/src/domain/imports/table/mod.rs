//! Reads a CSV or XLSX file as rows of text.

mod delimited;
mod error;
mod xlsx;

use std::cmp::Reverse;

use csv::StringRecord;

pub use self::delimited::decode_text;
pub use self::error::TableError;
use super::field::ImportKind;

pub(super) const MAX_DATA_ROWS: usize = 100_000;
const MAX_COLUMNS: usize = 200;
/// The header is among this many first rows that are not blank.
const HEADER_SEARCH_ROWS: usize = 30;
/// Enough rows to show that a file exceeds `MAX_DATA_ROWS`.
const ROW_READ_LIMIT: usize = HEADER_SEARCH_ROWS + MAX_DATA_ROWS + 1;
const ZIP_SIGNATURE: &[u8] = b"PK\x03\x04";

#[derive(Default)]
pub struct Table {
    /// The visible sheets of a workbook, and the one that was read.
    pub sheet_names: Vec<String>,
    pub sheet_name: Option<String>,
    /// The rows that are not blank.
    pub rows: Vec<Row>,
}

pub struct Row {
    /// The number that a spreadsheet shows, from 1.
    pub number: usize,
    pub cells: StringRecord,
    /// A CSV row whose quote is not closed, so that it includes the following lines.
    pub has_unclosed_quote: bool,
}

pub fn read_table(
    bytes: &[u8],
    kind: ImportKind,
    sheet_name: Option<&str>,
) -> Result<Table, TableError> {
    let table = if bytes.starts_with(ZIP_SIGNATURE) {
        xlsx::read_workbook(bytes, kind, sheet_name)?
    } else {
        Table { rows: delimited::read_rows(bytes, kind)?, ..Table::default() }
    };
    if table.rows.len() == ROW_READ_LIMIT {
        return Err(TableError::TooManyRows);
    }
    Ok(table)
}

/// Returns the row that names the most fields or, if none names two, the first of the widest.
pub(super) fn find_header(rows: &[Row], kind: ImportKind) -> Option<&Row> {
    rows.iter().take(HEADER_SEARCH_ROWS).min_by_key(|row| Reverse(score_header(row, kind)))
}

/// Returns a key that is lowest for the delimiter or the sheet that gives the best header.
fn rank_candidate(rows: &[Row], kind: ImportKind) -> Reverse<Option<(usize, usize)>> {
    Reverse(find_header(rows, kind).map(|row| score_header(row, kind)))
}

fn score_header(row: &Row, kind: ImportKind) -> (usize, usize) {
    // One match can be a title or a value, such as `Posto`.
    let match_count = kind.match_columns(&row.cells).len().saturating_sub(1);
    (match_count, row.cells.iter().filter(|cell| !is_blank(cell)).count())
}

pub(super) fn is_blank(cell: &str) -> bool {
    cell.chars().all(|character| character.is_whitespace() || character.is_control())
}
