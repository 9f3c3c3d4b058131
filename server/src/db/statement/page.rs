use std::ops::Range;

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::db::transactions::select_transactions;
use crate::domain::ledger::{Direction, TransactionType};
use crate::domain::statement::search::StatementSearch;
use crate::schemas::pagination::{Cursor, PAGE_QUERY_LIMIT, Page};
use crate::schemas::statement::page::StatementFilter;
use crate::schemas::transaction::Transaction;

pub struct StatementCriteria {
    pub filter: StatementFilter,
    pub search: Option<StatementSearch>,
    pub period: Range<Timestamp>,
    pub cursor: Option<Cursor>,
}

pub async fn list_transactions(
    connection: &mut PgConnection,
    account_id: Uuid,
    StatementCriteria { filter, search, period, cursor }: StatementCriteria,
) -> sqlx::Result<Page<Transaction>> {
    // An index scan starts from one upper bound and only filters by a second.
    let upper_bound = cursor
        .filter(|cursor| cursor.created_at.to_jiff() < period.end)
        .unwrap_or(Cursor::from_instant(period.end));
    let (direction, transaction_type) = match filter {
        StatementFilter::All => (None, None),
        StatementFilter::In => (Some(Direction::In), None),
        StatementFilter::Out => (Some(Direction::Out), None),
        StatementFilter::Cashback => (None, Some(TransactionType::Cashback)),
    };
    let terms = search.iter().flat_map(|search| &search.terms);
    let patterns: Vec<String> = terms.map(|term| format!("%{term}%")).collect();
    let amounts = search.as_ref().and_then(|search| search.amounts.as_ref());

    // The subquery names only columns of transactions_by_account, so it is an index-only scan.
    let rows = select_transactions!(
        "WHERE id = ANY (ARRAY (
             SELECT id FROM transactions
             WHERE account_id = $1 AND (created_at, id) < ($2, $3) AND created_at >= $4
               AND ($5::transaction_direction IS NULL OR direction = $5)
               AND ($6::transaction_type IS NULL OR transaction_type = $6)
               AND ($7 OR amount_cents BETWEEN $8 AND $9
                       OR search_text LIKE ALL ($10::text[]) AND cardinality($10) > 0)
             ORDER BY created_at DESC, id DESC LIMIT $11))
         ORDER BY created_at DESC, id DESC",
        account_id,
        upper_bound.created_at,
        upper_bound.id,
        period.start.to_sqlx(),
        direction,
        transaction_type,
        search.is_none(),
        amounts.map(|amounts| amounts.start().0),
        amounts.map(|amounts| amounts.end().0),
        &patterns,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(connection)
    .await?;
    Ok(Page::from_rows(rows, |row| Cursor::new(row.created_at, row.id)))
}
