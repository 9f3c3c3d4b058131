//! Station and ATM search. A position alone gives one page of the nearest locations, from the
//! index. Any other search sorts all its matches by computed keys, so its cursor is an offset.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::db;
use crate::domain::cents::Cents;
use crate::domain::fuel::location::Position;
use crate::domain::fuel::order::FuelType;
use crate::domain::fuel::pricing::calculate_tank_saving;
use crate::domain::fuel::search::SearchPatterns;
use crate::error::{Problem, Result};
use crate::schemas::fuel::locations::{
    Atm, LocationQuery, PositionQuery, Station, StationList, StationSort, StationSortQuery,
};
use crate::schemas::pagination::{PAGE_SIZE, Page};
use crate::services::text_input::require_max_length;

const MAX_QUERY_LENGTH: usize = 100;
const NEAREST_COUNT: i64 = PAGE_SIZE as i64;

pub struct LocationSearch {
    pub query: String,
    pub offset: i64,
    position: Option<Position>,
}

impl LocationSearch {
    pub fn new(location_query: LocationQuery, position_query: PositionQuery) -> Result<Self> {
        let query = location_query.query.unwrap_or_default().trim().to_owned();
        let query = require_max_length("query", query, MAX_QUERY_LENGTH)?;
        let PositionQuery { lat, lng } = position_query;
        let position = lat.zip(lng).and_then(|(lat, lng)| Position::new(lat, lng));
        if position.is_none() && lat.or(lng).is_some() {
            let problem = Problem::from_invalid_field("lat", "A localização não é válida.");
            let detail = "lat (-90 to 90) and lng (-180 to 180) are required together".to_owned();
            return Err(Problem { detail, ..problem }.into());
        }
        Ok(Self { query, offset: location_query.cursor.unwrap_or(0).into(), position })
    }

    /// Builds a page from up to `PAGE_QUERY_LIMIT` rows that start at the offset.
    pub fn build_page<T>(&self, mut rows: Vec<T>) -> Page<T> {
        let next_offset = self.offset + PAGE_SIZE as i64;
        let next_cursor = (rows.len() > PAGE_SIZE).then(|| next_offset.to_string());
        rows.truncate(PAGE_SIZE);
        Page { items: rows, next_cursor }
    }

    fn get_position_without_query(&self) -> Option<Position> {
        self.position.filter(|_| self.query.is_empty())
    }
}

pub async fn search_atms(
    connection: &mut PgConnection,
    search: &LocationSearch,
) -> Result<Page<Atm>> {
    if let Some(position) = search.get_position_without_query() {
        return Ok(db::fuel::atms::list_nearest_atms(connection, position, NEAREST_COUNT)
            .await?
            .into());
    }
    let patterns = SearchPatterns::new(&search.query);
    let atms =
        db::fuel::atms::list_matching_atms(connection, &patterns, search.position, search.offset)
            .await?;
    Ok(search.build_page(atms))
}

pub async fn search_stations(
    connection: &mut PgConnection,
    account_id: Uuid,
    search: &LocationSearch,
    sort_query: StationSortQuery,
) -> Result<StationList> {
    let truck = db::fuel::trucks::find_truck(connection, account_id).await?;
    let (tank_litres, truck_fuel_type) =
        truck.map(|truck| (truck.tank_litres, truck.fuel_type)).unzip();
    let fuel_type = sort_query.fuel_type.or(truck_fuel_type).unwrap_or(FuelType::DieselS10);
    let sort_fuel_type = (sort_query.sort == Some(StationSort::Price)).then_some(fuel_type);

    let nearest_stations = list_nearest_stations(connection, search).await?;
    let baseline_price =
        nearest_stations.first().and_then(|nearest| nearest.get_net_price(fuel_type));
    let mut stations = if search.get_position_without_query().is_some() {
        sort_by_net_price(nearest_stations, sort_fuel_type)
    } else {
        let (patterns, position) = (SearchPatterns::new(&search.query), search.position);
        db::fuel::search::list_matching_stations(
            connection,
            &patterns,
            position,
            sort_fuel_type,
            search.offset,
        )
        .await?
    };
    let calculate_saving = |station: &Station| -> Option<Cents> {
        calculate_tank_saving(baseline_price?, station.get_net_price(fuel_type)?, tank_litres?)
    };
    for station in &mut stations {
        station.saving_cents = calculate_saving(station);
    }
    let Page { items, next_cursor } = search.build_page(stations);
    Ok(StationList { items, next_cursor, fuel_type, tank_litres })
}

/// A search with a query needs only the nearest station, as the baseline of the savings.
async fn list_nearest_stations(
    connection: &mut PgConnection,
    search: &LocationSearch,
) -> sqlx::Result<Vec<Station>> {
    let Some(position) = search.position else { return Ok(Vec::new()) };
    let station_count = if search.query.is_empty() { NEAREST_COUNT } else { 1 };
    db::fuel::search::list_nearest_stations(connection, position, station_count).await
}

/// The sort is stable, so the nearer of two equally priced stations stays first.
fn sort_by_net_price(mut stations: Vec<Station>, fuel_type: Option<FuelType>) -> Vec<Station> {
    if let Some(fuel_type) = fuel_type {
        stations.sort_by_key(|station| station.get_net_price(fuel_type));
    }
    stations
}
