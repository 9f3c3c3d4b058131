use super::{MAX_COLUMNS, MAX_DATA_ROWS};
use crate::domain::formats::error::FormatError;

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum TableError {
    #[error("file is neither delimited text nor a readable XLSX workbook")]
    UnsupportedFormat,
    #[error("file has no data row below its header")]
    NoDataRows,
    #[error("sheetName is not a visible sheet of the workbook")]
    UnknownSheet,
    #[error("file has more than {MAX_DATA_ROWS} data rows")]
    TooManyRows,
    #[error("file has more than {MAX_COLUMNS} columns")]
    TooManyColumns,
    #[error("workbook exceeds the limit on its uncompressed size")]
    WorkbookTooLarge,
}

impl FormatError for TableError {
    fn code(&self) -> &'static str {
        match self {
            Self::UnsupportedFormat => "unsupported_file_format",
            Self::NoDataRows => "no_data_rows",
            Self::UnknownSheet => "unknown_sheet",
            Self::TooManyRows => "too_many_rows",
            Self::TooManyColumns => "too_many_columns",
            Self::WorkbookTooLarge => "workbook_too_large",
        }
    }

    fn title(&self) -> &'static str {
        match self {
            Self::UnsupportedFormat => {
                "Não conseguimos ler o arquivo. Salve a planilha como .xlsx ou .csv, sem senha."
            }
            Self::NoDataRows => "A planilha não tem nenhuma linha de dados.",
            Self::UnknownSheet => "A planilha não tem a aba escolhida.",
            Self::TooManyRows => "A planilha tem mais de 100.000 linhas. Divida-a em partes.",
            Self::TooManyColumns => "A planilha tem mais de 200 colunas. Apague as que não usa.",
            Self::WorkbookTooLarge => "A planilha é grande demais. Salve só esta aba como .csv.",
        }
    }
}

impl From<calamine::XlsxError> for TableError {
    fn from(_: calamine::XlsxError) -> Self {
        Self::UnsupportedFormat
    }
}
