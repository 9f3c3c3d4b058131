use axum::extract::State;
use axum::response::NoContent;
use utoipa_axum::routes;

use crate::error::Result;
use crate::http::webhook_auth::SignedJson;
use crate::routes::ApiRouter;
use crate::schemas::payments::PaymentResultEvent;
use crate::services::payments::result::apply_payment_result;
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default().routes(routes!(receive_payment_result))
}

/// Report the result of a payment that was pending
#[utoipa::path(post, path = "/webhooks/payments", tag = "webhooks",
    request_body = PaymentResultEvent, responses((status = NO_CONTENT)))]
async fn receive_payment_result(
    State(state): State<AppState>,
    SignedJson(event): SignedJson<PaymentResultEvent>,
) -> Result<NoContent> {
    apply_payment_result(&state, event.payment_id, event.result).await?;
    Ok(NoContent)
}
