use anyhow::Context;
use secrecy::{ExposeSecret, SecretString};
use serde_json::json;
use sqlx::Connection;

use crate::clock::Clock;
use crate::config::DatabaseConfig;
use crate::crypto::password_hasher::PasswordHasher;
use crate::db::audit::insert_audit_entries;
use crate::db::connection::open_connection;
use crate::db::staff::members::{HashedPassword, insert_member, replace_member};
use crate::db::staff::sign_in_attempts::delete_attempts;
use crate::domain::staff::{StaffRole, parse_new_password};
use crate::schemas::audit::{AuditAction, NewAuditEntry};
use crate::schemas::staff::members::NewStaffMember;
use crate::services::staff::members::normalise_member;

#[derive(clap::Args)]
pub struct Arguments {
    /// First and last name
    #[arg(long)]
    name: String,
    /// Address that receives the sign-in codes
    #[arg(long)]
    email: String,
    #[arg(long, value_enum)]
    role: StaffRole,
    /// Overwrite and enable the member who already has this address
    #[arg(long)]
    replace: bool,
    /// The member's password, of 12 to 128 characters
    #[arg(long, env, hide_env_values = true)]
    staff_password: SecretString,
    /// The server's Argon2 secret
    #[arg(long, env, hide_env_values = true)]
    pin_pepper: SecretString,
    #[command(flatten)]
    database: DatabaseConfig,
}

pub async fn create_staff(arguments: Arguments) -> anyhow::Result<()> {
    let Arguments { name, email, role, replace, staff_password, pin_pepper, database } = arguments;
    let member = normalise_member(&NewStaffMember { name, email, role })?;
    let password =
        parse_new_password(staff_password.expose_secret()).context("STAFF_PASSWORD is invalid")?;
    let hash =
        PasswordHasher::new(pin_pepper).acquire_permit().await?.hash_password(password).await?;
    let password = HashedPassword { hash, is_temporary: false };

    let current_time = Clock::default().now();
    let mut connection = open_connection(&database).await?;
    let mut transaction = connection.begin().await?;
    let (staff_id, action) = match insert_member(&mut transaction, &member, &password, current_time)
        .await?
    {
        Some(staff_id) => (staff_id, AuditAction::StaffAdded),
        None if replace => (
            replace_member(&mut transaction, &member, &password).await?,
            AuditAction::StaffPasswordReset,
        ),
        None => anyhow::bail!("{} is already a member. Use --replace to overwrite", member.email),
    };
    delete_attempts(&mut transaction, &member.email).await?;
    // The command has no signed-in actor, so the entry is attributed to the member.
    let entry = NewAuditEntry::new(staff_id, action, staff_id)
        .with_reason("Comando create-staff no servidor")
        .with_details(json!({ "role": role }));
    insert_audit_entries(&mut transaction, &[entry], current_time).await?;
    transaction.commit().await?;

    println!("{} can sign in to the console.", member.email);
    Ok(())
}
