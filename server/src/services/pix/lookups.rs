//! A lookup stores its recipient, and the payment cites it, so the driver pays whom she was shown.

use jiff::SignedDuration;
use uuid::Uuid;

use super::bank_accounts::{parse_account, resolve_account};
use super::codes::resolve_code;
use super::directory::resolve_key;
use super::limits::get_lowest_limit;
use crate::db;
use crate::domain::account::KycStatus;
use crate::domain::formats::br_code::decode_br_code;
use crate::domain::formats::end_to_end_id::EndToEndId;
use crate::domain::formats::pix_key::PixKey;
use crate::error::{OrNotFound, Result};
use crate::gateway::pix::LookupOrigin;
use crate::schemas::pix::destination::Destination;
use crate::schemas::pix::lookups::{
    KeyLookupQuery, PixAccountLookupRequest, PixAccountNumber, PixLookup,
};
use crate::services::ledger::ACCOUNT_NOT_ACTIVE;
use crate::state::AppState;

const LOOKUP_LIFETIME: SignedDuration = SignedDuration::from_mins(15);
const DUPLICATE_WINDOW: SignedDuration = SignedDuration::from_mins(10);

pub(super) struct LookupContext<'a> {
    pub state: &'a AppState,
    pub account_id: Uuid,
    pub origin: LookupOrigin,
}

pub async fn look_up_key(
    state: &AppState,
    account_id: Uuid,
    query: KeyLookupQuery,
) -> Result<PixLookup> {
    let key = match query.key_type {
        Some(key_type) => PixKey::parse_as(&query.key, key_type)?,
        None => PixKey::parse(&query.key)?,
    };
    let context = load_context(state, account_id).await?;
    save_lookup(&context, resolve_key(&context, &key).await?).await
}

pub async fn look_up_code(state: &AppState, account_id: Uuid, br_code: &str) -> Result<PixLookup> {
    let code = decode_br_code(br_code)?;
    let context = load_context(state, account_id).await?;
    save_lookup(&context, resolve_code(&context, code).await?).await
}

pub async fn look_up_account(
    state: &AppState,
    account_id: Uuid,
    request: PixAccountLookupRequest,
) -> Result<PixLookup> {
    let account = parse_account(&state.gateway, request).await?;
    let context = load_context(state, account_id).await?;
    save_lookup(&context, resolve_account(&context, account).await?).await
}

/// The key is resolved again, because it can have moved to another account or owner.
pub async fn look_up_recent_recipient(
    state: &AppState,
    account_id: Uuid,
    transaction_id: Uuid,
) -> Result<PixLookup> {
    let previous = {
        let mut connection = state.pool.acquire().await?;
        db::pix::transfers::find_destination(&mut connection, account_id, transaction_id)
            .await?
            .or_not_found("recipient")?
    };
    let context = load_context(state, account_id).await?;
    let destination = match previous.key {
        Some(key) => resolve_key(&context, &PixKey::parse_as(&key.value, key.key_type)?).await?,
        None => resolve_account(&context, previous.recipient).await?,
    };
    save_lookup(&context, destination).await
}

pub async fn delete_expired_lookups(state: &AppState) -> Result<usize> {
    let mut connection = state.pool.acquire().await?;
    Ok(db::pix::lookups::delete_expired_lookups(&mut connection, state.clock.now()).await?)
}

/// A lookup reveals a name and is made under the payer's CPF, so it needs a checked identity.
async fn load_context(state: &AppState, account_id: Uuid) -> Result<LookupContext<'_>> {
    let payer = db::pix::holders::get_holder(&mut *state.pool.acquire().await?, account_id).await?;
    if payer.kyc_status != KycStatus::Approved {
        let detail = format!("kyc_status is {:?}, expected Approved", payer.kyc_status);
        return Err(ACCOUNT_NOT_ACTIVE.with_detail(detail).into());
    }
    let end_to_end_id =
        EndToEndId::generate_for_payment(&state.config.institution_ispb, state.clock.now());
    let origin = LookupOrigin { payer_cpf: payer.cpf, end_to_end_id };
    Ok(LookupContext { state, account_id, origin })
}

async fn save_lookup(context: &LookupContext<'_>, destination: Destination) -> Result<PixLookup> {
    let (account_id, current_time) = (context.account_id, context.state.clock.now());
    let expires_at = current_time + LOOKUP_LIFETIME;
    let mut connection = context.state.pool.acquire().await?;
    let lookup_id = db::pix::lookups::insert_lookup(
        &mut connection,
        account_id,
        &context.origin.end_to_end_id,
        &destination,
        expires_at,
    )
    .await?;

    let Destination { recipient, key, code, .. } = destination;
    let recent_payments = db::pix::transfers::list_payments_to_document(
        &mut connection,
        account_id,
        &recipient.document,
        current_time - DUPLICATE_WINDOW,
    )
    .await?;
    Ok(PixLookup {
        lookup_id,
        expires_at,
        key_type: key.as_ref().map(|key| key.key_type),
        key: key.as_ref().map(|key| key.value.clone()),
        display_key: key.as_ref().map(|key| key.display_value.clone()),
        limit: get_lowest_limit(&mut connection, account_id, &recipient, current_time).await?,
        recipient: (&recipient).into(),
        account: key.is_none().then_some(PixAccountNumber {
            branch: recipient.branch,
            number: recipient.account_number,
        }),
        code,
        recent_payments,
    })
}
