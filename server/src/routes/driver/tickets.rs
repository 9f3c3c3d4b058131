use axum::extract::State;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::db::tickets::driver_view;
use crate::error::Result;
use crate::http::driver_auth::Driver;
use crate::http::extract::{Json, Path, Query};
use crate::routes::ApiRouter;
use crate::schemas::pagination::{Page, PageQuery};
use crate::schemas::tickets::{NewTicketMessage, ProblemReport, Ticket, TicketSummary};
use crate::services::tickets;
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(list_tickets, report_problem))
        .routes(routes!(get_ticket))
        .routes(routes!(send_ticket_message))
}

/// List the driver's support tickets, newest first
#[utoipa::path(get, path = "/tickets", tag = "tickets", params(PageQuery),
    responses((status = OK, body = Page<TicketSummary>)))]
async fn list_tickets(
    State(state): State<AppState>,
    driver: Driver,
    Query(page): Query<PageQuery>,
) -> Result<Json<Page<TicketSummary>>> {
    let mut connection = state.pool.acquire().await?;
    let cursor = page.cursor.unwrap_or_default();
    Ok(Json(driver_view::list_tickets(&mut connection, driver.account_id, cursor).await?))
}

/// Report a problem with a transaction
///
/// While the transaction has a ticket that is not closed, the message joins that ticket. A retry
/// adds nothing.
#[utoipa::path(post, path = "/tickets", tag = "tickets", request_body = ProblemReport,
    responses((status = OK, body = Ticket)))]
async fn report_problem(
    State(state): State<AppState>,
    driver: Driver,
    Json(report): Json<ProblemReport>,
) -> Result<Json<Ticket>> {
    tickets::driver::report_problem(&state, driver.account_id, &report).await.map(Json)
}

/// Get a ticket with its messages
#[utoipa::path(get, path = "/tickets/{id}", tag = "tickets",
    responses((status = OK, body = Ticket)))]
async fn get_ticket(
    State(state): State<AppState>,
    driver: Driver,
    Path(id): Path<Uuid>,
) -> Result<Json<Ticket>> {
    let mut connection = state.pool.acquire().await?;
    tickets::driver::get_ticket(&mut connection, driver.account_id, id).await.map(Json)
}

/// Add a message to a ticket and return it to the staff's queue
#[utoipa::path(post, path = "/tickets/{id}/messages", tag = "tickets",
    request_body = NewTicketMessage, responses((status = OK, body = Ticket)))]
async fn send_ticket_message(
    State(state): State<AppState>,
    driver: Driver,
    Path(id): Path<Uuid>,
    Json(body): Json<NewTicketMessage>,
) -> Result<Json<Ticket>> {
    tickets::driver::send_message(&state, driver.account_id, id, &body.message).await.map(Json)
}
