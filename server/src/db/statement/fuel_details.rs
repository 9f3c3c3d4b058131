use std::collections::HashMap;

use sqlx::PgConnection;
use uuid::Uuid;

use crate::domain::fuel::order::{CashbackStatus, FuelType};
use crate::schemas::statement::fuel_details::FuelReceiptDetails;

pub async fn list_fuel_details(
    connection: &mut PgConnection,
    transaction_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, FuelReceiptDetails>> {
    let rows = sqlx::query_as!(
        FuelReceiptDetails,
        r#"SELECT requested_id AS "transaction_id!", id AS order_id, pump_number,
                  fuel_type AS "fuel_type: FuelType", max_cents, litres_milli AS "litres_milli!",
                  price_per_litre_cents AS "price_per_litre_cents!", cashback_cents_per_litre,
                  cashback_cents, cashback_status AS "cashback_status: CashbackStatus",
                  cashback_credit_at, odometer_km
           FROM unnest($1::uuid[]) AS requested_id
           JOIN fuel_orders
             ON transaction_id = requested_id OR cashback_transaction_id = requested_id"#,
        transaction_ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(rows.into_iter().map(|details| (details.transaction_id, details)).collect())
}
