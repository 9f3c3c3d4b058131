use axum::extract::State;
use utoipa_axum::routes;

use crate::error::Result;
use crate::http::extract::Json;
use crate::http::payment_request::{IdempotencyKeyHeader, PaymentRequest};
use crate::routes::ApiRouter;
use crate::schemas::pix::transfers::{PixRefundRequest, PixTransferRequest};
use crate::schemas::transaction::Transaction;
use crate::services::pix::refunds::send_refund;
use crate::services::pix::transfers::send_transfer;
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default().routes(routes!(send_pix)).routes(routes!(refund_pix))
}

/// Pay the recipient of a lookup
///
/// The status is `completed`, `failed` (the money is back), or `pending` if the receiving bank has
/// not answered within 3 seconds. A repeated `Idempotency-Key` gets the current status.
#[utoipa::path(post, path = "/pix/send", tag = "pix", params(IdempotencyKeyHeader),
    request_body = PixTransferRequest, responses((status = OK, body = Transaction)))]
async fn send_pix(
    State(state): State<AppState>,
    payment: PaymentRequest<PixTransferRequest>,
) -> Result<Json<Transaction>> {
    Ok(Json(send_transfer(&state, &payment.request, payment.body).await?))
}

/// Return all or part of a received PIX
#[utoipa::path(post, path = "/pix/refunds", tag = "pix", params(IdempotencyKeyHeader),
    request_body = PixRefundRequest, responses((status = OK, body = Transaction)))]
async fn refund_pix(
    State(state): State<AppState>,
    payment: PaymentRequest<PixRefundRequest>,
) -> Result<Json<Transaction>> {
    Ok(Json(send_refund(&state, &payment.request, payment.body).await?))
}
