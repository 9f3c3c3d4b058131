//! A station's fill-ups and daily totals.

use axum::extract::State;
use jiff::Timestamp;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::db;
use crate::domain::fuel::order::{FuelOrderStatus, FuelType};
use crate::error::{Problem, Result};
use crate::http::csv::{CsvCell, CsvFile};
use crate::http::extract::{Json, Path, Query};
use crate::http::staff_auth::Staff;
use crate::routes::ApiRouter;
use crate::schemas::fuel::orders::FuelOrder;
use crate::schemas::fuel::payouts::StationDailyTotal;
use crate::schemas::pagination::{Cursor, PAGE_QUERY_LIMIT, Page, PageQuery};
use crate::schemas::staff::report_period::ReportPeriodQuery;
use crate::services::fuel::stations::get_station;
use crate::state::AppState;

const MAX_CSV_ROW_COUNT: usize = 50_000;
const FILL_UP_HEADERS: [&str; 9] = [
    "Data",
    "Identificador",
    "Pedido",
    "Bomba",
    "Combustível",
    "Litros",
    "Preço por litro",
    "Total",
    "Situação",
];
const DAILY_TOTAL_HEADERS: [&str; 7] =
    ["Data", "Abastecimentos", "Litros", "Vendas", "Estornos", "Devido", "Repasses"];

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(list_station_fill_ups))
        .routes(routes!(export_station_fill_ups))
        .routes(routes!(list_station_daily_totals))
        .routes(routes!(export_station_daily_totals))
}

/// List a station's settled and reversed orders
#[utoipa::path(get, path = "/staff/stations/{id}/fill-ups", tag = "staff", params(PageQuery),
    responses((status = OK, body = Page<FuelOrder>)))]
async fn list_station_fill_ups(
    State(state): State<AppState>,
    _staff: Staff,
    Path(id): Path<Uuid>,
    Query(query): Query<PageQuery>,
) -> Result<Json<Page<FuelOrder>>> {
    let (start_time, cursor) = (Timestamp::UNIX_EPOCH, query.cursor.unwrap_or_default());
    let mut connection = state.pool.acquire().await?;
    let orders = db::fuel::orders::list_station_fill_ups(
        &mut connection,
        id,
        start_time,
        cursor,
        PAGE_QUERY_LIMIT,
    )
    .await?;
    Ok(Json(Page::from_rows(orders, |order| {
        Cursor::new(order.settled_at.unwrap_or(order.created_at), order.id)
    })))
}

/// Download a station's fill-ups
#[utoipa::path(get, path = "/staff/stations/{id}/fill-ups.csv", tag = "staff",
    params(ReportPeriodQuery), responses((status = OK, content_type = "text/csv", body = String)))]
async fn export_station_fill_ups(
    State(state): State<AppState>,
    _staff: Staff,
    Path(id): Path<Uuid>,
    Query(query): Query<ReportPeriodQuery>,
) -> Result<CsvFile> {
    let period = query.resolve_period(state.clock.now())?;
    let mut connection = state.pool.acquire().await?;
    let station = get_station(&mut connection, id, state.clock.now()).await?;
    let cursor = Cursor::from_instant(period.end_time);
    let orders = db::fuel::orders::list_station_fill_ups(
        &mut connection,
        id,
        period.start_time,
        cursor,
        MAX_CSV_ROW_COUNT as i64 + 1,
    )
    .await?;
    if orders.len() > MAX_CSV_ROW_COUNT {
        let message = "O período tem mais de 50.000 abastecimentos. Escolha um período menor.";
        return Err(Problem::from_invalid_field("from", message).into());
    }
    let file_name = format!("abastecimentos-{}-{}.csv", station.cnpj, period.first_day);
    let mut file = CsvFile::new(file_name, FILL_UP_HEADERS);
    for order in orders.iter().rev() {
        add_fill_up_row(&mut file, order);
    }
    Ok(file)
}

/// List what a station sold, is owed and was paid on each day, newest first
#[utoipa::path(get, path = "/staff/stations/{id}/daily-totals", tag = "staff",
    params(ReportPeriodQuery), responses((status = OK, body = Page<StationDailyTotal>)))]
async fn list_station_daily_totals(
    State(state): State<AppState>,
    _staff: Staff,
    Path(id): Path<Uuid>,
    Query(query): Query<ReportPeriodQuery>,
) -> Result<Json<Page<StationDailyTotal>>> {
    let period = query.resolve_period(state.clock.now())?;
    let mut connection = state.pool.acquire().await?;
    Ok(Json(db::fuel::payouts::list_daily_totals(&mut connection, id, period).await?.into()))
}

/// Download a station's daily totals
#[utoipa::path(get, path = "/staff/stations/{id}/daily-totals.csv", tag = "staff",
    params(ReportPeriodQuery), responses((status = OK, content_type = "text/csv", body = String)))]
async fn export_station_daily_totals(
    State(state): State<AppState>,
    _staff: Staff,
    Path(id): Path<Uuid>,
    Query(query): Query<ReportPeriodQuery>,
) -> Result<CsvFile> {
    let period = query.resolve_period(state.clock.now())?;
    let mut connection = state.pool.acquire().await?;
    let station = get_station(&mut connection, id, state.clock.now()).await?;
    let totals = db::fuel::payouts::list_daily_totals(&mut connection, id, period).await?;
    let file_name = format!("totais-diarios-{}-{}.csv", station.cnpj, period.first_day);
    let mut file = CsvFile::new(file_name, DAILY_TOTAL_HEADERS);
    for total in totals.iter().rev() {
        file.add_row([
            CsvCell::Date(total.date.to_jiff()),
            CsvCell::Integer(total.fill_up_count),
            CsvCell::Thousandths(total.litres_milli.0),
            CsvCell::Money(total.sales_cents),
            CsvCell::Money(total.refund_cents),
            CsvCell::Money(total.owed_cents),
            CsvCell::Money(total.payout_cents),
        ]);
    }
    Ok(file)
}

fn add_fill_up_row(file: &mut CsvFile, order: &FuelOrder) {
    let fuel_name = match order.fuel_type {
        FuelType::DieselS10 => "Diesel S10",
        FuelType::DieselS500 => "Diesel S500",
        FuelType::Other => "Outro",
    };
    file.add_row([
        CsvCell::Instant(order.settled_at.unwrap_or(order.created_at).to_jiff()),
        CsvCell::Text(&order.id.to_string()),
        CsvCell::Text(&order.confirmation_number),
        CsvCell::Integer(order.pump_number.into()),
        CsvCell::Text(fuel_name),
        CsvCell::Thousandths(order.litres_milli.unwrap_or_default().0),
        CsvCell::Money(order.price_per_litre_cents.unwrap_or_default()),
        CsvCell::Money(order.final_cents.unwrap_or_default()),
        CsvCell::Text(if order.status == FuelOrderStatus::Reversed { "Estornado" } else { "Pago" }),
    ]);
}
