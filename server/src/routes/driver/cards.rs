use axum::extract::State;
use axum::response::NoContent;
use utoipa_axum::routes;

use crate::db::cards::authorisations::list_recent_authorisations;
use crate::db::cards::lifecycle::list_current_cards;
use crate::error::Result;
use crate::http::driver_auth::Driver;
use crate::http::extract::Json;
use crate::routes::ApiRouter;
use crate::schemas::cards::overview::{Card, CardDetails, CardOverview};
use crate::schemas::cards::requests::{
    CardActivation, CardPinChange, CardReference, CardReferenceWithPin, CardReplacement,
    PhysicalCardRequest,
};
use crate::services::cards::{activation, controls, issuance};
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(list_cards))
        .routes(routes!(reveal_card_details))
        .routes(routes!(freeze_card))
        .routes(routes!(unfreeze_card))
        .routes(routes!(replace_card))
        .routes(routes!(request_physical_card))
        .routes(routes!(activate_card))
        .routes(routes!(change_card_pin))
}

/// List the driver's cards, with their holds and latest authorisations
#[utoipa::path(get, path = "/cards", tag = "cards", responses((status = OK, body = CardOverview)))]
async fn list_cards(State(state): State<AppState>, driver: Driver) -> Result<Json<CardOverview>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(CardOverview {
        items: list_current_cards(&mut connection, driver.account_id).await?,
        next_cursor: None,
        authorisations: list_recent_authorisations(&mut connection, driver.account_id).await?,
    }))
}

/// Get the number, expiry date and security code of the virtual card
#[utoipa::path(post, path = "/card/details", tag = "cards", request_body = CardReferenceWithPin,
    responses((status = OK, body = CardDetails)))]
async fn reveal_card_details(
    State(state): State<AppState>,
    driver: Driver,
    Json(request): Json<CardReferenceWithPin>,
) -> Result<Json<CardDetails>> {
    Ok(Json(controls::reveal_card_details(&state, driver.account_id, &request).await?))
}

/// Freeze a card
#[utoipa::path(post, path = "/card/freeze", tag = "cards", request_body = CardReference,
    responses((status = OK, body = Card)))]
async fn freeze_card(
    State(state): State<AppState>,
    driver: Driver,
    Json(request): Json<CardReference>,
) -> Result<Json<Card>> {
    Ok(Json(controls::freeze_card(&state, driver.account_id, request.card_id).await?))
}

/// Unfreeze a card
#[utoipa::path(post, path = "/card/unfreeze", tag = "cards", request_body = CardReferenceWithPin,
    responses((status = OK, body = Card)))]
async fn unfreeze_card(
    State(state): State<AppState>,
    driver: Driver,
    Json(request): Json<CardReferenceWithPin>,
) -> Result<Json<Card>> {
    Ok(Json(controls::unfreeze_card(&state, driver.account_id, &request).await?))
}

/// Cancel a card and get another of its kind
///
/// A retry returns the same new card. During a gateway outage it stays `requested`.
#[utoipa::path(post, path = "/card/replace", tag = "cards", request_body = CardReplacement,
    responses((status = OK, body = Card)))]
async fn replace_card(
    State(state): State<AppState>,
    driver: Driver,
    Json(request): Json<CardReplacement>,
) -> Result<Json<Card>> {
    Ok(Json(issuance::replace_card(&state, driver.account_id, request).await?))
}

/// Request the physical card
///
/// A retry with the same address returns the same card.
#[utoipa::path(post, path = "/card/request", tag = "cards", request_body = PhysicalCardRequest,
    responses((status = OK, body = Card)))]
async fn request_physical_card(
    State(state): State<AppState>,
    driver: Driver,
    Json(request): Json<PhysicalCardRequest>,
) -> Result<Json<Card>> {
    Ok(Json(issuance::request_physical_card(&state, driver.account_id, &request.address).await?))
}

/// Activate the physical card and set its PIN
#[utoipa::path(post, path = "/card/activate", tag = "cards", request_body = CardActivation,
    responses((status = OK, body = Card)))]
async fn activate_card(
    State(state): State<AppState>,
    driver: Driver,
    Json(request): Json<CardActivation>,
) -> Result<Json<Card>> {
    Ok(Json(activation::activate_card(&state, driver.account_id, &request).await?))
}

/// Change the PIN of the physical card
#[utoipa::path(put, path = "/card/pin", tag = "cards", request_body = CardPinChange,
    responses((status = NO_CONTENT)))]
async fn change_card_pin(
    State(state): State<AppState>,
    driver: Driver,
    Json(request): Json<CardPinChange>,
) -> Result<NoContent> {
    activation::change_card_pin(&state, driver.account_id, &request).await?;
    Ok(NoContent)
}
