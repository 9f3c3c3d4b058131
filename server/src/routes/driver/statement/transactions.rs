use axum::extract::State;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::db::connection::begin_snapshot;
use crate::db::transactions::find_transaction;
use crate::error::{OrNotFound, Result};
use crate::http::driver_auth::Driver;
use crate::http::extract::{Json, Path, Query};
use crate::routes::ApiRouter;
use crate::schemas::statement::page::{StatementPage, StatementQuery};
use crate::schemas::statement::receipt::{Receipt, RecentReceipts};
use crate::services::statement::page::load_statement_page;
use crate::services::statement::receipts::{load_receipt, load_receipts};
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(list_transactions))
        .routes(routes!(get_receipt))
        .routes(routes!(list_recent_receipts))
}

/// List the statement, newest first
#[utoipa::path(
    get,
    path = "/transactions",
    tag = "statement",
    params(StatementQuery),
    responses((status = OK, body = StatementPage))
)]
async fn list_transactions(
    State(state): State<AppState>,
    driver: Driver,
    Query(query): Query<StatementQuery>,
) -> Result<Json<StatementPage>> {
    let mut snapshot = begin_snapshot(&state.pool).await?;
    Ok(Json(load_statement_page(&mut snapshot, driver.account_id, query).await?))
}

/// Get a transaction with its receipt details
#[utoipa::path(
    get,
    path = "/transactions/{id}",
    tag = "statement",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Receipt))
)]
async fn get_receipt(
    State(state): State<AppState>,
    driver: Driver,
    Path(id): Path<Uuid>,
) -> Result<Json<Receipt>> {
    let mut snapshot = begin_snapshot(&state.pool).await?;
    let transaction = find_transaction(&mut snapshot, driver.account_id, id)
        .await?
        .or_not_found("transaction")?;
    Ok(Json(load_receipt(&state, &mut snapshot, transaction).await?))
}

/// Get the first statement page as whole receipts, to store for reading without signal
#[utoipa::path(
    get,
    path = "/receipts/recent",
    tag = "statement",
    responses((status = OK, body = RecentReceipts))
)]
async fn list_recent_receipts(
    State(state): State<AppState>,
    Driver { account_id, .. }: Driver,
) -> Result<Json<RecentReceipts>> {
    let mut snapshot = begin_snapshot(&state.pool).await?;
    let page = load_statement_page(&mut snapshot, account_id, StatementQuery::default()).await?;
    let items = load_receipts(&state, &mut snapshot, account_id, page.items).await?;
    Ok(Json(RecentReceipts { items, days: page.days, has_older_items: page.next_cursor.is_some() }))
}
