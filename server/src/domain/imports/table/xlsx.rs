use std::io::Cursor;

use calamine::{Data, DataRef, Reader, SheetType, SheetVisible, Xlsx};
use csv::StringRecord;
use zip::ZipArchive;

use super::{
    HEADER_SEARCH_ROWS, MAX_COLUMNS, ROW_READ_LIMIT, Row, Table, TableError, is_blank,
    rank_candidate,
};
use crate::domain::imports::field::ImportKind;

const MAX_UNCOMPRESSED_BYTES: usize = 256 * 1024 * 1024;

type Workbook<'a> = Xlsx<Cursor<&'a [u8]>>;

/// Reads `sheet_name` or, without it, the visible sheet with the best header.
pub(super) fn read_workbook(
    bytes: &[u8],
    kind: ImportKind,
    sheet_name: Option<&str>,
) -> Result<Table, TableError> {
    let archive = ZipArchive::new(Cursor::new(bytes)).map_err(|_| TableError::UnsupportedFormat)?;
    if archive.decompressed_size().is_some_and(|size| size > MAX_UNCOMPRESSED_BYTES as u128) {
        return Err(TableError::WorkbookTooLarge);
    }
    let mut workbook = Workbook::new(Cursor::new(bytes))?;
    let sheet_names: Vec<_> = workbook
        .sheets_metadata()
        .iter()
        .filter(|sheet| sheet.typ == SheetType::WorkSheet && sheet.visible == SheetVisible::Visible)
        .map(|sheet| sheet.name.clone())
        .collect();

    let selected_name = match sheet_name {
        Some(sheet_name) => sheet_names.iter().find(|name| *name == sheet_name),
        None => sheet_names.iter().min_by_key(|name| {
            let rows = read_sheet(&mut workbook, name, HEADER_SEARCH_ROWS);
            rank_candidate(&rows.unwrap_or_default(), kind)
        }),
    };
    let sheet_name = selected_name.ok_or(TableError::UnknownSheet)?.clone();
    let rows = read_sheet(&mut workbook, &sheet_name, ROW_READ_LIMIT)?;
    Ok(Table { sheet_names, sheet_name: Some(sheet_name), rows })
}

/// Streams the cells, because a dense range also allocates every empty cell before the last one.
fn read_sheet(
    workbook: &mut Workbook,
    sheet_name: &str,
    row_limit: usize,
) -> Result<Vec<Row>, TableError> {
    let mut reader = workbook.worksheet_cells_reader(sheet_name)?;
    let (mut rows, mut byte_count) = (Vec::<Row>::new(), 0);
    while let Some(cell) = reader.next_cell()? {
        let text = format_value(cell.get_value());
        if is_blank(&text) {
            continue;
        }
        let (row_index, column_index) = cell.get_position();
        let (number, column_index) = (row_index as usize + 1, column_index as usize);
        if column_index >= MAX_COLUMNS {
            return Err(TableError::TooManyColumns);
        }
        // Any number of cells can refer to one long shared string.
        byte_count += text.len();
        if byte_count > MAX_UNCOMPRESSED_BYTES {
            return Err(TableError::WorkbookTooLarge);
        }

        let mut row = match rows.pop_if(|row| row.number == number) {
            Some(row) => row,
            None if rows.len() == row_limit => break,
            None => Row { number, cells: StringRecord::new(), has_unclosed_quote: false },
        };
        row.cells.extend((row.cells.len()..column_index).map(|_| ""));
        row.cells.push_field(&text);
        rows.push(row);
    }
    Ok(rows)
}

/// Writes a number as a Brazilian Excel shows it: 15 significant digits and a decimal comma.
fn format_value(value: &DataRef) -> String {
    match value {
        DataRef::Float(number) => {
            let rounded: f64 = format!("{number:.14e}").parse().unwrap_or(*number);
            rounded.to_string().replace('.', ",")
        }
        value => Data::from(value.clone()).to_string(),
    }
}
