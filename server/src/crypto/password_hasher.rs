//! Argon2id for PINs and staff passwords.
//!
//! One hash runs per core, on a blocking thread, in a reused 19 MiB buffer: with a new buffer for
//! each hash, the allocator retains hundreds of megabytes after a burst.

use std::num::NonZeroUsize;
use std::sync::{Arc, Mutex};

use anyhow::Context;
use argon2::password_hash::phc::{Output, ParamsString, Salt};
use argon2::{Algorithm, Argon2, Block, Params, PasswordHash, Version};
use secrecy::{ExposeSecret, SecretString};
use tokio::sync::{OwnedSemaphorePermit, Semaphore};

use crate::error::{Problem, Result};

const MEMORY_KIB: u32 = 19 * 1024;
const ITERATION_COUNT: u32 = 2;
const LANE_COUNT: u32 = 1;
/// About 0.7 s of work. A request beyond it is refused at once.
const QUEUE_LENGTH_PER_CORE: usize = 32;

pub struct PasswordHasher {
    pepper: SecretString,
    queue_slots: Arc<Semaphore>,
    cores: Arc<Semaphore>,
    buffers: Mutex<Vec<Vec<Block>>>,
}

impl PasswordHasher {
    pub fn new(pepper: SecretString) -> Arc<Self> {
        let core_count = std::thread::available_parallelism().map_or(1, NonZeroUsize::get);
        Arc::new(Self {
            pepper,
            queue_slots: Arc::new(Semaphore::new(core_count * QUEUE_LENGTH_PER_CORE)),
            cores: Arc::new(Semaphore::new(core_count)),
            buffers: Mutex::default(),
        })
    }

    /// Waits for a core. Call it before acquiring a connection, so that the queue holds none.
    pub async fn acquire_permit(self: &Arc<Self>) -> Result<HashPermit> {
        let Ok(queue_slot) = self.queue_slots.clone().try_acquire_owned() else {
            return Err(Problem::from_rate_limit(1, "the password hashing queue is full")
                .with_title("Estamos com muito movimento. Tente de novo em instantes.")
                .into());
        };
        let core = self.cores.clone().acquire_owned().await.context("hash semaphore is closed")?;
        Ok(HashPermit { hasher: self.clone(), _permits: [queue_slot, core] })
    }
}

/// The right to compute one hash.
pub struct HashPermit {
    hasher: Arc<PasswordHasher>,
    _permits: [OwnedSemaphorePermit; 2],
}

impl HashPermit {
    /// Returns the PHC string of `password` with a new salt.
    pub async fn hash_password(self, password: &str) -> anyhow::Result<String> {
        let params = Params::new(MEMORY_KIB, ITERATION_COUNT, LANE_COUNT, None)?;
        let salt = Salt::new(&rand::random::<[u8; 16]>())?;
        let password_hash = PasswordHash {
            algorithm: Algorithm::Argon2id.ident(),
            version: Some(Version::V0x13.into()),
            params: ParamsString::try_from(&params)?,
            salt: Some(salt),
            hash: Some(self.spawn_hash(password, salt, params).await?),
        };
        Ok(password_hash.to_string())
    }

    pub async fn verify_password(self, password: &str, phc_string: &str) -> anyhow::Result<bool> {
        let expected = PasswordHash::new(phc_string)?;
        let salt = expected.salt.context("stored password hash has no salt")?;
        let output = self.spawn_hash(password, salt, Params::try_from(&expected)?).await?;
        // `Output` compares in constant time.
        Ok(expected.hash == Some(output))
    }

    /// Moves the permit to the blocking thread, so that a cancelled request cannot free it early.
    async fn spawn_hash(
        self,
        password: &str,
        salt: Salt,
        params: Params,
    ) -> anyhow::Result<Output> {
        let password = SecretString::from(password);
        tokio::task::spawn_blocking(move || self.compute_hash(&password, &salt, params)).await?
    }

    fn compute_hash(
        self,
        password: &SecretString,
        salt: &[u8],
        params: Params,
    ) -> anyhow::Result<Output> {
        let lock_buffers = || self.hasher.buffers.lock().expect("the lock holder cannot panic");
        let mut buffer = lock_buffers().pop().unwrap_or_default();
        buffer.resize(params.block_count(), Block::default());

        let pepper = self.hasher.pepper.expose_secret().as_bytes();
        let mut output = [0; Params::DEFAULT_OUTPUT_LEN];
        Argon2::new_with_secret(pepper, Algorithm::Argon2id, Version::V0x13, params)?
            .hash_password_into_with_memory(
                password.expose_secret().as_bytes(),
                salt,
                &mut output,
                &mut buffer,
            )?;

        lock_buffers().push(buffer);
        Ok(Output::new(&output)?)
    }
}
