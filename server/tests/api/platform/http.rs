use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;

use crate::support::app::TestApp;

#[sqlx::test]
async fn unknown_route_is_problem_json(pool: PgPool) {
    let response = TestApp::new(pool).await.client.get("/missing").await;

    response.assert_problem(404, "not_found");
    assert_eq!(response.headers["content-type"], "application/problem+json");
}

#[sqlx::test]
async fn unsupported_method_is_problem_json(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.client.delete("/health").await.assert_problem(405, "method_not_allowed");
}

#[sqlx::test]
async fn body_above_limit_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response =
        app.send_webhook("/webhooks/payments", json!({ "reason": "a".repeat(65_536) })).await;

    response.assert_problem(413, "payload_too_large");
}

#[sqlx::test]
async fn client_that_writes_whole_oversized_body_receives_refusal(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let request = app.client.build_request(Method::POST, "/auth/code").build().unwrap();
    let mut stream = TcpStream::connect(request.url().authority()).await.unwrap();
    let head = "POST /auth/code HTTP/1.1\r\nhost: trecho.example\r\n\
                content-type: application/json\r\ncontent-length: 30000000\r\n\r\n";

    stream.write_all(head.as_bytes()).await.unwrap();
    stream.write_all(&vec![b' '; 30_000_000]).await.unwrap();

    let status_line = BufReader::new(stream).lines().next_line().await.unwrap().unwrap();
    assert!(status_line.starts_with("HTTP/1.1 413"), "{status_line}");
}

#[sqlx::test]
async fn body_with_missing_field_is_malformed(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.send_webhook("/webhooks/payments", json!({}))
        .await
        .assert_problem(400, "malformed_request");
}
