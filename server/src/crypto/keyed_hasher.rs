use aws_lc_rs::hmac;

/// HMAC-SHA256 under the server's secret, for codes and keys that are never stored in clear.
pub struct KeyedHasher(hmac::Key);

impl KeyedHasher {
    pub fn new(secret: &str) -> Self {
        Self(hmac::Key::new(hmac::HMAC_SHA256, secret.as_bytes()))
    }

    /// Returns 32 bytes. `purpose` keeps the hashes of different features unrelated.
    pub fn hash_value(&self, purpose: &str, value: impl AsRef<[u8]>) -> Vec<u8> {
        let message = [purpose.as_bytes(), b"\0", value.as_ref()].concat();
        hmac::sign(&self.0, &message).as_ref().to_vec()
    }
}
