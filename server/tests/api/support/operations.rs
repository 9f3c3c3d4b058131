//! The operations of the OpenAPI document, for tests that walk every route.

use regex::Regex;
use reqwest::Method;
use serde_json::{Value, json};
use trecho_server::routes::openapi::build_openapi;
use uuid::Uuid;

use super::client::{ApiClient, ApiResponse, send_request};

#[derive(Debug)]
pub struct ApiOperation {
    pub method: Method,
    pub path: String,
    /// The required roles, by the name of the security scheme.
    pub security: Value,
}

impl ApiOperation {
    /// Sends an empty body, with an unknown id for each path parameter.
    pub async fn call_as(&self, client: &ApiClient) -> ApiResponse {
        let path =
            Regex::new(r"\{[^}]+\}").unwrap().replace_all(&self.path, Uuid::nil().to_string());
        send_request(client.build_request(self.method.clone(), &path).json(&json!({}))).await
    }

    pub fn requires_admin(&self) -> bool {
        self.security["staffCookie"] == json!(["admin"])
    }
}

/// Returns the operations that satisfy `is_selected`, of which there must be at least one.
pub fn list_operations(is_selected: impl Fn(&ApiOperation) -> bool) -> Vec<ApiOperation> {
    let document = json!(build_openapi());
    let paths = document["paths"].as_object().unwrap().iter();
    let operations: Vec<_> = paths
        .flat_map(|(path, item)| {
            item.as_object().unwrap().iter().map(|(method, operation)| ApiOperation {
                method: method.to_uppercase().parse().unwrap(),
                path: path.clone(),
                security: operation["security"][0].clone(),
            })
        })
        .filter(is_selected)
        .collect();
    assert!(!operations.is_empty());
    operations
}
