//! Fuel economy by the full-tank method: the diesel bought after one full tank, up to and including
//! the next, is the diesel burnt between their odometer readings.

use std::ops::RangeInclusive;

use derive_more::{Add, Sum};

use super::volume::{MILLILITRES_PER_LITRE, Millilitres};
use crate::domain::cents::Cents;

const PLAUSIBLE_KM_PER_LITRE: RangeInclusive<f64> = 0.5..=12.0;

#[derive(Clone, Copy)]
pub struct DieselPurchase {
    pub volume: Millilitres,
    pub cost: Cents,
    pub odometer_km: Option<i32>,
    pub is_full_tank: bool,
}

/// The distance driven and the diesel burnt between full tanks.
#[derive(Clone, Copy, Debug, Default, PartialEq, Add, Sum)]
pub struct Consumption {
    pub distance_km: i64,
    pub volume: Millilitres,
    pub cost: Cents,
}

impl Consumption {
    /// Rounds to two decimals.
    pub fn calculate_km_per_litre(self) -> Option<f64> {
        let ratio = (self.distance_km * MILLILITRES_PER_LITRE) as f64 / self.volume.0 as f64;
        ratio.is_finite().then(|| (ratio * 100.0).round() / 100.0)
    }

    /// Rounds to the nearest centavo.
    pub fn calculate_cents_per_km(self) -> Option<Cents> {
        (self.cost.0 + self.distance_km / 2).checked_div(self.distance_km).map(Cents)
    }

    pub fn is_plausible(&self) -> bool {
        self.calculate_km_per_litre().is_some_and(|ratio| PLAUSIBLE_KM_PER_LITRE.contains(&ratio))
    }
}

#[derive(Debug, PartialEq)]
pub enum ReadingAnomaly {
    BelowPrevious { previous_km: i32 },
    AboveNext { next_km: i32 },
    ImplausibleEconomy { km_per_litre: f64 },
}

/// Returns, for each of `purchases` (oldest first), the consumption that ends at it. A reading
/// below the previous one starts a new series, as after a change of truck.
pub fn calculate_consumptions(purchases: &[DieselPurchase]) -> Vec<Option<Consumption>> {
    let mut consumptions = vec![None; purchases.len()];
    let mut accumulated = Consumption::default();
    let (mut start_km, mut previous_km) = (None, 0);
    for (index, purchase) in purchases.iter().enumerate() {
        accumulated.volume += purchase.volume;
        accumulated.cost += purchase.cost;
        let Some(odometer_km) = purchase.odometer_km.map(i64::from) else { continue };
        if odometer_km < previous_km {
            start_km = None;
        }
        previous_km = odometer_km;
        if purchase.is_full_tank {
            consumptions[index] = start_km
                .map(|start_km| Consumption { distance_km: odometer_km - start_km, ..accumulated });
            start_km = Some(odometer_km);
            accumulated = Consumption::default();
        }
    }
    consumptions
}

pub fn find_previous_reading(purchases: &[DieselPurchase], index: usize) -> Option<i32> {
    purchases[..index].iter().rev().find_map(|purchase| purchase.odometer_km)
}

/// Returns the reason to question the reading of `purchases[index]`, if there is one.
pub fn find_reading_anomaly(purchases: &[DieselPurchase], index: usize) -> Option<ReadingAnomaly> {
    let odometer_km = purchases[index].odometer_km?;
    let previous_reading = find_previous_reading(purchases, index);
    if let Some(previous_km) = previous_reading.filter(|km| *km > odometer_km) {
        return Some(ReadingAnomaly::BelowPrevious { previous_km });
    }
    let next_reading = purchases[index + 1..].iter().find_map(|purchase| purchase.odometer_km);
    if let Some(next_km) = next_reading.filter(|km| *km < odometer_km) {
        return Some(ReadingAnomaly::AboveNext { next_km });
    }
    if !purchases[index].is_full_tank {
        return None;
    }
    // A full tank ends one consumption and starts the next.
    let consumptions = calculate_consumptions(purchases);
    let adjacent = [consumptions[index], consumptions[index + 1..].iter().find_map(|next| *next)];
    let implausible =
        adjacent.into_iter().flatten().find(|consumption| !consumption.is_plausible())?;
    Some(ReadingAnomaly::ImplausibleEconomy { km_per_litre: implausible.calculate_km_per_litre()? })
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_partial_tank(litres: i64) -> DieselPurchase {
        let (volume, cost) = (Millilitres(litres * 1000), Cents(litres * 600));
        DieselPurchase { volume, cost, odometer_km: None, is_full_tank: false }
    }

    fn build_full_tank(litres: i64, odometer_km: i32) -> DieselPurchase {
        let odometer_km = Some(odometer_km);
        DieselPurchase { odometer_km, is_full_tank: true, ..build_partial_tank(litres) }
    }

    fn list_km_per_litre(purchases: &[DieselPurchase]) -> Vec<Option<f64>> {
        let consumptions = calculate_consumptions(purchases).into_iter();
        consumptions.map(|consumption| consumption?.calculate_km_per_litre()).collect()
    }

    #[test]
    fn partial_tank_counts_towards_next_full_tank() {
        let purchases =
            [build_full_tank(500, 10_000), build_partial_tank(100), build_full_tank(300, 11_000)];
        assert_eq!(list_km_per_litre(&purchases), [None, None, Some(2.5)]);
    }

    #[test]
    fn lower_reading_starts_new_series() {
        let purchases =
            [build_full_tank(500, 900_000), build_full_tank(400, 100), build_full_tank(200, 700)];
        assert_eq!(list_km_per_litre(&purchases), [None, None, Some(3.0)]);
    }

    #[test]
    fn reading_above_next_reading_is_an_anomaly() {
        let purchases = [build_full_tank(500, 12_000), build_full_tank(400, 11_000)];
        let anomaly = find_reading_anomaly(&purchases, 0);
        assert_eq!(anomaly, Some(ReadingAnomaly::AboveNext { next_km: 11_000 }));
    }

    #[test]
    fn reading_that_distorts_next_consumption_is_an_anomaly() {
        let purchases = [build_full_tank(500, 1_000), build_full_tank(400, 11_000)];
        let anomaly = find_reading_anomaly(&purchases, 0);
        assert_eq!(anomaly, Some(ReadingAnomaly::ImplausibleEconomy { km_per_litre: 25.0 }));
    }

    #[test]
    fn empty_consumption_has_no_figures() {
        assert_eq!(Consumption::default().calculate_km_per_litre(), None);
        assert_eq!(Consumption::default().calculate_cents_per_km(), None);
    }
}
