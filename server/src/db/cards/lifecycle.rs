use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::domain::cards::{CardKind, CardStatus, ShippingStatus};
use crate::schemas::accounts::address::Address;
use crate::schemas::cards::overview::Card;
use crate::schemas::cards::webhooks::{CardShipment, ProcessorText};

/// Builds a checked query of `Card` rows from the clauses that follow `FROM cards`.
macro_rules! select_cards {
    ($clauses:literal, $($arguments:tt)*) => {
        sqlx::query_as!(
            Card,
            r#"SELECT id, account_id, kind AS "kind: _", status AS "status: _", holder_name,
                      CASE WHEN status IN ('active', 'frozen', 'cancelled') THEN last4 END AS last4,
                      last4 AS issued_last4, delivery_address AS "delivery_address: _",
                      shipping_status AS "shipping_status: _", carrier, tracking_code, created_at
               FROM cards "# + $clauses,
            $($arguments)*
        )
    };
}

pub struct NewCard {
    pub account_id: Uuid,
    pub kind: CardKind,
    pub holder_name: String,
    pub delivery_address: Option<Address>,
    pub replaced_card_id: Option<Uuid>,
    pub next_sync_at: Timestamp,
    pub created_at: Timestamp,
}

pub async fn insert_card(connection: &mut PgConnection, card: NewCard) -> sqlx::Result<Uuid> {
    let shipping_status = (card.kind == CardKind::Physical).then_some(ShippingStatus::Preparing);
    sqlx::query_scalar!(
        "INSERT INTO cards (
             id, account_id, kind, holder_name, delivery_address, shipping_status, replaced_card_id,
             next_sync_at, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) RETURNING id",
        Uuid::now_v7(),
        card.account_id,
        card.kind as CardKind,
        card.holder_name,
        card.delivery_address.map(Json) as _,
        shipping_status as Option<ShippingStatus>,
        card.replaced_card_id,
        card.next_sync_at.to_sqlx(),
        card.created_at.to_sqlx(),
    )
    .fetch_one(connection)
    .await
}

pub async fn find_card(connection: &mut PgConnection, card_id: Uuid) -> sqlx::Result<Option<Card>> {
    select_cards!("WHERE id = $1", card_id).fetch_optional(connection).await
}

pub async fn find_replacement(
    connection: &mut PgConnection,
    card_id: Uuid,
) -> sqlx::Result<Option<Card>> {
    select_cards!("WHERE replaced_card_id = $1", card_id).fetch_optional(connection).await
}

/// Returns the cards that are not cancelled, the virtual one first.
pub async fn list_current_cards(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Vec<Card>> {
    select_cards!("WHERE account_id = $1 AND status <> 'cancelled' ORDER BY kind", account_id)
        .fetch_all(connection)
        .await
}

/// Returns every card of the account, newest first.
pub async fn list_all_cards(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Vec<Card>> {
    select_cards!("WHERE account_id = $1 ORDER BY created_at DESC, id DESC", account_id)
        .fetch_all(connection)
        .await
}

pub async fn count_cards_since(
    connection: &mut PgConnection,
    account_id: Uuid,
    kind: CardKind,
    start_time: Timestamp,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM cards
           WHERE account_id = $1 AND kind = $2 AND created_at > $3"#,
        account_id,
        kind as CardKind,
        start_time.to_sqlx(),
    )
    .fetch_one(connection)
    .await
}

pub async fn update_status(
    connection: &mut PgConnection,
    card_id: Uuid,
    status: CardStatus,
) -> sqlx::Result<()> {
    sqlx::query!("UPDATE cards SET status = $2 WHERE id = $1", card_id, status as CardStatus)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn freeze_active_cards(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE cards SET status = 'frozen' WHERE account_id = $1 AND status = 'active'",
        account_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Cancels the account's card `card_id`, or all of its cards, and adds them to the outbox.
pub async fn cancel_cards(
    connection: &mut PgConnection,
    account_id: Uuid,
    card_id: Option<Uuid>,
    current_time: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE cards SET status = 'cancelled', next_sync_at = $3
         WHERE account_id = $1 AND id = COALESCE($2, id) AND status <> 'cancelled'",
        account_id,
        card_id,
        current_time.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Never moves the shipping status backwards, and keeps a field that `shipment` omits.
pub async fn save_shipment(
    connection: &mut PgConnection,
    shipment: &CardShipment,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE cards
         SET shipping_status = GREATEST(shipping_status, $2), carrier = COALESCE($3, carrier),
             tracking_code = COALESCE($4, tracking_code)
         WHERE id = $1",
        shipment.card_id,
        shipment.status as ShippingStatus,
        shipment.carrier.as_ref().map(ProcessorText::as_str),
        shipment.tracking_code.as_ref().map(ProcessorText::as_str),
    )
    .execute(connection)
    .await?;
    Ok(())
}
