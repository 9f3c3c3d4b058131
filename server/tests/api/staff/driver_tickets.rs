use serde_json::json;
use sqlx::PgPool;
use trecho_server::domain::cents::Cents;
use trecho_server::schemas::pagination::Page;
use trecho_server::schemas::tickets::{Ticket, TicketStatus, TicketSummary};
use uuid::Uuid;

use crate::support::app::TestApp;
use crate::support::client::ApiResponse;
use crate::support::driver::TestDriver;

async fn report_problem(driver: &TestDriver, transaction_id: Uuid, message: &str) -> ApiResponse {
    driver.post("/tickets", json!({ "transactionId": transaction_id, "message": message })).await
}

/// Credits R$ 50,00 and reports a problem with that transaction.
pub async fn create_report(app: &TestApp, driver: &TestDriver) -> TicketSummary {
    let transaction = app.credit_driver(driver, 5_000).await;
    report_problem(driver, transaction.id, "Não reconheço.").await.parse_body::<Ticket>().summary
}

pub async fn send_message(driver: &TestDriver, ticket_id: Uuid, message: &str) -> ApiResponse {
    driver.post(&format!("/tickets/{ticket_id}/messages"), json!({ "message": message })).await
}

#[sqlx::test]
async fn report_opens_ticket_with_protocol_number(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let ticket = create_report(&app, &app.create_driver().await).await;

    assert_eq!(ticket.protocol_number, "100001");
    assert_eq!(ticket.status, TicketStatus::Open);
    assert_eq!(ticket.amount_cents, Some(Cents(5_000)));
}

#[sqlx::test]
async fn message_keeps_line_breaks_and_drops_control_characters(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    let transaction = app.credit_driver(&driver, 100).await;

    let response = report_problem(&driver, transaction.id, " Oi,\0\r\n\r\n<b>ajuda</b>\n").await;

    assert_eq!(response.body["description"], "Oi,\n\n<b>ajuda</b>");
}

#[sqlx::test]
async fn blank_or_overlong_message_is_field_error(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    let transaction = app.credit_driver(&driver, 100).await;

    let blank = report_problem(&driver, transaction.id, " \n ").await;
    let overlong = report_problem(&driver, transaction.id, &"ã".repeat(2001)).await;

    assert_eq!(blank.body["fieldErrors"]["message"], "Preencha este campo.");
    assert_eq!(overlong.body["fieldErrors"]["message"], "Use no máximo 2000 caracteres.");
}

#[sqlx::test]
async fn parallel_retries_open_one_ticket(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    let transaction = app.credit_driver(&driver, 100).await;

    let (first, second) = tokio::join!(
        report_problem(&driver, transaction.id, "Valor errado."),
        report_problem(&driver, transaction.id, "Valor errado."),
    );

    assert_eq!(first.assert_success(), second.assert_success());
}

#[sqlx::test]
async fn second_report_joins_unclosed_ticket(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    let report = create_report(&app, &driver).await;

    let ticket: Ticket =
        report_problem(&driver, report.transaction_id.unwrap(), "É urgente.").await.parse_body();

    assert_eq!(ticket.summary.id, report.id);
    assert_eq!(ticket.messages[0].text, "É urgente.");
}

#[sqlx::test]
async fn list_has_own_tickets_newest_first(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    let (older, newer) = (create_report(&app, &driver).await, create_report(&app, &driver).await);
    create_report(&app, &app.create_driver().await).await;

    let page: Page<TicketSummary> = driver.get("/tickets").await.parse_body();

    assert_eq!(page.items.iter().map(|ticket| ticket.id).collect::<Vec<_>>(), [newer.id, older.id]);
}

#[sqlx::test]
async fn ticket_and_transaction_of_another_driver_are_not_found(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let ticket = create_report(&app, &app.create_driver().await).await;
    let other_driver = app.create_driver().await;

    for response in [
        other_driver.get(&format!("/tickets/{}", ticket.id)).await,
        send_message(&other_driver, ticket.id, "Oi").await,
        report_problem(&other_driver, ticket.transaction_id.unwrap(), "Oi").await,
    ] {
        response.assert_problem(404, "not_found");
    }
}

#[sqlx::test]
async fn blocked_account_can_report_problem(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    app.set_account_status(&driver, "blocked").await;

    assert_eq!(create_report(&app, &driver).await.status, TicketStatus::Open);
}

#[sqlx::test]
async fn account_has_at_most_20_unclosed_reports(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    for _ in 0..20 {
        create_report(&app, &driver).await;
    }
    let transaction = app.credit_driver(&driver, 100).await;

    report_problem(&driver, transaction.id, "Oi").await.assert_problem(422, "too_many_tickets");
}

#[sqlx::test]
async fn ticket_has_at_most_20_unanswered_messages(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    let ticket = create_report(&app, &driver).await;
    for index in 0..20 {
        send_message(&driver, ticket.id, &format!("Mensagem {index}")).await.assert_success();
    }

    send_message(&driver, ticket.id, "Oi").await.assert_problem(422, "too_many_messages");
}
