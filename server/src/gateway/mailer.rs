use std::time::Duration;

use anyhow::Context;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use secrecy::ExposeSecret;

use super::client::GATEWAY_UNAVAILABLE;
use crate::config::Config;
use crate::domain::formats::email::Email;
use crate::error::{Problem, Result};

const SMTP_TIMEOUT: Duration = Duration::from_secs(8);

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let transport =
            AsyncSmtpTransport::<Tokio1Executor>::from_url(config.smtp_url.expose_secret())
                .context("SMTP_URL is invalid")?
                .timeout(Some(SMTP_TIMEOUT))
                .build();
        Ok(Self { transport, sender: config.mail_from.clone() })
    }

    pub async fn send_email(&self, recipient: &Email, subject: &str, text: String) -> Result<()> {
        let Ok(address) = recipient.as_str().parse() else {
            return Err(Problem::from_invalid_field(
                "email",
                "E-mail inválido. Confira o endereço.",
            )
            .into());
        };
        let message = Message::builder()
            .from(self.sender.clone())
            .to(Mailbox::new(None, address))
            .subject(subject)
            .header(ContentType::TEXT_PLAIN)
            .body(text)
            .context("cannot build the e-mail message")?;
        if let Err(error) = self.transport.send(message).await {
            tracing::warn!(%error, "SMTP delivery failed");
            return Err(GATEWAY_UNAVAILABLE.with_detail("SMTP delivery failed").into());
        }
        Ok(())
    }
}
