//! Walks every staff operation in the OpenAPI document.

use regex::Regex;
use reqwest::Method;
use serde_json::{Value, json};
use sqlx::PgPool;
use trecho_server::routes::openapi::build_openapi;
use uuid::Uuid;

use crate::support::app::TestApp;
use crate::support::client::{ApiClient, ApiResponse, send_request};

#[derive(Debug)]
struct Operation {
    method: Method,
    path: String,
    requires_admin: bool,
}

impl Operation {
    /// Sends an empty body, with an unknown id for each path parameter.
    async fn call_as(&self, client: &ApiClient) -> ApiResponse {
        let path =
            Regex::new(r"\{[^}]+\}").unwrap().replace_all(&self.path, Uuid::nil().to_string());
        send_request(client.build_request(self.method.clone(), &path).json(&json!({}))).await
    }
}

fn list_staff_operations() -> Vec<Operation> {
    let document = json!(build_openapi());
    let paths = document["paths"].as_object().unwrap().iter();
    let operations: Vec<_> = paths
        .filter(|(path, _)| path.starts_with("/staff/") && !path.starts_with("/staff/auth/"))
        .flat_map(|(path, item)| {
            item.as_object().unwrap().iter().map(|(method, operation)| Operation {
                method: method.to_uppercase().parse().unwrap(),
                path: path.clone(),
                requires_admin: list_required_roles(operation).contains(&json!("admin")),
            })
        })
        .collect();
    assert!(!operations.is_empty());
    operations
}

fn list_required_roles(operation: &Value) -> &[Value] {
    operation["security"][0]["staffCookie"].as_array().expect("operation requires staffCookie")
}

#[sqlx::test]
async fn every_staff_route_is_closed_to_anonymous_callers_drivers_and_stations(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (driver, station) = (app.create_driver().await, app.create_station().await);
    let callers: [(_, &ApiClient); 3] =
        [("anonymous", &app.client), ("driver", &driver), ("station", &station)];

    for operation in list_staff_operations() {
        for (caller, client) in callers {
            assert_eq!(operation.call_as(client).await.status, 401, "{caller}: {operation:?}");
        }
    }
}

#[sqlx::test]
async fn analyst_is_refused_on_exactly_the_documented_admin_routes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;

    for operation in list_staff_operations() {
        let is_refused = operation.call_as(&analyst).await.body["code"] == "admin_required";
        assert_eq!(is_refused, operation.requires_admin, "{operation:?}");
    }
}

#[sqlx::test]
async fn admin_reaches_every_staff_route(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let admin = app.create_admin().await;

    for operation in list_staff_operations() {
        let status = operation.call_as(&admin).await.status;
        assert!(matches!(status, 200 | 400 | 404 | 422), "status {status}: {operation:?}");
    }
}

#[test]
fn staff_keys_contacts_reversals_adjustments_and_payouts_are_changed_only_by_admins() {
    let operations = list_staff_operations();

    for segment in ["/members", "/api-key", "/contact", "/reverse", "/adjustments", "/payouts"] {
        let changes: Vec<_> = operations
            .iter()
            .filter(|operation| operation.method != Method::GET && operation.path.contains(segment))
            .collect();
        assert!(!changes.is_empty(), "no operation has {segment}");
        assert!(changes.iter().all(|operation| operation.requires_admin), "{changes:?}");
    }
}
