use std::collections::BTreeMap;

use serde_json::Value;
use utoipa_axum::routes;

use crate::domain::typed_number::TypedNumber;
use crate::error::Result;
use crate::http::extract::Json;
use crate::http::staff_auth::Staff;
use crate::routes::ApiRouter;
use crate::schemas::field_errors::FieldErrors;

pub fn routes() -> ApiRouter {
    ApiRouter::default().routes(routes!(parse_typed_numbers))
}

/// Parse a form's typed numbers to the API's units
///
/// The request, the response and `fieldErrors` are keyed by the form's field names.
#[utoipa::path(post, path = "/staff/numbers/parse", tag = "staff",
    request_body = BTreeMap<String, TypedNumber>,
    responses((status = OK, body = BTreeMap<String, f64>)))]
async fn parse_typed_numbers(
    _staff: Staff,
    Json(fields): Json<BTreeMap<String, TypedNumber>>,
) -> Result<Json<BTreeMap<String, Value>>> {
    let (mut numbers, mut errors) = (BTreeMap::new(), FieldErrors::default());
    for (field, typed_number) in &fields {
        match typed_number.parse_text() {
            Ok(number) => {
                numbers.insert(field.clone(), number);
            }
            Err(message) => errors.add_error(field, message),
        }
    }
    if numbers.len() < fields.len() {
        return Err(errors.into());
    }
    Ok(Json(numbers))
}
