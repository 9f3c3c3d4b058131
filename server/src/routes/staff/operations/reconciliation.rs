use axum::extract::State;
use utoipa_axum::routes;

use crate::db;
use crate::db::staff::reconciliation;
use crate::error::Result;
use crate::http::extract::{Json, Query};
use crate::http::staff_auth::Staff;
use crate::routes::ApiRouter;
use crate::schemas::pagination::Page;
use crate::schemas::staff::reconciliation::{DailyActivity, LedgerCheck, LedgerTotals};
use crate::schemas::staff::report_period::ReportPeriodQuery;
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(check_ledger))
        .routes(routes!(get_ledger_totals))
        .routes(routes!(list_daily_activity))
}

/// Check every balance against its postings and holds
#[utoipa::path(get, path = "/staff/reconciliation/ledger-check", tag = "staff",
    responses((status = OK, body = LedgerCheck)))]
async fn check_ledger(State(state): State<AppState>, _staff: Staff) -> Result<Json<LedgerCheck>> {
    let checked_at = state.clock.now();
    let violations = db::ledger_check::list_violations(&mut *state.pool.acquire().await?).await?;
    Ok(Json(LedgerCheck { is_consistent: violations.is_empty(), violations, checked_at }))
}

/// Get the totals of the system accounts and of the drivers' balances
#[utoipa::path(get, path = "/staff/reconciliation/totals", tag = "staff",
    responses((status = OK, body = LedgerTotals)))]
async fn get_ledger_totals(
    State(state): State<AppState>,
    _staff: Staff,
) -> Result<Json<LedgerTotals>> {
    let mut snapshot = db::connection::begin_snapshot(&state.pool).await?;
    let system_accounts = reconciliation::list_system_account_totals(&mut snapshot).await?;
    let obligations = reconciliation::get_obligation_totals(&mut snapshot).await?;
    let system_balance = system_accounts.iter().map(|account| account.balance_cents).sum();
    let difference_cents = obligations.driver_balance_cents + system_balance;
    Ok(Json(LedgerTotals { system_accounts, obligations, difference_cents }))
}

/// List litres, payments and cashback for each day of a period, oldest first
#[utoipa::path(get, path = "/staff/reconciliation/daily-activity", tag = "staff",
    params(ReportPeriodQuery), responses((status = OK, body = Page<DailyActivity>)))]
async fn list_daily_activity(
    State(state): State<AppState>,
    _staff: Staff,
    Query(query): Query<ReportPeriodQuery>,
) -> Result<Json<Page<DailyActivity>>> {
    let period = query.resolve_period(state.clock.now())?;
    let mut connection = state.pool.acquire().await?;
    Ok(Json(reconciliation::list_daily_activity(&mut connection, period).await?.into()))
}
