//! Walks every staff operation in the OpenAPI document.

use reqwest::Method;
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::client::ApiClient;
use crate::support::operations::{ApiOperation, list_operations};

fn list_staff_operations() -> Vec<ApiOperation> {
    list_operations(|ApiOperation { path, .. }| {
        path.starts_with("/staff/") && !path.starts_with("/staff/auth/")
    })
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
        assert_eq!(is_refused, operation.requires_admin(), "{operation:?}");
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
        assert!(changes.iter().all(|operation| operation.requires_admin()), "{changes:?}");
    }
}
