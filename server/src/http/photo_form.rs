//! The multipart body of an application or a PIN recovery.

use axum::body::{Bytes, HttpBody};
use axum::extract::{DefaultBodyLimit, FromRequest, Request};
use serde::de::DeserializeOwned;

use super::body_limit::discard_body;
use super::extract::Multipart;
use crate::domain::onboarding::photo::MAX_PHOTO_BYTES;
use crate::error::{AppError, MALFORMED_REQUEST, PAYLOAD_TOO_LARGE, Result};
use crate::services::accounts::photos::PhotoUploads;
use crate::state::AppState;

const MAX_APPLICATION_BYTES: usize = 16 * 1024;
/// Two photos, the application, and the multipart framing.
const MAX_FORM_BYTES: usize = 2 * MAX_PHOTO_BYTES + 2 * MAX_APPLICATION_BYTES;

#[derive(Default)]
pub struct PhotoForm {
    application: Option<Bytes>,
    pub photos: PhotoUploads,
}

impl PhotoForm {
    pub fn parse_application<T: DeserializeOwned>(&self) -> Result<T> {
        let Some(bytes) = &self.application else {
            return Err(MALFORMED_REQUEST.with_detail("the form has no application part").into());
        };
        Ok(axum::Json::from_bytes(bytes)?.0)
    }
}

impl FromRequest<AppState> for PhotoForm {
    type Rejection = AppError;

    async fn from_request(mut request: Request, state: &AppState) -> Result<Self> {
        let declared_length = request.body().size_hint().lower();
        if declared_length > MAX_FORM_BYTES as u64 {
            tokio::spawn(discard_body(request.into_body()));
            return Err(build_size_refusal("body", declared_length, MAX_FORM_BYTES));
        }
        DefaultBodyLimit::max(MAX_FORM_BYTES).apply(&mut request);
        let Multipart(mut multipart) = Multipart::from_request(request, state).await?;

        let mut form = Self::default();
        while let Some(field) = multipart.next_field().await? {
            let name = field.name().unwrap_or_default().to_owned();
            let (part, max_length) = match name.as_str() {
                "application" => (&mut form.application, MAX_APPLICATION_BYTES),
                "selfie" => (&mut form.photos.selfie, MAX_PHOTO_BYTES),
                "document" => (&mut form.photos.document, MAX_PHOTO_BYTES),
                _ => continue,
            };
            let bytes = part.insert(field.bytes().await?);
            if bytes.len() > max_length {
                return Err(build_size_refusal(&name, bytes.len() as u64, max_length));
            }
        }
        Ok(form)
    }
}

fn build_size_refusal(part_name: &str, length: u64, max_length: usize) -> AppError {
    PAYLOAD_TOO_LARGE
        .with_detail(format!("{part_name} has {length} bytes, maximum {max_length}"))
        .with_title("O envio é grande demais. Cada foto pode ter até 5 MB.")
        .into()
}
