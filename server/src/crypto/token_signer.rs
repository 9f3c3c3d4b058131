use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

#[derive(Serialize, Deserialize)]
struct Claims {
    sid: Uuid,
}

/// Signs the JWT that names a session row. The row decides expiry, on the injected clock.
pub struct TokenSigner {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenSigner {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        let mut validation = Validation::new(Algorithm::HS256);
        validation.required_spec_claims.clear();
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }

    pub fn sign_token(&self, session_id: Uuid) -> anyhow::Result<String> {
        Ok(jsonwebtoken::encode(
            &Header::default(),
            &Claims { sid: session_id },
            &self.encoding_key,
        )?)
    }

    pub fn read_session_id(&self, token: &str) -> Option<Uuid> {
        let decoded = jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation);
        decoded.ok().map(|token| token.claims.sid)
    }
}
