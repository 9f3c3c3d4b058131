//! Notifications for drivers and tickets for staff.

use uuid::Uuid;

use crate::domain::cards::{CardOperationKind, DeclineReason, ShippingStatus};
use crate::domain::cents::Cents;
use crate::schemas::cards::overview::{Card, CardAuthorisation};
use crate::schemas::notifications::{NewNotification, NotificationCategory, NotificationSubject};
use crate::schemas::tickets::{NewTicket, TicketKind};
use crate::schemas::transaction::Transaction;

pub fn build_authorisation_notification(
    account_id: Uuid,
    authorisation: &CardAuthorisation,
) -> NewNotification {
    let title = match (authorisation.kind, authorisation.decline_reason) {
        (CardOperationKind::Purchase, None) => "Compra aprovada",
        (CardOperationKind::Purchase, Some(_)) => "Compra recusada",
        (CardOperationKind::Withdrawal, None) => "Saque aprovado",
        (CardOperationKind::Withdrawal, Some(_)) => "Saque recusado",
    };
    let amount = authorisation.amount_cents.format_brl();
    let mut body = format!("{}: {amount}.", authorisation.merchant_name);
    if let Some(reason) = authorisation.decline_reason {
        body += &format!(" {}", explain_decline(reason));
    }
    build_card_notification(account_id, authorisation.card_id, title, &body)
}

pub fn build_release_notification(
    account_id: Uuid,
    authorisation: &CardAuthorisation,
) -> NewNotification {
    let (merchant_name, amount) =
        (&authorisation.merchant_name, authorisation.amount_cents.format_brl());
    let body =
        format!("{merchant_name}: a cobrança não foi confirmada. {amount} de volta no seu saldo.");
    build_card_notification(account_id, authorisation.card_id, "Reserva do cartão liberada", &body)
}

pub fn build_capture_notification(debit: &Transaction, shortfall: Cents) -> NewNotification {
    let amount = debit.amount_cents.format_brl();
    let mut body = format!("{}: o valor cobrado foi {amount}.", debit.counterparty.name);
    if shortfall > Cents::ZERO {
        let shortfall = shortfall.format_brl();
        body += &format!(" Faltou saldo, e vamos descontar {shortfall} das próximas entradas.");
    }
    build_transaction_notification(debit, "Cobrança no cartão", body)
}

pub fn build_refund_notification(credit: &Transaction) -> NewNotification {
    let amount = credit.amount_cents.format_brl();
    let body = format!("{}: {amount} de volta na sua conta.", credit.counterparty.name);
    build_transaction_notification(credit, "Devolução no cartão", body)
}

pub fn build_shipment_notification(card: &Card, status: ShippingStatus) -> NewNotification {
    let (title, body) = match status {
        ShippingStatus::Preparing | ShippingStatus::Shipped => {
            ("Seu cartão está a caminho", "Acompanhe a entrega pelo app.")
        }
        ShippingStatus::Delivered => {
            ("Seu cartão chegou", "Ative pelo app quando estiver com ele em mãos.")
        }
        ShippingStatus::Returned => (
            "Não deu para entregar seu cartão",
            "Ele voltou e foi cancelado. Confira o endereço e peça outro, sem custo.",
        ),
    };
    build_card_notification(card.account_id, card.id, title, body)
}

pub fn build_activation_notification(card: &Card) -> NewNotification {
    let body = "Você já pode comprar e sacar com ele.";
    build_card_notification(card.account_id, card.id, "Cartão físico ativado", body)
}

/// A security notice, in the category that cannot be muted.
pub fn build_pin_change_notification(card: &Card) -> NewNotification {
    let body = "Se não foi você, bloqueie o cartão e fale com o atendimento.";
    NewNotification {
        category: NotificationCategory::Account,
        ..build_card_notification(card.account_id, card.id, "Senha do cartão alterada", body)
    }
}

pub fn build_shortfall_ticket(debit: &Transaction, shortfall: Cents) -> NewTicket {
    NewTicket {
        kind: TicketKind::CardShortfall,
        account_id: debit.account_id,
        transaction_id: Some(debit.id),
        fuel_order_id: None,
        description: format!(
            "Uma cobrança de {} no cartão passou do saldo disponível. O Trecho adiantou {}.",
            debit.amount_cents.format_brl(),
            shortfall.format_brl()
        ),
    }
}

fn explain_decline(reason: DeclineReason) -> &'static str {
    match reason {
        DeclineReason::CardNotFound | DeclineReason::CardCancelled => "Esse cartão não vale mais.",
        DeclineReason::CardNotActivated => "O cartão ainda não foi ativado. Ative pelo app.",
        DeclineReason::CardFrozen => "O cartão está bloqueado. Se foi você, desbloqueie pelo app.",
        DeclineReason::AccountNotActive => "Sua conta está bloqueada. Fale com o atendimento.",
        DeclineReason::IncorrectCardPin => {
            "A senha do cartão estava errada. Você pode trocar pelo app."
        }
        DeclineReason::IncorrectCardDetails => "A validade ou o código de segurança não confere.",
        DeclineReason::InsufficientFunds => "Saldo insuficiente.",
        DeclineReason::AlreadyReversed => "O estabelecimento cancelou a operação.",
    }
}

fn build_card_notification(
    account_id: Uuid,
    card_id: Uuid,
    title: &str,
    body: &str,
) -> NewNotification {
    NewNotification {
        account_id,
        category: NotificationCategory::Card,
        subject_type: NotificationSubject::Card,
        subject_id: card_id,
        title: title.to_owned(),
        body: body.to_owned(),
    }
}

fn build_transaction_notification(
    transaction: &Transaction,
    title: &str,
    body: String,
) -> NewNotification {
    NewNotification {
        account_id: transaction.account_id,
        category: NotificationCategory::Card,
        subject_type: NotificationSubject::Transaction,
        subject_id: transaction.id,
        title: title.to_owned(),
        body,
    }
}
