//! Staff sign-in: a password, then a code sent by e-mail.

use aws_lc_rs::constant_time::verify_slices_are_equal;
use jiff::SignedDuration;

use super::session::{SessionIdentity, SessionStage, StaffSession};
use crate::db::staff::{members, sign_in_attempts};
use crate::domain::formats::email::Email;
use crate::domain::staff::normalise_password;
use crate::domain::time::count_seconds_until;
use crate::domain::verification_code::{CODE_LIFETIME, generate_code, normalise_code};
use crate::error::{INVALID_TOKEN, OrInvalidField, Problem, Refusal, Result};
use crate::schemas::audit::{AuditAction, NewAuditEntry};
use crate::schemas::secret::Secret;
use crate::schemas::staff::members::{StaffCredentials, StaffMember};
use crate::services::audit::record_audit_entry;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

/// Passwords and codes share this limit for each e-mail address. A completed sign-in resets it.
const MAX_ATTEMPTS: i64 = 10;
const ATTEMPT_WINDOW: SignedDuration = SignedDuration::from_mins(15);

const INCORRECT_CREDENTIALS: Refusal =
    Refusal::new(422, "incorrect_credentials", "E-mail ou senha incorretos.");
const INCORRECT_CODE: Refusal =
    Refusal::new(422, "incorrect_verification_code", "Código incorreto. Confira o último e-mail.");

/// Verifies the password and e-mails the code that completes this session's sign-in.
pub async fn start_sign_in(
    state: &AppState,
    session: &StaffSession,
    credentials: &StaffCredentials,
) -> Result<()> {
    let email = Email::parse(&credentials.email).or_invalid_field("email")?;
    let identity = verify_password(state, email.as_str(), &credentials.password)
        .await?
        .ok_or_else(|| INCORRECT_CREDENTIALS.with_detail("email and password do not match"))?;

    let code = generate_code();
    let text = format!(
        "{code}\n\nEste é o seu código para entrar no Trecho Operações. Ele vale por {} minutos.\n\
         Se não foi você que pediu, alguém sabe a sua senha: troque-a e avise um administrador.",
        CODE_LIFETIME.as_mins()
    );
    state.mailer.send_email(&email, "Seu código do Trecho Operações", text).await?;

    let (code_hash, expires_at) = (hash_code(state, &code), state.clock.now() + CODE_LIFETIME);
    session.set_stage(SessionStage::AwaitingCode { identity, code_hash, expires_at }).await
}

pub async fn complete_sign_in(
    state: &AppState,
    session: &StaffSession,
    code: &Secret,
) -> Result<StaffMember> {
    let (identity, code_hash) = match session.get_stage().await? {
        Some(SessionStage::AwaitingCode { identity, code_hash, expires_at })
            if state.clock.now() < expires_at =>
        {
            (identity, code_hash)
        }
        _ => {
            return Err(INVALID_TOKEN
                .with_detail("the session has no unexpired code from POST /staff/auth/password")
                .with_title("O código expirou. Digite a senha de novo.")
                .into());
        }
    };
    let member = identity.require_member(state).await?;
    consume_attempt(state, &member.email).await?;
    if verify_slices_are_equal(&hash_code(state, code.expose_secret()), &code_hash).is_err() {
        return Err(INCORRECT_CODE.with_detail("verificationCode does not match").into());
    }

    let mut work = UnitOfWork::begin(state).await?;
    let current_time = work.current_time;
    members::update_sign_in_time(&mut work, member.id, current_time).await?;
    sign_in_attempts::delete_attempts(&mut work, &member.email).await?;
    let entry = NewAuditEntry::new(member.id, AuditAction::StaffSignedIn, member.id);
    record_audit_entry(&mut work, entry).await?;
    work.commit().await?;

    session.set_stage(SessionStage::SignedIn(identity)).await?;
    Ok(member)
}

/// Ends all of the member's sessions. Deleting this one is not enough, because a request that is
/// still running saves it again.
pub async fn sign_out(state: &AppState, session: &StaffSession) -> Result<()> {
    if let Some(SessionStage::SignedIn(identity)) = session.get_stage().await? {
        let SessionIdentity { staff_id, session_version } = identity;
        let mut connection = state.pool.acquire().await?;
        if members::find_session_member(&mut connection, staff_id, session_version).await?.is_some()
        {
            members::end_sessions(&mut connection, staff_id).await?;
        }
    }
    session.delete_session().await
}

/// Consumes an attempt, and returns the identity of the active member whom the pair matches.
pub(super) async fn verify_password(
    state: &AppState,
    email: &str,
    password: &Secret,
) -> Result<Option<SessionIdentity>> {
    consume_attempt(state, email).await?;
    let stored = members::find_credentials(&mut *state.pool.acquire().await?, email).await?;
    let password = normalise_password(password.expose_secret());
    let permit = state.password_hasher.acquire_permit().await?;
    let Some(stored) = stored.filter(|stored| stored.is_active) else {
        // An unknown address takes as long as an incorrect password.
        permit.hash_password(password).await?;
        return Ok(None);
    };
    let identity = SessionIdentity { staff_id: stored.id, session_version: stored.session_version };
    Ok(permit.verify_password(password, &stored.password_hash).await?.then_some(identity))
}

/// Counts the attempt before its check, so that parallel guesses cannot exceed the limit.
async fn consume_attempt(state: &AppState, email: &str) -> Result<()> {
    let current_time = state.clock.now();
    let mut connection = state.pool.acquire().await?;
    let window =
        sign_in_attempts::increment_attempts(&mut connection, email, ATTEMPT_WINDOW, current_time)
            .await?;
    if window.attempt_count > MAX_ATTEMPTS {
        let seconds = count_seconds_until(window.window_ends_at.to_jiff(), current_time);
        let detail = format!("attempt_count {} exceeds {MAX_ATTEMPTS}", window.attempt_count);
        return Err(Problem::from_rate_limit(seconds.into(), detail).into());
    }
    Ok(())
}

fn hash_code(state: &AppState, typed_code: &str) -> Vec<u8> {
    state.keyed_hasher.hash_value("staff_sign_in_code", normalise_code(typed_code))
}
