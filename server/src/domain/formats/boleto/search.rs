use super::{BARCODE_LENGTH, Boleto, BoletoError, bank, collection, is_separator};

/// Finds the only boleto in a message that also has other text and numbers.
pub fn find_boleto(text: &str) -> Result<Boleto, BoletoError> {
    // Lines take precedence: a barcode has one check digit, so 44 unrelated digits often pass.
    let mut boletos = collect_boletos(text, &[bank::LINE_LENGTH, collection::LINE_LENGTH]);
    if boletos.is_empty() {
        boletos = collect_boletos(text, &[BARCODE_LENGTH]);
    }
    boletos.dedup();
    if boletos.len() > 1 {
        return Err(BoletoError::MultipleCodes);
    }
    boletos.pop().ok_or(BoletoError::CodeNotFound)
}

/// Returns every valid code that consists of consecutive digit groups and has one of `lengths`.
fn collect_boletos(text: &str, lengths: &[usize]) -> Vec<Boleto> {
    let mut boletos = Vec::new();
    for sequence in text.split(is_sequence_delimiter) {
        let groups: Vec<_> =
            sequence.split(is_separator).filter(|group| !group.is_empty()).collect();
        for start_index in 0..groups.len() {
            let groups = &groups[start_index..];
            let candidates = lengths
                .iter()
                .filter(|length| **length != bank::LINE_LENGTH || !has_collection_layout(groups))
                .filter_map(|length| join_groups(groups, *length));
            boletos.extend(candidates.filter_map(|digits| Boleto::parse_digits(&digits).ok()));
        }
    }
    boletos
}

/// A printed collection line has groups of 11 digits and 1 digit. Without its last digit, about one
/// in 10,000 also passes the checks of a bank line.
fn has_collection_layout(groups: &[&str]) -> bool {
    groups.iter().take(4).map(|group| group.len()).eq([11, 1, 11, 1])
}

fn is_sequence_delimiter(character: char) -> bool {
    !character.is_ascii_digit() && !is_separator(character)
}

/// Concatenates the leading `groups` whose digits total exactly `length`.
fn join_groups(groups: &[&str], length: usize) -> Option<String> {
    let mut digits = String::new();
    for group in groups {
        if digits.len() + group.len() > length {
            break;
        }
        digits.push_str(group);
    }
    (digits.len() == length).then_some(digits)
}
