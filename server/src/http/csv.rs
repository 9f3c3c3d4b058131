//! CSV downloads in the dialect of a Brazilian Excel: UTF-8 with a byte order mark, semicolons and
//! decimal commas.

use std::sync::LazyLock;

use axum::http::header::{CONTENT_DISPOSITION, CONTENT_TYPE};
use axum::response::{IntoResponse, Response};
use csv::{Terminator, Writer, WriterBuilder};
use jiff::Timestamp;
use jiff::civil::Date;
use regex::Regex;

use crate::domain::cents::Cents;
use crate::domain::formats::text::compile_pattern;
use crate::domain::time::to_brasilia_time;

const BYTE_ORDER_MARK: &str = "\u{feff}";

/// The start of a formula. A spreadsheet in another locale also starts a cell after a comma, a tab
/// or a line break.
static FORMULA_START: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r#"(^|[,\t\r\n])([\s"]*[=+\-@＝＋－＠])"#));
/// Text that a spreadsheet converts to a number or a date, losing zeros or digits.
static NUMERIC_TEXT: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"^\s*[0-9]+(?:[.,/:eE-][0-9]+){0,2}%?\s*$"));

#[derive(Clone, Copy)]
pub enum CsvCell<'a> {
    /// Gets an apostrophe where a spreadsheet would otherwise evaluate or convert it.
    Text(&'a str),
    Money(Cents),
    /// A quantity with three decimals, such as litres from millilitres.
    Thousandths(i64),
    Integer(i64),
    Date(Date),
    /// Written in Brasília time.
    Instant(Timestamp),
}

impl CsvCell<'_> {
    fn format_field(self) -> String {
        match self {
            Self::Text(text) if NUMERIC_TEXT.is_match(text) => format!("'{text}"),
            Self::Text(text) => FORMULA_START.replace_all(text, "${1}'${2}").into_owned(),
            Self::Money(amount) => amount.format_decimal(','),
            Self::Thousandths(value) => {
                let (sign, magnitude) = (if value < 0 { "-" } else { "" }, value.unsigned_abs());
                format!("{sign}{},{:03}", magnitude / 1000, magnitude % 1000)
            }
            Self::Integer(value) => value.to_string(),
            Self::Date(date) => date.strftime("%d/%m/%Y").to_string(),
            Self::Instant(instant) => {
                to_brasilia_time(instant).strftime("%d/%m/%Y %H:%M:%S").to_string()
            }
        }
    }
}

pub struct CsvFile {
    file_name: String,
    writer: Writer<Vec<u8>>,
}

impl CsvFile {
    pub fn new<'a>(file_name: impl AsRef<str>, headers: impl IntoIterator<Item = &'a str>) -> Self {
        let is_reserved =
            |character: char| !character.is_ascii_alphanumeric() && !"._".contains(character);
        let writer = WriterBuilder::new()
            .delimiter(b';')
            .terminator(Terminator::CRLF)
            .flexible(true)
            .from_writer(BYTE_ORDER_MARK.as_bytes().to_vec());
        let mut file = Self { file_name: file_name.as_ref().replace(is_reserved, "-"), writer };
        file.add_row(headers.into_iter().map(CsvCell::Text));
        file
    }

    pub fn add_row<'a>(&mut self, cells: impl IntoIterator<Item = CsvCell<'a>>) {
        self.writer
            .write_record(cells.into_iter().map(CsvCell::format_field))
            .expect("a flexible writer to memory cannot fail");
    }

    fn into_bytes(self) -> Vec<u8> {
        self.writer.into_inner().expect("a flush to memory cannot fail")
    }
}

impl IntoResponse for CsvFile {
    fn into_response(self) -> Response {
        let headers = [
            (CONTENT_TYPE, "text/csv; charset=utf-8".to_owned()),
            (CONTENT_DISPOSITION, format!("attachment; filename=\"{}\"", self.file_name)),
        ];
        (headers, self.into_bytes()).into_response()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn file_has_byte_order_mark_semicolons_and_decimal_commas() {
        let mut file = CsvFile::new("a.csv", ["Posto", "Litros", "Valor"]);

        file.add_row([
            CsvCell::Text("Zé; \"Filho\""),
            CsvCell::Thousandths(120_050),
            CsvCell::Money(Cents(-75_000)),
        ]);

        assert_eq!(
            String::from_utf8(file.into_bytes()).unwrap(),
            "\u{feff}Posto;Litros;Valor\r\n\"Zé; \"\"Filho\"\"\";120,050;-750,00\r\n"
        );
    }

    #[test]
    fn formula_stays_text() {
        for text in ["=1+1", "+55 66", "-2+3", "@SUM(A1)", " =1+1", "\t=1+1"] {
            assert_eq!(CsvCell::Text(text).format_field(), format!("'{text}"));
        }
    }

    #[test]
    fn formula_after_comma_stays_text() {
        assert_eq!(CsvCell::Text("frete,=1+1").format_field(), "frete,'=1+1");
    }

    #[test]
    fn numeric_text_stays_text() {
        for text in ["00123", "1/2", "12E3", "23793381286000782713695000063305975520000370000"] {
            assert_eq!(CsvCell::Text(text).format_field(), format!("'{text}"));
        }
    }

    #[test]
    fn ordinary_text_is_unchanged() {
        for text in ["Posto 3 Irmãos - BR-163, km 12", "12.345.678/0001-95", ""] {
            assert_eq!(CsvCell::Text(text).format_field(), text);
        }
    }

    #[test]
    fn instant_is_in_brasilia_time() {
        let instant = "2027-01-09T01:02:03Z".parse().unwrap();

        assert_eq!(CsvCell::Instant(instant).format_field(), "08/01/2027 22:02:03");
    }

    #[test]
    fn file_name_cannot_end_header_value() {
        let response = CsvFile::new("a\"\r\nb.csv", ["Nome"]).into_response();

        assert_eq!(response.headers()[CONTENT_DISPOSITION], "attachment; filename=\"a---b.csv\"");
    }
}
