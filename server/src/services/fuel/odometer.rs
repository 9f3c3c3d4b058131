use std::ops::RangeInclusive;

use sqlx::PgConnection;
use uuid::Uuid;

use super::economy::{READING_WINDOW, build_fill_ups};
use super::orders::{INVALID_ORDER_STATUS, OrderCaller, lock_order, read_order, save_order};
use crate::db;
use crate::domain::fuel::economy::{DieselPurchase, ReadingAnomaly, find_reading_anomaly};
use crate::error::{Problem, Refusal, Result};
use crate::schemas::fuel::economy::{DieselOrder, FillUp, OdometerReading};
use crate::schemas::fuel::orders::FuelOrder;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const ODOMETER_KM_RANGE: RangeInclusive<i32> = 0..=9_999_999;
const ODOMETER_OUT_OF_ORDER: Refusal = Refusal::new(
    422,
    "odometer_out_of_order",
    "A quilometragem é menor que a do abastecimento anterior. Está certa?",
);
const IMPLAUSIBLE_FUEL_ECONOMY: Refusal = Refusal::new(
    422,
    "implausible_fuel_economy",
    "Com essa quilometragem, o consumo fica fora do comum. Está certa?",
);

pub async fn get_fill_up(state: &AppState, account_id: Uuid, order_id: Uuid) -> Result<FillUp> {
    let mut connection = state.pool.acquire().await?;
    let order = read_order(&mut connection, &OrderCaller::Driver { account_id }, order_id).await?;
    let (orders, index) = list_neighbouring_orders(&mut connection, &order).await?;
    Ok(build_fill_ups(orders).swap_remove(index))
}

/// Saves the reading, unless it is an anomaly that the driver has not confirmed.
pub async fn save_reading(
    state: &AppState,
    account_id: Uuid,
    order_id: Uuid,
    reading: OdometerReading,
) -> Result<FillUp> {
    if !ODOMETER_KM_RANGE.contains(&reading.odometer_km) {
        let message = "A quilometragem vai de 0 a 9.999.999.";
        return Err(Problem::from_invalid_field("odometerKm", message).into());
    }
    let mut work = UnitOfWork::begin(state).await?;
    let order = write_reading(&mut work, account_id, order_id, Some(&reading)).await?;
    let (orders, index) = list_neighbouring_orders(&mut work, &order).await?;
    let purchases: Vec<_> = orders.iter().map(DieselPurchase::from).collect();
    if !reading.is_confirmed
        && let Some(anomaly) = find_reading_anomaly(&purchases, index)
    {
        return Err(build_anomaly_refusal(anomaly, reading.odometer_km).into());
    }
    work.commit().await?;
    Ok(build_fill_ups(orders).swap_remove(index))
}

pub async fn delete_reading(state: &AppState, account_id: Uuid, order_id: Uuid) -> Result<()> {
    let mut work = UnitOfWork::begin(state).await?;
    write_reading(&mut work, account_id, order_id, None).await?;
    Ok(work.commit().await?)
}

async fn write_reading(
    work: &mut UnitOfWork,
    account_id: Uuid,
    order_id: Uuid,
    reading: Option<&OdometerReading>,
) -> Result<FuelOrder> {
    let (_, mut order) = lock_order(work, &OrderCaller::Driver { account_id }, order_id).await?;
    order.odometer_km = reading.map(|reading| reading.odometer_km);
    order.is_full_tank = reading.is_some_and(|reading| reading.is_full_tank);
    save_order(work, &order).await?;
    Ok(order)
}

/// Returns the diesel orders around `order`, oldest first, and its index among them.
async fn list_neighbouring_orders(
    connection: &mut PgConnection,
    order: &FuelOrder,
) -> Result<(Vec<DieselOrder>, usize)> {
    let created_at = order.created_at.to_jiff();
    let time_range = created_at - READING_WINDOW..created_at + READING_WINDOW;
    let orders =
        db::fuel::economy::list_diesel_orders(connection, order.account_id, time_range).await?;
    let Some(index) = orders.iter().position(|neighbour| neighbour.order_id == order.id) else {
        return Err(INVALID_ORDER_STATUS
            .with_detail("only a settled diesel order takes an odometer reading")
            .with_title("A quilometragem só vale para abastecimentos de diesel já pagos.")
            .with_extension("orderStatus", order.status)
            .into());
    };
    Ok((orders, index))
}

fn build_anomaly_refusal(anomaly: ReadingAnomaly, odometer_km: i32) -> Problem {
    match anomaly {
        ReadingAnomaly::BelowPrevious { previous_km } => ODOMETER_OUT_OF_ORDER
            .with_detail(format!("odometer_km {odometer_km} is below previous_km {previous_km}"))
            .with_extension("previousOdometerKm", previous_km),
        ReadingAnomaly::AboveNext { next_km } => ODOMETER_OUT_OF_ORDER
            .with_detail(format!("odometer_km {odometer_km} exceeds next_km {next_km}"))
            .with_title("A quilometragem é maior que a do abastecimento seguinte. Está certa?")
            .with_extension("nextOdometerKm", next_km),
        ReadingAnomaly::ImplausibleEconomy { km_per_litre } => IMPLAUSIBLE_FUEL_ECONOMY
            .with_detail(format!("odometer_km {odometer_km} gives km_per_litre {km_per_litre}"))
            .with_extension("kmPerLitre", km_per_litre),
    }
}
