use jiff::civil::Date;
use reqwest::Method;
use serde::Serialize;
use utoipa::{OpenApi, ToSchema};
use uuid::Uuid;

use super::client::{Gateway, send_request};
use crate::domain::formats::cpf::Cpf;
use crate::domain::formats::person_name::PersonName;
use crate::domain::formats::phone::Phone;
use crate::error::Result;
use crate::schemas::notifications::{NotificationSubject, PushPlatform};

#[derive(OpenApi)]
#[openapi(paths(send_sms, send_push, request_identity_check))]
pub(super) struct Document;

#[derive(Serialize, ToSchema)]
pub struct SmsMessage {
    pub phone: Phone,
    pub text: String,
}

/// Send an SMS
#[utoipa::path(post, path = "/sms", tag = "messages", request_body = SmsMessage,
    responses((status = NO_CONTENT)))]
pub async fn send_sms(gateway: &Gateway, message: &SmsMessage) -> Result<()> {
    send_request(gateway.build_request(Method::POST, "/sms").json(message)).await.map(drop)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushMessage {
    pub platform: PushPlatform,
    pub device_token: String,
    pub title: String,
    pub body: String,
    pub data: PushData,
}

/// The payload that the app reads when the driver taps the notification.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushData {
    pub notification_id: Uuid,
    pub subject_type: NotificationSubject,
    pub subject_id: Uuid,
}

/// Send a push notification through FCM or APNs
///
/// The gateway delivers each `notificationId` once. It accepts and discards a message for an
/// unregistered token, because Trecho retries every other response.
#[utoipa::path(post, path = "/push", tag = "messages", request_body = PushMessage,
    responses((status = NO_CONTENT)))]
pub async fn send_push(gateway: &Gateway, message: &PushMessage) -> Result<()> {
    send_request(gateway.build_request(Method::POST, "/push").json(message)).await.map(drop)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IdentityCheck {
    pub check_id: Uuid,
    pub name: PersonName,
    pub cpf: Cpf,
    pub birth_date: Date,
    #[schema(content_encoding = "base64", content_media_type = "image/jpeg")]
    pub selfie: String,
    #[schema(content_encoding = "base64", content_media_type = "image/jpeg")]
    pub document: String,
}

/// Start an identity check
///
/// The gateway runs each `checkId` once, and posts the result to `/webhooks/identity-checks`.
#[utoipa::path(post, path = "/identity-checks", tag = "identity", request_body = IdentityCheck,
    responses((status = NO_CONTENT)))]
pub async fn request_identity_check(gateway: &Gateway, check: &IdentityCheck) -> Result<()> {
    send_request(gateway.build_request(Method::POST, "/identity-checks").json(check))
        .await
        .map(drop)
}
