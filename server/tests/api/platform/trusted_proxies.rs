//! With a limit of one request a minute, a second request is refused only if the server attributes
//! it to the same address as the first.

use sqlx::PgPool;

use crate::support::app::TestApp;

async fn start_app(pool: PgPool, trusted_proxies: &str) -> TestApp {
    let settings = [("RATE_LIMIT_PER_MINUTE", "1"), ("TRUSTED_PROXIES", trusted_proxies)];
    TestApp::with_settings(pool, &settings).await
}

async fn get_status(app: &TestApp, forwarded_for: &str) -> u16 {
    app.client.with_header("x-forwarded-for", forwarded_for).get("/terms").await.status
}

#[sqlx::test]
async fn forwarded_address_is_ignored_by_default(pool: PgPool) {
    let app = TestApp::with_settings(pool, &[("RATE_LIMIT_PER_MINUTE", "1")]).await;

    assert_eq!(get_status(&app, "203.0.113.1").await, 200);
    assert_eq!(get_status(&app, "203.0.113.2").await, 429);
}

#[sqlx::test]
async fn forwarded_address_from_untrusted_peer_is_ignored(pool: PgPool) {
    let app = start_app(pool, "10.0.0.0/8").await;

    assert_eq!(get_status(&app, "203.0.113.1").await, 200);
    assert_eq!(get_status(&app, "203.0.113.2").await, 429);
}

#[sqlx::test]
async fn clients_behind_trusted_proxy_have_separate_limits(pool: PgPool) {
    let app = start_app(pool, "127.0.0.1").await;

    assert_eq!(get_status(&app, "203.0.113.1").await, 200);
    assert_eq!(get_status(&app, "203.0.113.2").await, 200);
}

#[sqlx::test]
async fn address_written_by_client_is_ignored(pool: PgPool) {
    let app = start_app(pool, "127.0.0.1").await;

    assert_eq!(get_status(&app, "198.51.100.1, 203.0.113.1").await, 200);
    assert_eq!(get_status(&app, "198.51.100.2, 203.0.113.1").await, 429);
}

#[sqlx::test]
async fn every_trusted_hop_is_skipped(pool: PgPool) {
    let app = start_app(pool, "127.0.0.1, 10.0.0.0/8").await;

    assert_eq!(get_status(&app, "203.0.113.1, 10.0.0.1").await, 200);
    assert_eq!(get_status(&app, "203.0.113.1, 10.0.0.2").await, 429);
}

#[sqlx::test]
async fn addresses_in_one_ipv6_network_share_a_limit(pool: PgPool) {
    let app = start_app(pool, "127.0.0.1").await;

    assert_eq!(get_status(&app, "2001:db8::1").await, 200);
    assert_eq!(get_status(&app, "2001:db8::2").await, 429);
}
