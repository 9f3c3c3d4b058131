use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// The unit of a driver's push preferences.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "notification_category", rename_all = "snake_case")]
pub enum NotificationCategory {
    Fuel,
    Cashback,
    Pix,
    Bills,
    Card,
    Account,
}

/// What a tap on the notification opens.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "notification_subject", rename_all = "snake_case")]
pub enum NotificationSubject {
    Account,
    Transaction,
    FuelOrder,
    FuelReservation,
    Bill,
    Card,
    Ticket,
}

pub struct NewNotification {
    pub account_id: Uuid,
    pub category: NotificationCategory,
    pub subject_type: NotificationSubject,
    pub subject_id: Uuid,
    pub title: String,
    pub body: String,
}
