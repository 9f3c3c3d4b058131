use std::net::IpAddr;
use std::num::NonZeroU32;
use std::path::PathBuf;

use clap::{Args, Parser, ValueEnum};
use ipnet::IpNet;
use jiff::civil::Time;
use lettre::message::Mailbox;
use secrecy::{ExposeSecret, SecretString};
use url::Url;

use crate::domain::formats::end_to_end_id::Ispb;

const MIN_SECRET_LENGTH: usize = 32;

#[derive(Clone, Args)]
pub struct DatabaseConfig {
    /// PostgreSQL address: postgres://user:password@host:5432/database
    #[arg(long, env, hide_env_values = true)]
    pub database_url: SecretString,
}

#[derive(Clone, Parser)]
pub struct Config {
    #[command(flatten)]
    pub database: DatabaseConfig,
    /// Maximum number of pooled PostgreSQL connections
    #[arg(long, env, default_value = "20")]
    pub database_pool_size: NonZeroU32,

    /// Address that the API listens on
    #[arg(long, env, default_value = "127.0.0.1")]
    pub api_host: IpAddr,
    #[arg(long, env, default_value_t = 4000)]
    pub api_port: u16,
    /// Address that the metrics listen on. They have no authentication
    #[arg(long, env, default_value = "127.0.0.1")]
    pub metrics_host: IpAddr,
    /// Port of the Prometheus metrics, which are off without it
    #[arg(long, env)]
    pub metrics_port: Option<u16>,
    /// Address at which the public reaches this server, for the links on receipts
    #[arg(long, env)]
    pub public_url: Url,
    /// Addresses or CIDR networks of the proxies whose X-Forwarded-For header is trusted
    #[arg(long, env, value_delimiter = ',', value_parser = parse_network)]
    pub trusted_proxies: Vec<IpNet>,
    /// Requests a minute from one address to the routes that need no token
    #[arg(long, env, default_value = "120")]
    pub rate_limit_per_minute: NonZeroU32,

    /// Key that signs drivers' session tokens
    #[arg(long, env, hide_env_values = true)]
    pub token_secret: SecretString,
    /// Argon2 secret for PINs and passwords. A change invalidates all of them
    #[arg(long, env, hide_env_values = true)]
    pub pin_pepper: SecretString,
    /// Key that derives and hashes codes and API keys. A change invalidates all of them
    #[arg(long, env, hide_env_values = true)]
    pub hmac_secret: SecretString,

    /// Base address of the partner's gateway
    #[arg(long, env)]
    pub gateway_url: Url,
    /// Bearer token for the gateway
    #[arg(long, env, hide_env_values = true)]
    pub gateway_api_key: SecretString,
    /// Standard Webhooks secret (whsec_...) that the gateway signs with
    #[arg(long, env, hide_env_values = true)]
    pub gateway_webhook_secret: SecretString,
    /// The institution's eight-character PIX participant code
    #[arg(long, env, value_parser = Ispb::parse)]
    pub institution_ispb: Ispb,
    /// Brasília time until which the partner clears a bill on the day that it is paid
    #[arg(long, env, default_value = "13:30")]
    pub bill_cutoff_time: Time,

    /// SMTP address: smtps://user:password@host
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: SecretString,
    /// Sender of e-mails
    #[arg(long, env)]
    pub mail_from: Mailbox,
    /// Support phone number shown to drivers
    #[arg(long, env)]
    pub support_phone: String,
    /// Support e-mail address shown to drivers
    #[arg(long, env)]
    pub support_email: String,

    /// Directory of identity photos, shared by all replicas
    #[arg(long, env)]
    pub photo_directory: PathBuf,
    /// Directory of the operations console's build
    #[arg(long, env, default_value = "ops-console/dist")]
    pub console_directory: PathBuf,

    /// Seconds between runs of each background job
    #[arg(long, env, default_value_t = 5, value_parser = clap::value_parser!(u8).range(1..60))]
    pub job_interval_seconds: u8,
    /// Seconds after which a job batch or a background task is cancelled
    #[arg(long, env, default_value = "60")]
    pub background_timeout_seconds: NonZeroU32,
    #[arg(long, env, value_enum, default_value_t = LogFormat::Json)]
    pub log_format: LogFormat,
}

#[derive(Clone, Copy, ValueEnum)]
pub enum LogFormat {
    Json,
    Text,
}

impl Config {
    /// Checks secret lengths here, because an error from clap would print the value.
    pub fn validate_secrets(&self) -> anyhow::Result<()> {
        let secrets = [
            ("TOKEN_SECRET", &self.token_secret),
            ("PIN_PEPPER", &self.pin_pepper),
            ("HMAC_SECRET", &self.hmac_secret),
            ("GATEWAY_WEBHOOK_SECRET", &self.gateway_webhook_secret),
        ];
        for (name, secret) in secrets {
            let length = secret.expose_secret().len();
            anyhow::ensure!(
                length >= MIN_SECRET_LENGTH,
                "{name} has {length} characters; the minimum is {MIN_SECRET_LENGTH}"
            );
        }
        Ok(())
    }
}

fn parse_network(text: &str) -> Result<IpNet, ipnet::AddrParseError> {
    let text = text.trim();
    text.parse::<IpAddr>().map(IpNet::from).or_else(|_| text.parse())
}
