//! Keyset pagination over `(created_at, id)`.

use data_encoding::BASE64URL_NOPAD;
use jiff_sqlx::{Timestamp, ToSqlx};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

pub const PAGE_SIZE: usize = 30;
/// The `LIMIT` of a page query. The extra row shows whether another page follows.
pub const PAGE_QUERY_LIMIT: i64 = PAGE_SIZE as i64 + 1;

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

impl<T> Page<T> {
    /// Builds a page from up to `PAGE_QUERY_LIMIT` rows.
    pub fn from_rows(mut rows: Vec<T>, get_cursor: impl Fn(&T) -> Cursor) -> Self {
        let has_next_page = rows.len() > PAGE_SIZE;
        rows.truncate(PAGE_SIZE);
        let next_cursor = rows.last().filter(|_| has_next_page).map(|row| get_cursor(row).into());
        Self { items: rows, next_cursor }
    }
}

/// A list that has only one page.
impl<T> From<Vec<T>> for Page<T> {
    fn from(items: Vec<T>) -> Self {
        Self { items, next_cursor: None }
    }
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page.
    #[param(value_type = Option<String>)]
    pub cursor: Option<Cursor>,
}

/// The position of the last row of a page.
#[derive(Clone, Copy, Debug, Deserialize)]
#[serde(try_from = "String")]
pub struct Cursor {
    pub created_at: Timestamp,
    pub id: Uuid,
}

impl Cursor {
    pub fn new(created_at: Timestamp, id: Uuid) -> Self {
        Self { created_at, id }
    }

    /// Returns the position that precedes every row created at `instant`.
    pub fn from_instant(instant: jiff::Timestamp) -> Self {
        Self::new(instant.to_sqlx(), Uuid::nil())
    }

    fn from_bytes(bytes: &[u8]) -> Option<Self> {
        let (microseconds, id) = bytes.split_first_chunk()?;
        let microseconds = u64::from_be_bytes(*microseconds).try_into().ok()?;
        let created_at = jiff::Timestamp::from_microsecond(microseconds).ok()?;
        Some(Self::new(created_at.to_sqlx(), Uuid::from_slice(id).ok()?))
    }
}

/// The start of a list that is ordered newest first.
impl Default for Cursor {
    fn default() -> Self {
        Self::new(jiff::Timestamp::MAX.to_sqlx(), Uuid::max())
    }
}

impl From<Cursor> for String {
    fn from(cursor: Cursor) -> Self {
        let microseconds = cursor.created_at.to_jiff().as_microsecond().to_be_bytes();
        BASE64URL_NOPAD.encode(&[microseconds.as_slice(), cursor.id.as_bytes()].concat())
    }
}

impl TryFrom<String> for Cursor {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let bytes = BASE64URL_NOPAD.decode(text.as_bytes()).ok();
        bytes.and_then(|bytes| Self::from_bytes(&bytes)).ok_or("not a nextCursor value")
    }
}
