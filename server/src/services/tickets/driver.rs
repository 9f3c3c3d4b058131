use anyhow::Context;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{lock_unclosed_ticket, open_ticket, require_message};
use crate::db;
use crate::db::tickets::{driver_view, messages};
use crate::error::{OrNotFound, Refusal, Result};
use crate::schemas::tickets::{NewTicket, ProblemReport, Ticket, TicketAuthor, TicketKind};
use crate::services::ledger::lock_account;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const MAX_UNCLOSED_REPORTS: usize = 20;
const MAX_UNANSWERED_MESSAGES: usize = 20;

const TOO_MANY_TICKETS: Refusal = Refusal::new(
    422,
    "too_many_tickets",
    "Você já tem muitos atendimentos em aberto. Aguarde a nossa resposta.",
);
const TOO_MANY_MESSAGES: Refusal = Refusal::new(
    422,
    "too_many_messages",
    "Recebemos as suas mensagens. Aguarde a nossa resposta para enviar outras.",
);

pub async fn get_ticket(
    connection: &mut PgConnection,
    account_id: Uuid,
    ticket_id: Uuid,
) -> Result<Ticket> {
    let summary = driver_view::find_ticket(connection, account_id, ticket_id)
        .await?
        .or_not_found("ticket")?;
    let mut messages = messages::list_messages(connection, ticket_id).await?;
    for message in &mut messages {
        message.staff_name = None;
    }
    Ok(Ticket { summary, messages })
}

/// Opens a ticket about a transaction, or adds the message to the one that is not yet closed.
pub async fn report_problem(
    state: &AppState,
    account_id: Uuid,
    report: &ProblemReport,
) -> Result<Ticket> {
    let text = require_message(&report.message)?;
    let transaction_id = Some(report.transaction_id);
    let mut work = UnitOfWork::begin(state).await?;
    lock_account(&mut work, account_id).await?;
    db::transactions::find_transaction(&mut work, account_id, report.transaction_id)
        .await?
        .or_not_found("transaction")?;

    let reports = db::tickets::list_unclosed_reports(&mut work, account_id).await?;
    let ticket_id = match reports.iter().find(|ticket| ticket.transaction_id == transaction_id) {
        Some(ticket) => {
            append_message(&mut work, account_id, ticket.id, &text).await?;
            ticket.id
        }
        None if reports.len() >= MAX_UNCLOSED_REPORTS => {
            let detail = format!("the account has {MAX_UNCLOSED_REPORTS} unclosed reports");
            return Err(TOO_MANY_TICKETS.with_detail(detail).into());
        }
        None => {
            let fuel_order_id =
                db::tickets::find_fuel_order_id(&mut work, report.transaction_id).await?;
            let ticket = NewTicket {
                kind: TicketKind::DriverReport,
                account_id,
                transaction_id,
                fuel_order_id,
                description: text,
            };
            open_ticket(&mut work, ticket).await?.context("duplicate report under account lock")?
        }
    };
    commit_ticket(work, account_id, ticket_id).await
}

pub async fn send_message(
    state: &AppState,
    account_id: Uuid,
    ticket_id: Uuid,
    message: &str,
) -> Result<Ticket> {
    let text = require_message(message)?;
    let mut work = UnitOfWork::begin(state).await?;
    lock_account(&mut work, account_id).await?;
    append_message(&mut work, account_id, ticket_id, &text).await?;
    commit_ticket(work, account_id, ticket_id).await
}

/// Ignores a repeat of the ticket's last text, which is a retry after a lost response.
async fn append_message(
    work: &mut UnitOfWork,
    account_id: Uuid,
    ticket_id: Uuid,
    text: &str,
) -> Result<()> {
    let Ticket { summary, messages } = get_ticket(work, account_id, ticket_id).await?;
    lock_unclosed_ticket(work, ticket_id).await?;
    let is_retry = match messages.last() {
        Some(message) => message.author == TicketAuthor::Driver && message.text == text,
        None => summary.description == text,
    };
    if is_retry {
        return Ok(());
    }
    let unanswered_count =
        messages.iter().rev().take_while(|message| message.author == TicketAuthor::Driver).count();
    if unanswered_count >= MAX_UNANSWERED_MESSAGES {
        let detail = format!("the ticket has {unanswered_count} unanswered messages");
        return Err(TOO_MANY_MESSAGES.with_detail(detail).into());
    }
    let current_time = work.current_time;
    Ok(messages::insert_message(work, ticket_id, None, text, current_time).await?)
}

async fn commit_ticket(mut work: UnitOfWork, account_id: Uuid, ticket_id: Uuid) -> Result<Ticket> {
    let ticket = get_ticket(&mut work, account_id, ticket_id).await?;
    work.commit().await?;
    Ok(ticket)
}
