use anyhow::Context;
use askama::Template;
use axum::extract::State;
use axum::response::{IntoResponse, Response};
use jiff::civil::Date;
use utoipa_axum::routes;

use super::ofx::render_ofx;
use crate::domain::cents::Cents;
use crate::error::Result;
use crate::http::csv::{CsvCell, CsvFile};
use crate::http::driver_auth::Driver;
use crate::http::extract::Query;
use crate::routes::ApiRouter;
use crate::routes::html::render_page;
use crate::schemas::statement::export::{ExportFormat, ExportQuery, StatementExport};
use crate::services::statement::export::load_export;
use crate::state::AppState;

const CSV_COLUMNS: [&str; 7] =
    ["Data", "Tipo", "Nome", "Descrição", "Valor", "Saldo", "Identificador"];

#[derive(Template)]
#[template(path = "statement.html")]
struct PrintedStatement<'a> {
    statement: &'a StatementExport,
    support_phone: &'a str,
}

pub fn routes() -> ApiRouter {
    ApiRouter::default().routes(routes!(export_statement))
}

/// Export the statement of a period
#[utoipa::path(
    get,
    path = "/statement/export",
    tag = "statement",
    params(ExportQuery),
    responses((
        status = OK,
        content((String = "text/csv"), (String = "application/x-ofx"), (String = "text/html"))
    ))
)]
async fn export_statement(
    State(state): State<AppState>,
    driver: Driver,
    Query(query): Query<ExportQuery>,
) -> Result<Response> {
    let statement = load_export(&state, driver.account_id, &query).await?;
    let render_file = move || match query.format {
        ExportFormat::Csv => Ok(render_csv(&statement)),
        ExportFormat::Ofx => render_ofx(&statement, state.config.institution_ispb.as_str()),
        ExportFormat::Html => render_page(&PrintedStatement {
            statement: &statement,
            support_phone: &state.config.support_phone,
        }),
    };
    tokio::task::spawn_blocking(render_file).await.context("the export renderer panicked")?
}

fn render_csv(statement: &StatementExport) -> Response {
    let StatementExport { start_date, end_date, opening_balance, .. } = *statement;
    let mut file = CsvFile::new(statement.build_file_name("csv"), CSV_COLUMNS);
    file.add_row(build_balance_row(start_date, "Saldo inicial", opening_balance));
    for entry in &statement.entries {
        file.add_row([
            CsvCell::Instant(entry.posted_at),
            CsvCell::Text(&entry.build_label()),
            CsvCell::Text(&entry.counterparty_name),
            CsvCell::Text(&entry.description),
            CsvCell::Money(entry.amount),
            CsvCell::Money(entry.balance_after),
            CsvCell::Text(&entry.transaction_id.to_string()),
        ]);
    }
    file.add_row(build_balance_row(end_date, "Saldo final", statement.get_closing_balance()));
    file.into_response()
}

/// Leaves `Valor` empty, so that the column's sum is the change in the balance.
fn build_balance_row(date: Date, label: &str, balance: Cents) -> [CsvCell<'_>; 7] {
    const EMPTY: CsvCell<'_> = CsvCell::Text("");
    [CsvCell::Date(date), CsvCell::Text(label), EMPTY, EMPTY, EMPTY, CsvCell::Money(balance), EMPTY]
}
