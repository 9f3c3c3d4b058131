//! Resolves a BR Code to its recipient and terms.

use jiff::Timestamp;

use super::bank_accounts::resolve_account;
use super::directory::{require_token, resolve_key};
use super::lookups::LookupContext;
use crate::domain::formats::br_code::{BrCode, BrCodeKind};
use crate::domain::formats::pix_key::PixKey;
use crate::domain::formats::text::clean_single_line;
use crate::domain::pix::lookup_bucket::LookupBucket;
use crate::error::{Refusal, Result};
use crate::gateway::pix::{Charge, ChargeLookup, ChargeStatus, look_up_charge};
use crate::schemas::pix::destination::{CodeTerms, Destination};

const WITHDRAWAL_CODE: Refusal = Refusal::new(
    422,
    "withdrawal_code",
    "Este código é de Pix Saque, que o Trecho não faz. Saque grátis com o cartão, no caixa 24 horas.",
);
const RECURRENCE_ONLY_CODE: Refusal = Refusal::new(
    422,
    "recurrence_only_code",
    "Este código é de Pix Automático, que o Trecho não faz. Peça um código de pagamento único.",
);
const CHARGE_EXPIRED: Refusal =
    Refusal::new(422, "charge_expired", "Este código Pix venceu. Peça um novo a quem vai receber.");
const CHARGE_ALREADY_PAID: Refusal =
    Refusal::new(409, "charge_already_paid", "Este código Pix já foi pago.");
const CHARGE_UNAVAILABLE: Refusal = Refusal::new(
    422,
    "charge_unavailable",
    "Esta cobrança foi cancelada ou não existe mais. Peça um código novo.",
);

pub(super) async fn resolve_code(context: &LookupContext<'_>, code: BrCode) -> Result<Destination> {
    if code.withdrawal_facilitator_ispb.is_some() {
        return Err(WITHDRAWAL_CODE.with_detail("the code names a withdrawal facilitator").into());
    }
    let mut destination = match code.kind {
        BrCodeKind::Static { key, amount, txid } => Destination {
            code: CodeTerms {
                amount_cents: amount,
                is_amount_fixed: amount.is_some(),
                txid,
                description: code.additional_info,
                ..CodeTerms::default()
            },
            ..resolve_key(context, &key).await?
        },
        BrCodeKind::Dynamic { location } => resolve_charge(context, &location).await?,
        BrCodeKind::Recurrence => {
            return Err(RECURRENCE_ONLY_CODE.with_detail("the code has nothing to pay").into());
        }
    };
    destination.code.has_recurrence_offer = code.recurrence_location.is_some();
    Ok(destination)
}

async fn resolve_charge(context: &LookupContext<'_>, location: &str) -> Result<Destination> {
    let LookupContext { state, origin, .. } = context;
    require_token(context, &mut *state.pool.acquire().await?, LookupBucket::Identifier).await?;
    let Some(charge) = look_up_charge(&state.gateway, &ChargeLookup { location, origin }).await?
    else {
        return Err(CHARGE_UNAVAILABLE.with_detail("the location has no charge").into());
    };
    require_payable(&charge, state.clock.now())?;
    Ok(Destination {
        key: PixKey::parse_canonical(&charge.key).as_ref().map(Into::into),
        code: CodeTerms {
            amount_cents: Some(charge.amount_cents),
            is_amount_fixed: !charge.is_amount_editable,
            txid: Some(charge.txid),
            description: charge.description.as_deref().map(clean_single_line),
            ..CodeTerms::default()
        },
        ..resolve_account(context, charge.recipient).await?
    })
}

fn require_payable(charge: &Charge, current_time: Timestamp) -> Result<()> {
    let problem = match charge.status {
        ChargeStatus::Paid => CHARGE_ALREADY_PAID.with_detail("the charge's status is paid"),
        ChargeStatus::Cancelled => {
            CHARGE_UNAVAILABLE.with_detail("the charge's status is cancelled")
        }
        ChargeStatus::Active if charge.expires_at <= current_time => {
            CHARGE_EXPIRED.with_detail(format!("the charge expired at {}", charge.expires_at))
        }
        ChargeStatus::Active if charge.is_withdrawal => {
            WITHDRAWAL_CODE.with_detail("the charge includes a withdrawal")
        }
        ChargeStatus::Active => return Ok(()),
    };
    Err(problem.into())
}
