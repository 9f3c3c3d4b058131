use sqlx::PgConnection;
use uuid::Uuid;

use super::{lock_unclosed_ticket, require_message};
use crate::db;
use crate::db::tickets::{messages, staff_view};
use crate::error::{OrNotFound, Refusal, Result};
use crate::events::EventKind;
use crate::schemas::audit::{AuditAction, NewAuditEntry};
use crate::schemas::notifications::{NewNotification, NotificationCategory, NotificationSubject};
use crate::schemas::tickets::{StaffTicket, TicketKind};
use crate::services::audit::record_audit_entry;
use crate::services::notifications::notify_driver;
use crate::services::text_input::require_reason;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const TICKET_UNANSWERED: Refusal =
    Refusal::new(409, "ticket_unanswered", "Responda ao motorista antes de encerrar.");

pub async fn get_ticket(connection: &mut PgConnection, ticket_id: Uuid) -> Result<StaffTicket> {
    let summary = staff_view::find_ticket(connection, ticket_id).await?.or_not_found("ticket")?;
    let transaction = match summary.transaction_id {
        Some(id) => db::transactions::find_transaction(connection, summary.account_id, id).await?,
        None => None,
    };
    let messages = messages::list_messages(connection, ticket_id).await?;
    Ok(StaffTicket { summary, transaction, messages })
}

/// Sends a message to the driver. It also makes a system ticket visible in the app.
pub async fn answer_ticket(
    state: &AppState,
    staff_id: Uuid,
    ticket_id: Uuid,
    message: &str,
) -> Result<StaffTicket> {
    let text = require_message(message)?;
    let mut work = UnitOfWork::begin(state).await?;
    let current_time = work.current_time;
    let ticket = lock_unclosed_ticket(&mut work, ticket_id).await?;
    messages::insert_message(&mut work, ticket_id, Some(staff_id), &text, current_time).await?;
    let notification = NewNotification {
        account_id: ticket.account_id,
        category: NotificationCategory::Account,
        subject_type: NotificationSubject::Ticket,
        subject_id: ticket_id,
        title: "Nova mensagem do atendimento".to_owned(),
        body: format!("Toque para ler a resposta do protocolo {}.", ticket.protocol_number),
    };
    notify_driver(&mut work, notification).await?;
    commit_ticket(work, NewAuditEntry::new(staff_id, AuditAction::TicketAnswered, ticket_id)).await
}

/// Closes a ticket. The driver does not see `reason`, so a driver's report needs an answer first.
pub async fn close_ticket(
    state: &AppState,
    staff_id: Uuid,
    ticket_id: Uuid,
    reason: &str,
) -> Result<StaffTicket> {
    let reason = require_reason(reason)?;
    let mut work = UnitOfWork::begin(state).await?;
    let current_time = work.current_time;
    let ticket = lock_unclosed_ticket(&mut work, ticket_id).await?;
    if ticket.kind == TicketKind::DriverReport && !ticket.has_answer {
        let detail = format!("ticket {ticket_id} is a driver_report with no answer");
        return Err(TICKET_UNANSWERED.with_detail(detail).into());
    }
    db::tickets::close_ticket(&mut work, ticket_id, &reason, current_time).await?;
    work.queue_event(ticket.account_id, EventKind::DataChanged);
    let entry = NewAuditEntry::new(staff_id, AuditAction::TicketClosed, ticket_id);
    commit_ticket(work, entry.with_reason(reason)).await
}

/// Records `entry`, commits, and returns the ticket that is its subject.
async fn commit_ticket(mut work: UnitOfWork, entry: NewAuditEntry) -> Result<StaffTicket> {
    let ticket = get_ticket(&mut work, entry.subject_id).await?;
    record_audit_entry(&mut work, entry).await?;
    work.commit().await?;
    Ok(ticket)
}
