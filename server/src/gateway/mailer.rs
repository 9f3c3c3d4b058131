use std::time::Duration;

use anyhow::Context;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::transport::smtp;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use secrecy::ExposeSecret;

use super::client::GATEWAY_UNAVAILABLE;
use crate::config::Config;
use crate::domain::formats::email::Email;
use crate::error::{AppError, Problem, Result};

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
        self.transport.send(message).await.map(drop).map_err(report_failure)
    }
}

fn report_failure(error: smtp::Error) -> AppError {
    match error.status() {
        // The text of a reply quotes the recipient's address.
        Some(status) => tracing::warn!(%status, "SMTP delivery failed"),
        None => tracing::warn!(%error, "SMTP delivery failed"),
    }
    let problem = GATEWAY_UNAVAILABLE.with_detail("SMTP delivery failed");
    if error.is_permanent() {
        return problem.with_title("Não conseguimos enviar o e-mail. Confira o endereço.").into();
    }
    problem.into()
}
