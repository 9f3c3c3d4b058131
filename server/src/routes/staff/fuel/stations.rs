use axum::extract::State;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::db;
use crate::domain::staff::StaffRole;
use crate::error::Result;
use crate::http::extract::{Json, Path, Query};
use crate::http::staff_auth::Staff;
use crate::routes::ApiRouter;
use crate::schemas::audit::AuditReason;
use crate::schemas::fuel::locations::{LocationQuery, PositionQuery};
use crate::schemas::fuel::stations::{
    CreatedStation, NewStationRequest, StaffStationList, StationDetail, StationNetworkSummary,
    StationRequest, StationStatusQuery,
};
use crate::schemas::pagination::Page;
use crate::services::fuel::search::LocationSearch;
use crate::services::fuel::staff_change::StaffChange;
use crate::services::fuel::{api_keys, stations};
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(list_staff_stations, create_station))
        .routes(routes!(get_station_network_summary))
        .routes(routes!(get_station_detail, update_station))
        .routes(routes!(activate_station))
        .routes(routes!(deactivate_station))
}

/// Commits a change to the station, and responds with the station's new state.
pub(super) async fn commit_station_change(
    mut work: UnitOfWork,
    station_id: Uuid,
) -> Result<Json<StationDetail>> {
    let current_time = work.current_time;
    let detail = stations::get_station_detail(&mut work, station_id, current_time).await?;
    work.commit().await?;
    Ok(Json(detail))
}

/// Search all stations by name, CNPJ, city or highway
#[utoipa::path(get, path = "/staff/stations", tag = "staff",
    params(LocationQuery, StationStatusQuery), responses((status = OK, body = StaffStationList)))]
async fn list_staff_stations(
    State(state): State<AppState>,
    _staff: Staff,
    Query(location_query): Query<LocationQuery>,
    Query(status_query): Query<StationStatusQuery>,
) -> Result<Json<StaffStationList>> {
    let search = LocationSearch::new(location_query, PositionQuery::default())?;
    let current_time = state.clock.now();
    let mut connection = state.pool.acquire().await?;
    let matches = db::fuel::staff_stations::search_stations(
        &mut connection,
        &search.query,
        status_query.status,
        search.offset,
        current_time,
    )
    .await?;
    let stations =
        db::fuel::staff_stations::list_stations(&mut connection, &matches.page_ids, current_time)
            .await?;
    let Page { items, next_cursor } = search.build_page(stations);
    Ok(Json(StaffStationList { items, next_cursor, total_count: matches.total_count }))
}

/// Count active stations and stale prices, and total today's fill-ups
#[utoipa::path(get, path = "/staff/stations/summary", tag = "staff",
    responses((status = OK, body = StationNetworkSummary)))]
async fn get_station_network_summary(
    State(state): State<AppState>,
    _staff: Staff,
) -> Result<Json<StationNetworkSummary>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(
        db::fuel::staff_stations::get_network_summary(&mut connection, state.clock.now()).await?,
    ))
}

/// Create a station with its pumps
#[utoipa::path(post, path = "/staff/stations", tag = "staff", request_body = NewStationRequest,
    responses((status = OK, body = CreatedStation)))]
async fn create_station(
    State(state): State<AppState>,
    staff: Staff,
    Json(body): Json<NewStationRequest>,
) -> Result<Json<CreatedStation>> {
    let change = StaffChange::with_optional_reason(staff.id, body.station.reason.as_deref())?;
    let mut work = UnitOfWork::begin(&state).await?;
    let station_id = stations::create_station(&mut work, &change, body).await?;
    let api_key = match staff.role {
        StaffRole::Admin => {
            Some(api_keys::issue_api_key(&state, &mut work, &change, station_id).await?)
        }
        StaffRole::Analyst => None,
    };
    let Json(detail) = commit_station_change(work, station_id).await?;
    Ok(Json(CreatedStation { detail, api_key }))
}

/// Get a station with its pumps, open orders and the amount owed
#[utoipa::path(get, path = "/staff/stations/{id}", tag = "staff",
    responses((status = OK, body = StationDetail)))]
async fn get_station_detail(
    State(state): State<AppState>,
    _staff: Staff,
    Path(id): Path<Uuid>,
) -> Result<Json<StationDetail>> {
    let mut connection = state.pool.acquire().await?;
    stations::get_station_detail(&mut connection, id, state.clock.now()).await.map(Json)
}

/// Replace a station's CNPJ, name and location
#[utoipa::path(put, path = "/staff/stations/{id}", tag = "staff", request_body = StationRequest,
    responses((status = OK, body = StationDetail)))]
async fn update_station(
    State(state): State<AppState>,
    staff: Staff,
    Path(id): Path<Uuid>,
    Json(body): Json<StationRequest>,
) -> Result<Json<StationDetail>> {
    let change = StaffChange::with_optional_reason(staff.id, body.reason.as_deref())?;
    let mut work = UnitOfWork::begin(&state).await?;
    stations::update_station(&mut work, &change, id, body).await?;
    commit_station_change(work, id).await
}

/// Undo a deactivation
#[utoipa::path(post, path = "/staff/stations/{id}/activate", tag = "staff",
    request_body = AuditReason, responses((status = OK, body = StationDetail)))]
async fn activate_station(
    State(state): State<AppState>,
    staff: Staff,
    Path(id): Path<Uuid>,
    Json(body): Json<AuditReason>,
) -> Result<Json<StationDetail>> {
    let change = StaffChange::with_required_reason(staff.id, &body.reason)?;
    let mut work = UnitOfWork::begin(&state).await?;
    stations::set_station_enabled(&mut work, &change, id, true).await?;
    commit_station_change(work, id).await
}

/// Hide a station from drivers and refuse new orders
#[utoipa::path(post, path = "/staff/stations/{id}/deactivate", tag = "staff",
    request_body = AuditReason, responses((status = OK, body = StationDetail)))]
async fn deactivate_station(
    State(state): State<AppState>,
    staff: Staff,
    Path(id): Path<Uuid>,
    Json(body): Json<AuditReason>,
) -> Result<Json<StationDetail>> {
    let change = StaffChange::with_required_reason(staff.id, &body.reason)?;
    let mut work = UnitOfWork::begin(&state).await?;
    stations::set_station_enabled(&mut work, &change, id, false).await?;
    commit_station_change(work, id).await
}
