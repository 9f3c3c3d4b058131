use sqlx::PgPool;
use tempfile::TempDir;

use crate::support::app::TestApp;
use crate::support::client::ApiResponse;

#[track_caller]
fn assert_security_headers(response: &ApiResponse) {
    let headers = &response.headers;
    assert_eq!(headers["cache-control"], "no-store");
    assert_eq!(headers["referrer-policy"], "no-referrer");
    assert_eq!(headers["strict-transport-security"], "max-age=31536000");
    assert_eq!(headers["x-content-type-options"], "nosniff");
    assert_eq!(headers["x-frame-options"], "DENY");
    let policy = headers["content-security-policy"].to_str().unwrap();
    assert!(policy.starts_with("default-src 'self';"), "{policy}");
}

#[sqlx::test]
async fn api_response_has_security_headers(pool: PgPool) {
    let app = TestApp::new(pool).await;

    assert_security_headers(&app.client.get("/terms").await);
}

#[sqlx::test]
async fn unknown_route_has_security_headers(pool: PgPool) {
    let app = TestApp::new(pool).await;

    assert_security_headers(&app.client.get("/missing").await);
}

#[sqlx::test]
async fn console_page_has_security_headers(pool: PgPool) {
    let console_directory = TempDir::new().unwrap();
    std::fs::write(console_directory.path().join("index.html"), "<!doctype html>").unwrap();
    let settings = [("CONSOLE_DIRECTORY", console_directory.path().to_str().unwrap())];
    let app = TestApp::with_settings(pool, &settings).await;

    let response = app.client.get("/console/stations").await;

    assert_eq!(response.text, "<!doctype html>");
    assert_security_headers(&response);
}

#[sqlx::test]
async fn response_allows_no_other_origin(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.client.with_header("origin", "https://other.example").get("/terms").await;

    assert_eq!(response.headers.get("access-control-allow-origin"), None);
}
