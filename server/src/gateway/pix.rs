use jiff::Timestamp;
use reqwest::Method;
use serde::{Deserialize, Serialize};
use utoipa::{OpenApi, ToSchema};
use uuid::Uuid;

use super::client::{Gateway, fetch_json, fetch_optional_json, send_request};
use crate::domain::cents::Cents;
use crate::domain::formats::cpf::Cpf;
use crate::domain::formats::end_to_end_id::{EndToEndId, Ispb};
use crate::domain::formats::pix_key::PixKeyType;
use crate::error::Result;
use crate::schemas::pix::destination::BankAccount;
use crate::schemas::pix::lookups::Bank;

#[derive(OpenApi)]
#[openapi(paths(look_up_key, look_up_charge, list_banks, find_bank, register_key, deregister_key))]
pub(super) struct Document;

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PixInstruction {
    pub end_to_end_id: String,
    pub payer: BankAccount,
    pub recipient: BankAccount,
    pub key: Option<String>,
    pub txid: Option<String>,
    pub message: String,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PixRefundInstruction {
    pub end_to_end_id: String,
    pub original_end_to_end_id: String,
    pub message: String,
}

/// Who looks up, and for which payment. The directory applies its rate limits to these.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LookupOrigin {
    pub payer_cpf: Cpf,
    pub end_to_end_id: EndToEndId,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct KeyLookup<'a> {
    pub key_type: PixKeyType,
    pub key: &'a str,
    pub origin: &'a LookupOrigin,
}

#[derive(Serialize, ToSchema)]
pub struct ChargeLookup<'a> {
    /// The untrusted URL in a dynamic code, without a scheme.
    pub location: &'a str,
    pub origin: &'a LookupOrigin,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ChargeStatus {
    Active,
    Paid,
    Cancelled,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Charge {
    /// An expired charge stays `active`.
    pub status: ChargeStatus,
    pub expires_at: Timestamp,
    /// The amount due today, with any fine, interest and discount.
    pub amount_cents: Cents,
    pub is_amount_editable: bool,
    /// True for Pix Saque and Pix Troco.
    pub is_withdrawal: bool,
    pub txid: String,
    pub description: Option<String>,
    pub key: String,
    pub recipient: BankAccount,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct KeyRegistration<'a> {
    pub key_type: PixKeyType,
    /// Null for a random key, which the directory generates.
    pub key: Option<&'a str>,
    pub account: BankAccount,
}

#[derive(Deserialize, ToSchema)]
#[serde(tag = "outcome", rename_all = "snake_case")]
pub enum RegistrationResult {
    Registered {
        key: String,
    },
    /// The same person holds the key at another institution.
    HeldBySameOwner,
    HeldByOtherOwner,
}

/// Find the account of a key in the directory
#[utoipa::path(post, path = "/pix/key-lookups", tag = "pix", request_body = KeyLookup,
    responses((status = OK, body = BankAccount), (status = NOT_FOUND)))]
pub async fn look_up_key(gateway: &Gateway, lookup: &KeyLookup<'_>) -> Result<Option<BankAccount>> {
    fetch_optional_json(gateway.build_request(Method::POST, "/pix/key-lookups").json(lookup)).await
}

/// Fetch the charge of a dynamic code
///
/// The gateway checks the host against the authorised domains, verifies the payload's signature,
/// and looks its key up in the directory.
#[utoipa::path(post, path = "/pix/charge-lookups", tag = "pix", request_body = ChargeLookup,
    responses((status = OK, body = Charge), (status = NOT_FOUND)))]
pub async fn look_up_charge(
    gateway: &Gateway,
    lookup: &ChargeLookup<'_>,
) -> Result<Option<Charge>> {
    fetch_optional_json(gateway.build_request(Method::POST, "/pix/charge-lookups").json(lookup))
        .await
}

/// List the PIX participants, Trecho included, most used first
#[utoipa::path(get, path = "/pix/banks", tag = "pix", responses((status = OK, body = Vec<Bank>)))]
pub async fn list_banks(gateway: &Gateway) -> Result<Vec<Bank>> {
    fetch_json(gateway.build_request(Method::GET, "/pix/banks")).await
}

/// Find a PIX participant
#[utoipa::path(get, path = "/pix/banks/{ispb}", tag = "pix", params(("ispb" = String, Path)),
    responses((status = OK, body = Bank), (status = NOT_FOUND)))]
pub async fn find_bank(gateway: &Gateway, ispb: &Ispb) -> Result<Option<Bank>> {
    let path = format!("/pix/banks/{}", ispb.as_str());
    fetch_optional_json(gateway.build_request(Method::GET, &path)).await
}

/// Register a key in the directory
///
/// If Trecho already holds the key under another `keyId`, this registration replaces that one.
#[utoipa::path(put, path = "/pix/keys/{keyId}", tag = "pix", params(("keyId" = Uuid, Path)),
    request_body = KeyRegistration, responses((status = OK, body = RegistrationResult)))]
pub async fn register_key(
    gateway: &Gateway,
    key_id: Uuid,
    registration: &KeyRegistration<'_>,
) -> Result<RegistrationResult> {
    let request = gateway.build_request(Method::PUT, &format!("/pix/keys/{key_id}"));
    fetch_json(request.json(registration)).await
}

/// Delete a key from the directory
///
/// An unknown `keyId` also gets a 204.
#[utoipa::path(delete, path = "/pix/keys/{keyId}", tag = "pix", params(("keyId" = Uuid, Path)),
    responses((status = NO_CONTENT)))]
pub async fn deregister_key(gateway: &Gateway, key_id: Uuid) -> Result<()> {
    send_request(gateway.build_request(Method::DELETE, &format!("/pix/keys/{key_id}"))).await?;
    Ok(())
}
