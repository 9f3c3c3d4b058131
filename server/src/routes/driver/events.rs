use std::convert::Infallible;
use std::time::Duration;

use axum::extract::State;
use axum::response::sse::{Event, KeepAlive, Sse};
use futures_util::{Stream, StreamExt, stream};
use utoipa_axum::routes;

use crate::events::{EventKind, Subscription};
use crate::http::driver_auth::Driver;
use crate::routes::ApiRouter;
use crate::services::sessions::authenticate_session;
use crate::state::AppState;

const KEEP_ALIVE_INTERVAL: Duration = Duration::from_secs(25);

pub fn routes() -> ApiRouter {
    ApiRouter::default().routes(routes!(stream_events))
}

/// Stream invalidation events
///
/// A `changed` event follows each commit that concerns the account, and a comment is sent every
/// 25 seconds. Events are not replayed: read the data again after connecting. The stream ends with
/// its session.
#[utoipa::path(get, path = "/events", tag = "account",
    responses((status = OK, content_type = "text/event-stream", body = String)))]
async fn stream_events(
    State(state): State<AppState>,
    driver: Driver,
) -> Sse<impl Stream<Item = Result<Event, Infallible>>> {
    let shutdown = state.shutdown.clone().cancelled_owned();
    let subscription = state.events.subscribe(driver.account_id);
    let changes = stream::unfold(subscription, move |subscription| {
        receive_change(state.clone(), driver, subscription)
    });
    // The first comment makes proxies and HTTP clients deliver the response headers.
    let events = stream::iter([Event::default().comment("connected")]).chain(changes);
    Sse::new(events.take_until(shutdown).map(Ok))
        .keep_alive(KeepAlive::new().interval(KEEP_ALIVE_INTERVAL))
}

async fn receive_change(
    state: AppState,
    driver: Driver,
    mut subscription: Subscription,
) -> Option<(Event, Subscription)> {
    if subscription.receive_event().await == EventKind::SessionsChanged {
        // Boxed, so that an idle stream does not reserve the query's large future.
        Box::pin(authenticate_session(&state, driver.session_id)).await.ok()?;
    }
    Some((Event::default().event("changed").data("{}"), subscription))
}
