use axum::extract::State;
use axum::response::NoContent;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::error::Result;
use crate::http::driver_auth::Driver;
use crate::http::extract::{Json, Path, Query};
use crate::routes::ApiRouter;
use crate::schemas::pagination::Page;
use crate::schemas::pix::keys::{NewPixKey, OwnKey, PixReceiveCode, ReceiveCodeQuery};
use crate::services::pix::key_registration::register_key;
use crate::services::pix::keys;
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(list_pix_keys, register_pix_key))
        .routes(routes!(remove_pix_key))
        .routes(routes!(get_pix_receive_code))
}

/// List the driver's keys, oldest first
#[utoipa::path(get, path = "/pix/keys", tag = "pix", responses((status = OK, body = Page<OwnKey>)))]
async fn list_pix_keys(
    State(state): State<AppState>,
    driver: Driver,
) -> Result<Json<Page<OwnKey>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(keys::list_keys(&mut connection, driver.account_id).await?.into()))
}

/// Register a key
///
/// A phone or e-mail other than the account's must first pass `POST /contacts/verify`.
#[utoipa::path(post, path = "/pix/keys", tag = "pix", request_body = NewPixKey,
    responses((status = OK, body = OwnKey)))]
async fn register_pix_key(
    State(state): State<AppState>,
    driver: Driver,
    Json(request): Json<NewPixKey>,
) -> Result<Json<OwnKey>> {
    Ok(Json(register_key(&state, driver.account_id, driver.session_id, request).await?))
}

/// Remove a key
#[utoipa::path(delete, path = "/pix/keys/{id}", tag = "pix", params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT)))]
async fn remove_pix_key(
    State(state): State<AppState>,
    driver: Driver,
    Path(id): Path<Uuid>,
) -> Result<NoContent> {
    keys::remove_key(&state, driver.account_id, id).await?;
    Ok(NoContent)
}

/// Get a static code that pays a key
#[utoipa::path(get, path = "/pix/keys/{id}/code", tag = "pix",
    params(("id" = Uuid, Path), ReceiveCodeQuery), responses((status = OK, body = PixReceiveCode)))]
async fn get_pix_receive_code(
    State(state): State<AppState>,
    driver: Driver,
    Path(id): Path<Uuid>,
    Query(query): Query<ReceiveCodeQuery>,
) -> Result<Json<PixReceiveCode>> {
    let mut connection = state.pool.acquire().await?;
    let br_code =
        keys::build_receive_code(&mut connection, driver.account_id, id, query.amount_cents)
            .await?;
    Ok(Json(PixReceiveCode { br_code }))
}
