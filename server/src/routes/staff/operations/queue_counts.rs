use axum::extract::State;
use utoipa_axum::routes;

use crate::db::staff::queue_counts;
use crate::error::Result;
use crate::http::extract::Json;
use crate::http::staff_auth::PollingStaff;
use crate::routes::ApiRouter;
use crate::schemas::staff::queue_counts::QueueCounts;
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default().routes(routes!(get_queue_counts))
}

/// Count the items in each queue
///
/// This call does not restart the idle timeout, so the console can poll it.
#[utoipa::path(get, path = "/staff/queue-counts", tag = "staff",
    responses((status = OK, body = QueueCounts)))]
async fn get_queue_counts(
    State(state): State<AppState>,
    _staff: PollingStaff,
) -> Result<Json<QueueCounts>> {
    Ok(Json(queue_counts::get_queue_counts(&mut *state.pool.acquire().await?).await?))
}
