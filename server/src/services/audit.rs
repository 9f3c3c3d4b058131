use super::unit_of_work::UnitOfWork;
use crate::db;
use crate::error::Result;
use crate::schemas::audit::NewAuditEntry;

/// Appends to the audit log. The entry commits or rolls back with the change that it records.
pub async fn record_audit_entry(work: &mut UnitOfWork, entry: NewAuditEntry) -> Result<()> {
    let current_time = work.current_time;
    Ok(db::audit::insert_audit_entries(work, &[entry], current_time).await?)
}
