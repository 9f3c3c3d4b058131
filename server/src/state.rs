use std::ops::Deref;
use std::sync::Arc;

use anyhow::Context;
use secrecy::ExposeSecret;
use sqlx::PgPool;
use standardwebhooks::Webhook;
use tokio_util::sync::CancellationToken;

use crate::clock::Clock;
use crate::config::Config;
use crate::crypto::keyed_hasher::KeyedHasher;
use crate::crypto::password_hasher::PasswordHasher;
use crate::crypto::token_signer::TokenSigner;
use crate::events::EventBus;
use crate::gateway::client::Gateway;
use crate::gateway::mailer::Mailer;

/// A shared handle to everything that routes and jobs depend on.
#[derive(Clone)]
pub struct AppState(Arc<Dependencies>);

pub struct Dependencies {
    pub config: Config,
    pub pool: PgPool,
    pub clock: Clock,
    pub events: Arc<EventBus>,
    pub gateway: Gateway,
    pub mailer: Mailer,
    pub password_hasher: Arc<PasswordHasher>,
    pub keyed_hasher: KeyedHasher,
    pub token_signer: TokenSigner,
    pub webhook_verifier: Webhook,
    /// Cancelled on SIGTERM. Streams and long polls end on it, since shutdown waits for them.
    pub shutdown: CancellationToken,
}

impl AppState {
    pub fn new(config: Config, pool: PgPool, clock: Clock) -> anyhow::Result<Self> {
        config.validate_secrets()?;
        Ok(Self(Arc::new(Dependencies {
            pool,
            clock,
            events: Arc::default(),
            gateway: Gateway::new(&config)?,
            mailer: Mailer::new(&config)?,
            password_hasher: PasswordHasher::new(config.pin_pepper.clone()),
            keyed_hasher: KeyedHasher::new(config.hmac_secret.expose_secret()),
            token_signer: TokenSigner::new(config.token_secret.expose_secret())?,
            webhook_verifier: Webhook::new(config.gateway_webhook_secret.expose_secret())
                .context("GATEWAY_WEBHOOK_SECRET is not a Standard Webhooks secret")?,
            shutdown: CancellationToken::new(),
            config,
        })))
    }
}

impl Deref for AppState {
    type Target = Dependencies;

    fn deref(&self) -> &Dependencies {
        &self.0
    }
}
