use super::cnpj::Cnpj;
use super::cpf::Cpf;

/// The document of a party to a payment.
#[derive(Clone, Debug, PartialEq, Eq)]
pub enum TaxId {
    Cpf(Cpf),
    Cnpj(Cnpj),
}

impl TaxId {
    pub fn parse(input: &str) -> Option<Self> {
        Cpf::parse(input).map(Self::Cpf).or_else(|_| Cnpj::parse(input).map(Self::Cnpj)).ok()
    }

    pub fn as_str(&self) -> &str {
        match self {
            Self::Cpf(cpf) => cpf.as_str(),
            Self::Cnpj(cnpj) => cnpj.as_str(),
        }
    }
}

/// Returns `document` as the other party may see it, or an empty string if it is invalid.
pub fn mask_document(document: &str) -> String {
    match TaxId::parse(document) {
        Some(TaxId::Cpf(cpf)) => cpf.format_masked(),
        Some(TaxId::Cnpj(cnpj)) => cnpj.format_masked(),
        None => String::new(),
    }
}

/// An invalid `document` counts as an individual's, to whom the stricter limits apply.
pub fn is_individual(document: &str) -> bool {
    Cnpj::parse(document).is_err()
}
