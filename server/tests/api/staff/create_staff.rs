use std::process::Output;

use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::process::build_command;

const PASSWORD: &str = "primeira senha 364";

async fn run_create_staff(app: &TestApp, password: &str, arguments: &[&str]) -> Output {
    build_command(app, "create-staff")
        .args(["--name", "Ana Souza", "--role", "admin"])
        .args(arguments)
        .env("STAFF_PASSWORD", password)
        .output()
        .await
        .unwrap()
}

#[sqlx::test]
async fn created_admin_can_sign_in(pool: PgPool) {
    let app = TestApp::new(pool).await;

    run_create_staff(&app, PASSWORD, &["--email", "ana@trecho.example"]).await;

    let client = app.sign_in_staff("ana@trecho.example", PASSWORD).await;
    assert_eq!(client.get("/staff/me").await.body["role"], "admin");
}

#[sqlx::test]
async fn short_password_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let output = run_create_staff(&app, "curta", &["--email", "ana@trecho.example"]).await;

    assert!(!output.status.success());
    assert!(String::from_utf8_lossy(&output.stderr).contains("fewer than 12 characters"));
}

#[sqlx::test]
async fn existing_member_is_kept_without_replace_flag(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;

    let output = run_create_staff(&app, PASSWORD, &["--email", &analyst.email]).await;

    assert!(!output.status.success());
    assert_eq!(analyst.get("/staff/me").await.body["role"], "analyst");
}

#[sqlx::test]
async fn replace_flag_overwrites_member(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;

    run_create_staff(&app, PASSWORD, &["--email", &analyst.email, "--replace"]).await;

    analyst.get("/staff/me").await.assert_problem(401, "invalid_token");
    let client = app.sign_in_staff(&analyst.email, PASSWORD).await;
    assert_eq!(client.get("/staff/me").await.body["role"], "admin");
}
