use axum::extract::State;
use utoipa_axum::routes;

use crate::db;
use crate::domain::account::BRANCH;
use crate::domain::cents::Cents;
use crate::error::Result;
use crate::http::driver_auth::Driver;
use crate::http::extract::Json;
use crate::routes::ApiRouter;
use crate::schemas::home::Account;
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default().routes(routes!(get_account))
}

/// Get everything that Home shows
#[utoipa::path(get, path = "/account", tag = "account", responses((status = OK, body = Account)))]
async fn get_account(State(state): State<AppState>, driver: Driver) -> Result<Json<Account>> {
    let current_time = state.clock.now();
    let mut snapshot = db::connection::begin_snapshot(&state.pool).await?;
    let summary =
        db::home::get_account_summary(&mut snapshot, driver.account_id, current_time).await?;
    let recent_transactions =
        db::transactions::list_recent_transactions(&mut snapshot, driver.account_id).await?;
    // Every open order has a hold, so most requests skip this query.
    let open_fuel_orders = if summary.held_cents > Cents::ZERO {
        db::fuel::orders::list_open_account_orders(&mut snapshot, driver.account_id, current_time)
            .await?
    } else {
        Vec::new()
    };
    let card_held_cents = if summary.held_cents > Cents::ZERO {
        db::cards::authorisations::sum_open_holds(&mut snapshot, driver.account_id).await?
    } else {
        Cents::ZERO
    };

    let pin_lock = summary.get_pin_lock();
    Ok(Json(Account {
        id: driver.account_id,
        name: summary.name,
        kyc_status: summary.kyc_status,
        status: summary.status,
        branch: BRANCH.to_owned(),
        number: summary.number.to_string(),
        balance_cents: summary.balance_cents,
        held_cents: summary.held_cents,
        card_held_cents,
        available_cents: summary.balance_cents - summary.held_cents,
        receivable_cents: summary.receivable_cents,
        month_cashback_cents: summary.month_cashback_cents,
        recent_transactions,
        open_fuel_orders,
        open_fuel_reservation_id: summary.open_fuel_reservation_id,
        pin_locked_until: pin_lock.get_lock_end(current_time),
        is_pin_recovery_required: pin_lock.is_recovery_required(),
        has_unread_notifications: summary.has_unread_notifications,
        server_time: current_time,
    }))
}
