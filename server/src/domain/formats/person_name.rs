use std::sync::LazyLock;

use regex::Regex;
use serde::Serialize;
use utoipa::ToSchema;

use super::error::FormatError;
use super::text::{clean_single_line, compile_pattern, sanitise_text};

const MAX_LENGTH: usize = 120;
const PARTICLES: [&str; 6] = ["da", "das", "de", "do", "dos", "e"];
const APOSTROPHE_VARIANTS: [char; 5] = ['‘', '’', 'ʼ', '´', '`'];

static WORD_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"^'?\p{L}[\p{L}\p{M}'.-]*$"));

/// A person's full name: two or more words, separated by single spaces.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Serialize, ToSchema, sqlx::Type)]
#[sqlx(transparent)]
pub struct PersonName(String);

impl PersonName {
    pub fn parse(input: &str) -> Result<Self, PersonNameError> {
        let name = clean_single_line(&sanitise_text(input)).replace(APOSTROPHE_VARIANTS, "'");
        if name.is_empty() {
            return Err(PersonNameError::EmptyInput);
        }
        let character_count = name.chars().count();
        if character_count > MAX_LENGTH {
            return Err(PersonNameError::TooLong(character_count));
        }
        if !name.split(' ').all(|word| WORD_PATTERN.is_match(word)) {
            return Err(PersonNameError::InvalidCharacter);
        }
        if !name.contains(' ') {
            return Err(PersonNameError::MissingSurname);
        }
        Ok(Self(name))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }

    pub fn format_display(&self) -> String {
        self.0.clone()
    }
}

/// Reduces `name` to its first word and initials: `Marta de Oliveira Prado` is `Marta O. P.`.
/// It accepts any text, because names from other institutions are not validated.
pub fn mask_name(name: &str) -> String {
    let mut name_parts = name.split_whitespace();
    let mut masked_name = name_parts.next().unwrap_or_default().to_owned();
    for part in name_parts.filter(|part| !PARTICLES.contains(&part.to_lowercase().as_str())) {
        masked_name.push_str(&format!(" {part:.1}.").to_uppercase());
    }
    masked_name
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum PersonNameError {
    #[error("name is empty")]
    EmptyInput,
    #[error("name has {0} characters, maximum {MAX_LENGTH}")]
    TooLong(usize),
    #[error("name has a word that is not letters with optional apostrophes, hyphens or dots")]
    InvalidCharacter,
    #[error("name has 1 word, expected at least 2")]
    MissingSurname,
}

impl FormatError for PersonNameError {
    fn code(&self) -> &'static str {
        match self {
            Self::EmptyInput => "empty_input",
            Self::TooLong(_) => "name_too_long",
            Self::InvalidCharacter => "invalid_character",
            Self::MissingSurname => "missing_surname",
        }
    }

    fn title(&self) -> &'static str {
        match self {
            Self::EmptyInput => "Informe o nome completo.",
            Self::TooLong(_) => "O nome pode ter até 120 caracteres.",
            Self::InvalidCharacter => "O nome não pode ter números nem símbolos.",
            Self::MissingSurname => "Informe nome e sobrenome, como no documento.",
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn accents_apostrophes_and_hyphens_are_accepted() {
        for input in ["João D'Ávila Jr.", "Ana-Lúcia Conceição"] {
            assert_eq!(PersonName::parse(input).unwrap().as_str(), input);
        }
    }

    #[test]
    fn separate_accent_is_composed() {
        assert_eq!(PersonName::parse("Jose\u{301} Sá").unwrap().as_str(), "José Sá");
    }

    #[test]
    fn typographic_punctuation_and_spacing_are_normalised() {
        let name = PersonName::parse(" Ana–Lúcia \u{a0}Sant’Anna\n").unwrap();

        assert_eq!(name.as_str(), "Ana-Lúcia Sant'Anna");
    }

    #[test]
    fn rejection_names_the_cause() {
        for (input, expected) in [
            ("\u{200b}", PersonNameError::EmptyInput),
            ("Marta ", PersonNameError::MissingSurname),
            ("Marta Prad0", PersonNameError::InvalidCharacter),
            ("Marta -", PersonNameError::InvalidCharacter),
            (&"é".repeat(121), PersonNameError::TooLong(121)),
        ] {
            assert_eq!(PersonName::parse(input), Err(expected));
        }
    }

    #[test]
    fn masked_name_has_initials_without_particles() {
        assert_eq!(mask_name("Marta de Oliveira ávila"), "Marta O. Á.");
    }
}
