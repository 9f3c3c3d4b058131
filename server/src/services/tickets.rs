use uuid::Uuid;

use super::unit_of_work::UnitOfWork;
use crate::db;
use crate::error::Result;
use crate::schemas::tickets::NewTicket;

/// Returns the ticket's id, or `None` if the system has already reported this problem.
pub async fn open_ticket(work: &mut UnitOfWork, ticket: NewTicket) -> Result<Option<Uuid>> {
    let current_time = work.current_time;
    Ok(db::tickets::insert_ticket(work, &ticket, current_time).await?)
}
