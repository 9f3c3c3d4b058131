use jiff::civil::Date;
use reqwest::Method;
use serde::{Deserialize, Serialize};
use utoipa::{OpenApi, ToSchema};

use super::client::{Gateway, fetch_optional_json};
use crate::domain::cents::Cents;
use crate::domain::formats::boleto::{Boleto, BoletoType};
use crate::error::Result;
use crate::schemas::bills::BillAmounts;

#[derive(OpenApi)]
#[openapi(paths(look_up_boleto))]
pub(super) struct Document;

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BillInstruction {
    pub barcode: String,
    pub payer_name: String,
    pub payer_cpf: String,
}

/// A boleto whose check digits match, and the fields that its code holds.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BoletoLookup<'a> {
    boleto_type: BoletoType,
    barcode: &'a str,
    digitable_line: String,
    bank_code: Option<&'a str>,
    ispb: Option<&'a str>,
    segment: Option<u8>,
    amount_cents: Option<Cents>,
    due_date: Option<Date>,
    /// The day for which to calculate the fine, the interest and the discount.
    payment_date: Date,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum BoletoStatus {
    /// An open-amount boleto stays payable for as long as its issuer accepts further payments.
    Payable,
    Paid,
    /// Withdrawn by its issuer, or past the last day on which it is accepted.
    Cancelled,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RegisteredBoleto {
    pub status: BoletoStatus,
    pub payee_name: String,
    /// A CPF or a CNPJ.
    pub payee_document: Option<String>,
    /// The issuing bank. A collection boleto has none.
    pub institution: Option<String>,
    pub due_date: Option<Date>,
    #[serde(flatten)]
    pub amounts: BillAmounts,
}

/// Find a boleto in the registry, or with its utility or tax collector
#[utoipa::path(post, path = "/bills/lookups", tag = "bills", request_body = BoletoLookup,
    responses((status = OK, body = RegisteredBoleto), (status = NOT_FOUND)))]
pub async fn look_up_boleto(
    gateway: &Gateway,
    boleto: &Boleto,
    payment_date: Date,
) -> Result<Option<RegisteredBoleto>> {
    let lookup = BoletoLookup {
        boleto_type: boleto.boleto_type(),
        barcode: boleto.barcode(),
        digitable_line: boleto.to_digitable_line(),
        bank_code: boleto.get_bank_code(),
        ispb: boleto.get_ispb(),
        segment: boleto.get_segment(),
        amount_cents: boleto.get_amount(),
        due_date: boleto.get_due_date(payment_date),
        payment_date,
    };
    fetch_optional_json(gateway.build_request(Method::POST, "/bills/lookups").json(&lookup)).await
}
