use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::domain::staff::StaffRole;
use crate::schemas::staff::members::{NewStaffMember, StaffMember};

macro_rules! select_members {
    ($clauses:literal, $($arguments:tt)*) => {
        sqlx::query_as!(
            StaffMember,
            r#"SELECT id, name, email, role AS "role: StaffRole", is_active,
                      has_temporary_password, last_signed_in_at, created_at
               FROM staff_members "# + $clauses,
            $($arguments)*
        )
    };
}

pub struct StoredCredentials {
    pub id: Uuid,
    pub password_hash: String,
    pub is_active: bool,
    pub session_version: i32,
}

pub struct HashedPassword {
    pub hash: String,
    pub is_temporary: bool,
}

pub async fn list_members(connection: &mut PgConnection) -> sqlx::Result<Vec<StaffMember>> {
    select_members!("ORDER BY is_active DESC, name",).fetch_all(connection).await
}

pub async fn find_member(
    connection: &mut PgConnection,
    staff_id: Uuid,
) -> sqlx::Result<Option<StaffMember>> {
    select_members!("WHERE id = $1", staff_id).fetch_optional(connection).await
}

/// Finds the member only if a session with `session_version` is still valid.
pub async fn find_session_member(
    connection: &mut PgConnection,
    staff_id: Uuid,
    session_version: i32,
) -> sqlx::Result<Option<StaffMember>> {
    select_members!(
        "WHERE id = $1 AND session_version = $2 AND is_active",
        staff_id,
        session_version
    )
    .fetch_optional(connection)
    .await
}

pub async fn find_credentials(
    connection: &mut PgConnection,
    email: &str,
) -> sqlx::Result<Option<StoredCredentials>> {
    sqlx::query_as!(
        StoredCredentials,
        "SELECT id, password_hash, is_active, session_version FROM staff_members WHERE email = $1",
        email,
    )
    .fetch_optional(connection)
    .await
}

/// Returns `None` if a member already has this e-mail address.
pub async fn insert_member(
    connection: &mut PgConnection,
    member: &NewStaffMember,
    password: &HashedPassword,
    current_time: Timestamp,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "INSERT INTO staff_members
             (id, name, email, role, password_hash, has_temporary_password, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT (email) DO NOTHING RETURNING id",
        Uuid::now_v7(),
        member.name,
        member.email,
        member.role as StaffRole,
        password.hash,
        password.is_temporary,
        current_time.to_sqlx(),
    )
    .fetch_optional(connection)
    .await
}

/// Overwrites and enables the member who has `member.email`, and ends that member's sessions.
pub async fn replace_member(
    connection: &mut PgConnection,
    member: &NewStaffMember,
    password: &HashedPassword,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "UPDATE staff_members
         SET name = $2, role = $3, password_hash = $4, has_temporary_password = $5,
             is_active = true, session_version = session_version + 1
         WHERE email = $1 RETURNING id",
        member.email,
        member.name,
        member.role as StaffRole,
        password.hash,
        password.is_temporary,
    )
    .fetch_one(connection)
    .await
}

/// Locks the active admins in id order, and returns their ids.
pub async fn lock_active_admins(connection: &mut PgConnection) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM staff_members WHERE role = 'admin' AND is_active
         ORDER BY id FOR NO KEY UPDATE"
    )
    .fetch_all(connection)
    .await
}

pub async fn update_access(
    connection: &mut PgConnection,
    staff_id: Uuid,
    role: StaffRole,
    is_active: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE staff_members SET role = $2, is_active = $3 WHERE id = $1",
        staff_id,
        role as StaffRole,
        is_active,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_password(
    connection: &mut PgConnection,
    staff_id: Uuid,
    password: &HashedPassword,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE staff_members SET password_hash = $2, has_temporary_password = $3 WHERE id = $1",
        staff_id,
        password.hash,
        password.is_temporary,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_sign_in_time(
    connection: &mut PgConnection,
    staff_id: Uuid,
    current_time: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE staff_members SET last_signed_in_at = $2 WHERE id = $1",
        staff_id,
        current_time.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Invalidates every session of the member, and returns the new `session_version`.
pub async fn end_sessions(connection: &mut PgConnection, staff_id: Uuid) -> sqlx::Result<i32> {
    sqlx::query_scalar!(
        "UPDATE staff_members SET session_version = session_version + 1 WHERE id = $1
         RETURNING session_version",
        staff_id,
    )
    .fetch_one(connection)
    .await
}
