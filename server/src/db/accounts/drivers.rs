use jiff::Timestamp;
use jiff::civil::Date;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::domain::account::{AccountStatus, KycStatus};
use crate::domain::formats::contact::Contact;
use crate::domain::formats::cpf::Cpf;
use crate::domain::formats::email::Email;
use crate::domain::formats::person_name::PersonName;
use crate::domain::formats::phone::Phone;
use crate::schemas::accounts::address::Address;
use crate::schemas::accounts::onboarding::PersonalData;

pub struct DriverRecord {
    pub account_id: Uuid,
    pub name: PersonName,
    pub cpf: Cpf,
    pub birth_date: Date,
    pub phone: Phone,
    pub email: Email,
    pub address: Json<Address>,
    pub terms_version: String,
    pub status: AccountStatus,
    pub kyc_status: KycStatus,
    pub created_at: Timestamp,
}

pub struct NewDriver {
    pub personal_data: PersonalData,
    pub phone: Phone,
    pub email: Email,
    pub terms_version: String,
}

/// Returns the drivers in descending id order.
pub async fn list_drivers(
    connection: &mut PgConnection,
    account_ids: &[Uuid],
) -> sqlx::Result<Vec<DriverRecord>> {
    sqlx::query_as!(
        DriverRecord,
        r#"SELECT account_id, name AS "name: _", cpf AS "cpf: _", birth_date, phone AS "phone: _",
                  email AS "email: _", address AS "address: _", terms_version, status, kyc_status,
                  created_at
           FROM drivers JOIN accounts ON accounts.id = account_id
           WHERE account_id = ANY($1) ORDER BY account_id DESC"#,
        account_ids,
    )
    .fetch_all(connection)
    .await
}

pub async fn find_driver(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Option<DriverRecord>> {
    Ok(list_drivers(connection, &[account_id]).await?.pop())
}

pub async fn get_driver(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<DriverRecord> {
    find_driver(connection, account_id).await?.ok_or(sqlx::Error::RowNotFound)
}

/// Ignores closed accounts.
pub async fn find_account_by_contact(
    connection: &mut PgConnection,
    contact: &Contact,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT account_id FROM drivers WHERE (phone = $1 OR email = $1) AND is_contact_reserved",
        contact.as_str(),
    )
    .fetch_optional(connection)
    .await
}

/// Inserts an account in review with its driver, and returns the account's id.
pub async fn insert_driver(
    connection: &mut PgConnection,
    driver: &NewDriver,
    current_time: Timestamp,
) -> sqlx::Result<Uuid> {
    let PersonalData { name, cpf, birth_date, address } = &driver.personal_data;
    sqlx::query_scalar!(
        "WITH account AS (INSERT INTO accounts (id, created_at) VALUES ($1, $2))
         INSERT INTO drivers
             (account_id, name, cpf, birth_date, address, phone, email, terms_version)
         VALUES ($1, $3, $4, $5, $6, $7, $8, $9) RETURNING account_id",
        Uuid::now_v7(),
        current_time.to_sqlx(),
        name.as_str(),
        cpf.as_str(),
        birth_date.to_sqlx(),
        Json(address) as _,
        driver.phone.as_str(),
        driver.email.as_str(),
        driver.terms_version,
    )
    .fetch_one(connection)
    .await
}

pub async fn update_personal_data(
    connection: &mut PgConnection,
    account_id: Uuid,
    personal_data: &PersonalData,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE drivers SET name = $2, cpf = $3, birth_date = $4, address = $5
         WHERE account_id = $1",
        account_id,
        personal_data.name.as_str(),
        personal_data.cpf.as_str(),
        personal_data.birth_date.to_sqlx(),
        Json(&personal_data.address) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_address(
    connection: &mut PgConnection,
    account_id: Uuid,
    address: &Address,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE drivers SET address = $2 WHERE account_id = $1",
        account_id,
        Json(address) as _
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Replaces the phone or the e-mail, according to the kind of `contact`.
pub async fn update_contact(
    connection: &mut PgConnection,
    account_id: Uuid,
    contact: &Contact,
) -> sqlx::Result<()> {
    let (phone, email) = match contact {
        Contact::Phone(phone) => (Some(phone.as_str()), None),
        Contact::Email(email) => (None, Some(email.as_str())),
    };
    sqlx::query!(
        "UPDATE drivers SET phone = COALESCE($2, phone), email = COALESCE($3, email)
         WHERE account_id = $1",
        account_id,
        phone,
        email,
    )
    .execute(connection)
    .await?;
    Ok(())
}
