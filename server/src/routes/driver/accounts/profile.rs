use axum::extract::State;
use axum::response::NoContent;
use serde_json::Value;
use utoipa_axum::routes;

use crate::error::Result;
use crate::http::driver_auth::Driver;
use crate::http::extract::Json;
use crate::routes::ApiRouter;
use crate::schemas::accounts::address::Address;
use crate::schemas::accounts::profile::{ClosureCheck, ContactChange, PinChange, Profile};
use crate::schemas::accounts::sign_in::PinEntry;
use crate::services::accounts::{closure, contacts, data_export, pin_change, profile};
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(get_profile))
        .routes(routes!(change_address))
        .routes(routes!(change_contact))
        .routes(routes!(change_pin))
        .routes(routes!(export_driver_data))
        .routes(routes!(check_closure, close_account))
}

/// Get the driver's personal data and preferences
#[utoipa::path(get, path = "/profile", tag = "profile", responses((status = OK, body = Profile)))]
async fn get_profile(State(state): State<AppState>, driver: Driver) -> Result<Json<Profile>> {
    let mut connection = state.pool.acquire().await?;
    profile::get_profile(&mut connection, &state.config, driver.account_id).await.map(Json)
}

/// Change the address
#[utoipa::path(put, path = "/profile/address", tag = "profile", request_body = Address,
    responses((status = NO_CONTENT)))]
async fn change_address(
    State(state): State<AppState>,
    driver: Driver,
    Json(address): Json<Address>,
) -> Result<NoContent> {
    profile::change_address(&state, driver.account_id, &address).await?;
    Ok(NoContent)
}

/// Change the phone or the e-mail
#[utoipa::path(put, path = "/profile/contact", tag = "profile", request_body = ContactChange,
    responses((status = NO_CONTENT)))]
async fn change_contact(
    State(state): State<AppState>,
    driver: Driver,
    Json(change): Json<ContactChange>,
) -> Result<NoContent> {
    contacts::change_contact(&state, driver.account_id, driver.session_id, &change).await?;
    Ok(NoContent)
}

/// Change the PIN
#[utoipa::path(put, path = "/profile/pin", tag = "profile", request_body = PinChange,
    responses((status = NO_CONTENT)))]
async fn change_pin(
    State(state): State<AppState>,
    driver: Driver,
    Json(change): Json<PinChange>,
) -> Result<NoContent> {
    pin_change::change_pin(&state, driver.account_id, driver.session_id, &change).await?;
    Ok(NoContent)
}

/// Export the driver's data
#[utoipa::path(post, path = "/profile/export", tag = "profile", request_body = PinEntry,
    responses((status = OK, body = Object)))]
async fn export_driver_data(
    State(state): State<AppState>,
    driver: Driver,
    Json(body): Json<PinEntry>,
) -> Result<Json<Value>> {
    data_export::export_driver_data(&state, driver.account_id, &body.pin).await.map(Json)
}

/// List what prevents closing the account
#[utoipa::path(get, path = "/account/closure", tag = "profile",
    responses((status = OK, body = ClosureCheck)))]
async fn check_closure(
    State(state): State<AppState>,
    driver: Driver,
) -> Result<Json<ClosureCheck>> {
    closure::check_closure(&state, driver.account_id).await.map(Json)
}

/// Close the account
///
/// A refusal has the code `closure_blocked` and lists the `blockers`.
#[utoipa::path(post, path = "/account/closure", tag = "profile", request_body = PinEntry,
    responses((status = NO_CONTENT)))]
async fn close_account(
    State(state): State<AppState>,
    driver: Driver,
    Json(body): Json<PinEntry>,
) -> Result<NoContent> {
    closure::close_account(&state, driver.account_id, driver.session_id, &body.pin).await?;
    Ok(NoContent)
}
