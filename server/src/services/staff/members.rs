//! Adding staff members, and changing their access and passwords.

use data_encoding::BASE32_NOPAD;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::session::{SessionIdentity, SessionStage, StaffSession};
use super::sign_in::verify_password;
use crate::db::staff::members::{self, HashedPassword};
use crate::db::staff::sign_in_attempts;
use crate::domain::formats::email::Email;
use crate::domain::formats::person_name::PersonName;
use crate::domain::staff::parse_new_password;
use crate::error::{INVALID_TOKEN, OrInvalidField, OrNotFound, Problem, Refusal, Result};
use crate::schemas::audit::{AuditAction, NewAuditEntry};
use crate::schemas::staff::members::{
    IssuedStaffPassword, NewStaffMember, StaffAccessChange, StaffMember, StaffPasswordChange,
};
use crate::services::audit::record_audit_entry;
use crate::services::text_input::require_reason;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const OWN_ACCESS_CHANGE: Refusal =
    Refusal::new(409, "own_access_change", "Só outro administrador pode mudar o seu acesso.");

pub fn normalise_member(member: &NewStaffMember) -> Result<NewStaffMember> {
    Ok(NewStaffMember {
        name: PersonName::parse(&member.name).or_invalid_field("name")?.format_display(),
        email: Email::parse(&member.email).or_invalid_field("email")?.format_display(),
        role: member.role,
    })
}

async fn get_member(connection: &mut PgConnection, staff_id: Uuid) -> Result<StaffMember> {
    members::find_member(connection, staff_id).await?.or_not_found("staff member")
}

pub async fn add_member(
    state: &AppState,
    admin_id: Uuid,
    member: &NewStaffMember,
) -> Result<IssuedStaffPassword> {
    let member = normalise_member(member)?;
    let (temporary_password, password) = generate_temporary_password(state).await?;

    let mut work = UnitOfWork::begin(state).await?;
    let current_time = work.current_time;
    let staff_id = members::insert_member(&mut work, &member, &password, current_time)
        .await?
        .ok_or_else(|| Problem::from_invalid_field("email", "Este e-mail já está na equipe."))?;
    let entry = NewAuditEntry::new(admin_id, AuditAction::StaffAdded, staff_id)
        .with_details(json!({ "role": member.role }));
    record_audit_entry(&mut work, entry).await?;
    let member = get_member(&mut work, staff_id).await?;
    work.commit().await?;
    Ok(IssuedStaffPassword { member, temporary_password })
}

/// Sets another member's role and active state, and ends that member's sessions.
pub async fn change_access(
    state: &AppState,
    admin_id: Uuid,
    staff_id: Uuid,
    change: &StaffAccessChange,
) -> Result<StaffMember> {
    let reason = require_reason(&change.reason)?;
    require_other_member(admin_id, staff_id)?;

    let mut work = UnitOfWork::begin(state).await?;
    // Two admins who disable each other at the same time would otherwise leave no admin.
    if !members::lock_active_admins(&mut work).await?.contains(&admin_id) {
        return Err(INVALID_TOKEN.with_detail("the caller is no longer an active admin").into());
    }
    let member = get_member(&mut work, staff_id).await?;
    members::update_access(&mut work, staff_id, change.role, change.is_active).await?;
    members::end_sessions(&mut work, staff_id).await?;
    let entry = NewAuditEntry::new(admin_id, AuditAction::StaffAccessChanged, staff_id)
        .with_reason(reason)
        .with_details(json!({
            "from": { "role": member.role, "isActive": member.is_active },
            "to": { "role": change.role, "isActive": change.is_active },
        }));
    record_audit_entry(&mut work, entry).await?;
    work.commit().await?;
    Ok(StaffMember { role: change.role, is_active: change.is_active, ..member })
}

/// Replaces another member's password with a temporary one.
pub async fn reset_password(
    state: &AppState,
    admin_id: Uuid,
    staff_id: Uuid,
    reason: &str,
) -> Result<IssuedStaffPassword> {
    let entry = NewAuditEntry::new(admin_id, AuditAction::StaffPasswordReset, staff_id)
        .with_reason(require_reason(reason)?);
    require_other_member(admin_id, staff_id)?;
    let member = get_member(&mut *state.pool.acquire().await?, staff_id).await?;
    let (temporary_password, password) = generate_temporary_password(state).await?;

    save_password(state, &member, &password, entry).await?;
    let member = StaffMember { has_temporary_password: true, ..member };
    Ok(IssuedStaffPassword { member, temporary_password })
}

/// Changes the caller's password. Of the caller's sessions, only `session` stays valid.
pub async fn change_own_password(
    state: &AppState,
    session: &StaffSession,
    staff_id: Uuid,
    change: &StaffPasswordChange,
) -> Result<()> {
    let new_password =
        parse_new_password(change.new_password.expose_secret()).or_invalid_field("newPassword")?;
    let member = get_member(&mut *state.pool.acquire().await?, staff_id).await?;
    if verify_password(state, &member.email, &change.current_password).await?.is_none() {
        return Err(Problem::from_invalid_field("currentPassword", "Senha incorreta.").into());
    }
    let hash = state.password_hasher.acquire_permit().await?.hash_password(new_password).await?;

    let entry = NewAuditEntry::new(staff_id, AuditAction::StaffPasswordChanged, staff_id);
    let password = HashedPassword { hash, is_temporary: false };
    let identity = save_password(state, &member, &password, entry).await?;
    session.set_stage(SessionStage::SignedIn(identity)).await
}

/// Ends the member's sessions, and returns the identity that a new session must hold.
async fn save_password(
    state: &AppState,
    member: &StaffMember,
    password: &HashedPassword,
    entry: NewAuditEntry,
) -> Result<SessionIdentity> {
    let mut work = UnitOfWork::begin(state).await?;
    members::update_password(&mut work, member.id, password).await?;
    let session_version = members::end_sessions(&mut work, member.id).await?;
    sign_in_attempts::delete_attempts(&mut work, &member.email).await?;
    record_audit_entry(&mut work, entry).await?;
    work.commit().await?;
    Ok(SessionIdentity { staff_id: member.id, session_version })
}

/// Returns 80 random bits as 16 characters, and their hash.
async fn generate_temporary_password(state: &AppState) -> Result<(String, HashedPassword)> {
    let password = BASE32_NOPAD.encode(&rand::random::<[u8; 10]>()).to_lowercase();
    let hash = state.password_hasher.acquire_permit().await?.hash_password(&password).await?;
    Ok((password, HashedPassword { hash, is_temporary: true }))
}

fn require_other_member(admin_id: Uuid, staff_id: Uuid) -> Result<()> {
    if admin_id == staff_id {
        return Err(OWN_ACCESS_CHANGE.with_detail(format!("id {staff_id} is the caller")).into());
    }
    Ok(())
}
