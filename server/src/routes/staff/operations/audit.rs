use axum::extract::State;
use utoipa_axum::routes;

use crate::db;
use crate::error::Result;
use crate::http::extract::{Json, Query};
use crate::http::staff_auth::Staff;
use crate::routes::ApiRouter;
use crate::schemas::audit::{AuditEntry, AuditFilter};
use crate::schemas::pagination::{Page, PageQuery};
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default().routes(routes!(list_audit_entries))
}

/// List the audit log, newest first
#[utoipa::path(get, path = "/staff/audit-entries", tag = "staff", params(AuditFilter, PageQuery),
    responses((status = OK, body = Page<AuditEntry>)))]
async fn list_audit_entries(
    State(state): State<AppState>,
    _staff: Staff,
    Query(filter): Query<AuditFilter>,
    Query(page): Query<PageQuery>,
) -> Result<Json<Page<AuditEntry>>> {
    let mut connection = state.pool.acquire().await?;
    let cursor = page.cursor.unwrap_or_default();
    Ok(Json(db::audit::list_audit_entries(&mut connection, &filter, cursor).await?))
}
