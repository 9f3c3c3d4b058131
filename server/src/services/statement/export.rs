use uuid::Uuid;

use super::require_period;
use crate::db::connection::begin_snapshot;
use crate::db::statement::postings::{list_balances_before, list_entries};
use crate::db::statement::receipts::get_account_holder;
use crate::domain::time::to_brasilia_time;
use crate::error::{Refusal, Result};
use crate::schemas::statement::export::{ExportFormat, ExportQuery, StatementExport};
use crate::state::AppState;

const MAX_FILE_ENTRY_COUNT: usize = 120_000;
/// A phone lays out the whole document in memory to print it.
const MAX_PRINTED_ENTRY_COUNT: usize = 5_000;

const EXPORT_TOO_LARGE: Refusal = Refusal::new(
    422,
    "export_too_large",
    "Este período tem movimentações demais para um arquivo. Escolha um período menor.",
);

/// The entries are the ledger's postings, so they always add up to the change in the balance.
pub async fn load_export(
    state: &AppState,
    account_id: Uuid,
    query: &ExportQuery,
) -> Result<StatementExport> {
    let issued_at = to_brasilia_time(state.clock.now());
    let today = issued_at.date();
    let end_date = query.end_date.map_or(today, |end_date| end_date.min(today));
    let period = require_period(query.start_date, Some(end_date))?;
    let max_entry_count = match query.format {
        ExportFormat::Csv | ExportFormat::Ofx => MAX_FILE_ENTRY_COUNT,
        ExportFormat::Html => MAX_PRINTED_ENTRY_COUNT,
    };

    let mut snapshot = begin_snapshot(&state.pool).await?;
    let entries =
        list_entries(&mut snapshot, account_id, &period, max_entry_count as i64 + 1).await?;
    if entries.len() > max_entry_count {
        return Err(EXPORT_TOO_LARGE
            .with_detail(format!("the period has more than {max_entry_count} entries"))
            .into());
    }
    let opening_balance =
        list_balances_before(&mut snapshot, account_id, &[period.start]).await?[0];
    let holder = get_account_holder(&mut snapshot, account_id).await?;

    let first_entry_date = entries.first().map(|entry| entry.get_local_time().date());
    let start_date = query.start_date.or(first_entry_date).unwrap_or(end_date);
    Ok(StatementExport { holder, start_date, end_date, issued_at, opening_balance, entries })
}
