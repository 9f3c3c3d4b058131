use axum::extract::State;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::error::Result;
use crate::http::extract::{Json, Path, Query};
use crate::http::station_auth::StationSystem;
use crate::routes::ApiRouter;
use crate::schemas::fuel::orders::{FuelSettlement, OrderPollQuery, StationOrder, StationReason};
use crate::schemas::fuel::reservations::RedemptionRequest;
use crate::schemas::pagination::Page;
use crate::services::fuel::orders::{self, OrderCaller};
use crate::services::fuel::{polling, redemption, reversal, settlement};
use crate::services::text_input::require_reason;
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(poll_station_orders))
        .routes(routes!(start_station_order))
        .routes(routes!(settle_station_order))
        .routes(routes!(cancel_station_order))
        .routes(routes!(reverse_station_order))
        .routes(routes!(redeem_fuel_reservation))
}

/// Wait for the station's open orders to change
///
/// The response lists all authorised and dispensing orders, newest first. A station that has not
/// polled for 2 minutes is offline, and drivers cannot release its pumps.
#[utoipa::path(get, path = "/station/orders", tag = "station", params(OrderPollQuery),
    responses((status = OK, body = Page<StationOrder>)))]
async fn poll_station_orders(
    State(state): State<AppState>,
    system: StationSystem,
    Query(query): Query<OrderPollQuery>,
) -> Result<Json<Page<StationOrder>>> {
    polling::poll_open_orders(&state, system.station_id, query).await.map(Json)
}

/// Start dispensing
///
/// Unlock the nozzle only after a 200. The call replays while the order is dispensing.
#[utoipa::path(post, path = "/station/orders/{id}/start", tag = "station",
    responses((status = OK, body = StationOrder)))]
async fn start_station_order(
    State(state): State<AppState>,
    system: StationSystem,
    Path(id): Path<Uuid>,
) -> Result<Json<StationOrder>> {
    Ok(Json(orders::start_order(&state, system.station_id, id).await?.into()))
}

/// Report the dispensed volume and total
///
/// The same body replays, and a different one is a 409.
#[utoipa::path(post, path = "/station/orders/{id}/settle", tag = "station",
    request_body = FuelSettlement, responses((status = OK, body = StationOrder)))]
async fn settle_station_order(
    State(state): State<AppState>,
    system: StationSystem,
    Path(id): Path<Uuid>,
    Json(body): Json<FuelSettlement>,
) -> Result<Json<StationOrder>> {
    let caller = OrderCaller::Station { station_id: system.station_id };
    Ok(Json(settlement::settle_order(&state, &caller, id, body).await?.into()))
}

/// Cancel an order that has not been settled
#[utoipa::path(post, path = "/station/orders/{id}/cancel", tag = "station",
    request_body = StationReason, responses((status = OK, body = StationOrder)))]
async fn cancel_station_order(
    State(state): State<AppState>,
    system: StationSystem,
    Path(id): Path<Uuid>,
    Json(body): Json<StationReason>,
) -> Result<Json<StationOrder>> {
    let caller = OrderCaller::Station { station_id: system.station_id };
    let reason = Some(require_reason(&body.reason)?);
    Ok(Json(orders::cancel_order(&state, &caller, id, reason).await?.into()))
}

/// Refund an order within 24 hours of its settlement
#[utoipa::path(post, path = "/station/orders/{id}/reverse", tag = "station",
    request_body = StationReason, responses((status = OK, body = StationOrder)))]
async fn reverse_station_order(
    State(state): State<AppState>,
    system: StationSystem,
    Path(id): Path<Uuid>,
    Json(body): Json<StationReason>,
) -> Result<Json<StationOrder>> {
    let caller = OrderCaller::Station { station_id: system.station_id };
    let reason = Some(require_reason(&body.reason)?);
    Ok(Json(reversal::reverse_order(&state, &caller, id, reason).await?.into()))
}

/// Redeem a driver's fuel code as an authorised order
///
/// The call replays for the same station, with the order's current status. Ten unknown codes in
/// 15 minutes give a 429.
#[utoipa::path(post, path = "/station/reservations/redeem", tag = "station",
    request_body = RedemptionRequest, responses((status = OK, body = StationOrder)))]
async fn redeem_fuel_reservation(
    State(state): State<AppState>,
    system: StationSystem,
    Json(body): Json<RedemptionRequest>,
) -> Result<Json<StationOrder>> {
    Ok(Json(redemption::redeem_reservation(&state, system.station_id, body).await?.into()))
}
