use std::ops::RangeInclusive;

use uuid::Uuid;

use crate::db;
use crate::domain::formats::plate::Plate;
use crate::error::{OrInvalidField, Problem, Result};
use crate::schemas::fuel::economy::Truck;
use crate::state::AppState;

const TANK_LITRES_RANGE: RangeInclusive<i32> = 20..=3000;

pub async fn save_truck(state: &AppState, account_id: Uuid, truck: Truck) -> Result<Truck> {
    let plate = truck.plate.as_deref().filter(|plate| !plate.trim().is_empty());
    let plate = plate.map(Plate::parse).transpose().or_invalid_field("plate")?;
    if !TANK_LITRES_RANGE.contains(&truck.tank_litres) {
        let message = "O tanque deve ter de 20 a 3.000 litros.";
        return Err(Problem::from_invalid_field("tankLitres", message).into());
    }
    if !truck.fuel_type.is_diesel() {
        return Err(Problem::from_invalid_field("fuelType", "Escolha diesel S10 ou S500.").into());
    }
    let truck = Truck { plate: plate.map(|plate| plate.as_str().to_owned()), ..truck };
    db::fuel::trucks::upsert_truck(&mut *state.pool.acquire().await?, account_id, &truck).await?;
    Ok(truck)
}
