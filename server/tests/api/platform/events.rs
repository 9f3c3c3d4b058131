use reqwest::{Method, Response};
use sqlx::PgPool;
use trecho_server::events::relay::relay_events;
use trecho_server::state::AppState;
use uuid::Uuid;

use crate::support::app::TestApp;
use crate::support::client::ApiClient;

pub const CHANGED_EVENT: &str = "event: changed\ndata: {}\n\n";

/// Returns the stream after its opening comment.
pub async fn open_event_stream(client: &ApiClient) -> Response {
    let mut stream = client.build_request(Method::GET, "/events").send().await.unwrap();
    assert_eq!(stream.chunk().await.unwrap().unwrap(), ": connected\n\n");
    stream
}

/// Returns once the relay is listening, which it signals by invalidating every topic.
async fn start_relay(state: &AppState) {
    let mut subscription = state.events.subscribe(Uuid::nil());
    tokio::spawn(relay_events(state.clone()));
    subscription.receive_event().await;
}

#[sqlx::test]
async fn commit_sends_event_to_stream(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    let mut stream = open_event_stream(&driver).await;

    app.credit_driver(&driver, 100).await;

    assert_eq!(stream.chunk().await.unwrap().unwrap(), CHANGED_EVENT);
}

#[sqlx::test]
async fn commit_sends_event_to_stream_on_other_replica(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (replica, replica_client) = app.start_replica().await;
    let _shutdown_guard = replica.shutdown.clone().drop_guard();
    let driver = app.create_driver().await;
    start_relay(&app.state).await;
    start_relay(&replica).await;
    let mut stream = open_event_stream(&replica_client.with_token(&driver.token)).await;

    app.credit_driver(&driver, 100).await;

    assert_eq!(stream.chunk().await.unwrap().unwrap(), CHANGED_EVENT);
}

#[sqlx::test]
async fn stream_ends_with_its_session(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    let stream = open_event_stream(&driver).await;

    app.open_full_session(&driver.phone).await;

    // A stream that stayed open would end in the client's timeout error.
    assert!(stream.text().await.is_ok());
}
