use jiff::SignedDuration;
use serde_json::json;
use sqlx::PgPool;
use trecho_server::schemas::notifications::{
    NewNotification, NotificationCategory, NotificationSubject,
};
use trecho_server::services::notifications::notify_driver;
use uuid::Uuid;

use crate::support::app::TestApp;
use crate::support::driver::TestDriver;

/// Creates a `pix` notification one second from now, and returns its subject's id.
pub(super) async fn create_notification(app: &TestApp, driver: &TestDriver, title: &str) -> Uuid {
    let subject_id = Uuid::now_v7();
    let notification = NewNotification {
        account_id: driver.account_id,
        category: NotificationCategory::Pix,
        subject_type: NotificationSubject::Transaction,
        subject_id,
        title: title.to_owned(),
        body: "Você recebeu R$ 10,00.".to_owned(),
    };
    app.advance_clock(SignedDuration::from_secs(1));
    app.change_account(driver, async |work, _| notify_driver(work, notification).await).await;
    subject_id
}

#[sqlx::test]
async fn list_is_paginated_newest_first(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    for index in 1..=31 {
        create_notification(&app, &driver, &format!("Pix {index}")).await;
    }

    let first_page = driver.get("/notifications").await.assert_success();
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = driver.get(&format!("/notifications?cursor={cursor}")).await.assert_success();

    assert_eq!(first_page["items"][0]["title"], "Pix 31");
    assert_eq!(second_page["items"][0]["title"], "Pix 1");
    assert!(second_page["nextCursor"].is_null());
}

#[sqlx::test]
async fn list_excludes_other_drivers(pool: PgPool) {
    let app = TestApp::new(pool).await;
    create_notification(&app, &app.create_driver().await, "Pix recebido").await;

    assert!(app.create_driver().await.client.list_notifications().await.is_empty());
}

#[sqlx::test]
async fn read_marker_covers_only_seen_notifications(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    create_notification(&app, &driver, "Pix 1").await;
    let read_until = app.state.clock.now();
    create_notification(&app, &driver, "Pix 2").await;

    driver.post("/notifications/read", json!({ "readUntil": read_until })).await.assert_success();

    let notifications = driver.client.list_notifications().await;
    assert_eq!([&notifications[0]["isRead"], &notifications[1]["isRead"]], [false, true]);
}

#[sqlx::test]
async fn future_read_marker_does_not_hide_later_notification(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    driver
        .post("/notifications/read", json!({ "readUntil": "2099-01-01T00:00:00Z" }))
        .await
        .assert_success();

    create_notification(&app, &driver, "Pix recebido").await;

    assert!(driver.get_account().await.has_unread_notifications);
}
