//! Imports stations or ATMs from a spreadsheet, in one transaction.

use anyhow::Context;
use serde_json::json;
use tokio::sync::watch;
use tokio::task::spawn_blocking;
use tracing::Instrument;
use uuid::Uuid;

use super::audit::record_audit_entry;
use super::unit_of_work::UnitOfWork;
use crate::db;
use crate::domain::imports::field::ImportKind;
use crate::domain::imports::plan::{ImportAction, ImportPlan, ImportRow};
use crate::domain::imports::rows::ParsedFile;
use crate::error::{Refusal, Result};
use crate::schemas::audit::{AuditAction, NewAuditEntry};
use crate::schemas::imports::{ImportPreview, ImportProgress, ImportStatus, ImportUpload};
use crate::state::AppState;

const BATCH_SIZE: usize = 1000;

const INVALID_IMPORT: Refusal =
    Refusal::new(422, "invalid_import", "A planilha tem erros. Nada foi importado.");
const IMPORT_IN_PROGRESS: Refusal = Refusal::new(
    409,
    "import_in_progress",
    "Há outra importação em andamento. Aguarde o fim dela.",
);

pub async fn preview_import(
    state: &AppState,
    kind: ImportKind,
    upload: ImportUpload,
) -> Result<ImportPreview> {
    Ok(plan_import(state, kind, upload).await?.into())
}

/// Validates the upload, and writes it in a task that outlives the request.
pub async fn start_import(
    state: &AppState,
    staff_id: Uuid,
    kind: ImportKind,
    upload: ImportUpload,
) -> Result<watch::Receiver<ImportProgress>> {
    let reason = format!("Importação da planilha {}", upload.file_name).trim_end().to_owned();
    let plan = plan_import(state, kind, upload).await?;
    if !plan.is_valid() {
        let ImportPreview { error_count, errors, missing_fields, .. } = plan.into();
        return Err(INVALID_IMPORT
            .with_detail(format!("file has {error_count} errors and lacks {missing_fields:?}"))
            .with_extension("errors", errors)
            .with_extension("missingFields", missing_fields)
            .into());
    }

    let mut work = UnitOfWork::begin(state).await?;
    if !db::imports::try_lock_imports(&mut work).await? {
        return Err(IMPORT_IN_PROGRESS.with_detail("another import holds the lock").into());
    }
    let (progress, receiver) = watch::channel(ImportProgress {
        status: ImportStatus::Running,
        written_count: 0,
        counts: plan.counts,
    });
    let writer = ImportWriter { kind, staff_id, reason, progress };
    tokio::spawn(writer.run_import(work, plan).in_current_span());
    Ok(receiver)
}

/// Holds no connection while it computes, because a large file can outlast the idle timeout of a
/// transaction. If a planned record is created meanwhile, its unique index fails the import.
async fn plan_import(
    state: &AppState,
    kind: ImportKind,
    upload: ImportUpload,
) -> Result<ImportPlan> {
    let parser = spawn_blocking(move || ParsedFile::parse(&upload.file, kind, upload.options));
    let file = parser.await.context("the import parser panicked")??;

    let lookup_values = file.list_lookup_values();
    let mut connection = state.pool.acquire().await?;
    let stored_records = match kind {
        ImportKind::Stations => db::imports::list_stations(&mut connection, &lookup_values).await?,
        ImportKind::Atms => db::imports::list_atms(&mut connection, &lookup_values).await?,
    };
    drop(connection);

    let planner = spawn_blocking(move || ImportPlan::new(file, &stored_records));
    Ok(planner.await.context("the import planner panicked")?)
}

struct ImportWriter {
    kind: ImportKind,
    staff_id: Uuid,
    reason: String,
    progress: watch::Sender<ImportProgress>,
}

impl ImportWriter {
    async fn run_import(self, work: UnitOfWork, plan: ImportPlan) {
        let status = match self.write_plan(work, plan).await {
            Ok(()) => ImportStatus::Completed,
            Err(error) => {
                tracing::error!("import failed: {error:#}");
                ImportStatus::Failed
            }
        };
        self.progress.send_modify(|progress| progress.status = status);
    }

    async fn write_plan(&self, mut work: UnitOfWork, mut plan: ImportPlan) -> Result<()> {
        plan.rows.retain(|row| row.action != ImportAction::Keep);
        for rows in plan.rows.chunks(BATCH_SIZE) {
            self.write_batch(&mut work, rows).await?;
            self.progress.send_modify(|progress| progress.written_count += rows.len());
        }
        let action = match self.kind {
            ImportKind::Stations => AuditAction::StationsImported,
            ImportKind::Atms => AuditAction::AtmsImported,
        };
        let entry = self.build_audit_entry(action, Uuid::now_v7()).with_details(json!(plan.counts));
        record_audit_entry(&mut work, entry).await?;
        Ok(work.commit().await?)
    }

    /// Saves `rows`, with an audit entry for each stored record that they overwrite.
    async fn write_batch(&self, work: &mut UnitOfWork, rows: &[ImportRow]) -> Result<()> {
        let current_time = work.current_time;
        let update_action = match self.kind {
            ImportKind::Stations => {
                db::imports::save_stations(work, rows, self.staff_id, current_time).await?;
                AuditAction::StationUpdated
            }
            ImportKind::Atms => {
                db::imports::save_atms(work, rows, current_time).await?;
                AuditAction::AtmUpdated
            }
        };
        let entries: Vec<_> = rows
            .iter()
            .filter(|row| row.action == ImportAction::Update)
            .map(|row| {
                self.build_audit_entry(update_action, row.id)
                    .with_details(json!({ "from": row.previous_values, "to": row.values }))
            })
            .collect();
        Ok(db::audit::insert_audit_entries(work, &entries, current_time).await?)
    }

    fn build_audit_entry(&self, action: AuditAction, subject_id: Uuid) -> NewAuditEntry {
        NewAuditEntry::new(self.staff_id, action, subject_id).with_reason(&self.reason)
    }
}
