//! Staff roles and the password policy.

use std::collections::HashSet;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::formats::error::FormatError;

const MIN_PASSWORD_LENGTH: usize = 12;
const MAX_PASSWORD_LENGTH: usize = 128;
const MIN_DISTINCT_CHARACTERS: usize = 5;

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type, clap::ValueEnum,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "staff_role", rename_all = "snake_case")]
pub enum StaffRole {
    Analyst,
    Admin,
}

/// Removes the whitespace that a paste adds. Every password is hashed and verified in this form.
pub fn normalise_password(input: &str) -> &str {
    input.trim()
}

/// Returns the normalised password if it meets the policy.
pub fn parse_new_password(input: &str) -> Result<&str, PasswordError> {
    let password = normalise_password(input);
    let character_count = password.chars().count();
    if character_count < MIN_PASSWORD_LENGTH {
        return Err(PasswordError::TooShort);
    }
    if character_count > MAX_PASSWORD_LENGTH {
        return Err(PasswordError::TooLong);
    }
    if password.chars().collect::<HashSet<_>>().len() < MIN_DISTINCT_CHARACTERS {
        return Err(PasswordError::Repetitive);
    }
    Ok(password)
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum PasswordError {
    #[error("password has fewer than {MIN_PASSWORD_LENGTH} characters")]
    TooShort,
    #[error("password has more than {MAX_PASSWORD_LENGTH} characters")]
    TooLong,
    #[error("password has fewer than {MIN_DISTINCT_CHARACTERS} distinct characters")]
    Repetitive,
}

impl FormatError for PasswordError {
    fn code(&self) -> &'static str {
        match self {
            Self::TooShort => "password_too_short",
            Self::TooLong => "password_too_long",
            Self::Repetitive => "repetitive_password",
        }
    }

    fn title(&self) -> &'static str {
        match self {
            Self::TooShort => "A senha precisa ter pelo menos 12 caracteres.",
            Self::TooLong => "A senha pode ter até 128 caracteres.",
            Self::Repetitive => "A senha precisa ter pelo menos 5 caracteres diferentes.",
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn length_is_counted_in_characters() {
        assert_eq!(parse_new_password("ação é útil"), Err(PasswordError::TooShort));
    }

    #[test]
    fn password_of_129_characters_is_refused() {
        assert_eq!(parse_new_password(&"abc".repeat(43)), Err(PasswordError::TooLong));
    }

    #[test]
    fn repeated_pattern_is_refused() {
        assert_eq!(parse_new_password("123412341234"), Err(PasswordError::Repetitive));
    }

    #[test]
    fn surrounding_whitespace_is_removed() {
        assert_eq!(parse_new_password(" estrada real\n"), Ok("estrada real"));
    }
}
