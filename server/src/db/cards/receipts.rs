use std::collections::HashMap;

use sqlx::PgConnection;
use uuid::Uuid;

use crate::domain::cards::CardKind;
use crate::domain::cents::Cents;
use crate::schemas::cards::overview::CardReceiptDetails;
use crate::schemas::cards::webhooks::{CardOperation, ProcessorText};

pub async fn insert_receipt_details(
    connection: &mut PgConnection,
    transaction_id: Uuid,
    operation: &CardOperation,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO card_transactions (transaction_id, card_id, merchant_city) VALUES ($1, $2, $3)",
        transaction_id,
        operation.card_id,
        operation.merchant_city.as_ref().map(ProcessorText::as_str),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_card_details(
    connection: &mut PgConnection,
    transaction_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, CardReceiptDetails>> {
    let rows = sqlx::query!(
        r#"SELECT transaction_id, kind AS "kind: CardKind", last4, merchant_city,
                  (SELECT COALESCE(sum(amount_cents), 0)::bigint FROM transactions
                   WHERE original_transaction_id = transaction_id) AS "refunded_cents!: Cents"
           FROM card_transactions JOIN cards ON cards.id = card_id
           WHERE transaction_id = ANY ($1)"#,
        transaction_ids,
    )
    .map(|row| {
        let details = CardReceiptDetails {
            kind: row.kind,
            last4: row.last4,
            merchant_city: row.merchant_city,
            refunded_cents: row.refunded_cents,
        };
        (row.transaction_id, details)
    })
    .fetch_all(connection)
    .await?;
    Ok(HashMap::from_iter(rows))
}
