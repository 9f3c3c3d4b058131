//! A recipient that the driver types in. No directory lists accounts, so only a Trecho account can
//! be checked before the payment; another bank checks the document when the payment arrives.

use super::directory::{charge_miss, require_token, resolve_internal_account};
use super::lookups::LookupContext;
use crate::db;
use crate::domain::account::BRANCH;
use crate::domain::formats::end_to_end_id::Ispb;
use crate::domain::formats::tax_id::TaxId;
use crate::domain::pix::bank_account::{normalise_account_number, normalise_branch};
use crate::domain::pix::lookup_bucket::LookupBucket;
use crate::error::{OrInvalidField, Problem, Refusal, Result};
use crate::gateway::client::Gateway;
use crate::gateway::pix::find_bank;
use crate::schemas::pix::destination::{BankAccount, Destination};
use crate::schemas::pix::lookups::PixAccountLookupRequest;
use crate::services::text_input::require_line;

const MAX_NAME_LENGTH: usize = 140;
const ACCOUNT_NOT_FOUND: Refusal = Refusal::new(
    404,
    "recipient_account_not_found",
    "Não encontramos esta conta no Trecho. Confira a agência, a conta e o CPF.",
);

pub(super) async fn parse_account(
    gateway: &Gateway,
    request: PixAccountLookupRequest,
) -> Result<BankAccount> {
    let name = require_line("name", &request.name, MAX_NAME_LENGTH)?;
    let document = TaxId::parse(&request.document).ok_or_else(|| {
        Problem::from_invalid_field("document", "CPF ou CNPJ inválido. Confira os números.")
    })?;
    let branch = normalise_branch(&request.branch).ok_or_else(|| {
        Problem::from_invalid_field("branch", "A agência tem até 4 números, sem o dígito.")
    })?;
    let account_number = normalise_account_number(&request.account_number).ok_or_else(|| {
        Problem::from_invalid_field("accountNumber", "Digite o número da conta, com o dígito.")
    })?;
    let ispb = Ispb::parse(&request.ispb).or_invalid_field("ispb")?;
    let bank = find_bank(gateway, &ispb)
        .await?
        .ok_or_else(|| Problem::from_invalid_field("ispb", "Este banco não recebe Pix."))?;
    Ok(BankAccount {
        name,
        document: document.as_str().to_owned(),
        institution: bank.name,
        ispb: bank.ispb,
        branch,
        account_number,
        account_type: request.account_type,
    })
}

pub(super) async fn resolve_account(
    context: &LookupContext<'_>,
    account: BankAccount,
) -> Result<Destination> {
    if account.ispb != context.state.config.institution_ispb.as_str() {
        return Ok(Destination::new(account, None));
    }
    let mut connection = context.state.pool.acquire().await?;
    // Account numbers are sequential, so unlimited guesses would give the name behind any CPF.
    require_token(context, &mut connection, LookupBucket::Identifier).await?;
    let BankAccount { document, branch, account_number, .. } = account;
    let account_id =
        db::pix::holders::find_account_id(&mut connection, &document, &account_number).await?;
    let Some(account_id) = account_id.filter(|_| branch == BRANCH) else {
        charge_miss(context, &mut connection, LookupBucket::Identifier).await?;
        let detail = "no account matches branch, accountNumber and document";
        return Err(ACCOUNT_NOT_FOUND.with_detail(detail).into());
    };
    resolve_internal_account(context, &mut connection, account_id).await
}
