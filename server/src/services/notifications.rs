use super::unit_of_work::UnitOfWork;
use crate::db;
use crate::error::Result;
use crate::events::EventKind;
use crate::schemas::notifications::NewNotification;

/// Stores the notification with the change that it reports. A job pushes it after the commit.
pub async fn notify_driver(work: &mut UnitOfWork, notification: NewNotification) -> Result<()> {
    let current_time = work.current_time;
    work.queue_event(notification.account_id, EventKind::DataChanged);
    Ok(db::notifications::insert_notification(work, &notification, current_time).await?)
}
