use sqlx::{Connection, PgConnection};

use crate::domain::onboarding::postal_codes::PostalCodeRange;

const INSERT_BATCH_SIZE: usize = 10_000;

#[derive(Default)]
pub struct Locality {
    pub city: Option<String>,
    pub district: Option<String>,
    pub street: Option<String>,
}

pub async fn find_locality(
    connection: &mut PgConnection,
    cep_digits: &str,
) -> sqlx::Result<Option<Locality>> {
    sqlx::query_as!(
        Locality,
        "SELECT city, district, street FROM postal_codes WHERE cep_range @> $1::text::integer
         ORDER BY upper(cep_range) - lower(cep_range) LIMIT 1",
        cep_digits,
    )
    .fetch_optional(connection)
    .await
}

/// Replaces the table in one transaction. Lookups read the previous rows until it commits.
pub async fn replace_postal_codes(
    connection: &mut PgConnection,
    ranges: &[PostalCodeRange],
) -> sqlx::Result<()> {
    let mut transaction = connection.begin().await?;
    sqlx::query!("DELETE FROM postal_codes").execute(&mut *transaction).await?;
    for batch in ranges.chunks(INSERT_BATCH_SIZE) {
        sqlx::query!(
            "INSERT INTO postal_codes (cep_range, city, district, street)
             SELECT int4range(first_cep, last_cep, '[]'), city, district, street
             FROM jsonb_to_recordset($1)
                 AS (first_cep integer, last_cep integer, city text, district text, street text)",
            sqlx::types::Json(batch) as _,
        )
        .execute(&mut *transaction)
        .await?;
    }
    transaction.commit().await
}
