//! Registers a key: reserve a row, call the directory, activate the row. A row that is never
//! activated is deregistered by a job, so the directory keeps no key that the driver cannot see.

use anyhow::Context;
use jiff::SignedDuration;
use sqlx::PgConnection;
use uuid::Uuid;

use super::keys::build_own_key;
use crate::db;
use crate::db::pix::holders::Holder;
use crate::db::sessions::is_contact_verified;
use crate::domain::formats::pix_key::{PixKey, PixKeyType};
use crate::error::{OrNotFound, Refusal, Result};
use crate::gateway::pix::{self as gateway, KeyRegistration, RegistrationResult};
use crate::schemas::pix::keys::{NewPixKey, OwnKey};
use crate::services::ledger;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const MAX_KEY_COUNT: i64 = 5;
/// Far above the gateway's timeout, so that a deregistration cannot overtake its registration.
const REGISTRATION_TIMEOUT: SignedDuration = SignedDuration::from_mins(2);

const KEY_LIMIT_REACHED: Refusal = Refusal::new(
    422,
    "pix_key_limit_reached",
    "Você já tem 5 chaves. Exclua uma para cadastrar outra.",
);
const RANDOM_KEY_EXISTS: Refusal =
    Refusal::new(409, "random_key_exists", "Você já tem uma chave aleatória.");
const KEY_ALREADY_REGISTERED: Refusal =
    Refusal::new(409, "pix_key_already_registered", "Esta chave já está cadastrada no Trecho.");
const KEY_HELD_ELSEWHERE: Refusal = Refusal::new(
    409,
    "pix_key_held_elsewhere",
    "Esta chave está na sua conta em outro banco. Exclua a chave lá e cadastre aqui de novo.",
);
const KEY_OWNED_BY_OTHER: Refusal = Refusal::new(
    409,
    "pix_key_owned_by_other",
    "Outra pessoa cadastrou esta chave em outro banco. Se ela é sua, fale com o atendimento.",
);
const DOCUMENT_NOT_OWN: Refusal =
    Refusal::new(422, "document_not_own", "O único documento que pode ser sua chave é o seu CPF.");
const CONTACT_NOT_VERIFIED: Refusal = Refusal::new(
    422,
    "contact_not_verified",
    "Confirme com um código que este celular ou e-mail é seu.",
);

pub async fn register_key(
    state: &AppState,
    account_id: Uuid,
    session_id: Uuid,
    request: NewPixKey,
) -> Result<OwnKey> {
    let state = state.clone();
    // A task of its own, because axum drops the handler when the phone disconnects.
    let registration = tokio::spawn(async move {
        let mut work = UnitOfWork::begin(&state).await?;
        let holder = db::pix::holders::get_holder(&mut work, account_id).await?;
        let key = parse_owned_key(&mut work, &holder, session_id, &request).await?;
        let registration = KeyRegistration {
            key_type: request.key_type,
            key: key.as_ref().map(PixKey::as_str),
            account: holder.to_bank_account(&state.config.institution_ispb),
        };
        let key_id = reserve_key(&mut work, account_id, &registration).await?;
        work.commit().await?;
        complete_registration(&state, &holder, key_id, &registration).await
    });
    registration.await.context("key registration panicked")?
}

/// Returns the requested key if the driver owns it, or `None` for a random key.
async fn parse_owned_key(
    connection: &mut PgConnection,
    holder: &Holder,
    session_id: Uuid,
    request: &NewPixKey,
) -> Result<Option<PixKey>> {
    let own_value = match request.key_type {
        PixKeyType::Random => return Ok(None),
        PixKeyType::Cnpj => return Err(DOCUMENT_NOT_OWN.with_detail("keyType is cnpj").into()),
        PixKeyType::Cpf => holder.cpf.as_str(),
        PixKeyType::Phone => &holder.phone,
        PixKeyType::Email => &holder.email,
    };
    let key = PixKey::parse_as(request.value.as_deref().unwrap_or(own_value), request.key_type)?;
    if key.as_str() == own_value
        || is_contact_verified(connection, session_id, key.as_str()).await?
    {
        Ok(Some(key))
    } else if request.key_type == PixKeyType::Cpf {
        Err(DOCUMENT_NOT_OWN.with_detail("value is not the account's CPF").into())
    } else {
        Err(CONTACT_NOT_VERIFIED.with_detail("value has not passed POST /contacts/verify").into())
    }
}

async fn reserve_key(
    work: &mut UnitOfWork,
    account_id: Uuid,
    &KeyRegistration { key_type, key, .. }: &KeyRegistration<'_>,
) -> Result<Uuid> {
    ledger::require_active(&ledger::lock_account(work, account_id).await?)?;
    if db::pix::keys::count_keys(work, account_id).await? >= MAX_KEY_COUNT {
        let detail = format!("the account has {MAX_KEY_COUNT} keys");
        return Err(KEY_LIMIT_REACHED.with_detail(detail).into());
    }
    let current_time = work.current_time;
    let deregister_at = current_time + REGISTRATION_TIMEOUT;
    let key_id =
        db::pix::keys::insert_key(work, account_id, key_type, key, current_time, deregister_at)
            .await?;
    key_id.ok_or_else(|| match key {
        Some(_) => KEY_ALREADY_REGISTERED.with_detail("a Trecho account has this key").into(),
        None => RANDOM_KEY_EXISTS.with_detail("the account has a random key").into(),
    })
}

async fn complete_registration(
    state: &AppState,
    holder: &Holder,
    key_id: Uuid,
    registration: &KeyRegistration<'_>,
) -> Result<OwnKey> {
    let result = gateway::register_key(&state.gateway, key_id, registration).await;
    let mut connection = state.pool.acquire().await?;
    let error = match result {
        Ok(RegistrationResult::Registered { key }) => {
            let active_key = db::pix::keys::activate_key(&mut connection, key_id, &key).await?;
            return build_own_key(holder, active_key.or_not_found("key")?);
        }
        Ok(RegistrationResult::HeldBySameOwner) => {
            KEY_HELD_ELSEWHERE.with_detail("the driver holds the key at another institution").into()
        }
        Ok(RegistrationResult::HeldByOtherOwner) => {
            KEY_OWNED_BY_OTHER.with_detail("another person holds the key").into()
        }
        Err(error) => error,
    };
    db::pix::keys::remove_keys(&mut connection, holder.account_id, Some(key_id), state.clock.now())
        .await?;
    Err(error)
}
