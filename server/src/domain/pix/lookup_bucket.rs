//! The token buckets that DICT, the central key directory, prescribes for an individual.

use jiff::SignedDuration;

use crate::domain::formats::pix_key::PixKeyType;

pub const CAPACITY: i32 = 100;
pub const LOOKUP_COST: i32 = 1;
/// The total cost of a lookup that finds no key. It can leave the balance negative.
pub const MISS_COST: i32 = 20;
const REFILL_INTERVAL: SignedDuration = SignedDuration::from_secs(30);

#[derive(Clone, Copy, Debug, sqlx::Type)]
#[sqlx(type_name = "pix_lookup_bucket", rename_all = "snake_case")]
pub enum LookupBucket {
    Contact,
    Identifier,
}

impl From<PixKeyType> for LookupBucket {
    fn from(key_type: PixKeyType) -> Self {
        match key_type {
            PixKeyType::Phone | PixKeyType::Email => Self::Contact,
            PixKeyType::Cpf | PixKeyType::Cnpj | PixKeyType::Random => Self::Identifier,
        }
    }
}

pub fn get_refill_duration(token_count: i32) -> SignedDuration {
    REFILL_INTERVAL * token_count
}
