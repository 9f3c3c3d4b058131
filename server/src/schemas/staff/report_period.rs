use jiff::civil::Date;
use jiff::{Timestamp, ToSpan};
use serde::Deserialize;
use utoipa::IntoParams;

use crate::domain::period::Period;
use crate::domain::time::get_brasilia_date;
use crate::error::{Problem, Result};

const DEFAULT_DAY_COUNT: i32 = 30;
const MAX_DAY_COUNT: i32 = 366;
const MIN_YEAR: i16 = 2000;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ReportPeriodQuery {
    /// The first Brasília day. The default gives 30 days, and the maximum is 366.
    pub from: Option<Date>,
    /// The last Brasília day. The default is today.
    pub to: Option<Date>,
}

impl ReportPeriodQuery {
    pub fn resolve_period(&self, current_time: Timestamp) -> Result<Period> {
        let last_day = self.to.unwrap_or_else(|| get_brasilia_date(current_time));
        let first_day =
            self.from.unwrap_or_else(|| last_day.saturating_sub((DEFAULT_DAY_COUNT - 1).days()));
        if first_day.year() < MIN_YEAR || first_day > last_day {
            let message = "A data inicial deve ser de 2000 em diante e não passar da data final.";
            return Err(Problem::from_invalid_field("from", message).into());
        }
        let day_count = (last_day - first_day).get_days() + 1;
        if day_count > MAX_DAY_COUNT {
            return Err(Problem::from_invalid_field("from", "Escolha no máximo 366 dias.").into());
        }
        Ok(Period::new(first_day, day_count.days()))
    }
}
