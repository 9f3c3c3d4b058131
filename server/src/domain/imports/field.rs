use std::collections::BTreeMap;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::domain::formats::text::normalise_search_text;

/// Words that do not change which field a header names, as in `Preço do S10 (R$/L)`.
const HEADER_STOP_WORDS: &str = "centavos cents da de decimal do em graus l litre litro oleo per por \
                                 posto preco price r reais revenda rs station valor";

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ImportKind {
    Stations,
    Atms,
}

impl ImportKind {
    pub fn list_fields(self) -> Vec<ImportField> {
        use ImportField::*;
        let location = [Name, Address, Highway, HighwayKm, City, Uf, Lat, Lng];
        let pricing = [DieselS10, DieselS500, Cashback];
        match self {
            Self::Stations => [[Cnpj].as_slice(), &location, &pricing].concat(),
            Self::Atms => location.to_vec(),
        }
    }

    /// Returns the index of the best-named column for each field that `headers` names.
    pub fn match_columns<'a>(
        self,
        headers: impl IntoIterator<Item = &'a str>,
    ) -> BTreeMap<ImportField, usize> {
        let names: Vec<_> = headers.into_iter().map(normalise_header).collect();
        let find_column = |field: ImportField| {
            field.list_aliases().find_map(|alias| names.iter().position(|name| name == alias))
        };
        let fields = self.list_fields().into_iter();
        fields.filter_map(|field| Some((field, find_column(field)?))).collect()
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ImportField {
    Cnpj,
    Name,
    Address,
    Highway,
    HighwayKm,
    City,
    Uf,
    Lat,
    Lng,
    DieselS10,
    DieselS500,
    Cashback,
}

impl ImportField {
    /// Returns whether a new record needs a value.
    pub fn is_required(self) -> bool {
        matches!(self, Self::Cnpj | Self::Name | Self::City | Self::Uf | Self::Lat | Self::Lng)
    }

    /// Returns whether one value can stand for many records.
    pub fn accepts_default(self) -> bool {
        !matches!(self, Self::Cnpj | Self::Lat | Self::Lng)
    }

    /// Returns the normalised headers that name the field, in order of preference.
    fn list_aliases(self) -> impl Iterator<Item = &'static str> {
        let aliases = match self {
            Self::Cnpj => "cnpj numerocnpj numcnpj nucnpj cpfcnpj cnpjcpf",
            Self::Name => {
                "nome name nomefantasia fantasia posto estabelecimento nomeestabelecimento \
                 nomelocal razaosocial revenda local ponto caixa terminal"
            }
            Self::Address => "endereco address enderecocompleto logradouro rua",
            Self::Highway => "rodovia highway snvbr br estrada",
            Self::HighwayKm => "km highwaykm kmrodovia quilometro snvkm",
            Self::City => "cidade municipio city nomemunicipio nomecidade localidade",
            Self::Uf => "uf siglauf estadosigla siglaestado estado state",
            Self::Lat => "lat latitude",
            Self::Lng => "lng longitude lon long",
            Self::DieselS10 => "diesels10 dieselbs10 s10",
            Self::DieselS500 => "diesels500 dieselbs500 s500 dieselcomum",
            Self::Cashback => "cashback taxacashback",
        };
        aliases.split(' ')
    }
}

/// Removes case, accents and punctuation, and stop words unless the header has no other word.
fn normalise_header(header: &str) -> String {
    let significant_words: String = header
        .split(|character: char| character.is_whitespace() || character.is_ascii_punctuation())
        .map(normalise_search_text)
        .filter(|word| !HEADER_STOP_WORDS.split(' ').any(|stop_word| stop_word == word))
        .collect();
    if significant_words.is_empty() { normalise_search_text(header) } else { significant_words }
}

#[cfg(test)]
mod tests {
    use super::ImportField::*;
    use super::*;

    #[test]
    fn header_matches_despite_case_accents_and_units() {
        let headers = ["MUNICÍPIO ", "Preço do Diesel S-10 (R$/L)", "Posto", "Cashback/L"];

        let columns = ImportKind::Stations.match_columns(headers);

        assert_eq!(columns, [(City, 0), (DieselS10, 1), (Name, 2), (Cashback, 3)].into());
    }

    #[test]
    fn trade_name_is_preferred_to_legal_name() {
        let columns = ImportKind::Stations.match_columns(["Razão social", "Nome fantasia"]);

        assert_eq!(columns, [(Name, 1)].into());
    }

    #[test]
    fn other_quantities_are_not_matched() {
        let headers = ["s10_m3", "S10 (m³)", "S10 (litros)", "s500_bicos", "km_from_seat"];

        assert_eq!(ImportKind::Stations.match_columns(headers), [].into());
    }
}
