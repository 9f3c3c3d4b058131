use axum::extract::State;
use axum::response::NoContent;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::error::Result;
use crate::http::extract::{Json, Path, Query};
use crate::http::staff_auth::Staff;
use crate::routes::ApiRouter;
use crate::schemas::fuel::locations::{Atm, LocationQuery, PositionQuery};
use crate::schemas::fuel::stations::AtmRequest;
use crate::schemas::pagination::Page;
use crate::services::fuel::atms;
use crate::services::fuel::search::{LocationSearch, search_atms};
use crate::services::fuel::staff_change::StaffChange;
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(list_staff_atms, create_atm))
        .routes(routes!(get_atm, update_atm, delete_atm))
}

/// Search ATMs by name, city or highway
#[utoipa::path(get, path = "/staff/atms", tag = "staff", params(LocationQuery),
    responses((status = OK, body = Page<Atm>)))]
async fn list_staff_atms(
    State(state): State<AppState>,
    _staff: Staff,
    Query(query): Query<LocationQuery>,
) -> Result<Json<Page<Atm>>> {
    let search = LocationSearch::new(query, PositionQuery::default())?;
    search_atms(&mut *state.pool.acquire().await?, &search).await.map(Json)
}

/// Create an ATM
#[utoipa::path(post, path = "/staff/atms", tag = "staff", request_body = AtmRequest,
    responses((status = OK, body = Atm)))]
async fn create_atm(
    State(state): State<AppState>,
    staff: Staff,
    Json(body): Json<AtmRequest>,
) -> Result<Json<Atm>> {
    let change = StaffChange::with_optional_reason(staff.id, body.reason.as_deref())?;
    atms::create_atm(&state, &change, body.location).await.map(Json)
}

/// Get an ATM
#[utoipa::path(get, path = "/staff/atms/{id}", tag = "staff", responses((status = OK, body = Atm)))]
async fn get_atm(
    State(state): State<AppState>,
    _staff: Staff,
    Path(id): Path<Uuid>,
) -> Result<Json<Atm>> {
    atms::get_atm(&mut *state.pool.acquire().await?, id).await.map(Json)
}

/// Replace an ATM's name and location
#[utoipa::path(put, path = "/staff/atms/{id}", tag = "staff", request_body = AtmRequest,
    responses((status = OK, body = Atm)))]
async fn update_atm(
    State(state): State<AppState>,
    staff: Staff,
    Path(id): Path<Uuid>,
    Json(body): Json<AtmRequest>,
) -> Result<Json<Atm>> {
    let change = StaffChange::with_optional_reason(staff.id, body.reason.as_deref())?;
    atms::update_atm(&state, &change, id, body.location).await.map(Json)
}

/// Delete an ATM
#[utoipa::path(delete, path = "/staff/atms/{id}", tag = "staff", responses((status = NO_CONTENT)))]
async fn delete_atm(
    State(state): State<AppState>,
    staff: Staff,
    Path(id): Path<Uuid>,
) -> Result<NoContent> {
    atms::delete_atm(&state, &StaffChange { staff_id: staff.id, reason: None }, id).await?;
    Ok(NoContent)
}
