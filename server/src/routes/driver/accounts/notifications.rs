use axum::extract::State;
use axum::response::NoContent;
use utoipa_axum::routes;

use crate::db;
use crate::error::Result;
use crate::http::driver_auth::Driver;
use crate::http::extract::{Json, Query};
use crate::routes::ApiRouter;
use crate::schemas::notifications::{
    Notification, NotificationPreferences, NotificationReadMarker, PushRegistration,
};
use crate::schemas::pagination::{Cursor, Page, PageQuery};
use crate::services::accounts::push;
use crate::services::notifications;
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(list_notifications))
        .routes(routes!(mark_notifications_read))
        .routes(routes!(set_notification_preferences))
        .routes(routes!(register_push_device))
}

/// List notifications, newest first
#[utoipa::path(get, path = "/notifications", tag = "notifications", params(PageQuery),
    responses((status = OK, body = Page<Notification>)))]
async fn list_notifications(
    State(state): State<AppState>,
    driver: Driver,
    Query(query): Query<PageQuery>,
) -> Result<Json<Page<Notification>>> {
    let mut connection = state.pool.acquire().await?;
    let cursor = query.cursor.unwrap_or_default();
    let rows =
        db::notifications::list_notifications(&mut connection, driver.account_id, cursor).await?;
    Ok(Json(Page::from_rows(rows, |row| Cursor::new(row.created_at, row.id))))
}

/// Mark notifications as read
#[utoipa::path(post, path = "/notifications/read", tag = "notifications",
    request_body = NotificationReadMarker, responses((status = NO_CONTENT)))]
async fn mark_notifications_read(
    State(state): State<AppState>,
    driver: Driver,
    Json(marker): Json<NotificationReadMarker>,
) -> Result<NoContent> {
    notifications::mark_notifications_read(&state, driver.account_id, marker.read_until).await?;
    Ok(NoContent)
}

/// Choose the categories that are not pushed
#[utoipa::path(put, path = "/profile/notification-preferences", tag = "notifications",
    request_body = NotificationPreferences, responses((status = NO_CONTENT)))]
async fn set_notification_preferences(
    State(state): State<AppState>,
    driver: Driver,
    Json(body): Json<NotificationPreferences>,
) -> Result<NoContent> {
    notifications::mute_categories(&state, driver.account_id, &body.muted_categories).await?;
    Ok(NoContent)
}

/// Send push notifications to this phone until the session ends
#[utoipa::path(put, path = "/push-registration", tag = "notifications",
    request_body = PushRegistration, responses((status = NO_CONTENT)))]
async fn register_push_device(
    State(state): State<AppState>,
    driver: Driver,
    Json(registration): Json<PushRegistration>,
) -> Result<NoContent> {
    push::register_device(&state, driver.account_id, driver.session_id, &registration).await?;
    Ok(NoContent)
}
