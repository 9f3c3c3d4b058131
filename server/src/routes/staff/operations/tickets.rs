use axum::extract::State;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::db::tickets::staff_view;
use crate::error::Result;
use crate::http::extract::{Json, Path, Query};
use crate::http::staff_auth::{PollingStaff, Staff};
use crate::routes::ApiRouter;
use crate::schemas::audit::AuditReason;
use crate::schemas::pagination::{Page, PageQuery};
use crate::schemas::tickets::{NewTicketMessage, StaffTicket, StaffTicketSummary, TicketFilter};
use crate::services::tickets;
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(list_staff_tickets))
        .routes(routes!(get_staff_ticket))
        .routes(routes!(answer_ticket))
        .routes(routes!(close_ticket))
}

/// List tickets: oldest first with `status=open`, otherwise newest first
///
/// This call does not restart the idle timeout, so the console can poll it.
#[utoipa::path(get, path = "/staff/tickets", tag = "staff", params(TicketFilter, PageQuery),
    responses((status = OK, body = Page<StaffTicketSummary>)))]
async fn list_staff_tickets(
    State(state): State<AppState>,
    _staff: PollingStaff,
    Query(filter): Query<TicketFilter>,
    Query(page): Query<PageQuery>,
) -> Result<Json<Page<StaffTicketSummary>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(staff_view::list_tickets(&mut connection, &filter, page.cursor).await?))
}

/// Get a ticket with its transaction and messages
#[utoipa::path(get, path = "/staff/tickets/{id}", tag = "staff",
    responses((status = OK, body = StaffTicket)))]
async fn get_staff_ticket(
    State(state): State<AppState>,
    _staff: Staff,
    Path(id): Path<Uuid>,
) -> Result<Json<StaffTicket>> {
    tickets::staff::get_ticket(&mut *state.pool.acquire().await?, id).await.map(Json)
}

/// Send a message to a ticket's driver
#[utoipa::path(post, path = "/staff/tickets/{id}/answer", tag = "staff",
    request_body = NewTicketMessage, responses((status = OK, body = StaffTicket)))]
async fn answer_ticket(
    State(state): State<AppState>,
    staff: Staff,
    Path(id): Path<Uuid>,
    Json(body): Json<NewTicketMessage>,
) -> Result<Json<StaffTicket>> {
    tickets::staff::answer_ticket(&state, staff.id, id, &body.message).await.map(Json)
}

/// Close a ticket, with a reason that only staff see
#[utoipa::path(post, path = "/staff/tickets/{id}/close", tag = "staff",
    request_body = AuditReason, responses((status = OK, body = StaffTicket)))]
async fn close_ticket(
    State(state): State<AppState>,
    staff: Staff,
    Path(id): Path<Uuid>,
    Json(body): Json<AuditReason>,
) -> Result<Json<StaffTicket>> {
    tickets::staff::close_ticket(&state, staff.id, id, &body.reason).await.map(Json)
}
