/// Returns the modulo 10 (Luhn) check digit of `digits`, which must hold only ASCII digits.
pub fn calculate_mod10_digit(digits: &str) -> char {
    let remainder = digits
        .bytes()
        .rev()
        .zip([2, 1].into_iter().cycle())
        .map(|(byte, weight)| (byte - b'0') * weight)
        .fold(0, |sum, product| (sum + product / 10 + product % 10) % 10);
    char::from(b'0' + (10 - remainder) % 10)
}

/// Returns the modulo 11 check digit of `text`, or `None` for remainders 0 and 1, where each
/// format defines its own digit.
///
/// The weights repeat from 2 to `max_weight`, starting at the right. The value of a character is
/// its ASCII code minus 48, so `text` must hold only ASCII digits and letters.
pub fn calculate_mod11_digit(text: &str, max_weight: u32) -> Option<char> {
    let sum: u32 = text
        .bytes()
        .rev()
        .zip((2..=max_weight).cycle())
        .map(|(byte, weight)| u32::from(byte - b'0') * weight)
        .sum();
    char::from_digit(11 - sum % 11, 10)
}

/// Verifies the two check digits that end a CPF or a CNPJ.
pub fn has_valid_check_digits(document: &str, max_weight: u32) -> bool {
    (document.len() - 2..document.len()).all(|index| {
        let (prefix, suffix) = document.split_at(index);
        suffix.starts_with(calculate_mod11_digit(prefix, max_weight).unwrap_or('0'))
    })
}

/// A document of one repeated digit can satisfy the check digits, but is never issued.
pub fn is_repeated_digit(document: &str) -> bool {
    document.as_bytes().windows(2).all(|pair| pair[0] == pair[1])
}
