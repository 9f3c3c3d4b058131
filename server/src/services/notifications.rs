use jiff::Timestamp;
use uuid::Uuid;

use super::unit_of_work::UnitOfWork;
use crate::db;
use crate::error::{Problem, Result};
use crate::events::EventKind;
use crate::schemas::notifications::{NewNotification, NotificationCategory, NotificationSubject};
use crate::state::AppState;

/// Stores the notification with the change that it reports. A job pushes it after the commit.
pub async fn notify_driver(work: &mut UnitOfWork, notification: NewNotification) -> Result<()> {
    let current_time = work.current_time;
    work.queue_event(notification.account_id, EventKind::DataChanged);
    Ok(db::notifications::insert_notification(work, &notification, current_time).await?)
}

/// Notifies the driver of a change that an intruder could have made, such as a sign-in.
pub async fn notify_account_change(
    work: &mut UnitOfWork,
    account_id: Uuid,
    title: &str,
    body: &str,
) -> Result<()> {
    notify_account_subject(work, account_id, NotificationSubject::Security, title, body).await
}

/// Sends a notification in the `account` category, which cannot be muted.
pub async fn notify_account_subject(
    work: &mut UnitOfWork,
    account_id: Uuid,
    subject_type: NotificationSubject,
    title: &str,
    body: &str,
) -> Result<()> {
    let notification = NewNotification {
        account_id,
        category: NotificationCategory::Account,
        subject_type,
        subject_id: account_id,
        title: title.to_owned(),
        body: body.to_owned(),
    };
    notify_driver(work, notification).await
}

pub async fn mark_notifications_read(
    state: &AppState,
    account_id: Uuid,
    read_until: Timestamp,
) -> Result<()> {
    let mut work = UnitOfWork::begin(state).await?;
    // A marker in the future would hide notifications that do not exist yet.
    let read_until = read_until.clamp(Timestamp::UNIX_EPOCH, work.current_time);
    db::notifications::advance_read_marker(&mut work, account_id, read_until).await?;
    Ok(work.commit().await?)
}

pub async fn mute_categories(
    state: &AppState,
    account_id: Uuid,
    categories: &[NotificationCategory],
) -> Result<()> {
    if categories.contains(&NotificationCategory::Account) {
        let message = "Os avisos de segurança ficam sempre ligados.";
        return Err(Problem::from_invalid_field("mutedCategories", message).into());
    }
    let mut connection = state.pool.acquire().await?;
    Ok(db::notifications::save_muted_categories(&mut connection, account_id, categories).await?)
}
