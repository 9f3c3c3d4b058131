use axum::extract::State;
use axum::response::NoContent;
use utoipa_axum::routes;

use crate::db::accounts::postal_codes::{Locality, find_locality};
use crate::domain::formats::cep::{Uf, parse_cep_digits};
use crate::domain::formats::contact::Contact;
use crate::error::{OrInvalidField, Result};
use crate::http::client_address::ClientAddress;
use crate::http::extract::{Json, Path};
use crate::routes::ApiRouter;
use crate::schemas::accounts::address::AddressSuggestion;
use crate::schemas::accounts::sign_in::{ContactCodeRequest, ContactVerification, VerifiedSignIn};
use crate::schemas::accounts::terms::{TERMS_TEXT, Terms};
use crate::services::accounts::{sign_in, verification_codes};
use crate::state::AppState;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(send_sign_in_code))
        .routes(routes!(verify_sign_in_code))
        .routes(routes!(get_terms))
        .routes(routes!(suggest_address))
}

/// Send a sign-in code by SMS or e-mail
///
/// The response is the same whether or not the contact has an account.
#[utoipa::path(post, path = "/auth/code", tag = "sign-in", request_body = ContactCodeRequest,
    responses((status = NO_CONTENT)))]
async fn send_sign_in_code(
    State(state): State<AppState>,
    Json(body): Json<ContactCodeRequest>,
) -> Result<NoContent> {
    let contact = Contact::parse(&body.contact).or_invalid_field("contact")?;
    verification_codes::send_code(&state, &contact, None).await?;
    Ok(NoContent)
}

/// Exchange a sign-in code for a limited session
#[utoipa::path(post, path = "/auth/verify", tag = "sign-in", request_body = ContactVerification,
    responses((status = OK, body = VerifiedSignIn)))]
async fn verify_sign_in_code(
    State(state): State<AppState>,
    ClientAddress(requester): ClientAddress,
    Json(body): Json<ContactVerification>,
) -> Result<Json<VerifiedSignIn>> {
    sign_in::verify_sign_in_code(&state, &body, requester).await.map(Json)
}

/// Get the terms of use and the privacy notice
#[utoipa::path(get, path = "/terms", tag = "onboarding", responses((status = OK, body = Terms)))]
async fn get_terms(State(state): State<AppState>) -> Json<Terms> {
    Json(Terms { text: TERMS_TEXT.clone(), support: (&state.config).into() })
}

/// Suggest an address for a CEP
#[utoipa::path(get, path = "/addresses/{cep}", tag = "onboarding",
    responses((status = OK, body = AddressSuggestion)))]
async fn suggest_address(
    State(state): State<AppState>,
    Path(cep): Path<String>,
) -> Result<Json<AddressSuggestion>> {
    let cep = parse_cep_digits(&cep).or_invalid_field("cep")?;
    let uf = Uf::from_cep(&cep);
    let locality = find_locality(&mut *state.pool.acquire().await?, &cep).await?;
    let Locality { city, district, street } = locality.unwrap_or_default();
    Ok(Json(AddressSuggestion { cep, uf, city, district, street }))
}
