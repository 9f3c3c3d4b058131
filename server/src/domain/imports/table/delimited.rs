use chardetng::{EncodingDetector, Iso2022JpDetection, Utf8Detection};
use csv::{ReaderBuilder, StringRecord};

use super::{
    HEADER_SEARCH_ROWS, MAX_COLUMNS, ROW_READ_LIMIT, Row, TableError, is_blank, rank_candidate,
};
use crate::domain::formats::text::compile_pattern;
use crate::domain::imports::field::ImportKind;

const DELIMITERS: [u8; 4] = *b";,\t|";
/// The length of the text that decides the delimiter.
const SAMPLE_BYTES: usize = 32 * 1024;
/// Control characters that occur in binary files and not in text.
const BINARY_BYTES: std::ops::RangeInclusive<u8> = 1..=8;

pub(super) fn read_rows(bytes: &[u8], kind: ImportKind) -> Result<Vec<Row>, TableError> {
    let text = decode_text(bytes);
    let sample = &text[..text.floor_char_boundary(SAMPLE_BYTES)];
    if sample.bytes().any(|byte| BINARY_BYTES.contains(&byte)) {
        return Err(TableError::UnsupportedFormat);
    }
    let rank_delimiter = |delimiter: &u8| {
        let rows = split_rows(sample, *delimiter, HEADER_SEARCH_ROWS);
        // An error ranks first, so that it is reported instead of a one-column table.
        rows.ok().map(|rows| rank_candidate(&rows, kind))
    };
    let delimiter = DELIMITERS.into_iter().min_by_key(rank_delimiter).unwrap_or_default();
    split_rows(&text, delimiter, ROW_READ_LIMIT)
}

/// Returns the file's text with `\n` line endings.
pub fn decode_text(bytes: &[u8]) -> String {
    let mut detector = EncodingDetector::new(Iso2022JpDetection::Deny);
    detector.feed(bytes, true);
    let (text, ..) = detector.guess(Some(b"br"), Utf8Detection::Allow).decode(bytes);
    text.replace("\r\n", "\n").replace('\r', "\n")
}

fn split_rows(text: &str, delimiter: u8, row_limit: usize) -> Result<Vec<Row>, TableError> {
    // The reader recognises a quote only as the first character of a field.
    let padded_quote = compile_pattern(&format!(r#"(\x{delimiter:02X}) +("[^"])"#));
    let text = padded_quote.replace_all(text, "${1}${2}");
    let mut reader = ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(text.as_bytes());

    let (mut rows, mut record) = (Vec::new(), StringRecord::new());
    let (mut number, mut start_offset) = (0, 0);
    while rows.len() < row_limit
        && reader.read_record(&mut record).map_err(|_| TableError::UnsupportedFormat)?
    {
        let source = &text.as_bytes()[start_offset..reader.position().byte() as usize];
        start_offset += source.len();
        // The reader skips empty lines, and a spreadsheet numbers them.
        number += 1 + source.iter().take_while(|byte| **byte == b'\n').count();
        if record.iter().skip(MAX_COLUMNS).any(|cell| !is_blank(cell)) {
            return Err(TableError::TooManyColumns);
        }
        if !record.iter().all(is_blank) {
            record.truncate(MAX_COLUMNS);
            let mut cells = StringRecord::with_capacity(record.as_slice().len(), record.len());
            cells.extend(&record);
            rows.push(Row { number, cells, has_unclosed_quote: has_unclosed_quote(source) });
        }
    }
    Ok(rows)
}

fn has_unclosed_quote(source: &[u8]) -> bool {
    source.trim_ascii().contains(&b'\n')
        && source.iter().filter(|byte| **byte == b'"').count() % 2 == 1
}

#[cfg(test)]
mod tests {
    use super::*;

    fn read_cells(bytes: &[u8]) -> Vec<StringRecord> {
        read_rows(bytes, ImportKind::Atms).unwrap().into_iter().map(|row| row.cells).collect()
    }

    #[test]
    fn row_numbers_count_empty_lines_but_not_line_breaks_in_cells() {
        let text = "nome;uf\r\n\r\n\"a\r\nb\";MT\r\n;\r\nc;GO";

        let rows = read_rows(text.as_bytes(), ImportKind::Atms).unwrap();

        assert_eq!(rows.iter().map(|row| row.number).collect::<Vec<_>>(), [1, 3, 5]);
    }

    #[test]
    fn commas_in_title_do_not_decide_delimiter() {
        let rows = read_cells(b"Caixas de MT, MS, GO, SP\nlat;lng\n-16,4;-54,6");

        assert_eq!(rows[2], vec!["-16,4", "-54,6"]);
    }

    #[test]
    fn utf16_with_tabs_is_read() {
        let text = "\u{feff}nome\tuf\nSão João\tMT";
        let bytes: Vec<_> = text.encode_utf16().flat_map(u16::to_le_bytes).collect();

        assert_eq!(read_cells(&bytes)[1], vec!["São João", "MT"]);
    }

    #[test]
    fn windows_1252_with_one_accent_is_read() {
        for name in ["SÃO JOSE", "Jataí", "Açu", "Nº 1", "D’Oeste", "Poções", "IPÊ"] {
            let text = format!("nome;uf\n{name};MT");
            let (bytes, ..) = encoding_rs::WINDOWS_1252.encode(&text);

            assert_eq!(read_cells(&bytes)[1], vec![name, "MT"]);
        }
    }

    #[test]
    fn quote_after_space_opens_field() {
        assert_eq!(read_cells(b"uf, nome\nMT, \"Rua A, 1\"")[1], vec!["MT", "Rua A, 1"]);
    }

    #[test]
    fn row_of_201_columns_is_refused() {
        let result = read_rows("a,".repeat(201).as_bytes(), ImportKind::Atms);

        assert_eq!(result.err(), Some(TableError::TooManyColumns));
    }
}
