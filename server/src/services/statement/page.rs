use sqlx::PgConnection;
use uuid::Uuid;

use super::require_period;
use crate::db::statement::page::{StatementCriteria, list_transactions};
use crate::db::statement::postings::list_balances_before;
use crate::domain::statement::period::get_day_end;
use crate::domain::statement::search::StatementSearch;
use crate::domain::time::get_brasilia_date;
use crate::error::Result;
use crate::schemas::statement::page::{StatementDay, StatementPage, StatementQuery};
use crate::schemas::transaction::Transaction;
use crate::services::text_input::require_max_length;

const MAX_QUERY_LENGTH: usize = 200;

/// `snapshot` must be one repeatable-read transaction, so that the balances agree with the items.
pub async fn load_statement_page(
    snapshot: &mut PgConnection,
    account_id: Uuid,
    query: StatementQuery,
) -> Result<StatementPage> {
    let search_input =
        require_max_length("query", query.query.unwrap_or_default(), MAX_QUERY_LENGTH)?;
    let criteria = StatementCriteria {
        filter: query.filter,
        search: StatementSearch::parse(&search_input),
        period: require_period(query.start_date, query.end_date)?,
        cursor: query.cursor,
    };
    let page = list_transactions(snapshot, account_id, criteria).await?;
    let days = load_days(snapshot, account_id, &page.items).await?;
    Ok(StatementPage { items: page.items, next_cursor: page.next_cursor, days })
}

async fn load_days(
    connection: &mut PgConnection,
    account_id: Uuid,
    items: &[Transaction],
) -> Result<Vec<StatementDay>> {
    let mut dates: Vec<_> =
        items.iter().map(|item| get_brasilia_date(item.created_at.into())).collect();
    dates.dedup();
    let day_ends: Vec<_> = dates.iter().copied().map(get_day_end).collect();
    let balances = list_balances_before(connection, account_id, &day_ends).await?;
    Ok(std::iter::zip(dates, balances)
        .map(|(date, closing_balance_cents)| StatementDay { date, closing_balance_cents })
        .collect())
}
