use sqlx::PgConnection;
use uuid::Uuid;

use crate::domain::fuel::order::FuelType;
use crate::schemas::fuel::economy::Truck;

pub async fn find_truck(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Option<Truck>> {
    sqlx::query_as!(
        Truck,
        r#"SELECT plate, tank_litres, fuel_type AS "fuel_type: FuelType"
           FROM trucks WHERE account_id = $1"#,
        account_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn upsert_truck(
    connection: &mut PgConnection,
    account_id: Uuid,
    truck: &Truck,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO trucks (account_id, plate, tank_litres, fuel_type) VALUES ($1, $2, $3, $4)
         ON CONFLICT (account_id) DO UPDATE SET plate = $2, tank_litres = $3, fuel_type = $4",
        account_id,
        truck.plate,
        truck.tank_litres,
        truck.fuel_type as FuelType,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_truck(connection: &mut PgConnection, account_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM trucks WHERE account_id = $1", account_id)
        .execute(connection)
        .await?;
    Ok(())
}
