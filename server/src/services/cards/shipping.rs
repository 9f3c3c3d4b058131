use super::issuance::cancel_card;
use super::notices::build_shipment_notification;
use super::{get_card, lock_card_account, require_kind};
use crate::db::cards::lifecycle;
use crate::domain::cards::{CardKind, CardStatus};
use crate::error::Result;
use crate::schemas::cards::webhooks::CardShipment;
use crate::services::notifications::notify_driver;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

/// A repeated or late report only adds its tracking data, and none changes the status of a card
/// that the driver has activated.
pub async fn apply_shipment(state: &AppState, shipment: &CardShipment) -> Result<()> {
    let mut work = UnitOfWork::begin(state).await?;
    lock_card_account(&mut work, shipment.card_id).await?;
    let card = get_card(&mut work, shipment.card_id).await?;
    require_kind(&card, CardKind::Physical)?;
    lifecycle::save_shipment(&mut work, shipment).await?;

    if card.status.is_awaiting_activation() && Some(shipment.status) > card.shipping_status {
        match shipment.status.to_card_status() {
            CardStatus::Cancelled => cancel_card(&mut work, &card).await?,
            status => lifecycle::update_status(&mut work, card.id, status).await?,
        }
        notify_driver(&mut work, build_shipment_notification(&card, shipment.status)).await?;
    }
    Ok(work.commit().await?)
}
