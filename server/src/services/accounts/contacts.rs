use std::net::IpAddr;

use uuid::Uuid;

use super::duplicates::refuse_duplicate;
use super::verification_codes::{consume_code, send_code, send_message};
use crate::db;
use crate::db::sessions::{Session, is_contact_verified};
use crate::domain::formats::contact::Contact;
use crate::domain::session::{SessionAccess, SessionEndReason, SessionScope};
use crate::error::{OrInvalidField, Problem, Result};
use crate::schemas::accounts::profile::ContactChange;
use crate::schemas::accounts::sign_in::ContactVerification;
use crate::services::ledger::LockedAccount;
use crate::services::notifications::notify_account_change;
use crate::services::pins::verify_pin;
use crate::services::sessions::{PIN_REQUIRED, end_sessions, lock_session_account};
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

pub async fn send_contact_code(state: &AppState, session: &Session, contact: &str) -> Result<()> {
    require_contact_access(session)?;
    let contact = Contact::parse(contact).or_invalid_field("contact")?;
    send_code(state, &contact, Some(session.id)).await
}

pub async fn verify_contact(
    state: &AppState,
    session: &Session,
    verification: &ContactVerification,
    requester: IpAddr,
) -> Result<()> {
    require_contact_access(session)?;
    let contact = Contact::parse(&verification.contact).or_invalid_field("contact")?;
    let code = &verification.verification_code;
    let mut work = consume_code(state, &contact, Some(session.id), code, requester).await?;
    db::sessions::insert_verified_contact(&mut work, session.id, contact.as_str()).await?;
    Ok(work.commit().await?)
}

pub async fn change_contact(
    state: &AppState,
    account_id: Uuid,
    session_id: Uuid,
    change: &ContactChange,
) -> Result<()> {
    let contact = Contact::parse(&change.contact).or_invalid_field("contact")?;
    verify_pin(state, account_id, &change.pin).await?;

    let mut work = UnitOfWork::begin(state).await?;
    let mut account = lock_session_account(&mut work, account_id, session_id).await?;
    if !is_contact_verified(&mut work, session_id, contact.as_str()).await? {
        let message = "Confirme este contato com o código que enviamos.";
        return Err(Problem::from_invalid_field("contact", message).into());
    }
    let Some(previous_contact) = replace_contact(&mut work, &account, &contact).await? else {
        return Ok(());
    };
    // Whoever holds the previous contact may have opened a limited session with it.
    let scope = SessionScope::AllExcept(session_id);
    end_sessions(&mut work, &mut account, scope, SessionEndReason::Replaced).await?;
    work.commit().await?;
    warn_previous_contact(state, &previous_contact).await;
    Ok(())
}

/// Returns the contact that `contact` replaced, or `None` if the account already has it.
pub(super) async fn replace_contact(
    work: &mut UnitOfWork,
    account: &LockedAccount,
    contact: &Contact,
) -> Result<Option<Contact>> {
    let driver = db::accounts::drivers::get_driver(work, account.id).await?;
    let (previous_contact, title) = match contact {
        Contact::Phone(_) => (Contact::Phone(driver.phone), "Celular alterado"),
        Contact::Email(_) => (Contact::Email(driver.email), "E-mail alterado"),
    };
    if previous_contact == *contact {
        return Ok(None);
    }
    db::accounts::drivers::update_contact(work, account.id, contact)
        .await
        .map_err(refuse_duplicate)?;
    let body = format!("Agora seus códigos chegam em {}.", contact.format_masked());
    notify_account_change(work, account.id, title, &body).await?;
    Ok(Some(previous_contact))
}

/// The change is already committed, so a failed delivery is only logged.
pub(super) async fn warn_previous_contact(state: &AppState, contact: &Contact) {
    let text = format!(
        "Trecho: este contato foi removido da sua conta. Se o pedido foi de outra pessoa, ligue {}.",
        state.config.support_phone
    );
    send_message(state, contact, "Seu contato no Trecho mudou", text).await.ok();
}

/// Before the PIN step, only a session that is opening an account may prove further contacts.
fn require_contact_access(session: &Session) -> Result<()> {
    if session.account_id.is_some() && session.access != SessionAccess::Full {
        return Err(PIN_REQUIRED.with_detail("the session has not passed POST /auth/pin").into());
    }
    Ok(())
}
