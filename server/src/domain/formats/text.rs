use std::sync::LazyLock;

use deunicode::deunicode_char;
use regex::Regex;
use unicode_normalization::UnicodeNormalization;

/// Zero-width and bidirectional marks, which messaging apps add to copied text.
static FORMAT_CHARACTERS: LazyLock<Regex> = LazyLock::new(|| compile_pattern(r"\p{Cf}"));

pub fn compile_pattern(pattern: &str) -> Regex {
    Regex::new(pattern).expect("pattern is a valid regular expression")
}

/// Deletes Unicode format characters and replaces non-breaking spaces with spaces.
pub(super) fn remove_invisible_characters(input: &str) -> String {
    if input.is_ascii() {
        return input.to_owned();
    }
    FORMAT_CHARACTERS.replace_all(input, "").replace(['\u{a0}', '\u{202f}'], " ")
}

/// Removes invisible characters, replaces typographic dashes with `-`, and trims.
pub fn sanitise_text(input: &str) -> String {
    remove_invisible_characters(input)
        .trim()
        .replace(|character| matches!(character, '\u{2010}'..='\u{2015}' | '\u{2212}'), "-")
}

/// Applies [`sanitise_text`] and deletes a label prefix such as `Meu CPF:`.
pub fn sanitise_labelled_text(input: &str) -> String {
    sanitise_text(input.rsplit_once(':').map_or(input, |(_, value)| value))
}

/// Deletes the punctuation of display masks: whitespace, `.`, `-` and `/`.
pub(super) fn remove_separators(text: &str) -> String {
    text.replace(|character: char| character.is_whitespace() || ".-/".contains(character), "")
}

/// Returns a typed or pasted identifier in uppercase, without its label and separators.
pub(super) fn normalise_identifier(input: &str) -> String {
    remove_separators(&sanitise_labelled_text(input)).to_ascii_uppercase()
}

pub fn has_only_digits(text: &str) -> bool {
    text.bytes().all(|byte| byte.is_ascii_digit())
}

/// Returns free text as one trimmed line with single spaces, composed accents and no invisible or
/// control characters. That includes NUL, which PostgreSQL rejects.
pub fn clean_single_line(input: &str) -> String {
    let line = remove_invisible_characters(input)
        .replace(char::is_control, " ")
        .split_whitespace()
        .collect::<Vec<_>>()
        .join(" ");
    if line.is_ascii() { line } else { line.nfc().collect() }
}

/// Reduces `input` to `[a-z0-9]*`. Applied to both the query and the searched text, it makes a
/// substring match ignore case, accents, spaces and punctuation.
pub fn normalise_search_text(input: &str) -> String {
    input
        .chars()
        // Symbols are dropped first, because transliteration spells out their names.
        .filter(|character| character.is_alphanumeric())
        .filter_map(deunicode_char)
        .flat_map(str::chars)
        .filter(char::is_ascii_alphanumeric)
        .map(|character| character.to_ascii_lowercase())
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn search_text_ignores_case_spaces_and_punctuation() {
        assert_eq!(normalise_search_text("BR-163, km 20"), "br163km20");
    }

    #[test]
    fn search_text_ignores_composed_and_decomposed_accents() {
        assert_eq!(normalise_search_text("São Jose\u{301}"), "saojose");
    }

    #[test]
    fn search_text_drops_wildcards_and_symbols() {
        assert_eq!(normalise_search_text("%_\\\0 🚚"), "");
    }

    #[test]
    fn single_line_collapses_whitespace() {
        assert_eq!(clean_single_line(" Frete\r\n de\u{a0} soja "), "Frete de soja");
    }

    #[test]
    fn single_line_has_no_control_or_format_characters() {
        assert_eq!(clean_single_line("\u{202e}Pedá\u{200b}gio\0"), "Pedágio");
    }
}
