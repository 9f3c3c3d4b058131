use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::db::BATCH_SIZE;
use crate::db::ledger::LockedAccount;
use crate::domain::cards::{AuthorisationStatus, CardOperationKind, CardStatus, DeclineReason};
use crate::domain::cents::Cents;
use crate::schemas::cards::overview::CardAuthorisation;

/// Builds a checked query of `CardAuthorisation` rows from the clauses that follow `FROM`.
macro_rules! select_authorisations {
    ($clauses:literal, $($arguments:tt)*) => {
        sqlx::query_as!(
            CardAuthorisation,
            r#"SELECT external_id AS id, card_id, kind AS "kind: _", status AS "status: _",
                      decline_reason AS "decline_reason: _", merchant_name, amount_cents,
                      captured_cents, hold_id, expires_at, transaction_id, created_at
               FROM card_authorisations "# + $clauses,
            $($arguments)*
        )
    };
}

/// Locks the card's account and inserts the held `authorisation`, in one round trip. Returns `None`
/// if the card does not exist, or if the authorisation already has a row.
pub async fn claim_authorisation(
    connection: &mut PgConnection,
    authorisation: &CardAuthorisation,
) -> sqlx::Result<Option<(LockedAccount, CardStatus)>> {
    sqlx::query!(
        r#"WITH account AS (
               SELECT accounts.id, accounts.status, kyc_status, balance_cents, held_cents,
                      receivable_cents, cards.status AS card_status
               FROM cards JOIN accounts ON accounts.id = account_id
               WHERE cards.id = $1 FOR NO KEY UPDATE OF accounts
           ), claim AS (
               INSERT INTO card_authorisations (
                   card_id, external_id, account_id, kind, status, merchant_name, amount_cents,
                   hold_id, expires_at, created_at)
               SELECT $1, $2, id, $3, 'held', $4, $5, $6, $7, $8 FROM account
               ON CONFLICT DO NOTHING RETURNING 1
           )
           SELECT id, status, kyc_status, balance_cents, held_cents, receivable_cents,
                  card_status AS "card_status: CardStatus"
           FROM account, claim"#,
        authorisation.card_id,
        authorisation.id,
        authorisation.kind as CardOperationKind,
        authorisation.merchant_name,
        authorisation.amount_cents.0,
        authorisation.hold_id,
        authorisation.expires_at,
        authorisation.created_at,
    )
    .map(|row| {
        let account = LockedAccount {
            id: row.id,
            status: row.status,
            kyc_status: row.kyc_status,
            balance_cents: Cents(row.balance_cents),
            held_cents: Cents(row.held_cents),
            receivable_cents: Cents(row.receivable_cents),
        };
        (account, row.card_status)
    })
    .fetch_optional(connection)
    .await
}

/// Inserts or updates an authorisation that holds no money.
pub async fn save_ended_authorisation(
    connection: &mut PgConnection,
    account_id: Uuid,
    authorisation: &CardAuthorisation,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO card_authorisations (
             card_id, external_id, account_id, kind, status, decline_reason, merchant_name,
             amount_cents, captured_cents, transaction_id, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
         ON CONFLICT (external_id, card_id) DO UPDATE
         SET status = $5, decline_reason = $6, captured_cents = $9, transaction_id = $10,
             hold_id = NULL, expires_at = NULL",
        authorisation.card_id,
        authorisation.id,
        account_id,
        authorisation.kind as CardOperationKind,
        authorisation.status as AuthorisationStatus,
        authorisation.decline_reason as Option<DeclineReason>,
        authorisation.merchant_name,
        authorisation.amount_cents.0,
        authorisation.captured_cents.0,
        authorisation.transaction_id,
        authorisation.created_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn find_authorisation(
    connection: &mut PgConnection,
    card_id: Uuid,
    external_id: &str,
) -> sqlx::Result<Option<CardAuthorisation>> {
    select_authorisations!("WHERE card_id = $1 AND external_id = $2", card_id, external_id)
        .fetch_optional(connection)
        .await
}

/// Returns those that hold money, then the others, each newest first.
pub async fn list_recent_authorisations(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Vec<CardAuthorisation>> {
    select_authorisations!(
        "WHERE account_id = $1 ORDER BY (hold_id IS NOT NULL) DESC, created_at DESC LIMIT 30",
        account_id
    )
    .fetch_all(connection)
    .await
}

pub async fn sum_open_holds(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Cents> {
    sqlx::query_scalar!(
        r#"SELECT COALESCE(sum(amount_cents), 0)::bigint AS "total!: Cents"
           FROM card_authorisations WHERE account_id = $1 AND hold_id IS NOT NULL"#,
        account_id,
    )
    .fetch_one(connection)
    .await
}

pub async fn list_expired_holds(
    connection: &mut PgConnection,
    current_time: Timestamp,
) -> sqlx::Result<Vec<CardAuthorisation>> {
    select_authorisations!(
        "WHERE expires_at <= $1 ORDER BY expires_at LIMIT $2",
        current_time.to_sqlx(),
        BATCH_SIZE
    )
    .fetch_all(connection)
    .await
}

/// Returns every authorisation of the account, oldest first.
pub async fn list_all_authorisations(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Vec<CardAuthorisation>> {
    select_authorisations!("WHERE account_id = $1 ORDER BY created_at", account_id)
        .fetch_all(connection)
        .await
}
