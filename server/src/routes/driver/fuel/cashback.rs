use axum::extract::State;
use utoipa_axum::routes;

use crate::db;
use crate::domain::period::list_chart_months;
use crate::error::Result;
use crate::http::driver_auth::Driver;
use crate::http::extract::{Json, Query};
use crate::routes::ApiRouter;
use crate::schemas::fuel::cashback::{CashbackMonth, CashbackSummary};
use crate::schemas::pagination::PageQuery;
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default().routes(routes!(get_cashback))
}

/// Get cashback totals, the monthly chart and a page of fill-ups
#[utoipa::path(get, path = "/cashback", tag = "fuel", params(PageQuery),
    responses((status = OK, body = CashbackSummary)))]
async fn get_cashback(
    State(state): State<AppState>,
    driver: Driver,
    Query(query): Query<PageQuery>,
) -> Result<Json<CashbackSummary>> {
    let (account_id, cursor) = (driver.account_id, query.cursor.unwrap_or_default());
    let periods = list_chart_months(state.clock.now());
    let mut snapshot = db::connection::begin_snapshot(&state.pool).await?;
    let totals = db::fuel::cashback::get_totals(&mut snapshot, account_id).await?;
    let month_totals =
        db::fuel::economy::list_diesel_totals(&mut snapshot, account_id, &periods).await?;
    let page = db::fuel::cashback::list_cashback(&mut snapshot, account_id, cursor).await?;

    let months = periods.iter().zip(month_totals).map(|(period, totals)| CashbackMonth {
        month: period.format_month(),
        amount_cents: totals.cashback_cents,
    });
    Ok(Json(CashbackSummary {
        total_cents: totals.pending_cents + totals.credited_cents,
        pending_cents: totals.pending_cents,
        credited_cents: totals.credited_cents,
        months: months.collect(),
        items: page.items,
        next_cursor: page.next_cursor,
    }))
}
