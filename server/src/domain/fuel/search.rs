use std::sync::LazyLock;

use regex::Regex;

use crate::domain::formats::text::{compile_pattern, normalise_search_text};

/// A highway or a kilometre marker, such as `BR 163` or `km 20`, or else one word.
static TERM_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"[A-Za-z]{2}\W*[0-9]+|\w+"));
const STOP_WORDS: [&str; 2] = ["", "rodovia"];

/// The `LIKE` patterns of a query. A location's search text must match all of them.
#[derive(Debug)]
pub struct SearchPatterns(Vec<String>);

impl SearchPatterns {
    /// A blank `query` matches every location, and one with only symbols matches none.
    pub fn new(query: &str) -> Self {
        if query.trim().is_empty() {
            return Self(vec!["%".to_owned()]);
        }
        let terms = TERM_PATTERN.find_iter(query).map(|term| normalise_search_text(term.as_str()));
        let terms = terms.filter(|term| !STOP_WORDS.contains(&term.as_str()));
        Self(terms.map(|term| format!("%{term}%")).collect())
    }

    /// Returns the pattern for the trigram index, which cannot serve `LIKE ALL`.
    pub fn get_longest_pattern(&self) -> &str {
        self.0.iter().max_by_key(|pattern| pattern.len()).map_or("", String::as_str)
    }

    pub fn as_slice(&self) -> &[String] {
        &self.0
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn highway_spellings_give_one_pattern() {
        for query in ["br163", "BR-163", "Br 163", "BR – 163", "Rodovia BR.163"] {
            assert_eq!(SearchPatterns::new(query).as_slice(), ["%br163%"], "{query}");
        }
    }

    #[test]
    fn each_word_gives_a_pattern() {
        assert_eq!(SearchPatterns::new("Jataí/GO").as_slice(), ["%jatai%", "%go%"]);
    }

    #[test]
    fn wildcards_give_an_empty_pattern() {
        assert_eq!(SearchPatterns::new("%_").get_longest_pattern(), "");
    }
}
