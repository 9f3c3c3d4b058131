use crate::domain::formats::text::{has_only_digits, sanitise_labelled_text};

const MAX_BRANCH_LENGTH: usize = 4;
const MAX_ACCOUNT_LENGTH: usize = 20;

/// Returns the branch as four digits, without the check digit that some banks print after a dash.
pub fn normalise_branch(input: &str) -> Option<String> {
    let text = sanitise_labelled_text(input).replace(['.', ' '], "");
    let digits = text.split_once('-').map_or(text.as_str(), |(digits, _)| digits);
    is_number(digits, MAX_BRANCH_LENGTH).then(|| format!("{digits:0>MAX_BRANCH_LENGTH$}"))
}

/// Returns the account's digits, check digit included. PIX writes a check letter as 0.
pub fn normalise_account_number(input: &str) -> Option<String> {
    let text = sanitise_labelled_text(input).replace(['.', ' ', '-', '/'], "");
    let digits = match text.strip_suffix(|character: char| character.is_ascii_alphabetic()) {
        Some(digits) => format!("{digits}0"),
        None => text,
    };
    (digits.len() > 1 && is_number(&digits, MAX_ACCOUNT_LENGTH)).then_some(digits)
}

fn is_number(text: &str, max_length: usize) -> bool {
    (1..=max_length).contains(&text.len()) && has_only_digits(text)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn branch_is_padded_and_loses_its_check_digit() {
        assert_eq!(normalise_branch("Ag: 551-X").unwrap(), "0551");
    }

    #[test]
    fn branch_of_five_digits_is_rejected() {
        assert_eq!(normalise_branch("12345"), None);
    }

    #[test]
    fn account_number_loses_its_punctuation() {
        assert_eq!(normalise_account_number(" 12.345–6 ").unwrap(), "123456");
    }

    #[test]
    fn check_letter_becomes_zero() {
        assert_eq!(normalise_account_number("12345-x").unwrap(), "123450");
    }

    #[test]
    fn account_number_without_digits_is_rejected() {
        assert_eq!(normalise_account_number("X"), None);
    }
}
