use serde_json::{Value, json};
use uuid::Uuid;

use super::profile::get_profile;
use crate::db;
use crate::db::accounts::data_export::{
    export_fuel_orders, export_identity_reviews, export_notifications, export_tickets,
    export_transactions,
};
use crate::db::cards::authorisations::list_all_authorisations;
use crate::error::Result;
use crate::schemas::secret::Secret;
use crate::services::pins::verify_pin;
use crate::services::pix;
use crate::state::AppState;

/// Returns the driver's data, with no secret or hash.
pub async fn export_driver_data(state: &AppState, account_id: Uuid, pin: &Secret) -> Result<Value> {
    verify_pin(state, account_id, pin).await?;

    let mut snapshot = db::connection::begin_snapshot(&state.pool).await?;
    let connection = &mut *snapshot;
    Ok(json!({
        "exportedAt": state.clock.now(),
        "profile": get_profile(connection, &state.config, account_id).await?,
        "identityReviews": export_identity_reviews(connection, account_id).await?,
        "transactions": export_transactions(connection, account_id).await?,
        "pixKeys": pix::keys::list_keys(connection, account_id).await?,
        "pixLimits": pix::limits::get_limits(connection, account_id, state.clock.now()).await?,
        "bills": db::bills::records::export_bills(connection, account_id).await?,
        "truck": db::fuel::trucks::find_truck(connection, account_id).await?,
        "fuelOrders": export_fuel_orders(connection, account_id).await?,
        "cards": db::cards::lifecycle::list_all_cards(connection, account_id).await?,
        "cardAuthorisations": list_all_authorisations(connection, account_id).await?,
        "tickets": export_tickets(connection, account_id).await?,
        "notifications": export_notifications(connection, account_id).await?,
    }))
}
