use jiff_sqlx::Timestamp;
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
    /// The account's status.
    Account,
    /// A change that the driver should dispute if someone else made it.
    Security,
    PinRecovery,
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

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notification {
    pub id: Uuid,
    pub category: NotificationCategory,
    pub subject_type: NotificationSubject,
    pub subject_id: Uuid,
    pub title: String,
    pub body: String,
    pub is_read: bool,
    pub created_at: Timestamp,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationReadMarker {
    /// The `createdAt` of the newest notification that the driver has seen.
    pub read_until: jiff::Timestamp,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationPreferences {
    /// Categories that are listed in the app but not pushed. `account` cannot be muted.
    pub muted_categories: Vec<NotificationCategory>,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "push_platform", rename_all = "snake_case")]
pub enum PushPlatform {
    Android,
    Ios,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushRegistration {
    pub platform: PushPlatform,
    /// The FCM or APNs token.
    #[schema(min_length = 1, max_length = 1024)]
    pub device_token: String,
}
