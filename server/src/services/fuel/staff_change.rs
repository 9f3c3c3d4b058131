use serde_json::Value;
use uuid::Uuid;

use crate::error::Result;
use crate::schemas::audit::{AuditAction, NewAuditEntry};
use crate::services::audit::record_audit_entry;
use crate::services::text_input::require_reason;
use crate::services::unit_of_work::UnitOfWork;

/// Who is changing a station, an ATM or an order, and why.
pub struct StaffChange {
    pub staff_id: Uuid,
    pub reason: Option<String>,
}

impl StaffChange {
    pub fn with_required_reason(staff_id: Uuid, reason: &str) -> Result<Self> {
        Ok(Self { staff_id, reason: Some(require_reason(reason)?) })
    }

    pub fn with_optional_reason(staff_id: Uuid, reason: Option<&str>) -> Result<Self> {
        let reason = reason.filter(|reason| !reason.trim().is_empty());
        Ok(Self { staff_id, reason: reason.map(require_reason).transpose()? })
    }

    pub(super) async fn record_action(
        &self,
        work: &mut UnitOfWork,
        action: AuditAction,
        subject_id: Uuid,
        details: Value,
    ) -> Result<()> {
        let (staff_id, reason) = (self.staff_id, self.reason.clone());
        record_audit_entry(work, NewAuditEntry { staff_id, action, subject_id, reason, details })
            .await
    }
}
