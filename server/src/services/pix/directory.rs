//! Resolves a key to its account, under the directory's rate limit.

use sqlx::PgConnection;
use uuid::Uuid;

use super::lookups::LookupContext;
use crate::db;
use crate::db::pix::lookup_buckets::{acquire_token, add_tokens};
use crate::domain::formats::pix_key::PixKey;
use crate::domain::pix::lookup_bucket::{LOOKUP_COST, LookupBucket, MISS_COST};
use crate::domain::time::count_seconds_until;
use crate::error::{Problem, Refusal, Result};
use crate::gateway::pix::{KeyLookup, look_up_key};
use crate::schemas::pix::destination::Destination;

const KEY_NOT_FOUND: Refusal = Refusal::new(
    404,
    "pix_key_not_found",
    "Não encontramos esta chave Pix. Confira com quem vai receber.",
);
const OWN_ACCOUNT: Refusal =
    Refusal::new(422, "own_account", "Não dá para enviar um Pix para a sua própria conta Trecho.");

pub(super) async fn resolve_key(context: &LookupContext<'_>, key: &PixKey) -> Result<Destination> {
    let mut connection = context.state.pool.acquire().await?;
    require_token(context, &mut connection, key.key_type().into()).await?;
    let destination = match db::pix::keys::find_owner_id(&mut connection, key.as_str()).await? {
        Some(owner_id) => resolve_internal_account(context, &mut connection, owner_id).await?,
        None => {
            drop(connection);
            resolve_external_key(context, key).await?
        }
    };
    Ok(Destination { key: Some(key.into()), ..destination })
}

pub(super) async fn resolve_internal_account(
    context: &LookupContext<'_>,
    connection: &mut PgConnection,
    recipient_id: Uuid,
) -> Result<Destination> {
    if recipient_id == context.account_id {
        return Err(OWN_ACCOUNT.with_detail("the recipient is the caller's account").into());
    }
    let holder = db::pix::holders::get_holder(connection, recipient_id).await?;
    let recipient = holder.to_bank_account(&context.state.config.institution_ispb);
    Ok(Destination::new(recipient, Some(recipient_id)))
}

async fn resolve_external_key(context: &LookupContext<'_>, key: &PixKey) -> Result<Destination> {
    let LookupContext { state, origin, .. } = context;
    let lookup = KeyLookup { key_type: key.key_type(), key: key.as_str(), origin };
    // The directory still lists a key that a driver removed until a job deregisters it.
    let recipient = look_up_key(&state.gateway, &lookup)
        .await?
        .filter(|recipient| recipient.ispb != state.config.institution_ispb.as_str());
    if let Some(recipient) = recipient {
        return Ok(Destination::new(recipient, None));
    }
    charge_miss(context, &mut *state.pool.acquire().await?, key.key_type().into()).await?;
    Err(KEY_NOT_FOUND.with_detail("the directory has no such key").into())
}

pub(super) async fn require_token(
    context: &LookupContext<'_>,
    connection: &mut PgConnection,
    bucket: LookupBucket,
) -> Result<()> {
    let current_time = context.state.clock.now();
    let Some(retry_at) =
        acquire_token(connection, context.account_id, bucket, current_time).await?
    else {
        return Ok(());
    };
    let seconds = count_seconds_until(retry_at, current_time).max(1);
    let minutes = seconds.div_ceil(60);
    Err(Problem::from_rate_limit(seconds.into(), format!("lookup bucket {bucket:?} is empty"))
        .with_title(format!("Você consultou muitas chaves. Tente de novo em {minutes} min."))
        .into())
}

/// Charges the rest of the cost of a lookup that found no account.
pub(super) async fn charge_miss(
    context: &LookupContext<'_>,
    connection: &mut PgConnection,
    bucket: LookupBucket,
) -> Result<()> {
    Ok(add_tokens(connection, context.account_id, bucket, LOOKUP_COST - MISS_COST).await?)
}
