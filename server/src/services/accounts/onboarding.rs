use uuid::Uuid;

use super::duplicates::refuse_duplicate;
use super::identity_checks::{open_application_review, submit_check_with_timeout};
use super::photos::{PhotoUploads, prepare_photo, store_photo};
use super::pin_change::hash_new_pin;
use crate::db;
use crate::db::accounts::drivers::NewDriver;
use crate::db::sessions::Session;
use crate::domain::formats::email::Email;
use crate::domain::formats::phone::Phone;
use crate::domain::session::SessionAccess;
use crate::domain::time::get_brasilia_date;
use crate::error::{AppError, OrInvalidField, Problem, Refusal, Result};
use crate::schemas::accounts::identity::ReviewKind;
use crate::schemas::accounts::onboarding::Application;
use crate::schemas::accounts::terms::TERMS_TEXT;
use crate::schemas::secret::Secret;
use crate::services::pins::verify_pin;
use crate::services::sessions::PIN_REQUIRED;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const ACCOUNT_EXISTS: Refusal = Refusal::new(409, "account_exists", "Você já tem uma conta.");

/// Opens an account in review, and gives `session` full access to it. The session keeps its token,
/// so a driver who lost the response can repeat the request.
pub async fn submit_application(
    state: &AppState,
    session: &Session,
    application: &Application,
    uploads: PhotoUploads,
) -> Result<()> {
    if let Some(account_id) = session.account_id {
        if session.access != SessionAccess::Full {
            return Err(PIN_REQUIRED.with_detail("the session's contact has an account").into());
        }
        return replay_application(state, account_id, session.id, &application.pin).await;
    }
    let driver = parse_application(state, session.id, application).await?;
    let pin_hash =
        hash_new_pin(state, "pin", &application.pin, driver.personal_data.birth_date).await?;
    let (selfie, document) = tokio::try_join!(
        prepare_photo("selfie", uploads.selfie),
        prepare_photo("document", uploads.document),
    )?;

    let mut work = UnitOfWork::begin(state).await?;
    if let Some(account_id) = db::sessions::lock_session(&mut work, session.id).await? {
        // A parallel submission committed first.
        drop(work);
        return replay_application(state, account_id, session.id, &application.pin).await;
    }
    let current_time = work.current_time;
    let account_id = db::accounts::drivers::insert_driver(&mut work, &driver, current_time)
        .await
        .map_err(refuse_duplicate)?;
    db::pins::save_pin(&mut work, account_id, &pin_hash).await?;
    db::sessions::attach_account(&mut work, session.id, account_id).await?;
    let (selfie_id, document_id) =
        tokio::try_join!(store_photo(&state.config, selfie), store_photo(&state.config, document))?;
    let review_id =
        open_application_review(&mut work, account_id, session.id, selfie_id, document_id).await?;
    work.commit().await?;

    submit_check_with_timeout(state, review_id).await;
    Ok(())
}

async fn parse_application(
    state: &AppState,
    session_id: Uuid,
    application: &Application,
) -> Result<NewDriver> {
    let personal_data =
        application.personal_data.parse_fields(get_brasilia_date(state.clock.now()))?;
    if application.terms_version != TERMS_TEXT.version {
        let message = "Os termos mudaram. Leia e aceite a versão nova.";
        return Err(Problem::from_invalid_field("termsVersion", message).into());
    }

    let verified_contacts =
        db::sessions::list_verified_contacts(&mut *state.pool.acquire().await?, session_id).await?;
    let is_verified = |contact: &str| verified_contacts.iter().any(|verified| verified == contact);
    let phone = match &application.phone {
        Some(phone) => Some(Phone::parse(phone).or_invalid_field("phone")?),
        None => verified_contacts.iter().find_map(|contact| Phone::parse(contact).ok()),
    };
    let Some(phone) = phone.filter(|phone| is_verified(phone.as_str())) else {
        return Err(
            Problem::from_invalid_field("phone", "Confirme seu celular com o código.").into()
        );
    };
    let email = Email::parse(&application.email).or_invalid_field("email")?;
    if !is_verified(email.as_str()) {
        return Err(
            Problem::from_invalid_field("email", "Confirme seu e-mail com o código.").into()
        );
    }
    Ok(NewDriver { personal_data, phone, email, terms_version: application.terms_version.clone() })
}

/// The draft holds no PIN, so a retry after a restart may carry another one. Accepting it silently
/// would leave the driver with a PIN that does not work.
async fn replay_application(
    state: &AppState,
    account_id: Uuid,
    session_id: Uuid,
    pin: &Secret,
) -> Result<()> {
    let review = db::accounts::identity_reviews::find_latest_review(
        &mut *state.pool.acquire().await?,
        account_id,
        ReviewKind::Application,
        Some(session_id),
    )
    .await?;
    if review.is_none() {
        return Err(ACCOUNT_EXISTS.with_detail("another session opened this account").into());
    }
    match verify_pin(state, account_id, pin).await {
        Err(AppError::Refusal(problem)) if problem.code == "incorrect_pin" => {
            let message =
                "Seu cadastro já chegou. Digite a senha que você criou no primeiro envio.";
            Err(Problem::from_invalid_field("pin", message).into())
        }
        result => result,
    }
}
