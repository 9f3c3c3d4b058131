use jiff::civil::Date;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::domain::cents::Cents;
use crate::schemas::pagination::Cursor;
use crate::schemas::transaction::Transaction;

#[derive(Clone, Copy, Debug, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum StatementFilter {
    #[default]
    All,
    In,
    Out,
    Cashback,
}

#[derive(Default, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct StatementQuery {
    #[serde(default)]
    #[param(inline)]
    pub filter: StatementFilter,
    /// Part of a name, or an amount, as typed.
    #[param(max_length = 200)]
    pub query: Option<String>,
    /// The first day, in Brasília.
    pub start_date: Option<Date>,
    /// The last day, in Brasília.
    pub end_date: Option<Date>,
    /// The `nextCursor` of the previous page.
    #[param(value_type = Option<String>)]
    pub cursor: Option<Cursor>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StatementPage {
    pub items: Vec<Transaction>,
    #[schema(required)]
    pub next_cursor: Option<String>,
    /// One for each day that has an item on this page.
    pub days: Vec<StatementDay>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StatementDay {
    pub date: Date,
    /// The whole account's balance after the day's last posting, whatever the filter.
    pub closing_balance_cents: Cents,
}
