use jiff::Timestamp;
use jiff::civil::Date;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::address::Address;
use crate::domain::account::KycStatus;
use crate::domain::formats::cpf::Cpf;
use crate::domain::formats::person_name::PersonName;
use crate::domain::onboarding::birth_date::parse_birth_date;
use crate::error::Result;
use crate::schemas::field_errors::FieldErrors;
use crate::schemas::secret::Secret;

/// The data that the identity check covers, as typed.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PersonalDataInput {
    pub name: String,
    pub cpf: String,
    #[schema(format = Date)]
    pub birth_date: String,
    pub address: Address,
}

pub struct PersonalData {
    pub name: PersonName,
    pub cpf: Cpf,
    pub birth_date: Date,
    pub address: Address,
}

impl PersonalDataInput {
    pub fn parse_fields(&self, current_date: Date) -> Result<PersonalData> {
        let mut errors = FieldErrors::default();
        let fields = (
            errors.check_field("name", PersonName::parse(&self.name)),
            errors.check_field("cpf", Cpf::parse(&self.cpf)),
            errors.check_field("birthDate", parse_birth_date(&self.birth_date, current_date)),
            self.address.check_fields("address.", &mut errors),
        );
        let (Some(name), Some(cpf), Some(birth_date), Some(address)) = fields else {
            return Err(errors.into());
        };
        Ok(PersonalData { name, cpf, birth_date, address })
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Application {
    #[serde(flatten)]
    pub personal_data: PersonalDataInput,
    /// Verified in this session.
    pub email: String,
    /// Verified in this session. The default is the phone that was verified last.
    pub phone: Option<String>,
    pub pin: Secret,
    /// The `version` from `GET /terms`.
    pub terms_version: String,
}

/// A JPEG or PNG of at most 5 MB and 4,096 pixels a side.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
pub struct PhotoFile(pub Vec<u8>);

#[derive(ToSchema)]
pub struct ApplicationForm {
    pub application: Application,
    pub selfie: PhotoFile,
    pub document: PhotoFile,
}

/// An omitted photo is kept from the rejected application.
#[derive(ToSchema)]
pub struct ResubmissionForm {
    pub application: PersonalDataInput,
    pub selfie: Option<PhotoFile>,
    pub document: Option<PhotoFile>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApplicationStatus {
    pub kyc_status: KycStatus,
    pub rejection_reason: Option<String>,
    pub submitted_at: Timestamp,
}
