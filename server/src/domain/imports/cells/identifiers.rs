use std::sync::LazyLock;

use regex::Regex;

use super::CellResult;
use crate::domain::formats::cep::Uf;
use crate::domain::formats::cnpj::Cnpj;
use crate::domain::formats::error::FormatError;
use crate::domain::formats::text::{compile_pattern, normalise_search_text};

const ROUNDED_CNPJ: &str =
    "O Excel abreviou o CNPJ e perdeu números. Formate a coluna como texto e digite-o de novo.";

static INTEGER_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"^([0-9]+|[0-9]{1,3}(?:[., ][0-9]{3})+)(?:[.,]00?)?$"));
static EXPONENT_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"^[0-9](?:[.,][0-9]+)?[eE]\+?[0-9]{1,2}$"));

/// Normalised names of the federative units.
const UF_NAMES: [(&str, &str); 27] = [
    ("AC", "acre"),
    ("AL", "alagoas"),
    ("AM", "amazonas"),
    ("AP", "amapa"),
    ("BA", "bahia"),
    ("CE", "ceara"),
    ("DF", "distritofederal"),
    ("ES", "espiritosanto"),
    ("GO", "goias"),
    ("MA", "maranhao"),
    ("MG", "minasgerais"),
    ("MS", "matogrossodosul"),
    ("MT", "matogrosso"),
    ("PA", "para"),
    ("PB", "paraiba"),
    ("PE", "pernambuco"),
    ("PI", "piaui"),
    ("PR", "parana"),
    ("RJ", "riodejaneiro"),
    ("RN", "riograndedonorte"),
    ("RO", "rondonia"),
    ("RR", "roraima"),
    ("RS", "riograndedosul"),
    ("SC", "santacatarina"),
    ("SE", "sergipe"),
    ("SP", "saopaulo"),
    ("TO", "tocantins"),
];

/// Also accepts a CNPJ that was stored as a number, or marked as text with `'…` or `="…"`.
pub fn parse_cnpj(cell: &str) -> CellResult<String> {
    let text = cell.trim_matches(['\'', '=', '"']);
    let result = match INTEGER_PATTERN.captures(text) {
        Some(captures) => {
            Cnpj::parse(&format!("{:0>14}", captures[1].replace(['.', ',', ' '], "")))
        }
        None => Cnpj::parse(text),
    };
    match result {
        Ok(cnpj) => Ok(cnpj.as_str().to_owned()),
        Err(_) if EXPONENT_PATTERN.is_match(text) => Err(ROUNDED_CNPJ),
        Err(error) => Err(error.title()),
    }
}

/// Accepts the code or the name of a federative unit, and returns the code.
pub fn parse_uf(cell: &str) -> CellResult<String> {
    Uf::parse(cell).map(|uf| uf.as_str().to_owned()).or_else(|error| {
        let typed_name = normalise_search_text(cell);
        let entry = UF_NAMES.iter().find(|(_, name)| *name == typed_name);
        entry.map(|(code, _)| (*code).to_owned()).ok_or(error.title())
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn spreadsheet_forms_give_same_cnpj() {
        for cell in [
            "00.123.456/0001-49",
            "123456000149",
            "123456000149.0",
            "123456000149,00",
            "123.456.000.149",
            "'00123456000149",
            "=\"00123456000149\"",
        ] {
            assert_eq!(parse_cnpj(cell).as_deref(), Ok("00123456000149"), "{cell}");
        }
    }

    #[test]
    fn alphanumeric_cnpj_is_accepted() {
        assert_eq!(parse_cnpj("12.abc.345/01de-35").as_deref(), Ok("12ABC34501DE35"));
    }

    #[test]
    fn cnpj_in_exponent_notation_is_named() {
        assert_eq!(parse_cnpj("1,23456E+11"), Err(ROUNDED_CNPJ));
    }

    #[test]
    fn state_name_gives_code() {
        assert_eq!(parse_uf("GOIÁS").as_deref(), Ok("GO"));
    }
}
