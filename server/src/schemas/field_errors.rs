use std::collections::BTreeMap;

use crate::domain::formats::error::FormatError;
use crate::error::{AppError, VALIDATION_FAILED};

/// Collects the errors of a form, so that one refusal names them all.
#[derive(Default)]
pub struct FieldErrors(Vec<(String, String)>);

impl FieldErrors {
    pub fn add_error(&mut self, field: &str, message: impl Into<String>) {
        self.0.push((field.to_owned(), message.into()));
    }

    /// Returns the parsed value, or records the error under `field`.
    pub fn check_field<T>(
        &mut self,
        field: &str,
        result: Result<T, impl FormatError>,
    ) -> Option<T> {
        result.inspect_err(|error| self.add_error(field, error.title())).ok()
    }
}

impl From<FieldErrors> for AppError {
    fn from(FieldErrors(errors): FieldErrors) -> Self {
        let fields: Vec<_> = errors.iter().map(|(field, _)| field.as_str()).collect();
        let mut problem =
            VALIDATION_FAILED.with_detail(format!("invalid fields: {}", fields.join(", ")));
        if let Some((_, message)) = errors.first() {
            problem = problem.with_title(message.clone());
        }
        problem.with_extension("fieldErrors", BTreeMap::from_iter(errors)).into()
    }
}
