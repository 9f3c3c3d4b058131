use axum::body::Bytes;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::domain::imports::field::ImportField;
use crate::domain::imports::mapping::{ImportMapping, ImportOptions};
use crate::domain::imports::plan::{ImportAction, ImportCounts, ImportPlan, ImportRow};
use crate::domain::imports::rows::ImportError;

const MAX_PREVIEW_ROWS: usize = 20;
const MAX_PREVIEW_ERRORS: usize = 200;

#[derive(ToSchema)]
pub struct ImportUpload {
    /// A CSV or XLSX file of up to 25 MB and 100,000 rows.
    #[schema(value_type = String, format = Binary)]
    pub file: Bytes,
    #[schema(ignore)]
    pub file_name: String,
    #[schema(required = false)]
    pub options: ImportOptions,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportPreview {
    /// Whether the same upload can be imported.
    pub is_valid: bool,
    pub mapping: ImportMapping,
    pub counts: ImportCounts,
    /// The required fields that have neither a column nor a default.
    pub missing_fields: Vec<ImportField>,
    pub error_count: usize,
    /// The first 200 errors, in row order.
    pub errors: Vec<ImportError>,
    /// 20 valid rows, starting with those that change something.
    pub rows: Vec<ImportRow>,
}

impl From<ImportPlan> for ImportPreview {
    fn from(plan: ImportPlan) -> Self {
        let (is_valid, error_count) = (plan.is_valid(), plan.errors.len());
        let ImportPlan { mapping, counts, missing_fields, mut errors, mut rows, .. } = plan;
        errors.truncate(MAX_PREVIEW_ERRORS);
        rows.sort_by_key(|row| row.action == ImportAction::Keep);
        rows.truncate(MAX_PREVIEW_ROWS);
        Self { is_valid, mapping, counts, missing_fields, error_count, errors, rows }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ImportStatus {
    Running,
    Completed,
    /// The transaction did not commit. The same upload can be sent again.
    Failed,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportProgress {
    pub status: ImportStatus,
    /// Grows to `createdCount` plus `updatedCount`. No row is saved before `completed`.
    pub written_count: usize,
    pub counts: ImportCounts,
}

/// One server-sent event of an import.
#[derive(ToSchema)]
pub struct ImportEvent {
    /// An `ImportProgress`.
    #[schema(content_media_type = "application/json")]
    pub data: String,
}
