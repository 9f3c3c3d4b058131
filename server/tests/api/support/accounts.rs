use std::io::Cursor;
use std::ops::Deref;
use std::path::PathBuf;

use image::{ImageFormat, RgbImage};
use regex::Regex;
use reqwest::Method;
use reqwest::multipart::{Form, Part};
use serde_json::{Value, json};

use super::app::TestApp;
use super::client::{ApiClient, ApiResponse, send_request};
use super::driver::PIN;
use super::staff::TestStaff;

pub const APPLICANT_PHONE: &str = "+5565999425847";
pub const APPLICANT_EMAIL: &str = "jonas@example.com";
pub const APPLICANT_CPF: &str = "02059650593";

/// A person with a verified phone and e-mail, and a valid form that a test may edit.
pub struct Applicant {
    pub client: ApiClient,
    pub application: Value,
    pub selfie: Vec<u8>,
    pub document: Vec<u8>,
}

impl Deref for Applicant {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}

impl Applicant {
    pub async fn submit_application(&self) -> ApiResponse {
        self.post_form("/onboarding", self.build_form()).await
    }

    pub fn build_form(&self) -> Form {
        Form::new()
            .text("application", self.application.to_string())
            .part("selfie", Part::bytes(self.selfie.clone()).file_name("selfie.jpg"))
            .part("document", Part::bytes(self.document.clone()).file_name("document.jpg"))
    }
}

impl ApiClient {
    pub async fn post_form(&self, path: &str, form: Form) -> ApiResponse {
        send_request(self.build_request(Method::POST, path).multipart(form)).await
    }

    /// Returns a client that sends the `token` of a successful `response`.
    #[track_caller]
    pub fn with_session(&self, response: ApiResponse) -> Self {
        self.with_token(response.assert_success()["token"].as_str().unwrap())
    }

    pub async fn request_sign_in_code(&self, contact: &str) -> ApiResponse {
        self.post("/auth/code", json!({ "contact": contact })).await
    }

    pub async fn verify_sign_in_code(&self, contact: &str, code: &str) -> ApiResponse {
        self.post("/auth/verify", json!({ "contact": contact, "verificationCode": code })).await
    }

    pub async fn submit_pin(&self, pin: &str) -> ApiResponse {
        self.post("/auth/pin", json!({ "pin": pin })).await
    }

    /// Returns the first page, newest first.
    pub async fn list_notifications(&self) -> Vec<Value> {
        self.get("/notifications").await.assert_success()["items"].as_array().unwrap().clone()
    }
}

impl ApiResponse {
    /// Asserts a `validation_failed` refusal of exactly `fields`, given in alphabetical order.
    #[track_caller]
    pub fn assert_field_errors(&self, fields: &[&str]) {
        self.assert_problem(422, "validation_failed");
        let refused_fields: Vec<_> = self.body["fieldErrors"].as_object().unwrap().keys().collect();
        assert_eq!(refused_fields, fields);
    }
}

impl TestApp {
    /// Returns the messages sent to a normalised `contact`, oldest first.
    pub async fn list_contact_messages(&self, contact: &str) -> Vec<String> {
        if contact.contains('@') {
            return self.inbox.list_messages(contact);
        }
        let messages = self.list_gateway_requests("/sms").await;
        let own_messages = messages.iter().filter(|message| message["phone"] == contact);
        own_messages.map(|message| message["text"].as_str().unwrap().to_owned()).collect()
    }

    pub async fn read_contact_code(&self, contact: &str) -> String {
        let message = self.list_contact_messages(contact).await.pop().unwrap();
        Regex::new(r"\d{6}").unwrap().find(&message).unwrap().as_str().to_owned()
    }

    pub async fn receive_sign_in_code(&self, contact: &str) -> String {
        self.client.request_sign_in_code(contact).await.assert_success();
        self.read_contact_code(contact).await
    }

    /// Returns a client that has entered the code, and no PIN.
    pub async fn open_limited_session(&self, contact: &str) -> ApiClient {
        let code = self.receive_sign_in_code(contact).await;
        self.client.with_session(self.client.verify_sign_in_code(contact, &code).await)
    }

    pub async fn open_full_session(&self, contact: &str) -> ApiClient {
        self.client.with_session(self.open_limited_session(contact).await.submit_pin(PIN).await)
    }

    pub async fn prove_contact(&self, session: &ApiClient, contact: &str) {
        session.post("/contacts/code", json!({ "contact": contact })).await.assert_success();
        let body = json!({ "contact": contact, "verificationCode": self.read_contact_code(contact).await });
        session.post("/contacts/verify", body).await.assert_success();
    }

    pub async fn create_applicant(&self) -> Applicant {
        self.create_applicant_with_contacts(APPLICANT_PHONE, APPLICANT_EMAIL).await
    }

    pub async fn create_applicant_with_contacts(&self, phone: &str, email: &str) -> Applicant {
        let client = self.open_limited_session(phone).await;
        self.prove_contact(&client, email).await;
        let application = json!({
            "name": "Jonas Ferreira Luz",
            "cpf": "020.596.505-93",
            "birthDate": "1984-03-14",
            "email": email,
            "pin": PIN,
            "termsVersion": self.client.get("/terms").await.assert_success()["version"],
            "address": {
                "cep": "78700-000", "street": "Rua das Araras", "number": "S/N",
                "city": "Rondonópolis", "uf": "MT",
            },
        });
        Applicant { client, application, selfie: build_png(6, 8), document: build_png(12, 8) }
    }

    /// Returns an applicant whose application is in review.
    pub async fn create_pending_applicant(&self) -> Applicant {
        let applicant = self.create_applicant().await;
        applicant.submit_application().await.assert_success();
        applicant
    }

    /// Sends the gateway's result for the newest identity check.
    pub async fn send_identity_result(&self, outcome: &str, flags: &[&str]) -> ApiResponse {
        let check = self.list_gateway_requests("/identity-checks").await.pop().unwrap();
        let result = json!({ "checkId": check["checkId"], "outcome": outcome, "flags": flags });
        self.send_webhook("/webhooks/identity-checks", result).await
    }

    pub fn list_photo_files(&self) -> Vec<PathBuf> {
        let list_entries =
            |path: PathBuf| path.read_dir().unwrap().map(|entry| entry.unwrap().path());
        list_entries(self.state.config.photo_directory.clone()).flat_map(list_entries).collect()
    }
}

impl TestStaff {
    pub async fn list_pending_reviews(&self) -> Vec<Value> {
        self.get("/staff/identity-reviews").await.assert_success()["items"]
            .as_array()
            .unwrap()
            .clone()
    }

    pub async fn get_oldest_review_path(&self) -> String {
        format!(
            "/staff/identity-reviews/{}",
            self.list_pending_reviews().await[0]["id"].as_str().unwrap()
        )
    }

    pub async fn approve_oldest_review(&self) {
        let path = self.get_oldest_review_path().await;
        self.post(&format!("{path}/approve"), json!({})).await.assert_success();
    }

    pub async fn reject_oldest_review(&self, reason: &str) {
        let path = self.get_oldest_review_path().await;
        self.post(&format!("{path}/reject"), json!({ "reason": reason })).await.assert_success();
    }
}

pub fn build_png(width: u32, height: u32) -> Vec<u8> {
    let mut png = Cursor::new(Vec::new());
    RgbImage::new(width, height).write_to(&mut png, ImageFormat::Png).unwrap();
    png.into_inner()
}
