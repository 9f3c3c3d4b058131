use std::sync::LazyLock;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::config::Config;

/// Any change to the text needs a new `version`, because applications record the one accepted.
pub static TERMS_TEXT: LazyLock<TermsText> = LazyLock::new(|| {
    serde_json::from_str(include_str!("../../../content/terms.json")).expect("terms.json is valid")
});

#[derive(Serialize, ToSchema)]
pub struct Terms {
    #[serde(flatten)]
    pub text: TermsText,
    pub support: SupportContact,
}

#[derive(Clone, Serialize, Deserialize, ToSchema)]
pub struct TermsText {
    pub version: String,
    pub documents: Vec<TermsDocument>,
}

#[derive(Clone, Serialize, Deserialize, ToSchema)]
pub struct TermsDocument {
    /// `terms` or `privacy`.
    pub id: String,
    pub title: String,
    pub sections: Vec<TermsSection>,
}

#[derive(Clone, Serialize, Deserialize, ToSchema)]
pub struct TermsSection {
    pub heading: String,
    pub body: String,
}

#[derive(Serialize, ToSchema)]
pub struct SupportContact {
    pub phone: String,
    pub email: String,
}

impl From<&Config> for SupportContact {
    fn from(config: &Config) -> Self {
        Self { phone: config.support_phone.clone(), email: config.support_email.clone() }
    }
}
