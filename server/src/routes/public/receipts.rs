use askama::Template;
use axum::extract::State;
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use jiff::Zoned;
use utoipa_axum::routes;

use crate::db::statement::receipts::find_shared_transaction;
use crate::domain::formats::person_name::mask_name;
use crate::domain::ledger::{TransactionStatus, TransactionType};
use crate::domain::time::to_brasilia_time;
use crate::error::Result;
use crate::http::extract::Path;
use crate::routes::ApiRouter;
use crate::routes::html::render_page;
use crate::schemas::statement::receipt::Receipt;
use crate::services::statement::receipt_token::ReceiptToken;
use crate::services::statement::receipts::load_receipt;
use crate::state::AppState;

#[derive(Template)]
#[template(path = "receipt.html")]
struct ReceiptPage {
    receipt: Receipt,
    created_at: Zoned,
    checked_at: Zoned,
}

#[derive(Template)]
#[template(path = "receipt_not_found.html")]
struct ReceiptNotFoundPage;

pub fn routes() -> ApiRouter {
    ApiRouter::default().routes(routes!(show_receipt_page))
}

/// Show a receipt's current status to anyone who has its QR code
#[utoipa::path(
    get,
    path = "/r/{token}",
    tag = "statement",
    params(("token" = String, Path)),
    responses(
        (status = OK, content_type = "text/html", body = String),
        (
            status = NOT_FOUND,
            content((String = "text/html"), (crate::error::Problem = "application/problem+json"))
        )
    )
)]
async fn show_receipt_page(
    State(state): State<AppState>,
    Path(token): Path<String>,
) -> Result<Response> {
    let Some(receipt) = find_receipt(&state, &token).await? else {
        return Ok((StatusCode::NOT_FOUND, render_page(&ReceiptNotFoundPage)?).into_response());
    };
    render_page(&ReceiptPage {
        created_at: to_brasilia_time(receipt.transaction.created_at.into()),
        checked_at: to_brasilia_time(state.clock.now()),
        receipt: mask_names(receipt),
    })
}

async fn find_receipt(state: &AppState, path_segment: &str) -> Result<Option<Receipt>> {
    let Some(token) = ReceiptToken::parse(&state.keyed_hasher, path_segment) else {
        return Ok(None);
    };
    let mut connection = state.pool.acquire().await?;
    match find_shared_transaction(&mut connection, token.transaction_id).await? {
        Some(transaction) => Ok(Some(load_receipt(state, &mut connection, transaction).await?)),
        None => Ok(None),
    }
}

/// Masks every name except that of the partner station paid for fuel, which is public.
fn mask_names(mut receipt: Receipt) -> Receipt {
    receipt.payer.name = mask_name(&receipt.payer.name);
    if receipt.transaction.transaction_type != TransactionType::Fuel {
        receipt.payee.name = mask_name(&receipt.payee.name);
    }
    receipt
}
