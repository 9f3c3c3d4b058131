use serde_json::json;
use sqlx::PgPool;
use trecho_server::schemas::staff::members::IssuedStaffPassword;
use uuid::Uuid;

use crate::support::app::TestApp;
use crate::support::client::{ApiClient, ApiResponse};
use crate::support::staff::STAFF_PASSWORD;

const NEW_PASSWORD: &str = "outra senha comprida";

async fn change_access(admin: &ApiClient, id: Uuid, role: &str, is_active: bool) -> ApiResponse {
    let change = json!({ "role": role, "isActive": is_active, "reason": "Mudou de área" });
    admin.put(&format!("/staff/members/{id}/access"), change).await
}

async fn change_password(client: &ApiClient, current: &str, new: &str) -> ApiResponse {
    client
        .put("/staff/me/password", json!({ "currentPassword": current, "newPassword": new }))
        .await
}

async fn sign_in_with_temporary_password(app: &TestApp) -> (ApiClient, String) {
    let member = json!({ "name": "Rui Lima", "email": "rui@trecho.example", "role": "analyst" });
    let issued: IssuedStaffPassword =
        app.create_admin().await.post("/staff/members", member).await.parse_body();
    let client = app.sign_in_staff(&issued.member.email, &issued.temporary_password).await;
    (client, issued.temporary_password)
}

#[sqlx::test]
async fn added_member_signs_in_with_temporary_password(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let admin = app.create_admin().await;
    let member = json!({ "name": " Rui  Lima", "email": "Rui@Trecho.example", "role": "analyst" });

    let issued: IssuedStaffPassword = admin.post("/staff/members", member).await.parse_body();

    let client = app.sign_in_staff("rui@trecho.example", &issued.temporary_password).await;
    let member = client.get("/staff/me").await.assert_success();
    assert_eq!(member["name"], "Rui Lima");
    assert_eq!(member["hasTemporaryPassword"], true);
}

#[sqlx::test]
async fn temporary_password_opens_no_data(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (client, _) = sign_in_with_temporary_password(&app).await;

    for path in ["/staff/drivers", "/staff/identity-reviews"] {
        client.get(path).await.assert_problem(403, "password_change_required");
    }
}

#[sqlx::test]
async fn replacing_temporary_password_grants_access(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (client, temporary_password) = sign_in_with_temporary_password(&app).await;

    let response = change_password(&client, &temporary_password, NEW_PASSWORD).await;

    assert_eq!(client.with_cookie_from(&response).get("/staff/drivers").await.status, 200);
}

#[sqlx::test]
async fn duplicate_email_is_field_error(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let admin = app.create_admin().await;
    let member = json!({ "name": "Rui Lima", "email": admin.email, "role": "analyst" });

    let response = admin.post("/staff/members", member).await;

    assert_eq!(response.body["fieldErrors"]["email"], "Este e-mail já está na equipe.");
}

#[sqlx::test]
async fn disabled_member_loses_session_and_cannot_sign_in(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (admin, analyst) = (app.create_admin().await, app.create_analyst().await);

    change_access(&admin, analyst.id, "analyst", false).await.assert_success();

    analyst.get("/staff/me").await.assert_problem(401, "invalid_token");
    let response = app.client.submit_staff_password(&analyst.email, STAFF_PASSWORD).await;
    response.assert_problem(422, "incorrect_credentials");
}

#[sqlx::test]
async fn enabling_member_does_not_restore_old_session(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (admin, analyst) = (app.create_admin().await, app.create_analyst().await);
    change_access(&admin, analyst.id, "analyst", false).await.assert_success();

    change_access(&admin, analyst.id, "analyst", true).await.assert_success();

    analyst.get("/staff/me").await.assert_problem(401, "invalid_token");
}

#[sqlx::test]
async fn promoted_analyst_can_list_members(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (admin, analyst) = (app.create_admin().await, app.create_analyst().await);

    change_access(&admin, analyst.id, "admin", true).await.assert_success();

    let client = app.sign_in_staff(&analyst.email, STAFF_PASSWORD).await;
    let members = client.get("/staff/members").await.assert_success();
    assert_eq!(members["items"].as_array().unwrap().len(), 2);
}

#[sqlx::test]
async fn admin_cannot_change_own_access(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let admin = app.create_admin().await;

    change_access(&admin, admin.id, "admin", false).await.assert_problem(409, "own_access_change");
}

#[sqlx::test]
async fn admins_disabling_each_other_leave_one_admin(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (first, second) = (app.create_admin().await, app.create_admin().await);

    let responses = tokio::join!(
        change_access(&first, second.id, "admin", false),
        change_access(&second, first.id, "admin", false),
    );

    let mut statuses = [responses.0.status, responses.1.status];
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 401]);
}

#[sqlx::test]
async fn password_change_keeps_only_current_session(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;
    let second_browser = app.sign_in_staff(&analyst.email, STAFF_PASSWORD).await;

    let response = change_password(&analyst, STAFF_PASSWORD, NEW_PASSWORD).await;

    assert_eq!(analyst.with_cookie_from(&response).get("/staff/me").await.status, 200);
    second_browser.get("/staff/me").await.assert_problem(401, "invalid_token");
}

#[sqlx::test]
async fn password_change_replaces_password(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;

    change_password(&analyst, STAFF_PASSWORD, NEW_PASSWORD).await.assert_success();

    assert_eq!(app.client.submit_staff_password(&analyst.email, STAFF_PASSWORD).await.status, 422);
    assert_eq!(app.client.submit_staff_password(&analyst.email, NEW_PASSWORD).await.status, 204);
}

#[sqlx::test]
async fn password_change_requires_current_password(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;

    let response = change_password(&analyst, "senha incorreta 1", NEW_PASSWORD).await;

    assert_eq!(response.body["fieldErrors"]["currentPassword"], "Senha incorreta.");
}

#[sqlx::test]
async fn password_reset_ends_sessions_and_issues_temporary_password(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (admin, analyst) = (app.create_admin().await, app.create_analyst().await);
    let path = format!("/staff/members/{}/password-reset", analyst.id);

    let issued: IssuedStaffPassword =
        admin.post(&path, json!({ "reason": "Esqueceu a senha" })).await.parse_body();

    analyst.get("/staff/me").await.assert_problem(401, "invalid_token");
    let client = app.sign_in_staff(&analyst.email, &issued.temporary_password).await;
    assert_eq!(client.get("/staff/me").await.status, 200);
}
