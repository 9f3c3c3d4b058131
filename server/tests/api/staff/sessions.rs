use serde_json::json;
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::staff::STAFF_PASSWORD;

/// The cookie runs on the system clock, so idle time is simulated in the stored expiry.
async fn simulate_idle_minutes(app: &TestApp, minute_count: i32) {
    sqlx::query("UPDATE staff_sessions SET expiry_date = expiry_date - make_interval(mins => $1)")
        .bind(minute_count)
        .execute(&app.state.pool)
        .await
        .unwrap();
}

#[sqlx::test]
async fn cookie_is_http_only_secure_and_strict(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.create_analyst().await.get("/staff/me").await;

    let cookie = response.headers["set-cookie"].to_str().unwrap();
    for attribute in ["trecho_staff=", "HttpOnly", "Secure", "SameSite=Strict", "Max-Age=1800"] {
        assert!(cookie.contains(attribute), "{cookie} lacks {attribute}");
    }
}

#[sqlx::test]
async fn session_ends_after_30_idle_minutes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;

    simulate_idle_minutes(&app, 30).await;

    analyst.get("/staff/me").await.assert_problem(401, "invalid_token");
}

#[sqlx::test]
async fn request_restarts_idle_timeout(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;
    simulate_idle_minutes(&app, 20).await;
    analyst.get("/staff/me").await.assert_success();

    simulate_idle_minutes(&app, 20).await;

    assert_eq!(analyst.get("/staff/me").await.status, 200);
}

#[sqlx::test]
async fn polling_queues_does_not_restart_idle_timeout(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;
    simulate_idle_minutes(&app, 20).await;
    for path in ["/staff/queue-counts", "/staff/identity-reviews", "/staff/tickets"] {
        analyst.get(path).await.assert_success();
    }

    simulate_idle_minutes(&app, 20).await;

    analyst.get("/staff/me").await.assert_problem(401, "invalid_token");
}

#[sqlx::test]
async fn job_deletes_only_expired_sessions(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_analyst().await;
    simulate_idle_minutes(&app, 30).await;
    app.create_analyst().await;

    app.run_due_jobs().await;

    let query = sqlx::query_scalar::<_, i64>("SELECT count(*) FROM staff_sessions");
    assert_eq!(query.fetch_one(&app.state.pool).await.unwrap(), 1);
}

#[sqlx::test]
async fn sign_out_ends_every_session_of_member(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;
    let second_browser = app.sign_in_staff(&analyst.email, STAFF_PASSWORD).await;

    analyst.delete("/staff/auth/session").await.assert_success();

    analyst.get("/staff/me").await.assert_problem(401, "invalid_token");
    second_browser.get("/staff/me").await.assert_problem(401, "invalid_token");
}

#[sqlx::test]
async fn change_from_another_origin_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let admin = app.create_admin().await;
    let member = json!({ "name": "Rui Lima", "email": "rui@trecho.example", "role": "admin" });

    for (name, value) in [
        ("sec-fetch-site", "cross-site"),
        ("sec-fetch-site", "same-site"),
        ("origin", "https://other.example"),
    ] {
        let response = admin.with_header(name, value).post("/staff/members", member.clone()).await;
        response.assert_problem(403, "cross_origin_request");
    }
    let console = admin.with_header("sec-fetch-site", "same-origin");
    assert_eq!(console.post("/staff/members", member).await.status, 200);
}
