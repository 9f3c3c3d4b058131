use anyhow::Context;
use axum::extract::{Request, State};
use axum::response::{IntoResponse, NoContent, Response};
use tower_http::services::ServeFile;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::db::accounts::review_queue::list_pending_reviews;
use crate::error::Result;
use crate::http::extract::{Json, Path, Query};
use crate::http::staff_auth::{PollingStaff, Staff};
use crate::routes::ApiRouter;
use crate::schemas::accounts::staff::{
    IdentityReview, IdentityReviewSummary, ReviewFilter, ReviewPhoto,
};
use crate::schemas::audit::AuditReason;
use crate::schemas::pagination::{Page, PageQuery};
use crate::services::accounts::staff_reviews;
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(list_identity_reviews))
        .routes(routes!(get_identity_review))
        .routes(routes!(get_review_photo))
        .routes(routes!(approve_identity_review))
        .routes(routes!(reject_identity_review))
}

/// List undecided applications and PIN recoveries, oldest first
///
/// This call does not restart the idle timeout, so the console can poll it.
#[utoipa::path(get, path = "/staff/identity-reviews", tag = "staff",
    params(ReviewFilter, PageQuery), responses((status = OK, body = Page<IdentityReviewSummary>)))]
async fn list_identity_reviews(
    State(state): State<AppState>,
    _staff: PollingStaff,
    Query(filter): Query<ReviewFilter>,
    Query(page): Query<PageQuery>,
) -> Result<Json<Page<IdentityReviewSummary>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(list_pending_reviews(&mut connection, filter.account_id, page.cursor).await?))
}

/// Get an application or a PIN recovery
#[utoipa::path(get, path = "/staff/identity-reviews/{id}", tag = "staff",
    responses((status = OK, body = IdentityReview)))]
async fn get_identity_review(
    State(state): State<AppState>,
    _staff: Staff,
    Path(id): Path<Uuid>,
) -> Result<Json<IdentityReview>> {
    staff_reviews::get_review(&state, id).await.map(Json)
}

/// View one of a review's photos
///
/// Each request is recorded in the audit log.
#[utoipa::path(get, path = "/staff/identity-reviews/{id}/photos/{photo}", tag = "staff",
    responses((status = OK, content_type = "image/jpeg")))]
async fn get_review_photo(
    State(state): State<AppState>,
    staff: Staff,
    Path((id, photo)): Path<(Uuid, ReviewPhoto)>,
    request: Request,
) -> Result<Response> {
    let path = staff_reviews::open_photo(&state, staff.id, id, photo).await?;
    let response = ServeFile::new(path).try_call(request).await.context("cannot read the photo")?;
    Ok(response.into_response())
}

/// Approve an application or a PIN recovery
#[utoipa::path(post, path = "/staff/identity-reviews/{id}/approve", tag = "staff",
    responses((status = NO_CONTENT)))]
async fn approve_identity_review(
    State(state): State<AppState>,
    staff: Staff,
    Path(id): Path<Uuid>,
) -> Result<NoContent> {
    staff_reviews::approve_pending_review(&state, staff.id, id).await?;
    Ok(NoContent)
}

/// Reject an application or a PIN recovery, with a reason that the driver reads
#[utoipa::path(post, path = "/staff/identity-reviews/{id}/reject", tag = "staff",
    request_body = AuditReason, responses((status = NO_CONTENT)))]
async fn reject_identity_review(
    State(state): State<AppState>,
    staff: Staff,
    Path(id): Path<Uuid>,
    Json(body): Json<AuditReason>,
) -> Result<NoContent> {
    staff_reviews::reject_pending_review(&state, staff.id, id, &body.reason).await?;
    Ok(NoContent)
}
