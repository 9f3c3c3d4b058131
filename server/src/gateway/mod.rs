//! Outbound calls: the partner's gateway over HTTP, and e-mail over SMTP.

pub mod accounts;
pub mod bills;
pub mod cards;
pub mod client;
pub mod mailer;
pub mod payments;
pub mod pix;

use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};

#[derive(OpenApi)]
#[openapi(
    info(
        title = "Trecho gateway",
        description = "The interface that a licensed partner implements. The webhooks that it \
                       sends are under `/webhooks/` in the server's OpenAPI document."
    ),
    security(("apiKey" = []))
)]
struct GatewayDocument;

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    let mut document = GatewayDocument::openapi()
        .merge_from(accounts::Document::openapi())
        .merge_from(bills::Document::openapi())
        .merge_from(cards::Document::openapi())
        .merge_from(payments::Document::openapi())
        .merge_from(pix::Document::openapi());
    document.info.license = None;
    let bearer_scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    document.components.get_or_insert_default().add_security_scheme("apiKey", bearer_scheme);
    document
}
