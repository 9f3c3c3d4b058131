use std::ops::Deref;

use serde_json::json;
use trecho_server::db::staff::members::{HashedPassword, insert_member};
use trecho_server::domain::staff::StaffRole;
use trecho_server::schemas::staff::members::NewStaffMember;
use uuid::Uuid;

use super::app::TestApp;
use super::client::{ApiClient, ApiResponse};

pub const STAFF_PASSWORD: &str = "estrada longa 163";

/// A signed-in staff member. It dereferences to a client that sends the member's cookie.
pub struct TestStaff {
    pub id: Uuid,
    pub email: String,
    pub client: ApiClient,
}

impl Deref for TestStaff {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}

impl ApiClient {
    /// Returns a client that sends the cookie that `response` sets.
    pub fn with_cookie_from(&self, response: &ApiResponse) -> Self {
        let header = response.headers.get("set-cookie").expect(&response.text);
        self.with_header("cookie", header.to_str().unwrap().split(';').next().unwrap())
    }

    pub async fn submit_staff_password(&self, email: &str, password: &str) -> ApiResponse {
        self.post("/staff/auth/password", json!({ "email": email, "password": password })).await
    }

    pub async fn submit_staff_code(&self, code: &str) -> ApiResponse {
        self.post("/staff/auth/verify", json!({ "verificationCode": code })).await
    }
}

impl TestApp {
    pub async fn create_admin(&self) -> TestStaff {
        self.create_staff("Helena Duarte", StaffRole::Admin).await
    }

    pub async fn create_analyst(&self) -> TestStaff {
        self.create_staff("Caio Nogueira", StaffRole::Analyst).await
    }

    async fn create_staff(&self, name: &str, role: StaffRole) -> TestStaff {
        let email = format!("staff{}@trecho.example", Uuid::new_v4().simple());
        let member = NewStaffMember { name: name.to_owned(), email: email.clone(), role };
        let permit = self.state.password_hasher.acquire_permit().await.unwrap();
        let hash = permit.hash_password(STAFF_PASSWORD).await.unwrap();
        let password = HashedPassword { hash, is_temporary: false };

        let mut connection = self.state.pool.acquire().await.unwrap();
        let id = insert_member(&mut connection, &member, &password, self.state.clock.now()).await;
        drop(connection);
        let client = self.sign_in_staff(&email, STAFF_PASSWORD).await;
        TestStaff { id: id.unwrap().unwrap(), email, client }
    }

    /// Submits the password, and returns a client with the resulting cookie and the e-mailed code.
    pub async fn start_staff_sign_in(&self, email: &str, password: &str) -> (ApiClient, String) {
        let response = self.client.submit_staff_password(email, password).await;
        let client = self.client.with_cookie_from(&response);
        let message = self.inbox.list_messages(email).pop().unwrap();
        (client, message.lines().next().unwrap().to_owned())
    }

    pub async fn sign_in_staff(&self, email: &str, password: &str) -> ApiClient {
        let (client, code) = self.start_staff_sign_in(email, password).await;
        client.with_cookie_from(&client.submit_staff_code(&code).await)
    }

    /// Returns the actions recorded for `subject_id`, oldest first.
    pub async fn list_audit_actions(&self, subject_id: Uuid) -> Vec<String> {
        sqlx::query_scalar(
            "SELECT action FROM audit_entries WHERE subject_id = $1 ORDER BY created_at, id",
        )
        .bind(subject_id)
        .fetch_all(&self.state.pool)
        .await
        .unwrap()
    }
}
