//! Builds `openapi.json` from the handlers.

use utoipa::OpenApi as _;
use utoipa::openapi::path::Operation;
use utoipa::openapi::security::{
    ApiKey, ApiKeyValue, Http, HttpAuthScheme, SecurityRequirement, SecurityScheme,
};
use utoipa::openapi::{Content, OpenApi, Ref, ResponseBuilder};

use super::{ApiRouter, build_unthrottled_routes, public, staff};
use crate::error::Problem;
use crate::schemas::imports::ImportProgress;

pub(super) const DRIVER_TOKEN: &str = "driverToken";
pub(super) const STATION_KEY: &str = "stationKey";
pub(super) const WEBHOOK_SIGNATURE: &str = "webhookSignature";
const STAFF_COOKIE: &str = "staffCookie";

#[derive(utoipa::OpenApi)]
#[openapi(
    info(
        title = "Trecho API",
        description = "The API for drivers, stations, staff and the gateway's webhooks."
    ),
    components(schemas(ImportProgress, Problem))
)]
struct ApiDocument;

pub fn build_openapi() -> OpenApi {
    let mut document = ApiRouter::with_openapi(ApiDocument::openapi())
        .merge(build_unthrottled_routes())
        .merge(public::routes())
        .merge(staff::auth::routes())
        .merge(document_security(staff::routes(), STAFF_COOKIE))
        .into_openapi();
    document.info.license = None;

    let components = document.components.get_or_insert_default();
    let bearer_scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    components.add_security_schemes_from_iter([
        (DRIVER_TOKEN, bearer_scheme.clone()),
        (STATION_KEY, bearer_scheme),
        (
            STAFF_COOKIE,
            SecurityScheme::ApiKey(ApiKey::Cookie(ApiKeyValue::new(staff::auth::COOKIE_NAME))),
        ),
        (
            WEBHOOK_SIGNATURE,
            SecurityScheme::ApiKey(ApiKey::Header(ApiKeyValue::new("webhook-signature"))),
        ),
    ]);
    let problem_response = ResponseBuilder::new()
        .description("A refusal or a fault")
        .content("application/problem+json", Content::new(Some(Ref::from_schema_name("Problem"))));
    components.responses.insert("Problem".to_owned(), problem_response.into());
    for operation in list_operations(&mut document) {
        operation
            .responses
            .responses
            .insert("default".to_owned(), Ref::from_response_name("Problem").into());
    }
    document
}

/// Declares the scheme on each operation that has no requirement of its own, such as the `admin`
/// role. The handlers' extractors enforce it.
pub(super) fn document_security(mut router: ApiRouter, scheme_name: &str) -> ApiRouter {
    for operation in list_operations(router.get_openapi_mut()) {
        let requirement = SecurityRequirement::new(scheme_name, Vec::<String>::new());
        operation.security.get_or_insert(vec![requirement]);
    }
    router
}

fn list_operations(document: &mut OpenApi) -> impl Iterator<Item = &mut Operation> {
    let paths = document.paths.paths.values_mut();
    paths
        .flat_map(|path| {
            [&mut path.get, &mut path.post, &mut path.put, &mut path.patch, &mut path.delete]
        })
        .flatten()
}
