pub mod keyed_hasher;
pub mod password_hasher;
pub mod token_signer;
