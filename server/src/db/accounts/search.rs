//! The staff search for drivers. Account ids are UUIDv7, so descending id order is newest first.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::domain::formats::contact::Contact;
use crate::domain::formats::cpf::Cpf;
use crate::domain::formats::text::normalise_search_text;
use crate::schemas::pagination::PAGE_QUERY_LIMIT;

pub async fn list_account_ids(
    connection: &mut PgConnection,
    before_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT account_id FROM drivers WHERE account_id < $1 ORDER BY account_id DESC LIMIT $2",
        before_id,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(connection)
    .await
}

/// Matches every reading of `query`, since eleven digits can be both a CPF and a phone.
pub async fn search_account_ids(
    connection: &mut PgConnection,
    query: &str,
    before_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    let cpf = Cpf::parse(query).map(|cpf| cpf.as_str().to_owned());
    let contact = Contact::parse(query).map(|contact| contact.as_str().to_owned());
    let identifiers: Vec<_> = cpf.into_iter().chain(contact).collect();
    sqlx::query_scalar!(
        r#"WITH matches AS MATERIALIZED (
               SELECT account_id FROM drivers
               WHERE search_name LIKE $1 OR ARRAY[cpf, phone, email] && $2
               UNION SELECT id FROM accounts WHERE id = $3 OR number = $4
               UNION SELECT account_id FROM transactions WHERE id = $3 OR end_to_end_id = $5
           )
           SELECT account_id AS "account_id!" FROM matches
           WHERE account_id < $6 ORDER BY account_id DESC LIMIT $7"#,
        build_name_pattern(query),
        &identifiers,
        query.parse::<Uuid>().ok(),
        query.parse::<i64>().ok(),
        query,
        before_id,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(connection)
    .await
}

/// Returns `%marta%prado%` for `Marta Prado`. Normalised terms hold no `LIKE` wildcard.
fn build_name_pattern(query: &str) -> Option<String> {
    let terms: Vec<_> =
        query.split(' ').map(normalise_search_text).filter(|term| !term.is_empty()).collect();
    (!terms.is_empty()).then(|| format!("%{}%", terms.join("%")))
}
