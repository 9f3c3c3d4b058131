use jiff::{SignedDuration, Timestamp};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::db;
use crate::db::fuel::economy::DieselTotals;
use crate::domain::fuel::economy::{
    Consumption, DieselPurchase, calculate_consumptions, find_previous_reading,
};
use crate::domain::fuel::pricing::calculate_price_per_litre;
use crate::domain::period::{Period, list_chart_months};
use crate::error::Result;
use crate::schemas::fuel::economy::{DieselOrder, EconomyMonth, FillUp, FuelEconomy};
use crate::schemas::pagination::{Cursor, Page};

/// How far from a fill-up its neighbouring odometer readings are looked for.
pub(super) const READING_WINDOW: SignedDuration = SignedDuration::from_hours(180 * 24);

pub async fn get_fuel_economy(
    connection: &mut PgConnection,
    account_id: Uuid,
    cursor: Cursor,
    current_time: Timestamp,
) -> Result<FuelEconomy> {
    let periods = list_chart_months(current_time);
    let start_time = periods[0].start_time;
    let totals = db::fuel::economy::list_diesel_totals(connection, account_id, &periods).await?;
    let time_range = start_time - READING_WINDOW..Timestamp::MAX;
    let orders = db::fuel::economy::list_diesel_orders(connection, account_id, time_range).await?;

    let mut fill_ups = build_fill_ups(orders);
    fill_ups.retain(|fill_up| fill_up.order.settled_at.to_jiff() >= start_time);
    let consumption: Consumption = fill_ups.iter().map(|fill_up| fill_up.consumption).sum();
    let months = periods.iter().zip(totals);
    let months = months.map(|(period, totals)| build_month(period, totals, &fill_ups)).collect();

    fill_ups.retain(|FillUp { order, .. }| {
        (order.settled_at, order.order_id) < (cursor.created_at, cursor.id)
    });
    fill_ups.reverse();
    let Page { items, next_cursor } = Page::from_rows(fill_ups, |FillUp { order, .. }| {
        Cursor::new(order.settled_at, order.order_id)
    });
    Ok(FuelEconomy { figures: consumption.into(), months, items, next_cursor })
}

/// Adds the economy figures to `orders`, which are sorted oldest first. An implausible consumption
/// gives none: it usually means diesel bought outside the app.
pub(super) fn build_fill_ups(orders: Vec<DieselOrder>) -> Vec<FillUp> {
    let purchases: Vec<_> = orders.iter().map(DieselPurchase::from).collect();
    let consumptions = calculate_consumptions(&purchases);
    let build_fill_up = |(index, order): (usize, DieselOrder)| {
        let consumption = consumptions[index].filter(Consumption::is_plausible).unwrap_or_default();
        let previous_odometer_km = find_previous_reading(&purchases, index);
        FillUp { order, figures: consumption.into(), previous_odometer_km, consumption }
    };
    orders.into_iter().enumerate().map(build_fill_up).collect()
}

fn build_month(period: &Period, totals: DieselTotals, fill_ups: &[FillUp]) -> EconomyMonth {
    let consumption: Consumption = fill_ups
        .iter()
        .filter(|fill_up| period.contains_instant(fill_up.order.settled_at.to_jiff()))
        .map(|fill_up| fill_up.consumption)
        .sum();
    EconomyMonth {
        month: period.format_month(),
        fill_up_count: totals.fill_up_count,
        litres_milli: totals.litres_milli,
        spent_cents: totals.spent_cents,
        average_price_cents: calculate_price_per_litre(totals.spent_cents, totals.litres_milli),
        figures: consumption.into(),
    }
}
