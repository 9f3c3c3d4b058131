use sqlx::PgConnection;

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
