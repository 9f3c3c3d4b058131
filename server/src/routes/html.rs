//! Pages that extend `templates/page.html`. They have no script and load nothing.

use anyhow::Context;
use askama::Template;
use axum::http::header::CONTENT_SECURITY_POLICY;
use axum::response::{Html, IntoResponse, Response};
use data_encoding::BASE64;

use crate::error::Result;

const DISPLAY_FONT: &[u8] = include_bytes!("../../assets/space-grotesk-bold.woff2");
const PAGE_POLICY: &str = "default-src 'none'; style-src 'unsafe-inline'; font-src data:; \
                           base-uri 'none'; form-action 'none'; frame-ancestors 'none'";

pub fn render_page(template: &impl Template) -> Result<Response> {
    let html = template.render().context("cannot render the page")?;
    Ok(([(CONTENT_SECURITY_POLICY, PAGE_POLICY)], Html(html)).into_response())
}

pub fn encode_display_font() -> String {
    BASE64.encode(DISPLAY_FONT)
}
