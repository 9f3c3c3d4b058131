use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use sqlx::types::Json;

use crate::db::ledger::LockedAccount;
use crate::schemas::pix::incoming::{IncomingPix, PixDecision};

/// The `event_type` of the decisions on incoming transfers and refunds.
pub const EVENT_TYPE: &str = "pix";

/// Locks the recipient's account and stores an acceptance of `transfer`, in one round trip.
/// Returns `None` if no account has the CPF, or if the transfer already has a decision.
pub async fn claim_transfer(
    connection: &mut PgConnection,
    transfer: &IncomingPix,
    current_time: Timestamp,
) -> sqlx::Result<Option<LockedAccount>> {
    sqlx::query_as!(
        LockedAccount,
        "WITH account AS (
             SELECT id, status, kyc_status, balance_cents, held_cents, receivable_cents
             FROM accounts
             WHERE id = (SELECT account_id FROM drivers WHERE cpf = $1 AND is_cpf_reserved)
             FOR NO KEY UPDATE
         ), decision AS (
             INSERT INTO webhook_decisions (event_type, external_id, decision, created_at)
             SELECT $2, $3, $4, $5 FROM account
             ON CONFLICT DO NOTHING RETURNING 1
         )
         SELECT account.* FROM account, decision",
        transfer.recipient_cpf,
        EVENT_TYPE,
        transfer.end_to_end_id,
        Json(PixDecision::ACCEPTED) as _,
        current_time.to_sqlx(),
    )
    .fetch_optional(connection)
    .await
}
