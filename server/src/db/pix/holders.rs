use sqlx::PgConnection;
use uuid::Uuid;

use crate::domain::account::{BRANCH, INSTITUTION_NAME, KycStatus};
use crate::domain::formats::cpf::Cpf;
use crate::domain::formats::end_to_end_id::Ispb;
use crate::schemas::pix::destination::{BankAccount, BankAccountType};

/// A driver as a party to a PIX.
pub struct Holder {
    pub account_id: Uuid,
    pub account_number: i64,
    pub kyc_status: KycStatus,
    pub name: String,
    pub cpf: Cpf,
    pub phone: String,
    pub email: String,
    pub city: String,
}

impl Holder {
    pub fn to_bank_account(&self, ispb: &Ispb) -> BankAccount {
        BankAccount {
            name: self.name.clone(),
            document: self.cpf.as_str().to_owned(),
            institution: INSTITUTION_NAME.to_owned(),
            ispb: ispb.as_str().to_owned(),
            branch: BRANCH.to_owned(),
            account_number: self.account_number.to_string(),
            account_type: BankAccountType::Payment,
        }
    }
}

pub async fn get_holder(connection: &mut PgConnection, account_id: Uuid) -> sqlx::Result<Holder> {
    sqlx::query_as!(
        Holder,
        r#"SELECT account_id, number AS account_number, name, cpf AS "cpf: Cpf", phone, email,
                  address ->> 'city' AS "city!", kyc_status
           FROM drivers JOIN accounts ON accounts.id = account_id WHERE account_id = $1"#,
        account_id,
    )
    .fetch_one(connection)
    .await
}

pub async fn find_account_id(
    connection: &mut PgConnection,
    cpf: &str,
    account_number: &str,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT account_id FROM drivers JOIN accounts ON accounts.id = account_id
         WHERE cpf = $1 AND is_cpf_reserved AND number::text = ltrim($2, '0')",
        cpf,
        account_number,
    )
    .fetch_optional(connection)
    .await
}
