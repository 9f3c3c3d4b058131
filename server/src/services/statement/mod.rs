pub mod export;
pub mod page;
pub mod receipt_token;
pub mod receipts;

use std::ops::Range;

use jiff::Timestamp;
use jiff::civil::Date;

use crate::domain::statement::period::get_period_range;
use crate::error::{Problem, Result};

fn require_period(start_date: Option<Date>, end_date: Option<Date>) -> Result<Range<Timestamp>> {
    if start_date.zip(end_date).is_some_and(|(start_date, end_date)| start_date > end_date) {
        let message = "A data inicial não pode ser depois da data final nem de hoje.";
        return Err(Problem::from_invalid_field("startDate", message).into());
    }
    Ok(get_period_range(start_date, end_date))
}
