use axum::extract::State;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::error::Result;
use crate::http::driver_auth::Driver;
use crate::http::extract::{Json, Path, Query};
use crate::routes::ApiRouter;
use crate::schemas::pagination::Page;
use crate::schemas::pix::lookups::{
    Bank, KeyLookupQuery, PixAccountLookupRequest, PixCodeLookupRequest, PixLookup,
    PixRecentRecipient,
};
use crate::services::pix::lookups;
use crate::state::AppState;
use crate::{db, gateway};

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(look_up_pix_key))
        .routes(routes!(look_up_pix_code))
        .routes(routes!(look_up_pix_account))
        .routes(routes!(look_up_pix_recipient))
        .routes(routes!(list_pix_recipients))
        .routes(routes!(list_banks))
}

/// Find the recipient of a key
///
/// Lookups are rate limited, and a key that is not found costs as much as 20 that are.
#[utoipa::path(get, path = "/pix/keys/lookup", tag = "pix", params(KeyLookupQuery),
    responses((status = OK, body = PixLookup)))]
async fn look_up_pix_key(
    State(state): State<AppState>,
    driver: Driver,
    Query(query): Query<KeyLookupQuery>,
) -> Result<Json<PixLookup>> {
    Ok(Json(lookups::look_up_key(&state, driver.account_id, query).await?))
}

/// Find the recipient and the terms of a static or dynamic code
#[utoipa::path(post, path = "/pix/codes/lookup", tag = "pix", request_body = PixCodeLookupRequest,
    responses((status = OK, body = PixLookup)))]
async fn look_up_pix_code(
    State(state): State<AppState>,
    driver: Driver,
    Json(request): Json<PixCodeLookupRequest>,
) -> Result<Json<PixLookup>> {
    Ok(Json(lookups::look_up_code(&state, driver.account_id, &request.br_code).await?))
}

/// Prepare a payment to a bank, branch and account
#[utoipa::path(post, path = "/pix/accounts/lookup", tag = "pix",
    request_body = PixAccountLookupRequest, responses((status = OK, body = PixLookup)))]
async fn look_up_pix_account(
    State(state): State<AppState>,
    driver: Driver,
    Json(request): Json<PixAccountLookupRequest>,
) -> Result<Json<PixLookup>> {
    Ok(Json(lookups::look_up_account(&state, driver.account_id, request).await?))
}

/// Look a recent recipient up again
#[utoipa::path(post, path = "/pix/recipients/{id}/lookup", tag = "pix",
    params(("id" = Uuid, Path)), responses((status = OK, body = PixLookup)))]
async fn look_up_pix_recipient(
    State(state): State<AppState>,
    driver: Driver,
    Path(id): Path<Uuid>,
) -> Result<Json<PixLookup>> {
    Ok(Json(lookups::look_up_recent_recipient(&state, driver.account_id, id).await?))
}

/// List the last ten recipients, newest first
#[utoipa::path(get, path = "/pix/recipients", tag = "pix",
    responses((status = OK, body = Page<PixRecentRecipient>)))]
async fn list_pix_recipients(
    State(state): State<AppState>,
    driver: Driver,
) -> Result<Json<Page<PixRecentRecipient>>> {
    let mut connection = state.pool.acquire().await?;
    let recipients =
        db::pix::transfers::list_recent_recipients(&mut connection, driver.account_id).await?;
    Ok(Json(recipients.into()))
}

/// List the institutions that receive PIX, most used first
#[utoipa::path(get, path = "/pix/banks", tag = "pix", responses((status = OK, body = Page<Bank>)))]
async fn list_banks(State(state): State<AppState>, _driver: Driver) -> Result<Json<Page<Bank>>> {
    Ok(Json(gateway::pix::list_banks(&state.gateway).await?.into()))
}
