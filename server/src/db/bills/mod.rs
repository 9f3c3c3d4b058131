pub mod lookups;
pub mod records;
pub mod schedules;

/// Builds a checked query of `Bill` rows from the clauses that follow `FROM bills`.
macro_rules! select_bills {
    ($clauses:literal, $($arguments:tt)*) => {
        sqlx::query_as!(
            $crate::schemas::bills::Bill,
            r#"SELECT id, account_id, status AS "status: _", terms AS "terms: _", scheduled_for,
                      next_attempt_at, failure_reason, transaction_id, clearing_date, created_at
               FROM bills "# + $clauses,
            $($arguments)*
        )
    };
}
use select_bills;
