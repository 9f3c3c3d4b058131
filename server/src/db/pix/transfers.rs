use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::domain::formats::tax_id::is_individual;
use crate::schemas::pix::destination::Destination;
use crate::schemas::pix::lookups::{PixRecentPayment, PixRecentRecipient};
use crate::schemas::transaction::Transaction;

const MAX_SCANNED_TRANSFERS: i64 = 100;
const MAX_RECENT_RECIPIENTS: i64 = 10;

struct TransferRow {
    transaction_id: Uuid,
    destination: Json<Destination>,
}

pub async fn insert_transfer(
    connection: &mut PgConnection,
    debit: &Transaction,
    destination: &Destination,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO pix_transfers
             (transaction_id, account_id, destination, is_to_individual, created_at)
         VALUES ($1, $2, $3, $4, $5)",
        debit.id,
        debit.account_id,
        Json(destination) as _,
        is_individual(&destination.recipient.document),
        debit.created_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn find_destination(
    connection: &mut PgConnection,
    account_id: Uuid,
    transaction_id: Uuid,
) -> sqlx::Result<Option<Destination>> {
    let destination = sqlx::query_scalar!(
        r#"SELECT destination AS "destination: Json<Destination>" FROM pix_transfers
           WHERE transaction_id = $1 AND account_id = $2"#,
        transaction_id,
        account_id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(destination.map(|Json(destination)| destination))
}

/// Lists each recipient account once, under the id of its last transfer. A payment with a `txid` is
/// left out, because a merchant cannot match a second payment that lacks one.
pub async fn list_recent_recipients(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Vec<PixRecentRecipient>> {
    sqlx::query_as!(
        TransferRow,
        r#"WITH recent AS (
               SELECT transaction_id, destination, created_at FROM pix_transfers
               WHERE account_id = $1 ORDER BY created_at DESC, transaction_id DESC LIMIT $2
           ), latest AS (
               SELECT DISTINCT ON (destination -> 'recipient') recent.*
               FROM recent JOIN transactions ON id = transaction_id
               WHERE status <> 'failed' AND destination #>> '{code,txid}' IS NULL
               ORDER BY destination -> 'recipient', recent.created_at DESC, transaction_id DESC
           )
           SELECT transaction_id, destination AS "destination: Json<Destination>"
           FROM latest ORDER BY created_at DESC, transaction_id DESC LIMIT $3"#,
        account_id,
        MAX_SCANNED_TRANSFERS,
        MAX_RECENT_RECIPIENTS,
    )
    .map(|row| PixRecentRecipient {
        id: row.transaction_id,
        recipient: (&row.destination.recipient).into(),
    })
    .fetch_all(connection)
    .await
}

pub async fn list_payments_to_document(
    connection: &mut PgConnection,
    account_id: Uuid,
    document: &str,
    start: Timestamp,
) -> sqlx::Result<Vec<PixRecentPayment>> {
    sqlx::query_as!(
        PixRecentPayment,
        "SELECT amount_cents, transfers.created_at
         FROM pix_transfers AS transfers JOIN transactions ON id = transaction_id
         WHERE transfers.account_id = $1 AND transfers.created_at >= $3 AND status <> 'failed'
             AND destination #>> '{recipient,document}' = $2
         ORDER BY transfers.created_at DESC LIMIT $4",
        account_id,
        document,
        start.to_sqlx(),
        MAX_SCANNED_TRANSFERS,
    )
    .fetch_all(connection)
    .await
}
