//! One-time codes. A `session_id` scopes a code to the session that asked for it, and `None` makes
//! it a sign-in code, so that a code sent for one purpose never serves the other.

use std::net::IpAddr;

use jiff::Timestamp;
use uuid::Uuid;

use crate::db::accounts::verification_codes as codes;
use crate::domain::formats::contact::Contact;
use crate::domain::time::count_seconds_until;
use crate::domain::verification_code::{
    CODE_LIFETIME, LIMIT_WINDOW, count_remaining_attempts, find_next_attempt_time,
    find_next_send_time, generate_code, normalise_code,
};
use crate::error::{Problem, Refusal, Result};
use crate::gateway::accounts::{SmsMessage, send_sms};
use crate::schemas::secret::Secret;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const INCORRECT_CODE: Refusal = Refusal::new(
    422,
    "incorrect_verification_code",
    "Código incorreto ou vencido. Confira ou peça outro.",
);

pub async fn send_code(
    state: &AppState,
    contact: &Contact,
    session_id: Option<Uuid>,
) -> Result<()> {
    let code = generate_code();
    let mut work = UnitOfWork::begin(state).await?;
    let current_time = work.current_time;
    codes::lock_contact(&mut work, contact.as_str()).await?;
    let sent_codes = codes::list_sent_codes(
        &mut work,
        contact.as_str(),
        session_id,
        current_time - LIMIT_WINDOW,
    )
    .await?;
    enforce_delay(find_next_send_time(&sent_codes), current_time, "Já enviamos um código.")?;
    let code_hash = hash_code(state, contact, &code);
    let code_id =
        codes::insert_code(&mut work, contact.as_str(), session_id, &code_hash, current_time)
            .await?;
    work.commit().await?;

    // Unaccented text fits one SMS; accents would cut a segment to 70 characters.
    let purpose = if session_id.is_some() { "confirmar este contato" } else { "entrar" };
    let text = format!(
        "Trecho: use {code} para {purpose}. Vale por 10 minutos. Nunca passe para outra pessoa, nem para a nossa equipe."
    );
    let delivery = send_message(state, contact, "Seu código do Trecho", text).await;
    if delivery.is_err() {
        // A code that was not sent must not delay the retry or replace the previous code.
        codes::delete_code(&mut *state.pool.acquire().await?, code_id).await?;
    }
    delivery
}

/// Returns the open transaction that consumed `code`, so that the caller commits the code together
/// with what it grants. A failure is committed here, so that it stays counted.
pub(super) async fn consume_code(
    state: &AppState,
    contact: &Contact,
    session_id: Option<Uuid>,
    code: &Secret,
    requester: IpAddr,
) -> Result<UnitOfWork> {
    let requester = requester.to_string();
    let mut work = UnitOfWork::begin(state).await?;
    let current_time = work.current_time;
    codes::lock_contact(&mut work, contact.as_str()).await?;
    let failures =
        codes::list_failures(&mut work, contact.as_str(), &requester, current_time - LIMIT_WINDOW)
            .await?;
    enforce_delay(find_next_attempt_time(&failures), current_time, "Muitos códigos errados.")?;

    let code_hash = hash_code(state, contact, &normalise_code(code.expose_secret()));
    let created_after = current_time - CODE_LIFETIME;
    if codes::consume_code(&mut work, contact.as_str(), session_id, &code_hash, created_after)
        .await?
    {
        return Ok(work);
    }

    let remaining_attempts = count_remaining_attempts(&failures);
    let is_lockout = remaining_attempts == 0;
    codes::insert_failure(&mut work, contact.as_str(), &requester, is_lockout, current_time)
        .await?;
    work.commit().await?;
    Err(INCORRECT_CODE
        .with_detail("verificationCode is incorrect, used or expired")
        .with_extension("remainingAttempts", remaining_attempts)
        .into())
}

/// Deletes the codes and failures that no limit counts any more.
pub async fn delete_expired_codes(state: &AppState) -> Result<usize> {
    let mut connection = state.pool.acquire().await?;
    Ok(codes::delete_history(&mut connection, state.clock.now() - LIMIT_WINDOW).await? as usize)
}

/// Sends an SMS or an e-mail. Only an e-mail shows `subject`.
pub(super) async fn send_message(
    state: &AppState,
    contact: &Contact,
    subject: &str,
    text: String,
) -> Result<()> {
    match contact {
        Contact::Phone(phone) => {
            send_sms(&state.gateway, &SmsMessage { phone: phone.clone(), text }).await
        }
        Contact::Email(email) => state.mailer.send_email(email, subject, text).await,
    }
}

fn hash_code(state: &AppState, contact: &Contact, code: &str) -> Vec<u8> {
    state.keyed_hasher.hash_value("verification_code", format!("{} {code}", contact.as_str()))
}

/// Refuses a request made before `allowed_time`. The title starts with `cause`.
fn enforce_delay(
    allowed_time: Option<Timestamp>,
    current_time: Timestamp,
    cause: &str,
) -> Result<()> {
    let Some(allowed_time) = allowed_time.filter(|time| *time > current_time) else {
        return Ok(());
    };
    let seconds = count_seconds_until(allowed_time, current_time);
    let delay =
        if seconds < 60 { format!("{seconds} s") } else { format!("{} min", seconds.div_ceil(60)) };
    let detail = format!("the contact is rate limited until {allowed_time}");
    Err(Problem::from_rate_limit(seconds.into(), detail)
        .with_title(format!("{cause} Tente de novo em {delay}."))
        .into())
}
