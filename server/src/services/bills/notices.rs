//! The notifications of scheduled bills.

use crate::schemas::bills::Bill;
use crate::schemas::notifications::{NewNotification, NotificationCategory, NotificationSubject};

pub(super) fn build_paid_notification(bill: &Bill) -> NewNotification {
    build_notification(bill, "Conta agendada paga", "O comprovante está no extrato.")
}

pub(super) fn build_delay_notification(bill: &Bill, reason: &str) -> NewNotification {
    build_notification(bill, "Conta agendada ainda não paga", reason)
}

pub(super) fn build_failure_notification(bill: &Bill, reason: &str) -> NewNotification {
    build_notification(bill, "Agendamento não pago", &format!("{reason} Nada saiu do seu saldo."))
}

fn build_notification(bill: &Bill, title: &str, message: &str) -> NewNotification {
    let (payee, total) = (&bill.terms.payee, bill.terms.amounts.total_cents.format_brl());
    NewNotification {
        account_id: bill.account_id,
        category: NotificationCategory::Bills,
        subject_type: NotificationSubject::Bill,
        subject_id: bill.id,
        title: title.to_owned(),
        body: format!("{payee}, {total}. {message}"),
    }
}
