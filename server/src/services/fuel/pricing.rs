use serde_json::json;
use uuid::Uuid;

use super::staff_change::StaffChange;
use super::stations::lock_station;
use crate::db;
use crate::db::fuel::prices::StationPricing;
use crate::domain::fuel::pricing::{CASHBACK_RATE_RANGE, CashbackRate, PRICE_RANGE};
use crate::error::{Problem, Result};
use crate::schemas::audit::AuditAction;
use crate::schemas::fuel::stations::DieselPrices;
use crate::services::unit_of_work::UnitOfWork;

/// Sets the prices that the station's own system sends.
pub async fn report_prices(
    work: &mut UnitOfWork,
    station_id: Uuid,
    prices: DieselPrices,
) -> Result<()> {
    if prices.diesel_s10_cents.or(prices.diesel_s500_cents).is_none() {
        return Err(
            Problem::from_invalid_field("dieselS10Cents", "Informe ao menos um preço.").into()
        );
    }
    save_pricing(work, station_id, None, prices, None).await?;
    Ok(())
}

pub async fn change_pricing(
    work: &mut UnitOfWork,
    change: &StaffChange,
    station_id: Uuid,
    prices: DieselPrices,
    rate: Option<CashbackRate>,
) -> Result<()> {
    let previous = save_pricing(work, station_id, Some(change.staff_id), prices, rate).await?;
    if prices.diesel_s10_cents.or(prices.diesel_s500_cents).is_some() {
        change
            .record_action(work, AuditAction::StationPricesChanged, station_id, json!(prices))
            .await?;
    }
    if rate.is_some_and(|rate| rate != previous.cashback_cents_per_litre) {
        let details = json!({ "from": previous.cashback_cents_per_litre, "to": rate });
        change.record_action(work, AuditAction::StationRateChanged, station_id, details).await?;
    }
    Ok(())
}

/// Saves the given values, adds a change to the history, and returns the previous pricing. Open
/// orders keep the price and rate of their authorisation.
pub(super) async fn save_pricing(
    work: &mut UnitOfWork,
    station_id: Uuid,
    staff_id: Option<Uuid>,
    prices: DieselPrices,
    rate: Option<CashbackRate>,
) -> Result<StationPricing> {
    validate_pricing(prices, rate)?;
    let current_time = work.current_time;
    let previous = lock_station(work, station_id).await?;
    let current =
        db::fuel::prices::update_pricing(work, station_id, prices, rate, current_time).await?;
    if current != previous {
        db::fuel::prices::insert_price_changes(work, &[station_id], staff_id, current_time).await?;
    }
    Ok(previous)
}

fn validate_pricing(prices: DieselPrices, rate: Option<CashbackRate>) -> Result<()> {
    let fields = [
        ("dieselS10Cents", prices.diesel_s10_cents),
        ("dieselS500Cents", prices.diesel_s500_cents),
    ];
    for (field, price) in fields {
        if price.is_some_and(|price| !PRICE_RANGE.contains(&price)) {
            let message = "O preço do litro vai de R$ 1,00 a R$ 50,00.";
            return Err(Problem::from_invalid_field(field, message).into());
        }
    }
    if rate.is_some_and(|rate| !CASHBACK_RATE_RANGE.contains(&rate.0)) {
        let message = "O cashback vai de 0 a 10 centavos por litro.";
        return Err(Problem::from_invalid_field("cashbackCentsPerLitre", message).into());
    }
    Ok(())
}
