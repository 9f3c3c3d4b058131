//! Walks every driver, station and webhook operation in the OpenAPI document.

use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::client::ApiClient;
use crate::support::operations::{ApiOperation, list_operations};

fn list_scheme_operations(scheme_name: &str) -> Vec<ApiOperation> {
    list_operations(|operation| operation.security[scheme_name].is_array())
}

async fn assert_closed_to(scheme_name: &str, callers: &[&ApiClient]) {
    for operation in list_scheme_operations(scheme_name) {
        for (index, caller) in callers.iter().enumerate() {
            assert_eq!(
                operation.call_as(caller).await.status,
                401,
                "caller {index}: {operation:?}"
            );
        }
    }
}

#[sqlx::test]
async fn every_driver_route_is_closed_to_other_callers(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (station, admin) = (app.create_station().await, app.create_admin().await);

    assert_closed_to("driverToken", &[&app.client, &station, &admin]).await;
}

#[sqlx::test]
async fn every_station_route_is_closed_to_other_callers(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (driver, admin) = (app.create_driver().await, app.create_admin().await);

    assert_closed_to("stationKey", &[&app.client, &driver, &admin]).await;
}

#[sqlx::test]
async fn every_webhook_requires_a_signature(pool: PgPool) {
    let app = TestApp::new(pool).await;

    assert_closed_to("webhookSignature", &[&app.client]).await;
}

#[sqlx::test]
async fn limited_session_reaches_only_sign_in_recovery_and_onboarding(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let session = app.open_limited_session(&app.create_driver().await.phone).await;
    let mut operations = list_scheme_operations("driverToken");
    operations.retain(|ApiOperation { path, .. }| {
        !path.starts_with("/auth/") && !path.starts_with("/contacts/") && path != "/onboarding"
    });

    for operation in operations {
        assert_eq!(operation.call_as(&session).await.body["code"], "pin_required", "{operation:?}");
    }
}

#[test]
fn only_listed_routes_need_no_credential() {
    let operations = list_operations(|operation| operation.security.is_null());

    let paths: Vec<_> = operations.iter().map(|operation| operation.path.as_str()).collect();

    let expected = [
        "/addresses/{cep}",
        "/auth/code",
        "/auth/verify",
        "/health",
        "/r/{token}",
        "/staff/auth/password",
        "/staff/auth/session",
        "/staff/auth/verify",
        "/terms",
    ];
    assert_eq!(paths, expected);
}
