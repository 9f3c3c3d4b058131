//! A recipient that the driver types in. No directory lists accounts, so only a Trecho account can
//! be checked before the payment; another bank checks the document when the payment arrives.

use super::directory::resolve_internal_account;
use super::lookups::LookupContext;
use crate::db;
use crate::domain::account::BRANCH;
use crate::domain::formats::end_to_end_id::Ispb;
use crate::domain::pix::bank_account::{normalise_account_number, normalise_branch};
use crate::domain::pix::tax_id::TaxId;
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
    let BankAccount { document, branch, account_number, .. } = account;
    let account_id = db::pix::holders::find_account_id(&mut connection, &document, &account_number)
        .await?
        .filter(|_| branch == BRANCH)
        .ok_or_else(|| {
            ACCOUNT_NOT_FOUND.with_detail("no account matches branch, accountNumber and document")
        })?;
    resolve_internal_account(context, &mut connection, account_id).await
}
