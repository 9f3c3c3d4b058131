//! Sign-in has two steps: a verification code opens a limited session, and the PIN exchanges it for
//! a full one.

use std::net::IpAddr;

use jiff::SignedDuration;
use uuid::Uuid;

use super::verification_codes::consume_code;
use crate::db;
use crate::db::sessions::Session;
use crate::domain::formats::contact::Contact;
use crate::domain::session::{SessionAccess, SessionEndReason, SessionScope};
use crate::error::{OrInvalidField, Result};
use crate::schemas::accounts::sign_in::{
    ContactVerification, SessionToken, SignInStep, VerifiedSignIn,
};
use crate::schemas::secret::Secret;
use crate::services::ledger::{self, LockedAccount};
use crate::services::notifications::notify_account_change;
use crate::services::pins::verify_pin;
use crate::services::sessions::{end_sessions, lock_session_account, require_account_id};
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

/// Each correct PIN of the driver resets the failure counter, so a limited session that never
/// expired would give whoever read one code unlimited guesses.
const PIN_STEP_TIMEOUT: SignedDuration = SignedDuration::from_hours(24);
/// How long an exchanged session can repeat the exchange, in case the response was lost.
const RETRY_WINDOW: SignedDuration = SignedDuration::from_mins(10);

pub async fn verify_sign_in_code(
    state: &AppState,
    verification: &ContactVerification,
    requester: IpAddr,
) -> Result<VerifiedSignIn> {
    let contact = Contact::parse(&verification.contact).or_invalid_field("contact")?;
    let mut work =
        consume_code(state, &contact, None, &verification.verification_code, requester).await?;
    let current_time = work.current_time;
    let account_id = db::accounts::drivers::find_account_by_contact(&mut work, &contact).await?;
    let access = SessionAccess::ContactVerified;
    let session_id =
        db::sessions::insert_session(&mut work, account_id, access, current_time).await?;
    db::sessions::insert_verified_contact(&mut work, session_id, contact.as_str()).await?;
    if account_id.is_some() {
        db::sessions::set_expiry(&mut work, session_id, current_time + PIN_STEP_TIMEOUT).await?;
    }
    work.commit().await?;

    Ok(VerifiedSignIn {
        token: state.token_signer.sign_token(session_id)?,
        next_step: if account_id.is_some() { SignInStep::Pin } else { SignInStep::Onboarding },
    })
}

pub async fn complete_sign_in(
    state: &AppState,
    session: &Session,
    pin: &Secret,
) -> Result<SessionToken> {
    let account_id = require_account_id(session)?;
    verify_pin(state, account_id, pin).await?;

    let mut work = UnitOfWork::begin(state).await?;
    let mut account = lock_session_account(&mut work, account_id, session.id).await?;
    let session_id = open_full_session(&mut work, &mut account, session).await?;
    work.commit().await?;
    Ok(SessionToken { token: state.token_signer.sign_token(session_id)? })
}

/// Ends the account's other sessions, and returns the id of a full session for the holder of
/// `session`: itself if it already has full access.
pub(super) async fn open_full_session(
    work: &mut UnitOfWork,
    account: &mut LockedAccount,
    session: &Session,
) -> Result<Uuid> {
    end_sessions(work, account, SessionScope::AllExcept(session.id), SessionEndReason::Replaced)
        .await?;
    if session.access == SessionAccess::Full {
        return Ok(session.id);
    }
    let current_time = work.current_time;
    if !session.is_exchanged {
        let body = "Sua conta foi aberta em um celular. Se não foi você, troque a senha e fale com o atendimento.";
        notify_account_change(work, account.id, "Novo acesso à conta", body).await?;
        db::sessions::mark_exchanged(work, session.id, current_time + RETRY_WINDOW).await?;
    }
    Ok(db::sessions::insert_session(work, Some(account.id), SessionAccess::Full, current_time)
        .await?)
}

pub async fn sign_out(state: &AppState, session: &Session) -> Result<()> {
    let mut work = UnitOfWork::begin(state).await?;
    if let Some(account_id) = session.account_id {
        let mut account = ledger::lock_account(&mut work, account_id).await?;
        let scope = SessionScope::Only(session.id);
        end_sessions(&mut work, &mut account, scope, SessionEndReason::SignedOut).await?;
    } else {
        let current_time = work.current_time;
        db::sessions::set_expiry(&mut work, session.id, current_time).await?;
    }
    Ok(work.commit().await?)
}
