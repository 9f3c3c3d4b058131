//! OFX 1.0.2 in Windows-1252, with every element closed so that XML parsers read it too.

use anyhow::Context;
use askama::Template;
use axum::http::header::{CONTENT_DISPOSITION, CONTENT_TYPE};
use axum::response::{IntoResponse, Response};
use encoding_rs::WINDOWS_1252;
use jiff::Zoned;

use crate::domain::formats::text::clean_single_line;
use crate::error::Result;
use crate::schemas::statement::export::{StatementEntry, StatementExport};

const MAX_NAME_LENGTH: usize = 32;
const MAX_MEMO_LENGTH: usize = 255;
const SECONDS_PER_HOUR: i32 = 3600;

/// askama escapes with numeric references, and OFX defines only `&lt;`, `&gt;` and `&amp;`.
#[derive(Template)]
#[template(path = "statement.ofx", escape = "none")]
struct OfxStatement<'a> {
    statement: &'a StatementExport,
    bank_id: &'a str,
}

pub fn render_ofx(statement: &StatementExport, bank_id: &str) -> Result<Response> {
    let text = OfxStatement { statement, bank_id }.render().context("cannot render the OFX")?;
    let headers = [
        (CONTENT_TYPE, "application/x-ofx; charset=windows-1252".to_owned()),
        (
            CONTENT_DISPOSITION,
            format!("attachment; filename=\"{}\"", statement.build_file_name("ofx")),
        ),
    ];
    let (bytes, ..) = WINDOWS_1252.encode(&text);
    Ok((headers, bytes.into_owned()).into_response())
}

fn format_time(time: &Zoned) -> String {
    format!("{}[{}:BRT]", time.strftime("%Y%m%d%H%M%S"), time.offset().seconds() / SECONDS_PER_HOUR)
}

/// OFX allows no empty element.
fn format_name(entry: &StatementEntry) -> String {
    let name = format_text(&entry.counterparty_name, MAX_NAME_LENGTH);
    if name.is_empty() { entry.transaction_type.get_label().to_owned() } else { name }
}

fn format_memo(entry: &StatementEntry) -> String {
    let label = entry.build_label();
    let mut parts = vec![label.as_str(), &entry.counterparty_name, &entry.description];
    parts.retain(|part| !part.is_empty());
    format_text(&parts.join(" - "), MAX_MEMO_LENGTH)
}

fn format_text(text: &str, max_length: usize) -> String {
    let line: String = clean_single_line(text).chars().take(max_length).collect();
    quick_xml::escape::partial_escape(line).into_owned()
}
