use serde_json::json;
use sqlx::PgPool;
use trecho_server::schemas::audit::{AuditAction, AuditEntry, NewAuditEntry};
use trecho_server::schemas::pagination::Page;
use trecho_server::services::audit::record_audit_entry;
use trecho_server::services::unit_of_work::UnitOfWork;

use crate::support::app::TestApp;
use crate::support::client::ApiClient;

async fn insert_entries(app: &TestApp, entries: impl IntoIterator<Item = NewAuditEntry>) {
    let mut work = UnitOfWork::begin(&app.state).await.unwrap();
    for entry in entries {
        record_audit_entry(&mut work, entry).await.unwrap();
    }
    work.commit().await.unwrap();
}

async fn list_entries(staff: &ApiClient, query: &str) -> Page<AuditEntry> {
    staff.get(&format!("/staff/audit-entries?{query}")).await.parse_body()
}

#[sqlx::test]
async fn entry_names_actor_subject_and_reason(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (analyst, driver) = (app.create_analyst().await, app.create_driver().await);
    let entry = NewAuditEntry::new(analyst.id, AuditAction::PhotoViewed, driver.account_id)
        .with_reason("Conferência")
        .with_details(json!({ "photo": "selfie" }));
    insert_entries(&app, [entry]).await;

    let page = list_entries(&analyst, &format!("subjectId={}", driver.account_id)).await;

    let [entry] = page.items.as_slice() else { panic!("expected 1 entry: {page:?}") };
    assert_eq!(entry.staff_name, "Caio Nogueira");
    assert_eq!(entry.subject_name.as_deref(), Some("Marta Oliveira Prado"));
    assert_eq!(entry.reason.as_deref(), Some("Conferência"));
    assert_eq!(entry.details, json!({ "photo": "selfie" }));
}

#[sqlx::test]
async fn log_is_filtered_by_actor(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (admin, analyst) = (app.create_admin().await, app.create_analyst().await);

    let page = list_entries(&admin, &format!("staffId={}", analyst.id)).await;

    assert_eq!(page.items.iter().map(|entry| entry.staff_id).collect::<Vec<_>>(), [analyst.id]);
}

#[sqlx::test]
async fn log_is_paginated_newest_first(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let admin = app.create_admin().await;
    let entries = (1..=31).map(|number| {
        NewAuditEntry::new(admin.id, AuditAction::StaffAdded, admin.id)
            .with_details(json!({ "number": number }))
    });
    insert_entries(&app, entries).await;

    let first_page = list_entries(&admin, "action=staff_added").await;
    let query = format!("action=staff_added&cursor={}", first_page.next_cursor.unwrap());
    let second_page = list_entries(&admin, &query).await;

    assert_eq!(first_page.items[0].details["number"], 31);
    assert_eq!(second_page.items.len(), 1);
    assert_eq!(second_page.items[0].details["number"], 1);
}

#[sqlx::test]
async fn database_refuses_to_change_log(pool: PgPool) {
    for statement in [
        "UPDATE audit_entries SET reason = ''",
        "DELETE FROM audit_entries",
        "TRUNCATE audit_entries",
    ] {
        let error = sqlx::query(statement).execute(&pool).await.unwrap_err();
        assert!(error.to_string().contains("append-only"), "{statement}: {error}");
    }
}
