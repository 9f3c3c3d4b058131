use jiff::Timestamp;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::pricing::save_pricing;
use super::pumps::{MAX_PUMP_NUMBER, create_pump};
use super::staff_change::StaffChange;
use crate::db;
use crate::db::fuel::prices::StationPricing;
use crate::domain::formats::cnpj::Cnpj;
use crate::error::{OrInvalidField, OrNotFound, Problem, Result, convert_violation};
use crate::schemas::audit::AuditAction;
use crate::schemas::fuel::stations::{
    NewStationRequest, StaffStation, StationDetail, StationProfile, StationRequest,
};
use crate::services::unit_of_work::UnitOfWork;

/// Returns the new station's id. It stays inactive until it has both prices and an API key.
pub async fn create_station(
    work: &mut UnitOfWork,
    change: &StaffChange,
    request: NewStationRequest,
) -> Result<Uuid> {
    let pump_count = request.pump_count.unwrap_or(0);
    if !(0..=MAX_PUMP_NUMBER).contains(&pump_count) {
        return Err(Problem::from_invalid_field("pumpCount", "Informe de 0 a 99 bombas.").into());
    }
    let station_id = Uuid::now_v7();
    save_station(work, change, AuditAction::StationCreated, station_id, request.station).await?;
    let rate = Some(request.cashback_cents_per_litre);
    save_pricing(work, station_id, Some(change.staff_id), request.prices, rate).await?;
    for number in 1..=pump_count {
        create_pump(work, station_id, number).await?;
    }
    Ok(station_id)
}

pub async fn update_station(
    work: &mut UnitOfWork,
    change: &StaffChange,
    station_id: Uuid,
    request: StationRequest,
) -> Result<()> {
    lock_station(work, station_id).await?;
    save_station(work, change, AuditAction::StationUpdated, station_id, request).await
}

/// A disabled station takes no new order, and still settles its open ones.
pub async fn set_station_enabled(
    work: &mut UnitOfWork,
    change: &StaffChange,
    station_id: Uuid,
    is_enabled: bool,
) -> Result<()> {
    lock_station(work, station_id).await?;
    db::fuel::stations::update_enabled_flag(work, station_id, is_enabled).await?;
    let action =
        if is_enabled { AuditAction::StationActivated } else { AuditAction::StationDeactivated };
    change.record_action(work, action, station_id, json!({})).await
}

pub async fn get_station(
    connection: &mut PgConnection,
    station_id: Uuid,
    current_time: Timestamp,
) -> Result<StaffStation> {
    let mut stations =
        db::fuel::staff_stations::list_stations(connection, &[station_id], current_time).await?;
    stations.pop().or_not_found("station")
}

pub async fn get_station_detail(
    connection: &mut PgConnection,
    station_id: Uuid,
    current_time: Timestamp,
) -> Result<StationDetail> {
    Ok(StationDetail {
        station: get_station(connection, station_id, current_time).await?,
        pumps: db::fuel::pumps::list_pumps(connection, station_id).await?,
        owed_cents: db::fuel::payouts::get_owed_amount(connection, station_id).await?,
        open_orders: db::fuel::orders::list_open_station_orders(
            connection,
            station_id,
            current_time,
        )
        .await?,
    })
}

pub async fn get_station_profile(
    connection: &mut PgConnection,
    station_id: Uuid,
    current_time: Timestamp,
) -> Result<StationProfile> {
    let station = get_station(connection, station_id, current_time).await?;
    Ok(StationProfile {
        id: station.id,
        name: station.name,
        active: station.active,
        cashback_cents_per_litre: station.cashback_cents_per_litre,
        diesel_s10_cents: station.diesel_s10_cents,
        diesel_s500_cents: station.diesel_s500_cents,
        pumps: db::fuel::pumps::list_pumps(connection, station_id).await?,
    })
}

pub(super) async fn lock_station(
    work: &mut UnitOfWork,
    station_id: Uuid,
) -> Result<StationPricing> {
    db::fuel::stations::lock_station(work, station_id).await?.or_not_found("station")
}

async fn save_station(
    work: &mut UnitOfWork,
    change: &StaffChange,
    action: AuditAction,
    station_id: Uuid,
    request: StationRequest,
) -> Result<()> {
    let cnpj = Cnpj::parse(&request.cnpj).or_invalid_field("cnpj")?;
    let (location, current_time) = (request.location.normalise()?, work.current_time);
    let result =
        db::fuel::stations::upsert_station(work, station_id, &cnpj, &location, current_time).await;
    result.map_err(|error| {
        let refusal = Problem::from_invalid_field("cnpj", "Já existe um posto com este CNPJ.");
        convert_violation(error, "stations_by_cnpj", refusal)
    })?;
    let mut details = json!(location);
    details["cnpj"] = json!(cnpj);
    change.record_action(work, action, station_id, details).await
}
