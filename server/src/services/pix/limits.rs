use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::db;
use crate::domain::cents::Cents;
use crate::domain::formats::tax_id::is_individual;
use crate::domain::pix::limits::{LimitIncrease, LimitPeriod, LimitSetting, MAX_LIMIT};
use crate::error::{Problem, Refusal, Result};
use crate::schemas::pix::destination::BankAccount;
use crate::schemas::pix::limits::{PixLimit, PixLimitChange, PixLimits};
use crate::services::ledger::{self, LockedAccount};
use crate::services::notifications::notify_account_change;
use crate::services::pins::verify_pin;
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const DAILY_LIMIT_EXCEEDED: Refusal =
    Refusal::new(422, "daily_limit_exceeded", "Este Pix passa do seu limite diário.");
const NIGHT_LIMIT_EXCEEDED: Refusal = Refusal::new(
    422,
    "night_limit_exceeded",
    "Este Pix passa do seu limite noturno, das 20h às 6h.",
);

pub async fn get_limits(
    connection: &mut PgConnection,
    account_id: Uuid,
    current_time: Timestamp,
) -> Result<PixLimits> {
    Ok(PixLimits {
        daily: get_limit(connection, account_id, LimitPeriod::Daily, current_time).await?,
        night: get_limit(connection, account_id, LimitPeriod::Night, current_time).await?,
    })
}

pub async fn change_limit(
    state: &AppState,
    account_id: Uuid,
    period: LimitPeriod,
    change: PixLimitChange,
) -> Result<PixLimits> {
    if !(Cents::ZERO..=MAX_LIMIT).contains(&change.limit_cents) {
        let title = format!("O limite vai de R$ 0,00 a {}.", MAX_LIMIT.format_brl());
        return Err(Problem::from_invalid_field("limitCents", title).into());
    }
    verify_pin(state, account_id, &change.pin).await?;

    let mut work = UnitOfWork::begin(state).await?;
    let current_time = work.current_time;
    ledger::lock_account(&mut work, account_id).await?;
    let limit = get_limit(&mut work, account_id, period, current_time).await?;
    let previous = LimitSetting { limit: limit.limit_cents, increase: limit.pending_increase };
    let setting = previous.request_limit(change.limit_cents, current_time);
    db::pix::limits::save_setting(&mut work, account_id, period, setting).await?;
    if let Some(increase) = setting.increase
        && setting != previous
    {
        let body = describe_increase(period, increase);
        notify_account_change(&mut work, account_id, "Aumento de limite pedido", &body).await?;
    }
    let limits = get_limits(&mut work, account_id, current_time).await?;
    work.commit().await?;
    Ok(limits)
}

/// Returns the limit that has the least left for a payment to `recipient`.
pub(super) async fn get_lowest_limit(
    connection: &mut PgConnection,
    account_id: Uuid,
    recipient: &BankAccount,
    current_time: Timestamp,
) -> Result<PixLimit> {
    let (daily, night) =
        get_applicable_limits(connection, account_id, recipient, current_time).await?;
    Ok(night.filter(|night| night.remaining_cents < daily.remaining_cents).unwrap_or(daily))
}

/// Takes a `LockedAccount`, so that parallel payments are counted one after another.
pub(super) async fn require_within_limits(
    work: &mut UnitOfWork,
    payer: &LockedAccount,
    recipient: &BankAccount,
    amount: Cents,
) -> Result<()> {
    let current_time = work.current_time;
    let (daily, night) = get_applicable_limits(work, payer.id, recipient, current_time).await?;
    require_within_limit(daily, amount, DAILY_LIMIT_EXCEEDED)?;
    night.map_or(Ok(()), |night| require_within_limit(night, amount, NIGHT_LIMIT_EXCEEDED))
}

fn require_within_limit(limit: PixLimit, amount: Cents, refusal: Refusal) -> Result<()> {
    let remaining = limit.remaining_cents;
    if amount <= remaining {
        return Ok(());
    }
    let problem = refusal
        .with_detail(format!("amount_cents {amount} exceeds remaining_cents {remaining}"))
        .with_extension("remainingCents", remaining);
    let title = format!("{} Restam {}.", problem.title, remaining.format_brl());
    Err(problem.with_title(title).into())
}

/// Returns the daily limit, and the night limit if it applies to `recipient` at `current_time`.
async fn get_applicable_limits(
    connection: &mut PgConnection,
    account_id: Uuid,
    recipient: &BankAccount,
    current_time: Timestamp,
) -> Result<(PixLimit, Option<PixLimit>)> {
    let daily = get_limit(connection, account_id, LimitPeriod::Daily, current_time).await?;
    if !LimitPeriod::Night.is_in_force(current_time) || !is_individual(&recipient.document) {
        return Ok((daily, None));
    }
    Ok((daily, Some(get_limit(connection, account_id, LimitPeriod::Night, current_time).await?)))
}

async fn get_limit(
    connection: &mut PgConnection,
    account_id: Uuid,
    period: LimitPeriod,
    current_time: Timestamp,
) -> Result<PixLimit> {
    let start = period.get_start(current_time);
    let (setting, used) =
        db::pix::limits::get_setting_and_usage(connection, account_id, period, start).await?;
    let LimitSetting { limit, increase } = setting.apply_due_increase(current_time);
    Ok(PixLimit {
        period,
        limit_cents: limit,
        max_limit_cents: MAX_LIMIT,
        used_cents: used,
        remaining_cents: (limit - used).max(Cents::ZERO),
        is_in_force: period.is_in_force(current_time),
        pending_increase: increase,
    })
}

fn describe_increase(period: LimitPeriod, increase: LimitIncrease) -> String {
    let period_name = match period {
        LimitPeriod::Daily => "diário",
        LimitPeriod::Night => "noturno",
    };
    format!(
        "Em 24 horas, seu limite {period_name} do Pix sobe para {}. Se não foi você, cancele em \
         Perfil, Limites do Pix.",
        increase.limit_cents.format_brl()
    )
}
