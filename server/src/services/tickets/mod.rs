//! Support tickets, opened by a driver or by the system.

pub mod driver;
pub mod staff;

use uuid::Uuid;

use super::text_input::require_paragraphs;
use super::unit_of_work::UnitOfWork;
use crate::db;
use crate::error::{OrNotFound, Refusal, Result};
use crate::schemas::tickets::{NewTicket, StaffTicketSummary, TicketStatus};

const MAX_MESSAGE_LENGTH: usize = 2000;
const TICKET_CLOSED: Refusal =
    Refusal::new(409, "ticket_closed", "Este atendimento já foi encerrado.");

/// Returns the ticket's id, or `None` if the system has already reported this problem.
pub async fn open_ticket(work: &mut UnitOfWork, ticket: NewTicket) -> Result<Option<Uuid>> {
    let current_time = work.current_time;
    Ok(db::tickets::insert_ticket(work, &ticket, current_time).await?)
}

async fn lock_unclosed_ticket(
    work: &mut UnitOfWork,
    ticket_id: Uuid,
) -> Result<StaffTicketSummary> {
    let ticket =
        db::tickets::staff_view::lock_ticket(work, ticket_id).await?.or_not_found("ticket")?;
    if ticket.status == TicketStatus::Closed {
        return Err(TICKET_CLOSED.with_detail(format!("ticket {ticket_id} is closed")).into());
    }
    Ok(ticket)
}

fn require_message(input: &str) -> Result<String> {
    require_paragraphs("message", input, MAX_MESSAGE_LENGTH)
}
