//! Notifications for drivers and tickets for staff.

use uuid::Uuid;

use crate::domain::cents::Cents;
use crate::domain::fuel::order::FuelOrderStatus;
use crate::schemas::fuel::orders::{FuelOrder, FuelSettlement};
use crate::schemas::fuel::reservations::FuelReservation;
use crate::schemas::notifications::{NewNotification, NotificationCategory, NotificationSubject};
use crate::schemas::tickets::{NewTicket, TicketKind};
use crate::schemas::transaction::Transaction;

pub fn build_settlement_notification(order: &FuelOrder, debit: &Transaction) -> NewNotification {
    let amount = debit.amount_cents.format_brl();
    let mut body = format!("{}: {} por {amount}.", order.station.name, debit.description);
    if order.cashback_cents > Cents::ZERO {
        body += &format!(" Você ganhou {} de cashback.", order.cashback_cents.format_brl());
    }
    build_transaction_notification(debit, "Abastecimento pago", body)
}

pub fn build_cashback_notification(order: &FuelOrder, credit: &Transaction) -> NewNotification {
    let amount = credit.amount_cents.format_brl();
    let body = format!("{}: {amount} de volta na sua conta.", order.station.name);
    NewNotification {
        category: NotificationCategory::Cashback,
        ..build_transaction_notification(credit, "Cashback creditado", body)
    }
}

pub fn build_reversal_notification(order: &FuelOrder, refund: &Transaction) -> NewNotification {
    let amount = refund.amount_cents.format_brl();
    let mut body = format!("{}: {amount} de volta na sua conta.", order.station.name);
    if order.cashback_cents > Cents::ZERO {
        body += &format!(" O cashback de {} foi cancelado.", order.cashback_cents.format_brl());
    }
    build_transaction_notification(refund, "Abastecimento estornado", body)
}

pub fn build_release_notification(order: &FuelOrder) -> NewNotification {
    let title = match order.status {
        FuelOrderStatus::Expired => "O tempo para abastecer acabou",
        _ => "Abastecimento cancelado",
    };
    let amount = order.max_cents.format_brl();
    let body = format!("{}: nada foi cobrado. {amount} de volta no seu saldo.", order.station.name);
    build_notification(order.account_id, NotificationSubject::FuelOrder, order.id, title, body)
}

pub fn build_redemption_notification(order: &FuelOrder) -> NewNotification {
    let FuelOrder { station, pump_number, max_cents, .. } = order;
    let body =
        format!("{}: bomba {pump_number} liberada até {}.", station.name, max_cents.format_brl());
    let title = "Código para abastecer usado";
    build_notification(order.account_id, NotificationSubject::FuelOrder, order.id, title, body)
}

pub fn build_reservation_expiry_notification(reservation: &FuelReservation) -> NewNotification {
    build_notification(
        reservation.account_id,
        NotificationSubject::FuelReservation,
        reservation.id,
        "Seu código para abastecer venceu",
        format!("Nada foi cobrado. {} de volta no seu saldo.", reservation.max_cents.format_brl()),
    )
}

pub fn build_late_settlement_ticket(order: &FuelOrder, settlement: FuelSettlement) -> NewTicket {
    let description = format!(
        "informou {} por {} depois que o pedido venceu ou foi cancelado. Nada foi debitado.",
        settlement.litres_milli.format_litres(),
        settlement.final_cents.format_brl(),
    );
    build_ticket(order, TicketKind::LateSettlement, &description)
}

pub fn build_price_deviation_ticket(order: &FuelOrder, shown_price: Cents) -> NewTicket {
    let description = format!(
        "cobrou {} por litro, e o aplicativo mostrou {}.",
        order.price_per_litre_cents.unwrap_or_default().format_brl(),
        shown_price.format_brl(),
    );
    build_ticket(order, TicketKind::PriceDeviation, &description)
}

pub fn build_long_fill_up_ticket(order: &FuelOrder) -> NewTicket {
    let description = format!(
        "abastecimento aberto há mais de 2 horas, com {} reservados.",
        order.max_cents.format_brl()
    );
    build_ticket(order, TicketKind::LongFillUp, &description)
}

fn build_transaction_notification(
    transaction: &Transaction,
    title: &str,
    body: String,
) -> NewNotification {
    let subject_type = NotificationSubject::Transaction;
    build_notification(transaction.account_id, subject_type, transaction.id, title, body)
}

fn build_notification(
    account_id: Uuid,
    subject_type: NotificationSubject,
    subject_id: Uuid,
    title: &str,
    body: String,
) -> NewNotification {
    let (category, title) = (NotificationCategory::Fuel, title.to_owned());
    NewNotification { account_id, category, subject_type, subject_id, title, body }
}

fn build_ticket(order: &FuelOrder, kind: TicketKind, description: &str) -> NewTicket {
    NewTicket {
        kind,
        account_id: order.account_id,
        transaction_id: order.transaction_id,
        fuel_order_id: Some(order.id),
        description: format!("{}, bomba {}: {description}", order.station.name, order.pump_number),
    }
}
