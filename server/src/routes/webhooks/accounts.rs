use axum::extract::State;
use axum::response::NoContent;
use utoipa_axum::routes;

use crate::error::Result;
use crate::http::webhook_auth::SignedJson;
use crate::routes::ApiRouter;
use crate::schemas::accounts::identity::IdentityCheckResult;
use crate::services::accounts::identity_checks::apply_check_result;
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default().routes(routes!(receive_identity_result))
}

/// Report the result of an identity check
///
/// `approved` opens the account, and `flagged` leaves the decision to staff. Only the first result
/// for a `checkId` has an effect.
#[utoipa::path(post, path = "/webhooks/identity-checks", tag = "webhooks",
    request_body = IdentityCheckResult, responses((status = NO_CONTENT)))]
async fn receive_identity_result(
    State(state): State<AppState>,
    SignedJson(result): SignedJson<IdentityCheckResult>,
) -> Result<NoContent> {
    apply_check_result(&state, &result).await?;
    Ok(NoContent)
}
