use axum::extract::State;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::db;
use crate::error::Result;
use crate::http::driver_auth::Driver;
use crate::http::extract::{Json, Path, Query};
use crate::http::payment_request::{IdempotencyKeyHeader, PaymentRequest};
use crate::routes::ApiRouter;
use crate::schemas::bills::{Bill, BillLookup, BillLookupQuery, BillPaymentRequest};
use crate::schemas::pagination::{Page, PageQuery};
use crate::services::bills::{lookups, payments, schedules};
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(look_up_bill))
        .routes(routes!(pay_bill))
        .routes(routes!(list_bills))
        .routes(routes!(list_scheduled_bills))
        .routes(routes!(get_bill))
        .routes(routes!(cancel_bill))
}

/// Find the payee and today's total of a boleto
#[utoipa::path(get, path = "/bills/lookup", tag = "bills", params(BillLookupQuery),
    responses((status = OK, body = BillLookup)))]
async fn look_up_bill(
    State(state): State<AppState>,
    driver: Driver,
    Query(query): Query<BillLookupQuery>,
) -> Result<Json<BillLookup>> {
    lookups::look_up_bill(&state, driver.account_id, &query.boleto_code).await.map(Json)
}

/// Pay or schedule the bill of a lookup
///
/// The status is `scheduled`, `paid`, `failed` (the money is back), or `pending` if the gateway has
/// not answered within 3 seconds. A repeated `Idempotency-Key` gets the current status.
#[utoipa::path(post, path = "/bills/pay", tag = "bills", params(IdempotencyKeyHeader),
    request_body = BillPaymentRequest, responses((status = OK, body = Bill)))]
async fn pay_bill(
    State(state): State<AppState>,
    payment: PaymentRequest<BillPaymentRequest>,
) -> Result<Json<Bill>> {
    payments::pay_bill(&state, &payment.request, payment.body).await.map(Json)
}

/// List bills of every status, newest first
#[utoipa::path(get, path = "/bills", tag = "bills", params(PageQuery),
    responses((status = OK, body = Page<Bill>)))]
async fn list_bills(
    State(state): State<AppState>,
    driver: Driver,
    Query(query): Query<PageQuery>,
) -> Result<Json<Page<Bill>>> {
    let cursor = query.cursor.unwrap_or_default();
    let mut connection = state.pool.acquire().await?;
    Ok(Json(db::bills::records::list_bills(&mut connection, driver.account_id, cursor).await?))
}

/// List the scheduled bills, soonest first
#[utoipa::path(get, path = "/bills/scheduled", tag = "bills",
    responses((status = OK, body = Page<Bill>)))]
async fn list_scheduled_bills(
    State(state): State<AppState>,
    driver: Driver,
) -> Result<Json<Page<Bill>>> {
    let mut connection = state.pool.acquire().await?;
    let bills =
        db::bills::schedules::list_scheduled_bills(&mut connection, driver.account_id).await?;
    Ok(Json(bills.into()))
}

/// Get a bill
#[utoipa::path(get, path = "/bills/{id}", tag = "bills", params(("id" = Uuid, Path)),
    responses((status = OK, body = Bill)))]
async fn get_bill(
    State(state): State<AppState>,
    driver: Driver,
    Path(id): Path<Uuid>,
) -> Result<Json<Bill>> {
    payments::get_bill(&state, driver.account_id, id).await.map(Json)
}

/// Cancel a scheduled bill
#[utoipa::path(post, path = "/bills/{id}/cancel", tag = "bills", params(("id" = Uuid, Path)),
    responses((status = OK, body = Bill)))]
async fn cancel_bill(
    State(state): State<AppState>,
    driver: Driver,
    Path(id): Path<Uuid>,
) -> Result<Json<Bill>> {
    schedules::cancel_bill(&state, driver.account_id, id).await.map(Json)
}
