use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::db::BATCH_SIZE;
use crate::db::ledger::LockedAccount;
use crate::domain::cents::Cents;
use crate::domain::formats::fuel_codes::PumpCode;
use crate::domain::fuel::order::{
    AUTHORISATION_TIMEOUT, CashbackStatus, FuelOrderParty, FuelOrderStatus, FuelType,
};
use crate::domain::fuel::volume::Millilitres;
use crate::schemas::fuel::locations::PumpLookup;
use crate::schemas::fuel::orders::{FuelOrder, FuelOrderStation};
use crate::schemas::pagination::Cursor;

pub struct NewOrder<'a> {
    pub account_id: Uuid,
    pub hold_id: Uuid,
    pub pump: &'a PumpLookup,
    pub fuel_type: FuelType,
    pub max_cents: Cents,
}

/// Builds a checked query of `FuelOrder` rows from the clauses that follow `FROM fuel_orders`.
macro_rules! select_orders {
    ($clauses:literal, $($arguments:tt)*) => {
        sqlx::query_as!(
            FuelOrder,
            r#"SELECT id, account_id, station_id, hold_id, pump_code, pump_number,
                      (SELECT (name, city, uf, cnpj) FROM stations WHERE id = station_id)
                          AS "station!: FuelOrderStation",
                      confirmation_number, status AS "status: FuelOrderStatus",
                      authorised_fuel_type AS "authorised_fuel_type: FuelType",
                      fuel_type AS "fuel_type: FuelType", max_cents,
                      shown_price_cents AS "shown_price_cents: Cents", cashback_cents_per_litre,
                      litres_milli AS "litres_milli: Millilitres",
                      final_cents AS "final_cents: Cents",
                      price_per_litre_cents AS "price_per_litre_cents: Cents", transaction_id,
                      cashback_cents, cashback_status AS "cashback_status: CashbackStatus",
                      cashback_credit_at, cashback_transaction_id,
                      ended_by AS "ended_by: FuelOrderParty", end_reason, odometer_km,
                      is_full_tank, created_at, expires_at, started_at, settled_at, deadline_at
               FROM fuel_orders "# + $clauses,
            $($arguments)*
        )
    };
}

/// Locks the order's account, which guards the order too. It saves the round trip that reading the
/// account's id for `ledger::lock_account` would take.
pub async fn lock_order_account(
    connection: &mut PgConnection,
    order_id: Uuid,
) -> sqlx::Result<Option<LockedAccount>> {
    sqlx::query_as!(
        LockedAccount,
        "SELECT id, status, kyc_status, balance_cents, held_cents, receivable_cents FROM accounts
         WHERE id = (SELECT account_id FROM fuel_orders WHERE id = $1) FOR NO KEY UPDATE",
        order_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn find_order(
    connection: &mut PgConnection,
    order_id: Uuid,
) -> sqlx::Result<Option<FuelOrder>> {
    select_orders!("WHERE id = $1", order_id).fetch_optional(connection).await
}

/// Returns what the driver has paid the station for `order`, after adjustments and a reversal.
pub async fn get_net_charge(
    connection: &mut PgConnection,
    order: &FuelOrder,
) -> sqlx::Result<Cents> {
    sqlx::query_scalar!(
        r#"SELECT -COALESCE(sum(amount_cents), 0)::bigint AS "net_cents!: Cents" FROM postings
           WHERE transaction_id = ANY (ARRAY(
               SELECT id FROM transactions WHERE id = $2 OR original_transaction_id = $2
               UNION ALL
               SELECT transaction_id FROM adjustments
               WHERE fuel_order_id = $1 AND status = 'approved'))"#,
        order.id,
        order.transaction_id,
    )
    .fetch_one(connection)
    .await
}

/// Lists the authorised orders of the account and of the pump: at most one of each.
pub async fn list_conflicting_orders(
    connection: &mut PgConnection,
    account_id: Uuid,
    pump_code: &PumpCode,
) -> sqlx::Result<Vec<FuelOrder>> {
    select_orders!(
        "WHERE status = 'authorised' AND (account_id = $1 OR pump_code = $2)",
        account_id,
        pump_code.as_str(),
    )
    .fetch_all(connection)
    .await
}

pub async fn list_open_account_orders(
    connection: &mut PgConnection,
    account_id: Uuid,
    current_time: Timestamp,
) -> sqlx::Result<Vec<FuelOrder>> {
    select_orders!(
        "WHERE account_id = $1 AND deadline_at IS NOT NULL
           AND (status = 'dispensing' OR expires_at > $2)
         ORDER BY created_at DESC, id DESC LIMIT 10",
        account_id,
        current_time.to_sqlx(),
    )
    .fetch_all(connection)
    .await
}

/// Sorts newest first, so that a backlog never hides a new authorisation.
pub async fn list_open_station_orders(
    connection: &mut PgConnection,
    station_id: Uuid,
    current_time: Timestamp,
) -> sqlx::Result<Vec<FuelOrder>> {
    select_orders!(
        "WHERE station_id = $1 AND deadline_at IS NOT NULL
           AND (status = 'dispensing' OR expires_at > $2)
         ORDER BY created_at DESC, id DESC LIMIT 500",
        station_id,
        current_time.to_sqlx(),
    )
    .fetch_all(connection)
    .await
}

/// Lists the orders settled from `start_time` up to `cursor`, newest first, reversed ones included.
pub async fn list_station_fill_ups(
    connection: &mut PgConnection,
    station_id: Uuid,
    start_time: Timestamp,
    cursor: Cursor,
    max_row_count: i64,
) -> sqlx::Result<Vec<FuelOrder>> {
    select_orders!(
        "WHERE station_id = $1 AND settled_at >= $2 AND (settled_at, id) < ($3, $4)
         ORDER BY settled_at DESC, id DESC LIMIT $5",
        station_id,
        start_time.to_sqlx(),
        cursor.created_at,
        cursor.id,
        max_row_count,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_overdue_order_ids(
    connection: &mut PgConnection,
    current_time: Timestamp,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM fuel_orders WHERE deadline_at <= $1 ORDER BY deadline_at LIMIT $2",
        current_time.to_sqlx(),
        BATCH_SIZE,
    )
    .fetch_all(connection)
    .await
}

pub async fn insert_order(
    connection: &mut PgConnection,
    order: &NewOrder<'_>,
    confirmation_number: &str,
    current_time: Timestamp,
) -> sqlx::Result<Uuid> {
    let station = &order.pump.station;
    sqlx::query_scalar!(
        "INSERT INTO fuel_orders (
             id, account_id, station_id, hold_id, pump_code, pump_number, confirmation_number,
             authorised_fuel_type, fuel_type, max_cents, shown_price_cents,
             cashback_cents_per_litre, created_at, expires_at, deadline_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $8, $9, $10, $11, $12, $13, $13) RETURNING id",
        Uuid::now_v7(),
        order.account_id,
        station.id,
        order.hold_id,
        order.pump.pump_code,
        order.pump.pump_number,
        confirmation_number,
        order.fuel_type as FuelType,
        order.max_cents.0,
        station.get_price(order.fuel_type).map(|price| price.0),
        station.cashback_cents_per_litre.0,
        current_time.to_sqlx(),
        (current_time + AUTHORISATION_TIMEOUT).to_sqlx(),
    )
    .fetch_one(connection)
    .await
}

/// Writes every field that can change after authorisation.
pub async fn update_order(connection: &mut PgConnection, order: &FuelOrder) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE fuel_orders
         SET status = $2, fuel_type = $3, litres_milli = $4, final_cents = $5,
             price_per_litre_cents = $6, transaction_id = $7, cashback_cents = $8,
             cashback_status = $9, cashback_credit_at = $10, cashback_transaction_id = $11,
             ended_by = $12, end_reason = $13, odometer_km = $14, is_full_tank = $15,
             started_at = $16, settled_at = $17, deadline_at = $18
         WHERE id = $1",
        order.id,
        order.status as FuelOrderStatus,
        order.fuel_type as FuelType,
        order.litres_milli as Option<Millilitres>,
        order.final_cents as Option<Cents>,
        order.price_per_litre_cents as Option<Cents>,
        order.transaction_id,
        order.cashback_cents.0,
        order.cashback_status as Option<CashbackStatus>,
        order.cashback_credit_at,
        order.cashback_transaction_id,
        order.ended_by as Option<FuelOrderParty>,
        order.end_reason,
        order.odometer_km,
        order.is_full_tank,
        order.started_at,
        order.settled_at,
        order.deadline_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}
