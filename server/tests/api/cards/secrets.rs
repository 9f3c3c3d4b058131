//! Card numbers and card PINs pass through the server, and are never stored or logged.

use regex::Regex;
use serde_json::json;
use sqlx::{AssertSqlSafe, PgPool};
use uuid::Uuid;

use crate::support::app::TestApp;
use crate::support::cards::{CARD_NUMBER, CARD_PIN};
use crate::support::client::ApiClient;
use crate::support::gateway::respond_with_json;
use crate::support::process::capture_log;

/// Calls each route that handles a secret, also with gateway responses that misplace the number.
async fn exchange_secrets(app: &TestApp, session: &ApiClient, virtual_id: Uuid) {
    let physical_id = session.create_active_physical_card().await;
    session.change_card_pin(physical_id, CARD_PIN).await.assert_success();
    session.confirm_card_action("details", virtual_id).await.assert_success();

    app.mock_gateway("GET", "/cards/.+", respond_with_json(json!(CARD_NUMBER))).await;
    app.mock_gateway("PUT", "/cards/.+", respond_with_json(json!({ "last4": CARD_NUMBER }))).await;
    session
        .confirm_card_action("details", virtual_id)
        .await
        .assert_problem(424, "gateway_unavailable");
    session.confirm_card_action("replace", virtual_id).await.assert_success();
}

#[track_caller]
fn assert_no_secret(text: &str) {
    // The boundaries exclude the same four digits inside an id, a hash or a timestamp.
    let pattern = Regex::new(&format!(r"{CARD_NUMBER}|[^\w.-]{CARD_PIN}[^\w-]")).unwrap();
    assert_eq!(text.lines().find(|line| pattern.is_match(line)), None);
}

async fn dump_database(pool: &PgPool) -> String {
    let queries: Vec<String> = sqlx::query_scalar(
        "SELECT format('SELECT record::text FROM %I AS record', tablename)
         FROM pg_tables WHERE schemaname = 'public'",
    )
    .fetch_all(pool)
    .await
    .unwrap();
    let rows: Vec<String> = sqlx::query_scalar(AssertSqlSafe(queries.join(" UNION ALL ")))
        .fetch_all(pool)
        .await
        .unwrap();
    rows.join("\n")
}

#[sqlx::test]
async fn database_has_no_card_number_or_card_pin(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(0).await;

    exchange_secrets(&app, &driver, card_id).await;

    let dump = dump_database(&app.state.pool).await;
    assert!(dump.contains("MARTA O PRADO"));
    assert_no_secret(&dump);
}

#[sqlx::test]
async fn debug_log_has_no_card_number_or_card_pin(pool: PgPool) {
    let mut app = TestApp::with_card_gateway(pool).await;
    app.settings.insert("RUST_LOG".to_owned(), "debug".to_owned());
    // The child process checks the session against the system clock.
    app.set_clock(&jiff::Timestamp::now().to_string());
    let (driver, card_id) = app.create_cardholder(0).await;

    let ((), log) = capture_log(&mut app, async |app| {
        exchange_secrets(app, &app.client.with_token(&driver.token), card_id).await;
    })
    .await;

    assert!(log.contains("/card/details") && log.contains("last4 has 16 bytes"));
    assert_no_secret(&log);
}
